import { useId, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playSelectionHaptic } from '@/services/haptics';
import { durations, PRESSED_SCALE } from '@/theme/motion';

import { detectRetargetedTap } from './doubleTapFilter';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: durations.press, reduceMotion: ReduceMotion.Never };
const PRESSED_OPACITY = 0.75;

export type TouchableRole = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab' | 'alert';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  onPress: () => void;
  role?: TouchableRole;
  /** Makes this a selection control, which reports its state and plays the selection haptic. */
  isSelected?: boolean;
  /** `fade` suits a part of a card, which cannot scale by itself. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The app's only pressable. It scales while pressed, or fades with Reduce Motion. */
export function Touchable({
  onPress,
  role = 'button',
  isSelected,
  feedback = 'scale',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isFading = useReducedMotion() || feedback === 'fade';
  const controlId = useId();
  const isRetargetedRef = useRef(false);
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() =>
    isFading
      ? { opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY) }
      : { transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }] },
  );
  const isCheckable = role === 'radio' || role === 'checkbox' || role === 'switch';

  return (
    <AnimatedPressable
      // iOS has no trait for `tab`, and would not announce it as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      onPress={() => {
        const isIgnored = isRetargetedRef.current;
        isRetargetedRef.current = false;
        if (isIgnored) return;
        if (isSelected !== undefined) playSelectionHaptic();
        onPress();
      }}
      onPressIn={(event) => {
        isRetargetedRef.current = detectRetargetedTap(controlId, event);
        pressProgress.set(withTiming(1, PRESS_TIMING));
      }}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
