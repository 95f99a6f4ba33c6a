import { getChosenOption, getNextBite, isInRepair, isTaskOpen } from '@/domain/task';
import { getTaskInput } from '@/domain/taskInput';
import { validateTaskInput } from '@/domain/validation';

import { runRandomSteps, STEPS_PER_SEED } from './runRandomSteps';

/** The sequence of this seed includes a fix for each repair reason. */
const SEED = 3;

beforeEach(() => {
  expect.hasAssertions();
});

describe('in a random sequence of actions', () => {
  it('no fixed task is flagged again immediately', async () => {
    const fixedReasons = new Set();

    await runRandomSteps(SEED, async ({ app, stepName, savedResult }) => {
      if (stepName !== 'repairTask' || !savedResult) return;
      fixedReasons.add(savedResult.previous?.repairReason);
      await app.getTaskState().refreshTasks();

      const task = await app.dependencies.storage.loadTask(savedResult.task.id);
      expect(task).toMatchObject({ status: 'queued', repairReason: 'none', delayedUntil: null });
      expect(task?.delayCount).toBeLessThan(3);
    });

    expect(fixedReasons).toEqual(new Set(['expired', 'delayed', 'stalled']));
  });

  it('no finished task stays flagged', async () => {
    await runRandomSteps(SEED, async ({ app }) => {
      // The schema rejects a flagged closed task, so a violation can also be a reported error.
      expect(app.dependencies.errorReporter.errors).toEqual([]);
      expect((await app.loadClosedTasks(STEPS_PER_SEED)).filter(isInRepair)).toEqual([]);
    });
  });

  it('every stored task is valid for its type', async () => {
    await runRandomSteps(SEED, ({ app, savedResult }) => {
      if (!savedResult) return;
      const { task } = savedResult;
      const { now } = app.getTaskState();

      expect(validateTaskInput(getTaskInput(task), { now, original: task })).toEqual({});
      expect(task.bites.length > 0).toBe(task.type === 'elephant');
      expect(task.options.length > 0).toBe(task.type === 'orange');
      expect(Boolean(getNextBite(task))).toBe(task.type === 'elephant' && task.status !== 'done');
      expect(Boolean(getChosenOption(task))).toBe(['decided', 'defaulted'].includes(task.status));
      if (task.type !== 'frog' || !isTaskOpen(task)) expect(task.timerStartedAt).toBeNull();
    });
  });

  it('Undo restores the exact record', async () => {
    await runRandomSteps(SEED, async ({ app, savedResult }) => {
      if (!savedResult?.previous) return;
      const { task, previous } = savedResult;

      await app.getTaskState().revertTask(previous);

      expect(await app.dependencies.storage.loadTask(task.id)).toEqual(previous);
      // The action is applied again, so that later steps build on it.
      await app.getTaskState().revertTask(task);
    });
  });
});
