import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Stroke } from './faceParts';
import { FROG_SKIN_COLOR, FrogHead, type FrogExpression } from './FrogHead';

export function Frog({ expression }: { expression: FrogExpression }): ReactElement {
  const isSitting = expression !== 'happy';
  return (
    <G>
      {isSitting && (
        <Path
          d="M100 160c52 0 94 9 94 21 0 9-26 16-62 18l-14-11-4 12h-14c-52 0-94-8-94-19 0-12 42-21 94-21z"
          fill="#2F8A57"
        />
      )}
      <G fill="#45A563">
        <Ellipse cx={50} cy={156} rx={19} ry={26} transform="rotate(-28 50 156)" />
        <Ellipse cx={150} cy={156} rx={19} ry={26} transform="rotate(28 150 156)" />
        <Ellipse cx={42} cy={179} rx={20} ry={7} />
        <Ellipse cx={158} cy={179} rx={20} ry={7} />
      </G>
      <Path d="M60 118h80c8 18 8 62-40 62s-48-44-40-62z" fill="#54B46D" />
      <Ellipse cx={100} cy={156} rx={24} ry={21} fill="#EAF7CF" />
      {isSitting ? (
        <G fill={FROG_SKIN_COLOR}>
          <Stroke d="M70 142l6 34M130 142l-6 34" color={FROG_SKIN_COLOR} width={14} />
          <Ellipse cx={75} cy={180} rx={13} ry={6.5} />
          <Ellipse cx={125} cy={180} rx={13} ry={6.5} />
        </G>
      ) : (
        <Stroke d="M64 138Q34 136 20 112M136 138q30-2 44-26" color={FROG_SKIN_COLOR} width={14} />
      )}
      <FrogHead expression={expression} />
    </G>
  );
}
