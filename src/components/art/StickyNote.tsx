import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Cheeks, Eyes, Stroke } from './faceParts';

export function StickyNote(): ReactElement {
  return (
    <G transform="rotate(-5 100 116)">
      <Path
        d="M58 50h84a22 22 0 0 1 22 22v74l-36 36H58a22 22 0 0 1-22-22V72a22 22 0 0 1 22-22z"
        fill="#FFD158"
      />
      <Path d="M164 146l-36 36v-22a14 14 0 0 1 14-14z" fill="#EBAA26" />
      <Rect
        x={74}
        y={39}
        width={52}
        height={21}
        rx={5}
        fill="#F29C8A"
        transform="rotate(4 100 50)"
      />
      <Eyes offsetX={21} y={106} radius={6.5} />
      <Cheeks offsetX={38} y={122} color="#FFA583" />
      <Stroke d="M86 126l10 10 19-17" />
    </G>
  );
}
