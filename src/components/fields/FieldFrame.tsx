import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

interface FieldFrameProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldFrame({ isFocused, hasError, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.error]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { ...getOutlinedSurface(colors, radius.card), paddingHorizontal: spacing.lg },
  focused: { borderColor: colors.brand },
  error: { borderColor: colors.danger },
}));
