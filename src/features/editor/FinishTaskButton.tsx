import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DecideSheet } from '@/components/sheet/DecideSheet';
import { isTaskOpen, type Task, type TaskType } from '@/domain/task';
import { useTaskAction } from '@/hooks/useTaskAction';
import { playSuccessHaptic } from '@/services/haptics';
import type { ActionResult } from '@/state/tasks/actionResult';
import type { UserActions } from '@/state/tasks/userActions';

interface FinishTaskButtonProps {
  task: Task;
  /** The type in the form, which the task has once the draft is saved. */
  type: TaskType;
  /** Saves the form. Null when it has no changes. */
  submitDraft: ((actions: UserActions) => Promise<ActionResult>) | null;
  onFinished: () => void;
}

/** Done, or Decide for an Orange. Either one saves the draft first. */
export function FinishTaskButton({
  task,
  type,
  submitDraft,
  onFinished,
}: FinishTaskButtonProps): ReactElement {
  const { t } = useTranslation();
  const runTaskAction = useTaskAction();
  const [isDeciding, setIsDeciding] = useState(false);

  function completeTask(): void {
    runTaskAction(
      async (actions) => {
        const draftResult = await submitDraft?.(actions);
        if (draftResult && (draftResult.status !== 'saved' || !isTaskOpen(draftResult.task))) {
          return draftResult;
        }
        return actions.completeTask(task.id);
      },
      {
        getMessage: () => t('task.completed'),
        onSaved: () => {
          playSuccessHaptic();
          onFinished();
        },
      },
    );
  }

  function startDeciding(): void {
    if (submitDraft) runTaskAction(submitDraft, { onSaved: () => setIsDeciding(true) });
    else setIsDeciding(true);
  }

  if (type !== 'orange') {
    return (
      <Button
        variant="tonal"
        icon="checkmark"
        label={t('editor.markDone')}
        onPress={completeTask}
      />
    );
  }
  return (
    <>
      <Button
        variant="tonal"
        icon="git-branch-outline"
        label={t('now.decide.action')}
        onPress={startDeciding}
      />
      {isDeciding && (
        <DecideSheet task={task} onClose={() => setIsDeciding(false)} onDecided={onFinished} />
      )}
    </>
  );
}
