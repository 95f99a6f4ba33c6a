import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cheeks, Eyes, Stroke } from './faceParts';

export function Bag(): ReactElement {
  return (
    <G>
      <Rect
        x={58}
        y={52}
        width={44}
        height={50}
        rx={9}
        fill="#FFD158"
        transform="rotate(-12 80 76)"
      />
      <Circle cx={124} cy={80} r={21} fill="#FF9F3F" />
      <Stroke d="M70 92C66 18 134 18 130 92" color="#A9773F" width={7} />
      <Path d="M46 84h108q8 0 9 8l7 72q2 20-18 20H48q-20 0-18-20l7-72q1-8 9-8z" fill="#E8BF86" />
      <Circle cx={70} cy={98} r={4.5} fill="#A9773F" />
      <Circle cx={130} cy={98} r={4.5} fill="#A9773F" />
      <Eyes offsetX={22} y={134} radius={6} />
      <Cheeks offsetX={40} y={149} color="#F5A083" />
      <Stroke d="M89 149q11 11 22 0" />
    </G>
  );
}
