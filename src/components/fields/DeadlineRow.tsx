import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeadlinePresets } from '@/domain/timePresets';

import { DateTimeRow } from './DateTimeRow';
import type { TaskFieldProps } from './TypeDetailFields';

export function DeadlineRow({
  form: { input, updateInput },
  errors,
}: TaskFieldProps): ReactElement {
  const { t } = useTranslation();
  const isRequired = input.type === 'orange';
  return (
    <DateTimeRow
      icon="flag-outline"
      title={t('editor.deadline')}
      value={input.deadline}
      error={errors.deadline}
      emptyLabel={isRequired ? t('editor.required') : undefined}
      clearLabel={isRequired ? undefined : t('editor.noDeadline')}
      getPresets={getDeadlinePresets}
      onChange={(deadline) => updateInput({ deadline })}
    />
  );
}
