import { getAvailability, type QueueQuery } from './availability';
import { calculateScore } from './score';
import type { Task } from './task';
import { getWallClock } from './time';

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

/** The tie-break order: earlier deadline (none sorts last), earlier `createdAt`, then id. */
export function compareByDeadline(first: Task, second: Task): number {
  return (
    (first.deadline ?? NO_DEADLINE) - (second.deadline ?? NO_DEADLINE) ||
    first.createdAt - second.createdAt ||
    compareById(first, second)
  );
}

function compareById(first: Task, second: Task): number {
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** Returns the available tasks, highest score first. */
export function rankTasks(tasks: readonly Task[], query: QueueQuery): Task[] {
  const wallClock = getWallClock(query.now);
  // There are only a few dozen distinct scores, so bucketing replaces most comparisons.
  const tasksByScore = new Map<number, Task[]>();
  for (const task of tasks) {
    if (getAvailability(task, query, wallClock) !== 'available') continue;
    const { total } = calculateScore(task, query.now);
    const bucket = tasksByScore.get(total);
    if (bucket) bucket.push(task);
    else tasksByScore.set(total, [task]);
  }
  const sortedBuckets = [...tasksByScore]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .map(([, bucket]) => bucket.sort(compareByDeadline));
  // concat copies whole arrays, whereas flatMap appends one element at a time.
  return ([] as Task[]).concat(...sortedBuckets);
}

/**
 * Returns the 1-based position that `task` would have if it replaced its stored version in `tasks`,
 * or null if it would be unavailable.
 */
export function getQueuePosition(
  task: Task,
  tasks: readonly Task[],
  query: QueueQuery,
): number | null {
  const otherTasks = tasks.filter(({ id }) => id !== task.id);
  const index = rankTasks([...otherTasks, task], query).indexOf(task);
  return index === -1 ? null : index + 1;
}

export interface TimedTask {
  task: Task;
  time: number;
}

/** Earlier `time` first, with the queue's tie-break order. */
export function compareByTime(first: TimedTask, second: TimedTask): number {
  return first.time - second.time || compareByDeadline(first.task, second.task);
}
