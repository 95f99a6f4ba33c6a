import type { ReactElement } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

export interface IconTileProps {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <Tile tone={tone} size={40}>
      <Icon name={icon} color={tone} />
    </Tile>
  );
}
