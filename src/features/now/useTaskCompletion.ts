import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countDoneBites, isTaskOpen, type Task } from '@/domain/task';
import { useTaskAction } from '@/hooks/useTaskAction';
import { playSuccessHaptic } from '@/services/haptics';
import { useUiStore } from '@/state/AppContext';
import { durations } from '@/theme/motion';

interface TaskCompletion {
  /** The completed task whose card is lifting away. */
  exitingTask: Task | undefined;
  /** The Elephant of which the user last completed a bite. */
  lastBiteTaskId: string | undefined;
  /** Completes the next bite of an Elephant, or the whole of any other task. */
  completeNextStep: (task: Task) => void;
}

export function useTaskCompletion(rankedTasks: readonly Task[]): TaskCompletion {
  const { t } = useTranslation();
  const runTaskAction = useTaskAction();
  const selectTask = useUiStore((state) => state.selectTask);
  const [completingTask, setCompletingTask] = useState<Task>();
  const [lastBiteTaskId, setLastBiteTaskId] = useState<string>();
  const hasLeftQueue =
    completingTask !== undefined && !rankedTasks.some(({ id }) => id === completingTask.id);

  useEffect(() => {
    if (!hasLeftQueue) return undefined;
    const timeoutId = setTimeout(() => setCompletingTask(undefined), durations.completion);
    return () => clearTimeout(timeoutId);
  }, [hasLeftQueue, completingTask]);

  function completeNextStep(task: Task): void {
    runTaskAction(
      async (actions) => {
        // Both are set before the write, so that the card stays mounted when the queue changes.
        setCompletingTask(task);
        selectTask(task.id);
        const completeStep = task.type === 'elephant' ? actions.completeBite : actions.completeTask;
        const result = await completeStep(task.id);
        if (result.status !== 'saved' || isTaskOpen(result.task)) setCompletingTask(undefined);
        return result;
      },
      {
        getMessage: (savedTask) =>
          isTaskOpen(savedTask)
            ? t('now.biteDone', { done: countDoneBites(savedTask), total: savedTask.bites.length })
            : t(task.type === 'frog' ? 'now.frog.completed' : 'task.completed'),
        onSaved: (savedTask) => {
          playSuccessHaptic();
          setLastBiteTaskId(isTaskOpen(savedTask) ? savedTask.id : undefined);
        },
      },
    );
  }

  return {
    exitingTask: hasLeftQueue ? completingTask : undefined,
    lastBiteTaskId,
    completeNextStep,
  };
}
