import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SCREEN_PADDING } from '@/theme/dimensions';
import { durations, SPRING_CONFIG } from '@/theme/motion';

export const ADJACENT_PAGE_SCALE = 0.9;

const MAX_TILT_DEGREES = 3;
const EXIT_LIFT = 90;

interface PagerPageProps {
  /** -1 for the previous page, 0 for the current one and 1 for the next. */
  slot: number;
  /** The distance between the centres of two adjacent pages. */
  stride: number;
  dragX: SharedValue<number>;
  isExiting: boolean;
  children: ReactNode;
}

/** Each page is translated separately: on Android, pages inside one translated strip do not scroll. */
export function PagerPage({
  slot,
  stride,
  dragX,
  isExiting,
  children,
}: PagerPageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedSlot = useSharedValue(slot);
  const opacity = useSharedValue(slot === 0 ? 1 : 0);
  const exitProgress = useSharedValue(0);
  const isCurrent = slot === 0 && !isExiting;

  useEffect(() => {
    // With Reduce Motion the spring completes immediately, and the page fades in instead.
    animatedSlot.set(withSpring(slot, SPRING_CONFIG));
    if (isMotionReduced) opacity.set(0);
    opacity.set(withTiming(1, { duration: durations.fade, reduceMotion: ReduceMotion.Never }));
  }, [animatedSlot, isMotionReduced, opacity, slot]);

  useEffect(() => {
    const timing = { duration: durations.completion, reduceMotion: ReduceMotion.Never };
    exitProgress.set(isExiting ? withTiming(1, timing) : 0);
  }, [exitProgress, isExiting]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = animatedSlot.get() + dragX.get() / stride;
    const liftProgress = interpolate(exitProgress.get(), [0, 0.5, 1], [0, 0, 1]);
    const tilt = Math.sin(offset * Math.PI) * MAX_TILT_DEGREES;
    return {
      opacity: opacity.get() * (1 - liftProgress),
      transform: [
        { translateX: offset * stride },
        { translateY: isMotionReduced ? 0 : -EXIT_LIFT * liftProgress },
        { rotate: `${isMotionReduced ? 0 : tilt}deg` },
        { scale: 1 - Math.min(1, Math.abs(offset)) * (1 - ADJACENT_PAGE_SCALE) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        styles.page,
        !isCurrent && styles.inactive,
        isExiting && styles.exiting,
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, bottom: 0, left: SCREEN_PADDING, right: SCREEN_PADDING },
  inactive: { pointerEvents: 'none' },
  exiting: { zIndex: 1 },
});
