import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';

import type { AppStores } from './appStores';
import type { AppDependencies } from './dependencies';

/**
 * Refreshes the stores at start, on each foreground and at each full minute. Returns the function
 * that stops it.
 */
export function startAppLifecycle(
  stores: AppStores,
  { billing, clock }: AppDependencies,
): () => void {
  const { refreshTasks } = stores.tasks.getState();
  const { refreshDeviceState } = stores.device.getState();
  const { checkEntitlement } = stores.entitlement.getState();
  const { selectTask } = stores.ui.getState();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleMinuteRefresh(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runMinuteRefresh, MINUTE_MS - (clock.getTime() % MINUTE_MS));
  }

  function runMinuteRefresh(): void {
    // Selecting the visible task keeps its card on screen when the order changes.
    const { visibleTaskId } = stores.ui.getState();
    if (visibleTaskId !== null) selectTask(visibleTaskId);
    void refreshTasks();
    scheduleMinuteRefresh();
  }

  function handleActivation(): void {
    void refreshDeviceState();
    void checkEntitlement();
    scheduleMinuteRefresh();
  }

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      void refreshTasks();
      handleActivation();
    }
    if (status === 'background') {
      clearTimeout(timeoutId);
      // Clearing the selection on foreground instead could override a notification or widget tap.
      selectTask(null);
    }
  });
  const unsubscribeFromBilling = billing.subscribeToEntitlementChanges(
    () => void checkEntitlement(),
  );
  // `loadTasks` has just refreshed the tasks.
  handleActivation();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromBilling();
    clearTimeout(timeoutId);
  };
}
