import { getDayKey } from './time';

const NOTIFICATION_KINDS = ['reminder', 'orange', 'frogTimer', 'summary'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export type TaskNotificationKind = Exclude<NotificationKind, 'summary'>;

/** Ids are stable, so scheduling a notification again replaces it instead of duplicating it. */
export function getTaskNotificationId(kind: TaskNotificationKind, taskId: string): string {
  return `${kind}:${taskId}`;
}

/** There is one id for each local day. */
export function getSummaryNotificationId(fireAt: number): string {
  return `summary:${getDayKey(fireAt)}`;
}

/** Returns null for an id in an unknown format. */
export function getNotificationKind(notificationId: string): NotificationKind | null {
  return NOTIFICATION_KINDS.find((kind) => notificationId.startsWith(`${kind}:`)) ?? null;
}

/** Returns null for a summary and for an id in an unknown format. */
export function getNotificationTaskId(notificationId: string): string | null {
  const kind = getNotificationKind(notificationId);
  return kind === null || kind === 'summary' ? null : notificationId.slice(`${kind}:`.length);
}
