import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Bag } from './Bag';
import { Elephant } from './Elephant';
import { Frog } from './Frog';
import { Orange } from './Orange';
import { StickyNote } from './StickyNote';
import { Toolbox } from './Toolbox';

const CHARACTERS = {
  plain: <StickyNote />,
  frog: <Frog expression="awake" />,
  frogAsleep: <Frog expression="asleep" />,
  frogHappy: <Frog expression="happy" />,
  elephant: <Elephant />,
  orange: <Orange />,
  bag: <Bag />,
  toolbox: <Toolbox />,
};

export type CharacterName = keyof typeof CHARACTERS;

export function Character({ name, size }: { name: CharacterName; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      {CHARACTERS[name]}
    </Svg>
  );
}
