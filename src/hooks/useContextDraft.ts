import { useState } from 'react';

import type { ContextErrorCode, TaskContext } from '@/domain/context';
import { useTaskStore } from '@/state/AppContext';
import type { ContextResult } from '@/state/tasks/contextActions';

export interface ContextDraft {
  name: string;
  isDirty: boolean;
  error: ContextErrorCode | 'failed' | undefined;
  changeName: (name: string) => void;
  /** Clears the name when it is saved, and sets `error` otherwise. */
  saveDraft: () => Promise<ContextResult>;
}

/** The name of a new context. The screen owns it, so that its own Save can include it. */
export function useContextDraft(onCreated?: (context: TaskContext) => void): ContextDraft {
  const addContext = useTaskStore((state) => state.addContext);
  const [name, setName] = useState('');
  const [error, setError] = useState<ContextDraft['error']>();

  function changeName(newName: string): void {
    setName(newName);
    setError(undefined);
  }

  async function saveDraft(): Promise<ContextResult> {
    const result = await addContext(name);
    if (result.status === 'saved') {
      changeName('');
      onCreated?.(result.context);
    } else {
      setError(result.status === 'invalid' ? result.error : 'failed');
    }
    return result;
  }

  return { name, isDirty: name.trim() !== '', error, changeName, saveDraft };
}
