import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { TaskHistory } from '@/data/taskStorage';
import { useDependencies, useTaskStore } from '@/state/AppContext';

export interface HistoryQueryResult<Data> {
  /** Undefined until the first run ends. A later run keeps the previous data meanwhile. */
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
}

/**
 * Reads closed tasks while the screen is focused, and again whenever one changes. `query` must be
 * memoised.
 */
export function useHistoryQuery<Data>(
  query: (history: TaskHistory) => Promise<Data>,
): HistoryQueryResult<Data> {
  const { errorReporter } = useDependencies();
  const readHistory = useTaskStore((state) => state.readHistory);
  const historyVersion = useTaskStore((state) => state.historyVersion);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ data: Data | undefined; hasFailed: boolean }>({
    data: undefined,
    hasFailed: false,
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    readHistory(query).then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      (error: unknown) => {
        errorReporter.reportError(error);
        if (isCurrent) setResult({ data: undefined, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [query, isFocused, historyVersion, attemptCount, readHistory, errorReporter]);

  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}
