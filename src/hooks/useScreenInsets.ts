import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/theme/dimensions';

interface ScreenInsets {
  top: number;
  bottom: number;
  /** The bottom inset of a tab's content. */
  aboveTabBar: number;
}

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  // Some Android phones report a bottom inset of 0.
  const bottom = Math.max(safeArea.bottom + spacing.xs, spacing.lg);
  return {
    top: Math.max(safeArea.top + spacing.sm, spacing.lg),
    bottom,
    aboveTabBar: bottom + TAB_BAR_HEIGHT + spacing.md,
  };
}
