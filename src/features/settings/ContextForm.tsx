import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { TextField } from '@/components/fields/TextField';
import { ModalHeader } from '@/components/ModalHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DiscardSheet } from '@/components/sheet/DiscardSheet';
import type { TaskContext } from '@/domain/context';
import { useContextAction } from '@/hooks/useContextAction';
import { useDraftGuard } from '@/hooks/useDraftGuard';

import { ColourPicker } from './ColourPicker';
import { useOpenTaskCount } from './useOpenTaskCount';

export function ContextForm({ original }: { original: TaskContext }): ReactElement {
  const { t } = useTranslation();
  const { error, clearError, runContextAction } = useContextAction();
  const [name, setName] = useState(original.name);
  const [colour, setColour] = useState(original.colour);
  const taskCount = useOpenTaskCount(original.id);
  const guard = useDraftGuard(name !== original.name || colour !== original.colour);

  function saveContext(): void {
    runContextAction(
      (actions) => actions.updateContext({ ...original, name, colour }),
      guard.leaveScreen,
    );
  }

  return (
    <Screen
      header={
        <ModalHeader title={t('contexts.editContext')}>
          <Button size="small" label={t('common.save')} onPress={saveContext} />
        </ModalHeader>
      }
    >
      <Section title={t('contexts.name')}>
        <TextField
          label={t('contexts.name')}
          value={name}
          onChangeText={(text) => {
            setName(text);
            clearError();
          }}
          error={error}
          returnKeyType="done"
        />
      </Section>
      <Section title={t('contexts.colour')}>
        <ColourPicker value={colour} onChange={setColour} />
      </Section>
      <DeleteButton
        label={t('contexts.delete.action')}
        question={t('contexts.delete.title', { name: original.name })}
        consequence={
          taskCount === 0
            ? t('contexts.delete.unused')
            : t('contexts.delete.affected', { count: taskCount })
        }
        onConfirm={() =>
          runContextAction((actions) => actions.deleteContext(original), guard.leaveScreen)
        }
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
