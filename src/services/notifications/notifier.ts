export type NotificationPermission = 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
}

export interface Notifier {
  /**
   * Replaces any pending notification with the same `id`. A `fireAt` that has passed delivers
   * immediately. Resolves to the notification id, or to null when permission is denied.
   */
  schedule(id: string, fireAt: number, title: string, body: string): Promise<string | null>;
  /** Cancels the pending notification `id` and clears a delivered one from the tray. */
  cancel(id: string): Promise<void>;
  getPending(): Promise<ScheduledNotification[]>;
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** False only on Android while the exact-alarm grant is missing. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
