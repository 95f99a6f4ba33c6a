import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task, TaskType } from '@/domain/task';

import { Banner } from '../Banner';

/** Warns when saving `original` as `newType` would drop its bites or options. */
export function DroppedItemsWarning({
  original,
  newType,
}: {
  original: Task;
  newType: TaskType;
}): ReactElement | null {
  const { t } = useTranslation();
  const count = original.bites.length + original.options.length;
  if (count === 0 || newType === original.type) return null;
  return (
    <Banner
      tone="plain"
      icon="information-circle"
      message={t(original.type === 'elephant' ? 'editor.dropsBites' : 'editor.dropsOptions', {
        count,
      })}
    />
  );
}
