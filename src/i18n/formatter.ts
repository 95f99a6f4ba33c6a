import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import type { AvailabilityWindow } from '@/domain/availabilityWindow';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Language } from '@/domain/settings';
import { MINUTE_MS } from '@/domain/time';

import { createLocaleFormatter, type LocaleFormatter } from './localeFormatter';

export interface Formatter extends LocaleFormatter {
  /** The seven weekdays (0 is Sunday), starting with the phone's first day of the week. */
  weekdays: number[];
  /** For a section heading: "Today", "Wednesday 13 January". */
  formatDayHeading: (time: number, now: number) => string;
  /** For use inside a sentence: "tomorrow", "on Monday", "on 13 Jan". */
  formatDayPhrase: (time: number, now: number) => string;
  /** For use inside a sentence: "at 09:00". */
  formatTimePhrase: (time: number) => string;
  /** For use inside a sentence: "tomorrow at 09:00", "on Monday at 09:00". */
  formatDateTimePhrase: (time: number, now: number) => string;
  /** For the value of a row: "Today 12:00", "Mon 09:00", "13 Jan 09:00". */
  formatDateTime: (time: number, now: number) => string;
  /** The shortest unambiguous form: "18:00" today, otherwise "Sat 09:00" or "13 Jan 09:00". */
  formatShortDateTime: (time: number, now: number) => string;
  /** "10 min", "2 h 25 min". */
  formatDuration: (minuteCount: number) => string;
  /** A longer `duration` (milliseconds) gets a coarser unit: "1 h 30 min", "5 h", "2 days". */
  formatCountdown: (duration: number) => string;
  /** "Mon–Fri, 09:00–17:00". */
  formatWindow: (window: AvailabilityWindow) => string;
}

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const MIN_WEEKDAY_RANGE_LENGTH = 3;

function getAdjacentDay(time: number, now: number): (typeof ADJACENT_DAYS)[number] | undefined {
  return ADJACENT_DAYS[differenceInCalendarDays(time, now) + 1];
}

/** A bare weekday name is unambiguous only within the next six days. */
function isWithinNextSixDays(time: number, now: number): boolean {
  return time > now && differenceInCalendarDays(time, now) <= 6;
}

export function createFormatter(t: TFunction, language: Language, locale: DeviceLocale): Formatter {
  const localeFormatter = createLocaleFormatter(language, locale);
  const { formatDate, formatTime, formatTimeOfDay, formatWeekday } = localeFormatter;
  const weekdays = Array.from({ length: 7 }, (_, index) => (locale.firstWeekday + index) % 7);

  function formatShortDay(time: number, now: number): string {
    if (isWithinNextSixDays(time, now)) return formatDate(time, 'weekdayShort');
    return formatDate(time, isSameYear(time, now) ? 'dayMonth' : 'dayMonthYear');
  }

  function formatDayPhrase(time: number, now: number): string {
    const adjacentDay = getAdjacentDay(time, now);
    if (adjacentDay) return t(`time.dayPhrase.${adjacentDay}`);
    const day = isWithinNextSixDays(time, now)
      ? formatDate(time, 'weekday')
      : formatShortDay(time, now);
    return t('time.onDay', { day });
  }

  function formatTimePhrase(time: number): string {
    const timeText = formatTime(time);
    // The displayed hour selects the plural form: Spanish has "a la 1:00" and "a las 2:00".
    return t('time.atTime', { time: timeText, count: parseInt(timeText, 10) });
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0
      ? t('time.hours', { hours })
      : t('time.hoursAndMinutes', { hours, minutes });
  }

  function formatWeekdays(days: number[]): string {
    if (days.length === weekdays.length) return t('time.everyDay');
    const orderedDays = weekdays.filter((day) => days.includes(day));
    const names = orderedDays.map((day) => formatWeekday(day, 'weekdayShort'));
    const isConsecutive = weekdays.join().includes(orderedDays.join());
    const isRange = isConsecutive && names.length >= MIN_WEEKDAY_RANGE_LENGTH;
    return isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
  }

  return {
    ...localeFormatter,
    weekdays,
    formatDayPhrase,
    formatTimePhrase,
    formatDayHeading: (time, now) => {
      const adjacentDay = getAdjacentDay(time, now);
      if (adjacentDay) return t(`time.day.${adjacentDay}`);
      return formatDate(time, isSameYear(time, now) ? 'weekdayDayMonth' : 'full');
    },
    formatDateTimePhrase: (time, now) => `${formatDayPhrase(time, now)} ${formatTimePhrase(time)}`,
    formatDateTime: (time, now) => {
      const adjacentDay = getAdjacentDay(time, now);
      const day = adjacentDay ? t(`time.day.${adjacentDay}`) : formatShortDay(time, now);
      return `${day} ${formatTime(time)}`;
    },
    formatShortDateTime: (time, now) =>
      getAdjacentDay(time, now) === 'today'
        ? formatTime(time)
        : `${formatShortDay(time, now)} ${formatTime(time)}`,
    formatDuration,
    formatCountdown: (duration) => {
      const minutes = Math.max(1, Math.ceil(duration / MINUTE_MS));
      const hours = Math.floor(minutes / 60);
      if (hours < 3) return formatDuration(minutes);
      return hours < 48
        ? formatDuration(hours * 60)
        : t('time.days', { count: Math.round(hours / 24) });
    },
    formatWindow: ({ days, start, end }) =>
      `${formatWeekdays(days)}, ${formatTimeOfDay(start)}–${formatTimeOfDay(end)}`,
  };
}
