import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildElephant, buildTask, HOME, NOW, OFFICE } from '@test/builders';
import { getCardTitle, pressButton, pressRadio, pressTab, swipeCard } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('check 1: shows the empty state and the Add button to a subscriber without tasks', async () => {
  await renderApp();

  expect(screen.getByText('Nothing needs you now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a task' })).toBeOnTheScreen();
});

it('check 2: shows the task due in 2 h first, and the task due in 5 days after a swipe', async () => {
  await renderApp({
    tasks: [
      buildTask({ title: 'Later', deadline: NOW + 5 * DAY_MS }),
      buildTask({ title: 'Soon', deadline: NOW + 2 * HOUR_MS }),
    ],
  });
  expect(getCardTitle()).toBe('Soon');

  await swipeCard('next');

  expect(getCardTitle()).toBe('Later');
});

it('check 3: lists a task available tomorrow under Queued with its time, and not on Now', async () => {
  await renderApp({ tasks: [buildTask({ availableFrom: Date.parse('2027-01-09T09:00Z') })] });
  expect(getCardTitle()).toBeUndefined();

  await pressTab('Bag');
  await pressTab('Queued');

  expect(
    screen.getByRole('button', { name: 'Task, Available tomorrow at 09:00' }),
  ).toBeOnTheScreen();
});

it('check 4: shows bite C after two taps on Done, and completes the Elephant with the third', async () => {
  await renderApp({ tasks: [buildElephant({ biteTitles: ['A', 'B', 'C'] })] });

  await pressButton('Done');
  await pressButton('Done');
  expect(screen.getByText('C')).toBeOnTheScreen();

  await pressButton('Done');
  await pressTab('Bag');
  await pressTab('Completed');
  expect(screen.getByRole('button', { name: 'Task, Done today at 10:00' })).toBeOnTheScreen();
});

it('check 9: hides a Home task and shows a task without context while Office is selected', async () => {
  await renderApp({
    contexts: [HOME, OFFICE],
    tasks: [
      buildTask({ title: 'At home', contextId: HOME.id }),
      buildTask({ title: 'No context' }),
    ],
  });

  await pressButton('Context: Anywhere');
  await pressRadio('Office');

  expect(getCardTitle()).toBe('No context');
  expect(screen.queryByText('At home', { includeHiddenElements: true })).toBeNull();
});
