import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Device } from '@/services/device';

export class FakeDevice implements Device {
  locale: DeviceLocale;
  launchTimeZone = 'UTC';
  reloadCount = 0;
  systemSettingsOpenCount = 0;

  constructor(overrides: Partial<DeviceLocale> = {}) {
    this.locale = {
      languageCodes: ['en'],
      regionCode: 'GB',
      uses24HourClock: true,
      firstWeekday: 1,
      timeZone: 'UTC',
      ...overrides,
    };
  }

  getLocale(): DeviceLocale {
    return { ...this.locale };
  }

  async reloadApp(): Promise<void> {
    this.reloadCount += 1;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
