import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

interface TileProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function Tile({ tone, size, children }: TileProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
