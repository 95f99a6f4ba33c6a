import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  maxLineCount?: number;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  maxLineCount,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.content}>
        <Icon name={icon} color={tone} />
        <View style={styles.text} aria-live="polite">
          {title && <AppText variant="rowTitle">{title}</AppText>}
          <AppText
            variant="detail"
            color={title ? 'textSecondary' : tone}
            numberOfLines={maxLineCount}
          >
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="surface" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
