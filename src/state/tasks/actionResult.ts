import type { Task } from '@/domain/task';
import type { TaskErrors } from '@/domain/validation';

export interface SavedResult {
  status: 'saved';
  task: Task;
  /** The record that Undo writes back. Null when the task was created or deleted. */
  previous: Task | null;
}

/** Unless `status` is `saved`, the action changed nothing. */
export type ActionResult =
  | SavedResult
  | { status: 'invalid'; errors: TaskErrors }
  /** There is no entitlement. */
  | { status: 'locked' }
  /** The task was closed, reopened or deleted before the action ran. */
  | { status: 'outdated' }
  /** The write failed, and the error has been reported. */
  | { status: 'failed' };
