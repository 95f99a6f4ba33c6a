import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeEntitlement } from '@/data/entitlementStorage';
import { readSettings, writeSettings } from '@/data/settingsStorage';
import { openTaskStorage } from '@/data/taskStorage';

import type { DevDependencies } from './createDevDependencies';
import type { DataSet } from './data/dataSet';
import { INITIAL_BILLING_STATE } from './FakeBilling';
import { CLOCK_OFFSET_KEY } from './storageKeys';

async function replaceData(
  dependencies: DevDependencies,
  { contexts, tasks }: DataSet,
): Promise<void> {
  const database = await dependencies.openDatabase();
  const storage = await openTaskStorage(database);
  await database.execAsync('DELETE FROM tasks; DELETE FROM contexts;');
  for (const context of contexts) await storage.saveContext(context);
  await storage.saveTasks(tasks);
}

/** Replaces all tasks and contexts, and leaves the user onboarded and subscribed. */
export async function loadDataSet(
  dependencies: DevDependencies,
  buildDataSet: (now: number) => DataSet,
): Promise<void> {
  const { billing, clock } = dependencies;
  await replaceData(dependencies, buildDataSet(clock.getTime()));
  await writeSettings(AsyncStorage, {
    ...(await readSettings(AsyncStorage)),
    onboardingDone: true,
  });
  billing.setState({ mode: 'succeed' });
  billing.startSubscription('yearly');
  await writeEntitlement(AsyncStorage, {
    ...(await billing.getEntitlement()),
    lastCheckedAt: clock.getTime(),
  });
}

export async function resetToFreshInstall(dependencies: DevDependencies): Promise<void> {
  await replaceData(dependencies, { contexts: [], tasks: [] });
  await AsyncStorage.clear();
  dependencies.clock.offset = 0;
  dependencies.billing.setState(INITIAL_BILLING_STATE);
}

export async function advanceClock({ clock }: DevDependencies, duration: number): Promise<void> {
  clock.offset += duration;
  await AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(clock.offset));
}

export function togglePermission({ notifier }: DevDependencies): void {
  notifier.permission = notifier.permission === 'granted' ? 'denied' : 'granted';
  notifier.promptAnswer = notifier.permission;
}

export function toggleExactAlarms({ notifier }: DevDependencies): void {
  notifier.hasExactAlarmGrant = !notifier.hasExactAlarmGrant;
}
