import * as fc from 'fast-check';

import { createTaskListArbitrary } from '@test/arbitraries';
import { buildTask, HOME, NOW, OFFICE } from '@test/builders';

import { getQueuePosition, rankTasks } from '../queue';
import type { Task } from '../task';
import { DAY_MS, HOUR_MS } from '../time';

const QUERY = { now: NOW, currentContextId: OFFICE.id };

describe('rankTasks', () => {
  it('orders the available tasks by descending score', () => {
    const tasks = [
      buildTask({ title: 'No deadline' }),
      buildTask({ title: 'Due in 5 days', deadline: NOW + 5 * DAY_MS }),
      buildTask({ title: 'Other context', contextId: HOME.id }),
      buildTask({ title: 'Frog', type: 'frog' }),
      buildTask({ title: 'Due in 2 h', deadline: NOW + 2 * HOUR_MS }),
    ];

    expect(rankTasks(tasks, QUERY).map(({ id }) => id)).toEqual([
      'Due in 2 h',
      'Frog',
      'Due in 5 days',
      'No deadline',
    ]);
  });

  it.each<[string, Partial<Task>, Partial<Task>]>([
    [
      'the earlier deadline',
      { id: 'b', deadline: NOW + HOUR_MS },
      { id: 'a', deadline: NOW + HOUR_MS + 1, createdAt: NOW - 1 },
    ],
    [
      'a deadline over none',
      { id: 'b', deadline: NOW + 30 * DAY_MS },
      { id: 'a', createdAt: NOW - 1 },
    ],
    ['the earlier createdAt', { id: 'b', createdAt: NOW - 1 }, { id: 'a' }],
    ['the lower id', { id: 'a' }, { id: 'b' }],
  ])('breaks a tie in favour of %s', (_name, firstFields, secondFields) => {
    const first = buildTask(firstFields);
    const second = buildTask(secondFields);

    expect(rankTasks([second, first], QUERY)).toEqual([first, second]);
  });

  it('does not depend on the input order', () => {
    const permutationArbitrary = createTaskListArbitrary(30).chain((tasks) =>
      fc.tuple(fc.constant(tasks), fc.shuffledSubarray(tasks, { minLength: tasks.length })),
    );

    fc.assert(
      fc.property(permutationArbitrary, ([tasks, shuffledTasks]) => {
        expect(rankTasks(shuffledTasks, QUERY)).toEqual(rankTasks(tasks, QUERY));
      }),
    );
  });
});

describe('getQueuePosition', () => {
  const tasks = [buildTask({ title: 'Frog', type: 'frog' }), buildTask({ reminderAt: NOW })];

  it.each<[string, number | null, Partial<Task>]>([
    ['outranks the others', 1, { deadline: NOW + HOUR_MS }],
    ['scores less than its stored version', 2, {}],
    ['is unavailable', null, { availableFrom: NOW + 1 }],
  ])('gives a changed task that %s position %p', (_name, expectedPosition, fields) => {
    expect(getQueuePosition(buildTask(fields), tasks, QUERY)).toBe(expectedPosition);
  });

  it('agrees with rankTasks', () => {
    fc.assert(
      fc.property(createTaskListArbitrary(20), (allTasks) => {
        const rankedTasks = rankTasks(allTasks, QUERY);

        expect(rankedTasks.map((task) => getQueuePosition(task, allTasks, QUERY))).toEqual(
          rankedTasks.map((_task, index) => index + 1),
        );
      }),
    );
  });
});
