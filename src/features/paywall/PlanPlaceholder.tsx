import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/dimensions';
import { createThemedStyles } from '@/theme/useTheme';

import { PLAN_OPTION_HEIGHT } from './PlanOption';

export function PlanPlaceholder(): ReactElement {
  const styles = useStyles();
  return <View style={styles.placeholder} />;
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    height: PLAN_OPTION_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceSunken,
  },
}));
