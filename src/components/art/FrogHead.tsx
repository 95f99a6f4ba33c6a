import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Cheeks, Eyes, INK_COLOR, Stroke } from './faceParts';

export const FROG_SKIN_COLOR = '#5FBF77';

const EXPRESSIONS = {
  awake: (
    <G>
      <Circle cx={67} cy={54} r={15} fill="#FFFFFF" />
      <Circle cx={133} cy={54} r={15} fill="#FFFFFF" />
      <Eyes offsetX={31} y={55} radius={8} />
      <Stroke d="M76 94q24 20 48 0" />
    </G>
  ),
  asleep: (
    <G>
      <Stroke d="M57 55q10 10 20 0M123 55q10 10 20 0M88 97q12 9 24 0" />
      <Stroke d="M164 34h11l-11 13h11M181 10h14l-14 16h14" color="#8199DA" width={3.5} />
    </G>
  ),
  happy: (
    <G>
      <Stroke d="M57 58q10-13 20 0M123 58q10-13 20 0" />
      <Path
        d="M78 92h44q-2 24-22 24t-22-24z"
        fill={INK_COLOR}
        stroke={INK_COLOR}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="M88 111q12-11 24 0-5 5-12 5t-12-5z" fill="#FF8F86" />
    </G>
  ),
};

export type FrogExpression = keyof typeof EXPRESSIONS;

export function FrogHead({ expression }: { expression: FrogExpression }): ReactElement {
  return (
    <G>
      <Circle cx={67} cy={55} r={23} fill={FROG_SKIN_COLOR} />
      <Circle cx={133} cy={55} r={23} fill={FROG_SKIN_COLOR} />
      <Path
        d="M100 52c40 0 66 17 66 43 0 25-28 37-66 37s-66-12-66-37c0-26 26-43 66-43z"
        fill={FROG_SKIN_COLOR}
      />
      <Cheeks offsetX={44} y={97} color="#FFAFA0" />
      <Circle cx={94} cy={80} r={1.8} fill="#2E7D4C" />
      <Circle cx={106} cy={80} r={1.8} fill="#2E7D4C" />
      {EXPRESSIONS[expression]}
    </G>
  );
}
