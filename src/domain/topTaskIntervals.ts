import { matchesContext } from './availability';
import { clipToWindow, splitIntoDaySegments, type DaySegment } from './daySegments';
import { compareByDeadline } from './queue';
import { getScoreIntervals, type ScoreInterval } from './scoreIntervals';
import { isInRepair, isTaskOpen, type Task } from './task';
import { extractRange, intersectIntervals, type TimeInterval } from './timeInterval';

interface TopTaskInterval extends TimeInterval {
  /** Null while no task is available. */
  task: Task | null;
}

/**
 * Partitions `range` by the task that is first in the queue. The result is in time order, and
 * adjacent intervals can have the same task.
 *
 * Ranking the queue at each change would take quadratic time. Instead, the score intervals of all
 * tasks are sorted once, and each is assigned the time that no higher-ranked interval covers.
 */
export function getTopTaskIntervals(
  tasks: readonly Task[],
  range: TimeInterval,
  currentContextId: string | null,
): TopTaskInterval[] {
  const eligibleTasks = tasks.filter(
    (task) => isTaskOpen(task) && !isInRepair(task) && matchesContext(task, currentContextId),
  );
  const rankedCandidates = rankScoreIntervals(eligibleTasks, range);
  return splitIntoDaySegments(range).flatMap((segment) =>
    partitionSegment(segment, rankedCandidates),
  );
}

/** Returns the score intervals of `tasks` in the order of `rankTasks`. */
function rankScoreIntervals(tasks: readonly Task[], range: TimeInterval): ScoreInterval[] {
  const intervalsByScore = new Map<number, ScoreInterval[]>();
  for (const task of [...tasks].sort(compareByDeadline)) {
    for (const interval of getScoreIntervals(task, range)) {
      const bucket = intervalsByScore.get(interval.score);
      if (bucket) bucket.push(interval);
      else intervalsByScore.set(interval.score, [interval]);
    }
  }
  return [...intervalsByScore]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .flatMap(([, bucket]) => bucket);
}

function partitionSegment(
  segment: DaySegment,
  rankedCandidates: readonly ScoreInterval[],
): TopTaskInterval[] {
  const intervals: TopTaskInterval[] = [];
  const unassignedIntervals: TimeInterval[] = [segment];
  for (const candidate of rankedCandidates) {
    if (unassignedIntervals.length === 0) break;
    if (candidate.endTime <= segment.startTime || candidate.startTime >= segment.endTime) continue;
    const availableInterval = candidate.window
      ? clipToWindow(candidate, segment, candidate.window)
      : intersectIntervals(candidate, segment);
    if (availableInterval === null) continue;
    for (const { startTime, endTime } of extractRange(unassignedIntervals, availableInterval)) {
      intervals.push({ startTime, endTime, task: candidate.task });
    }
  }
  for (const { startTime, endTime } of unassignedIntervals) {
    intervals.push({ startTime, endTime, task: null });
  }
  return intervals.sort((first, second) => first.startTime - second.startTime);
}
