import type { ReactElement } from 'react';

import type { TaskType } from '@/domain/task';

import { TypeIcon } from './art/TypeIcon';
import { Tile } from './Tile';

export function TypeTile({ type }: { type: TaskType }): ReactElement {
  return (
    <Tile tone={type} size={44}>
      <TypeIcon type={type} size={34} />
    </Tile>
  );
}
