import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { getAvailability, type QueueQuery } from './availability';
import { getSummaryNotificationId } from './notificationIds';
import type { Task } from './task';
import { getWallClock, hasPassed, setTimeOfDay } from './time';
import { applyTimeTransitions } from './timeTransitions';

const SUMMARY_DAY_COUNT = 14;

interface SummaryCounts {
  availableCount: number;
  /** Every open task with a deadline on that local day, available or not. */
  dueTodayCount: number;
  repairCount: number;
}

export interface SummaryNotification {
  kind: 'summary';
  id: string;
  fireAt: number;
  counts: SummaryCounts;
}

/** Returns the next summaries, each with the counts that `tasks` reach by its `fireAt` untouched. */
export function buildDailySummaries(
  tasks: readonly Task[],
  summaryTime: string,
  { now, currentContextId }: QueueQuery,
): SummaryNotification[] {
  const summaries: SummaryNotification[] = [];
  // Each day continues from the previous one, so a transition is calculated only once.
  let projectedTasks = tasks;
  for (const fireAt of getSummaryTimes(summaryTime, now)) {
    projectedTasks = projectedTasks.map((task) => applyTimeTransitions(task, fireAt));
    const counts = countTasks(projectedTasks, { now: fireAt, currentContextId });
    summaries.push({ kind: 'summary', id: getSummaryNotificationId(fireAt), fireAt, counts });
  }
  return summaries;
}

function getSummaryTimes(summaryTime: string, now: number): number[] {
  const today = startOfDay(now);
  const firstDayOffset = hasPassed(setTimeOfDay(today, summaryTime), now) ? 1 : 0;
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) =>
    setTimeOfDay(addDays(today, firstDayOffset + index), summaryTime),
  );
}

function countTasks(tasks: readonly Task[], query: QueueQuery): SummaryCounts {
  const wallClock = getWallClock(query.now);
  const dayStart = startOfDay(query.now).getTime();
  const dayEnd = endOfDay(query.now).getTime();
  const counts = { availableCount: 0, dueTodayCount: 0, repairCount: 0 };
  for (const task of tasks) {
    const availability = getAvailability(task, query, wallClock);
    if (availability === 'closed') continue;
    if (availability === 'available') counts.availableCount += 1;
    if (availability === 'inRepair') counts.repairCount += 1;
    const { deadline } = task;
    if (deadline !== null && deadline >= dayStart && deadline <= dayEnd) counts.dueTodayCount += 1;
  }
  return counts;
}
