import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AddItemRow } from '@/components/fields/AddItemRow';
import { RowGroup } from '@/components/RowGroup';
import { getDayKey, parseDayKey, setTimeOfDay } from '@/domain/time';
import { MORNING_TIME } from '@/domain/timePresets';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useOpenForm } from '@/hooks/useOpenForm';

export function AddTaskForDay({ dayKey }: { dayKey: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openForm = useOpenForm();
  const todayKey = getDayKey(useNow());
  if (dayKey < todayKey) {
    return (
      <AppText variant="detail" color="textSecondary">
        {t('calendar.nothingOpen')}
      </AppText>
    );
  }

  const morning = setTimeOfDay(parseDayKey(dayKey), MORNING_TIME);
  return (
    <RowGroup>
      <AddItemRow
        label={t('calendar.addTask')}
        accessibilityLabel={t('calendar.addTaskOn', {
          day: formatDate(morning, 'weekdayDayMonth'),
        })}
        onPress={() =>
          openForm({
            pathname: '/task/new',
            params: dayKey === todayKey ? {} : { availableFrom: morning },
          })
        }
      />
    </RowGroup>
  );
}
