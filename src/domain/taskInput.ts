import { getTaskWindow, type AvailabilityWindow } from './availabilityWindow';
import { getNextBite, type Bite, type OrangeOption, type Task, type TaskType } from './task';
import { completeTask } from './taskActions';
import { normalizeLine, normalizeParagraphs } from './text';

export type BiteInput = Pick<Bite, 'id' | 'title' | 'done'>;
export type OptionInput = Pick<OrangeOption, 'id' | 'label' | 'isDefault'>;

/** The editable fields of a task, as a form holds them. */
export interface TaskInput {
  title: string;
  notes: string;
  type: TaskType;
  /** Null means available immediately. */
  availableFrom: number | null;
  window: AvailabilityWindow | null;
  contextId: string | null;
  deadline: number | null;
  reminderAt: number | null;
  estimateMin: number | null;
  bites: BiteInput[];
  options: OptionInput[];
}

export const EMPTY_TASK_INPUT: TaskInput = {
  title: '',
  notes: '',
  type: 'plain',
  availableFrom: null,
  window: null,
  contextId: null,
  deadline: null,
  reminderAt: null,
  estimateMin: null,
  bites: [],
  options: [],
};

export function getTaskInput(task: Task): TaskInput {
  return {
    title: task.title,
    notes: task.notes ?? '',
    type: task.type,
    availableFrom: task.availableFrom,
    window: getTaskWindow(task),
    contextId: task.contextId,
    deadline: task.deadline,
    reminderAt: task.reminderAt,
    estimateMin: task.estimateMin,
    bites: task.bites.map(({ id, title, done }) => ({ id, title, done })),
    options: task.options.map(({ id, label, isDefault }) => ({ id, label, isDefault })),
  };
}

/** Returns the input for a new copy of `task`, without its datetimes and its progress. */
export function getTaskCopyInput(task: Task): TaskInput {
  const input = getTaskInput(task);
  const bites = input.bites.map((bite) => ({ ...bite, done: false }));
  return { ...input, availableFrom: null, deadline: null, reminderAt: null, bites };
}

/** Trims all text, and drops blank rows and the rows that `input.type` does not use. */
export function normalizeTaskInput(input: TaskInput): TaskInput {
  const bites = input.type === 'elephant' ? input.bites : [];
  const options = input.type === 'orange' ? input.options : [];
  return {
    ...input,
    title: normalizeLine(input.title),
    notes: normalizeParagraphs(input.notes),
    bites: bites
      .map((bite) => ({ ...bite, title: normalizeLine(bite.title) }))
      .filter(({ title }) => title !== ''),
    options: options
      .map((option) => ({ ...option, label: normalizeLine(option.label) }))
      .filter(({ label }) => label !== ''),
  };
}

/** Applies only the title and the notes of `input`. */
export function applyTextInput(task: Task, input: TaskInput, now: number): Task {
  const { title, notes } = normalizeTaskInput(input);
  return { ...task, title, notes: notes === '' ? null : notes, updatedAt: now };
}

/** Applies a validated input to an open task. An Elephant with only finished bites becomes done. */
export function applyTaskInput(task: Task, rawInput: TaskInput, now: number): Task {
  const input = normalizeTaskInput(rawInput);
  const doneTimeByBiteId = new Map(task.bites.map(({ id, doneAt }) => [id, doneAt]));
  const updatedTask: Task = {
    ...applyTextInput(task, input, now),
    type: input.type,
    availableFrom: input.availableFrom ?? Math.min(task.availableFrom, now),
    windowDays: input.window?.days ?? null,
    windowStart: input.window?.start ?? null,
    windowEnd: input.window?.end ?? null,
    contextId: input.contextId,
    deadline: input.deadline,
    reminderAt: input.reminderAt,
    estimateMin: input.estimateMin,
    timerStartedAt: input.type === 'frog' ? task.timerStartedAt : null,
    bites: input.bites.map(({ id, title }, position) => {
      const doneAt = doneTimeByBiteId.get(id) ?? null;
      return { id, taskId: task.id, title, position, done: doneAt !== null, doneAt };
    }),
    options: input.options.map((option) => ({ ...option, taskId: task.id, chosen: false })),
  };
  const hasOnlyDoneBites = updatedTask.bites.length > 0 && !getNextBite(updatedTask);
  return hasOnlyDoneBites ? completeTask(updatedTask, now) : updatedTask;
}

export function createTask(id: string, input: TaskInput, now: number): Task {
  const emptyTask: Task = {
    id,
    title: '',
    notes: null,
    type: 'plain',
    status: 'queued',
    availableFrom: now,
    windowDays: null,
    windowStart: null,
    windowEnd: null,
    contextId: null,
    deadline: null,
    reminderAt: null,
    reminderNotificationId: null,
    estimateMin: null,
    delayedUntil: null,
    delayCount: 0,
    repairReason: 'none',
    createdAt: now,
    updatedAt: now,
    completedAt: null,
    lastSurfacedAt: null,
    lastActedAt: null,
    repairedAt: null,
    timerStartedAt: null,
    bites: [],
    options: [],
  };
  return applyTaskInput(emptyTask, input, now);
}
