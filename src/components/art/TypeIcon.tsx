import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { TaskType } from '@/domain/task';

import { ElephantHead } from './ElephantHead';
import { FrogHead } from './FrogHead';
import { Orange } from './Orange';
import { StickyNote } from './StickyNote';

const TYPE_ICONS: Record<TaskType, { viewBox: string; art: ReactElement }> = {
  plain: { viewBox: '16 28 168 168', art: <StickyNote /> },
  frog: { viewBox: '26 8 148 148', art: <FrogHead expression="awake" /> },
  elephant: { viewBox: '4 -6 192 192', art: <ElephantHead /> },
  orange: { viewBox: '12 16 176 176', art: <Orange /> },
};

export function TypeIcon({ type, size }: { type: TaskType; size: number }): ReactElement {
  const { viewBox, art } = TYPE_ICONS[type];
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      {art}
    </Svg>
  );
}
