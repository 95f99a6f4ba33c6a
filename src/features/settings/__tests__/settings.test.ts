import { screen } from '@testing-library/react-native';

import { buildTask, HOME, OFFICE } from '@test/builders';
import { enterText, pressButton, pressControl, pressRadio } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openSettings(options?) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('the daily summary', () => {
  it('is cancelled when it is switched off', async () => {
    const app = await openSettings();

    await pressControl('switch', 'Send a daily summary');

    expect(app.notifier.scheduled).toEqual([]);
  });

  it('moves to a new time', async () => {
    const app = await openSettings();

    await enterText('Time', '19:30');

    expect(app.notifier.scheduled[0].fireAt).toBe(Date.parse('2027-01-08T19:30Z'));
  });
});

describe('the language', () => {
  it('changes immediately', async () => {
    await openSettings();
    await pressButton(/^Language/);

    await pressRadio('Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('defaults to the first supported language of the phone', async () => {
    await renderApp({ locale: { languageCodes: ['ca', 'es', 'en'] } });

    expect(screen.getByText('Nada te necesita ahora')).toBeOnTheScreen();
  });
});

describe('a context', () => {
  async function openHomeContext() {
    const app = await openSettings({
      contexts: [HOME, OFFICE],
      tasks: [buildTask({ contextId: HOME.id })],
    });
    await pressButton(/^Contexts/);
    await pressButton('Home, 1 task');
    return app;
  }

  it('is saved with a new name and colour', async () => {
    const app = await openHomeContext();
    await enterText('Name', 'Flat');
    await pressRadio('Teal');

    await pressButton('Save');

    expect(await app.storage.loadContexts()).toEqual([
      { id: HOME.id, name: 'Flat', colour: '#2A97A8' },
      OFFICE,
    ]);
  });

  it('cannot take the name of another one', async () => {
    await openHomeContext();
    await enterText('Name', ' office ');

    await pressButton('Save');

    expect(screen.getByText('You already have a context with that name')).toBeOnTheScreen();
  });

  it('says how many tasks its deletion affects', async () => {
    await openHomeContext();

    await pressButton('Delete context');

    expect(screen.getByText(/^1 open task uses it/)).toBeOnTheScreen();
  });

  it('leaves its tasks when it is deleted', async () => {
    const app = await openHomeContext();
    await pressButton('Delete context');

    await pressButton('Delete');

    expect(await app.storage.loadTask('Task')).toMatchObject({ contextId: null });
  });
});

describe('with notifications denied', () => {
  async function renderWithDeniedPermission() {
    const app = await renderApp();
    app.notifier.permission = 'denied';
    app.notifier.promptAnswer = 'denied';
    await app.waitInBackground(0);
    return app;
  }

  it('opens the system settings from the banner', async () => {
    const app = await renderWithDeniedPermission();
    await pressButton('Settings');

    await pressButton('Open system settings');

    expect(app.device.systemSettingsOpenCount).toBe(1);
  });

  it('says so at the reminder field', async () => {
    await renderWithDeniedPermission();

    await pressButton('New task');

    expect(
      screen.getByRole('button', { name: 'Reminder, None, Notifications are off' }),
    ).toBeOnTheScreen();
  });
});

it('offers the exact-alarm grant while it is missing', async () => {
  const app = await openSettings();
  app.notifier.hasExactAlarmGrant = false;
  await app.waitInBackground(0);

  await pressButton('Allow exact reminders');
  await app.waitInBackground(0);

  expect(screen.queryByText('Reminders may come late')).toBeNull();
});

it('shows the status of the subscription', async () => {
  await openSettings();

  expect(
    screen.getByRole('button', { name: 'Yearly plan, Manage, Active until 22 Jan 2027' }),
  ).toBeOnTheScreen();
});
