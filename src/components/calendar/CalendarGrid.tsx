import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { capitalizeFirstLetter } from '@/domain/text';
import { getDayKey, getWeekStart, parseDayKey } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme/dimensions';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { DayCell, DayCellContext, type DayCellOptions } from './DayCell';
import { WeekStrip } from './WeekStrip';

export type CalendarPeriod = 'month' | 'week';

// The library freezes its theme at mount and has English labels, so it only lays out the days.
// The header and the cells are drawn here, in the app's theme and language.
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const EmptyHeader = (): null => null;

interface CalendarGridProps extends DayCellOptions {
  period: CalendarPeriod;
  /** A control between the title and the arrows. */
  headerAction?: ReactNode;
}

/** Shows the month or week of the selected day. The arrows move the selection by one period. */
export function CalendarGrid({
  period,
  headerAction,
  ...cellOptions
}: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, weekdays } = useFormatter();
  const todayKey = getDayKey(useNow());
  const { selectedDayKey, minDayKey = '', onSelectDay } = cellOptions;
  const selectedDay = parseDayKey(selectedDayKey);
  const monthTitle = formatDate(selectedDay, 'monthYear');
  const [firstDay = 0] = weekdays;
  const calendarProps = { firstDay, dayComponent: DayCell, theme: LIBRARY_THEME };

  function isDayOnScreen(dayKey: string): boolean {
    if (period === 'month') return true;
    return getWeekStart(parseDayKey(dayKey), firstDay) === getWeekStart(selectedDay, firstDay);
  }

  function moveSelection(periodCount: number): void {
    const addPeriods = period === 'month' ? addMonths : addWeeks;
    const dayKey = getDayKey(addPeriods(selectedDay, periodCount).getTime());
    onSelectDay(dayKey < minDayKey ? minDayKey : dayKey);
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <AppText
          variant="modalTitle"
          role="heading"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          style={styles.title}
        >
          {capitalizeFirstLetter(monthTitle)}
        </AppText>
        {headerAction}
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t(`time.previous.${period}`)}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t(`time.next.${period}`)}
          onPress={() => moveSelection(1)}
        />
      </View>
      <View testID="weekday-names" aria-hidden style={styles.row}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="sectionLabel"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      <DayCellContext value={{ ...cellOptions, todayKey, isDayOnScreen }}>
        {period === 'month' ? (
          <Calendar
            key={monthTitle}
            {...calendarProps}
            testID="month-grid"
            current={selectedDayKey}
            customHeader={EmptyHeader}
            hideExtraDays
            style={styles.month}
          />
        ) : (
          <WeekStrip {...calendarProps} selectedDayKey={selectedDayKey} onSelectDay={onSelectDay} />
        )}
      </DayCellContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  weekday: { flex: 1, paddingBottom: spacing.sm },
  month: { paddingLeft: 0, paddingRight: 0 },
});
