import { useMemo } from 'react';

import type { QueueQuery } from '@/domain/availability';
import { useSettingsStore, useTaskStore } from '@/state/AppContext';
import { resolveContextId } from '@/state/tasks/taskData';

import { useNow } from './useNow';

export function useQueueQuery(): QueueQuery {
  const now = useNow();
  const storedContextId = useSettingsStore((state) => state.settings.currentContextId);
  const currentContextId = useTaskStore((state) =>
    resolveContextId(storedContextId, state.contexts),
  );
  return useMemo(() => ({ now, currentContextId }), [now, currentContextId]);
}
