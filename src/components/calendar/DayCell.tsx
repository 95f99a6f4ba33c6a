import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { parseDayKey } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_TOUCH_SIZE, radius } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Touchable } from '../Touchable';

export interface DayMarker {
  color: string;
  label: string;
}

export interface DayCellOptions {
  selectedDayKey: string;
  /** Earlier days cannot be selected. */
  minDayKey?: string;
  getMarkers?: (dayKey: string) => DayMarker[];
  onSelectDay: (dayKey: string) => void;
}

interface DayCellState extends DayCellOptions {
  todayKey: string;
  /** False for the days of the adjacent weeks, which the week strip keeps mounted. */
  isDayOnScreen: (dayKey: string) => boolean;
}

// react-native-calendars memoises its days, so the cells read their state from a context.
export const DayCellContext = createContext<DayCellState | null>(null);

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const options = use(DayCellContext);
  if (!date || !options) return null;

  const dayKey = date.dateString;
  const isSelected = dayKey === options.selectedDayKey;
  const isToday = dayKey === options.todayKey;
  const isDisabled = dayKey < (options.minDayKey ?? dayKey);
  const markers = options.getMarkers?.(dayKey) ?? [];
  const unselectedColor = isToday ? 'brand' : 'textPrimary';

  return (
    <Touchable
      aria-label={[
        formatDate(parseDayKey(dayKey), 'weekdayDayMonth'),
        ...markers.map(({ label }) => label),
      ].join(', ')}
      aria-hidden={!options.isDayOnScreen(dayKey)}
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={() => options.onSelectDay(dayKey)}
      style={styles.cell}
    >
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          variant="rowTitle"
          color={isSelected ? 'onBrand' : unselectedColor}
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.markers}>
        {markers.map(({ color }) => (
          <ColorDot key={color} color={color} size={5} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 2, height: MIN_TOUCH_SIZE },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 35,
    height: 35,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.35 },
  markers: { flexDirection: 'row', gap: 3 },
}));
