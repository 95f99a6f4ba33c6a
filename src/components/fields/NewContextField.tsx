import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskContext } from '@/domain/context';
import { useContextAction } from '@/hooks/useContextAction';

import { Button } from '../Button';
import { TextField } from './TextField';

interface NewContextFieldProps {
  autoFocus?: boolean;
  onCreated?: (context: TaskContext) => void;
}

export function NewContextField({ autoFocus, onCreated }: NewContextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { error, clearError, runContextAction } = useContextAction();
  const [name, setName] = useState('');

  function addContext(): void {
    runContextAction(
      (actions) => actions.addContext(name),
      (context) => {
        setName('');
        onCreated?.(context);
      },
    );
  }

  return (
    <TextField
      label={t('contexts.newContext')}
      value={name}
      onChangeText={(text) => {
        setName(text);
        clearError();
      }}
      error={error}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={addContext}
      trailing={
        <Button variant="tonal" size="small" label={t('common.add')} onPress={addContext} />
      }
    />
  );
}
