import { writeEntitlement } from '@/data/entitlementStorage';
import { writeSettings } from '@/data/settingsStorage';
import { openTaskStorage } from '@/data/taskStorage';
import type { TaskContext } from '@/domain/context';
import type { DeviceLocale } from '@/domain/deviceLocale';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Task } from '@/domain/task';

import { NOW } from './builders';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeErrorReporter } from './FakeErrorReporter';
import { FakeNotifier } from './FakeNotifier';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeWidgetPublisher } from './FakeWidgetPublisher';
import { MemoryKeyValueStorage } from './MemoryKeyValueStorage';
import { SqlJsDatabase } from './SqlJsDatabase';
import { FakeBilling } from '../dev/FakeBilling';

/** The state of the phone before the app starts. */
export interface TestOptions {
  now?: number;
  tasks?: Task[];
  contexts?: TaskContext[];
  settings?: Partial<Settings>;
  locale?: Partial<DeviceLocale>;
  isSubscribed?: boolean;
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;

/** By default the user has finished onboarding, is subscribed and has no tasks. */
export async function createTestDependencies({
  now = NOW,
  tasks = [],
  contexts = [],
  settings,
  locale,
  isSubscribed = true,
}: TestOptions = {}) {
  const database = await SqlJsDatabase.create();
  const storage = await openTaskStorage(database);
  for (const context of contexts) await storage.saveContext(context);
  await storage.saveTasks(tasks);

  const clock = new FakeClock(now);
  const billing = new FakeBilling(clock);
  const keyValueStorage = new MemoryKeyValueStorage();
  await writeSettings(keyValueStorage, { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings });
  if (isSubscribed) {
    billing.startSubscription('yearly');
    await writeEntitlement(keyValueStorage, {
      ...(await billing.getEntitlement()),
      lastCheckedAt: now,
    });
  }

  let idCount = 0;
  return {
    database,
    /** Reads what is stored, bypassing the app's state. */
    storage,
    openDatabase: async () => database,
    keyValueStorage,
    clock,
    createId: () => `id-${++idCount}`,
    device: new FakeDevice(locale),
    notifier: new FakeNotifier(),
    billing,
    widgetPublisher: new FakeWidgetPublisher(),
    errorReporter: new FakeErrorReporter(),
    TimePicker: FakeTimePicker,
  };
}
