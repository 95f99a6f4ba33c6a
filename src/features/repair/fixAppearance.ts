import type { CharacterName } from '@/components/art/Character';
import type { IconTileProps } from '@/components/IconTile';
import type { RepairFixKind } from '@/domain/repair';

export const FIX_APPEARANCE: Record<RepairFixKind, IconTileProps & { character: CharacterName }> = {
  deadline: { icon: 'flag', tone: 'orange', character: 'toolbox' },
  bites: { icon: 'cut', tone: 'elephant', character: 'elephant' },
  type: { icon: 'swap-horizontal', tone: 'frog', character: 'frog' },
  estimate: { icon: 'contract', tone: 'plain', character: 'plain' },
};
