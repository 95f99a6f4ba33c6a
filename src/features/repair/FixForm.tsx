import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { CharacterCard } from '@/components/CharacterCard';
import { ModalHeader } from '@/components/ModalHeader';
import { Screen } from '@/components/Screen';
import { DiscardSheet } from '@/components/sheet/DiscardSheet';
import { getRepairFixInput, validateRepairFix, type RepairFixKind } from '@/domain/repair';
import type { Task } from '@/domain/task';
import { getFirstError } from '@/domain/validation';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskForm } from '@/hooks/useTaskForm';
import { playSuccessHaptic } from '@/services/haptics';

import { FIX_APPEARANCE } from './fixAppearance';
import { FixFields } from './FixFields';
import { FixPreview } from './FixPreview';

export function FixForm({ task, kind }: { task: Task; kind: RepairFixKind }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const runTaskAction = useTaskAction();
  // The form keeps the version that it opened with, so that it does not change while it closes.
  const [original] = useState(task);
  const [baseInput] = useState(() => getRepairFixInput(task, kind, now));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const form = useTaskForm(baseInput);
  const guard = useDraftGuard(form.isDirty);
  const fix = { kind, input: form.input };
  const errors = validateRepairFix(original, fix, now);
  const { character, tone } = FIX_APPEARANCE[kind];

  function applyFix(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    runTaskAction((actions) => actions.repairTask(task.id, fix), {
      getMessage: () => t('repair.applied'),
      onSaved: () => {
        playSuccessHaptic();
        guard.leaveScreen();
      },
    });
  }

  return (
    <Screen
      header={<ModalHeader title={t(`repair.fixes.${kind}`)} />}
      footer={<Button label={t('repair.confirm')} onPress={applyFix} />}
    >
      <CharacterCard
        character={character}
        tone={tone}
        title={task.title}
        message={t(`repair.prompts.${kind}`)}
      />
      <FixFields kind={kind} original={original} form={form} errors={hasSubmitted ? errors : {}} />
      {!getFirstError(errors) && <FixPreview original={original} input={form.input} />}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
