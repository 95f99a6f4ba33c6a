import type { TaskType } from '@/domain/task';

/** What the widget shows from `startTime` until the next entry. All text is translated. */
export interface WidgetEntry {
  startTime: number;
  /** Selects the colours and the picture. */
  appearance: TaskType | 'allClear' | 'locked';
  taskId: string | null;
  title: string;
  typeLabel: string | null;
  /** Replaces `typeLabel` in the wide layout: "Next · Frog". */
  wideTypeLabel: string | null;
  deadlineLabel: string | null;
}

export interface WidgetPublisher {
  /** Replaces the stored timeline with `entries`, sorted by `startTime`, and reloads the widget. */
  publishTimeline(entries: WidgetEntry[]): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToTaps(listener: (taskId: string | null) => void): () => void;
}
