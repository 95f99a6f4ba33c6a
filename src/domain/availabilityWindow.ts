import type { Task } from './task';
import { DAY_MS, getMinutesSinceMidnight, getWallClock, MINUTE_MS, type WallClock } from './time';

/** A weekly range of local wall-clock time. */
export interface AvailabilityWindow {
  /** At least one weekday; 0 is Sunday. */
  days: number[];
  /** "HH:mm", inclusive. */
  start: string;
  /** "HH:mm", exclusive and later than `start`. */
  end: string;
}

export function getTaskWindow(task: Task): AvailabilityWindow | null {
  if (task.windowDays === null || task.windowStart === null || task.windowEnd === null) return null;
  return { days: task.windowDays, start: task.windowStart, end: task.windowEnd };
}

export function isWindowOpen(window: AvailabilityWindow, wallClock: WallClock): boolean {
  return (
    wallClock.timeOfDay >= window.start &&
    wallClock.timeOfDay < window.end &&
    window.days.includes(wallClock.weekday)
  );
}

/** Returns the first instant >= `from` at which `window` is open. */
export function getNextWindowOpening(window: AvailabilityWindow, from: number): number {
  const wallClock = getWallClock(from);
  if (isWindowOpen(window, wallClock)) return from;

  let dayCount = wallClock.timeOfDay < window.start ? 0 : 1;
  while (dayCount < 7 && !window.days.includes((wallClock.weekday + dayCount) % 7)) dayCount += 1;
  const duration = dayCount * DAY_MS + getDurationBetween(wallClock.timeOfDay, window.start);
  return getNextWindowOpening(window, advanceWithinUtcOffset(from, duration));
}

function getDurationBetween(startTimeOfDay: string, endTimeOfDay: string): number {
  return (
    (getMinutesSinceMidnight(endTimeOfDay) - getMinutesSinceMidnight(startTimeOfDay)) * MINUTE_MS
  );
}

/**
 * Adds `duration` to the minute that contains `from`. If the UTC offset changes on the way, returns
 * the instant of that change: the wall clock jumps there, possibly into or out of a window.
 */
function advanceWithinUtcOffset(from: number, duration: number): number {
  let lowMinute = Math.floor(from / MINUTE_MS);
  let highMinute = lowMinute + duration / MINUTE_MS;
  const initialOffset = getUtcOffset(lowMinute);
  if (getUtcOffset(highMinute) === initialOffset) return highMinute * MINUTE_MS;

  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getUtcOffset(middleMinute) === initialOffset) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return highMinute * MINUTE_MS;
}

function getUtcOffset(epochMinute: number): number {
  return new Date(epochMinute * MINUTE_MS).getTimezoneOffset();
}
