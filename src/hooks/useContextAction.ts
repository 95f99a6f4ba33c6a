import { useState } from 'react';

import type { ContextErrorCode, TaskContext } from '@/domain/context';
import { showToast } from '@/services/toast';
import { useStores } from '@/state/AppContext';
import type { ContextActions, ContextResult } from '@/state/tasks/contextActions';

import { useErrorMessage } from './useErrorMessage';

interface ContextActionRunner {
  /** The validation error of the last action, for the name field. */
  error: ContextErrorCode | undefined;
  clearError: () => void;
  runContextAction: (
    action: (actions: ContextActions) => Promise<ContextResult>,
    onSaved?: (context: TaskContext) => void,
  ) => void;
}

export function useContextAction(): ContextActionRunner {
  const { tasks, ui } = useStores();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<ContextErrorCode>();

  return {
    error,
    clearError: () => setError(undefined),
    runContextAction: (action, onSaved) =>
      ui.getState().runThrottled(async () => {
        const result = await action(tasks.getState());
        if (result.status === 'saved') onSaved?.(result.context);
        else if (result.status === 'invalid') setError(result.error);
        else showToast({ kind: 'error', message: getErrorMessage('failed') });
      }),
  };
}
