import { addDays } from 'date-fns/addDays';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarPeriod } from '@/components/calendar/CalendarGrid';
import { GroupedList } from '@/components/GroupedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TaskRow } from '@/components/TaskRow';
import { sumEstimates, type CalendarEntry } from '@/domain/calendar';
import { getDayKey, getWeekStart, parseDayKey } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/taskDescriber';
import { useDeviceStore } from '@/state/AppContext';

import { AddTaskForDay } from './AddTaskForDay';
import { CalendarCard } from './CalendarCard';
import { useCalendarDays } from './useCalendarDays';

const PERIODS: CalendarPeriod[] = ['month', 'week'];

function listWeekDayKeys(dayKey: string, firstWeekday: number): string[] {
  const weekStart = getWeekStart(parseDayKey(dayKey), firstWeekday);
  return Array.from({ length: 7 }, (_, index) => getDayKey(addDays(weekStart, index).getTime()));
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading, formatDuration, formatTimePhrase } = useFormatter();
  const now = useNow();
  const firstWeekday = useDeviceStore((state) => state.locale.firstWeekday);
  const [period, setPeriod] = useState<CalendarPeriod>('month');
  // Null follows today, also across midnight.
  const [pickedDayKey, setPickedDayKey] = useState<string | null>(null);
  const selectedDayKey = pickedDayKey ?? getDayKey(now);
  const entriesByDay = useCalendarDays(parseDayKey(selectedDayKey));

  const days = useMemo(() => {
    const dayKeys =
      period === 'week' ? listWeekDayKeys(selectedDayKey, firstWeekday) : [selectedDayKey];
    return dayKeys.map((dayKey) => ({ id: dayKey, items: entriesByDay.get(dayKey) ?? [] }));
  }, [entriesByDay, firstWeekday, period, selectedDayKey]);

  // An empty day has its own add row.
  const hasAddRow =
    period === 'month' && selectedDayKey >= getDayKey(now) && entriesByDay.has(selectedDayKey);

  function getDayTitle(dayKey: string, entries: CalendarEntry[]): string {
    const estimateMin = sumEstimates(entries);
    return joinDetails(
      formatDayHeading(parseDayKey(dayKey), now),
      estimateMin > 0 && t('calendar.totalEstimate', { duration: formatDuration(estimateMin) }),
    );
  }

  function renderEntry({ task, events }: CalendarEntry): ReactElement {
    const details = events.map(({ kind, time }) =>
      t(`calendar.events.${kind}`, { when: formatTimePhrase(time) }),
    );
    return <TaskRow task={task} detail={joinDetails(...details)} />;
  }

  const header = (
    <ScreenHeader title={t('common.tabs.calendar')}>
      <SegmentedControl
        values={PERIODS}
        selectedValue={period}
        getLabel={(value) => t(`calendar.periods.${value}`)}
        onChange={setPeriod}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false} hasTabBar>
      <GroupedList
        groups={days}
        getTitle={({ id, items }) => getDayTitle(id, items)}
        renderItem={renderEntry}
        footer={hasAddRow ? <AddTaskForDay dayKey={selectedDayKey} /> : null}
        renderEmptyGroup={({ id }) => <AddTaskForDay dayKey={id} />}
        header={
          <CalendarCard
            period={period}
            selectedDayKey={selectedDayKey}
            entriesByDay={entriesByDay}
            onSelectDay={setPickedDayKey}
          />
        }
      />
    </Screen>
  );
}
