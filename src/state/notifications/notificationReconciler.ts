import { dequal } from 'dequal';

import { hasPassed } from '@/domain/time';
import type { ScheduledNotification } from '@/services/notifications/notifier';

import type { AppDependencies } from '../dependencies';

/** Within this time after `fireAt` the alarm may be firing, so a direct delivery could double it. */
const ALARM_GRACE_PERIOD_MS = 10_000;

/** A notifier call that fails is reported, affects no other call, and is retried by the next sync. */
interface NotificationReconciler {
  /** Returns the pending notifications and those that could not be scheduled. */
  getUndelivered: () => Promise<ScheduledNotification[]>;
  /** Cancels and schedules whatever differs between `undelivered` and `expected`. */
  applyDifference: (lists: NotificationLists) => Promise<void>;
  /** Makes the next `applyDifference` schedule unchanged notifications too. */
  invalidateAlarms: () => void;
  /** Returns what `Notifier.schedule` returned for `id`, or null if `id` is not scheduled. */
  getScheduledId: (id: string) => string | null;
}

interface NotificationLists {
  undelivered: readonly ScheduledNotification[];
  expected: readonly ScheduledNotification[];
  /** Delivered notifications to clear. An id can also be in `expected`, with a new `fireAt`. */
  obsoleteTrayIds: readonly string[];
}

interface Alarm {
  notification: ScheduledNotification;
  scheduledId: string;
}

export function createNotificationReconciler({
  notifier,
  clock,
  errorReporter,
}: AppDependencies): NotificationReconciler {
  // Android still lists a notification as pending after it has dropped the alarm, so only the
  // alarms that this process has set are trusted.
  const alarms = new Map<string, Alarm>();
  const idsToCancel = new Set<string>();
  let failedNotifications: ScheduledNotification[] = [];
  let areAlarmsInvalid = false;

  async function getPending(): Promise<ScheduledNotification[]> {
    try {
      return await notifier.getPending();
    } catch (error) {
      errorReporter.reportError(error);
      return [...alarms.values()]
        .map(({ notification }) => notification)
        .filter(({ fireAt }) => !hasPassed(fireAt, clock.getTime()));
    }
  }

  async function cancelNotification(id: string): Promise<void> {
    alarms.delete(id);
    try {
      await notifier.cancel(id);
      idsToCancel.delete(id);
    } catch (error) {
      errorReporter.reportError(error);
    }
  }

  async function ensureScheduled(
    notification: ScheduledNotification,
    previous: ScheduledNotification | undefined,
  ): Promise<void> {
    const { id, fireAt, title, body } = notification;
    const isAlarmLate = hasPassed(fireAt + ALARM_GRACE_PERIOD_MS, clock.getTime());
    if (alarms.has(id) && dequal(notification, previous) && !isAlarmLate) return;

    alarms.delete(id);
    try {
      const scheduledId = await notifier.schedule(id, fireAt, title, body);
      if (scheduledId !== null) alarms.set(id, { notification, scheduledId });
    } catch (error) {
      errorReporter.reportError(error);
      // A pending version with the same fireAt can still fire, and must not be delivered twice.
      if (previous?.fireAt !== fireAt) failedNotifications.push(notification);
    }
  }

  async function applyDifference({
    undelivered,
    expected,
    obsoleteTrayIds,
  }: NotificationLists): Promise<void> {
    const pending = undelivered.filter(
      (notification) => !failedNotifications.includes(notification),
    );
    const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
    const expectedIds = new Set(expected.map(({ id }) => id));
    const unexpectedIds = [...pendingById.keys()].filter((id) => !expectedIds.has(id));

    for (const id of alarms.keys()) {
      if (areAlarmsInvalid || !expectedIds.has(id)) alarms.delete(id);
    }
    areAlarmsInvalid = false;
    failedNotifications = [];

    // Cancelling first keeps the pending count within the platform's limit.
    for (const id of [...unexpectedIds, ...obsoleteTrayIds]) idsToCancel.add(id);
    await Promise.all([...idsToCancel].map(cancelNotification));
    await Promise.all(
      expected.map((notification) =>
        ensureScheduled(notification, pendingById.get(notification.id)),
      ),
    );
  }

  return {
    applyDifference,
    getUndelivered: async () => [...(await getPending()), ...failedNotifications],
    getScheduledId: (id) => alarms.get(id)?.scheduledId ?? null,
    invalidateAlarms: () => {
      areAlarmsInvalid = true;
    },
  };
}
