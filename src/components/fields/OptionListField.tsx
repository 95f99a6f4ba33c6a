import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import type { OptionInput } from '@/domain/taskInput';
import { TASK_LIMITS, type TaskErrorCode } from '@/domain/validation';
import { useDependencies } from '@/state/AppContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/dimensions';

import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { IconButton } from '../IconButton';
import { RadioMark } from '../RadioMark';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { AddItemRow } from './AddItemRow';
import { FieldError } from './FieldError';

interface OptionListFieldProps {
  options: OptionInput[];
  error?: TaskErrorCode;
  onChange: (options: OptionInput[]) => void;
}

export function OptionListField({ options, error, onChange }: OptionListFieldProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  const [focusedOptionId, setFocusedOptionId] = useState<string>();
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function focusNextOption(index: number): void {
    const nextInput = inputsRef.current[index + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  function changeLabel(index: number, label: string): void {
    onChange(
      options.map((option, position) => (position === index ? { ...option, label } : option)),
    );
  }

  function addOption(): void {
    const id = createId();
    setFocusedOptionId(id);
    onChange([...options, { id, label: '', isDefault: options.length === 0 }]);
  }

  return (
    <Section title={t('editor.options')}>
      <RowGroup hasError={error !== undefined}>
        {options.map(({ id, label, isDefault }, index) => (
          <View key={id} style={styles.row}>
            <Touchable
              role="radio"
              aria-label={t('editor.defaultOption', { position: index + 1 })}
              isSelected={isDefault}
              onPress={() =>
                onChange(options.map((option) => ({ ...option, isDefault: option.id === id })))
              }
              style={styles.radio}
            >
              <RadioMark isSelected={isDefault} />
            </Touchable>
            <AppTextInput
              label={t('editor.option', { position: index + 1 })}
              variant="rowTitle"
              value={label}
              onChangeText={(text) => changeLabel(index, text)}
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              autoFocus={id === focusedOptionId}
              multiline
              returnKeyType={index < options.length - 1 ? 'next' : 'done'}
              submitBehavior="submit"
              onSubmitEditing={() => focusNextOption(index)}
              style={styles.input}
            />
            {isDefault && (
              <AppText variant="label" color="orange" maxFontSizeMultiplier={1} aria-hidden>
                {t('task.defaultOption')}
              </AppText>
            )}
            <IconButton
              icon="close"
              variant="plain"
              label={t('editor.removeOption', { position: index + 1 })}
              onPress={() => onChange(options.filter((option) => option.id !== id))}
            />
          </View>
        ))}
        {options.length < TASK_LIMITS.maxOptionCount && (
          <AddItemRow label={t('editor.addOption')} onPress={addOption} />
        )}
      </RowGroup>
      <FieldError code={error} />
      <AppText variant="detail" color="textSecondary">
        {t('editor.optionsHint')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  radio: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  input: { flex: 1, marginHorizontal: spacing.xs },
});
