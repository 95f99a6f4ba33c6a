import { getLockTime } from '@/domain/entitlement';
import { buildWidgetTimeline } from '@/domain/widgetTimeline';
import type { WidgetEntry } from '@/services/widget/widgetPublisher';

import { getCurrentContextId, type AppStores } from './appStores';
import { startDeferredSync } from './deferredSync';
import type { AppDependencies } from './dependencies';
import { createWidgetEntry } from './widgetEntries';

/** Publishes the widget's timeline whenever its inputs change. Returns the function that stops it. */
export function startWidgetSync(stores: AppStores, dependencies: AppDependencies): () => void {
  const { clock, errorReporter, widgetPublisher } = dependencies;
  const { requestSync, stopSync } = startDeferredSync(
    () => widgetPublisher.publishTimeline(buildWidgetEntries(stores, clock.getTime())),
    errorReporter,
  );

  const unsubscribeFunctions = [
    stores.tasks.subscribe(({ openTasks, contexts }, previous) => {
      if (openTasks !== previous.openTasks || contexts !== previous.contexts) requestSync();
    }),
    stores.settings.subscribe(({ settings }, previous) => {
      if (settings.currentContextId !== previous.settings.currentContextId) requestSync();
    }),
    stores.entitlement.subscribe(({ entitlement }, previous) => {
      if (entitlement !== previous.entitlement) requestSync();
    }),
    stores.localization.subscribe(requestSync),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopSync();
  };
}

function buildWidgetEntries(stores: AppStores, now: number): WidgetEntry[] {
  const timeline = buildWidgetTimeline(stores.tasks.getState().openTasks, {
    now,
    currentContextId: getCurrentContextId(stores),
    lockTime: getLockTime(stores.entitlement.getState().entitlement, now),
  });
  return timeline.map((item) => createWidgetEntry(item, stores.localization.getState()));
}
