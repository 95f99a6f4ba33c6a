import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { Task } from '@/domain/task';
import { useTaskAction } from '@/hooks/useTaskAction';

export function DeleteTaskButton({
  task,
  onDeleted,
}: {
  task: Task;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const runTaskAction = useTaskAction();
  return (
    <DeleteButton
      label={t('editor.delete.action')}
      question={t('editor.delete.title')}
      consequence={t('editor.delete.message', { title: task.title })}
      onConfirm={() =>
        runTaskAction((actions) => actions.deleteTask(task.id), {
          getMessage: () => t('editor.delete.done'),
          onSaved: onDeleted,
        })
      }
    />
  );
}
