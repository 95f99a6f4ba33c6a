import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { Tag } from '@/components/Tag';
import { getUrgencyLevel } from '@/domain/score';
import type { Task } from '@/domain/task';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTaskContext } from '@/hooks/useTaskContext';
import { useTaskDescriber } from '@/hooks/useTaskDescriber';

export function TaskTags({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isUrgent = getUrgencyLevel(task, useNow()) === 'day';
  const deadlineText = useTaskDescriber().describeDeadline(task);
  const context = useTaskContext(task.contextId);
  if (deadlineText === null && task.estimateMin === null && !context) return null;

  return (
    <ChipGroup>
      {deadlineText !== null && (
        <Tag icon="flag-outline" label={deadlineText} tone={isUrgent ? 'orange' : undefined} />
      )}
      {task.type === 'orange' && (
        <Tag icon="list-outline" label={t('now.optionCount', { count: task.options.length })} />
      )}
      {task.estimateMin !== null && (
        <Tag icon="hourglass-outline" label={formatDuration(task.estimateMin)} />
      )}
      {context && <Tag dotColor={context.colour} label={context.name} />}
    </ChipGroup>
  );
}
