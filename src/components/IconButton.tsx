import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, radius } from '@/theme/dimensions';
import { getOutlinedSurface } from '@/theme/surfaces';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isOutlined = variant === 'outline';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outline]}
    >
      <Icon
        name={icon}
        size={isOutlined ? 22 : 20}
        color={isOutlined ? 'textPrimary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: getOutlinedSurface(colors, radius.pill),
}));
