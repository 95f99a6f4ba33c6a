import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldError } from '@/components/fields/FieldError';
import { NewContextField } from '@/components/fields/NewContextField';
import { SceneCard } from '@/components/SceneCard';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { getComparisonKey } from '@/domain/text';
import { useContextAction } from '@/hooks/useContextAction';
import { useContextDraft } from '@/hooks/useContextDraft';
import { useTaskStore } from '@/state/AppContext';

import { StepHeading } from './StepHeading';

export function ContextsStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { error, runContextAction } = useContextAction();
  const draft = useContextDraft();
  const contexts = useTaskStore((state) => state.contexts);
  const openTasks = useTaskStore((state) => state.openTasks);
  const suggestedNames = Object.values(
    t('onboarding.contexts.suggestions', { returnObjects: true }),
  );
  const namesByKey = new Map(
    [...suggestedNames, ...contexts.map(({ name }) => name)].map((name) => [
      getComparisonKey(name),
      name,
    ]),
  );

  async function finishStep(): Promise<void> {
    if (!draft.isDirty || (await draft.saveDraft()).status === 'saved') onDone();
  }

  function renderChip(name: string): ReactElement {
    const context = contexts.find((candidate) => candidate.name === name);
    // Onboarding runs again after a restore without settings. A context in use is not removable here.
    if (context && openTasks.some(({ contextId }) => contextId === context.id)) {
      return <Tag key={name} label={name} dotColor={context.colour} />;
    }
    return (
      <Chip
        key={name}
        role="checkbox"
        label={name}
        icon={context ? 'checkmark' : 'add'}
        isSelected={context !== undefined}
        onPress={() =>
          runContextAction((actions) =>
            context ? actions.deleteContext(context) : actions.addContext(name),
          )
        }
      />
    );
  }

  return (
    <Screen footer={<Button label={t('common.continue')} onPress={() => void finishStep()} />}>
      <StepHeading
        title={t('onboarding.contexts.title')}
        message={t('onboarding.contexts.message')}
      />
      <SceneCard character="bag" tone="elephant">
        <ChipGroup>{[...namesByKey.values()].map(renderChip)}</ChipGroup>
        <FieldError code={error} />
        <NewContextField draft={draft} />
      </SceneCard>
    </Screen>
  );
}
