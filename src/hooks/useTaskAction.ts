import { useTranslation } from 'react-i18next';

import type { Task } from '@/domain/task';
import { getFirstError } from '@/domain/validation';
import { openPaywall } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { useStores } from '@/state/AppContext';
import type { ActionResult } from '@/state/tasks/actionResult';
import type { UserActions } from '@/state/tasks/userActions';

import { useErrorMessage } from './useErrorMessage';

interface TaskActionOptions {
  /** The text of the success toast, which also names the task and offers Undo. */
  getMessage?: (task: Task) => string;
  onSaved?: (task: Task) => void;
}

type RunTaskAction = (
  action: (actions: UserActions) => Promise<ActionResult>,
  options?: TaskActionOptions,
) => void;

/**
 * Returns the function through which screens change tasks. It ignores the second tap of a double
 * tap, and presents the result: a toast with Undo, an error, or the paywall.
 */
export function useTaskAction(): RunTaskAction {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { tasks, ui } = useStores();

  function presentResult(result: ActionResult, { getMessage, onSaved }: TaskActionOptions): void {
    if (result.status === 'locked') {
      openPaywall();
    } else if (result.status === 'saved') {
      const { task, previous } = result;
      if (ui.getState().selectedTaskId !== task.id) ui.getState().selectTask(null);
      onSaved?.(task);
      if (!getMessage) return;
      const action = previous
        ? { label: t('common.undo'), onPress: () => undoAction(previous) }
        : undefined;
      showToast({ kind: 'success', message: getMessage(task), detail: task.title, action });
    } else {
      const errorCode = result.status === 'invalid' ? getFirstError(result.errors) : result.status;
      showToast({ kind: 'error', message: getErrorMessage(errorCode ?? 'failed') });
    }
  }

  function undoAction(previous: Task): void {
    const onSaved = (task: Task): void => ui.getState().selectTask(task.id);
    void tasks
      .getState()
      .revertTask(previous)
      .then((result) => presentResult(result, { onSaved }));
  }

  return (action, options = {}) =>
    ui.getState().runThrottled(async () => presentResult(await action(tasks.getState()), options));
}
