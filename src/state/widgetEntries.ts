import { isSameDay } from 'date-fns/isSameDay';

import type { WidgetTimelineItem } from '@/domain/widgetTimeline';
import type { Formatter } from '@/i18n/formatter';
import type { WidgetEntry } from '@/services/widget/widgetPublisher';

import type { LocalizationState } from './localizationStore';

const NO_TASK_FIELDS = { taskId: null, typeLabel: null, wideTypeLabel: null, deadlineLabel: null };

export function createWidgetEntry(
  { startTime, snapshot }: WidgetTimelineItem,
  { i18n: { t }, formatter }: LocalizationState,
): WidgetEntry {
  const { taskId, title, type, deadline, locked } = snapshot;
  if (title === null || type === null) {
    const appearance = locked ? 'locked' : 'allClear';
    return { ...NO_TASK_FIELDS, startTime, appearance, title: t(`widget.${appearance}`) };
  }

  const typeLabel = t(`common.types.${type}`);
  return {
    startTime,
    appearance: type,
    taskId,
    title,
    typeLabel,
    wideTypeLabel: t('widget.next', { type: typeLabel }),
    deadlineLabel:
      deadline === null
        ? null
        : t('widget.due', { dateTime: formatDeadline(deadline, startTime, formatter) }),
  };
}

/** Always names the day, so that the text stays correct however long the entry is displayed. */
function formatDeadline(deadline: number, startTime: number, formatter: Formatter): string {
  if (!isSameDay(deadline, startTime)) return formatter.formatShortDateTime(deadline, startTime);
  return `${formatter.formatDate(deadline, 'weekdayShort')} ${formatter.formatTime(deadline)}`;
}
