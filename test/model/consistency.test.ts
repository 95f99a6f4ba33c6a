import { readEntitlement } from '@/data/entitlementStorage';
import { readSettings } from '@/data/settingsStorage';
import { buildNotificationSchedule } from '@/domain/notificationSchedule';
import { compareByDeadline } from '@/domain/queue';
import { DAY_MS } from '@/domain/time';
import type { ScheduledNotification } from '@/services/notifications/notifier';
import { getCurrentContextId } from '@/state/appStores';
import { translateNotification } from '@/state/notifications/notificationText';

import type { ModelApp } from './ModelApp';
import { runRandomSteps, STEPS_PER_SEED } from './runRandomSteps';

/** Set MODEL_STEP_COUNT for a longer run. It is rounded up to a multiple of `STEPS_PER_SEED`. */
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 500);
const SEEDS = Array.from(
  { length: Math.ceil(STEP_COUNT / STEPS_PER_SEED) },
  (_, index) => index + 1,
);

async function verifyStorage({ dependencies, stores }: ModelApp): Promise<void> {
  const { storage, keyValueStorage } = dependencies;
  const { openTasks, contexts } = stores.tasks.getState();
  const storedTasks = await storage.loadOpenTasks();

  expect(storedTasks.sort(compareByDeadline)).toEqual([...openTasks].sort(compareByDeadline));
  expect(await storage.loadContexts()).toEqual(contexts);
  expect(await readSettings(keyValueStorage)).toEqual(stores.settings.getState().settings);
  expect(await readEntitlement(keyValueStorage)).toEqual(stores.entitlement.getState().entitlement);
}

function verifyNotifications({ dependencies, stores, isInBackground }: ModelApp): void {
  const now = dependencies.clock.getTime();
  const { summaryEnabled, summaryTime } = stores.settings.getState().settings;
  const schedule = buildNotificationSchedule(stores.tasks.getState().openTasks, {
    now,
    currentContextId: getCurrentContextId(stores),
    summaryTime: summaryEnabled ? summaryTime : null,
    isInBackground,
  }).map((item) => translateNotification(item, stores.localization.getState()));

  expect(indexNotifications(dependencies.notifier.scheduled, now)).toEqual(
    indexNotifications(schedule, now),
  );
}

/** Omits the 14th day's summary: after one fires in the foreground, only the next sync adds it. */
function indexNotifications(notifications: ScheduledNotification[], now: number) {
  return Object.fromEntries(
    notifications
      .filter(({ id, fireAt }) => !id.startsWith('summary:') || fireAt < now + 13 * DAY_MS)
      .map((notification) => [notification.id, notification]),
  );
}

describe('after each random step', () => {
  it.each(SEEDS)('of seed %i, the storage and the notifications match the stores', async (seed) => {
    await runRandomSteps(seed, async ({ app }) => {
      expect(app.dependencies.errorReporter.errors).toEqual([]);
      await verifyStorage(app);
      verifyNotifications(app);
    });
  });
});
