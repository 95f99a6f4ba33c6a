import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { TaskHistory } from '@/data/taskStorage';
import type { Task } from '@/domain/task';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useNow } from '@/hooks/useNow';
import { useSettingsStore } from '@/state/AppContext';

/** The Oranges that defaulted since the last visit. A visit ends when the app is left from Now. */
export function useUnseenDefaults(): { defaultedTasks: Task[]; markDefaultsSeen: () => void } {
  const now = useNow();
  const defaultsSeenAt = useSettingsStore((state) => state.settings.defaultsSeenAt);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { data: defaultedTasks = [] } = useHistoryQuery(
    useCallback(
      (history: TaskHistory) => history.loadTasksDefaultedAfter(defaultsSeenAt),
      [defaultsSeenAt],
    ),
  );
  const hasUnseenDefaults = defaultedTasks.length > 0;
  const markDefaultsSeen = useCallback(
    () => void updateSettings({ defaultsSeenAt: now }),
    [now, updateSettings],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background' && hasUnseenDefaults) markDefaultsSeen();
      });
      return () => subscription.remove();
    }, [hasUnseenDefaults, markDefaultsSeen]),
  );

  return { defaultedTasks, markDefaultsSeen };
}
