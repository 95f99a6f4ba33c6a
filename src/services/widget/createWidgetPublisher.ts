import { Platform } from 'react-native';

import { createAndroidWidgetPublisher } from './androidWidgetPublisher';
import { createIosWidgetPublisher } from './iosWidgetPublisher';
import type { WidgetPublisher } from './widgetPublisher';

/** Importing the iOS publisher is safe on Android: expo-widgets loads its native module only on iOS. */
export function createWidgetPublisher(): WidgetPublisher {
  return Platform.OS === 'ios' ? createIosWidgetPublisher() : createAndroidWidgetPublisher();
}
