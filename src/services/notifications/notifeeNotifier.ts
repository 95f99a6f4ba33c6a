import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { getNotificationKind, type NotificationKind } from '@/domain/notificationIds';
import { hasPassed } from '@/domain/time';
import { lightColors } from '@/theme/colors';

import type { NotificationPermission, Notifier, ScheduledNotification } from './notifier';
import { createTapDispatcher } from './tapDispatcher';
import type { ErrorReporter } from '../errors/errorReporter';

/** The drawable that plugins/withNotifee.js adds. */
const SMALL_ICON_NAME = 'notification_icon';
const SECOND_MS = 1000;

interface NotifeeOptions {
  /** The name of each kind's channel in Android's system settings. */
  channelNames: Record<NotificationKind, string>;
  errorReporter: ErrorReporter;
}

/**
 * Call this once, at the top level of the entry file. It registers Notifee's background handler,
 * which Android also runs when no component is mounted.
 */
export function createNotifeeNotifier({ channelNames, errorReporter }: NotifeeOptions): Notifier {
  const taps = createTapDispatcher();
  const createdChannelIds = new Set<NotificationKind>();

  function handleTap(notification: Notification | undefined): void {
    const tappedNotification = parseNotification(notification);
    if (tappedNotification) taps.dispatchTap(tappedNotification);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  async function ensureChannel(channelId: NotificationKind): Promise<void> {
    if (createdChannelIds.has(channelId)) return;
    // Creating an existing channel renames it and keeps the user's settings.
    await notifee.createChannel(buildChannel(channelId, channelNames[channelId]));
    createdChannelIds.add(channelId);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    schedule: async (id, fireAt, title, body) => {
      const settings = await notifee.getNotificationSettings();
      if (parsePermission(settings) === 'denied') return null;
      await ensureChannel(getChannelId(id));

      const isLate = hasPassed(fireAt, Date.now());
      const notification = buildNotification({ id, fireAt, title, body }, isLate);
      if (!isLate) {
        return notifee.createTriggerNotification(notification, buildTrigger(fireAt, settings));
      }
      // Displaying comes first, so that a failure leaves the notification pending.
      await notifee.displayNotification(notification);
      // On iOS the displayed request has replaced the pending one, and must not be cancelled.
      if (Platform.OS === 'android') await notifee.cancelTriggerNotification(id);
      return id;
    },
    cancel: (id) => notifee.cancelNotification(id),
    getPending: async () => {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parseNotification(notification) ?? []);
    },
    requestPermission: async () => parsePermission(await notifee.requestPermission()),
    getPermission: async () => parsePermission(await notifee.getNotificationSettings()),
    canScheduleExactAlarms: async () => allowsExactAlarms(await notifee.getNotificationSettings()),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps: (listener) => {
      notifee
        .getInitialNotification()
        .then((initial) => handleTap(initial?.notification))
        .catch(errorReporter.reportError);
      return taps.subscribe(listener);
    },
  };
}

function parsePermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  const isGranted =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isGranted ? 'granted' : 'denied';
}

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

function getChannelId(notificationId: string): NotificationKind {
  return getNotificationKind(notificationId) ?? 'reminder';
}

function buildChannel(id: NotificationKind, name: string): AndroidChannel {
  const importance = id === 'summary' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
  return { id, name, importance, sound: 'default' };
}

function buildNotification(
  { id, fireAt, title, body }: ScheduledNotification,
  isLate: boolean,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // The unescaped text and the unrounded time, for parseNotification.
    data: { fireAt: String(fireAt), title, body },
    ios: { sound: 'default' },
    android: {
      channelId: getChannelId(id),
      smallIcon: SMALL_ICON_NAME,
      color: lightColors.brand,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // A tap opens the app only if there is a press action.
      pressAction: { id: 'default' },
      // If the late alarm has fired in the meantime, its notification is replaced silently.
      onlyAlertOnce: isLate,
    },
  };
}

/** Returns null for a notification that `buildNotification` did not create. */
function parseNotification(notification: Notification | undefined): ScheduledNotification | null {
  const { fireAt, title, body } = notification?.data ?? {};
  if (!notification?.id || typeof title !== 'string' || typeof body !== 'string') return null;
  return { id: notification.id, fireAt: Number(fireAt), title, body };
}

/** Android renders notification text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function buildTrigger(fireAt: number, settings: NotificationSettings): TimestampTrigger {
  // iOS truncates the timestamp to seconds, and never fires one that passes before it is registered.
  const earliestTime = Math.max(fireAt, Date.now() + SECOND_MS);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.ceil(earliestTime / SECOND_MS) * SECOND_MS,
    alarmManager: {
      // Without the grant, Notifee skips an exact alarm and reports success.
      type: allowsExactAlarms(settings)
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
