import { normalizeSearchText } from '@/domain/search';
import type { Bite, OrangeOption, Task } from '@/domain/task';

export type TaskRow = Omit<Task, 'windowDays' | 'bites' | 'options'> & {
  windowDays: string | null;
};
export type BiteRow = Omit<Bite, 'done'> & { done: number };
export type OptionRow = Pick<OrangeOption, 'id' | 'taskId' | 'label'> & {
  position: number;
  isDefault: number;
  chosen: number;
};

export const TASK_COLUMNS: readonly (keyof TaskRow)[] = [
  'id',
  'title',
  'notes',
  'type',
  'status',
  'availableFrom',
  'windowDays',
  'windowStart',
  'windowEnd',
  'contextId',
  'deadline',
  'reminderAt',
  'reminderNotificationId',
  'estimateMin',
  'delayedUntil',
  'delayCount',
  'repairReason',
  'createdAt',
  'updatedAt',
  'completedAt',
  'lastSurfacedAt',
  'lastActedAt',
  'repairedAt',
  'timerStartedAt',
];
export const BITE_COLUMNS: readonly (keyof BiteRow)[] = [
  'id',
  'taskId',
  'title',
  'position',
  'done',
  'doneAt',
];
export const OPTION_COLUMNS: readonly (keyof OptionRow)[] = [
  'id',
  'taskId',
  'label',
  'position',
  'isDefault',
  'chosen',
];

export function serializeTask({
  bites,
  options,
  ...fields
}: Task): TaskRow & { searchTitle: string } {
  return {
    ...fields,
    windowDays: fields.windowDays && JSON.stringify(fields.windowDays),
    searchTitle: normalizeSearchText(fields.title),
  };
}

export function serializeBite(bite: Bite): BiteRow {
  return { ...bite, done: Number(bite.done) };
}

export function serializeOption(option: OrangeOption, position: number): OptionRow {
  return {
    ...option,
    position,
    isDefault: Number(option.isDefault),
    chosen: Number(option.chosen),
  };
}

/**
 * Converts `taskRows` in place, which saves a copy of each task at start-up. `biteRows` and
 * `optionRows` must be sorted by `position`.
 */
export function deserializeTasks(
  taskRows: TaskRow[],
  biteRows: BiteRow[],
  optionRows: OptionRow[],
): Task[] {
  const tasksById = new Map<string, Task>();
  for (const row of taskRows) {
    const windowDays = row.windowDays === null ? null : (JSON.parse(row.windowDays) as number[]);
    tasksById.set(row.id, Object.assign(row, { windowDays, bites: [], options: [] }));
  }
  for (const row of biteRows) {
    tasksById.get(row.taskId)?.bites.push({ ...row, done: row.done === 1 });
  }
  for (const { id, taskId, label, isDefault, chosen } of optionRows) {
    const option = { id, taskId, label, isDefault: isDefault === 1, chosen: chosen === 1 };
    tasksById.get(taskId)?.options.push(option);
  }
  return [...tasksById.values()];
}
