import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/sheet/SheetHost';
import { hideToast } from '@/services/toast';
import { useSettingsStore } from '@/state/AppContext';
import { useColors, useIsDarkTheme } from '@/theme/useTheme';

const MODAL_ROUTES = [
  'task/new',
  'task/[taskId]',
  'fix/[taskId]',
  'settings',
  'contexts/index',
  'contexts/[contextId]',
  'paywall',
  'terms',
  'privacy',
];

export function RootStack(): ReactElement {
  const isOnboardingDone = useSettingsStore((state) => state.settings.onboardingDone);
  const { canvas } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: canvas } }}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Protected guard={isOnboardingDone}>
          <Stack.Screen name="(tabs)" />
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
              // A toast from the previous screen would cover the modal's header buttons.
              listeners={{ focus: hideToast }}
            />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
