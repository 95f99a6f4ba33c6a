import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Language } from '@/domain/settings';

const DATE_FNS_LOCALES: Record<Language, Locale> = { en: enUS, es, de };

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Formats that do not depend on the current time. */
export interface LocaleFormatter {
  /** Names are in the app's language; the order of day and month follows the phone's region. */
  formatDate: (time: number, style: DateStyle) => string;
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, style: 'weekdayNarrow' | 'weekdayShort' | 'weekday') => string;
  /** "18:00" or "6:00 PM", following the phone's clock setting. */
  formatTime: (time: number) => string;
  /** Like `formatTime`, for an "HH:mm" value. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** "2nd". */
  formatOrdinal: (position: number) => string;
  formatPrice: (amount: number, currencyCode: string) => string;
}

export function createLocaleFormatter(language: Language, locale: DeviceLocale): LocaleFormatter {
  const { localize } = DATE_FNS_LOCALES[language];
  const languageTag = locale.regionCode ? `${language}-${locale.regionCode}` : language;
  // Constructing an Intl.DateTimeFormat is slow on Android, so each is created once, on first use.
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(time: number, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
    return formats[style].format(time);
  }

  function formatHourAndMinute(hour: number, minute: number): string {
    const minuteText = String(minute).padStart(2, '0');
    if (locale.uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
    return `${hour % 12 || 12}:${minuteText}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
  }

  return {
    formatDate,
    // 1 January 2023 is a Sunday.
    formatWeekday: (weekday, style) =>
      formatDate(new Date(2023, 0, 1 + weekday, 12).getTime(), style),
    formatTime: (time) => {
      const date = new Date(time);
      return formatHourAndMinute(date.getHours(), date.getMinutes());
    },
    formatTimeOfDay: (timeOfDay) =>
      formatHourAndMinute(Number(timeOfDay.slice(0, 2)), Number(timeOfDay.slice(3))),
    formatOrdinal: (position) => localize.ordinalNumber(position),
    formatPrice: (amount, currency) =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
      }).format(amount),
  };
}
