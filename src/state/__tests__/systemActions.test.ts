import { MINUTE_MS } from '@/domain/time';
import { buildOrange, buildTask, NOW } from '@test/builders';
import { createTestStores } from '@test/createTestStores';
import { setTimeZone } from '@test/timeZone';

describe('refreshTasks', () => {
  const dueTask = buildTask({ deadline: NOW + MINUTE_MS });

  it('only advances now when no transition is due', async () => {
    const { actions, clock, database, stores } = await createTestStores({
      tasks: [buildOrange(), buildTask({ title: 'Expired', deadline: NOW })],
    });
    const { openTasks } = stores.tasks.getState();
    database.statements.length = 0;
    clock.advanceBy(MINUTE_MS);

    await actions.refreshTasks();

    expect(database.statements).toEqual([]);
    expect(stores.tasks.getState().openTasks).toBe(openTasks);
    expect(stores.tasks.getState().now).toBe(NOW + MINUTE_MS);
  });

  it('stores a due transition without an entitlement', async () => {
    const { actions, clock, storage } = await createTestStores({
      tasks: [dueTask],
      isSubscribed: false,
    });
    clock.advanceBy(MINUTE_MS);

    await actions.refreshTasks();

    expect(await storage.loadTask('Task')).toMatchObject({ repairReason: 'expired' });
  });

  describe('when the write fails', () => {
    async function failRefresh() {
      const app = await createTestStores({ tasks: [dueTask] });
      app.clock.advanceBy(MINUTE_MS);
      app.database.shouldFail = (sql) => sql === 'COMMIT';
      await app.actions.refreshTasks();
      return app;
    }

    it('reports the error and only advances now', async () => {
      const { errorReporter, stores } = await failRefresh();

      expect(errorReporter.errors).toHaveLength(1);
      expect(stores.tasks.getState()).toMatchObject({ now: NOW + MINUTE_MS, openTasks: [dueTask] });
    });

    it('stores the transition on the next refresh', async () => {
      const { actions, database, storage } = await failRefresh();
      database.shouldFail = () => false;

      await actions.refreshTasks();

      expect(await storage.loadTask('Task')).toMatchObject({ repairReason: 'expired' });
    });
  });
});

describe('markTaskSurfaced', () => {
  it('changes only lastSurfacedAt', async () => {
    const { actions, storage } = await createTestStores({ tasks: [buildTask()], now: NOW + 1 });

    await actions.markTaskSurfaced('Task');

    expect(await storage.loadTask('Task')).toEqual(buildTask({ lastSurfacedAt: NOW + 1 }));
  });

  it.each([
    ['keeps the time on the same local day', '2027-01-08T23:59-05:00', '2027-01-08T10:00Z'],
    ['updates the time on the next local day', '2027-01-09T00:00-05:00', '2027-01-09T05:00Z'],
  ])('%s', async (_name, secondViewTime, expectedTime) => {
    setTimeZone('America/New_York');
    const { actions, clock, storage } = await createTestStores({ tasks: [buildTask()] });
    await actions.markTaskSurfaced('Task');
    clock.setTime(Date.parse(secondViewTime));
    await actions.refreshTasks();

    await actions.markTaskSurfaced('Task');

    expect((await storage.loadTask('Task'))?.lastSurfacedAt).toBe(Date.parse(expectedTime));
  });

  it('reports a failed write and keeps the task', async () => {
    const { actions, database, errorReporter, stores } = await createTestStores({
      tasks: [buildTask()],
    });
    database.shouldFail = (sql) => sql === 'COMMIT';

    await actions.markTaskSurfaced('Task');

    expect(errorReporter.errors).toHaveLength(1);
    expect(stores.tasks.getState().openTasks).toEqual([buildTask()]);
  });
});
