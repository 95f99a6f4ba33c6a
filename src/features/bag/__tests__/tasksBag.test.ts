import { screen } from '@testing-library/react-native';

import { completeTask } from '@/domain/taskActions';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';
import { enterText, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openSegment(segment: string, options?) {
  const app = await renderApp(options);
  await pressTab('Bag');
  await pressTab(segment);
  return app;
}

it.each([
  ['Available now', 'Nothing is ready now'],
  ['Queued', 'Nothing is waiting'],
  ['Completed', 'Nothing finished yet'],
  ['All', 'Your bag is empty'],
])('shows the empty state of %s', async (segment, expectedTitle) => {
  await openSegment(segment);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  ['Delayed until 18:00', { delayedUntil: NOW + 8 * HOUR_MS }],
  ['Its hours start on Monday at 09:00', { ...WEEKDAY_WINDOW, windowDays: [1] }],
  ['Waiting for Office', { contextId: OFFICE.id }],
  ['Delayed 3 times', { repairReason: 'delayed', delayCount: 3 }],
])('lists a task under Queued as "%s"', async (expectedReason, overrides) => {
  await openSegment('Queued', {
    tasks: [buildTask(overrides)],
    contexts: [HOME, OFFICE],
    settings: { currentContextId: HOME.id },
  });

  expect(screen.getByRole('button', { name: `Task, ${expectedReason}` })).toBeOnTheScreen();
});

it('counts only the current week above Completed', async () => {
  await openSegment('Completed', {
    tasks: [
      completeTask(buildTask({ title: 'A', type: 'frog' }), NOW),
      completeTask(buildTask({ title: 'B', type: 'frog' }), NOW - DAY_MS),
      completeTask(buildTask({ title: 'C' }), NOW - 4 * DAY_MS),
      completeTask(buildTask({ title: 'D' }), NOW - 5 * DAY_MS),
    ],
  });

  expect(await screen.findByText('3 done this week, 2 of them Frogs')).toBeOnTheScreen();
});

it('loads the history on Retry after a failed read', async () => {
  const app = await openSegment('Queued', { tasks: [completeTask(buildTask(), NOW)] });
  app.database.shouldFail = () => true;
  await pressTab('Completed');
  app.database.shouldFail = () => false;

  await pressButton('Retry');

  expect(screen.getByText('Task')).toBeOnTheScreen();
});

describe('search', () => {
  const tasks = [
    buildTask({ title: 'Café' }),
    completeTask(buildTask({ title: 'Cafeteria' }), NOW),
    buildTask({ title: 'Car' }),
  ];

  it('filters open and finished tasks', async () => {
    await openSegment('All', { tasks });

    await enterText('Search by title', 'cafe');

    expect(screen.getAllByText(/^Ca[fr]/).map(({ props }) => props.children)).toEqual([
      'Café',
      'Cafeteria',
    ]);
  });

  it('offers to search all tasks when the segment has no match', async () => {
    await openSegment('Queued', { tasks });
    await enterText('Search by title', 'teria');

    await pressButton('Search all tasks');

    expect(screen.getByText('Cafeteria')).toBeOnTheScreen();
  });
});
