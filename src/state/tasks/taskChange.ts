import { stopFrogTimer } from '@/domain/frog';
import { isTaskOpen, type Task } from '@/domain/task';
import { applyTimeTransitions } from '@/domain/timeTransitions';
import { getFirstError, type TaskErrors } from '@/domain/validation';

import type { ActionResult } from './actionResult';
import { resolveContextId } from './taskData';
import type { TaskWriter } from './taskWriter';

export interface TaskChange {
  /** Whether the change still applies to the current task. Defaults to `isTaskOpen`. */
  isApplicable?: (task: Task) => boolean;
  validate?: (task: Task, now: number) => TaskErrors;
  apply: (task: Task, now: number) => Task;
}

export async function findTask(writer: TaskWriter, taskId: string): Promise<Task | null> {
  const openTask = writer.getData().openTasks.find(({ id }) => id === taskId);
  return openTask ?? writer.storage.loadTask(taskId);
}

/** Reads the current version of `taskId`, then validates, applies and saves `change`. */
export async function applyTaskChange(
  writer: TaskWriter,
  taskId: string,
  { isApplicable = isTaskOpen, validate, apply }: TaskChange,
  now: number,
): Promise<ActionResult> {
  const storedTask = await findTask(writer, taskId);
  const previous = storedTask && applyTimeTransitions(storedTask, now);
  if (!previous || !isApplicable(previous)) {
    // The screen showed an outdated task, so it is brought up to date.
    await writer.commitTasks([], now);
    return { status: 'outdated' };
  }

  const errors = validate?.(previous, now) ?? {};
  if (getFirstError(errors)) return { status: 'invalid', errors };
  return { status: 'saved', task: await saveTask(writer, apply(previous, now), now), previous };
}

/** Saves `changedTask` under two invariants: its context exists, and at most one timer runs. */
export async function saveTask(writer: TaskWriter, changedTask: Task, now: number): Promise<Task> {
  const { contexts, openTasks } = writer.getData();
  const contextId = resolveContextId(changedTask.contextId, contexts);
  const task = applyTimeTransitions({ ...changedTask, contextId }, now);
  const otherTimerTasks =
    task.timerStartedAt === null
      ? []
      : openTasks.filter(({ id, timerStartedAt }) => timerStartedAt !== null && id !== task.id);
  await writer.commitTasks([...otherTimerTasks.map(stopFrogTimer), task], now);
  return task;
}
