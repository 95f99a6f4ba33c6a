import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FieldError } from '@/components/fields/FieldError';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { DateTimeSheet } from '@/components/sheet/DateTimeSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { getNextAvailableTime } from '@/domain/availability';
import { isInRepair, type Task } from '@/domain/task';
import { REPAIR_DELAY_COUNT } from '@/domain/taskActions';
import { hasPassed } from '@/domain/time';
import { getStartPresets, type TimePresetId } from '@/domain/timePresets';
import { validateDelay } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTaskAction } from '@/hooks/useTaskAction';
import { joinDetails } from '@/i18n/taskDescriber';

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

  function describeReturn(delayedUntil: number): string {
    return t('task.returns', {
      when: formatDateTimePhrase(getNextAvailableTime(task, delayedUntil), now),
    });
  }

  function getDeadlineWarning(delayedUntil: number): string | undefined {
    const isAfterDeadline = hasPassed(task.deadline, getNextAvailableTime(task, delayedUntil));
    return isAfterDeadline ? t('now.delay.afterDeadline') : undefined;
  }

  function delayUntil(time: number): void {
    runTaskAction((actions) => actions.delayTask(task.id, time), {
      getMessage: (savedTask) =>
        isInRepair(savedTask) ? t('now.delay.movedToRepair') : describeReturn(time),
      onSaved: onClose,
    });
  }

  function renderPreview(time: number): ReactElement {
    const error = validateDelay(time, now).delayedUntil;
    if (error) return <FieldError code={error} />;
    const warning = getDeadlineWarning(time);
    return (
      <Banner
        tone={warning ? 'orange' : 'brand'}
        icon="arrow-undo"
        message={joinDetails(describeReturn(time), warning)}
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
      <RowGroup>
        {presets.map(({ id, time }) => (
          <Row
            key={id}
            leading={<IconTile icon={PRESET_ICONS[id] ?? 'calendar'} tone="brand" />}
            title={t(`time.presets.${id}`)}
            value={formatShortDateTime(getNextAvailableTime(task, time), now)}
            detail={getDeadlineWarning(time)}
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
      {task.delayCount + 1 >= REPAIR_DELAY_COUNT && (
        <Banner tone="plain" icon="build" message={t('now.delay.thirdDelay')} />
      )}
    </Sheet>
  );
}
