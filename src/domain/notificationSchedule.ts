import type { QueueQuery } from './availability';
import { buildDailySummaries, type SummaryNotification } from './dailySummary';
import type { TaskNotificationKind } from './notificationIds';
import type { Task } from './task';
import { buildTaskNotifications, type TaskNotification } from './taskNotifications';
import { hasPassed } from './time';

/** The lower of the two platform limits: Android allows 50 pending notifications and iOS 64. */
const MAX_PENDING_COUNT = 50;
/** The number of Orange notices that earlier reminders cannot displace. */
const RESERVED_ORANGE_COUNT = 15;

export type NotificationItem = TaskNotification | SummaryNotification;

export interface ScheduleQuery extends QueueQuery {
  /** "HH:mm" in local time, or null when the daily summary is off. */
  summaryTime: string | null;
  /** In the foreground the Now screen announces the end of the Frog timer. */
  isInBackground: boolean;
}

/** Returns the notifications that should be pending at `query.now`, earliest first. */
export function buildNotificationSchedule(
  tasks: readonly Task[],
  query: ScheduleQuery,
): NotificationItem[] {
  const { now, summaryTime, isInBackground } = query;
  const summaries = summaryTime === null ? [] : buildDailySummaries(tasks, summaryTime, query);
  const frogTimers = isInBackground ? getUpcomingNotifications(tasks, 'frogTimer', now) : [];
  const orangeNotices = getUpcomingNotifications(tasks, 'orange', now);
  const reminders = getUpcomingNotifications(tasks, 'reminder', now);

  const reservedItems = [
    ...summaries,
    ...frogTimers,
    ...orangeNotices.slice(0, RESERVED_ORANGE_COUNT),
  ];
  const otherItems = [...orangeNotices.slice(RESERVED_ORANGE_COUNT), ...reminders]
    .sort(compareByFireTime)
    .slice(0, MAX_PENDING_COUNT - reservedItems.length);
  return [...reservedItems, ...otherItems].sort(compareByFireTime);
}

function getUpcomingNotifications(
  tasks: readonly Task[],
  kind: TaskNotificationKind,
  now: number,
): TaskNotification[] {
  return buildTaskNotifications(tasks, kind)
    .filter(({ fireAt }) => !hasPassed(fireAt, now))
    .sort(compareByFireTime);
}

/** Ties go by id, so that the selection does not depend on the order of the tasks. */
function compareByFireTime(first: NotificationItem, second: NotificationItem): number {
  if (first.fireAt !== second.fireAt) return first.fireAt - second.fireAt;
  return first.id < second.id ? -1 : 1;
}
