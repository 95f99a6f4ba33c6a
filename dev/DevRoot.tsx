import { memo, useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { createDevDependencies, type DevDependencies } from './createDevDependencies';
import { DeliveredNotification } from './DeliveredNotification';
import { DevMenu, type DevCommand } from './DevMenu';
import { DevOverlay } from './DevOverlay';

// Rendering ExpoRoot again would remount every route.
const MemoizedAppRoot = memo(AppRoot);

export function DevRoot(): ReactElement | null {
  const [dependencies, setDependencies] = useState<DevDependencies>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The app is unmounted while a command runs, so that it then starts as it would after being closed.
  const [restart, setRestart] = useState<{ command: DevCommand }>();

  useEffect(() => {
    void createDevDependencies(() => setIsMenuOpen(true)).then(setDependencies);
  }, []);

  useEffect(() => {
    if (restart) void Promise.resolve(restart.command()).finally(() => setRestart(undefined));
  }, [restart]);

  if (!dependencies || restart) return null;
  return (
    <View style={styles.root}>
      <MemoizedAppRoot dependencies={dependencies} />
      <DeliveredNotification dependencies={dependencies} />
      <Pressable
        testID="dev-menu-button"
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <DevOverlay>
          <DevMenu
            dependencies={dependencies}
            onClose={() => setIsMenuOpen(false)}
            onRestart={(command) => {
              setIsMenuOpen(false);
              setRestart({ command });
            }}
          />
        </DevOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  menuButton: {
    position: 'absolute',
    left: 0,
    bottom: 130,
    width: 12,
    height: 48,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: 'rgba(128, 128, 128, 0.35)',
  },
});
