import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { FieldError } from '@/components/fields/FieldError';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { spacing } from '@/theme/dimensions';

const MAX_NOTES_HEIGHT = 200;

export function TitleFields({
  form: { input, updateInput },
  errors,
  autoFocus,
}: TaskFieldProps & { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const sharedProps = {
    multiline: true,

    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };

  return (
    <>
      <FieldFrame isFocused={isFocused} hasError={(errors.title ?? errors.notes) !== undefined}>
        <AppTextInput
          {...sharedProps}
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
          variant="sheetTitle"
          value={input.title}
          onChangeText={(title) => updateInput({ title })}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.title}
        />
        <AppTextInput
          {...sharedProps}
          label={t('editor.notes')}
          value={input.notes}
          maxHeight={MAX_NOTES_HEIGHT}
          onChangeText={(notes) => updateInput({ notes })}
        />
      </FieldFrame>
      <FieldError code={errors.title} />
      <FieldError code={errors.notes} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
