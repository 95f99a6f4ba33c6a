import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, NOW, WEEKDAY_WINDOW } from '@test/builders';
import {
  doubleTapButton,
  enterText,
  getCardTitle,
  getToast,
  pressButton,
  pressRadio,
  swipeCard,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

describe('Done', () => {
  it('completes one task on a double tap', async () => {
    const app = await renderApp({ tasks: [buildTask({ title: 'A' }), buildTask({ title: 'B' })] });

    await doubleTapButton('Done');

    expect(await app.storage.loadOpenTasks()).toMatchObject([{ title: 'B' }]);
  });

  it('completes one bite on a double tap', async () => {
    await renderApp({ tasks: [buildElephant()] });

    await doubleTapButton('Done');

    expect(screen.getByText('Next bite · 2 of 3')).toBeOnTheScreen();
  });

  it('announces a toast that names the task', async () => {
    await renderApp({ tasks: [buildTask({ title: 'Call Ana' })] });

    await pressButton('Done');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That’s done, Call Ana',
    );
  });

  it('shows the card again after Undo', async () => {
    await renderApp({ tasks: [buildTask({ title: 'A' }), buildTask({ title: 'B' })] });
    await swipeCard('next');
    await pressButton('Done');

    await pressButton('Undo');

    expect(getCardTitle()).toBe('B');
  });

  it('keeps the card and tells the user when the write fails', async () => {
    const app = await renderApp({ tasks: [buildTask()] });
    app.database.shouldFail = (sql) => sql === 'COMMIT';

    await pressButton('Done');

    expect(getCardTitle()).toBe('Task');
    expect(getToast()).toHaveTextContent(/That didn’t save/);
  });
});

describe('after a bite', () => {
  const tasks = [
    buildTask({ title: 'First' }),
    buildElephant({ title: 'Second' }),
    buildTask({ title: 'Third' }),
  ];

  it('stays on the Elephant', async () => {
    await renderApp({ tasks });
    await swipeCard('next');

    await pressButton('Done');

    expect(getCardTitle()).toBe('Second');
  });

  it('moves to the next card without a delay on "Enough for now"', async () => {
    const app = await renderApp({ tasks });
    await swipeCard('next');
    await pressButton('Done');

    await pressButton('Enough for now');

    expect(getCardTitle()).toBe('Third');
    expect(await app.storage.loadTask('Second')).toMatchObject({ delayCount: 0 });
  });
});

describe('Delay', () => {
  it('shows the next window opening as the time of a preset', async () => {
    await renderApp({ now: Date.parse('2027-01-08T16:30Z'), tasks: [buildTask(WEEKDAY_WINDOW)] });

    await pressButton('Delay');

    expect(screen.getByRole('button', { name: 'In 1 hour, Mon 09:00' })).toBeOnTheScreen();
  });

  it('marks only the presets that end after the deadline', async () => {
    await renderApp({ tasks: [buildTask({ deadline: NOW + 2 * DAY_MS })] });

    await pressButton('Delay');

    expect(screen.getByRole('button', { name: /After its deadline/ })).toHaveAccessibleName(
      /^Next week/,
    );
  });

  it('warns before the third delay', async () => {
    await renderApp({ tasks: [buildTask({ delayCount: 2 })] });

    await pressButton('Delay');

    expect(screen.getByText(/third delay/)).toBeOnTheScreen();
  });

  it('counts a double tap on a preset once', async () => {
    const app = await renderApp({ tasks: [buildTask()] });
    await pressButton('Delay');

    await doubleTapButton(/^In 1 hour/);

    expect(await app.storage.loadTask('Task')).toMatchObject({ delayCount: 1 });
  });

  it('delays until a custom time', async () => {
    const app = await renderApp({ tasks: [buildTask()] });
    await pressButton('Delay');
    await pressButton('Pick a time');
    await pressButton('Wednesday 20 January');
    await enterText('Time', '14:30');

    await pressButton(/^Set to/);

    expect(await app.storage.loadTask('Task')).toMatchObject({
      delayedUntil: Date.parse('2027-01-20T14:30Z'),
    });
  });

  it('rejects a custom time in the past', async () => {
    await renderApp({ tasks: [buildTask()] });
    await pressButton('Delay');
    await pressButton('Pick a time');

    await pressButton('Friday 8 January');

    expect(screen.getByText('Pick a time in the future')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Set to/ })).toBeDisabled();
  });

  it('promises no return for a delay past the deadline', async () => {
    await renderApp({ tasks: [buildTask({ deadline: NOW + 8 * HOUR_MS })] });
    await pressButton('Delay');

    await pressButton(/^Next week/);

    expect(getToast()).toHaveTextContent(/Goes to the Repair Shop today at 18:00/);
  });

  it('closes its sheet when the task expires', async () => {
    const app = await renderApp({
      tasks: [buildTask({ deadline: NOW + MINUTE_MS }), buildTask({ title: 'Next' })],
    });
    await pressButton('Delay');

    await app.waitInForeground(MINUTE_MS);

    expect(screen.queryByText('Bring it back when?')).toBeNull();
  });
});

describe('Decide', () => {
  it('stores the chosen option', async () => {
    const app = await renderApp({ tasks: [buildOrange()] });
    await pressButton('Decide');
    await pressRadio('Switch');

    await pressButton('Choose “Switch”');

    expect(await app.storage.loadTask('Task')).toMatchObject({
      status: 'decided',
      options: [{ chosen: false }, { chosen: true }],
    });
  });
});
