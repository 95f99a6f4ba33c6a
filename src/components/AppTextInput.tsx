import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/dimensions';
import { getMaxFontScale, typography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  variant?: TextVariant;
  /** The text scrolls once it is taller than this. */
  maxHeight?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A borderless input, at least one touch target high. Its container draws the frame. */
export function AppTextInput({
  label,
  variant = 'body',
  maxHeight,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  const paddingVertical = (MIN_TOUCH_SIZE - typography[variant].lineHeight) / 2;
  return (
    <View style={style}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textPlaceholder}
        scrollEnabled={maxHeight !== undefined}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={[
          styles.input,
          typography[variant],
          { color: colors.textPrimary, paddingVertical, maxHeight },
        ]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0 },
});
