import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import type { ErrorCode } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme/dimensions';

import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: ErrorCode;
  leading?: ReactNode;
  unit?: string;
  /** A control at the right edge of the frame. */
  trailing?: ReactNode;
}

/** A framed single-line input with its error below. */
export function TextField({
  error,
  leading,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldFrame isFocused={isFocused} hasError={error !== undefined}>
        <View style={styles.row}>
          {leading}
          <AppTextInput
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          {unit && <AppText color="textSecondary">{unit}</AppText>}
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
      </FieldFrame>
      <FieldError code={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  input: { flex: 1 },
  trailing: { marginRight: -spacing.lg },
});
