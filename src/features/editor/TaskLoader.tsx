import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseButton } from '@/components/CloseButton';
import { EmptyState } from '@/components/EmptyState';
import { LoadErrorState } from '@/components/LoadErrorState';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import type { Task } from '@/domain/task';

import { useStoredTask } from './useStoredTask';

interface TaskLoaderProps {
  taskId: string;
  renderTask: (task: Task) => ReactElement;
}

export function TaskLoader({ taskId, renderTask }: TaskLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: task, hasFailed, retryQuery } = useStoredTask(taskId);
  if (task) return renderTask(task);

  return (
    <Screen header={<CloseButton />}>
      {hasFailed && <LoadErrorState kind="database" onRetry={retryQuery} />}
      {task === null && (
        <EmptyState
          character="bag"
          tone="plain"
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
        />
      )}
      {task === undefined && !hasFailed && <LoadingIndicator />}
    </Screen>
  );
}
