import type { Task } from '@/domain/task';

import type { Database } from './database';
import {
  BITE_COLUMNS,
  OPTION_COLUMNS,
  serializeBite,
  serializeOption,
  serializeTask,
  TASK_COLUMNS,
} from './taskRows';
import { upsertRows } from './upsertRows';

/** Writes `tasks` with their bites and options in one transaction of at most five statements. */
export function upsertTasks(database: Database, tasks: readonly Task[]): Promise<void> {
  const taskIds = JSON.stringify(tasks.map(({ id }) => id));
  const biteRows = tasks.flatMap(({ bites }) => bites.map(serializeBite));
  const optionRows = tasks.flatMap(({ options }) => options.map(serializeOption));

  return database.withTransactionAsync(async () => {
    await upsertRows(database, 'tasks', [...TASK_COLUMNS, 'searchTitle'], tasks.map(serializeTask));
    for (const table of ['bites', 'options']) {
      await database.runAsync(
        `DELETE FROM ${table} WHERE taskId IN (SELECT value FROM json_each(?))`,
        [taskIds],
      );
    }
    await upsertRows(database, 'bites', BITE_COLUMNS, biteRows);
    await upsertRows(database, 'options', OPTION_COLUMNS, optionRows);
  });
}

/** Foreign keys cascade the deletion to the task's bites and options. */
export async function deleteTaskRow(database: Database, taskId: string): Promise<void> {
  await database.runAsync('DELETE FROM tasks WHERE id = ?', [taskId]);
}
