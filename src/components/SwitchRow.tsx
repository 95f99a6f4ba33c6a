import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/dimensions';
import { durations } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';

import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ title, leading, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fade }) }],
  }));
  return (
    <Row
      role="switch"
      title={title}
      leading={leading}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
  },
  trackOn: { backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
