import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { DeviceLocale } from '@/domain/deviceLocale';

/** The operating system functions that the app calls. */
export interface Device {
  /** The time zone when the JavaScript runtime started. */
  launchTimeZone: string | null;
  getLocale(): DeviceLocale;
  reloadApp(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function createDevice(): Device {
  return {
    launchTimeZone: getCalendars()[0].timeZone,
    getLocale: () => {
      const locales = getLocales();
      const [calendar] = getCalendars();
      return {
        languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
        regionCode: locales[0].regionCode,
        uses24HourClock: calendar.uses24hourClock ?? true,
        // expo-localization numbers Sunday as 1.
        firstWeekday: (calendar.firstWeekday ?? 2) - 1,
        timeZone: calendar.timeZone,
      };
    },
    reloadApp: () => reloadAppAsync(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
