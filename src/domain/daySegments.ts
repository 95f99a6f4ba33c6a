import type { AvailabilityWindow } from './availabilityWindow';
import { getMinutesSinceMidnight, getWallClock, MINUTE_MS } from './time';
import type { TimeInterval } from './timeInterval';

/** A part of one local day in which the UTC offset is constant. */
export interface DaySegment extends TimeInterval {
  weekday: number;
  /** The instant of 00:00 at this segment's UTC offset. */
  midnightTime: number;
}

/** An `AvailabilityWindow` with its bounds in milliseconds since 00:00. */
export interface ParsedWindow {
  days: number[];
  startOffset: number;
  endOffset: number;
}

/** In every time zone, midnight and UTC offset changes fall on a multiple of 15 minutes. */
const STEP_MS = 15 * MINUTE_MS;

/** Splits `range` at each local midnight and at each change of the UTC offset. */
export function splitIntoDaySegments(range: TimeInterval): DaySegment[] {
  const segments: DaySegment[] = [];
  const firstStepTime = range.startTime - (range.startTime % STEP_MS);
  for (let time = firstStepTime; time < range.endTime; time += STEP_MS) {
    const { weekday, timeOfDay } = getWallClock(time);
    const midnightTime = time - getMinutesSinceMidnight(timeOfDay) * MINUTE_MS;
    const startTime = Math.max(time, range.startTime);
    const endTime = Math.min(time + STEP_MS, range.endTime);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.midnightTime === midnightTime) lastSegment.endTime = endTime;
    else segments.push({ startTime, endTime, weekday, midnightTime });
  }
  return segments;
}

export function parseWindow({ days, start, end }: AvailabilityWindow): ParsedWindow {
  return {
    days,
    startOffset: getMinutesSinceMidnight(start) * MINUTE_MS,
    endOffset: getMinutesSinceMidnight(end) * MINUTE_MS,
  };
}

/** Returns the part of `interval` that lies inside both `segment` and `window`. */
export function clipToWindow(
  interval: TimeInterval,
  segment: DaySegment,
  window: ParsedWindow,
): TimeInterval | null {
  if (!window.days.includes(segment.weekday)) return null;

  const openingTime = segment.midnightTime + window.startOffset;
  const closingTime = segment.midnightTime + window.endOffset;
  const startTime = Math.max(interval.startTime, segment.startTime, openingTime);
  const endTime = Math.min(interval.endTime, segment.endTime, closingTime);
  return startTime < endTime ? { startTime, endTime } : null;
}
