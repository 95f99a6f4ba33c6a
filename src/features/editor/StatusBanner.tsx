import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getAvailability } from '@/domain/availability';
import type { Task } from '@/domain/task';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useTaskAction } from '@/hooks/useTaskAction';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';

/** Says why `task` is not on Now. */
export function StatusBanner({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const runTaskAction = useTaskAction();
  const availability = getAvailability(task, useQueueQuery());
  const reason = useTaskDescriber().describeUnavailability(task);
  if (reason === null) return null;

  if (task.status === 'removed') return <Banner tone="plain" icon="trash" message={reason} />;
  if (availability === 'closed') {
    return <Banner tone="brand" icon="checkmark-circle" message={reason} />;
  }
  if (availability === 'inRepair') {
    const hint = t(task.repairReason === 'expired' ? 'editor.expiredHint' : 'editor.repairHint');
    return <Banner tone="plain" icon="build" title={reason} message={hint} />;
  }
  const endDelayAction = {
    label: t('editor.endDelay'),
    onPress: () => runTaskAction((actions) => actions.endDelay(task.id)),
  };
  return (
    <Banner
      tone="elephant"
      icon={availability === 'otherContext' ? 'location' : 'time'}
      message={reason}
      action={availability === 'delayed' ? endDelayAction : undefined}
    />
  );
}
