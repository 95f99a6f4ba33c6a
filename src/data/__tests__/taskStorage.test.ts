import * as fc from 'fast-check';

import type { Task } from '@/domain/task';
import { completeTask, decideTask } from '@/domain/taskActions';
import { createTask } from '@/domain/taskInput';
import { createTaskArbitrary } from '@test/arbitraries';
import {
  buildElephant,
  buildOrange,
  buildTask,
  buildTaskInput,
  HOME,
  NOW,
  OFFICE,
  WEEKDAY_WINDOW,
} from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';

const CHILD_ROWS_SQL = 'SELECT taskId FROM bites UNION SELECT taskId FROM options';

describe('a round trip', () => {
  it('keeps every field of a task', async () => {
    const task = buildElephant({
      ...WEEKDAY_WINDOW,
      doneCount: 1,
      notes: 'Line 1\r\n\tLine 2',
      contextId: HOME.id,
      deadline: NOW + 1,
      reminderAt: NOW + 2,
      reminderNotificationId: 'reminder:Task',
      estimateMin: 1440,
      delayedUntil: NOW + 3,
      delayCount: 3,
      repairReason: 'delayed',
      updatedAt: NOW + 4,
      lastSurfacedAt: NOW + 5,
      lastActedAt: NOW + 6,
      repairedAt: NOW + 7,
      timerStartedAt: NOW + 8,
    });

    const { storage } = await createTestDependencies({ tasks: [task], contexts: [HOME] });

    expect(await storage.loadOpenTasks()).toEqual([task]);
  });

  it('keeps the order of the options and the chosen one', async () => {
    const orange = decideTask(buildOrange({ optionLabels: [...'ABCDE'] }), 'option-3', NOW);
    const task = { ...orange, options: [...orange.options].reverse() };

    const { storage } = await createTestDependencies({ tasks: [task] });

    expect(await storage.loadTask('Task')).toEqual(task);
  });

  it('keeps any valid task', async () => {
    const { storage } = await createTestDependencies({ contexts: [HOME, OFFICE] });

    await fc.assert(
      fc.asyncProperty(createTaskArbitrary(), async (task) => {
        await storage.saveTasks([task]);

        expect(await storage.loadTask(task.id)).toEqual(task);
      }),
    );
  });

  it.each([
    ['SQL', `'); DROP TABLE tasks; -- ?"`],
    ['escape sequences', '\\u0000 \\" \\'],
    ['a JSON object', '{ "a": [1, 2] }'],
    ['the JSON literal null', 'null'],
    ['a number with leading zeros', '007'],
    ['a number with an exponent', '1.50e3'],
    ['30 emoji', '🐸'.repeat(30)],
    ['joiners, combining marks and right-to-left text', '👩‍👩‍👧 e\u0301 \u202eשלום\u2028a'],
  ])('keeps %s in every text column', async (_name, text) => {
    const context = { ...HOME, name: text };
    const elephant = buildElephant({ id: 'elephant', title: text, biteTitles: [text] });
    const orange = buildOrange({ id: 'orange', notes: text, optionLabels: [text, 'Other'] });

    const { storage } = await createTestDependencies({
      tasks: [elephant, orange],
      contexts: [context],
    });

    expect(await storage.loadTask('elephant')).toEqual(elephant);
    expect(await storage.loadTask('orange')).toEqual(orange);
    expect(await storage.loadContexts()).toEqual([context]);
  });

  it.each([
    ['NUL characters', '\u0000a\u0000b'],
    ['a byte order mark', '\ufeffa\ufeffb'],
  ])('keeps a task created from text with %s', async (_name, text) => {
    const task = createTask('Task', buildTaskInput({ title: text, notes: text }), NOW);

    const { storage } = await createTestDependencies({ tasks: [task] });

    expect(await storage.loadTask('Task')).toEqual(task);
  });
});

describe('saveTasks', () => {
  const twoDefaults = buildOrange().options.map((option) => ({ ...option, isDefault: true }));

  it.each<[string, Task]>([
    ['an empty title', buildTask({ title: '' })],
    ['a title of 121 letters', buildTask({ title: 'a'.repeat(121) })],
    ['notes of 10,001 letters', buildTask({ notes: 'a'.repeat(10_001) })],
    ['a deadline before the start', buildTask({ deadline: NOW - 1 })],
    ['an estimate of 0', buildTask({ estimateMin: 0 })],
    ['an estimate of 1441', buildTask({ estimateMin: 1441 })],
    ['a window without days', buildTask({ ...WEEKDAY_WINDOW, windowDays: [] })],
    ['a window without an end', buildTask({ ...WEEKDAY_WINDOW, windowEnd: null })],
    ['a window that ends at its start', buildTask({ ...WEEKDAY_WINDOW, windowEnd: '09:00' })],
    ['an unknown context', buildTask({ contextId: 'unknown' })],
    ['a flagged done task', { ...completeTask(buildTask(), NOW), repairReason: 'expired' }],
    ['a done task without completedAt', buildTask({ status: 'done' })],
    ['a bite of 121 letters', buildElephant({ biteTitles: ['a'.repeat(121)] })],
    ['an Orange without a deadline', buildOrange({ deadline: null })],
    ['an option of 81 letters', buildOrange({ optionLabels: ['a', 'b'.repeat(81)] })],
    ['6 options', buildOrange({ optionLabels: [...'abcdef'] })],
    ['2 defaults', { ...buildOrange(), options: twoDefaults }],
  ])('rejects the whole batch for %s', async (_name, invalidTask) => {
    const { storage } = await createTestDependencies();

    const write = storage.saveTasks([buildTask({ title: 'Valid' }), invalidTask]);

    await expect(write).rejects.toThrow('constraint failed');
    expect(await storage.loadOpenTasks()).toEqual([]);
  });

  it('swaps the positions of two bites', async () => {
    const task = buildElephant({ biteTitles: ['A', 'B'] });
    const { storage } = await createTestDependencies({ tasks: [task] });
    const bites = [...task.bites].reverse().map((bite, position) => ({ ...bite, position }));

    await storage.saveTasks([{ ...task, bites }]);

    expect(await storage.loadTask('Task')).toEqual({ ...task, bites });
  });

  it.each([buildElephant(), buildOrange()])(
    'deletes the child rows of an $type that changes type',
    async (task) => {
      const { storage, database } = await createTestDependencies({ tasks: [task] });

      await storage.saveTasks([buildTask()]);

      expect(await database.getAllAsync(CHILD_ROWS_SQL)).toEqual([]);
    },
  );
});

describe('deleteTask', () => {
  it.each([
    ['bites', buildElephant],
    ['options', buildOrange],
  ])('deletes the %s of that task only', async (_table, buildParentTask) => {
    const tasks = [buildParentTask({ title: 'A' }), buildParentTask({ title: 'B' })];
    const { storage, database } = await createTestDependencies({ tasks });

    await storage.deleteTask('A');

    expect(await database.getAllAsync(CHILD_ROWS_SQL)).toEqual([{ taskId: 'B' }]);
  });
});

describe('saveContext', () => {
  it('rejects a name that differs from another only in case', async () => {
    const { storage } = await createTestDependencies({ contexts: [HOME] });

    await expect(storage.saveContext({ ...OFFICE, name: 'HOME' })).rejects.toThrow('UNIQUE');
  });
});
