import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildOrange, buildTask, buildTaskInput, NOW } from '@test/builders';

import {
  changeAppState,
  flushSync,
  restartApp,
  startApp,
  type TestApp,
} from './notificationTestApp';

const fireAt = NOW + HOUR_MS;
const reminderTask = buildTask({ reminderAt: fireAt });
const reminderInput = buildTaskInput({ reminderAt: fireAt });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  ['reminder:Task', reminderTask],
  ['orange:Task', buildOrange({ deadline: fireAt })],
])('a late alarm for %s', (id, task) => {
  it('is left to the system within the grace period', async () => {
    const { clock, notifier } = await startApp({ tasks: [task] });
    const schedule = jest.spyOn(notifier, 'schedule');
    clock.setTime(fireAt + 9_999);

    await changeAppState('active');

    expect(schedule).not.toHaveBeenCalled();
    expect(notifier.scheduled).toMatchObject([{ id }]);
  });

  it('is delivered by the app after the grace period', async () => {
    const { clock, notifier } = await startApp({ tasks: [task] });
    notifier.dropAlarms();
    clock.setTime(fireAt + 10_000);

    await changeAppState('active');

    expect(notifier.advanceTo(clock.getTime())).toMatchObject([{ id }]);
  });

  it('is delivered exactly once after a cold start', async () => {
    const app = await startApp({ tasks: [task] });
    app.notifier.dropAlarms();
    app.clock.setTime(fireAt + MINUTE_MS);

    await restartApp(app);
    app.notifier.advanceTo(app.clock.getTime());
    await changeAppState('active');
    app.notifier.advanceTo(NOW + DAY_MS);

    expect(app.notifier.delivered).toMatchObject([{ id }]);
  });

  it('is cancelled when its task is deleted', async () => {
    const { actions, clock, notifier } = await startApp({ tasks: [task] });
    clock.setTime(fireAt + MINUTE_MS);

    await actions.deleteTask('Task');
    await flushSync();

    expect(notifier.scheduled).toEqual([]);
  });
});

describe('a pending notification without an alarm', () => {
  it('is scheduled again on a cold start', async () => {
    const app = await startApp({ tasks: [reminderTask] });
    app.notifier.dropAlarms();

    await restartApp(app);

    expect(app.notifier.advanceTo(fireAt)).toHaveLength(1);
  });

  it.each<[string, (app: TestApp) => void]>([
    ['exact-alarm grant', ({ notifier }) => (notifier.hasExactAlarmGrant = false)],
    ['time zone', ({ device }) => (device.locale.timeZone = 'Asia/Tokyo')],
  ])('is scheduled again when the %s changes', async (_name, changeDevice) => {
    const app = await startApp({ tasks: [reminderTask] });
    app.notifier.dropAlarms();

    changeDevice(app);
    await changeAppState('active');

    expect(app.notifier.advanceTo(fireAt)).toHaveLength(1);
  });
});

describe('permission', () => {
  it('clears reminderNotificationId when it is revoked', async () => {
    const { notifier, storage } = await startApp({ tasks: [reminderTask] });

    notifier.permission = 'denied';
    await changeAppState('active');

    expect((await storage.loadTask('Task')).reminderNotificationId).toBeNull();
  });

  it('schedules the reminders saved in the meantime when it is granted', async () => {
    const { actions, notifier, stores } = await startApp();
    notifier.permission = 'denied';
    await actions.addTask(reminderInput);
    await changeAppState('active');

    await stores.device.getState().requestNotificationPermission();
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ id: 'reminder:id-1' }]);
  });
});

describe('a throwing notifier', () => {
  const error = new Error('Notifier failed');

  function throwError(): never {
    throw error;
  }

  it('is reported and does not fail the save', async () => {
    const { actions, errorReporter, notifier, storage } = await startApp();
    jest.spyOn(notifier, 'schedule').mockImplementation(throwError);

    const result = await actions.addTask(reminderInput);
    await flushSync();

    expect(result.status).toBe('saved');
    expect(await storage.loadOpenTasks()).toEqual([result.task]);
    expect(errorReporter.errors).toEqual([error]);
  });

  it('gets the failed schedule call again on the next sync', async () => {
    const { actions, notifier } = await startApp();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(error);
    await actions.addTask(reminderInput);
    await flushSync();

    await changeAppState('active');

    expect(notifier.scheduled).toMatchObject([{ id: 'reminder:id-1' }]);
  });

  it('gets the failed cancel call of a delivered reminder again on the next sync', async () => {
    const { actions, clock, notifier } = await startApp({ tasks: [reminderTask] });
    clock.setTime(fireAt);
    notifier.advanceTo(fireAt);
    jest.spyOn(notifier, 'cancel').mockRejectedValueOnce(error);
    await actions.completeTask('Task');
    await flushSync();

    await changeAppState('active');

    expect(notifier.tray).toEqual([]);
  });

  it('delivers an Orange notice whose deadline passed before the retry', async () => {
    const { clock, editTask, notifier } = await startApp({ tasks: [buildOrange()] });
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(error);
    await editTask('Task', { deadline: fireAt });
    await flushSync();
    clock.setTime(fireAt);

    await changeAppState('active');

    expect(notifier.advanceTo(NOW + 3 * DAY_MS)).toMatchObject([{ id: 'orange:Task', fireAt }]);
  });

  it('does not repeat a reminder that fired after its text failed to update', async () => {
    const { clock, editTask, notifier } = await startApp({ tasks: [reminderTask] });
    const schedule = jest.spyOn(notifier, 'schedule').mockRejectedValue(error);
    await editTask('Task', { title: 'New title' });
    await flushSync();
    schedule.mockRestore();
    clock.setTime(fireAt);
    notifier.advanceTo(fireAt);

    await changeAppState('active');
    notifier.advanceTo(NOW + DAY_MS);

    expect(notifier.delivered).toHaveLength(1);
  });

  it('schedules the other notifications when one always fails', async () => {
    const { actions, notifier } = await startApp();
    const schedule = notifier.schedule.bind(notifier);
    jest
      .spyOn(notifier, 'schedule')
      .mockImplementation((id, ...rest) =>
        id === 'reminder:id-1' ? throwError() : schedule(id, ...rest),
      );

    await actions.addTask(reminderInput);
    await actions.addTask(reminderInput);
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ id: 'reminder:id-2' }]);
  });

  it('schedules a new reminder while cancel always fails', async () => {
    const { actions, notifier } = await startApp({ tasks: [reminderTask] });
    jest.spyOn(notifier, 'cancel').mockImplementation(throwError);

    await actions.completeTask('Task');
    await actions.addTask(reminderInput);
    await flushSync();

    expect(notifier.scheduled.map(({ id }) => id)).toContain('reminder:id-1');
  });

  it('applies the difference while getPending always fails', async () => {
    const { actions, notifier } = await startApp({ tasks: [reminderTask] });
    jest.spyOn(notifier, 'getPending').mockImplementation(throwError);

    await actions.completeTask('Task');
    await actions.addTask(reminderInput);
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ id: 'reminder:id-1' }]);
  });
});
