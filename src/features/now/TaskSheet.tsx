import type { ReactElement } from 'react';

import { DecideSheet } from '@/components/sheet/DecideSheet';
import type { Task } from '@/domain/task';

import { DelaySheet } from './DelaySheet';
import { ScoreSheet } from './ScoreSheet';

export interface TaskSheetRequest {
  kind: 'score' | 'delay' | 'decide';
  taskId: string;
}

interface TaskSheetProps {
  kind: TaskSheetRequest['kind'];
  task: Task;
  nextTask: Task | undefined;
  onClose: () => void;
}

export function TaskSheet({ kind, task, nextTask, onClose }: TaskSheetProps): ReactElement {
  switch (kind) {
    case 'score':
      return <ScoreSheet task={task} nextTask={nextTask} onClose={onClose} />;
    case 'delay':
      return <DelaySheet task={task} onClose={onClose} />;
    case 'decide':
      return <DecideSheet task={task} onClose={onClose} />;
  }
}
