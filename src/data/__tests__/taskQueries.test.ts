import * as fc from 'fast-check';

import { matchesSearchQuery } from '@/domain/search';
import type { Task } from '@/domain/task';
import { applyDefaultOption, completeTask, decideTask, removeTask } from '@/domain/taskActions';
import { buildOrange, buildTask, NOW } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';

const tasks = [
  buildTask({ title: 'Open' }),
  completeTask(buildTask({ title: 'Done' }), NOW + 1),
  completeTask(buildTask({ title: 'Done Frog', type: 'frog' }), NOW + 4),
  decideTask(buildOrange({ title: 'Decided' }), 'option-1', NOW + 2),
  applyDefaultOption(buildOrange({ title: 'Defaulted', deadline: NOW + 3 }), NOW + 3),
  removeTask(buildTask({ title: 'Removed first' }), NOW + 5),
  removeTask(buildTask({ title: 'Removed last' }), NOW + 6),
];

function getTitles(loadedTasks: Task[]): string[] {
  return loadedTasks.map(({ title }) => title);
}

describe('loadCompletedTasks', () => {
  it.each([
    ['', 10, ['Done Frog', 'Defaulted', 'Decided', 'Done']],
    ['', 2, ['Done Frog', 'Defaulted']],
    ['done', 2, ['Done Frog', 'Done']],
  ])('for query %p and limit %i returns %j', async (searchQuery, limit, expectedTitles) => {
    const { storage } = await createTestDependencies({ tasks });

    const completedTasks = await storage.loadCompletedTasks({ searchQuery, limit });

    expect(getTitles(completedTasks)).toEqual(expectedTitles);
  });

  it('finds the same titles as matchesSearchQuery', async () => {
    const unit = fc.constantFrom(...'eEéß sSТт搬🐸%_\\"\'’[1.0', 'null');
    const titles = fc.sample(fc.string({ unit, minLength: 1, maxLength: 8 }), 60);
    const { storage } = await createTestDependencies({
      tasks: titles.map((title, index) =>
        completeTask(buildTask({ id: `${index}`, title }), NOW - index),
      ),
    });

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 3 }), async (searchQuery) => {
        const foundTasks = await storage.loadCompletedTasks({ searchQuery, limit: titles.length });

        expect(getTitles(foundTasks)).toEqual(
          titles.filter((title) => matchesSearchQuery(title, searchQuery)),
        );
      }),
    );
  });
});

describe('loadRemovedTasks', () => {
  it.each([
    ['', ['Removed last', 'Removed first']],
    ['FIRST', ['Removed first']],
  ])('for query %p returns %j', async (searchQuery, expectedTitles) => {
    const { storage } = await createTestDependencies({ tasks });

    const removedTasks = await storage.loadRemovedTasks({ searchQuery, limit: 10 });

    expect(getTitles(removedTasks)).toEqual(expectedTitles);
  });
});

describe('loadTasksDefaultedAfter', () => {
  it('excludes an Orange that defaulted at exactly that time', async () => {
    const { storage } = await createTestDependencies({ tasks });

    expect(getTitles(await storage.loadTasksDefaultedAfter(NOW + 2))).toEqual(['Defaulted']);
    expect(getTitles(await storage.loadTasksDefaultedAfter(NOW + 3))).toEqual([]);
  });
});

describe('countTasksCompletedSince', () => {
  it('counts the tasks and the Frogs from that time, inclusive', async () => {
    const { storage } = await createTestDependencies({ tasks });

    expect(await storage.countTasksCompletedSince(NOW + 2)).toEqual({ taskCount: 3, frogCount: 1 });
  });
});
