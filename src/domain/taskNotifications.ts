import { getFrogTimerEndTime } from './frog';
import { getTaskNotificationId, type TaskNotificationKind } from './notificationIds';
import { isTaskOpen, type Task } from './task';
import { hasPassed } from './time';

export interface TaskNotification {
  kind: TaskNotificationKind;
  id: string;
  fireAt: number;
  task: Task;
}

/** Returns when the `kind` notification of `task` fires or fired, or null if it does not apply. */
export function getNotificationTime(task: Task, kind: TaskNotificationKind): number | null {
  switch (kind) {
    case 'reminder':
      return isTaskOpen(task) ? task.reminderAt : null;
    case 'orange':
      return isUndecidedOrange(task) ? task.deadline : null;
    case 'frogTimer':
      return getFrogTimerEndTime(task);
  }
}

/** A defaulted Orange counts, because the app can apply the default before the notice fires. */
function isUndecidedOrange(task: Task): boolean {
  return task.type === 'orange' && (isTaskOpen(task) || task.status === 'defaulted');
}

/** Returns the `kind` notifications of `tasks`, past ones included. */
export function buildTaskNotifications(
  tasks: readonly Task[],
  kind: TaskNotificationKind,
): TaskNotification[] {
  const notifications: TaskNotification[] = [];
  for (const task of tasks) {
    const fireAt = getNotificationTime(task, kind);
    if (fireAt === null) continue;
    notifications.push({ kind, id: getTaskNotificationId(kind, task.id), fireAt, task });
  }
  return notifications;
}

/** Returns the fired reminders and Frog timers of `previousTasks` that `tasks` no longer have. */
export function findObsoleteTrayIds(
  previousTasks: readonly Task[],
  tasks: readonly Task[],
  now: number,
): string[] {
  const currentIds = new Set(getFiredIds(tasks, now));
  return getFiredIds(previousTasks, now).filter((id) => !currentIds.has(id));
}

function getFiredIds(tasks: readonly Task[], now: number): string[] {
  return [
    ...buildTaskNotifications(tasks, 'reminder'),
    ...buildTaskNotifications(tasks, 'frogTimer'),
  ]
    .filter(({ fireAt }) => hasPassed(fireAt, now))
    .map(({ id }) => id);
}
