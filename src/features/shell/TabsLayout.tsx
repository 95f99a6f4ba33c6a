import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { useFrogTimerHaptic } from './useFrogTimerHaptic';
import { useLaunchPaywall } from './useLaunchPaywall';
import { useTaskLinks } from './useTaskLinks';
import { useTimeZoneReload } from './useTimeZoneReload';

export function TabsLayout(): ReactElement {
  useTaskLinks();
  useLaunchPaywall();
  useFrogTimerHaptic();
  useTimeZoneReload();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="bag" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="repair" />
    </Tabs>
  );
}
