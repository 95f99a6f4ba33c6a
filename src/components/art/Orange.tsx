import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Cheeks, Eyes, Stroke } from './faceParts';

export function Orange(): ReactElement {
  return (
    <G fill="#F4862A">
      <Circle cx={100} cy={120} r={66} />
      <Path d="M100 54a66 66 0 0 0-56 101c34 26 112 4 114-66a66 66 0 0 0-58-35z" fill="#FF9F3F" />
      <Stroke d="M54 98q7-18 24-26" color="#FFC98C" width={6} />
      <Stroke d="M100 58q-1-14-7-22" color="#7A5230" width={6} />
      <Path d="M100 48c4-24 28-32 50-24-4 24-28 34-50 24z" fill="#45A563" />
      <Stroke d="M106 45q16-11 32-15" color="#8AD69C" width={2.5} />
      <Eyes offsetX={21} y={116} radius={6.5} />
      <Cheeks offsetX={37} y={132} color="#F9705A" />
      <Stroke d="M89 133q11 11 22 0" />
      <Circle cx={132} cy={84} r={2} />
      <Circle cx={141} cy={93} r={2} />
      <Circle cx={130} cy={95} r={2} />
    </G>
  );
}
