import { dequal } from 'dequal';
import { useState } from 'react';

import { normalizeTaskInput, type TaskInput } from '@/domain/taskInput';
import { TASK_LIMITS } from '@/domain/validation';
import { hideToast } from '@/services/toast';
import { useDependencies } from '@/state/AppContext';

export interface TaskForm {
  input: TaskInput;
  isDirty: boolean;
  updateInput: (changes: Partial<TaskInput>) => void;
}

/** Holds only the user's changes, so fields that they have not touched follow `baseInput`. */
export function useTaskForm(baseInput: TaskInput): TaskForm {
  const { createId } = useDependencies();
  const [changes, setChanges] = useState(() => createMissingRows(baseInput, createId));
  const input = { ...baseInput, ...changes };

  return {
    input,
    isDirty: !dequal(normalizeTaskInput(input), normalizeTaskInput(baseInput)),
    updateInput: (newChanges) => {
      // A validation toast would cover Save.
      hideToast();
      const missingRows =
        newChanges.type && createMissingRows({ ...input, ...newChanges }, createId);
      setChanges((current) => ({ ...current, ...newChanges, ...missingRows }));
    },
  };
}

/** Returns the blank rows with which a new Elephant or Orange starts. */
function createMissingRows(input: TaskInput, createId: () => string): Partial<TaskInput> {
  if (input.type === 'elephant' && input.bites.length === 0) {
    return { bites: [{ id: createId(), title: '', done: false }] };
  }
  if (input.type === 'orange' && input.options.length === 0) {
    const options = Array.from({ length: TASK_LIMITS.minOptionCount }, (_, index) => ({
      id: createId(),
      label: '',
      isDefault: index === 0,
    }));
    return { options };
  }
  return {};
}
