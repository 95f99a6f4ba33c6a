import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';

import type { ErrorReporter } from '@/services/errors/errorReporter';

/** Long enough for the frame that shows a change to be drawn first. */
const SYNC_DELAY_MS = 300;

interface DeferredSync {
  requestSync: () => void;
  stopSync: () => void;
}

/**
 * Runs `sync` shortly after start, after each foreground and after each burst of requests. Runs
 * never overlap, and a failure is only reported. Timers stop in the background, so there a pending
 * or new request runs immediately.
 */
export function startDeferredSync(
  sync: () => Promise<void>,
  errorReporter: ErrorReporter,
): DeferredSync {
  const mutex = new Mutex();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  function runSync(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    mutex.runExclusive(sync).catch(errorReporter.reportError);
  }

  function requestSync(): void {
    if (isActive) timeoutId ??= setTimeout(runSync, SYNC_DELAY_MS);
    else runSync();
  }

  const subscription = AppState.addEventListener('change', (status) => {
    isActive = status === 'active';
    if (isActive || timeoutId !== undefined) requestSync();
  });
  requestSync();

  return {
    requestSync,
    stopSync: () => {
      subscription.remove();
      clearTimeout(timeoutId);
    },
  };
}
