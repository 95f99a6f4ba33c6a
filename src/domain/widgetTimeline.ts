import type { QueueQuery } from './availability';
import type { Task, TaskType } from './task';
import { DAY_MS, hasPassed } from './time';
import { getTopTaskIntervals } from './topTaskIntervals';

/** The task fields are null when no task is available or `locked` is true. */
interface WidgetSnapshot {
  taskId: string | null;
  title: string | null;
  type: TaskType | null;
  deadline: number | null;
  locked: boolean;
  updatedAt: number;
}

/** `snapshot` applies from `startTime` until the next item starts. */
export interface WidgetTimelineItem {
  startTime: number;
  snapshot: WidgetSnapshot;
}

interface WidgetTimelineQuery extends QueueQuery {
  /** When the app locks, or null for never. */
  lockTime: number | null;
}

const TIMELINE_DURATION_MS = 7 * DAY_MS;

/** Returns an item for `now` and one for each change of the top task in the next 7 days. */
export function buildWidgetTimeline(
  tasks: readonly Task[],
  { now, currentContextId, lockTime }: WidgetTimelineQuery,
): WidgetTimelineItem[] {
  const lockedSnapshot = { ...createSnapshot(null, now), locked: true };
  if (hasPassed(lockTime, now)) return [{ startTime: now, snapshot: lockedSnapshot }];

  // endTime is exclusive, and the instant exactly 7 days ahead is part of the timeline.
  const endTime = Math.min(now + TIMELINE_DURATION_MS + 1, lockTime ?? Infinity);
  const items = getTopTaskIntervals(tasks, { startTime: now, endTime }, currentContextId)
    .filter(({ task }, index, intervals) => task !== intervals[index - 1]?.task)
    .map(({ startTime, task }) => ({ startTime, snapshot: createSnapshot(task, now) }));
  return lockTime === null ? items : [...items, { startTime: lockTime, snapshot: lockedSnapshot }];
}

function createSnapshot(task: Task | null, now: number): WidgetSnapshot {
  return {
    taskId: task?.id ?? null,
    title: task?.title ?? null,
    type: task?.type ?? null,
    deadline: task?.deadline ?? null,
    locked: false,
    updatedAt: now,
  };
}
