import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { buildTask } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';
import { enterText, getCardTitle, pressButton } from '@test/interactions';
import { launchApp, renderApp } from '@test/renderApp';

describe('a database that cannot be read', () => {
  it('opens whole on Retry', async () => {
    const dependencies = await createTestDependencies({ tasks: [buildTask()] });
    dependencies.database.shouldFail = () => true;
    await launchApp(dependencies);
    dependencies.database.shouldFail = () => false;

    await pressButton('Retry');

    expect(getCardTitle()).toBe('Task');
  });

  it('asks for an update when it is newer than the app', async () => {
    const dependencies = await createTestDependencies();
    await dependencies.database.execAsync('PRAGMA user_version = 99');

    await launchApp(dependencies);

    expect(screen.getByText('Onehop needs an update')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const error = new Error('TimePicker failed to render');

  async function crashSettingsScreen() {
    const dependencies = await createTestDependencies({ tasks: [buildTask()] });
    dependencies.TimePicker = () => {
      throw error;
    };
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation();
    await launchApp(dependencies);
    await pressButton('Settings');
    return dependencies;
  }

  it('is reported', async () => {
    const { errorReporter } = await crashSettingsScreen();

    expect(errorReporter.errors).toEqual([error]);
  });

  it('returns to Now on Retry', async () => {
    await crashSettingsScreen();

    await pressButton('Retry');

    expect(getCardTitle()).toBe('Task');
  });
});

describe('a time zone change', () => {
  it('reloads the app on foreground', async () => {
    const app = await renderApp();
    app.device.locale.timeZone = 'Asia/Tokyo';

    await app.waitInBackground(HOUR_MS);

    expect(app.device.reloadCount).toBe(1);
  });

  it('reloads only after an open draft is saved', async () => {
    const app = await renderApp();
    await pressButton('New task');
    await enterText('Title', 'Draft');
    app.device.locale.timeZone = 'Asia/Tokyo';
    await app.waitInBackground(HOUR_MS);
    expect(app.device.reloadCount).toBe(0);

    await pressButton('Save');

    expect(app.device.reloadCount).toBe(1);
  });
});
