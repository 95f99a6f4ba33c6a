import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE_WIDTH, radius } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

interface RowGroupProps {
  hasError?: boolean;
  children: ReactNode;
}

/** An outlined card with a divider between its children. */
export function RowGroup({ hasError, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.group, hasError && styles.error]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { ...getOutlinedSurface(colors, radius.card), overflow: 'hidden' },
  error: { borderColor: colors.danger },
  divider: { borderTopWidth: OUTLINE_WIDTH, borderTopColor: colors.outline },
}));
