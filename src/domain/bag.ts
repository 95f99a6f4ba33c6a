import { getAvailability, getNextAvailableTime, type QueueQuery } from './availability';
import { compareByDeadline, compareByTime, rankTasks, type TimedTask } from './queue';
import { getSearchTerms, matchesSearchQuery } from './search';
import type { Task } from './task';
import { getDayKey, getWallClock } from './time';

export const BAG_SEGMENTS = ['available', 'queued', 'completed', 'all'] as const;

export type BagSegment = (typeof BAG_SEGMENTS)[number];

type GroupName =
  'inQueueOrder' | 'available' | 'queued' | 'otherContext' | 'inRepair' | 'removed' | 'completed';

export interface BagGroup {
  id: string;
  /** A name, or an instant on the day that the group stands for. */
  heading: GroupName | number;
  items: Task[];
}

/** The loaded pages of closed tasks, most recent first. */
export interface BagHistory {
  completedTasks: Task[];
  removedTasks: Task[];
}

export function searchTasks(tasks: Task[], searchQuery: string): Task[] {
  const searchTerms = getSearchTerms(searchQuery);
  if (searchTerms.length === 0) return tasks;
  return tasks.filter(({ title }) => matchesSearchQuery(title, searchQuery, searchTerms));
}

/** Returns the non-empty groups of `segment`. */
export function buildBagGroups(
  segment: BagSegment,
  openTasks: readonly Task[],
  history: BagHistory,
  query: QueueQuery,
): BagGroup[] {
  switch (segment) {
    case 'available':
      return createNamedGroups([['inQueueOrder', rankTasks(openTasks, query)]]);
    case 'queued':
      return groupQueuedTasks(openTasks, query);
    case 'completed':
      return groupByDay(
        history.completedTasks.map((task) => ({ task, time: task.completedAt ?? task.updatedAt })),
      );
    case 'all':
      return createNamedGroups([
        ['available', rankTasks(openTasks, query)],
        ['queued', groupQueuedTasks(openTasks, query).flatMap(({ items }) => items)],
        ['removed', history.removedTasks],
        ['completed', history.completedTasks],
      ]);
  }
}

/** Groups the unavailable tasks by the day on which they return; the rest by what hides them. */
function groupQueuedTasks(openTasks: readonly Task[], query: QueueQuery): BagGroup[] {
  const wallClock = getWallClock(query.now);
  const returningTasks: TimedTask[] = [];
  const hiddenTasks = { otherContext: [] as Task[], inRepair: [] as Task[] };
  for (const task of openTasks) {
    const availability = getAvailability(task, query, wallClock);
    if (availability === 'available' || availability === 'closed') continue;
    if (availability === 'otherContext' || availability === 'inRepair') {
      hiddenTasks[availability].push(task);
    } else returningTasks.push({ task, time: getNextAvailableTime(task, query.now) });
  }
  returningTasks.sort(compareByTime);

  return [
    ...groupByDay(returningTasks),
    ...createNamedGroups([
      ['otherContext', hiddenTasks.otherContext.sort(compareByDeadline)],
      ['inRepair', hiddenTasks.inRepair.sort(compareByDeadline)],
    ]),
  ];
}

/** `entries` must be sorted by `time`, in either direction. */
function groupByDay(entries: TimedTask[]): BagGroup[] {
  const groups: BagGroup[] = [];
  for (const { task, time } of entries) {
    const dayKey = getDayKey(time);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.id === dayKey) lastGroup.items.push(task);
    else groups.push({ id: dayKey, heading: time, items: [task] });
  }
  return groups;
}

function createNamedGroups(entries: [GroupName, Task[]][]): BagGroup[] {
  return entries
    .filter(([, items]) => items.length > 0)
    .map(([name, items]) => ({ id: name, heading: name, items }));
}
