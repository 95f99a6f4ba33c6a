import { getTaskInput } from '@/domain/taskInput';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, buildTaskInput, HOME, NOW } from '@test/builders';
import { createTestStores, startStores } from '@test/createTestStores';

describe('addTask', () => {
  it('stores a task that is present after a restart', async () => {
    const { actions, dependencies } = await createTestStores();

    const result = await actions.addTask(buildTaskInput({ title: 'Call Ana' }));

    const restartedStores = await startStores(dependencies);
    expect(restartedStores.tasks.getState().openTasks).toEqual([result.task]);
  });

  it('rejects an invalid input without writing', async () => {
    const { actions, storage } = await createTestStores();

    const result = await actions.addTask(buildTaskInput({ title: ' ' }));

    expect(result).toEqual({ status: 'invalid', errors: { title: 'titleRequired' } });
    expect(await storage.loadOpenTasks()).toEqual([]);
  });
});

describe('concurrent actions', () => {
  it('applies each action to the result of the previous one', async () => {
    const { actions, storage } = await createTestStores({ tasks: [buildElephant()] });

    await Promise.all([actions.completeBite('Task'), actions.completeBite('Task')]);

    const { bites } = await storage.loadTask('Task');
    expect(bites.map(({ done }) => done)).toEqual([true, true, false]);
  });

  it('reports the second completion of a task as outdated', async () => {
    const { actions } = await createTestStores({ tasks: [buildTask()] });

    const results = await Promise.all([actions.completeTask('Task'), actions.completeTask('Task')]);

    expect(results.map(({ status }) => status)).toEqual(['saved', 'outdated']);
  });
});

describe('an Orange whose deadline passed since the last refresh', () => {
  const orange = buildOrange({ deadline: NOW + MINUTE_MS });

  it('defaults instead of accepting a decision', async () => {
    const { actions, clock, storage } = await createTestStores({ tasks: [orange] });
    clock.advanceBy(MINUTE_MS);

    const result = await actions.decideTask('Task', 'option-1');

    expect(result).toEqual({ status: 'outdated' });
    expect(await storage.loadTask('Task')).toMatchObject({ status: 'defaulted' });
  });

  it('reports an edit as outdated instead of saving a part of it', async () => {
    const { actions, clock } = await createTestStores({ tasks: [orange] });
    clock.advanceBy(MINUTE_MS);

    const result = await actions.editTask(orange, {
      ...getTaskInput(orange),
      deadline: NOW + DAY_MS,
    });

    expect(result).toEqual({ status: 'outdated' });
  });
});

describe('delayTask', () => {
  it('rejects a time that is not in the future', async () => {
    const { actions } = await createTestStores({ tasks: [buildTask()] });

    expect(await actions.delayTask('Task', NOW)).toEqual({
      status: 'invalid',
      errors: { delayedUntil: 'timeInPast' },
    });
  });
});

describe('startFrogTimer', () => {
  const frogs = [buildTask({ title: 'A', type: 'frog' }), buildTask({ title: 'B', type: 'frog' })];

  it('stops the timer of another Frog', async () => {
    const { actions, storage } = await createTestStores({ tasks: frogs });
    await actions.startFrogTimer('A');

    await actions.startFrogTimer('B');

    expect((await storage.loadTask('A')).timerStartedAt).toBeNull();
    expect((await storage.loadTask('B')).timerStartedAt).toBe(NOW);
  });
});

describe('revertTask', () => {
  it('restores the exact record after a delay', async () => {
    const task = buildElephant({ doneCount: 1, delayCount: 2 });
    const { actions, clock, storage } = await createTestStores({ tasks: [task] });
    clock.advanceBy(MINUTE_MS);
    const { previous } = await actions.delayTask('Task', NOW + HOUR_MS);

    await actions.revertTask(previous);

    expect(await storage.loadTask('Task')).toEqual(task);
  });

  it('drops a context that was deleted after the action', async () => {
    const { actions } = await createTestStores({
      tasks: [buildTask({ contextId: HOME.id })],
      contexts: [HOME],
    });
    const { previous } = await actions.completeTask('Task');
    await actions.deleteContext(HOME);

    const { task } = await actions.revertTask(previous);

    expect(task).toMatchObject({ status: 'queued', contextId: null });
  });

  it('does not recreate a task that was deleted after the action', async () => {
    const { actions } = await createTestStores({ tasks: [buildTask()] });
    const { previous } = await actions.completeTask('Task');
    await actions.deleteTask('Task');

    expect(await actions.revertTask(previous)).toEqual({ status: 'outdated' });
  });
});

describe('without an entitlement', () => {
  it.each([
    ['addTask', (actions) => actions.addTask(buildTaskInput())],
    ['completeTask', (actions) => actions.completeTask('Task')],
    ['deleteTask', (actions) => actions.deleteTask('Task')],
  ])('%s is locked and writes nothing', async (_name, runAction) => {
    const { actions, storage } = await createTestStores({
      tasks: [buildTask()],
      isSubscribed: false,
    });

    expect(await runAction(actions)).toEqual({ status: 'locked' });
    expect(await storage.loadOpenTasks()).toEqual([buildTask()]);
  });
});
