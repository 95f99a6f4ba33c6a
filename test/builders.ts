import type { TaskContext } from '@/domain/context';
import type { Task } from '@/domain/task';
import { createTask, EMPTY_TASK_INPUT, type TaskInput } from '@/domain/taskInput';
import { DAY_MS } from '@/domain/time';

/** Friday 8 January 2027, 10:00 UTC. */
export const NOW = Date.parse('2027-01-08T10:00:00Z');

export const HOME: TaskContext = { id: 'home', name: 'Home', colour: '#3E9B6B' };
export const OFFICE: TaskContext = { id: 'office', name: 'Office', colour: '#5B7BD5' };

export const WEEKDAY_WINDOW = {
  windowDays: [1, 2, 3, 4, 5],
  windowStart: '09:00',
  windowEnd: '17:00',
};

export function buildTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return { ...EMPTY_TASK_INPUT, title: 'Task', ...overrides };
}

/** Builds an open Plain task created at `NOW`. Its `id` defaults to its title. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return { ...createTask(overrides.title ?? 'Task', buildTaskInput(), NOW), ...overrides };
}

/** The first `doneCount` bites are finished. Bite ids are `bite-<index>`. */
export function buildElephant({
  biteTitles = ['A', 'B', 'C'],
  doneCount = 0,
  ...overrides
}: Partial<Task> & { biteTitles?: string[]; doneCount?: number } = {}): Task {
  const task = buildTask({ type: 'elephant', ...overrides });
  const bites = biteTitles.map((title, position) => ({
    id: `bite-${position}`,
    taskId: task.id,
    title,
    position,
    done: position < doneCount,
    doneAt: position < doneCount ? task.createdAt : null,
  }));
  return { ...task, bites };
}

/** The first option is the default. Option ids are `option-<index>`. The deadline is in 2 days. */
export function buildOrange({
  optionLabels = ['Keep plan', 'Switch'],
  ...overrides
}: Partial<Task> & { optionLabels?: string[] } = {}): Task {
  const task = buildTask({ type: 'orange', deadline: NOW + 2 * DAY_MS, ...overrides });
  const options = optionLabels.map((label, index) => ({
    id: `option-${index}`,
    taskId: task.id,
    label,
    isDefault: index === 0,
    chosen: false,
  }));
  return { ...task, options };
}

/** Builds a valid task of `overrides.type`, with the bites or options that the type requires. */
export function buildTaskOfType(overrides: Partial<Task>): Task {
  if (overrides.type === 'elephant') return buildElephant(overrides);
  return overrides.type === 'orange' ? buildOrange(overrides) : buildTask(overrides);
}
