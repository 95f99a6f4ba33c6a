import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/useTheme';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selected]} />;
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
  },
  selected: { borderWidth: 7, borderColor: colors.brand },
}));
