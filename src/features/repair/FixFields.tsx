import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineRow } from '@/components/fields/DeadlineRow';
import { DroppedItemsWarning } from '@/components/fields/DroppedItemsWarning';
import { EstimateField } from '@/components/fields/EstimateField';
import { TypeDetailFields, type TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { TypePicker } from '@/components/fields/TypePicker';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getSmallerEstimates, type RepairFixKind } from '@/domain/repair';
import type { Task } from '@/domain/task';
import { hasPassed } from '@/domain/time';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

import { DeadlineChoices } from './DeadlineChoices';

interface FixFieldsProps extends TaskFieldProps {
  kind: RepairFixKind;
  original: Task;
}

export function FixFields({ kind, original, form, errors }: FixFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const hasExpired = hasPassed(original.deadline, useNow());
  const { input, updateInput } = form;
  if (kind === 'deadline') {
    return <DeadlineChoices original={original} form={form} errors={errors} />;
  }

  return (
    <>
      {kind === 'type' && (
        <TypePicker
          value={input.type}
          error={errors.type}
          onChange={(type) => updateInput({ type })}
        />
      )}
      <DroppedItemsWarning original={original} newType={input.type} />
      {kind === 'estimate' ? (
        <EstimateField
          title={
            original.estimateMin === null
              ? t('editor.estimate')
              : t('repair.estimateBelow', { duration: formatDuration(original.estimateMin) })
          }
          value={input.estimateMin}
          presets={getSmallerEstimates(original)}
          error={errors.estimateMin}
          onChange={(estimateMin) => updateInput({ estimateMin })}
        />
      ) : (
        <TypeDetailFields form={form} errors={errors} />
      )}
      {(hasExpired || input.type === 'orange' || input.deadline !== original.deadline) && (
        <Section title={t(hasExpired ? 'repair.deadlinePassed' : 'editor.when')}>
          <RowGroup>
            <DeadlineRow form={form} errors={errors} />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
