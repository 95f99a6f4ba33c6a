import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/fields/FieldError';
import type { TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { RadioRow } from '@/components/RadioRow';
import { RowGroup } from '@/components/RowGroup';
import { DateTimeSheet } from '@/components/sheet/DateTimeSheet';
import type { Task } from '@/domain/task';
import { getDeadlinePresets } from '@/domain/timePresets';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

export function DeadlineChoices({
  original,
  form,
  errors,
}: TaskFieldProps & { original: Task }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatter();
  const now = useNow();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { deadline } = form.input;
  const presets = getDeadlinePresets(now);
  const isCustom = deadline !== null && !presets.some(({ time }) => time === deadline);

  function selectDeadline(time: number | null): void {
    setIsPickingTime(false);
    form.updateInput({ deadline: time });
  }

  return (
    <>
      <RowGroup hasError={errors.deadline !== undefined}>
        {presets.map(({ id, time }) => (
          <RadioRow
            key={id}
            title={t(`time.presets.${id}`)}
            value={formatShortDateTime(time, now)}
            isSelected={time === deadline}
            onPress={() => selectDeadline(time)}
          />
        ))}
        <RadioRow
          title={t('time.pickTime')}
          value={isCustom ? formatShortDateTime(deadline, now) : undefined}
          isSelected={isCustom}
          onPress={() => setIsPickingTime(true)}
        />
        {original.deadline !== null && original.type !== 'orange' && (
          <RadioRow
            title={t('editor.noDeadline')}
            isSelected={deadline === null}
            onPress={() => selectDeadline(null)}
          />
        )}
      </RowGroup>
      <FieldError code={errors.deadline} />
      {isPickingTime && (
        <DateTimeSheet
          title={t('repair.fixes.deadline')}
          value={deadline}
          presets={presets}
          onConfirm={selectDeadline}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
