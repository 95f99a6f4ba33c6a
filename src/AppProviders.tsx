import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppContext } from '@/state/AppContext';
import { createAppStores } from '@/state/appStores';
import type { AppDependencies } from '@/state/dependencies';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const [appContext] = useState(() => ({ dependencies, stores: createAppStores(dependencies) }));
  const i18n = useStore(appContext.stores.localization, (state) => state.i18n);
  return (
    <AppContext value={appContext}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </I18nextProvider>
    </AppContext>
  );
}
