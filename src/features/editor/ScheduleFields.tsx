import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/fields/DateTimeRow';
import { DeadlineRow } from '@/components/fields/DeadlineRow';
import type { TaskFieldProps } from '@/components/fields/TypeDetailFields';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { getStartPresets } from '@/domain/timePresets';
import { useDeviceStore } from '@/state/AppContext';

import { WindowRow } from './WindowRow';

export function ScheduleFields({ form, errors }: TaskFieldProps): ReactElement {
  const { t } = useTranslation();
  const isPermissionDenied = useDeviceStore((state) => state.notificationPermission === 'denied');
  const requestPermission = useDeviceStore((state) => state.requestNotificationPermission);
  const { input, updateInput } = form;

  function getReminderWarning(): string | undefined {
    if (isPermissionDenied) return t('settings.notificationsOff.title');
    const isAfterDeadline = (input.reminderAt ?? -Infinity) > (input.deadline ?? Infinity);
    return isAfterDeadline ? t('task.afterDeadline') : undefined;
  }

  function changeReminder(reminderAt: number | null): void {
    updateInput({ reminderAt });
    // The system prompts only a user who skipped the question during onboarding.
    if (reminderAt !== null && isPermissionDenied) void requestPermission();
  }

  return (
    <Section title={t('editor.when')}>
      <RowGroup>
        <DateTimeRow
          icon="play-outline"
          title={t('editor.availableFrom')}
          value={input.availableFrom}
          emptyLabel={t('editor.now')}
          clearLabel={t('editor.now')}
          isPastAllowed
          getPresets={getStartPresets}
          onChange={(availableFrom) => updateInput({ availableFrom })}
        />
        <DeadlineRow form={form} errors={errors} />
        <DateTimeRow
          icon="notifications-outline"
          title={t('editor.reminder')}
          value={input.reminderAt}
          error={errors.reminderAt}
          warning={getReminderWarning()}
          clearLabel={t('editor.noReminder')}
          getPresets={getStartPresets}
          onChange={changeReminder}
        />
        <WindowRow form={form} errors={errors} />
      </RowGroup>
    </Section>
  );
}
