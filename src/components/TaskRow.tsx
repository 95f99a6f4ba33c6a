import type { ReactElement } from 'react';

import type { Task } from '@/domain/task';
import { openTaskEditor } from '@/services/navigation';

import { Row } from './Row';
import { TypeTile } from './TypeTile';

export function TaskRow({ task, detail }: { task: Task; detail: string }): ReactElement {
  return (
    <Row
      title={task.title}
      detail={detail}
      leading={<TypeTile type={task.type} />}
      onPress={() => openTaskEditor(task.id)}
    />
  );
}
