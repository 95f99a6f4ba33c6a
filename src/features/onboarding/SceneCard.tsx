import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CharacterName } from '@/components/art/Character';
import { Scene } from '@/components/art/Scene';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

interface SceneCardProps {
  character: CharacterName;
  tone: Tone;
  children: ReactNode;
}

/** A card in the style of Now, whose scene takes the remaining height. */
export function SceneCard({ character, tone, children }: SceneCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Scene character={character} tone={tone} style={styles.scene} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getOutlinedSurface(colors, radius.hero), flexGrow: 1, overflow: 'hidden' },
  scene: { flexGrow: 1, minHeight: 104 },
  content: { gap: 10, padding: spacing.lg },
}));
