import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getNextAvailableTime } from '@/domain/availability';
import { getQueuePosition } from '@/domain/queue';
import { applyRepairFix } from '@/domain/repair';
import { getNextBite, type Task } from '@/domain/task';
import type { TaskInput } from '@/domain/taskInput';
import { isWindowClosedUntilDeadline } from '@/domain/validation';
import { useFormatter } from '@/hooks/useFormatter';
import { useQueueQuery } from '@/hooks/useQueueQuery';
import { useTaskContext } from '@/hooks/useTaskContext';
import { useTaskStore } from '@/state/AppContext';

/** Applies the valid `input` to a copy of `original`, and reports the result of the real ranking. */
export function FixPreview({
  original,
  input,
}: {
  original: Task;
  input: TaskInput;
}): ReactElement {
  const { t } = useTranslation();
  const { formatOrdinal, formatDateTimePhrase } = useFormatter();
  const query = useQueueQuery();
  const openTasks = useTaskStore((state) => state.openTasks);
  const context = useTaskContext(original.contextId);
  const task = applyRepairFix(original, input, query.now);
  const nextBite = getNextBite(task);

  function describeReturn(): string {
    const position = getQueuePosition(task, openTasks, query);
    if (position !== null) {
      return t('repair.preview.position', { position: formatOrdinal(position) });
    }
    const returnTime = getNextAvailableTime(task, query.now);
    return returnTime > query.now
      ? t('task.returns', { when: formatDateTimePhrase(returnTime, query.now) })
      : t('repair.preview.otherContext', { name: context?.name });
  }

  if (isWindowClosedUntilDeadline(input, query.now)) {
    return <Banner tone="orange" icon="time" message={t('editor.window.closedUntilDeadline')} />;
  }
  const outcome = describeReturn();
  return (
    <Banner
      tone="brand"
      icon="arrow-undo"
      maxLineCount={3}
      message={nextBite ? t('repair.preview.withBite', { outcome, bite: nextBite.title }) : outcome}
    />
  );
}
