import { HOUR_MS } from '@/domain/time';
import { NOW } from '@test/builders';

import type { WidgetEntry } from '../widgetPublisher';

export const FROG_ENTRY: WidgetEntry = {
  startTime: NOW,
  appearance: 'frog',
  taskId: 'call',
  title: 'Call the dentist',
  typeLabel: 'Frog',
  wideTypeLabel: 'Next · Frog',
  deadlineLabel: 'Due Fri 12:00',
};

export const ALL_CLEAR_ENTRY: WidgetEntry = {
  startTime: NOW + 2 * HOUR_MS,
  appearance: 'allClear',
  taskId: null,
  title: 'All clear',
  typeLabel: null,
  wideTypeLabel: null,
  deadlineLabel: null,
};

export const LOCKED_ENTRY: WidgetEntry = {
  ...ALL_CLEAR_ENTRY,
  appearance: 'locked',
  title: 'Open the app to unlock',
};
