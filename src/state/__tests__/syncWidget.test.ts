import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { emitAppState } from '@test/appState';
import { buildTask, buildTaskInput, HOME, NOW, OFFICE } from '@test/builders';
import type { TestOptions } from '@test/createTestDependencies';
import { createTestStores } from '@test/createTestStores';

import { startWidgetSync } from '../syncWidget';

async function flushSync(): Promise<void> {
  await jest.runOnlyPendingTimersAsync();
}

async function startSync(options?: TestOptions) {
  const context = await createTestStores(options);
  jest.useFakeTimers();
  const stopSync = startWidgetSync(context.stores, context.dependencies);
  await flushSync();
  return { ...context, stopSync };
}

afterEach(() => jest.useRealTimers());

describe('entries', () => {
  it('describes the top task', async () => {
    const task = buildTask({
      id: 'call',
      title: 'Call',
      type: 'frog',
      deadline: NOW + 2 * HOUR_MS,
    });

    const { widgetPublisher } = await startSync({ tasks: [task] });

    expect(widgetPublisher.getEntryAt(NOW)).toEqual({
      startTime: NOW,
      appearance: 'frog',
      taskId: 'call',
      title: 'Call',
      typeLabel: 'Frog',
      wideTypeLabel: 'Next · Frog',
      deadlineLabel: 'Due Fri 12:00',
    });
  });

  it.each([
    [null, null],
    ['Due Sat 10:00', NOW + DAY_MS],
    ['Due Thu 10:00', NOW + 6 * DAY_MS],
    ['Due 15 Jan 10:00', NOW + 7 * DAY_MS],
    ['Due 8 Jan 2028 10:00', NOW + 365 * DAY_MS],
  ])('labels a deadline as %j', async (expectedLabel, deadline) => {
    const { widgetPublisher } = await startSync({ tasks: [buildTask({ deadline })] });

    expect(widgetPublisher.getEntryAt(NOW)?.deadlineLabel).toBe(expectedLabel);
  });

  it('says "All clear" when no task is available', async () => {
    const { widgetPublisher } = await startSync();

    expect(widgetPublisher.getEntryAt(NOW)).toMatchObject({
      appearance: 'allClear',
      taskId: null,
      title: 'All clear',
    });
  });

  it('publishes only the locked entry without an entitlement', async () => {
    const { widgetPublisher } = await startSync({ tasks: [buildTask()], isSubscribed: false });

    expect(widgetPublisher.entries).toMatchObject([
      { appearance: 'locked', taskId: null, title: 'Open the app to unlock' },
    ]);
  });

  it('locks when the cached entitlement is 7 days old', async () => {
    const { widgetPublisher } = await startSync({ tasks: [buildTask()] });

    expect(widgetPublisher.entries).toMatchObject([
      { startTime: NOW, appearance: 'plain' },
      { startTime: NOW + 7 * DAY_MS, appearance: 'locked' },
    ]);
  });

  it('shows a task from 09:00 without another sync', async () => {
    const availableFrom = Date.parse('2027-01-09T09:00Z');

    const { widgetPublisher } = await startSync({ tasks: [buildTask({ availableFrom })] });

    expect(widgetPublisher.getEntryAt(availableFrom - 1)?.title).toBe('All clear');
    expect(widgetPublisher.getEntryAt(availableFrom)?.title).toBe('Task');
  });
});

describe('updates', () => {
  const officeOptions = {
    tasks: [buildTask({ contextId: HOME.id })],
    contexts: [HOME, OFFICE],
    settings: { currentContextId: OFFICE.id },
  };

  it('shows the next task after the top task is completed', async () => {
    const tasks = [buildTask({ title: 'A', type: 'frog' }), buildTask({ title: 'B' })];
    const { actions, widgetPublisher } = await startSync({ tasks });

    await actions.completeTask('A');
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('B');
  });

  it('follows the selected context', async () => {
    const { stores, widgetPublisher } = await startSync(officeOptions);
    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('All clear');

    await stores.settings.getState().updateSettings({ currentContextId: HOME.id });
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('Task');
  });

  it('stops filtering when the selected context is deleted', async () => {
    const { actions, widgetPublisher } = await startSync(officeOptions);

    await actions.deleteContext(OFFICE);
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('Task');
  });

  it('unlocks after a purchase', async () => {
    const { stores, widgetPublisher } = await startSync({
      tasks: [buildTask()],
      isSubscribed: false,
    });

    await stores.entitlement.getState().buyPlan('monthly');
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('Task');
  });

  it('follows a change to the 12 h clock', async () => {
    const tasks = [buildTask({ deadline: NOW + 8 * HOUR_MS })];
    const { device, stores, widgetPublisher } = await startSync({ tasks });

    device.locale.uses24HourClock = false;
    await stores.device.getState().refreshDeviceState();
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.deadlineLabel).toBe('Due Fri 6:00\u00a0PM');
  });

  it('follows a change of language', async () => {
    const tasks = [buildTask({ deadline: NOW + 2 * HOUR_MS })];
    const { stores, widgetPublisher } = await startSync({ tasks });

    await stores.settings.getState().updateSettings({ language: 'es' });
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.deadlineLabel).toBe('Vence vie 12:00');
  });

  it('restarts the timeline on foreground', async () => {
    const { clock, widgetPublisher } = await startSync();

    clock.advanceBy(DAY_MS);
    emitAppState('active');
    await flushSync();

    expect(widgetPublisher.entries[0]?.startTime).toBe(NOW + DAY_MS);
  });

  it('does not publish after a minute refresh that changes no task', async () => {
    const { actions, clock, widgetPublisher } = await startSync({ tasks: [buildTask()] });

    clock.advanceBy(MINUTE_MS);
    await actions.refreshTasks();
    await flushSync();

    expect(widgetPublisher.publishCount).toBe(1);
  });

  it('does not publish after it is stopped', async () => {
    const { actions, stopSync, widgetPublisher } = await startSync();

    stopSync();
    await actions.addTask(buildTaskInput());
    await flushSync();

    expect(widgetPublisher.publishCount).toBe(1);
  });
});

describe('a publisher that throws', () => {
  const error = new Error('publishTimeline failed');

  async function addTaskWithFailingSync() {
    const context = await startSync();
    jest.spyOn(context.widgetPublisher, 'publishTimeline').mockImplementationOnce(() => {
      throw error;
    });
    await context.actions.addTask(buildTaskInput());
    await flushSync();
    return context;
  }

  it('is reported without failing the save', async () => {
    const { errorReporter, storage } = await addTaskWithFailingSync();

    expect(errorReporter.errors).toEqual([error]);
    expect(await storage.loadOpenTasks()).toMatchObject([{ title: 'Task' }]);
  });

  it('receives the missed change in the next sync', async () => {
    const { widgetPublisher } = await addTaskWithFailingSync();

    emitAppState('active');
    await flushSync();

    expect(widgetPublisher.getEntryAt(NOW)?.title).toBe('Task');
  });
});
