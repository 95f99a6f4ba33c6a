import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, buildTaskInput, NOW } from '@test/builders';

import {
  changeAppState,
  flushSync,
  restartApp,
  startApp,
  type TestApp,
} from './notificationTestApp';

type NamedAction = [string, (app: TestApp) => Promise<unknown>];

const reminderAt = NOW + HOUR_MS;
const reminderTask = buildTask({ reminderAt });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a reminder', () => {
  const cancellingActions: NamedAction[] = [
    ['Done', ({ actions }) => actions.completeTask('Task')],
    ['Remove', ({ actions }) => actions.removeTask('Task')],
    ['Delete', ({ actions }) => actions.deleteTask('Task')],
    ['clearing reminderAt', ({ editTask }) => editTask('Task', { reminderAt: null })],
  ];

  it('is scheduled for a new task', async () => {
    const { actions, notifier } = await startApp();

    await actions.addTask(buildTaskInput({ title: 'a <b> & c', reminderAt }));
    await flushSync();

    expect(notifier.scheduled).toEqual([
      {
        id: 'reminder:id-1',
        fireAt: reminderAt,
        title: 'a <b> & c',
        body: 'Here’s the reminder you asked for.',
      },
    ]);
  });

  it('has its id stored in reminderNotificationId', async () => {
    const { storage } = await startApp({ tasks: [reminderTask] });

    expect((await storage.loadTask('Task')).reminderNotificationId).toBe('reminder:Task');
  });

  it.each(cancellingActions)('at 10:02 does not fire after %s at 10:01', async (_name, act) => {
    const app = await startApp({ tasks: [buildTask({ reminderAt: NOW + 2 * MINUTE_MS })] });
    app.clock.advanceBy(MINUTE_MS);

    await act(app);
    await flushSync();

    expect(app.notifier.advanceTo(NOW + DAY_MS)).toEqual([]);
  });

  it.each(cancellingActions)('is cleared from the tray by %s', async (_name, act) => {
    const app = await startApp({ tasks: [reminderTask] });
    app.clock.setTime(reminderAt);
    app.notifier.advanceTo(reminderAt);

    await act(app);
    await flushSync();

    expect(app.notifier.delivered).toHaveLength(1);
    expect(app.notifier.tray).toEqual([]);
  });

  it('is cleared from the tray when it fired before a cold start', async () => {
    const app = await startApp({ tasks: [reminderTask] });
    app.clock.setTime(reminderAt);
    app.notifier.advanceTo(reminderAt);
    const stores = await restartApp(app);

    await stores.tasks.getState().completeTask('Task');
    await flushSync();

    expect(app.notifier.tray).toEqual([]);
  });

  it('stays in the tray, and does not fire again, when the title is edited', async () => {
    const { clock, editTask, notifier } = await startApp({ tasks: [reminderTask] });
    clock.setTime(reminderAt);
    notifier.advanceTo(reminderAt);

    await editTask('Task', { title: 'New title' });
    await flushSync();

    expect(notifier.tray).toHaveLength(1);
    expect(notifier.scheduled).toEqual([]);
  });

  it('is pending only for tomorrow after it is moved there', async () => {
    const { editTask, notifier } = await startApp({ tasks: [reminderTask] });

    await editTask('Task', { reminderAt: reminderAt + DAY_MS });
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ fireAt: Date.parse('2027-01-09T11:00Z') }]);
  });

  it('leaves the tray and is pending again when it is moved after firing', async () => {
    const { clock, editTask, notifier } = await startApp({ tasks: [reminderTask] });
    clock.setTime(reminderAt);
    notifier.advanceTo(reminderAt);

    await editTask('Task', { reminderAt: reminderAt + DAY_MS });
    await flushSync();

    expect(notifier.tray).toEqual([]);
    expect(notifier.scheduled).toMatchObject([{ fireAt: reminderAt + DAY_MS }]);
  });

  it('is scheduled again by Undo', async () => {
    const { actions, notifier } = await startApp({ tasks: [reminderTask] });
    const { previous } = await actions.completeTask('Task');
    await flushSync();

    await actions.revertTask(previous);
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ id: 'reminder:Task' }]);
  });

  it('names the next bite of an Elephant', async () => {
    const { actions, notifier } = await startApp({ tasks: [buildElephant({ reminderAt })] });

    await actions.completeBite('Task');
    await flushSync();

    expect(notifier.scheduled).toMatchObject([{ body: 'Next bite: B' }]);
  });

  it.each([
    ['2027-01-09T18:00Z', 'Due today at 18:00'],
    ['2027-01-08T18:00Z', 'Was due yesterday at 18:00'],
  ])('on 9 January describes a deadline of %s as "%s"', async (deadline, body) => {
    const task = buildTask({ reminderAt: NOW + DAY_MS, deadline: Date.parse(deadline) });

    const { notifier } = await startApp({ tasks: [task] });

    expect(notifier.scheduled).toMatchObject([{ body }]);
  });

  it('follows the language setting', async () => {
    const task = buildTask({ reminderAt, deadline: Date.parse('2027-01-11T18:00Z') });
    const { notifier, updateSettings } = await startApp({ tasks: [task] });

    await updateSettings({ language: 'de' });
    await flushSync();

    expect(notifier.scheduled[0].body).toContain('Montag');
  });

  it('follows the 12-hour clock setting', async () => {
    const task = buildTask({ reminderAt, deadline: Date.parse('2027-01-08T18:00Z') });
    const { device, notifier } = await startApp({ tasks: [task] });

    device.locale.uses24HourClock = false;
    await changeAppState('active');

    expect(notifier.scheduled).toMatchObject([{ body: 'Due today at 6:00\u00a0PM' }]);
  });
});

