import { requireNativeModule } from 'expo';

import { buildWidgetUrl, subscribeToWidgetLinks } from './widgetLinks';
import type { WidgetPublisher } from './widgetPublisher';

/** Implemented by AndroidWidgetModule.kt in modules/android-widget. */
interface AndroidWidgetModule {
  publishTimeline(timelineJson: string): Promise<void>;
  claimLaunchUrl(url: string): boolean;
}

export function createAndroidWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireNativeModule<AndroidWidgetModule>('AndroidWidget');
  return {
    publishTimeline: (entries) => {
      const timeline = entries.map((entry) => ({ ...entry, url: buildWidgetUrl(entry.taskId) }));
      return nativeModule.publishTimeline(JSON.stringify(timeline));
    },
    subscribeToTaps: (listener) =>
      subscribeToWidgetLinks(listener, (url) => nativeModule.claimLaunchUrl(url)),
  };
}
