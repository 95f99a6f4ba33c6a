import type { Day } from 'date-fns';
import { startOfWeek } from 'date-fns/startOfWeek';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Exactly 24 h of elapsed time. Use date-fns `addDays` to move by calendar days. */
export const DAY_MS = 24 * HOUR_MS;

/** A local weekday (0 is Sunday) and "HH:mm" time. "HH:mm" strings sort chronologically. */
export interface WallClock {
  weekday: number;
  timeOfDay: string;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function getWallClock(time: number): WallClock {
  const date = new Date(time);
  return {
    weekday: date.getDay(),
    timeOfDay: `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`,
  };
}

export function getMinutesSinceMidnight(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/**
 * Returns the instant of `timeOfDay` ("HH:mm") on the local day of `time`. A `timeOfDay` inside a
 * DST gap moves forward by the length of the gap.
 */
export function setTimeOfDay(time: number | Date, timeOfDay: string): number {
  return new Date(time).setHours(0, getMinutesSinceMidnight(timeOfDay), 0, 0);
}

/** Returns the local calendar day of `time` as "yyyy-MM-dd". */
export function getDayKey(time: number): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the first instant of the local day `dayKey` ("yyyy-MM-dd"). */
export function parseDayKey(dayKey: string): number {
  const [year = NaN, month = NaN, day = NaN] = dayKey.split('-').map(Number);
  return new Date(year, month - 1, day).getTime();
}

export function hasPassed(time: number | null, now: number): boolean {
  return time !== null && now >= time;
}

/** Returns the first instant of the week that contains `time`. `firstWeekday` 0 is Sunday. */
export function getWeekStart(time: number, firstWeekday: number): number {
  return startOfWeek(time, { weekStartsOn: firstWeekday as Day }).getTime();
}
