import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { DateTimeSheet } from '@/components/sheet/DateTimeSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { getNextAvailableTime } from '@/domain/availability';
import type { Task } from '@/domain/task';
import { REPAIR_DELAY_COUNT } from '@/domain/taskActions';
import { hasPassed } from '@/domain/time';
import { getStartPresets, type TimePresetId } from '@/domain/timePresets';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';

import { FrogOffer } from './FrogOffer';

const PRESET_ICONS: Partial<Record<TimePresetId, IconName>> = {
  inOneHour: 'time',
  thisEvening: 'moon',
  tomorrow: 'sunny',
};

export function DelaySheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimePhrase, formatShortDateTime } = useFormatter();
  const now = useNow();
  const runTaskAction = useTaskAction();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const presets = getStartPresets(now);

  const isLastDelay = task.delayCount + 1 >= REPAIR_DELAY_COUNT;
  const repairWarning = <Banner tone="plain" icon="build" message={t('now.delay.thirdDelay')} />;

  function returnsAfterDeadline(delayedUntil: number): boolean {
    return hasPassed(task.deadline, getNextAvailableTime(task, delayedUntil));
  }

  function describeOutcome(delayedUntil: number): string {
    if (isLastDelay) return t('now.delay.movedToRepair');
    if (returnsAfterDeadline(delayedUntil)) {
      const when = formatDateTimePhrase(task.deadline ?? now, now);
      return t(task.type === 'orange' ? 'now.delay.willDefault' : 'now.delay.willExpire', { when });
    }
    return t('task.returns', {
      when: formatDateTimePhrase(getNextAvailableTime(task, delayedUntil), now),
    });
  }

  function delayUntil(time: number): void {
    runTaskAction((actions) => actions.delayTask(task.id, time), {
      getMessage: () => describeOutcome(time),
      onSaved: onClose,
    });
  }

  function renderPreview(time: number): ReactElement {
    if (isLastDelay) return repairWarning;
    return (
      <Banner
        tone={returnsAfterDeadline(time) ? 'orange' : 'brand'}
        icon="arrow-undo"
        message={describeOutcome(time)}
      />
    );
  }

  if (isPickingTime) {
    return (
      <DateTimeSheet
        title={t('now.delay.title')}
        value={null}
        presets={presets}
        renderPreview={renderPreview}
        onConfirm={delayUntil}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('now.delay.title')} subtitle={task.title} onClose={onClose}>
      <FrogOffer task={task} onAccept={onClose} />
      {isLastDelay && repairWarning}
      <RowGroup>
        {presets.map(({ id, time }) => (
          <Row
            key={id}
            leading={<IconTile icon={PRESET_ICONS[id] ?? 'calendar'} tone="brand" />}
            title={t(`time.presets.${id}`)}
            value={formatShortDateTime(getNextAvailableTime(task, time), now)}
            detail={returnsAfterDeadline(time) ? t('task.afterDeadline') : undefined}
            detailColor="orange"
            trailing={null}
            onPress={() => delayUntil(time)}
          />
        ))}
        <Row
          leading={<IconTile icon="options" tone="brand" />}
          title={t('time.pickTime')}
          onPress={() => setIsPickingTime(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
