import { getNextWindowOpening, getTaskWindow } from './availabilityWindow';
import { isInRepair, isTaskOpen, type Task } from './task';
import { applyDefaultOption } from './taskActions';
import { DAY_MS, hasPassed } from './time';

const STALL_DURATION_MS = 14 * DAY_MS;

/**
 * Returns `task` after expiry, stalling and the Orange default. Idempotent, and returns the same
 * object when nothing changes.
 */
export function applyTimeTransitions(task: Task, now: number): Task {
  if (!isTaskOpen(task)) return task;
  if (hasPassed(task.deadline, now)) {
    if (task.type === 'orange') return applyDefaultOption(task, now);
    if (task.repairReason === 'expired') return task;
    return { ...task, repairReason: 'expired', timerStartedAt: null, updatedAt: now };
  }
  // The lower bound spares recent tasks the window calculation.
  const mayBeStalled = now >= getActivationTime(task) + STALL_DURATION_MS;
  if (mayBeStalled && hasPassed(getStallTime(task), now)) {
    return { ...task, repairReason: 'stalled', updatedAt: now };
  }
  return task;
}

/** Returns when `task` stalls if it stays untouched, or null if it cannot stall. */
export function getStallTime(task: Task): number | null {
  if (task.lastActedAt !== null || isInRepair(task)) return null;
  return getFirstAvailableTime(task) + STALL_DURATION_MS;
}

/** Returns when `task` first became available after its creation or its last repair. */
export function getFirstAvailableTime(task: Task): number {
  const window = getTaskWindow(task);
  const activationTime = getActivationTime(task);
  return window === null ? activationTime : getNextWindowOpening(window, activationTime);
}

function getActivationTime(task: Task): number {
  return Math.max(task.createdAt, task.availableFrom, task.repairedAt ?? task.createdAt);
}
