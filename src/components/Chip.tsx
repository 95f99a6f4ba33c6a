import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, radius } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableRole } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: TouchableRole;
  isSelected?: boolean;
  dotColor?: string;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'radio',
  isSelected,
  dotColor,
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = isSelected ? 'onBrand' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor && <ColorDot color={isSelected ? colors.onBrand : dotColor} />}
      <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    ...getOutlinedSurface(colors, radius.pill),
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
