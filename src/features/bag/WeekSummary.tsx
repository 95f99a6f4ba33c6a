import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getWeekStart } from '@/domain/time';
import { useCompletedCounts } from '@/hooks/useCompletedCounts';
import { useNow } from '@/hooks/useNow';
import { useDeviceStore } from '@/state/AppContext';

export function WeekSummary(): ReactElement | null {
  const { t } = useTranslation();
  const firstWeekday = useDeviceStore((state) => state.locale.firstWeekday);
  const { taskCount, frogCount } = useCompletedCounts(getWeekStart(useNow(), firstWeekday));
  if (taskCount === 0) return null;

  const summary = t('bag.doneThisWeek', { count: taskCount });
  return (
    <Banner
      tone="brand"
      icon="checkmark-circle"
      message={frogCount > 0 ? t('bag.withFrogs', { summary, count: frogCount }) : summary}
    />
  );
}
