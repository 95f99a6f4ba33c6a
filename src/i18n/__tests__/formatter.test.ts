import type { DeviceLocale } from '@/domain/deviceLocale';
import { LANGUAGES, type Language } from '@/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { NOW } from '@test/builders';
import { FakeDevice } from '@test/FakeDevice';
import { setTimeZone } from '@test/timeZone';

import { createI18n } from '../createI18n';
import { createFormatter } from '../formatter';

/** The default locale has region GB, a 24 h clock and weeks that start on Monday. */
function buildFormatter(language: Language = 'en', locale: Partial<DeviceLocale> = {}) {
  return createFormatter(createI18n(language).t, language, new FakeDevice(locale).getLocale());
}

describe('formatTime', () => {
  it.each(LANGUAGES)('follows the 24 h setting in language %s, in a 12 h region', (language) => {
    const { formatTime } = buildFormatter(language, { regionCode: 'US' });

    expect(formatTime(Date.parse('2027-01-08T18:00Z'))).toBe('18:00');
  });

  it.each([
    ['00:00', '12:00\u00a0AM'],
    ['11:59', '11:59\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['18:05', '6:05\u00a0PM'],
  ])('formats %s as %s with the 12 h setting, in a 24 h region', (timeOfDay, expectedText) => {
    const { formatTime } = buildFormatter('de', { regionCode: 'DE', uses24HourClock: false });

    expect(formatTime(Date.parse(`2027-01-08T${timeOfDay}Z`))).toBe(expectedText);
  });
});

describe.each([
  ['en', 'Sunday'],
  ['es', 'domingo'],
  ['de', 'Sonntag'],
] as const)('weekdays in language %s', (language, expectedName) => {
  it.each([
    [0, 0],
    [1, 6],
  ])('with firstWeekday %i have the weekday of 10 January at index %i', (firstWeekday, index) => {
    const { weekdays, formatDate, formatWeekday } = buildFormatter(language, { firstWeekday });

    expect(formatWeekday(weekdays[index], 'weekday')).toBe(expectedName);
    expect(formatDate(Date.parse('2027-01-10T00:00Z'), 'weekday')).toBe(expectedName);
  });
});

describe('formatDateTimePhrase on Friday 8 January 2027', () => {
  it.each([
    ['en', 'GB', '2027-01-06T09:00Z', 'on 6 Jan at 09:00'],
    ['en', 'GB', '2027-01-07T23:59Z', 'yesterday at 23:59'],
    ['en', 'GB', '2027-01-08T23:59Z', 'today at 23:59'],
    ['en', 'GB', '2027-01-09T00:00Z', 'tomorrow at 00:00'],
    ['en', 'GB', '2027-01-14T23:59Z', 'on Thursday at 23:59'],
    ['en', 'GB', '2027-01-15T00:00Z', 'on 15 Jan at 00:00'],
    ['en', 'US', '2027-01-15T00:00Z', 'on Jan 15 at 00:00'],
    ['en', 'GB', '2028-01-15T09:00Z', 'on 15 Jan 2028 at 09:00'],
    ['es', 'ES', '2027-01-09T01:00Z', 'mañana a la 01:00'],
    ['es', '419', '2027-01-11T13:00Z', 'el lunes a las 13:00'],
    ['de', null, '2027-01-11T09:00Z', 'am Montag um 09:00'],
  ] as const)(
    'in language %s and region %s formats %s as %p',
    (language, regionCode, time, expectedText) => {
      const { formatDateTimePhrase } = buildFormatter(language, { regionCode });

      expect(formatDateTimePhrase(Date.parse(time), NOW)).toBe(expectedText);
    },
  );
});

describe('formatDayPhrase', () => {
  it('counts calendar days across a DST change', () => {
    setTimeZone('Europe/Berlin');
    const now = Date.parse('2027-03-27T23:45+01:00');

    expect(buildFormatter().formatDayPhrase(now + DAY_MS, now)).toBe('on Monday');
  });
});

describe('the day formats', () => {
  it.each([
    ['formatDayHeading', 0, 'Today'],
    ['formatDayHeading', 5, 'Wednesday, January 13'],
    ['formatDateTime', 1, 'Tomorrow 10:00'],
    ['formatDateTime', 3, 'Mon 10:00'],
    ['formatShortDateTime', 0, '10:00'],
    ['formatShortDateTime', 1, 'Sat 10:00'],
    ['formatShortDateTime', 7, 'Jan 15 10:00'],
  ] as const)('%s formats a time in %i days as %p', (method, dayCount, expectedText) => {
    const formatter = buildFormatter('en', { regionCode: 'US' });

    expect(formatter[method](NOW + dayCount * DAY_MS, NOW)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [59, '59 min'],
    [60, '1 h'],
    [145, '2 h 25 min'],
  ])('formats %i minutes as %p', (minuteCount, expectedText) => {
    expect(buildFormatter().formatDuration(minuteCount)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    ['en', 1, '1 min'],
    ['en', 59 * MINUTE_MS, '59 min'],
    ['en', 59 * MINUTE_MS + 1, '1 h'],
    ['en', 24 * HOUR_MS, '24 h'],
    ['en', 90 * MINUTE_MS, '1 h 30 min'],
    ['en', 48 * HOUR_MS - MINUTE_MS, '47 h'],
    ['en', 48 * HOUR_MS, '2 days'],
    ['en', 5 * DAY_MS - MINUTE_MS, '5 days'],

    ['es', 5 * DAY_MS, '5 días'],

    ['de', 5 * DAY_MS, '5 Tagen'],
  ] as const)('in language %s formats %i ms as %p', (language, duration, expectedText) => {
    expect(buildFormatter(language).formatCountdown(duration)).toBe(expectedText);
  });
});

describe('formatWindow', () => {
  it.each([
    [[5, 4, 3, 2, 1], 1, 'Mon–Fri, 09:00–17:00'],
    [[1, 3, 5], 1, 'Mon, Wed, Fri, 09:00–17:00'],
    [[0, 6], 1, 'Sat, Sun, 09:00–17:00'],
    [[0, 5, 6], 1, 'Fri–Sun, 09:00–17:00'],
    [[0, 5, 6], 0, 'Sun, Fri, Sat, 09:00–17:00'],
    [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day, 09:00–17:00'],
  ])('formats days %j with firstWeekday %i as %p', (days, firstWeekday, expectedText) => {
    const { formatWindow } = buildFormatter('en', { firstWeekday });

    expect(formatWindow({ days, start: '09:00', end: '17:00' })).toBe(expectedText);
  });
});

describe('formatOrdinal', () => {
  it.each([
    ['en', 2, '2nd'],
    ['en', 12, '12th'],
    ['es', 2, '2º'],
    ['de', 2, '2.'],
  ] as const)('in language %s formats %i as %p', (language, position, expectedText) => {
    expect(buildFormatter(language).formatOrdinal(position)).toBe(expectedText);
  });
});

describe('formatPrice', () => {
  it.each([
    ['en', 'USD', '$2.50'],
    ['de', 'EUR', '2,50\u00a0€'],
  ] as const)('in language %s formats 2.5 %s as %p', (language, currencyCode, expectedText) => {
    expect(buildFormatter(language).formatPrice(2.5, currencyCode)).toBe(expectedText);
  });
});
