import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { LoadErrorState } from '@/components/LoadErrorState';
import { Screen } from '@/components/Screen';
import { useDependencies } from '@/state/AppContext';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useDependencies();
  useEffect(() => errorReporter.reportError(error), [error, errorReporter]);
  return (
    <Screen>
      <LoadErrorState kind="crash" onRetry={() => void retry()} />
    </Screen>
  );
}
