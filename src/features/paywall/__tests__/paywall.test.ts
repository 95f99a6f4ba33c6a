import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildTask } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';
import { emitExternalEvent, enterText, getCardTitle, pressButton } from '@test/interactions';
import { launchApp, renderApp } from '@test/renderApp';

async function launchLocked(billingState = {}) {
  const dependencies = await createTestDependencies({
    isSubscribed: false,
    tasks: [buildTask({ type: 'frog' })],
  });
  dependencies.billing.setState(billingState);
  await launchApp(dependencies);
  return dependencies;
}

const startTrial = () => pressButton('Start 14-day free trial');

describe('the plans', () => {
  it('show the trial badge on yearly only', async () => {
    await launchLocked();

    expect(screen.getByRole('radio', { name: /14 days free/ })).toHaveAccessibleName(
      'Yearly, $29.99 / year, 14 days free',
    );
  });

  it('show no trial without eligibility', async () => {
    await launchLocked({ isTrialUsed: true });

    expect(screen.getByRole('radio', { name: 'Yearly, $29.99 / year' })).toBeOnTheScreen();
  });

  it('leave Close available while they load', async () => {
    await launchLocked({ mode: 'slow' });

    await pressButton('Close');

    expect(getCardTitle()).toBe('Task');
  });

  it('load on Retry', async () => {
    const { billing } = await launchLocked({ mode: 'offline' });
    await emitExternalEvent(() => billing.setState({ mode: 'succeed' }));

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('a purchase', () => {
  it('unlocks Now', async () => {
    await launchLocked();

    await startTrial();
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('logs the anonymous events', async () => {
    const { billing } = await launchLocked();

    await startTrial();

    expect(billing.events).toEqual(['paywall_shown', 'purchase_started', 'purchase_completed']);
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['fail', /didn’t go through/],
  ])('reports the store mode %s', async (mode, expectedMessage) => {
    await launchLocked({ mode });

    await startTrial();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('unlocks when it is approved later', async () => {
    const { billing } = await launchLocked({ mode: 'pending' });
    await startTrial();

    await emitExternalEvent(() => billing.startSubscription('yearly'));

    expect(screen.getByText('You’re all set')).toBeOnTheScreen();
  });
});

it.each([
  [null, /no subscription to restore/],
  ['monthly', /You’re all set/],
])('restores the plan %s', async (restorablePlanId, expectedMessage) => {
  await launchLocked({ restorablePlanId });

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Cancelling and refunds'],
  ['Privacy', 'Crash reports'],
])('opens %s', async (label, expectedHeading) => {
  await launchLocked();

  await pressButton(label);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('while locked', () => {
  it.each(['Unlock', 'New task', 'Give it just 2 minutes'])(
    '"%s" opens the paywall',
    async (label) => {
      await launchLocked();
      await pressButton('Close');

      await pressButton(label);

      expect(screen.getByText('One task at a time')).toBeOnTheScreen();
    },
  );

  it('keeps a draft behind the paywall', async () => {
    const app = await renderApp();
    await pressButton('New task');
    await enterText('Title', 'Draft');
    await emitExternalEvent(() => app.billing.setState({ subscription: null }));
    await pressButton('Save');

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
  });
});

describe('a subscriber after more than 7 days', () => {
  it('is asked to connect while the store is unreachable', async () => {
    const app = await renderApp();
    await emitExternalEvent(() => app.billing.setState({ mode: 'offline' }));

    await app.restartApp(7 * DAY_MS + MINUTE_MS);

    expect(await screen.findByText('Connect once to confirm your subscription')).toBeOnTheScreen();
  });

  it('sees no paywall when the store confirms the subscription', async () => {
    const app = await renderApp();

    await app.restartApp(8 * DAY_MS);

    expect(app.billing.events).toEqual([]);
  });
});
