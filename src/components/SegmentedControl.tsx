import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Scrolls sideways when large text makes the segments wider than the screen. */
export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-label={getLabel(value)}
              isSelected={isSelected}
              onPress={() => onChange(value)}
              style={[styles.segment, values.length === 2 && styles.toggleSegment]}
            >
              {isSelected && <View style={styles.selection} />}
              <AppText
                variant="segmentLabel"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              >
                {getLabel(value)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { borderRadius: radius.pill, backgroundColor: colors.surfaceSunken, overflow: 'hidden' },
  segments: { flexGrow: 1, paddingHorizontal: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  toggleSegment: { paddingHorizontal: 10 },
  selection: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
