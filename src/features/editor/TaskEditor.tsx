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
import { useContextDraft } from '@/hooks/useContextDraft';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useNow } from '@/hooks/useNow';
import { useSavedMessage } from '@/hooks/useSavedMessage';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskForm } from '@/hooks/useTaskForm';
import type { ActionResult } from '@/state/tasks/actionResult';
import type { UserActions } from '@/state/tasks/userActions';

import { ClosedTaskDetails } from './ClosedTaskDetails';
import { DeleteTaskButton } from './DeleteTaskButton';
import { FinishTaskButton } from './FinishTaskButton';
import { LockedBanner } from './LockedBanner';
import { PlanFields } from './PlanFields';
import { StatusBanner } from './StatusBanner';
import { TitleFields } from './TitleFields';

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
  const contextDraft = useContextDraft(({ id }) => form.updateInput({ contextId: id }));
  const isDirty = form.isDirty || contextDraft.isDirty;
  const guard = useDraftGuard(isDirty);
  const [submitCount, setSubmitCount] = useState(0);
  const errors = submitCount > 0 ? validateTaskInput(form.input, { now, original }) : {};

  async function submitForm(actions: UserActions): Promise<ActionResult> {
    Keyboard.dismiss();
    const contextResult = contextDraft.isDirty ? await contextDraft.saveDraft() : null;
    setSubmitCount(submitCount + 1);
    if (contextResult?.status === 'failed') return contextResult;
    if (contextResult?.status === 'invalid') {
      return { status: 'invalid', errors: { contextId: contextResult.error } };
    }
    const input = { ...form.input, contextId: contextResult?.context.id ?? form.input.contextId };
    return original ? actions.editTask(original, input) : actions.addTask(input);
  }

  function describeSave(task: Task): string {
    if (original && task.status !== original.status) return t('task.completed');
    return getSavedMessage(t(original ? 'editor.saved' : 'editor.added'), task);
  }

  function saveTask(): void {
    runTaskAction(submitForm, {
      getMessage: describeSave,
      onSaved: guard.leaveScreen,
    });
  }

  return (
    <Screen
      submitCount={submitCount}
      header={
        <ModalHeader title={t(original ? 'editor.editTask' : 'editor.newTask')}>
          <Button size="small" label={t('common.save')} onPress={saveTask} />
        </ModalHeader>
      }
    >
      <LockedBanner />
      {original && <StatusBanner task={original} />}
      <TitleFields form={form} errors={errors} autoFocus={original === null} />
      {original && !isTaskOpen(original) ? (
        <ClosedTaskDetails task={original} hasDraft={isDirty} />
      ) : (
        <PlanFields contextDraft={contextDraft} form={form} errors={errors} original={original} />
      )}
      {original && isTaskOpen(original) && (
        <FinishTaskButton
          task={original}
          type={form.input.type}
          submitDraft={isDirty ? submitForm : null}
          onFinished={guard.leaveScreen}
        />
      )}
      {original && <DeleteTaskButton task={original} onDeleted={guard.leaveScreen} />}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
