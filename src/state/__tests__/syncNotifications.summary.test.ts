import { isSameDay } from 'date-fns/isSameDay';
import * as fc from 'fast-check';

import { rankTasks } from '@/domain/queue';
import { isInRepair } from '@/domain/task';
import { DAY_MS } from '@/domain/time';
import { contextIdArbitrary, createTaskListArbitrary } from '@test/arbitraries';
import { buildTask, HOME, NOW, OFFICE } from '@test/builders';
import { startStores } from '@test/createTestStores';
import { setTimeZone } from '@test/timeZone';

import { getCurrentContextId, type AppStores } from '../appStores';
import { changeAppState, flushSync, startApp } from './notificationTestApp';

const settings = { summaryEnabled: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('fire times', () => {
  it('has one summary a day after the setting is toggled ten times', async () => {
    const { notifier, updateSettings } = await startApp({ settings });

    for (let toggleCount = 1; toggleCount <= 10; toggleCount += 1) {
      await updateSettings({ summaryEnabled: toggleCount % 2 === 0 });
      await flushSync();
    }

    expect(notifier.scheduled.map(({ fireAt }) => fireAt)).toEqual(
      Array.from({ length: 14 }, (_, index) => Date.parse('2027-01-09T08:00Z') + index * DAY_MS),
    );
  });

  it('has no summary after the setting is turned off', async () => {
    const { notifier, updateSettings } = await startApp({ settings });

    await updateSettings({ summaryEnabled: false });
    await flushSync();

    expect(notifier.scheduled).toEqual([]);
  });

  it('follows a new summary time', async () => {
    const { notifier, updateSettings } = await startApp({ settings });

    await updateSettings({ summaryTime: '18:30' });
    await flushSync();

    expect(notifier.advanceTo(NOW + DAY_MS)).toMatchObject([
      { fireAt: Date.parse('2027-01-08T18:30Z') },
    ]);
  });

  it('stays at 08:00 local time when DST ends in Berlin', async () => {
    setTimeZone('Europe/Berlin');

    const { notifier } = await startApp({ settings, now: Date.parse('2027-10-29T12:00Z') });

    expect(notifier.scheduled.slice(0, 2)).toMatchObject([
      { fireAt: Date.parse('2027-10-30T06:00Z') },
      { fireAt: Date.parse('2027-10-31T07:00Z') },
    ]);
  });

  it('fires a 02:30 summary once, at 03:30, when DST starts in Berlin', async () => {
    setTimeZone('Europe/Berlin');
    const now = Date.parse('2027-03-27T12:00Z');

    const { notifier } = await startApp({ settings: { ...settings, summaryTime: '02:30' }, now });

    expect(notifier.advanceTo(Date.parse('2027-03-28T23:59+02:00'))).toMatchObject([
      { fireAt: Date.parse('2027-03-28T03:30+02:00') },
    ]);
  });

  it('follows a change of time zone', async () => {
    const { device, notifier } = await startApp({ settings });

    setTimeZone('Asia/Tokyo');
    device.locale.timeZone = 'Asia/Tokyo';
    await changeAppState('active');

    expect(notifier.advanceTo(NOW + DAY_MS)).toMatchObject([
      { fireAt: Date.parse('2027-01-09T08:00+09:00') },
    ]);
  });

  it('drops a late summary when the app is opened', async () => {
    const { clock, notifier } = await startApp({ settings });
    clock.setTime(Date.parse('2027-01-09T08:05Z'));

    await changeAppState('active');

    expect(notifier.advanceTo(clock.getTime())).toEqual([]);
  });
});

describe('text', () => {
  it('follows a task change', async () => {
    const tasks = [
      buildTask({ title: 'A' }),
      buildTask({ title: 'B', deadline: NOW + DAY_MS }),
      buildTask({ title: 'C', deadline: NOW + DAY_MS, repairReason: 'stalled' }),
    ];
    const { actions, notifier } = await startApp({ settings, tasks });

    await actions.completeTask('A');
    await flushSync();

    expect(notifier.scheduled[0].body).toBe('1 available, 2 due today, 1 in repair');
  });

  it('follows the current context', async () => {
    const tasks = [buildTask({ contextId: HOME.id })];
    const { notifier, updateSettings } = await startApp({
      settings,
      tasks,
      contexts: [HOME, OFFICE],
    });

    await updateSettings({ currentContextId: OFFICE.id });
    await flushSync();

    expect(notifier.scheduled[0].body).toBe('0 available, 0 due today, 0 in repair');
  });
});

describe('with the app closed for 7 days across a DST change', () => {
  const now = Date.parse('2027-03-24T10:00Z');

  function formatCurrentCounts(stores: AppStores): string {
    const { openTasks, now: time } = stores.tasks.getState();
    const available = rankTasks(openTasks, {
      now: time,
      currentContextId: getCurrentContextId(stores),
    });
    const dueToday = openTasks.filter(
      ({ deadline }) => deadline !== null && isSameDay(deadline, time),
    );
    const inRepair = openTasks.filter(isInRepair);
    return `${available.length} available, ${dueToday.length} due today, ${inRepair.length} in repair`;
  }

  it('each summary has the counts that the app shows when started at its fire time', async () => {
    setTimeZone('Europe/Berlin');
    const property = fc.asyncProperty(
      createTaskListArbitrary(60, now),
      contextIdArbitrary,
      fc.constantFrom('00:00', '02:30', '08:00', '14:15', '23:59'),
      async (tasks, currentContextId, summaryTime) => {
        const { clock, dependencies, notifier, stopApp } = await startApp({
          now,
          tasks,
          contexts: [HOME, OFFICE],
          settings: { ...settings, currentContextId, summaryTime },
        });
        stopApp();

        const summaries = notifier
          .advanceTo(now + 7 * DAY_MS)
          .filter(({ id }) => id.startsWith('summary:'));

        expect(summaries).toHaveLength(7);
        for (const { fireAt, body } of summaries) {
          clock.setTime(fireAt);
          expect(body).toBe(formatCurrentCounts(await startStores(dependencies)));
        }
      },
    );

    await fc.assert(property, { numRuns: 50 });
  });
});
