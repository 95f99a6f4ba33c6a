import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EMPTY_TASK_INPUT, getTaskCopyInput } from '@/domain/taskInput';

import { TaskEditor } from './TaskEditor';
import { TaskLoader } from './TaskLoader';

export function NewTaskScreen(): ReactElement {
  const params = useLocalSearchParams<{ copyOfTaskId?: string; availableFrom?: string }>();

  if (params.copyOfTaskId) {
    return (
      <TaskLoader
        taskId={params.copyOfTaskId}
        renderTask={(task) => <TaskEditor original={null} baseInput={getTaskCopyInput(task)} />}
      />
    );
  }
  const availableFrom = params.availableFrom ? Number(params.availableFrom) : null;
  return <TaskEditor original={null} baseInput={{ ...EMPTY_TASK_INPUT, availableFrom }} />;
}
