import { convertToFrog, startFrogTimer, stopFrogTimer } from '@/domain/frog';
import { applyRepairFix, validateRepairFix, type RepairFix } from '@/domain/repair';
import { isTaskOpen, type Task } from '@/domain/task';
import {
  completeBite,
  completeTask,
  decideTask,
  delayTask,
  endDelay,
  removeTask,
} from '@/domain/taskActions';
import { editTask, reopenTask, validateTaskEdit } from '@/domain/taskEditing';
import { createTask, type TaskInput } from '@/domain/taskInput';
import { getFirstError, validateDelay, validateTaskInput } from '@/domain/validation';

import type { AppDependencies } from '../dependencies';
import type { ActionResult } from './actionResult';
import { applyTaskChange, findTask, saveTask, type TaskChange } from './taskChange';
import type { RunExclusive, TaskWriter } from './taskWriter';

/** The writes that a user makes to tasks. Each needs an entitlement, and none rejects. */
export interface UserActions {
  addTask: (input: TaskInput) => Promise<ActionResult>;
  /** `original` is the version that the form shows. The edit is outdated if its status changed. */
  editTask: (original: Task, input: TaskInput) => Promise<ActionResult>;
  completeTask: (taskId: string) => Promise<ActionResult>;
  completeBite: (taskId: string) => Promise<ActionResult>;
  decideTask: (taskId: string, optionId: string) => Promise<ActionResult>;
  delayTask: (taskId: string, delayedUntil: number) => Promise<ActionResult>;
  endDelay: (taskId: string) => Promise<ActionResult>;
  convertToFrog: (taskId: string) => Promise<ActionResult>;
  startFrogTimer: (taskId: string) => Promise<ActionResult>;
  stopFrogTimer: (taskId: string) => Promise<ActionResult>;
  repairTask: (taskId: string, fix: RepairFix) => Promise<ActionResult>;
  removeTask: (taskId: string) => Promise<ActionResult>;
  reopenTask: (taskId: string) => Promise<ActionResult>;
  deleteTask: (taskId: string) => Promise<ActionResult>;
  /** Undo: writes the `previous` record of an earlier result back. */
  revertTask: (previous: Task) => Promise<ActionResult>;
}

export function createUserActions(
  runExclusive: RunExclusive,
  { clock, createId, errorReporter }: AppDependencies,
  isEntitledAt: (now: number) => boolean,
): UserActions {
  async function runAction(
    action: (writer: TaskWriter, now: number) => Promise<ActionResult>,
  ): Promise<ActionResult> {
    try {
      return await runExclusive(async (writer) => {
        const now = clock.getTime();
        return isEntitledAt(now) ? action(writer, now) : { status: 'locked' };
      });
    } catch (error) {
      errorReporter.reportError(error);
      return { status: 'failed' };
    }
  }

  function changeTask(taskId: string, change: TaskChange): Promise<ActionResult> {
    return runAction((writer, now) => applyTaskChange(writer, taskId, change, now));
  }

  return {
    addTask: (input) =>
      runAction(async (writer, now) => {
        const errors = validateTaskInput(input, { now, original: null });
        if (getFirstError(errors)) return { status: 'invalid', errors };
        const task = await saveTask(writer, createTask(createId(), input, now), now);
        return { status: 'saved', task, previous: null };
      }),
    editTask: (original, input) =>
      changeTask(original.id, {
        isApplicable: (task) => task.status === original.status,
        validate: (task, now) => validateTaskEdit(task, input, now),
        apply: (task, now) => editTask(task, input, now),
      }),
    completeTask: (taskId) => changeTask(taskId, { apply: completeTask }),
    completeBite: (taskId) => changeTask(taskId, { apply: completeBite }),
    decideTask: (taskId, optionId) =>
      changeTask(taskId, { apply: (task, now) => decideTask(task, optionId, now) }),
    delayTask: (taskId, delayedUntil) =>
      changeTask(taskId, {
        validate: (_task, now) => validateDelay(delayedUntil, now),
        apply: (task, now) => delayTask(task, delayedUntil, now),
      }),
    endDelay: (taskId) => changeTask(taskId, { apply: endDelay }),
    convertToFrog: (taskId) => changeTask(taskId, { apply: convertToFrog }),
    startFrogTimer: (taskId) => changeTask(taskId, { apply: startFrogTimer }),
    stopFrogTimer: (taskId) => changeTask(taskId, { apply: stopFrogTimer }),
    repairTask: (taskId, fix) =>
      changeTask(taskId, {
        validate: (task, now) => validateRepairFix(task, fix, now),
        apply: (task, now) => applyRepairFix(task, fix.input, now),
      }),
    removeTask: (taskId) => changeTask(taskId, { apply: removeTask }),
    reopenTask: (taskId) =>
      changeTask(taskId, { isApplicable: (task) => !isTaskOpen(task), apply: reopenTask }),
    revertTask: (previous) =>
      changeTask(previous.id, { isApplicable: () => true, apply: () => previous }),
    deleteTask: (taskId) =>
      runAction(async (writer) => {
        const task = await findTask(writer, taskId);
        if (!task) return { status: 'outdated' };
        await writer.storage.deleteTask(taskId);
        const { openTasks, historyVersion } = writer.getData();
        writer.setData({
          openTasks: openTasks.filter(({ id }) => id !== taskId),
          historyVersion: historyVersion + 1,
        });
        return { status: 'saved', task, previous: null };
      }),
  };
}
