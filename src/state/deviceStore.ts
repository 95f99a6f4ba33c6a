import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@/domain/deviceLocale';
import type { NotificationPermission } from '@/services/notifications/notifier';

import type { AppDependencies } from './dependencies';

/** System settings, which the user can change while the app is in the background. */
export interface DeviceState {
  locale: DeviceLocale;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
  canScheduleExactAlarms: boolean;
  refreshDeviceState: () => Promise<void>;
  requestNotificationPermission: () => Promise<NotificationPermission>;
}

export function createDeviceStore({
  device,
  notifier,
  errorReporter,
}: AppDependencies): StoreApi<DeviceState> {
  return createStore<DeviceState>((set, get) => ({
    locale: device.getLocale(),
    notificationPermission: null,
    canScheduleExactAlarms: true,

    refreshDeviceState: async () => {
      try {
        const locale = device.getLocale();
        if (!dequal(locale, get().locale)) set({ locale });
        set({
          notificationPermission: await notifier.getPermission(),
          canScheduleExactAlarms: await notifier.canScheduleExactAlarms(),
        });
      } catch (error) {
        errorReporter.reportError(error);
      }
    },

    requestNotificationPermission: async () => {
      try {
        set({ notificationPermission: await notifier.requestPermission() });
      } catch (error) {
        errorReporter.reportError(error);
      }
      return get().notificationPermission ?? 'denied';
    },
  }));
}
