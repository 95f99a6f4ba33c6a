import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskDescriber, type TaskDescriber } from '@/i18n/taskDescriber';
import { useStores, useTaskStore } from '@/state/AppContext';
import { getCurrentContextId } from '@/state/appStores';

import { useFormatter } from './useFormatter';
import { useQueueQuery } from './useQueueQuery';

export function useTaskDescriber(): TaskDescriber {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useQueueQuery();
  const contexts = useTaskStore((state) => state.contexts);
  return useMemo(
    () => createTaskDescriber(t, formatter, query, contexts),
    [t, formatter, query, contexts],
  );
}

/** For text built after an action has run, when the rendered `now` is already outdated. */
export function useLatestTaskDescriber(): () => TaskDescriber {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stores = useStores();
  return () => {
    const { now, contexts } = stores.tasks.getState();
    return createTaskDescriber(
      t,
      formatter,
      { now, currentContextId: getCurrentContextId(stores) },
      contexts,
    );
  };
}
