import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import type { HistoryQuery } from '@/data/taskQueries';
import type { TaskHistory } from '@/data/taskStorage';
import {
  buildBagGroups,
  searchTasks,
  type BagGroup,
  type BagHistory,
  type BagSegment,
} from '@/domain/bag';
import { useHistoryQuery, type HistoryQueryResult } from '@/hooks/useHistoryQuery';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useTaskStore } from '@/state/AppContext';

const PAGE_SIZE = 100;
const NO_HISTORY: BagHistory = { completedTasks: [], removedTasks: [] };

async function loadBagHistory(
  history: TaskHistory,
  segment: BagSegment,
  query: HistoryQuery,
): Promise<BagHistory> {
  if (!includesClosedTasks(segment)) return NO_HISTORY;
  const removedTasks = segment === 'all' ? await history.loadRemovedTasks(query) : [];
  const completedTasks = await history.loadCompletedTasks({
    ...query,
    limit: query.limit - removedTasks.length,
  });
  return { removedTasks, completedTasks };
}

function includesClosedTasks(segment: BagSegment): boolean {
  return segment === 'completed' || segment === 'all';
}

/** Open tasks are searched in memory. Closed tasks are searched in SQL, one page at a time. */
export function useBagGroups(
  segment: BagSegment,
  searchQuery: string,
): HistoryQueryResult<BagGroup[]> & { loadNextPage: () => void } {
  const query = useDeferredValue(useQueueQuery());
  const openTasks = useDeferredValue(useTaskStore((state) => state.openTasks));
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useHistoryQuery(
    useCallback(
      (history: TaskHistory) => loadBagHistory(history, segment, { searchQuery, limit }),
      [segment, searchQuery, limit],
    ),
  );
  const history = includesClosedTasks(segment) ? result.data : NO_HISTORY;
  const matchingTasks = useMemo(
    () => searchTasks(openTasks, searchQuery),
    [openTasks, searchQuery],
  );
  const groups = useMemo(
    () => history && buildBagGroups(segment, matchingTasks, history, query),
    [segment, matchingTasks, history, query],
  );

  function loadNextPage(): void {
    const loadedCount = history ? history.completedTasks.length + history.removedTasks.length : 0;
    if (loadedCount === limit) setLimit(limit + PAGE_SIZE);
  }

  return { ...result, data: groups, loadNextPage };
}
