import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Character, type CharacterName } from './art/Character';

const ART_SIZES = { large: 210, medium: 160, small: 100 };

interface EmptyStateProps {
  character: CharacterName;
  tone: Tone;
  title: string;
  message: string;
  /** The size of the picture. A compact layout always uses `small`. */
  preferredSize?: keyof typeof ART_SIZES;
  children?: ReactNode;
}

export function EmptyState({
  character,
  tone,
  title,
  message,
  preferredSize = 'large',
  children,
}: EmptyStateProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isCompact = useIsCompactLayout();
  const size = ART_SIZES[isCompact ? 'small' : preferredSize];
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <View style={[styles.art, { width: size, height: size, backgroundColor }]}>
        <Character name={character} size={size * 0.78} />
      </View>
      <AppText
        variant={size === ART_SIZES.large ? 'taskTitle' : 'sheetTitle'}
        role="heading"
        isCentered
      >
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
