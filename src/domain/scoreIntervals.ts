import { getNextAvailableTime } from './availability';
import { getTaskWindow } from './availabilityWindow';
import { parseWindow, type ParsedWindow } from './daySegments';
import { calculateScore, getAgeInDays, MAX_SCORED_AGE_DAYS, URGENCY_THRESHOLDS } from './score';
import type { Task } from './task';
import { DAY_MS } from './time';
import type { TimeInterval } from './timeInterval';
import { getStallTime } from './timeTransitions';

/** An interval in which `task` has a constant score and is available whenever `window` is open. */
export interface ScoreInterval extends TimeInterval {
  task: Task;
  score: number;
  window: ParsedWindow | null;
}

const URGENCY_DURATIONS = Object.values(URGENCY_THRESHOLDS);

/** Projects an open, unflagged `task` over `range`, assuming that the user does not act on it. */
export function getScoreIntervals(task: Task, range: TimeInterval): ScoreInterval[] {
  // The deadline and the stall time both remove the task from the queue permanently.
  const exitTime = Math.min(
    range.endTime,
    task.deadline ?? Infinity,
    getStallTime(task) ?? Infinity,
  );
  const taskWindow = getTaskWindow(task);
  const window = taskWindow && parseWindow(taskWindow);
  const intervals: ScoreInterval[] = [];
  let startTime = getNextAvailableTime(task, range.startTime);
  while (startTime < exitTime) {
    const endTime = Math.min(exitTime, getNextScoreChangeTime(task, startTime));
    const score = calculateScore(task, startTime).total;
    intervals.push({ startTime, endTime, task, score, window });
    startTime = endTime;
  }
  return intervals;
}

/** Returns the first instant after `now` at which a term of the score changes, or Infinity. */
function getNextScoreChangeTime(task: Task, now: number): number {
  const nextAge = getAgeInDays(task, now) + 1;
  let changeTime =
    nextAge <= MAX_SCORED_AGE_DAYS ? task.availableFrom + nextAge * DAY_MS : Infinity;
  if (task.reminderAt !== null && task.reminderAt > now) {
    changeTime = Math.min(changeTime, task.reminderAt);
  }
  if (task.deadline === null) return changeTime;
  for (const duration of URGENCY_DURATIONS) {
    const thresholdTime = task.deadline - duration;
    if (thresholdTime > now) changeTime = Math.min(changeTime, thresholdTime);
  }
  return changeTime;
}
