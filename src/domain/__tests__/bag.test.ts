import * as fc from 'fast-check';

import {
  contextIdArbitrary,
  createTaskListArbitrary,
  createTimeArbitrary,
} from '@test/arbitraries';
import { buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import { buildBagGroups, type BagSegment } from '../bag';
import { isTaskOpen } from '../task';
import { DAY_MS, HOUR_MS } from '../time';
import { applyTimeTransitions } from '../timeTransitions';

const OPEN_TASKS = [
  buildTask({ title: 'Plain' }),
  buildTask({ title: 'Urgent', deadline: NOW + HOUR_MS }),
  buildTask({ title: 'Flagged', repairReason: 'stalled' }),
  buildTask({ title: 'At home', contextId: HOME.id }),
  buildTask({ title: 'Mondays', ...WEEKDAY_WINDOW, windowDays: [1] }),
  buildTask({ title: 'Delayed', delayedUntil: NOW + DAY_MS }),
  buildTask({ title: 'Not yet', availableFrom: NOW + 23 * HOUR_MS }),
];
const HISTORY = {
  completedTasks: [
    buildTask({ title: 'Done last', status: 'done', completedAt: NOW }),
    buildTask({ title: 'Done first', status: 'done', completedAt: NOW - 3 * HOUR_MS }),
  ],
  removedTasks: [buildTask({ title: 'Removed', status: 'removed' })],
};

function listGroups(segment: BagSegment) {
  const query = { now: NOW, currentContextId: OFFICE.id };
  const groups = buildBagGroups(segment, OPEN_TASKS, HISTORY, query);
  return groups.map(({ id, items }) => [id, items.map(({ title }) => title)]);
}

describe('buildBagGroups', () => {
  it('lists Available now in queue order', () => {
    expect(listGroups('available')).toEqual([['inQueueOrder', ['Urgent', 'Plain']]]);
  });

  it('groups Queued by the day of return, then by what hides the task', () => {
    expect(listGroups('queued')).toEqual([
      ['2027-01-09', ['Not yet', 'Delayed']],
      ['2027-01-11', ['Mondays']],
      ['otherContext', ['At home']],
      ['inRepair', ['Flagged']],
    ]);
  });

  it('groups Completed by local day', () => {
    setTimeZone('America/Los_Angeles');

    expect(listGroups('completed')).toEqual([
      ['2027-01-08', ['Done last']],
      ['2027-01-07', ['Done first']],
    ]);
  });

  it('includes removed tasks in All', () => {
    expect(listGroups('all')).toEqual([
      ['available', ['Urgent', 'Plain']],
      ['queued', ['Not yet', 'Delayed', 'Mondays', 'At home', 'Flagged']],
      ['removed', ['Removed']],
      ['completed', ['Done last', 'Done first']],
    ]);
  });

  it('puts every task that is not removed in exactly one of the three segments', () => {
    const queryArbitrary = fc.record({
      now: createTimeArbitrary(0, 10),
      currentContextId: contextIdArbitrary,
    });

    fc.assert(
      fc.property(createTaskListArbitrary(30), queryArbitrary, (initialTasks, query) => {
        const tasks = initialTasks.map((task) => applyTimeTransitions(task, query.now));
        const completedTasks = tasks.filter(({ completedAt }) => completedAt !== null);
        const history = { ...HISTORY, completedTasks };

        const listedIds = (['available', 'queued', 'completed'] as const)
          .flatMap((segment) => buildBagGroups(segment, tasks.filter(isTaskOpen), history, query))
          .flatMap(({ items }) => items.map(({ id }) => id));

        expect(listedIds.sort()).toEqual(tasks.map(({ id }) => id).sort());
      }),
    );
  });
});
