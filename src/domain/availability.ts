import { getNextWindowOpening, getTaskWindow, isWindowOpen } from './availabilityWindow';
import type { Task } from './task';
import { getWallClock, type WallClock } from './time';

export interface QueueQuery {
  now: number;
  currentContextId: string | null;
}

/** `otherContext` is tested last, so it means that nothing but the context hides the task. */
export type Availability =
  'available' | 'closed' | 'inRepair' | 'notYet' | 'delayed' | 'outsideWindow' | 'otherContext';

/** A caller that tests many tasks passes `wallClock`, to convert `query.now` only once. */
export function getAvailability(
  task: Task,
  query: QueueQuery,
  wallClock: WallClock = getWallClock(query.now),
): Availability {
  if (task.status !== 'queued') return 'closed';
  if (task.repairReason !== 'none') return 'inRepair';
  if (query.now < task.availableFrom) return 'notYet';
  if (task.delayedUntil !== null && query.now < task.delayedUntil) return 'delayed';
  const window = getTaskWindow(task);
  if (window !== null && !isWindowOpen(window, wallClock)) return 'outsideWindow';
  return matchesContext(task, query.currentContextId) ? 'available' : 'otherContext';
}

export function matchesContext(task: Task, currentContextId: string | null): boolean {
  return (
    currentContextId === null || task.contextId === null || task.contextId === currentContextId
  );
}

/** Returns the first instant >= `now` allowed by `availableFrom`, `delayedUntil` and the window. */
export function getNextAvailableTime(task: Task, now: number): number {
  const earliestTime = Math.max(now, task.availableFrom, task.delayedUntil ?? now);
  const window = getTaskWindow(task);
  return window === null ? earliestTime : getNextWindowOpening(window, earliestTime);
}
