import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarProvider, WeekCalendar, type CalendarProps } from 'react-native-calendars';

import { getDayKey, getWeekStart, parseDayKey } from '@/domain/time';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

interface WeekStripProps extends Pick<CalendarProps, 'dayComponent' | 'theme'> {
  firstDay: number;
  selectedDayKey: string;
  onSelectDay: (dayKey: string) => void;
}

export function WeekStrip({
  selectedDayKey,
  onSelectDay,
  ...calendarProps
}: WeekStripProps): ReactElement {
  // WeekCalendar pages by a width that it reads once, when it mounts.
  const [width, setWidth] = useState(0);
  // Given another day of the past week, WeekCalendar would open on the current week.
  const weekStartKey = getDayKey(getWeekStart(parseDayKey(selectedDayKey), calendarProps.firstDay));

  function selectWeek(dayKey: string): void {
    if (dayKey !== weekStartKey) onSelectDay(dayKey);
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.strip}>
      {width > 0 && (
        <CalendarProvider
          key={`${width}/${calendarProps.firstDay}`}
          date={weekStartKey}
          onDateChanged={selectWeek}
        >
          <WeekCalendar
            {...calendarProps}
            calendarWidth={width}
            hideDayNames
            allowShadow={false}
            style={styles.week}
          />
        </CalendarProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: MIN_TOUCH_SIZE },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
