import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

const MAX_SEGMENT_COUNT = 12;

interface ProgressBarProps {
  value: number;
  total: number;
  tone: Tone;
}

/** Shows one segment per step, or one continuous bar when there are too many steps. */
export function ProgressBar({ value, total, tone }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const fillRatios =
    total > MAX_SEGMENT_COUNT
      ? [value / total]
      : Array.from({ length: total }, (_, index) => (index < value ? 1 : 0));
  return (
    <View aria-hidden style={styles.bar}>
      {fillRatios.map((ratio, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.surface }]}>
          <View
            style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: colors[tone] }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: 7, borderRadius: radius.pill },
});
