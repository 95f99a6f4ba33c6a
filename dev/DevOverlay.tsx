import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Keeps `children` above modal screens, which on iOS cover the root view. */
export function DevOverlay({ children }: PropsWithChildren): ReactNode {
  return Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
}
