import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { NewContextField } from '@/components/fields/NewContextField';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import type { ContextDraft } from '@/hooks/useContextDraft';
import { useTaskStore } from '@/state/AppContext';

interface ContextFieldProps {
  value: string | null;
  draft: ContextDraft;
  onChange: (contextId: string | null) => void;
}

export function ContextField({ value, draft, onChange }: ContextFieldProps): ReactElement {
  const { t } = useTranslation();
  const contexts = useTaskStore((state) => state.contexts);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Section title={t('editor.context')}>
      <ChipGroup>
        <Chip
          label={t('common.anywhere')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {contexts.map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            dotColor={colour}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <IconButton
          icon={isAdding ? 'close' : 'add'}
          label={t(isAdding ? 'common.cancel' : 'contexts.addContext')}
          onPress={() => {
            draft.changeName('');
            setIsAdding(!isAdding);
          }}
        />
      </ChipGroup>
      {isAdding && <NewContextField draft={draft} autoFocus onSaved={() => setIsAdding(false)} />}
    </Section>
  );
}
