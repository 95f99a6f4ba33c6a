import type { ReactElement } from 'react';

import type { TaskErrors } from '@/domain/validation';
import type { TaskForm } from '@/hooks/useTaskForm';

import { BiteListField } from './BiteListField';
import { OptionListField } from './OptionListField';

export interface TaskFieldProps {
  form: TaskForm;
  errors: TaskErrors;
}

/** The bites of an Elephant or the options of an Orange. */
export function TypeDetailFields({
  form: { input, updateInput },
  errors,
}: TaskFieldProps): ReactElement | null {
  if (input.type === 'elephant') {
    return (
      <BiteListField
        bites={input.bites}
        error={errors.bites}
        onChange={(bites) => updateInput({ bites })}
      />
    );
  }
  if (input.type === 'orange') {
    return (
      <OptionListField
        options={input.options}
        error={errors.options}
        onChange={(options) => updateInput({ options })}
      />
    );
  }
  return null;
}
