import { getNotificationKind, getNotificationTaskId } from '@/domain/notificationIds';
import { getNotificationTime } from '@/domain/taskNotifications';
import { hasPassed } from '@/domain/time';
import type { ScheduledNotification } from '@/services/notifications/notifier';

import type { SystemActions } from '../tasks/systemActions';

/**
 * Returns the reminders and Orange notices in `undelivered` that are past their `fireAt` and still
 * apply to their task. A late summary or Frog timer is dropped, since the user has opened the app.
 */
export async function findLateNotifications(
  undelivered: readonly ScheduledNotification[],
  now: number,
  readHistory: SystemActions['readHistory'],
): Promise<ScheduledNotification[]> {
  const lateNotifications: ScheduledNotification[] = [];
  for (const notification of undelivered.filter(({ fireAt }) => hasPassed(fireAt, now))) {
    const kind = getNotificationKind(notification.id);
    const taskId = getNotificationTaskId(notification.id);
    if (taskId === null || (kind !== 'reminder' && kind !== 'orange')) continue;

    // A defaulted Orange is no longer among the open tasks, so the task is read from storage.
    const task = await readHistory((history) => history.loadTask(taskId));
    if (task && getNotificationTime(task, kind) === notification.fireAt) {
      lateNotifications.push(notification);
    }
  }
  return lateNotifications;
}
