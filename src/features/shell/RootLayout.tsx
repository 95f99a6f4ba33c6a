import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { LoadErrorState } from '@/components/LoadErrorState';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ToastHost } from '@/components/toast/ToastHost';
import { FONT_ASSETS } from '@/theme/fonts';

import { RootStack } from './RootStack';
import { useAppStartup } from './useAppStartup';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const { status, retryStartup } = useAppStartup();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) {
    return (
      <Screen>
        <LoadingIndicator />
      </Screen>
    );
  }
  return (
    <>
      <StatusBar style="auto" />
      {status === 'ready' ? (
        <RootStack />
      ) : (
        <Screen>
          <LoadErrorState kind={status} onRetry={retryStartup} />
        </Screen>
      )}
      <ToastHost />
    </>
  );
}
