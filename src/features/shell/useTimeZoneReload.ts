import { useEffect } from 'react';

import { useDependencies, useDeviceStore, useUiStore } from '@/state/AppContext';

/**
 * Hermes keeps the time zone that it started with, so after a change the JavaScript runtime is
 * restarted, as soon as no draft would be lost.
 */
export function useTimeZoneReload(): void {
  const { device, errorReporter } = useDependencies();
  const timeZone = useDeviceStore((state) => state.locale.timeZone);
  const hasDraft = useUiStore((state) => state.draftCount > 0);

  useEffect(() => {
    if (timeZone !== device.launchTimeZone && !hasDraft) {
      device.reloadApp().catch(errorReporter.reportError);
    }
  }, [device, errorReporter, hasDraft, timeZone]);
}
