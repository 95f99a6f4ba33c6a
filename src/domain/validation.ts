import { getNextWindowOpening, type AvailabilityWindow } from './availabilityWindow';
import type { ContextErrorCode } from './context';
import type { Task } from './task';
import { normalizeTaskInput, type BiteInput, type OptionInput, type TaskInput } from './taskInput';
import { countCodePoints, getComparisonKey } from './text';
import { hasPassed } from './time';

/** Lengths are in code points. The database schema has the same limits as constraints. */
export const TASK_LIMITS = {
  titleLength: 120,
  notesLength: 10_000,
  biteTitleLength: 120,
  biteCount: 100,
  optionLabelLength: 80,
  minOptionCount: 2,
  maxOptionCount: 5,
  estimateMin: 1440,
} as const;

export type TaskErrorCode =
  | ContextErrorCode
  | 'taskClosed'
  | 'titleRequired'
  | 'titleTooLong'
  | 'notesTooLong'
  | 'typeUnchanged'
  | 'bitesRequired'
  | 'bitesUnchanged'
  | 'biteTooLong'
  | 'tooManyBites'
  | 'tooFewOptions'
  | 'tooManyOptions'
  | 'optionTooLong'
  | 'optionsNotDistinct'
  | 'defaultOptionRequired'
  | 'deadlineRequired'
  | 'deadlineUnchanged'
  | 'deadlineInPast'
  | 'deadlineBeforeStart'
  | 'reminderInPast'
  | 'timeInPast'
  | 'windowDaysRequired'
  | 'windowEndNotAfterStart'
  | 'estimateRequired'
  | 'estimateOutOfRange'
  | 'estimateNotSmaller';

export type TaskErrors = Partial<
  Record<keyof TaskInput | 'delayedUntil' | 'status', TaskErrorCode>
>;

type FieldError = TaskErrorCode | undefined;

interface ValidationOptions {
  now: number;
  /** The stored task that the input edits. Its unchanged datetimes may be in the past. */
  original: Task | null;
}

/** Returns an error code for each invalid field, in the order of the form. */
export function validateTaskInput(rawInput: TaskInput, options: ValidationOptions): TaskErrors {
  const input = normalizeTaskInput(rawInput);
  const errors: TaskErrors = {
    title: validateTitle(input.title),
    notes: countCodePoints(input.notes) > TASK_LIMITS.notesLength ? 'notesTooLong' : undefined,
    bites: input.type === 'elephant' ? validateBites(input.bites) : undefined,
    options: input.type === 'orange' ? validateOptions(input.options) : undefined,
    deadline: validateDeadline(input, options),
    reminderAt: validateReminder(input.reminderAt, options),
    window: input.window ? validateWindow(input.window) : undefined,
    estimateMin: validateEstimate(input.estimateMin),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, code]) => code !== undefined));
}

export function validateDelay(delayedUntil: number, now: number): TaskErrors {
  return hasPassed(delayedUntil, now) ? { delayedUntil: 'timeInPast' } : {};
}

export function getFirstError(errors: TaskErrors): FieldError {
  return Object.values(errors)[0];
}

export function validateWindow({ days, start, end }: AvailabilityWindow): FieldError {
  if (days.length === 0) return 'windowDaysRequired';
  return end > start ? undefined : 'windowEndNotAfterStart';
}

/** True when the window stays closed until a future deadline. This warns; it blocks no save. */
export function isWindowClosedUntilDeadline(input: TaskInput, now: number): boolean {
  const { window, deadline, availableFrom } = input;
  if (window === null || deadline === null || deadline <= now || validateWindow(window)) {
    return false;
  }
  return getNextWindowOpening(window, Math.max(now, availableFrom ?? now)) >= deadline;
}

function validateTitle(title: string): FieldError {
  if (title === '') return 'titleRequired';
  return countCodePoints(title) > TASK_LIMITS.titleLength ? 'titleTooLong' : undefined;
}

function validateBites(bites: BiteInput[]): FieldError {
  if (bites.length === 0) return 'bitesRequired';
  if (bites.length > TASK_LIMITS.biteCount) return 'tooManyBites';
  const isTooLong = bites.some(({ title }) => countCodePoints(title) > TASK_LIMITS.biteTitleLength);
  return isTooLong ? 'biteTooLong' : undefined;
}

function validateOptions(options: OptionInput[]): FieldError {
  if (options.length < TASK_LIMITS.minOptionCount) return 'tooFewOptions';
  if (options.length > TASK_LIMITS.maxOptionCount) return 'tooManyOptions';
  const labels = options.map(({ label }) => label);
  if (labels.some((label) => countCodePoints(label) > TASK_LIMITS.optionLabelLength)) {
    return 'optionTooLong';
  }
  if (new Set(labels.map(getComparisonKey)).size < labels.length) return 'optionsNotDistinct';
  const defaultCount = options.filter(({ isDefault }) => isDefault).length;
  return defaultCount === 1 ? undefined : 'defaultOptionRequired';
}

function validateDeadline(input: TaskInput, { now, original }: ValidationOptions): FieldError {
  if (input.deadline === null) return input.type === 'orange' ? 'deadlineRequired' : undefined;

  // A task that becomes an Orange with a past deadline would default immediately.
  const becomesOrange = input.type === 'orange' && original?.type !== 'orange';
  const mustBeInFuture = becomesOrange || input.deadline !== original?.deadline;
  if (mustBeInFuture && hasPassed(input.deadline, now)) return 'deadlineInPast';

  const isBeforeStart = input.availableFrom !== null && input.deadline < input.availableFrom;
  return isBeforeStart ? 'deadlineBeforeStart' : undefined;
}

function validateReminder(
  reminderAt: number | null,
  { now, original }: ValidationOptions,
): FieldError {
  const isChanged = reminderAt !== original?.reminderAt;
  return isChanged && hasPassed(reminderAt, now) ? 'reminderInPast' : undefined;
}

function validateEstimate(estimateMin: number | null): FieldError {
  if (estimateMin === null) return undefined;
  const isInRange =
    Number.isInteger(estimateMin) && estimateMin >= 1 && estimateMin <= TASK_LIMITS.estimateMin;
  return isInRange ? undefined : 'estimateOutOfRange';
}
