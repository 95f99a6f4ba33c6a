import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ModalHeader } from '@/components/ModalHeader';
import { Screen } from '@/components/Screen';
import { DiscardSheet } from '@/components/sheet/DiscardSheet';
import { getRepairFixInput, validateRepairFix, type RepairFixKind } from '@/domain/repair';
import type { Task } from '@/domain/task';
import { getFirstError } from '@/domain/validation';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useNow } from '@/hooks/useNow';
import { useSavedMessage } from '@/hooks/useSavedMessage';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskForm } from '@/hooks/useTaskForm';
import { playSuccessHaptic } from '@/services/haptics';

import { FixFields } from './FixFields';
import { FixHeading } from './FixHeading';
import { FixPreview } from './FixPreview';

export function FixForm({ task, kind }: { task: Task; kind: RepairFixKind }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const runTaskAction = useTaskAction();
  const getSavedMessage = useSavedMessage();
  // The form keeps the version that it opened with, so that it does not change while it closes.
  const [original] = useState(task);
  const [baseInput] = useState(() => getRepairFixInput(task, kind, now));
  const [submitCount, setSubmitCount] = useState(0);
  const form = useTaskForm(baseInput);
  const guard = useDraftGuard(form.isDirty);
  const fix = { kind, input: form.input };
  const errors = validateRepairFix(original, fix, now);
  // Above the keyboard there is room for the button only.
  const hasPreview = !useKeyboardState((state) => state.isVisible) && !getFirstError(errors);

  function applyFix(): void {
    Keyboard.dismiss();
    setSubmitCount(submitCount + 1);
    runTaskAction((actions) => actions.repairTask(task.id, fix), {
      getMessage: (savedTask) => getSavedMessage(t('repair.applied'), savedTask),
      onSaved: () => {
        playSuccessHaptic();
        guard.leaveScreen();
      },
    });
  }

  return (
    <Screen
      submitCount={submitCount}
      header={<ModalHeader title={t(`repair.fixes.${kind}`)} />}
      footer={
        <>
          {hasPreview && <FixPreview original={original} input={form.input} />}
          <Button label={t('repair.confirm')} onPress={applyFix} />
        </>
      }
    >
      <FixHeading kind={kind} title={task.title} type={form.input.type} />
      <FixFields
        kind={kind}
        original={original}
        form={form}
        errors={submitCount > 0 ? errors : {}}
      />

      <DiscardSheet guard={guard} />
    </Screen>
  );
}
