import { buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';

import { findEarliestAvailableTime, findHiddenUrgentTask } from '../hiddenTasks';
import type { Task } from '../task';
import { DAY_MS, HOUR_MS } from '../time';

const QUERY = { now: NOW, currentContextId: OFFICE.id };

describe('findHiddenUrgentTask', () => {
  it.each<[string, Partial<Task>]>([
    ['the Repair Shop', { repairReason: 'delayed' }],
    ['the context', { contextId: HOME.id }],
  ])('finds a task due in exactly 24 h that %s hides', (_name, fields) => {
    const task = buildTask({ ...fields, deadline: NOW + DAY_MS });

    expect(findHiddenUrgentTask([task], QUERY)).toBe(task);
  });

  it.each<[string, Partial<Task>]>([
    ['is due in over 24 h', { contextId: HOME.id, deadline: NOW + DAY_MS + 1 }],
    ['has expired', { repairReason: 'expired', deadline: NOW }],
    ['is available', { deadline: NOW + HOUR_MS }],
    ['is only delayed', { delayedUntil: NOW + 1, deadline: NOW + HOUR_MS }],
  ])('ignores a task that %s', (_name, fields) => {
    expect(findHiddenUrgentTask([buildTask(fields)], QUERY)).toBeUndefined();
  });

  it('prefers the nearest deadline', () => {
    const tasks = [
      buildTask({ title: 'A', contextId: HOME.id, deadline: NOW + 2 * HOUR_MS }),
      buildTask({ title: 'B', contextId: HOME.id, deadline: NOW + HOUR_MS }),
    ];

    expect(findHiddenUrgentTask(tasks, QUERY)?.title).toBe('B');
  });
});

describe('findEarliestAvailableTime', () => {
  it('returns the earliest time among the tasks', () => {
    const tasks = [
      buildTask({ title: 'A', availableFrom: NOW + 5 * DAY_MS }),
      buildTask({ title: 'B', ...WEEKDAY_WINDOW, delayedUntil: NOW + DAY_MS }),
    ];

    expect(findEarliestAvailableTime(tasks, QUERY)).toBe(Date.parse('2027-01-11T09:00Z'));
  });

  it.each<[string, Partial<Task>]>([
    ['is flagged', { repairReason: 'delayed' }],
    ['has another context', { contextId: HOME.id }],
    ['expires before it returns', { deadline: NOW + HOUR_MS }],
  ])('ignores a delayed task that %s', (_name, fields) => {
    const task = buildTask({ ...fields, delayedUntil: NOW + DAY_MS });

    expect(findEarliestAvailableTime([task], QUERY)).toBeNull();
  });
});
