import {
  getAvailability,
  getNextAvailableTime,
  matchesContext,
  type QueueQuery,
} from './availability';
import { compareByDeadline } from './queue';
import { getUrgencyLevel } from './score';
import { isInRepair, type Task } from './task';
import { getWallClock, hasPassed } from './time';
import { applyTimeTransitions } from './timeTransitions';

/** Returns the task due soonest within 24 h that the Repair Shop or the context hides from Now. */
export function findHiddenUrgentTask(
  openTasks: readonly Task[],
  query: QueueQuery,
): Task | undefined {
  const wallClock = getWallClock(query.now);
  return openTasks
    .filter((task) => {
      if (getUrgencyLevel(task, query.now) !== 'day') return false;
      if (hasPassed(task.deadline, query.now)) return false;
      const availability = getAvailability(task, query, wallClock);
      return availability === 'inRepair' || availability === 'otherContext';
    })
    .sort(compareByDeadline)[0];
}

/**
 * Returns when the first task of the current context becomes available. A task that expires, stalls
 * or defaults before its next available time does not count.
 */
export function findEarliestAvailableTime(
  openTasks: readonly Task[],
  { now, currentContextId }: QueueQuery,
): number | null {
  let earliestTime = Infinity;
  for (const task of openTasks) {
    if (isInRepair(task) || !matchesContext(task, currentContextId)) continue;
    const time = getNextAvailableTime(task, now);
    if (time < earliestTime && applyTimeTransitions(task, time) === task) earliestTime = time;
  }
  return earliestTime === Infinity ? null : earliestTime;
}
