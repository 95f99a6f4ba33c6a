import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DroppedItemsWarning } from '@/components/fields/DroppedItemsWarning';
import { EstimateField } from '@/components/fields/EstimateField';
import { TypeDetailFields, type TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { TypePicker } from '@/components/fields/TypePicker';
import { isOversizedFrog } from '@/domain/frog';
import type { Task } from '@/domain/task';
import type { ContextDraft } from '@/hooks/useContextDraft';

import { ContextField } from './ContextField';
import { ScheduleFields } from './ScheduleFields';

const ESTIMATE_PRESETS_MIN = [5, 10, 30, 60];

interface PlanFieldsProps extends TaskFieldProps {
  original: Task | null;
  contextDraft: ContextDraft;
}

export function PlanFields({
  form,
  errors,
  original,
  contextDraft,
}: PlanFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { input, updateInput } = form;
  return (
    <>
      <TypePicker value={input.type} onChange={(type) => updateInput({ type })} />
      {original && <DroppedItemsWarning original={original} newType={input.type} />}
      <TypeDetailFields form={form} errors={errors} />
      <ScheduleFields form={form} errors={errors} />
      <EstimateField
        title={t('editor.estimate')}
        value={input.estimateMin}
        presets={ESTIMATE_PRESETS_MIN}
        error={errors.estimateMin}
        onChange={(estimateMin) => updateInput({ estimateMin })}
      />
      {isOversizedFrog(input) && (
        <Banner
          tone="elephant"
          icon="cut"
          message={t('editor.oversizedFrog')}
          action={{
            label: t('editor.makeElephant'),
            onPress: () => updateInput({ type: 'elephant' }),
          }}
        />
      )}
      <ContextField
        draft={contextDraft}
        value={input.contextId}
        onChange={(contextId) => updateInput({ contextId })}
      />
    </>
  );
}
