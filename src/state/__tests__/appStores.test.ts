import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { completeTask, decideTask, removeTask } from '@/domain/taskActions';
import { DAY_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, HOME, NOW } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';
import { createTestStores, startStores } from '@test/createTestStores';

import { createAppStores, loadAppStores } from '../appStores';

describe('loadAppStores', () => {
  it('reads no row of a closed task', async () => {
    const dependencies = await createTestDependencies({
      tasks: [
        buildElephant({ title: 'Open' }),
        completeTask(buildElephant({ title: 'Closed 1' }), NOW),
        decideTask(buildOrange({ title: 'Closed 2' }), 'option-1', NOW),
        removeTask(buildTask({ title: 'Closed 3' }), NOW),
      ],
    });
    const querySpy = jest.spyOn(dependencies.database, 'getAllAsync');

    await startStores(dependencies);

    const rowsJson = JSON.stringify(
      await Promise.all(querySpy.mock.results.map(({ value }) => value)),
    );
    expect(rowsJson).toContain('Open');
    expect(rowsJson).not.toContain('Closed');
  });

  it('applies the transitions that became due while the app was closed', async () => {
    const { storage } = await createTestStores({ tasks: [buildOrange()], now: NOW + 3 * DAY_MS });

    expect(await storage.loadTask('Task')).toMatchObject({ status: 'defaulted' });
  });

  it('succeeds on a retry after the database failed to open', async () => {
    const dependencies = await createTestDependencies({ tasks: [buildTask()] });
    jest.spyOn(dependencies, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    const stores = createAppStores(dependencies);
    await expect(loadAppStores(stores)).rejects.toThrow('SQLITE_BUSY');

    await loadAppStores(stores);

    expect(stores.tasks.getState().openTasks).toEqual([buildTask()]);
  });

  it.each<[string, () => Promise<string | null>]>([
    ['missing', async () => null],
    ['empty', async () => ''],
    ['truncated', async () => '{"active":tr'],
    ['not objects', async () => '[true]'],
    ['incomplete', async () => '{"active":true}'],
    ['unreadable', () => Promise.reject(new Error('I/O error'))],
  ])(
    'uses the default settings and entitlement, and keeps the tasks, when both are %s',
    async (_name, getItem) => {
      const tasks = [buildElephant({ contextId: HOME.id })];
      const dependencies = await createTestDependencies({ tasks, contexts: [HOME] });
      jest.spyOn(dependencies.keyValueStorage, 'getItem').mockImplementation(getItem);

      const stores = await startStores(dependencies);

      expect(stores.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
      expect(stores.entitlement.getState().entitlement).toEqual(NO_ENTITLEMENT);
      expect(stores.tasks.getState().openTasks).toEqual(tasks);
      expect(await dependencies.storage.loadOpenTasks()).toEqual(tasks);
    },
  );
});