describe('100 future reminders', () => {
  const tasks = Array.from({ length: 100 }, (_, index) =>
    buildTask({ title: `Task ${index}`, reminderAt: NOW + (index + 1) * MINUTE_MS }),
  );
  const titles = tasks.map(({ title }) => title);

  it('are limited to the nearest 50', async () => {
    const { notifier } = await startApp({ tasks });

    expect(notifier.scheduled.map(({ title }) => title)).toEqual(titles.slice(0, 50));
  });

  it('all fire once when the app returns to the foreground in between', async () => {
    const { clock, notifier } = await startApp({ tasks });
    clock.advanceBy(50 * MINUTE_MS);
    notifier.advanceTo(clock.getTime());

    await changeAppState('active');
    notifier.advanceTo(NOW + DAY_MS);

    expect(notifier.delivered.map(({ title }) => title)).toEqual(titles);
  });
});

describe('an Orange notice', () => {
  const deadline = NOW + MINUTE_MS;
  const orange = buildOrange({ deadline });

  it('fires at the deadline with the default option while the app is closed', async () => {
    const { notifier, stopApp } = await startApp({ tasks: [orange] });

    stopApp();

    expect(notifier.advanceTo(deadline)).toEqual([
      {
        id: 'orange:Task',
        fireAt: deadline,
        title: 'Task',
        body: 'Time ran out, so your fallback was applied: Keep plan',
      },
    ]);
  });

  it.each<NamedAction>([
    ['Decide', ({ actions }) => actions.decideTask('Task', 'option-1')],
    ['Remove', ({ actions }) => actions.removeTask('Task')],
    ['Delete', ({ actions }) => actions.deleteTask('Task')],
    ['a type change', ({ editTask }) => editTask('Task', { type: 'plain' })],
  ])('is cancelled by %s, even if the deadline passes before the sync', async (_name, act) => {
    const app = await startApp({ tasks: [orange] });

    await act(app);
    app.clock.setTime(deadline);
    await flushSync();

    expect(app.notifier.scheduled).toEqual([]);
  });

  it('fires once when the app applies the default before the alarm', async () => {
    const { actions, clock, notifier, storage } = await startApp({ tasks: [orange] });
    clock.setTime(deadline);

    await actions.refreshTasks();
    await flushSync();

    expect((await storage.loadTask('Task')).status).toBe('defaulted');
    expect(notifier.advanceTo(NOW + DAY_MS)).toMatchObject([{ id: 'orange:Task' }]);
  });

  it('stays in the tray, and does not fire again, when the app applies the default later', async () => {
    const { clock, notifier } = await startApp({ tasks: [orange] });
    notifier.advanceTo(deadline);
    clock.advanceBy(HOUR_MS);

    await changeAppState('active');

    expect(notifier.tray).toMatchObject([{ id: 'orange:Task' }]);
    expect(notifier.scheduled).toEqual([]);
  });
});

describe('the end of the Frog timer', () => {
  const frog = buildTask({ type: 'frog', timerStartedAt: NOW });
  const endTime = NOW + 2 * MINUTE_MS;

  it('is not scheduled in the foreground', async () => {
    const { notifier } = await startApp({ tasks: [frog] });

    expect(notifier.scheduled).toEqual([]);
  });

  it('is scheduled when the app goes to the background', async () => {
    const { notifier } = await startApp({ tasks: [frog] });

    await changeAppState('background');

    expect(notifier.scheduled).toMatchObject([{ id: 'frogTimer:Task', fireAt: endTime }]);
  });

  it('is cancelled when the app returns first', async () => {
    const { notifier } = await startApp({ tasks: [frog] });
    await changeAppState('background');

    await changeAppState('active');

    expect(notifier.scheduled).toEqual([]);
  });

  it('is cleared from the tray when the timer is stopped', async () => {
    const { actions, clock, notifier } = await startApp({ tasks: [frog] });
    await changeAppState('background');
    clock.setTime(endTime);
    notifier.advanceTo(endTime);
    await changeAppState('active');

    await actions.stopFrogTimer('Task');
    await flushSync();

    expect(notifier.delivered).toHaveLength(1);
    expect(notifier.tray).toEqual([]);
  });
});

describe('the sync', () => {
  it('schedules only the notification that changed, once for a burst of edits', async () => {
    const { editTask, notifier } = await startApp({
      tasks: [reminderTask, buildTask({ title: 'Other', reminderAt })],
    });
    const schedule = jest.spyOn(notifier, 'schedule');

    await editTask('Task', { title: 'First' });
    await editTask('Task', { title: 'Second' });
    await flushSync();

    expect(schedule.mock.calls).toEqual([
      ['reminder:Task', reminderAt, 'Second', expect.any(String)],
    ]);
  });

  it('does not run after a minute refresh that changes no task', async () => {
    const { clock, notifier, stores } = await startApp({ tasks: [reminderTask] });
    const getPending = jest.spyOn(notifier, 'getPending');

    clock.advanceBy(MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(stores.tasks.getState().now).toBe(NOW + MINUTE_MS);
    expect(getPending).not.toHaveBeenCalled();
  });

  it('does not run after it is stopped', async () => {
    const { actions, notifier, stopApp } = await startApp();
    stopApp();

    await actions.addTask(buildTaskInput({ reminderAt }));
    await changeAppState('background');

    expect(notifier.scheduled).toEqual([]);
  });
});
