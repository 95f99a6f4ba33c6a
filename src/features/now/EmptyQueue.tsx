import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Tag } from '@/components/Tag';
import { findEarliestAvailableTime } from '@/domain/hiddenTasks';
import { rankTasks } from '@/domain/queue';
import { isInRepair } from '@/domain/task';
import { useIsLocked } from '@/hooks/useAccessState';
import { useCompletedCounts } from '@/hooks/useCompletedCounts';
import { useFormatter } from '@/hooks/useFormatter';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { openPaywall } from '@/services/navigation';
import { useTaskStore } from '@/state/AppContext';

export function EmptyQueue(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimePhrase } = useFormatter();
  const query = useQueueQuery();
  const isLocked = useIsLocked();
  const updateSettings = useUpdateSettings();
  const openTasks = useTaskStore((state) => state.openTasks);
  const doneTodayCount = useCompletedCounts(startOfDay(query.now).getTime()).taskCount;

  function explainEmptyQueue(): {
    message: string;
    action?: { label: string; onPress: () => void };
  } {
    const otherContextCount = rankTasks(openTasks, { ...query, currentContextId: null }).length;
    if (otherContextCount > 0) {
      return {
        message: t('now.empty.otherContext', { count: otherContextCount }),
        action: {
          label: t('now.empty.showAll'),
          onPress: () => updateSettings({ currentContextId: null }),
        },
      };
    }
    const nextTime = findEarliestAvailableTime(openTasks, query);
    if (nextTime !== null) {
      return {
        message: t('now.empty.nextTask', { when: formatDateTimePhrase(nextTime, query.now) }),
      };
    }

    const repairCount = openTasks.filter(isInRepair).length;
    if (repairCount === 0) {
      return {
        message: t(openTasks.length === 0 ? 'now.empty.noTasks' : 'now.empty.noneReturning'),
      };
    }
    return {
      message: t('now.empty.inRepair', { count: repairCount }),
      action: { label: t('now.empty.openRepair'), onPress: () => router.navigate('/repair') },
    };
  }

  const { message, action } = explainEmptyQueue();
  return (
    <EmptyState character="frogAsleep" tone="frog" title={t('now.empty.title')} message={message}>
      {doneTodayCount > 0 && (
        <Tag
          tone="brand"
          icon="checkmark-circle"
          label={t('now.empty.doneToday', { count: doneTodayCount })}
        />
      )}
      {action && <Button variant="outline" size="small" {...action} />}
      {isLocked ? (
        <Button size="wide" icon="lock-open" label={t('now.locked.unlock')} onPress={openPaywall} />
      ) : (
        <Button
          size="wide"
          icon="add"
          label={t('common.addTask')}
          onPress={() => router.navigate('/task/new')}
        />
      )}
    </EmptyState>
  );
}
