import { useCallback } from 'react';

import type { CompletedCounts } from '@/data/taskQueries';
import type { TaskHistory } from '@/data/taskStorage';

import { useHistoryQuery } from './useHistoryQuery';

/** Counts the tasks completed at or after `startTime`. The counts are 0 until they have loaded. */
export function useCompletedCounts(startTime: number): CompletedCounts {
  const query = useCallback(
    (history: TaskHistory) => history.countTasksCompletedSince(startTime),
    [startTime],
  );
  return useHistoryQuery(query).data ?? { taskCount: 0, frogCount: 0 };
}
