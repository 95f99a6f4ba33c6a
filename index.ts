import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { PlatformTimePicker } from '@/components/PlatformTimePicker';
import { openDeviceDatabase } from '@/data/openDeviceDatabase';
import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createDevice } from '@/services/device';
import { createSentryErrorReporter } from '@/services/errors/sentryErrorReporter';
import { createNotifeeNotifier } from '@/services/notifications/notifeeNotifier';
import { createWidgetPublisher } from '@/services/widget/createWidgetPublisher';
import type { AppDependencies } from '@/state/dependencies';

import { requireStoreBillingModule } from './modules/store-billing';

const errorReporter = createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const device = createDevice();
// Android shows channel names in the system settings, so they use the phone's language.
const { t } = createI18n(resolveLanguage('system', device.getLocale().languageCodes));

const dependencies: AppDependencies = {
  openDatabase: openDeviceDatabase,
  keyValueStorage: AsyncStorage,
  clock: { getTime: Date.now },
  createId: randomUUID,
  device,
  notifier: createNotifeeNotifier({
    channelNames: t('notifications.channels', { returnObjects: true }),
    errorReporter,
  }),
  billing: createStoreBilling(requireStoreBillingModule()),
  widgetPublisher: createWidgetPublisher(),
  errorReporter,
  TimePicker: PlatformTimePicker,
};

registerRootComponent(() => createElement(AppRoot, { dependencies }));
