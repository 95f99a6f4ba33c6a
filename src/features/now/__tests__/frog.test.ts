import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildTask } from '@test/builders';
import { getCardTitle, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

jest.mock('expo-haptics');

const frog = buildTask({ title: 'Frog task', type: 'frog' });

async function renderRunningTimer() {
  const app = await renderApp({ tasks: [frog, buildTask({ title: 'Next' })] });
  await pressButton('Give it just 2 minutes');
  return app;
}

describe('the timer', () => {
  it.each(['waitInForeground', 'waitInBackground', 'restartApp'])(
    'shows 1:24 after 36 s of %s',
    async (methodName) => {
      const app = await renderRunningTimer();

      await app[methodName](36_000);

      expect(screen.getByRole('timer')).toHaveTextContent('1:24');
    },
  );

  it('shows the stopped state', async () => {
    await renderRunningTimer();

    await pressButton('Stop the timer');

    expect(screen.getByText('Stopped. Starting still counts.')).toBeOnTheScreen();
  });

  it('ends with a haptic and no notification in the foreground', async () => {
    const app = await renderRunningTimer();
    jest.mocked(notificationAsync).mockClear();

    await app.waitInForeground(2 * MINUTE_MS);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(app.notifier.delivered).toEqual([]);
  });

  it('ends with a notification in the background', async () => {
    const app = await renderRunningTimer();

    await app.waitInBackground(2 * MINUTE_MS);

    expect(app.notifier.delivered).toMatchObject([{ id: 'frogTimer:Frog task' }]);
  });

  it('offers a new start long after it has ended', async () => {
    const app = await renderRunningTimer();

    await app.waitInBackground(2 * HOUR_MS);

    expect(screen.getByRole('button', { name: 'Give it just 2 minutes' })).toBeOnTheScreen();
  });

  it('restarts on "Keep going"', async () => {
    const app = await renderRunningTimer();
    await app.waitInBackground(2 * MINUTE_MS);

    await pressButton('Keep going');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('moves to the next card without a delay on "Enough for now"', async () => {
    const app = await renderRunningTimer();
    await app.waitInBackground(2 * MINUTE_MS);

    await pressButton('Enough for now');

    expect(getCardTitle()).toBe('Next');
    expect(await app.storage.loadTask(frog.id)).toMatchObject({
      delayCount: 0,
      timerStartedAt: null,
    });
  });
});

describe('the Delay sheet', () => {
  it('offers the timer for a Frog', async () => {
    await renderApp({ tasks: [frog] });
    await pressButton('Delay');

    await pressButton(/^Try 2 minutes first/);

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('converts a small task to a Frog instead of its second delay', async () => {
    const app = await renderApp({ tasks: [buildTask({ estimateMin: 15, delayCount: 1 })] });
    await pressButton('Delay');

    await pressButton(/^Make it a Frog/);

    expect(await app.storage.loadTask('Task')).toMatchObject({ type: 'frog', delayCount: 1 });
  });
});
