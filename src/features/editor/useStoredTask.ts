import { useCallback, useState } from 'react';

import type { TaskHistory } from '@/data/taskStorage';
import type { Task } from '@/domain/task';
import { useHistoryQuery, type HistoryQueryResult } from '@/hooks/useHistoryQuery';
import { useTaskStore } from '@/state/AppContext';

/** Follows the open or closed task `taskId`. `data` is null when no such task was ever found. */
export function useStoredTask(taskId: string): HistoryQueryResult<Task | null> {
  const openTask = useTaskStore((state) => state.openTasks.find(({ id }) => id === taskId));
  const result = useHistoryQuery(
    useCallback((history: TaskHistory) => history.loadTask(taskId), [taskId]),
  );
  const task = openTask ?? result.data;

  // Keeping the last version leaves the form mounted while the screen closes after Delete.
  const [lastTask, setLastTask] = useState(task);
  if (task && task !== lastTask) setLastTask(task);
  return { ...result, data: task ?? lastTask ?? result.data };
}
