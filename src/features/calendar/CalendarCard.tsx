import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CalendarGrid, type CalendarPeriod } from '@/components/calendar/CalendarGrid';
import type { DayMarker } from '@/components/calendar/DayCell';
import { ColorDot } from '@/components/ColorDot';
import { Touchable } from '@/components/Touchable';
import {
  CALENDAR_EVENT_KINDS,
  listEventKinds,
  type CalendarEntry,
  type CalendarEventKind,
} from '@/domain/calendar';
import { getDayKey } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';
import { createThemedStyles, useColors } from '@/theme/useTheme';

const EVENT_COLORS: Record<CalendarEventKind, ColorName> = {
  deadline: 'orange',
  available: 'brand',
  reminder: 'elephant',
};

interface CalendarCardProps {
  period: CalendarPeriod;
  selectedDayKey: string;
  entriesByDay: Map<string, CalendarEntry[]>;
  /** Null selects today. */
  onSelectDay: (dayKey: string | null) => void;
}

export function CalendarCard({
  period,
  selectedDayKey,
  entriesByDay,
  onSelectDay,
}: CalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isTodaySelected = selectedDayKey === getDayKey(useNow());

  const getMarker = (kind: CalendarEventKind): DayMarker => ({
    color: colors[EVENT_COLORS[kind]],
    label: t(`calendar.legend.${kind}`),
  });

  return (
    <View style={styles.card}>
      <CalendarGrid
        period={period}
        selectedDayKey={selectedDayKey}
        getMarkers={(dayKey) => listEventKinds(entriesByDay.get(dayKey) ?? []).map(getMarker)}
        onSelectDay={onSelectDay}
        headerAction={
          !isTodaySelected && (
            <Touchable
              aria-label={t('time.day.today')}
              onPress={() => onSelectDay(null)}
              style={styles.todayButton}
            >
              <AppText
                variant="label"
                color="brand"
                maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
              >
                {t('time.day.today')}
              </AppText>
            </Touchable>
          )
        }
      />
      <View aria-hidden style={styles.legend}>
        {CALENDAR_EVENT_KINDS.map(getMarker).map(({ color, label }) => (
          <View key={label} style={styles.legendItem}>
            <ColorDot color={color} size={7} />
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: getOutlinedSurface(colors, radius.card),
  todayButton: {
    paddingLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
