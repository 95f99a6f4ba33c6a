import { screen } from '@testing-library/react-native';

import { completeTask } from '@/domain/taskActions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';
import { getCardTitle, pressButton, pressRadio, swipeCard } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const buildTasks = (...titles: string[]) => titles.map((title) => buildTask({ title }));

describe('paging', () => {
  it('mounts at most three cards', async () => {
    await renderApp({ tasks: buildTasks('A', 'B', 'C', 'D', 'E') });

    await swipeCard('next');
    await swipeCard('next');

    expect(screen.getAllByTestId('task-card', { includeHiddenElements: true })).toHaveLength(3);
  });

  it('stays on the first card after a swipe to the previous one', async () => {
    await renderApp({ tasks: buildTasks('A', 'B') });

    await swipeCard('previous');

    expect(getCardTitle()).toBe('A');
  });

  it('moves in both directions without a gesture', async () => {
    await renderApp({ tasks: buildTasks('A', 'B', 'C') });

    await pressButton('Next card');
    await pressButton('Next card');
    await pressButton('Previous card');

    expect(getCardTitle()).toBe('B');
  });

  it('changes only lastSurfacedAt on a task that is swiped to', async () => {
    const app = await renderApp({ tasks: buildTasks('A', 'B') });

    await swipeCard('next');

    expect(await app.storage.loadTask('B')).toEqual(buildTask({ title: 'B', lastSurfacedAt: NOW }));
  });
});

describe('the minute refresh', () => {
  it('shows a task that starts at midnight', async () => {
    const midnight = Date.parse('2027-01-09T00:00Z');
    const app = await renderApp({
      now: midnight - MINUTE_MS,
      tasks: [buildTask({ availableFrom: midnight })],
    });

    await app.waitInForeground(MINUTE_MS);

    expect(getCardTitle()).toBe('Task');
  });

  it('keeps the visible card when another task outranks it', async () => {
    const frog = buildTask({ title: 'Frog', type: 'frog', availableFrom: NOW + MINUTE_MS });
    const app = await renderApp({ tasks: [buildTask(), frog] });

    await app.waitInForeground(MINUTE_MS);

    expect(getCardTitle()).toBe('Task');
    expect(screen.getByLabelText('2 of 2')).toBeOnTheScreen();
  });
});

describe('returning to the top card', () => {
  it.each([
    ['Done', () => pressButton('Done')],
    ['a foreground', (app) => app.waitInBackground(0)],
    ['a context change', () => pressButton(/^Context/).then(() => pressRadio('Home'))],
  ])('happens after %s', async (_name, runEvent) => {
    const app = await renderApp({ tasks: buildTasks('A', 'B', 'C'), contexts: [HOME] });
    await swipeCard('next');

    await runEvent(app);

    expect(getCardTitle()).toBe('A');
  });
});

describe('the reason phrase', () => {
  it.each([
    [{}, 'First in line, and nothing is urgent'],
    [{ type: 'frog', reminderAt: NOW }, 'First in line: its reminder went off, a Frog'],
    [{ type: 'frog' }, 'First because it’s a Frog'],
    [
      { type: 'frog', deadline: NOW + HOUR_MS, reminderAt: NOW },
      'First because it’s due soon, and a Frog',
    ],
    [{ availableFrom: NOW - 2 * DAY_MS }, 'First because it has waited 2 days'],
  ])('explains the top task %j', async (overrides, expectedPhrase) => {
    await renderApp({ tasks: [buildTask(overrides)] });

    expect(screen.getByRole('button', { name: expectedPhrase })).toBeOnTheScreen();
  });

  it('opens the score breakdown', async () => {
    await renderApp({
      tasks: [
        buildTask({ type: 'frog', deadline: NOW + HOUR_MS, availableFrom: NOW - 3 * DAY_MS }),
      ],
    });

    await pressButton(/^First because/);

    expect(screen.getAllByText(/^\+?\d+$/).map(({ props }) => props.children)).toEqual([
      '+100',
      '+20',
      '+15',
      135,
    ]);
  });
});

describe('the empty state', () => {
  it('says when the next task is ready', async () => {
    await renderApp({ tasks: [buildTask({ ...WEEKDAY_WINDOW, availableFrom: NOW + DAY_MS })] });

    expect(screen.getByText('Your next task is ready on Monday at 09:00.')).toBeOnTheScreen();
  });

  it('offers to switch when only the context hides tasks', async () => {
    await renderApp({
      tasks: [buildTask({ contextId: HOME.id })],
      contexts: [HOME, OFFICE],
      settings: { currentContextId: OFFICE.id },
    });

    await pressButton('Switch to Anywhere');

    expect(getCardTitle()).toBe('Task');
  });

  it('counts the tasks done today', async () => {
    await renderApp({
      tasks: [buildTask(), completeTask(buildTask({ title: 'Old' }), NOW - DAY_MS)],
    });

    await pressButton('Done');

    expect(await screen.findByText('1 done today')).toBeOnTheScreen();
  });
});
