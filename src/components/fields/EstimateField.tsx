import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskErrorCode } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

interface EstimateFieldProps {
  title: string;
  /** Minutes. NaN while the typed text is not a whole number. */
  value: number | null;
  presets: number[];
  error?: TaskErrorCode;
  onChange: (estimateMin: number | null) => void;
}

function parseEstimate(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function EstimateField({
  title,
  value,
  presets,
  error,
  onChange,
}: EstimateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  // Null while the text field is closed.
  const [customText, setCustomText] = useState<string | null>(null);
  const isTyping = customText !== null;
  const hasCustomValue = !isTyping && value !== null && !presets.includes(value);

  return (
    <Section title={title}>
      <ChipGroup>
        {presets.map((preset) => {
          const isSelected = !isTyping && preset === value;
          return (
            <Chip
              key={preset}
              label={formatDuration(preset)}
              isSelected={isSelected}
              onPress={() => {
                setCustomText(null);
                onChange(isSelected ? null : preset);
              }}
            />
          );
        })}
        <Chip
          label={hasCustomValue ? formatDuration(value) : t('editor.otherEstimate')}
          isSelected={isTyping || hasCustomValue}
          onPress={() => setCustomText(customText ?? String(value ?? ''))}
        />
      </ChipGroup>
      {isTyping ? (
        <TextField
          label={t('editor.estimateMinutes')}
          value={customText}
          onChangeText={(text) => {
            setCustomText(text);
            onChange(parseEstimate(text));
          }}
          error={error}
          inputMode="numeric"
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
          leading={<Icon name="hourglass-outline" color="textSecondary" />}
          unit={t('editor.minuteUnit')}
        />
      ) : (
        <FieldError code={error} />
      )}
    </Section>
  );
}
