import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/dimensions';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface AddItemRowProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function AddItemRow({
  label,
  accessibilityLabel = label,
  onPress,
}: AddItemRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Icon name="add-circle" size={26} color="brand" />
      <AppText variant="rowTitle" color="brand" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
  },
  label: { flex: 1 },
});
