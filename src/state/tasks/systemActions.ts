import { isSameDay } from 'date-fns/isSameDay';

import type { TaskHistory } from '@/data/taskStorage';

import type { AppDependencies } from '../dependencies';
import type { RunExclusive } from './taskWriter';

/** Reads, and the writes that the app makes by itself. These continue while the app is locked. */
export interface SystemActions {
  /** Opens the database and reads the open tasks. Rejects on failure, and can be called again. */
  loadTasks: () => Promise<void>;
  /** Advances `now` and applies the time transitions. Writes nothing when none is due. */
  refreshTasks: () => Promise<void>;
  /** Sets `lastSurfacedAt`, at most once per local day for a task. */
  markTaskSurfaced: (taskId: string) => Promise<void>;
  /** Sets `reminderNotificationId` on the open tasks that are keys of `idsByTaskId`. */
  saveReminderNotificationIds: (idsByTaskId: ReadonlyMap<string, string | null>) => Promise<void>;
  readHistory: <Result>(query: (history: TaskHistory) => Promise<Result>) => Promise<Result>;
}

export function createSystemActions(
  runExclusive: RunExclusive,
  { clock, errorReporter }: AppDependencies,
): SystemActions {
  function refreshTasks(): Promise<void> {
    return runExclusive(async ({ commitTasks, setData }) => {
      const now = clock.getTime();
      try {
        await commitTasks([], now);
      } catch (error) {
        // Time advances even when the transitions cannot be stored. The next refresh retries them.
        errorReporter.reportError(error);
        setData({ now });
      }
    });
  }

  return {
    refreshTasks,

    loadTasks: async () => {
      await runExclusive(async ({ storage, setData }) => {
        setData({
          openTasks: await storage.loadOpenTasks(),
          contexts: await storage.loadContexts(),
        });
      });
      await refreshTasks();
    },

    // These two writes commit at the state's `now`, so that they cannot reorder the queue.
    markTaskSurfaced: (taskId) =>
      runExclusive(async ({ getData, commitTasks }) => {
        const { openTasks, now } = getData();
        const task = openTasks.find(({ id }) => id === taskId);
        if (!task || (task.lastSurfacedAt !== null && isSameDay(task.lastSurfacedAt, now))) return;
        await commitTasks([{ ...task, lastSurfacedAt: now }], now);
      }).catch(errorReporter.reportError),

    saveReminderNotificationIds: (idsByTaskId) =>
      runExclusive(async ({ getData, commitTasks }) => {
        const { openTasks, now } = getData();
        const changedTasks = openTasks.flatMap((task) => {
          const id = idsByTaskId.get(task.id);
          const isChanged = id !== undefined && id !== task.reminderNotificationId;
          return isChanged ? [{ ...task, reminderNotificationId: id }] : [];
        });
        if (changedTasks.length > 0) await commitTasks(changedTasks, now);
      }).catch(errorReporter.reportError),

    readHistory: (query) => runExclusive(({ storage }) => query(storage)),
  };
}
