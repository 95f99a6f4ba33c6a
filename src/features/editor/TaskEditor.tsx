import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ModalHeader } from '@/components/ModalHeader';
import { Screen } from '@/components/Screen';
import { DiscardSheet } from '@/components/sheet/DiscardSheet';
import { isTaskOpen, type Task } from '@/domain/task';
import type { TaskInput } from '@/domain/taskInput';
import { validateTaskInput } from '@/domain/validation';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskForm } from '@/hooks/useTaskForm';
import type { ActionResult } from '@/state/tasks/actionResult';
import type { UserActions } from '@/state/tasks/userActions';

import { ClosedTaskDetails } from './ClosedTaskDetails';
import { DeleteTaskButton } from './DeleteTaskButton';
import { FinishTaskButton } from './FinishTaskButton';
import { PlanFields } from './PlanFields';
import { StatusBanner } from './StatusBanner';
import { TitleFields } from './TitleFields';
import { useSavedMessage } from './useSavedMessage';

interface TaskEditorProps {
  /** Null for a new task. */
  original: Task | null;
  baseInput: TaskInput;
}

export function TaskEditor({ original, baseInput }: TaskEditorProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const runTaskAction = useTaskAction();
  const getSavedMessage = useSavedMessage();
  const form = useTaskForm(baseInput);
  const guard = useDraftGuard(form.isDirty);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = hasSubmitted ? validateTaskInput(form.input, { now, original }) : {};

  function submitForm(actions: UserActions): Promise<ActionResult> {
    Keyboard.dismiss();
    setHasSubmitted(true);
    return original ? actions.editTask(original, form.input) : actions.addTask(form.input);
  }

  function saveTask(): void {
    runTaskAction(submitForm, {
      getMessage: (task) => getSavedMessage(t(original ? 'editor.saved' : 'editor.added'), task),
      onSaved: guard.leaveScreen,
    });
  }

  return (
    <Screen
      header={
        <ModalHeader title={t(original ? 'editor.editTask' : 'editor.newTask')}>
          <Button size="small" label={t('common.save')} onPress={saveTask} />
        </ModalHeader>
      }
    >
      {original && <StatusBanner task={original} />}
      <TitleFields form={form} errors={errors} autoFocus={original === null} />
      {original && !isTaskOpen(original) ? (
        <ClosedTaskDetails task={original} hasDraft={form.isDirty} />
      ) : (
        <PlanFields form={form} errors={errors} original={original} />
      )}
      {original && isTaskOpen(original) && (
        <FinishTaskButton
          task={original}
          type={form.input.type}
          submitDraft={form.isDirty ? submitForm : null}
          onFinished={guard.leaveScreen}
        />
      )}
      {original && <DeleteTaskButton task={original} onDeleted={guard.leaveScreen} />}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
