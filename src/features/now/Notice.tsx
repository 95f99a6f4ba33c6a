import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findHiddenUrgentTask } from '@/domain/hiddenTasks';
import { getChosenOption, isInRepair } from '@/domain/task';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useTaskContext } from '@/hooks/useTaskContext';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { openTaskEditor } from '@/services/navigation';
import { useTaskStore } from '@/state/AppContext';

import { NoticeLine } from './NoticeLine';
import { useUnseenDefaults } from './useUnseenDefaults';

/** At most one notice: defaulted Oranges first, otherwise an urgent task that Now hides. */
export function Notice(): ReactElement | null {
  const { t } = useTranslation();
  const query = useQueueQuery();
  const openTasks = useTaskStore((state) => state.openTasks);
  const updateSettings = useUpdateSettings();
  const { defaultedTasks, markDefaultsSeen } = useUnseenDefaults();
  const hiddenTask = useMemo(() => findHiddenUrgentTask(openTasks, query), [openTasks, query]);
  const hiddenTaskContext = useTaskContext(hiddenTask?.contextId ?? null);
  const [firstDefaultedTask] = defaultedTasks;

  if (firstDefaultedTask) {
    return (
      <NoticeLine
        icon="git-branch-outline"
        message={t('now.notice.defaulted', {
          count: defaultedTasks.length,
          option: getChosenOption(firstDefaultedTask)?.label,
        })}
        detail={defaultedTasks.map(({ title }) => title).join(', ')}
        onPress={() => {
          markDefaultsSeen();
          if (defaultedTasks.length === 1) openTaskEditor(firstDefaultedTask.id);
          else router.navigate({ pathname: '/bag', params: { segment: 'completed' } });
        }}
        onDismiss={markDefaultsSeen}
      />
    );
  }
  if (!hiddenTask) return null;
  return isInRepair(hiddenTask) ? (
    <NoticeLine
      icon="build-outline"
      message={t('now.notice.inRepair')}
      detail={hiddenTask.title}
      onPress={() => router.navigate('/repair')}
    />
  ) : (
    <NoticeLine
      icon="location-outline"
      message={t('now.notice.otherContext', { name: hiddenTaskContext?.name })}
      detail={hiddenTask.title}
      onPress={() => updateSettings({ currentContextId: hiddenTask.contextId })}
    />
  );
}
