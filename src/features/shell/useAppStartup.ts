import { useEffect, useState } from 'react';

import { NewerSchemaError } from '@/data/migrations';
import { useDependencies, useStores } from '@/state/AppContext';
import { startAppLifecycle } from '@/state/appLifecycle';
import { loadAppStores } from '@/state/appStores';
import { startNotificationSync } from '@/state/syncNotifications';
import { startWidgetSync } from '@/state/syncWidget';

type StartupStatus = 'loading' | 'ready' | 'database' | 'newerDatabase';

/** Loads the stores, then starts their subscribers. `database` and `newerDatabase` are failures. */
export function useAppStartup(): { status: StartupStatus; retryStartup: () => void } {
  const dependencies = useDependencies();
  const stores = useStores();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadAppStores(stores).then(
      () => setStatus('ready'),
      (error: unknown) => {
        dependencies.errorReporter.reportError(error);
        setStatus(error instanceof NewerSchemaError ? 'newerDatabase' : 'database');
      },
    );
  }, [dependencies, status, stores]);

  useEffect(() => {
    if (status !== 'ready') return undefined;
    const stopLifecycle = startAppLifecycle(stores, dependencies);
    const stopNotificationSync = startNotificationSync(stores, dependencies);
    const stopWidgetSync = startWidgetSync(stores, dependencies);
    return () => {
      stopLifecycle();
      stopNotificationSync();
      stopWidgetSync();
    };
  }, [dependencies, status, stores]);

  return { status, retryStartup: () => setStatus('loading') };
}
