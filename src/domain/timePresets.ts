import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';

import { HOUR_MS, MINUTE_MS, setTimeOfDay } from './time';

export const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';

export type TimePresetId =
  'inOneHour' | 'thisEvening' | 'tomorrow' | 'nextWeek' | 'inThreeDays' | 'inOneWeek';

export interface TimePreset {
  id: TimePresetId;
  time: number;
}

/** Presets for a delay, an availability start or a reminder. All are later than `now`. */
export function getStartPresets(now: number): TimePreset[] {
  const presets: TimePreset[] = [
    { id: 'inOneHour', time: now - (now % MINUTE_MS) + HOUR_MS },
    { id: 'thisEvening', time: setTimeOfDay(now, EVENING_TIME) },
    { id: 'tomorrow', time: setTimeOfDay(addDays(now, 1), MORNING_TIME) },
    { id: 'nextWeek', time: setTimeOfDay(nextMonday(now), MORNING_TIME) },
  ];
  return presets.filter(({ time }) => time > now);
}

/** Presets for a deadline. All are later than `now`. */
export function getDeadlinePresets(now: number): TimePreset[] {
  const presets: TimePreset[] = [
    { id: 'thisEvening', time: setTimeOfDay(now, EVENING_TIME) },
    { id: 'tomorrow', time: getDefaultDeadline(now) },
    { id: 'inThreeDays', time: setTimeOfDay(addDays(now, 3), EVENING_TIME) },
    { id: 'inOneWeek', time: setTimeOfDay(addDays(now, 7), EVENING_TIME) },
  ];
  return presets.filter(({ time }) => time > now);
}

/** Returns the evening of the day after `from`. */
export function getDefaultDeadline(from: number): number {
  return setTimeOfDay(addDays(from, 1), EVENING_TIME);
}
