import type {
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '@/services/notifications/notifier';

import { TapSource } from './TapSource';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  hasExactAlarmGrant = true;
  /** Sorted by `fireAt`. */
  scheduled: ScheduledNotification[] = [];
  /** Every notification that has fired, in order. */
  delivered: ScheduledNotification[] = [];
  /** The delivered notifications that have been neither tapped nor cancelled. */
  tray: ScheduledNotification[] = [];
  private readonly taps = new TapSource<string>();
  private withoutAlarm: ScheduledNotification[] = [];

  /** This class has no clock: a `fireAt` that has passed fires on the next `advanceTo`. */
  async schedule(id: string, fireAt: number, title: string, body: string): Promise<string | null> {
    if (this.permission === 'denied') return null;
    this.scheduled = [...omitById(this.scheduled, id), { id, fireAt, title, body }].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = omitById(this.scheduled, id);
    this.tray = omitById(this.tray, id);
  }

  async getPending(): Promise<ScheduledNotification[]> {
    return this.scheduled;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.hasExactAlarmGrant;
  }

  /** Acts as a user who grants exact alarms on the settings page. */
  async openExactAlarmSettings(): Promise<void> {
    this.hasExactAlarmGrant = true;
  }

  subscribeToTaps(listener: (notificationId: string) => void): () => void {
    return this.taps.subscribe(listener);
  }

  /** Fires and returns the notifications that are due at `time`. */
  advanceTo(time: number): ScheduledNotification[] {
    const due = this.scheduled.filter(
      (notification) => notification.fireAt <= time && !this.withoutAlarm.includes(notification),
    );
    this.scheduled = this.scheduled.filter((notification) => !due.includes(notification));
    for (const notification of due) {
      this.delivered.push(notification);
      this.tray = [...omitById(this.tray, notification.id), notification];
    }
    return due;
  }

  /** Acts as a force stop on Android: entries stay pending, but fire only if scheduled again. */
  dropAlarms(): void {
    this.withoutAlarm = this.scheduled;
  }

  tapNotification(id: string): void {
    this.tray = omitById(this.tray, id);
    this.taps.emit(id);
  }
}

function omitById(notifications: ScheduledNotification[], id: string): ScheduledNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}
