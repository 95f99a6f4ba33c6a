import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDependencies, useDeviceStore } from '@/state/AppContext';

export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device, notifier, errorReporter } = useDependencies();
  const permission = useDeviceStore((state) => state.notificationPermission);
  const canScheduleExactAlarms = useDeviceStore((state) => state.canScheduleExactAlarms);
  const requestPermission = useDeviceStore((state) => state.requestNotificationPermission);

  async function enableNotifications(): Promise<void> {
    // iOS lists an app's notification settings only after the app has asked once.
    if ((await requestPermission()) === 'denied') await device.openSystemSettings();
  }

  if (permission === 'denied') {
    return (
      <Banner
        tone="plain"
        icon="notifications-off"
        title={t('settings.notificationsOff.title')}
        message={t('settings.notificationsOff.message')}
        action={{
          label: t('settings.notificationsOff.action'),
          onPress: () => void enableNotifications().catch(errorReporter.reportError),
        }}
      />
    );
  }
  if (canScheduleExactAlarms) return null;
  return (
    <Banner
      tone="plain"
      icon="alarm"
      title={t('settings.exactAlarms.title')}
      message={t('settings.exactAlarms.message')}
      action={{
        label: t('settings.exactAlarms.action'),
        onPress: () => void notifier.openExactAlarmSettings().catch(errorReporter.reportError),
      }}
    />
  );
}
