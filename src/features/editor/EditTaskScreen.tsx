import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getTaskInput } from '@/domain/taskInput';

import { TaskEditor } from './TaskEditor';
import { TaskLoader } from './TaskLoader';

export function EditTaskScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <TaskLoader
      key={taskId}
      taskId={taskId}
      renderTask={(task) => <TaskEditor original={task} baseInput={getTaskInput(task)} />}
    />
  );
}
