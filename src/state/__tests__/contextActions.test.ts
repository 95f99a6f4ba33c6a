import { completeTask } from '@/domain/taskActions';
import { buildTask, HOME, NOW, OFFICE } from '@test/builders';
import { createTestStores } from '@test/createTestStores';

import { getCurrentContextId } from '../appStores';

describe('addContext', () => {
  it('stores the trimmed name, without an entitlement', async () => {
    const { actions, storage } = await createTestStores({ isSubscribed: false });

    await actions.addContext(' Garden ');

    expect(await storage.loadContexts()).toMatchObject([{ name: 'Garden' }]);
  });

  it('rejects the second of two concurrent calls with the same name', async () => {
    const { actions } = await createTestStores();

    const [, result] = await Promise.all([actions.addContext('Büro'), actions.addContext('BÜRO')]);

    expect(result).toEqual({ status: 'invalid', error: 'contextNameDuplicate' });
  });
});

describe('updateContext', () => {
  it('changes the case and the colour of a context, and keeps its position', async () => {
    const { actions, storage, stores } = await createTestStores({ contexts: [OFFICE, HOME] });
    const context = { ...OFFICE, name: 'OFFICE', colour: '#D9702B' };

    await actions.updateContext(context);

    expect(stores.tasks.getState().contexts).toEqual([context, HOME]);
    expect(await storage.loadContexts()).toEqual([context, HOME]);
  });

  it('renames a context when there are 50', async () => {
    const otherContexts = Array.from({ length: 49 }, (_, index) => ({
      ...OFFICE,
      id: `${index}`,
      name: `${index}`,
    }));
    const { actions } = await createTestStores({ contexts: [HOME, ...otherContexts] });

    expect(await actions.updateContext({ ...HOME, name: 'Flat' })).toMatchObject({
      status: 'saved',
    });
  });
});

describe('deleteContext', () => {
  it.each([buildTask(), completeTask(buildTask(), NOW)])(
    'keeps a $status task, without a context',
    async (task) => {
      const { actions, storage } = await createTestStores({
        contexts: [HOME],
        tasks: [{ ...task, contextId: HOME.id }],
      });

      await actions.deleteContext(HOME);

      expect(await storage.loadTask('Task')).toEqual(task);
    },
  );

  it('deselects the current context', async () => {
    const { actions, stores } = await createTestStores({
      contexts: [HOME, OFFICE],
      settings: { currentContextId: HOME.id },
    });

    await actions.deleteContext(HOME);

    expect(getCurrentContextId(stores)).toBeNull();
  });
});
