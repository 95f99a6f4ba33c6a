import type { TaskContext } from '@/domain/context';
import { isTaskOpen, type Task } from '@/domain/task';

export interface TaskData {
  /** The instant up to which time transitions have been applied. Screens rank and format with it. */
  now: number;
  openTasks: Task[];
  contexts: TaskContext[];
  /** Changes when a closed task changes, so that history queries run again. */
  historyVersion: number;
}

/** Returns the data after `savedTasks`, keyed by id, have been written to the database. */
export function mergeSavedTasks(
  data: TaskData,
  savedTasks: ReadonlyMap<string, Task>,
): Pick<TaskData, 'openTasks' | 'historyVersion'> {
  const unchangedTasks = data.openTasks.filter(({ id }) => !savedTasks.has(id));
  const savedOpenTasks = [...savedTasks.values()].filter(isTaskOpen);
  const wereAllOpen = data.openTasks.length - unchangedTasks.length === savedTasks.size;
  const areAllOpen = savedOpenTasks.length === savedTasks.size;
  return {
    openTasks: [...unchangedTasks, ...savedOpenTasks],
    historyVersion: wereAllOpen && areAllOpen ? data.historyVersion : data.historyVersion + 1,
  };
}

/** Returns `contextId`, or null if it refers to a context that no longer exists. */
export function resolveContextId(
  contextId: string | null,
  contexts: readonly TaskContext[],
): string | null {
  return contexts.some(({ id }) => id === contextId) ? contextId : null;
}
