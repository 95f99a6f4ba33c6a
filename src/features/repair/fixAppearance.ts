import type { IconTileProps } from '@/components/IconTile';
import type { RepairFixKind } from '@/domain/repair';

export const FIX_APPEARANCE: Record<RepairFixKind, IconTileProps> = {
  deadline: { icon: 'flag', tone: 'orange' },
  bites: { icon: 'cut', tone: 'elephant' },
  type: { icon: 'swap-horizontal', tone: 'frog' },
  estimate: { icon: 'contract', tone: 'plain' },
};
