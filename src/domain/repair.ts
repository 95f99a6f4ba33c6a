import { dequal } from 'dequal';

import { getNextAvailableTime } from './availability';
import { isFrogCandidate } from './frog';
import { compareByDeadline } from './queue';
import { isInRepair, type Task } from './task';
import { REPAIR_DELAY_COUNT } from './taskActions';
import { applyTaskInput, getTaskInput, normalizeTaskInput, type TaskInput } from './taskInput';
import { hasPassed } from './time';
import { getDefaultDeadline } from './timePresets';
import { validateTaskInput, type TaskErrors } from './validation';

/** The fixes that return a task to the queue. The fifth fix is `removeTask`. */
export const REPAIR_FIX_KINDS = ['deadline', 'bites', 'type', 'estimate'] as const;

export type RepairFixKind = (typeof REPAIR_FIX_KINDS)[number];

export interface RepairFix {
  kind: RepairFixKind;
  input: TaskInput;
}

const MIN_ELEPHANT_ESTIMATE_MIN = 60;
const ESTIMATE_STEPS_MIN = [1, 2, 5, 10, 15, 30, 45, 60, 120, 240];
const FIRST_ESTIMATE_PRESETS_MIN = [5, 10, 15, 30];
const ESTIMATE_PRESET_COUNT = 4;

/** Returns the flagged tasks, nearest deadline first. */
export function listRepairTasks(openTasks: readonly Task[]): Task[] {
  return openTasks.filter(isInRepair).sort(compareByDeadline);
}

/** The suggestion `type` means a change to Frog. */
export function suggestRepairFix(task: Task): RepairFixKind {
  if (task.repairReason === 'expired') return 'deadline';
  if (isFrogCandidate(task)) return 'type';
  const isLarge = (task.estimateMin ?? 0) >= MIN_ELEPHANT_ESTIMATE_MIN;
  if (isLarge || task.type === 'elephant') return 'bites';
  if (task.type === 'orange') return 'deadline';
  return canShrinkEstimate(task) ? 'estimate' : 'deadline';
}

/** Returns the fixes that can apply to `task`, the suggested one first. */
export function listRepairFixes(task: Task): RepairFixKind[] {
  const kinds = new Set([suggestRepairFix(task), ...REPAIR_FIX_KINDS]);
  if (!canShrinkEstimate(task)) kinds.delete('estimate');
  return [...kinds];
}

/** Returns estimates below that of `task` in ascending order, or first estimates if it has none. */
export function getSmallerEstimates({ estimateMin }: Task): number[] {
  if (estimateMin === null) return FIRST_ESTIMATE_PRESETS_MIN;
  return ESTIMATE_STEPS_MIN.filter((step) => step < estimateMin).slice(-ESTIMATE_PRESET_COUNT);
}

function canShrinkEstimate(task: Task): boolean {
  return getSmallerEstimates(task).length > 0;
}

/** Returns the initial form values of a fix. A past deadline is replaced for every `kind`. */
export function getRepairFixInput(task: Task, kind: RepairFixKind, now: number): TaskInput {
  // The prefilled deadline follows the next window opening, so that the task reaches Now before it.
  const laterDeadline = getDefaultDeadline(
    getNextAvailableTime({ ...task, delayedUntil: null }, Math.max(now, task.deadline ?? now)),
  );
  const deadline = hasPassed(task.deadline, now) ? laterDeadline : task.deadline;
  const input = { ...getTaskInput(task), deadline };
  switch (kind) {
    case 'deadline':
      return { ...input, deadline: laterDeadline };
    case 'bites':
      return { ...input, type: 'elephant' };
    case 'type':
      return isFrogCandidate(task) ? { ...input, type: 'frog' } : input;
    case 'estimate': {
      const [secondLargestEstimate = null] = getSmallerEstimates(task).slice(-2);
      return { ...input, estimateMin: secondLargestEstimate };
    }
  }
}

/** Applies the editor's rules, and requires a real change and a deadline that has not passed. */
export function validateRepairFix(task: Task, fix: RepairFix, now: number): TaskErrors {
  return {
    ...validateFixChange(task, fix),
    ...(hasPassed(fix.input.deadline, now) && { deadline: 'deadlineInPast' }),
    ...validateTaskInput(fix.input, { now, original: task }),
  };
}

function validateFixChange(task: Task, { kind, input }: RepairFix): TaskErrors {
  switch (kind) {
    case 'deadline':
      return input.deadline === task.deadline ? { deadline: 'deadlineUnchanged' } : {};
    case 'type':
      return input.type === task.type ? { type: 'typeUnchanged' } : {};
    case 'bites':
      if (normalizeTaskInput(input).bites.every(({ done }) => done)) {
        return { bites: 'bitesRequired' };
      }
      return hasChangedBites(task, input) ? {} : { bites: 'bitesUnchanged' };
    case 'estimate':
      if (input.estimateMin === null) return { estimateMin: 'estimateRequired' };
      return input.estimateMin < (task.estimateMin ?? Infinity)
        ? {}
        : { estimateMin: 'estimateNotSmaller' };
  }
}

export function hasChangedBites(task: Task, input: TaskInput): boolean {
  return !dequal(normalizeTaskInput(input).bites, getTaskInput(task).bites);
}

/** Applies the validated `input` of a fix and returns the task to the queue. */
export function applyRepairFix(task: Task, input: TaskInput, now: number): Task {
  const repairedTask = resetRepairState(applyTaskInput(task, input, now), now);
  return input.deadline === task.deadline ? repairedTask : { ...repairedTask, delayCount: 0 };
}

/** Clears the flag, and the delay and stall state that would raise it again. */
export function resetRepairState(task: Task, now: number): Task {
  return {
    ...task,
    repairReason: 'none',
    delayedUntil: null,
    delayCount: task.delayCount >= REPAIR_DELAY_COUNT ? 0 : task.delayCount,
    lastActedAt: null,
    repairedAt: now,
    updatedAt: now,
  };
}
