import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { ScheduledNotification } from '@/services/notifications/notifier';

import type { DevDependencies } from './createDevDependencies';
import { DevOverlay } from './DevOverlay';

const POLL_INTERVAL_MS = 500;
const VISIBLE_DURATION_MS = 6000;

/** Fires the fake notifier's due notifications, and shows the latest as a tappable banner. */
export function DeliveredNotification({
  dependencies: { notifier, clock },
}: {
  dependencies: DevDependencies;
}): ReactElement | null {
  const [notification, setNotification] = useState<ScheduledNotification>();

  useEffect(() => {
    function fireDueNotifications(): void {
      const latest = notifier.advanceTo(clock.getTime()).pop();
      if (latest) setNotification(latest);
    }
    const timeoutId = setTimeout(fireDueNotifications);
    const intervalId = setInterval(fireDueNotifications, POLL_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
  }, [clock, notifier]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setNotification(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  if (!notification) return null;
  return (
    <DevOverlay>
      <View testID="dev-notification" style={styles.banner}>
        <RowGroup>
          <Row
            leading={<IconTile icon="notifications" tone="plain" />}
            title={notification.title}
            detail={notification.body}
            onPress={() => {
              setNotification(undefined);
              notifier.tapNotification(notification.id);
            }}
          />
        </RowGroup>
      </View>
    </DevOverlay>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 64, left: 12, right: 12 },
});
