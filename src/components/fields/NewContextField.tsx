import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContextDraft } from '@/hooks/useContextDraft';
import { useUiStore } from '@/state/AppContext';

import { Button } from '../Button';
import { TextField } from './TextField';

interface NewContextFieldProps {
  draft: ContextDraft;
  autoFocus?: boolean;
  onSaved?: () => void;
}

export function NewContextField({ draft, autoFocus, onSaved }: NewContextFieldProps): ReactElement {
  const { t } = useTranslation();
  const runThrottled = useUiStore((state) => state.runThrottled);

  function addContext(): void {
    runThrottled(async () => {
      const { status } = await draft.saveDraft();
      if (status === 'saved') onSaved?.();
    });
  }

  return (
    <TextField
      label={t('contexts.newContext')}
      value={draft.name}
      onChangeText={draft.changeName}
      error={draft.error}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={addContext}
      trailing={
        <Button variant="tonal" size="small" label={t('common.add')} onPress={addContext} />
      }
    />
  );
}
