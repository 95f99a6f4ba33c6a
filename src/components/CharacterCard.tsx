import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Character, type CharacterName } from './art/Character';

interface CharacterCardProps {
  character: CharacterName;
  tone: Tone;
  title: string;
  message: string;
  size?: 'regular' | 'large';
}

export function CharacterCard({
  character,
  tone,
  title,
  message,
  size = 'regular',
}: CharacterCardProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Tint`];
  const isLarge = size === 'large';
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Character name={character} size={isLarge ? 100 : 76} />
      <View style={styles.text}>
        <AppText
          variant={isLarge ? 'sheetTitle' : 'rowTitle'}
          color={isLarge ? tone : 'textPrimary'}
        >
          {title}
        </AppText>
        <AppText
          variant={isLarge ? 'body' : 'detail'}
          color={isLarge ? 'textPrimary' : 'textSecondary'}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
});
