import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/dimensions';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableRole } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  value?: string;
  /** Rendered after `value`, and wraps with it. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: TouchableRole;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  detail,
  detailColor = 'textSecondary',
  value,
  badge,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  role,
  isSelected,
  accessibilityLabel = [title, value, detail].filter(Boolean).join(', '),
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleAndDetail}>
          <AppText variant="rowTitle">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="detail" color={detailColor}>
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {value}
          </AppText>
        )}
        {badge}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // The value wraps below the title when the two do not fit on one line.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // With flexShrink as well, Yoga would give this a basis of 0 and never wrap the value.
  titleAndDetail: { flexGrow: 1, maxWidth: '100%' },
});
