import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Cheeks, Eyes, Stroke } from './faceParts';

export function ElephantHead(): ReactElement {
  return (
    <G>
      <Path
        d="M66 48C40 26 6 42 8 80c2 32 26 50 58 36zM134 48c26-22 60-6 58 32-2 32-26 50-58 36z"
        fill="#8199DA"
      />
      <Path
        d="M60 60C42 45 21 56 22 80c1 20 17 32 38 24zM140 60c18-15 39-4 38 20-1 20-17 32-38 24z"
        fill="#F6C4CC"
      />
      <Ellipse cx={100} cy={82} rx={51} ry={48} fill="#A3B7EC" />
      <Stroke d="M95 35q-2-7-7-9M102 35q1-8 6-11" color="#A3B7EC" />
      <Stroke d="M100 100v26q0 22 19 21 12-1 14-13" color="#A3B7EC" width={21} />
      <Stroke d="M93 103q7 3 14 0M94 113q6 3 12 0" color="#8199DA" width={2.5} />
      <Eyes offsetX={21} y={79} radius={6} />
      <Cheeks offsetX={32} y={96} color="#F6B6C2" />
    </G>
  );
}
