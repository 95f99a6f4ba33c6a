import { readSettings } from '@/data/settingsStorage';
import { createTestStores } from '@test/createTestStores';

describe('updateSettings', () => {
  it('stores both of two concurrent changes', async () => {
    const { stores, keyValueStorage } = await createTestStores();
    const { updateSettings } = stores.settings.getState();

    await Promise.all([
      updateSettings({ language: 'de' }),
      updateSettings({ summaryTime: '07:30' }),
    ]);

    expect(await readSettings(keyValueStorage)).toMatchObject({
      language: 'de',
      summaryTime: '07:30',
    });
  });

  it('reports a failed write and keeps the settings', async () => {
    const { stores, keyValueStorage, errorReporter } = await createTestStores();
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    const isSaved = await stores.settings.getState().updateSettings({ language: 'de' });

    expect(isSaved).toBe(false);
    expect(stores.settings.getState().settings.language).toBe('system');
    expect(errorReporter.errors).toEqual([new Error('Disk full')]);
  });

  it('applies a new language immediately', async () => {
    const { stores } = await createTestStores();

    await stores.settings.getState().updateSettings({ language: 'de' });

    expect(stores.localization.getState().i18n.t('time.day.today')).toBe('Heute');
  });
});
