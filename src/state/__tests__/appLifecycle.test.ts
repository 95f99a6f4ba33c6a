import { rankTasks } from '@/domain/queue';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { emitAppState } from '@test/appState';
import { buildOrange, buildTask, NOW } from '@test/builders';
import type { TestOptions } from '@test/createTestDependencies';
import { createTestStores } from '@test/createTestStores';
import { setTimeZone } from '@test/timeZone';

import { startAppLifecycle } from '../appLifecycle';

beforeEach(() => {
  jest.useFakeTimers();
});

async function startApp(options?: TestOptions) {
  const app = await createTestStores(options);
  const stopLifecycle = startAppLifecycle(app.stores, app.dependencies);

  async function advanceTime(duration: number): Promise<void> {
    app.clock.advanceBy(duration);
    await jest.advanceTimersByTimeAsync(duration);
  }

  await advanceTime(0);
  return { ...app, advanceTime, stopLifecycle };
}

describe('the minute refresh', () => {
  it('ranks a task that starts at midnight when the app opened at 23:59:40', async () => {
    const task = buildTask({ availableFrom: Date.parse('2027-01-09T00:00Z') });
    const app = await startApp({ tasks: [task], now: Date.parse('2027-01-08T23:59:40Z') });

    await app.advanceTime(20_000);

    const { openTasks, now } = app.stores.tasks.getState();
    expect(rankTasks(openTasks, { now, currentContextId: null })).toEqual([task]);
  });

  it('repeats', async () => {
    const app = await startApp();

    await app.advanceTime(MINUTE_MS);
    await app.advanceTime(MINUTE_MS);

    expect(app.stores.tasks.getState().now).toBe(NOW + 2 * MINUTE_MS);
  });

  it('selects the visible task', async () => {
    const app = await startApp({ tasks: [buildTask()] });
    app.stores.ui.getState().setVisibleTask('Task');

    await app.advanceTime(MINUTE_MS);

    expect(app.stores.ui.getState().selectedTaskId).toBe('Task');
  });
});

describe('going to the background', () => {
  it('stops the minute refresh', async () => {
    const app = await startApp();

    emitAppState('background');
    await app.advanceTime(MINUTE_MS);

    expect(app.stores.tasks.getState().now).toBe(NOW);
  });

  it('clears the selected task', async () => {
    const app = await startApp({ tasks: [buildTask()] });
    app.stores.ui.getState().selectTask('Task');

    emitAppState('background');

    expect(app.stores.ui.getState().selectedTaskId).toBeNull();
  });
});

describe('a foreground', () => {
  it('applies the due transitions', async () => {
    const app = await startApp({ tasks: [buildOrange()] });
    app.clock.advanceBy(3 * DAY_MS);

    emitAppState('active');
    await app.advanceTime(0);

    expect(await app.storage.loadTask('Task')).toMatchObject({ status: 'defaulted' });
  });

  it('checks the entitlement', async () => {
    const app = await startApp();
    app.clock.advanceBy(DAY_MS);

    emitAppState('active');
    await app.advanceTime(0);

    expect(app.stores.entitlement.getState().entitlement.lastCheckedAt).toBe(NOW + DAY_MS);
  });

  it('formats dates in a changed time zone', async () => {
    const app = await startApp();
    const formatWeekday = () =>
      app.stores.localization.getState().formatter.formatDate(NOW, 'weekday');
    expect(formatWeekday()).toBe('Friday');
    setTimeZone('Pacific/Kiritimati');
    app.device.locale.timeZone = 'Pacific/Kiritimati';

    emitAppState('active');
    await app.advanceTime(0);

    expect(formatWeekday()).toBe('Saturday');
  });
});

describe('startAppLifecycle', () => {
  it('checks the entitlement when billing reports a change', async () => {
    const app = await startApp();

    app.billing.setState({ subscription: null });
    await app.advanceTime(0);

    expect(app.stores.entitlement.getState().entitlement.active).toBe(false);
  });

  it('refreshes nothing after it is stopped', async () => {
    const app = await startApp();

    app.stopLifecycle();
    app.billing.setState({ subscription: null });
    emitAppState('active');
    await app.advanceTime(MINUTE_MS);

    expect(app.stores.tasks.getState().now).toBe(NOW);
    expect(app.stores.entitlement.getState().entitlement.active).toBe(true);
  });
});
