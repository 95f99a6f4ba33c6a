import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ElephantHead } from './ElephantHead';

const TOENAIL_X_POSITIONS = [64, 73, 82, 118, 127, 136];

export function Elephant(): ReactElement {
  return (
    <G>
      <Path d="M58 112h84c12 20 14 44 6 62H52c-8-18-6-42 6-62z" fill="#7189CD" />
      <Rect x={56} y={136} width={34} height={50} rx={14} fill="#8199DA" />
      <Rect x={110} y={136} width={34} height={50} rx={14} fill="#8199DA" />
      {TOENAIL_X_POSITIONS.map((x) => (
        <Circle key={x} cx={x} cy={179} r={3.2} fill="#EEF2FD" />
      ))}
      <ElephantHead />
    </G>
  );
}
