import * as fc from 'fast-check';

import { TASK_TYPES } from '@/domain/task';
import type { TaskInput } from '@/domain/taskInput';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { windowArbitrary } from '../arbitraries';

// Few distinct durations, so that the clock often equals a deadline or a reminder exactly.
const durationArbitrary = fc.constantFrom(
  -HOUR_MS,
  MINUTE_MS,
  2 * MINUTE_MS,
  HOUR_MS,
  5 * HOUR_MS,
  DAY_MS,
  3 * DAY_MS,
  14 * DAY_MS,
);

/** The random values of one step. Each step uses those that it needs. */
export const stepValuesArbitrary = fc.record({
  /** Selects a task, a context or a setting. */
  targetIndex: fc.nat(9999),
  /** Selects a fix, an option or a field. */
  variantIndex: fc.nat(9999),
  duration: durationArbitrary,
  text: fc.constantFrom('Call Ana', 'Café 🐸', `it's "{{a}}"`, '007', ' Two\nlines ', '搬家', ' '),
  type: fc.constantFrom(...TASK_TYPES),
  window: fc.option(windowArbitrary, { freq: 2 }),
  startOffset: fc.constantFrom(null, null, null, -DAY_MS, HOUR_MS),
  deadlineOffset: fc.option(durationArbitrary, { freq: 3 }),
  reminderOffset: fc.option(durationArbitrary, { freq: 2 }),
  estimateMin: fc.constantFrom(null, 1, 10, 30, 180),
});

export type StepValues =
  typeof stepValuesArbitrary extends fc.Arbitrary<infer Values> ? Values : never;

/** Returns undefined only when `items` is empty. */
export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Builds form values with datetimes relative to `now`. Some are invalid, as a user's can be. */
export function buildStepInput(values: StepValues, contextIds: string[], now: number): TaskInput {
  const getTime = (offset: number | null) => (offset === null ? null : now + offset);
  const rowIds = [0, 1].map((index) => `row-${values.variantIndex}-${index}`);
  return {
    title: values.text,
    notes: values.text,
    type: values.type,
    availableFrom: getTime(values.startOffset),
    window: values.window,
    contextId: selectItem([null, ...contextIds], values.variantIndex) ?? null,
    deadline: getTime(values.deadlineOffset),
    reminderAt: getTime(values.reminderOffset),
    estimateMin: values.estimateMin,
    bites: rowIds.map((id) => ({ id, title: id, done: false })),
    options: rowIds.map((id, index) => ({ id, label: id, isDefault: index === 0 })),
  };
}
