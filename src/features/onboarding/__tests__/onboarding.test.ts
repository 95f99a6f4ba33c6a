import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, swipeCard } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openPermissionStep(options?) {
  const app = await renderApp({
    isSubscribed: false,
    settings: { onboardingDone: false },
    ...options,
  });
  app.notifier.permission = 'denied';
  await swipeCard('next');
  await pressButton('Next');
  await pressButton('Next');
  return app;
}

it.each([
  ['Allow notifications', 'granted'],
  ['Skip', 'denied'],
])('continues after "%s" with the permission %s', async (label, expectedPermission) => {
  const app = await openPermissionStep();

  await pressButton(label);

  expect(app.notifier.permission).toBe(expectedPermission);
  expect(screen.getByText('Where do you get things done?')).toBeOnTheScreen();
});

it('creates suggested and typed contexts', async () => {
  const app = await openPermissionStep();
  await pressButton('Skip');

  await pressControl('checkbox', 'Office');
  await enterText('New context', 'Garden');
  await pressButton('Continue');

  expect(await app.storage.loadContexts()).toMatchObject([{ name: 'Office' }, { name: 'Garden' }]);
});

it('leads to the paywall', async () => {
  await openPermissionStep();
  await pressButton('Skip');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Start 14-day free trial' })).toBeOnTheScreen();
});

it('does not show again after a restart', async () => {
  const app = await openPermissionStep({ isSubscribed: true });
  await pressButton('Skip');
  await pressButton('Continue');

  await app.restartApp();

  expect(screen.getByText('Nothing needs you now')).toBeOnTheScreen();
});
