import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultOption, type OrangeOption, type Task } from '@/domain/task';
import { useTaskAction } from '@/hooks/useTaskAction';
import { playSuccessHaptic } from '@/services/haptics';

import { Button } from '../Button';
import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';
import { Sheet } from './Sheet';

interface DecideSheetProps {
  task: Task;
  onClose: () => void;
  /** Defaults to `onClose`. */
  onDecided?: () => void;
}

export function DecideSheet({
  task,
  onClose,
  onDecided = onClose,
}: DecideSheetProps): ReactElement {
  const { t } = useTranslation();
  const runTaskAction = useTaskAction();
  const [selectedOption, setSelectedOption] = useState(getDefaultOption(task));

  function chooseOption({ id, label }: OrangeOption): void {
    runTaskAction((actions) => actions.decideTask(task.id, id), {
      getMessage: () => t('task.decided', { option: label }),
      onSaved: () => {
        playSuccessHaptic();
        onDecided();
      },
    });
  }

  return (
    <Sheet title={task.title} subtitle={t('now.decide.subtitle')} onClose={onClose}>
      <RowGroup>
        {task.options.map((option) => (
          <RadioRow
            key={option.id}
            title={option.label}
            accessibilityLabel={
              option.isDefault ? `${option.label}, ${t('task.defaultOption')}` : option.label
            }
            trailing={option.isDefault && <Tag tone="orange" label={t('task.defaultOption')} />}
            isSelected={option.id === selectedOption?.id}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </RowGroup>
      {selectedOption && (
        <Button
          label={t('now.decide.choose', { option: selectedOption.label })}
          onPress={() => chooseOption(selectedOption)}
        />
      )}
    </Sheet>
  );
}
