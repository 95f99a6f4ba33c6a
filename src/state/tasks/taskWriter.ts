import { Mutex } from 'async-mutex';

import { openTaskStorage, type TaskStorage } from '@/data/taskStorage';
import type { Task } from '@/domain/task';
import { applyTimeTransitions } from '@/domain/timeTransitions';

import type { AppDependencies } from '../dependencies';
import { mergeSavedTasks, type TaskData } from './taskData';

interface TaskDataAccess {
  getData: () => TaskData;
  setData: (changes: Partial<TaskData>) => void;
}

/** Exclusive access to the database and to the state that mirrors it. */
export interface TaskWriter extends TaskDataAccess {
  storage: TaskStorage;
  /**
   * Writes `changedTasks` and every time transition due at `now` in one transaction. The state
   * changes after the commit, so a failure needs no rollback.
   */
  commitTasks: (changedTasks: readonly Task[], now: number) => Promise<void>;
}

/** Runs operations one at a time, in call order. The first one opens the database. */
export type RunExclusive = <Result>(
  operation: (writer: TaskWriter) => Promise<Result>,
) => Promise<Result>;

export function createExclusiveRunner(
  openDatabase: AppDependencies['openDatabase'],
  access: TaskDataAccess,
): RunExclusive {
  const mutex = new Mutex();
  let writer: TaskWriter | undefined;

  return (operation) =>
    mutex.runExclusive(async () => {
      writer ??= createTaskWriter(await openTaskStorage(await openDatabase()), access);
      return operation(writer);
    });
}

function createTaskWriter(storage: TaskStorage, { getData, setData }: TaskDataAccess): TaskWriter {
  async function commitTasks(changedTasks: readonly Task[], now: number): Promise<void> {
    const tasksToSave = new Map<string, Task>();
    for (const task of getData().openTasks) {
      const transitionedTask = applyTimeTransitions(task, now);
      if (transitionedTask !== task) tasksToSave.set(task.id, transitionedTask);
    }
    for (const task of changedTasks) tasksToSave.set(task.id, applyTimeTransitions(task, now));

    if (tasksToSave.size === 0) {
      setData({ now });
      return;
    }
    await storage.saveTasks([...tasksToSave.values()]);
    setData({ now, ...mergeSavedTasks(getData(), tasksToSave) });
  }

  return { storage, getData, setData, commitTasks };
}
