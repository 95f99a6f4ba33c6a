import type { TaskContext } from '@/domain/context';
import type { Task } from '@/domain/task';

import type { Database } from './database';
import { migrateDatabase } from './migrations';
import {
  countTasksCompletedSince,
  selectCompletedTasks,
  selectOpenTasks,
  selectRemovedTasks,
  selectTask,
  selectTasksDefaultedAfter,
  type CompletedCounts,
  type HistoryQuery,
} from './taskQueries';
import { deleteTaskRow, upsertTasks } from './taskWrites';
import { upsertRows } from './upsertRows';

/** Queries for closed tasks, which are never held in memory as a whole. */
export interface TaskHistory {
  loadTask(taskId: string): Promise<Task | null>;
  loadCompletedTasks(query: HistoryQuery): Promise<Task[]>;
  loadRemovedTasks(query: HistoryQuery): Promise<Task[]>;
  loadTasksDefaultedAfter(time: number): Promise<Task[]>;
  countTasksCompletedSince(time: number): Promise<CompletedCounts>;
}

/** Each write is atomic. Calls must not overlap, because they share one connection. */
export interface TaskStorage extends TaskHistory {
  loadOpenTasks(): Promise<Task[]>;
  saveTasks(tasks: readonly Task[]): Promise<void>;
  deleteTask(taskId: string): Promise<void>;
  loadContexts(): Promise<TaskContext[]>;
  saveContext(context: TaskContext): Promise<void>;
  /** Sets `contextId` to null on the context's tasks. */
  deleteContext(contextId: string): Promise<void>;
}

/** Migrates `database` and takes ownership of it: a failed migration closes the connection. */
export async function openTaskStorage(database: Database): Promise<TaskStorage> {
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  return {
    loadTask: (taskId) => selectTask(database, taskId),
    loadCompletedTasks: (query) => selectCompletedTasks(database, query),
    loadRemovedTasks: (query) => selectRemovedTasks(database, query),
    loadTasksDefaultedAfter: (time) => selectTasksDefaultedAfter(database, time),
    countTasksCompletedSince: (time) => countTasksCompletedSince(database, time),
    loadOpenTasks: () => selectOpenTasks(database),
    saveTasks: (tasks) => upsertTasks(database, tasks),
    deleteTask: (taskId) => deleteTaskRow(database, taskId),
    loadContexts: () =>
      database.getAllAsync<TaskContext>('SELECT id, name, colour FROM contexts ORDER BY rowid', []),
    saveContext: (context) => upsertRows(database, 'contexts', ['id', 'name', 'colour'], [context]),
    deleteContext: async (contextId) => {
      await database.runAsync('DELETE FROM contexts WHERE id = ?', [contextId]);
    },
  };
}
