import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, radius, spacing } from '@/theme/dimensions';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'outline' | 'surface' | 'danger' | 'text';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const DISABLED_COLORS: ButtonColors = { content: 'textSecondary', fill: 'surfaceSunken' };

const VARIANTS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onBrand', fill: 'brand' },
  secondary: { content: 'textPrimary', fill: 'surfaceSunken' },
  tonal: { content: 'brand', fill: 'brandTint' },
  outline: { content: 'textPrimary', fill: 'surface', border: 'outline' },
  surface: { content: 'textPrimary', fill: 'surface' },
  danger: { content: 'danger', fill: 'dangerTint' },
  text: { content: 'textSecondary' },
};

// Two large buttons share a row on Now, where a larger scale would break words.
const LARGE_MAX_FONT_SCALE = 1.4;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when `label` is ambiguous by itself. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** `wide` is a large button that takes the width of its content. */
  size?: 'large' | 'wide' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill, border } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const isLarge = size !== 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: OUTLINE_WIDTH },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={isLarge ? 22 : 17} />}
      <AppText
        variant={isLarge ? 'button' : 'label'}
        color={content}
        isCentered
        maxFontSizeMultiplier={isLarge ? LARGE_MAX_FONT_SCALE : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.md },
  wide: { minHeight: 56, paddingHorizontal: spacing.xxl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
