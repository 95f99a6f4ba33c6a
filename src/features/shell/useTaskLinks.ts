import { router } from 'expo-router';
import { useEffect } from 'react';

import { getAvailability } from '@/domain/availability';
import { getNotificationTaskId } from '@/domain/notificationIds';
import { openTaskEditor } from '@/services/navigation';
import { useDependencies, useStores } from '@/state/AppContext';
import { getCurrentContextId, type AppStores } from '@/state/appStores';

/** Opens the task of each notification or widget tap. */
export function useTaskLinks(): void {
  const { notifier, widgetPublisher } = useDependencies();
  const stores = useStores();

  useEffect(
    () => notifier.subscribeToTaps((id) => void openLinkedTask(stores, getNotificationTaskId(id))),
    [notifier, stores],
  );
  useEffect(
    () => widgetPublisher.subscribeToTaps((taskId) => void openLinkedTask(stores, taskId)),
    [widgetPublisher, stores],
  );
}

async function openLinkedTask(stores: AppStores, taskId: string | null): Promise<void> {
  // A tap can arrive before the foreground event that would advance `now`.
  await stores.tasks.getState().refreshTasks();
  const { openTasks, now } = stores.tasks.getState();
  const { draftCount, selectTask } = stores.ui.getState();
  const task = openTasks.find(({ id }) => id === taskId);
  const query = { now, currentContextId: getCurrentContextId(stores) };
  const isAvailable = task !== undefined && getAvailability(task, query) === 'available';

  selectTask(isAvailable ? task.id : null);
  // A form with a draft stays open. Now is on the linked task once the user leaves the form.
  if (draftCount === 0) {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }
  if (task && !isAvailable) openTaskEditor(task.id);
}
