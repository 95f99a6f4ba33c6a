import { useCallback, useSyncExternalStore } from 'react';

import { useDependencies } from '@/state/AppContext';

const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds left until `endTime`, and re-renders only the calling component. */
export function useSecondsUntil(endTime: number): number {
  const { clock } = useDependencies();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(() => {
        if (clock.getTime() >= endTime) clearInterval(intervalId);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [clock, endTime],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((endTime - clock.getTime()) / 1000)),
  );
}
