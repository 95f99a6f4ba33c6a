import { AppState } from 'react-native';

import { getTaskNotificationId } from '@/domain/notificationIds';
import { buildNotificationSchedule } from '@/domain/notificationSchedule';
import type { Task } from '@/domain/task';
import { findObsoleteTrayIds } from '@/domain/taskNotifications';
import type { ScheduledNotification } from '@/services/notifications/notifier';

import { getCurrentContextId, type AppStores } from './appStores';
import { startDeferredSync } from './deferredSync';
import type { AppDependencies } from './dependencies';
import type { DeviceState } from './deviceStore';
import { findLateNotifications } from './notifications/lateNotifications';
import { createNotificationReconciler } from './notifications/notificationReconciler';
import { translateNotification } from './notifications/notificationText';

/**
 * Keeps the system's notifications in line with `stores`, which must have been loaded. Returns the
 * function that stops it.
 */
export function startNotificationSync(
  stores: AppStores,
  dependencies: AppDependencies,
): () => void {
  const { readHistory, saveReminderNotificationIds } = stores.tasks.getState();
  const reconciler = createNotificationReconciler(dependencies);
  let syncedTasks = stores.tasks.getState().openTasks;
  let isInBackground = AppState.currentState === 'background';

  async function syncNotifications(): Promise<void> {
    const undelivered = await reconciler.getUndelivered();
    // Read after the list, so that a notification that has just fired is not taken for a missing one.
    const now = dependencies.clock.getTime();
    const late = await findLateNotifications(undelivered, now, readHistory);

    const { openTasks } = stores.tasks.getState();
    const isDenied = stores.device.getState().notificationPermission === 'denied';
    await reconciler.applyDifference({
      undelivered,
      expected: isDenied ? [] : [...late, ...buildUpcomingNotifications(openTasks, now)],
      obsoleteTrayIds: findObsoleteTrayIds(syncedTasks, openTasks, now),
    });
    syncedTasks = openTasks;
    await saveReminderNotificationIds(
      new Map(openTasks.map(({ id }) => [id, getScheduledReminderId(id)])),
    );
  }

  function buildUpcomingNotifications(tasks: Task[], now: number): ScheduledNotification[] {
    const { settings } = stores.settings.getState();
    const schedule = buildNotificationSchedule(tasks, {
      now,
      currentContextId: getCurrentContextId(stores),
      summaryTime: settings.summaryEnabled ? settings.summaryTime : null,
      isInBackground,
    });
    return schedule.map((item) => translateNotification(item, stores.localization.getState()));
  }

  function getScheduledReminderId(taskId: string): string | null {
    return reconciler.getScheduledId(getTaskNotificationId('reminder', taskId));
  }

  const { requestSync, stopSync } = startDeferredSync(
    syncNotifications,
    dependencies.errorReporter,
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    const wasInBackground = isInBackground;
    // "inactive" counts, because iOS can terminate the app directly from the app switcher.
    isInBackground = status !== 'active';
    if (isInBackground && !wasInBackground) requestSync();
  });
  const unsubscribeFunctions = [
    stores.tasks.subscribe((state, previous) => {
      if (state.openTasks !== previous.openTasks || state.contexts !== previous.contexts) {
        requestSync();
      }
    }),
    stores.device.subscribe((state, previous) => {
      if (!haveAlarmConditionsChanged(state, previous)) return;
      reconciler.invalidateAlarms();
      requestSync();
    }),
    stores.settings.subscribe(requestSync),
    stores.localization.subscribe(requestSync),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
    stopSync();
  };
}

/** The time zone matters because Notifee sets an iOS trigger as a local wall-clock time. */
function haveAlarmConditionsChanged(state: DeviceState, previous: DeviceState): boolean {
  return (
    state.notificationPermission !== previous.notificationPermission ||
    state.canScheduleExactAlarms !== previous.canScheduleExactAlarms ||
    state.locale.timeZone !== previous.locale.timeZone
  );
}
