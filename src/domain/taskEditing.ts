import { dequal } from 'dequal';

import { applyRepairFix, hasChangedBites, resetRepairState } from './repair';
import { getNextBite, isInRepair, isTaskOpen, type Task } from './task';
import {
  applyTaskInput,
  applyTextInput,
  getTaskInput,
  normalizeTaskInput,
  type TaskInput,
} from './taskInput';
import { hasPassed } from './time';
import { getDefaultDeadline } from './timePresets';
import { applyTimeTransitions } from './timeTransitions';
import { validateTaskInput, type TaskErrors } from './validation';

/** A draft can outlive its open task, when an Orange defaults while it is being edited. */
export function validateTaskEdit(task: Task, input: TaskInput, now: number): TaskErrors {
  const textOnlyEdit = { ...getTaskInput(task), title: input.title, notes: input.notes };
  if (!isTaskOpen(task) && !dequal(normalizeTaskInput(input), normalizeTaskInput(textOnlyEdit))) {
    return { status: 'taskClosed' };
  }
  return validateTaskInput(input, { now, original: task });
}

/**
 * Applies a validated editor `input`. On a flagged task, a changed deadline, type, bite list or
 * estimate counts as that fix. A closed task accepts only a new title and notes.
 */
export function editTask(task: Task, input: TaskInput, now: number): Task {
  if (!isTaskOpen(task)) return applyTextInput(task, input, now);

  const hasChangedPlan =
    input.deadline !== task.deadline ||
    input.type !== task.type ||
    input.estimateMin !== task.estimateMin ||
    hasChangedBites(task, input);
  const isFix = isInRepair(task) && hasChangedPlan && !hasPassed(input.deadline, now);
  if (isFix) return applyRepairFix(task, input, now);

  const editedTask = applyTaskInput(task, input, now);
  // A later `availableFrom` ends a stall, so that flag is evaluated again.
  return editedTask.repairReason === 'stalled'
    ? applyTimeTransitions({ ...editedTask, repairReason: 'none' }, now)
    : editedTask;
}

/**
 * Returns a finished or removed task to the queue. A finished Elephant gets its last bite back. An
 * Orange whose deadline has passed gets a new one, or it would default again immediately.
 */
export function reopenTask(task: Task, now: number): Task {
  const reopenedBite = getNextBite(task) ? undefined : task.bites[task.bites.length - 1];
  const needsNewDeadline = task.type === 'orange' && hasPassed(task.deadline, now);
  return {
    ...resetRepairState(task, now),
    status: 'queued',
    completedAt: null,
    deadline: needsNewDeadline ? getDefaultDeadline(now) : task.deadline,
    bites: task.bites.map((bite) =>
      bite === reopenedBite ? { ...bite, done: false, doneAt: null } : bite,
    ),
    options: task.options.map((option) => ({ ...option, chosen: false })),
  };
}
