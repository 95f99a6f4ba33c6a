import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dotColor?: string;
}

/** A read-only pill. */
export function Tag({ label, tone, icon, dotColor }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'surfaceSunken'] },
      ]}
    >
      {icon && <Icon name={icon} size={15} color={tone} />}
      {dotColor && <ColorDot color={dotColor} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
