import type { Notifier, ScheduledNotification } from './notifier';

interface TapDispatcher {
  dispatchTap: (notification: ScheduledNotification) => void;
  subscribe: Notifier['subscribeToTaps'];
}

/** Reports each tap once, and holds the latest tap while there is no listener. */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Set<(notificationId: string) => void>();
  const tappedDeliveryKeys = new Set<string>();
  let bufferedId: string | null = null;

  return {
    dispatchTap: ({ id, fireAt }) => {
      // A tap dismisses the notification, so a second tap on the same delivery is a duplicate.
      const deliveryKey = `${id}@${fireAt}`;
      if (tappedDeliveryKeys.has(deliveryKey)) return;
      tappedDeliveryKeys.add(deliveryKey);

      if (listeners.size === 0) bufferedId = id;
      else listeners.forEach((listener) => listener(id));
    },

    subscribe: (listener) => {
      listeners.add(listener);
      if (bufferedId !== null) listener(bufferedId);
      bufferedId = null;
      return () => void listeners.delete(listener);
    },
  };
}
