import { createWidget } from 'expo-widgets';

import type { TaskType } from '@/domain/task';
import { darkColors, lightColors, type Colors } from '@/theme/colors';

import { NextTaskWidget, type NextTaskWidgetProps, type WidgetColors } from './NextTaskWidget';
import { buildWidgetUrl, subscribeToWidgetLinks } from './widgetLinks';
import type { WidgetEntry, WidgetPublisher } from './widgetPublisher';

/** Must match the name in plugins/withWidgets.js. */
const WIDGET_NAME = 'NextTaskWidget';

export function createIosWidgetPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, NextTaskWidget);
  return {
    publishTimeline: async (entries) =>
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startTime), props: buildProps(entry) })),
      ),
    subscribeToTaps: (listener) => subscribeToWidgetLinks(listener),
  };
}

/** The props are stored in UserDefaults, which cannot hold null, so absent labels are omitted. */
function buildProps(entry: WidgetEntry): NextTaskWidgetProps {
  const { appearance, title, typeLabel, wideTypeLabel, deadlineLabel } = entry;
  const tone = getTone(appearance);
  return {
    appearance,
    title,
    url: buildWidgetUrl(entry.taskId),
    colors: { light: getWidgetColors(lightColors, tone), dark: getWidgetColors(darkColors, tone) },
    ...(typeLabel !== null && { typeLabel }),
    ...(wideTypeLabel !== null && { wideTypeLabel }),
    ...(deadlineLabel !== null && { deadlineLabel }),
  };
}

function getTone(appearance: WidgetEntry['appearance']): TaskType {
  if (appearance === 'allClear') return 'frog';
  return appearance === 'locked' ? 'plain' : appearance;
}

function getWidgetColors(colors: Colors, tone: TaskType): WidgetColors {
  return { background: colors[`${tone}Tint`], accent: colors[tone], text: colors.textPrimary };
}
