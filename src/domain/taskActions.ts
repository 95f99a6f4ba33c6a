import { getNextBite, type Task, type TaskStatus } from './task';

/** The `delayCount` at which a task goes to the Repair Shop. */
export const REPAIR_DELAY_COUNT = 3;

function closeTask(task: Task, status: Exclude<TaskStatus, 'queued'>, now: number): Task {
  return {
    ...task,
    status,
    repairReason: 'none',
    delayedUntil: null,
    reminderNotificationId: null,
    timerStartedAt: null,
    completedAt: status === 'removed' ? null : now,
    updatedAt: now,
  };
}

/** Completes `task` with all of its remaining bites. */
export function completeTask(task: Task, now: number): Task {
  const bites = task.bites.map((bite) => (bite.done ? bite : { ...bite, done: true, doneAt: now }));
  return closeTask({ ...task, bites }, 'done', now);
}

/** Completes the lowest-position unfinished bite, and the task if no unfinished bite remains. */
export function completeBite(task: Task, now: number): Task {
  const nextBite = getNextBite(task);
  if (!nextBite) throw new Error(`Task ${task.id} has no unfinished bite`);

  const bites = task.bites.map((bite) =>
    bite === nextBite ? { ...bite, done: true, doneAt: now } : bite,
  );
  const updatedTask = { ...task, bites, lastActedAt: now, updatedAt: now };
  return getNextBite(updatedTask) ? updatedTask : completeTask(updatedTask, now);
}

export function delayTask(task: Task, delayedUntil: number, now: number): Task {
  const delayCount = task.delayCount + 1;
  const isFlagged = delayCount >= REPAIR_DELAY_COUNT && task.repairReason !== 'expired';
  return {
    ...task,
    delayedUntil,
    delayCount,
    repairReason: isFlagged ? 'delayed' : task.repairReason,
    timerStartedAt: null,
    lastActedAt: now,
    updatedAt: now,
  };
}

export function endDelay(task: Task, now: number): Task {
  return { ...task, delayedUntil: null, updatedAt: now };
}

export function decideTask(task: Task, optionId: string, now: number): Task {
  if (!task.options.some((option) => option.id === optionId)) {
    throw new Error(`Task ${task.id} has no option with id ${optionId}`);
  }
  const options = task.options.map((option) => ({ ...option, chosen: option.id === optionId }));
  return closeTask({ ...task, options }, 'decided', now);
}

/** `completedAt` is the deadline, however much later the app applies the default. */
export function applyDefaultOption(task: Task, now: number): Task {
  const options = task.options.map((option) => ({ ...option, chosen: option.isDefault }));
  return { ...closeTask(task, 'defaulted', now), options, completedAt: task.deadline };
}

export function removeTask(task: Task, now: number): Task {
  return closeTask(task, 'removed', now);
}
