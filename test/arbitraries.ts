import * as fc from 'fast-check';

import { TASK_TYPES, type Task } from '@/domain/task';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildTaskOfType, HOME, NOW, OFFICE } from './builders';

/** Whole minutes from `minDays` to `maxDays` after `origin`. */
export function createTimeArbitrary(minDays: number, maxDays: number, origin = NOW) {
  return fc
    .integer({ min: minDays * 24 * 60, max: maxDays * 24 * 60 })
    .map((minuteCount) => origin + minuteCount * MINUTE_MS);
}

function formatHalfHour(halfHourIndex: number): string {
  return `${String(Math.floor(halfHourIndex / 2)).padStart(2, '0')}:${halfHourIndex % 2 ? '30' : '00'}`;
}

export const windowArbitrary = fc
  .record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    bounds: fc.uniqueArray(fc.integer({ min: 0, max: 47 }), { minLength: 2, maxLength: 2 }),
  })
  .map(({ days, bounds }) => ({
    days,
    start: formatHalfHour(Math.min(...bounds)),
    end: formatHalfHour(Math.max(...bounds)),
  }));

export const contextIdArbitrary = fc.constantFrom(null, HOME.id, OFFICE.id);

/** Valid, unflagged open tasks of every type, with datetimes within three weeks of `origin`. */
export function createTaskArbitrary(origin = NOW): fc.Arbitrary<Task> {
  return fc
    .record({
      id: fc.uuid(),
      type: fc.constantFrom(...TASK_TYPES),
      createdAt: createTimeArbitrary(-20, 0, origin),
      availableFrom: createTimeArbitrary(-20, 6, origin),
      deadline: fc.option(createTimeArbitrary(-1, 12, origin), { freq: 2 }),
      reminderAt: fc.option(createTimeArbitrary(-2, 8, origin), { freq: 2 }),
      delayedUntil: fc.option(createTimeArbitrary(-2, 4, origin), { freq: 2 }),
      estimateMin: fc.constantFrom(null, 1, 10, 30, 180),
      contextId: contextIdArbitrary,
      window: fc.option(windowArbitrary, { freq: 2 }),
    })
    .map(({ window, deadline, ...fields }) => {
      const requiredDeadline = deadline ?? (fields.type === 'orange' ? origin + DAY_MS : null);
      return buildTaskOfType({
        ...fields,
        title: `Task ${fields.id}`,
        deadline: requiredDeadline && Math.max(requiredDeadline, fields.availableFrom),
        delayCount: fields.delayedUntil === null ? 0 : 1,
        lastActedAt: fields.delayedUntil === null ? null : fields.createdAt,
        windowDays: window?.days ?? null,
        windowStart: window?.start ?? null,
        windowEnd: window?.end ?? null,
      });
    });
}

export function createTaskListArbitrary(maxLength: number, origin = NOW): fc.Arbitrary<Task[]> {
  return fc.uniqueArray(createTaskArbitrary(origin), {
    selector: (task) => task.id,
    maxLength,
    size: 'max',
  });
}
