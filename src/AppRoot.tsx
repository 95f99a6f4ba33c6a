import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppDependencies } from '@/state/dependencies';

import { AppProviders } from './AppProviders';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
