import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Cheeks, Eyes, Stroke } from './faceParts';

export function Toolbox(): ReactElement {
  return (
    <G>
      <G transform="rotate(-18 66 80)" fill="#A3B7EC">
        <Rect x={60} y={56} width={12} height={56} rx={5} />
        <Path d="M59 24a20 20 0 1 0 14 0v18H59z" />
      </G>
      <G transform="rotate(16 136 80)">
        <Rect x={133} y={64} width={7} height={46} fill="#A3B7EC" />
        <Rect x={126} y={28} width={21} height={44} rx={9} fill="#FFC53D" />
      </G>
      <Stroke d="M82 98V86q0-9 9-9h18q9 0 9 9v12" color="#B9533B" width={8} />
      <Rect x={30} y={98} width={140} height={86} rx={18} fill="#F08563" />
      <Rect x={24} y={92} width={152} height={30} rx={12} fill="#DC6B4B" />
      <Rect x={90} y={110} width={20} height={19} rx={6} fill="#FFD158" />
      <Eyes offsetX={23} y={147} radius={6} />
      <Cheeks offsetX={41} y={160} color="#FFB7A0" />
      <Stroke d="M90 158q10 10 20 0" />
    </G>
  );
}
