import type { WidgetEntry, WidgetPublisher } from '@/services/widget/widgetPublisher';

import { TapSource } from './TapSource';

export class FakeWidgetPublisher implements WidgetPublisher {
  entries: WidgetEntry[] = [];
  publishCount = 0;
  private readonly taps = new TapSource<string | null>();

  async publishTimeline(entries: WidgetEntry[]): Promise<void> {
    this.entries = entries;
    this.publishCount += 1;
  }

  subscribeToTaps(listener: (taskId: string | null) => void): () => void {
    return this.taps.subscribe(listener);
  }

  /** Returns the entry that the home screen shows at `time`. */
  getEntryAt(time: number): WidgetEntry | undefined {
    return this.entries.filter(({ startTime }) => startTime <= time).pop();
  }

  tapWidget(taskId: string | null): void {
    this.taps.emit(taskId);
  }
}
