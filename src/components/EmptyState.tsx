import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Character, type CharacterName } from './art/Character';

const MAX_ART_SIZE = 210;
const ART_TO_WINDOW_HEIGHT_RATIO = 0.25;

interface EmptyStateProps {
  character: CharacterName;
  tone: Tone;
  title: string;
  message: string;
  /** For a screen whose header leaves less room. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  character,
  tone,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  const fullSize = Math.min(
    MAX_ART_SIZE,
    useWindowDimensions().height * ART_TO_WINDOW_HEIGHT_RATIO,
  );
  const size = isCompact ? fullSize * 0.75 : fullSize;
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <View style={[styles.art, { width: size, height: size, backgroundColor }]}>
        <Character name={character} size={size * 0.78} />
      </View>
      <AppText variant={isCompact ? 'sheetTitle' : 'taskTitle'} role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  message: { maxWidth: 280 },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
});
