import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { getAvailability, type QueueQuery } from './availability';
import { getSummaryNotificationId } from './notificationIds';
import type { Task } from './task';
import { getWallClock, hasPassed, setTimeOfDay, type WallClock } from './time';
import { applyTimeTransitions } from './timeTransitions';

const SUMMARY_DAY_COUNT = 14;

interface SummaryCounts {
  availableCount: number;
  /** Every open task with a deadline on that local day, available or not. */
  dueTodayCount: number;
  repairCount: number;
}

/** The counts for the fire time `query.now`, with the date conversions that all tasks share. */
interface SummaryDay {
  query: QueueQuery;
  wallClock: WallClock;
  dayStart: number;
  /** Inclusive. */
  dayEnd: number;
  counts: SummaryCounts;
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
  const days = getSummaryTimes(summaryTime, now).map((fireAt) =>
    createSummaryDay({ now: fireAt, currentContextId }),
  );
  // With tasks in the outer loop, only one projected copy is alive at a time.
  for (const task of tasks) addTaskToCounts(task, days);
  return days.map(({ query: { now: fireAt }, counts }) => ({
    kind: 'summary',
    id: getSummaryNotificationId(fireAt),
    fireAt,
    counts,
  }));
}

function getSummaryTimes(summaryTime: string, now: number): number[] {
  const today = startOfDay(now);
  const firstDayOffset = hasPassed(setTimeOfDay(today, summaryTime), now) ? 1 : 0;
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) =>
    setTimeOfDay(addDays(today, firstDayOffset + index), summaryTime),
  );
}

function createSummaryDay(query: QueueQuery): SummaryDay {
  return {
    query,
    wallClock: getWallClock(query.now),
    dayStart: startOfDay(query.now).getTime(),
    dayEnd: endOfDay(query.now).getTime(),
    counts: { availableCount: 0, dueTodayCount: 0, repairCount: 0 },
  };
}

/** `days` must be in time order: each continues from the previous day's transitions. */
function addTaskToCounts(task: Task, days: readonly SummaryDay[]): void {
  const { deadline } = task;
  let projectedTask = task;
  for (const { query, wallClock, dayStart, dayEnd, counts } of days) {
    projectedTask = applyTimeTransitions(projectedTask, query.now);
    const availability = getAvailability(projectedTask, query, wallClock);
    if (availability === 'closed') return;
    if (availability === 'available') counts.availableCount += 1;
    if (availability === 'inRepair') counts.repairCount += 1;
    if (deadline !== null && deadline >= dayStart && deadline <= dayEnd) counts.dueTodayCount += 1;
  }
}
