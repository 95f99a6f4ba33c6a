import type { NotificationItem } from '@/domain/notificationSchedule';
import { getDefaultOption, getNextBite } from '@/domain/task';
import type { TaskNotification } from '@/domain/taskNotifications';
import type { ScheduledNotification } from '@/services/notifications/notifier';

import type { LocalizationState } from '../localizationStore';

export function translateNotification(
  item: NotificationItem,
  localization: LocalizationState,
): ScheduledNotification {
  const { t } = localization.i18n;
  return {
    id: item.id,
    fireAt: item.fireAt,
    title: item.kind === 'summary' ? t('notifications.summary.title') : item.task.title,
    body: formatBody(item, localization),
  };
}

function formatBody(item: NotificationItem, localization: LocalizationState): string {
  const { t } = localization.i18n;
  switch (item.kind) {
    case 'reminder':
      return formatReminderBody(item, localization);
    case 'orange':
      return t('notifications.orange', { option: getDefaultOption(item.task)?.label });
    case 'frogTimer':
      return t('notifications.frogTimer');
    case 'summary': {
      const { availableCount, dueTodayCount, repairCount } = item.counts;
      return t('notifications.summary.body', { count: availableCount, dueTodayCount, repairCount });
    }
  }
}

function formatReminderBody(
  { task, fireAt }: TaskNotification,
  { i18n: { t }, formatter }: LocalizationState,
): string {
  const lines: string[] = [];
  const nextBite = getNextBite(task);
  if (nextBite) lines.push(t('notifications.reminder.nextBite', { bite: nextBite.title }));
  if (task.deadline !== null) {
    // "Today" and "tomorrow" are relative to fireAt, when the text is read.
    const dateTime = formatter.formatDateTimePhrase(task.deadline, fireAt);
    const key = task.deadline < fireAt ? 'wasDue' : 'due';
    lines.push(t(`notifications.reminder.${key}`, { dateTime }));
  }
  return lines.length > 0 ? lines.join('\n') : t('notifications.reminder.plain');
}
