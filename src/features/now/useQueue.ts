import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { rankTasks } from '@/domain/queue';
import type { Task } from '@/domain/task';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { playSelectionHaptic } from '@/services/haptics';
import { useTaskStore, useUiStore } from '@/state/AppContext';

interface Queue {
  rankedTasks: Task[];
  selectedIndex: number;
  /** An `index` past the last task selects the top task. */
  selectIndex: (index: number) => void;
}

export function useQueue(): Queue {
  const query = useQueueQuery();
  const openTasks = useTaskStore((state) => state.openTasks);
  const markTaskSurfaced = useTaskStore((state) => state.markTaskSurfaced);
  const selectedTaskId = useUiStore((state) => state.selectedTaskId);
  const selectTask = useUiStore((state) => state.selectTask);
  const setVisibleTask = useUiStore((state) => state.setVisibleTask);
  const isFocused = useIsFocused();

  const rankedTasks = useMemo(() => rankTasks(openTasks, query), [openTasks, query]);
  const selectedIndex = Math.max(
    0,
    rankedTasks.findIndex(({ id }) => id === selectedTaskId),
  );
  const visibleTaskId = isFocused ? (rankedTasks[selectedIndex]?.id ?? null) : null;

  useEffect(() => {
    setVisibleTask(visibleTaskId);
    if (visibleTaskId !== null) void markTaskSurfaced(visibleTaskId);
  }, [markTaskSurfaced, setVisibleTask, visibleTaskId, query.now]);

  return {
    rankedTasks,
    selectedIndex,
    selectIndex: (index) => {
      playSelectionHaptic();
      selectTask(rankedTasks[index]?.id ?? null);
    },
  };
}
