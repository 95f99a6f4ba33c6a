import type { Settings } from '@/domain/settings';
import { NOW } from '@test/builders';
import { MemoryKeyValueStorage } from '@test/MemoryKeyValueStorage';

import { readSettings, writeSettings } from '../settingsStorage';

const SETTINGS: Settings = {
  summaryEnabled: false,
  summaryTime: '23:59',
  currentContextId: 'home',
  onboardingDone: true,
  language: 'de',
  defaultsSeenAt: NOW,
};

describe('readSettings', () => {
  it('returns the settings that were written', async () => {
    const storage = new MemoryKeyValueStorage();
    await writeSettings(storage, SETTINGS);

    expect(await readSettings(storage)).toEqual(SETTINGS);
  });

  it.each([
    ['summaryEnabled', 'no', true],
    ['summaryTime', '24:00', '08:00'],
    ['summaryTime', '9:00', '08:00'],
    ['summaryTime', '09:00:00', '08:00'],
    ['currentContextId', 7, null],
    ['onboardingDone', undefined, false],
    ['language', 'fr', 'system'],
    ['defaultsSeenAt', null, 0],
  ])('replaces only an invalid %s of %p with %p', async (field, value, expectedValue) => {
    const storage = new MemoryKeyValueStorage();
    await writeSettings(storage, { ...SETTINGS, [field]: value });

    expect(await readSettings(storage)).toEqual({ ...SETTINGS, [field]: expectedValue });
  });
});
