import { completeTask } from '@/domain/taskActions';
import { getTaskInput } from '@/domain/taskInput';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, HOME, NOW } from '@test/builders';
import { createTestStores } from '@test/createTestStores';

import type { ContextActions } from '../tasks/contextActions';
import type { TaskState } from '../tasks/taskStore';
import type { UserActions } from '../tasks/userActions';

const ELEPHANT = buildElephant({ title: 'Elephant', contextId: HOME.id });
const ORANGE = buildOrange({ title: 'Orange', repairReason: 'stalled' });
const TASKS = [
  ELEPHANT,
  ORANGE,
  buildTask({ title: 'Plain', delayedUntil: NOW + DAY_MS }),
  buildTask({ title: 'Frog', type: 'frog' }),
  buildTask({ title: 'Running Frog', type: 'frog', timerStartedAt: NOW }),
  buildOrange({ title: 'Overdue Orange', deadline: NOW + MINUTE_MS }),
  completeTask(buildElephant({ title: 'Done' }), NOW),
];

const WRITES: Record<
  keyof UserActions | keyof ContextActions,
  (actions: TaskState) => Promise<{ status: string }>
> = {
  addTask: (actions) => actions.addTask(getTaskInput(ELEPHANT)),
  editTask: (actions) => actions.editTask(ELEPHANT, getTaskInput(ORANGE)),
  completeTask: (actions) => actions.completeTask('Elephant'),
  completeBite: (actions) => actions.completeBite('Elephant'),
  decideTask: (actions) => actions.decideTask('Orange', 'option-1'),
  delayTask: (actions) => actions.delayTask('Elephant', NOW + DAY_MS),
  endDelay: (actions) => actions.endDelay('Plain'),
  convertToFrog: (actions) => actions.convertToFrog('Plain'),
  startFrogTimer: (actions) => actions.startFrogTimer('Frog'),
  stopFrogTimer: (actions) => actions.stopFrogTimer('Running Frog'),
  repairTask: (actions) =>
    actions.repairTask('Orange', { kind: 'bites', input: getTaskInput(ELEPHANT) }),
  removeTask: (actions) => actions.removeTask('Elephant'),
  reopenTask: (actions) => actions.reopenTask('Done'),
  revertTask: (actions) => actions.revertTask(buildElephant({ title: 'Done' })),
  deleteTask: (actions) => actions.deleteTask('Elephant'),
  addContext: (actions) => actions.addContext('Garden'),
  updateContext: (actions) => actions.updateContext({ ...HOME, name: 'Flat' }),
  deleteContext: (actions) => actions.deleteContext(HOME),
};

/** A time transition is due, so that each write of a task includes a second task. */
async function startApp() {
  const app = await createTestStores({ tasks: TASKS, contexts: [HOME] });
  app.clock.advanceBy(MINUTE_MS);
  app.database.statements.length = 0;
  return app;
}

function readAllRows({ database }: Awaited<ReturnType<typeof startApp>>) {
  const tables = ['tasks', 'bites', 'options', 'contexts'];
  return Promise.all(tables.map((table) => database.getAllAsync(`SELECT * FROM ${table}`)));
}

describe('a failure at any statement', () => {
  it.each(Object.entries(WRITES))(
    'of %s is reported, changes nothing and allows a retry',
    async (_name, runWrite) => {
      const referenceApp = await startApp();
      await runWrite(referenceApp.actions);
      const statementCount = referenceApp.database.statements.length;
      const app = await startApp();
      const initialRows = await readAllRows(app);
      const initialState = app.stores.tasks.getState();

      for (let failureIndex = 0; failureIndex < statementCount; failureIndex += 1) {
        let statementIndex = 0;
        app.database.shouldFail = () => statementIndex++ === failureIndex;

        expect(await runWrite(app.actions)).toEqual({ status: 'failed' });
        expect(await readAllRows(app)).toEqual(initialRows);
        expect(app.stores.tasks.getState()).toBe(initialState);
      }

      expect(app.errorReporter.errors).toHaveLength(statementCount);
      expect(await runWrite(app.actions)).toMatchObject({ status: 'saved' });
    },
  );
});
