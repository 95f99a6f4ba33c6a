import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import type { CharacterName } from './art/Character';
import { Scene } from './art/Scene';

const MIN_SCENE_HEIGHT = 104;

interface SceneCardProps {
  character: CharacterName;
  tone: Tone;
  /** Without it, the scene takes the remaining height. */
  sceneHeight?: number;
  children: ReactNode;
}

/** A card in the style of Now. */
export function SceneCard({
  character,
  tone,
  sceneHeight,
  children,
}: SceneCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, sceneHeight === undefined && styles.growing]}>
      <Scene
        character={character}
        tone={tone}
        style={[styles.growing, { minHeight: sceneHeight ?? MIN_SCENE_HEIGHT }]}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getOutlinedSurface(colors, radius.hero), overflow: 'hidden' },
  growing: { flexGrow: 1 },
  content: { gap: 10, padding: spacing.lg },
}));
