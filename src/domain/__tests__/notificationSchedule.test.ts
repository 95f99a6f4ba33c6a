import { buildOrange, buildTask, HOME, NOW, OFFICE } from '@test/builders';

import { buildNotificationSchedule, type ScheduleQuery } from '../notificationSchedule';
import type { Task } from '../task';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

function buildSchedule(tasks: Task[], overrides: Partial<ScheduleQuery> = {}) {
  const query = { now: NOW, currentContextId: null, summaryTime: null, isInBackground: false };
  return buildNotificationSchedule(tasks, { ...query, ...overrides });
}

function getScheduledIds(tasks: Task[], overrides?: Partial<ScheduleQuery>): string[] {
  return buildSchedule(tasks, overrides).map(({ id }) => id);
}

function buildReminderTasks(count: number): Task[] {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index}`, reminderAt: NOW + (index + 1) * MINUTE_MS }),
  );
}

describe('reminders', () => {
  it.each([
    [0, []],
    [1, ['reminder:Task']],
  ])('with reminderAt %i ms ahead, schedules %j', (offset, expectedIds) => {
    expect(getScheduledIds([buildTask({ reminderAt: NOW + offset })])).toEqual(expectedIds);
  });

  it.each<Partial<Task>>([
    { delayedUntil: NOW + DAY_MS },
    { repairReason: 'stalled' },
    { contextId: HOME.id },
  ])('keeps the reminder of a task hidden by %j', (overrides) => {
    const task = buildTask({ reminderAt: NOW + HOUR_MS, ...overrides });

    expect(getScheduledIds([task], { currentContextId: OFFICE.id })).toEqual(['reminder:Task']);
  });

  it.each(['done', 'removed'] as const)('omits the reminder of a %s task', (status) => {
    expect(buildSchedule([buildTask({ reminderAt: NOW + HOUR_MS, status })])).toEqual([]);
  });
});

describe('Orange notices', () => {
  it('schedules the notice at the deadline', () => {
    expect(buildSchedule([buildOrange({ deadline: NOW + HOUR_MS })])).toMatchObject([
      { id: 'orange:Task', fireAt: NOW + HOUR_MS },
    ]);
  });

  it('schedules nothing for the deadline of another type', () => {
    expect(buildSchedule([buildTask({ deadline: NOW + HOUR_MS })])).toEqual([]);
  });
});

describe('the pending limit', () => {
  it('keeps the 50 nearest reminders', () => {
    const ids = getScheduledIds(buildReminderTasks(100).reverse());

    expect(ids).toEqual(Array.from({ length: 50 }, (_, index) => `reminder:Task ${index}`));
  });

  it('keeps the summaries and a distant Orange notice among 100 earlier reminders', () => {
    const tasks = [...buildReminderTasks(100), buildOrange({ deadline: NOW + 30 * DAY_MS })];

    const schedule = buildSchedule(tasks, { summaryTime: '08:00' });

    expect(schedule.map(({ kind }) => kind)).toEqual([
      ...Array(35).fill('reminder'),
      ...Array(14).fill('summary'),
      'orange',
    ]);
  });

  it('keeps a near reminder among 100 later Orange notices', () => {
    const oranges = Array.from({ length: 100 }, (_, index) => buildOrange({ title: `${index}` }));

    const ids = getScheduledIds([...oranges, ...buildReminderTasks(1)]);

    expect(ids).toHaveLength(50);
    expect(ids[0]).toBe('reminder:Task 0');
  });

  it('selects the same simultaneous reminders in any task order', () => {
    const tasks = buildReminderTasks(60).map((task) => ({ ...task, reminderAt: NOW + HOUR_MS }));

    expect(getScheduledIds([...tasks].reverse())).toEqual(getScheduledIds(tasks));
  });
});
