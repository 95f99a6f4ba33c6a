import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { DecideSheet } from '@/components/sheet/DecideSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { Tag } from '@/components/Tag';
import { listRepairFixes, suggestRepairFix, type RepairFixKind } from '@/domain/repair';
import type { Task } from '@/domain/task';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';
import { joinDetails } from '@/i18n/taskDescriber';
import { playSuccessHaptic } from '@/services/haptics';

import { FIX_APPEARANCE } from './fixAppearance';
import { useOpenFix } from './useOpenFix';

export function FixListSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const reason = useTaskDescriber().describeUnavailability(task);
  const now = useNow();
  const runTaskAction = useTaskAction();
  const openFix = useOpenFix(task.id);
  const [isDeciding, setIsDeciding] = useState(false);
  const suggestedFix = suggestRepairFix(task);
  const details: Record<RepairFixKind, string> = {
    deadline:
      task.deadline === null
        ? t('repair.noDeadlineYet')
        : t('repair.currentValue', { value: formatDateTime(task.deadline, now) }),
    bites: t('repair.bitesDetail'),
    type: t('repair.currentValue', { value: t(`common.types.${task.type}`) }),
    estimate:
      task.estimateMin === null
        ? t('repair.noEstimateYet')
        : t('repair.currentValue', { value: formatDuration(task.estimateMin) }),
  };

  function closeTask(actionName: 'completeTask' | 'removeTask', message: string): void {
    runTaskAction((actions) => actions[actionName](task.id), {
      getMessage: () => message,
      onSaved: () => {
        playSuccessHaptic();
        onClose();
      },
    });
  }

  if (isDeciding) return <DecideSheet task={task} onClose={onClose} />;
  return (
    <Sheet
      title={task.title}
      subtitle={joinDetails(reason, t(`repair.advice.${suggestedFix}`))}
      onClose={onClose}
    >
      <RowGroup>
        {listRepairFixes(task).map((kind) => (
          <Row
            key={kind}
            leading={<IconTile {...FIX_APPEARANCE[kind]} />}
            title={t(`repair.fixes.${kind}`)}
            detail={details[kind]}
            badge={kind === suggestedFix && <Tag tone="brand" label={t('repair.suggested')} />}
            trailing={kind === suggestedFix ? null : undefined}
            onPress={() => {
              onClose();
              openFix(kind);
            }}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {task.type === 'orange' ? (
          <Row
            leading={<IconTile icon="git-branch" tone="brand" />}
            title={t('now.decide.action')}
            detail={t('now.decide.subtitle')}
            onPress={() => setIsDeciding(true)}
          />
        ) : (
          <Row
            leading={<IconTile icon="checkmark" tone="brand" />}
            title={t('repair.alreadyDone')}
            detail={t('repair.alreadyDoneDetail')}
            onPress={() => closeTask('completeTask', t('task.completed'))}
          />
        )}
        <Row
          leading={<IconTile icon="trash" tone="danger" />}
          title={t('repair.remove')}
          detail={t('repair.removeDetail')}
          onPress={() => closeTask('removeTask', t('task.removed'))}
        />
      </RowGroup>
    </Sheet>
  );
}
