import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useDeferredValue, useMemo } from 'react';

import { buildCalendarDays, type CalendarEntry } from '@/domain/calendar';
import { useNow } from '@/hooks/useNow';
import { useTaskStore } from '@/state/AppContext';

/** Covers the month of `selectedDay`, and the weeks that overlap its first and last day. */
export function useCalendarDays(selectedDay: number): Map<string, CalendarEntry[]> {
  const openTasks = useDeferredValue(useTaskStore((state) => state.openTasks));
  const now = useDeferredValue(useNow());
  const monthStart = startOfMonth(selectedDay).getTime();
  return useMemo(
    () =>
      buildCalendarDays(
        openTasks,
        addWeeks(monthStart, -1).getTime(),
        addWeeks(addMonths(monthStart, 1), 1).getTime(),
        now,
      ),
    [openTasks, monthStart, now],
  );
}
