import type { Task, TaskType } from '@/domain/task';
import { completeTask, decideTask } from '@/domain/taskActions';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { applyTimeTransitions } from '@/domain/timeTransitions';
import { buildTaskOfType, HOME, OFFICE, WEEKDAY_WINDOW } from '@test/builders';

import type { DataSet } from './dataSet';

const VERBS = [
  'Call',
  'Book',
  'Email',
  'Repair',
  'Return',
  'Plan',
  'Pay for',
  'Überprüfe',
  'Revisar',
];
const NOUNS = [
  'the dentist',
  'the café',
  'Maya’s bike',
  'the boiler',
  'the tax form',
  'el jardín',
  '搬家',
];
const TYPES: TaskType[] = [
  'plain',
  'plain',
  'plain',
  'plain',
  'frog',
  'frog',
  'elephant',
  'orange',
];
const WINDOWS = [
  WEEKDAY_WINDOW,
  { windowDays: [0, 6], windowStart: '10:00', windowEnd: '16:00' },
  { windowDays: [1, 3, 5], windowStart: '18:30', windowEnd: '22:00' },
];

interface GeneratorOptions {
  now: number;
  openCount: number;
  completedCount: number;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}

/** Generates a mix of types, windows, contexts and datetimes, with two years of history. */
export function generateTasks({
  now,
  openCount,
  completedCount,
  getRandom,
}: GeneratorOptions): DataSet {
  const pickValue = <Value>(values: Value[]): Value =>
    values[Math.floor(getRandom() * values.length)] as Value;

  function generateTask(index: number, origin: number): Task {
    const pickTime = (minDays: number, maxDays: number): number => {
      const time = origin + (minDays + getRandom() * (maxDays - minDays)) * DAY_MS;
      return time - (time % MINUTE_MS);
    };
    const type = pickValue(TYPES);
    const createdAt = pickTime(-15, 0);
    const availableFrom = getRandom() < 0.2 ? pickTime(0, 14) : createdAt;
    const hasDeadline = type === 'orange' || getRandom() < 0.45;
    return buildTaskOfType({
      id: String(index).padStart(36, '0'),
      title: `${pickValue(VERBS)} ${pickValue(NOUNS)} ${index}`,
      notes: getRandom() < 0.3 ? `Ask about the invoice with the number ${index} first.` : null,
      type,
      createdAt,
      availableFrom,
      deadline: hasDeadline ? Math.max(availableFrom, pickTime(0.1, 30)) : null,
      reminderAt: getRandom() < 0.3 ? pickTime(-3, 14) : null,
      estimateMin: pickValue([null, 5, 15, 30, 120]),
      contextId: pickValue([null, null, HOME.id, OFFICE.id]),
      ...(getRandom() < 0.2 && pickValue(WINDOWS)),
      ...(getRandom() < 0.1 && {
        delayedUntil: pickTime(-1, 4),
        delayCount: 1,
        lastActedAt: createdAt,
      }),
    });
  }

  const openTasks = Array.from({ length: openCount }, (_, index) =>
    applyTimeTransitions(generateTask(index, now), now),
  );
  const completedTasks = Array.from({ length: completedCount }, (_, index) => {
    const completedAt = Math.floor(now - getRandom() * 730 * DAY_MS);
    const task = generateTask(openCount + index, completedAt);
    return task.type === 'orange'
      ? decideTask(task, 'option-1', completedAt)
      : completeTask(task, completedAt);
  });
  return { contexts: [HOME, OFFICE], tasks: [...openTasks, ...completedTasks] };
}
