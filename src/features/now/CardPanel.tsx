import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

export function CardPanel({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return <View style={[cardPanelStyles.panel, { backgroundColor }]}>{children}</View>;
}

export const cardPanelStyles = StyleSheet.create({
  panel: {
    gap: 6,
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
});
