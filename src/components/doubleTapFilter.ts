import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/state/uiStore';

const MAX_DOUBLE_TAP_DISTANCE = 24;

// Shared by all controls, because the two taps reach different ones.
let lastTap = { controlId: '', time: -Infinity, x: 0, y: 0 };

/**
 * Records a tap, and returns true if it is the second half of a double tap that began on another
 * control. That happens when the first tap closes a screen, or opens a sheet or a toast.
 */
export function detectRetargetedTap(
  controlId: string,
  { timeStamp, nativeEvent }: GestureResponderEvent,
): boolean {
  const previousTap = lastTap;
  lastTap = { controlId, time: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  return (
    lastTap.controlId !== previousTap.controlId &&
    lastTap.time - previousTap.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(lastTap.x - previousTap.x, lastTap.y - previousTap.y) < MAX_DOUBLE_TAP_DISTANCE
  );
}
