/** The phone's language, region and clock preferences. */
export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string | null;
}
