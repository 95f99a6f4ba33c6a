import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterCard } from '@/components/CharacterCard';
import { NewContextField } from '@/components/fields/NewContextField';
import { ModalHeader } from '@/components/ModalHeader';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { DiscardSheet } from '@/components/sheet/DiscardSheet';
import { useContextDraft } from '@/hooks/useContextDraft';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useTaskStore } from '@/state/AppContext';

import { ContextRow } from './ContextRow';

export function ContextListScreen(): ReactElement {
  const { t } = useTranslation();
  const contexts = useTaskStore((state) => state.contexts);
  const draft = useContextDraft();
  const guard = useDraftGuard(draft.isDirty);

  return (
    <Screen header={<ModalHeader title={t('contexts.title')} />}>
      <CharacterCard
        character="bag"
        tone="plain"
        title={t('contexts.introTitle')}
        message={t('contexts.introMessage')}
      />
      <NewContextField draft={draft} />
      {contexts.length > 0 && (
        <RowGroup>
          {contexts.map((context) => (
            <ContextRow key={context.id} context={context} />
          ))}
        </RowGroup>
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
