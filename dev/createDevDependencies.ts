import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { PlatformTimePicker } from '@/components/PlatformTimePicker';
import type { Database } from '@/data/database';
import { openDeviceDatabase } from '@/data/openDeviceDatabase';
import { createDevice } from '@/services/device';
import type { AppDependencies } from '@/state/dependencies';
import { FakeNotifier } from '@test/FakeNotifier';
import { FakeWidgetPublisher } from '@test/FakeWidgetPublisher';

import { BrowserTimePicker } from './BrowserTimePicker';
import { DevClock } from './DevClock';
import { FakeBilling } from './FakeBilling';
import { BILLING_STATE_KEY, CLOCK_OFFSET_KEY } from './storageKeys';

export interface DevDependencies extends AppDependencies {
  clock: DevClock;
  billing: FakeBilling;
  notifier: FakeNotifier;
  widgetPublisher: FakeWidgetPublisher;
  /** Makes the next `openDatabase` call reject. */
  failNextDatabaseOpen: () => void;
}

/** Storage is real. The clock offset and the fake store's state persist across reloads. */
export async function createDevDependencies(openDevMenu: () => void): Promise<DevDependencies> {
  const clock = new DevClock(Number(await AsyncStorage.getItem(CLOCK_OFFSET_KEY)));
  const billing = new FakeBilling(
    clock,
    JSON.parse((await AsyncStorage.getItem(BILLING_STATE_KEY)) ?? '{}'),
  );
  billing.stateListeners.subscribe(
    () => void AsyncStorage.setItem(BILLING_STATE_KEY, JSON.stringify(billing.state)),
  );

  // Each open closes the previous connection, so that a closed app cannot write any more.
  let database: Database | undefined;
  let shouldFailToOpen = false;

  return {
    openDatabase: async () => {
      if (shouldFailToOpen) {
        shouldFailToOpen = false;
        throw new Error('Simulated openDatabase failure');
      }
      await database?.closeAsync();
      database = await openDeviceDatabase();
      return database;
    },
    failNextDatabaseOpen: () => {
      shouldFailToOpen = true;
    },
    keyValueStorage: AsyncStorage,
    clock,
    createId: randomUUID,
    // The dev menu holds the fake notifier's permission, so it stands in for the system settings.
    device: { ...createDevice(), openSystemSettings: async () => openDevMenu() },
    notifier: new FakeNotifier(),
    billing,
    widgetPublisher: new FakeWidgetPublisher(),
    errorReporter: { reportError: (error) => console.error(error) },
    TimePicker: Platform.OS === 'web' ? BrowserTimePicker : PlatformTimePicker,
  };
}
