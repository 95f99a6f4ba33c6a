import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, NOW, WEEKDAY_WINDOW } from '@test/builders';
import { enterText, pressButton, pressRadio, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const STALLED = { createdAt: NOW - 14 * DAY_MS, availableFrom: NOW - 14 * DAY_MS };
const EXPIRED = { ...STALLED, deadline: NOW - DAY_MS };

async function openRepairShop(...tasks) {
  const app = await renderApp({ tasks });
  await pressTab(/^Repair/);
  return app;
}

async function chooseFix(name: string) {
  await pressButton('Other fixes, Task');
  await pressButton(new RegExp(`^${name}`));
}

const confirmFix = () => pressButton('Put it back in the queue');

describe('the list', () => {
  const buildStalledTasks = (count: number) =>
    Array.from({ length: count }, (_, index) => buildTask({ ...STALLED, title: `Task ${index}` }));

  it('shows the empty state', async () => {
    await openRepairShop(buildTask());

    expect(screen.getByText('Nothing to repair')).toBeOnTheScreen();
  });

  it.each([
    ['Expired yesterday', EXPIRED],
    ['Stalled for 14 days', STALLED],
  ])('gives the reason "%s"', async (expectedReason, overrides) => {
    await openRepairShop(buildTask(overrides));

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it.each([
    [5, 5],
    [6, 3],
  ])('with %i flagged tasks shows %i cards', async (taskCount, expectedCount) => {
    await openRepairShop(...buildStalledTasks(taskCount));

    expect(screen.getAllByTestId('repair-card')).toHaveLength(expectedCount);
  });

  it('unfolds the remaining tasks', async () => {
    await openRepairShop(...buildStalledTasks(6));

    await pressButton('Show the other 3');

    expect(screen.getAllByTestId('repair-card')).toHaveLength(6);
  });
});

describe('a suggested fix', () => {
  it.each([
    ['New deadline', EXPIRED, { deadline: Date.parse('2027-01-09T18:00Z') }],
    ['Make it a Frog', { ...STALLED, estimateMin: 5 }, { type: 'frog' }],
    ['Shrink estimate', { ...STALLED, estimateMin: 45 }, { estimateMin: 15 }],
  ])('"%s" takes two taps', async (label, overrides, expectedFields) => {
    const app = await openRepairShop(buildTask(overrides));

    await pressButton(`${label}, Task`);
    await confirmFix();

    expect(await app.storage.loadTask('Task')).toMatchObject({
      ...expectedFields,
      repairReason: 'none',
    });
  });

  it('is undone to the exact record', async () => {
    const app = await openRepairShop(buildTask({ ...STALLED, estimateMin: 180 }));
    const flaggedTask = await app.storage.loadTask('Task');
    await pressButton('Break into bites, Task');
    await enterText('Bite 1', 'A');
    await confirmFix();

    await pressButton('Undo');

    expect(await app.storage.loadTask('Task')).toEqual(flaggedTask);
  });
});

describe('the preview', () => {
  it('gives the position in the queue', async () => {
    await openRepairShop(
      buildTask(EXPIRED),
      buildTask({ title: 'Urgent', deadline: NOW + HOUR_MS }),
      buildTask({ title: 'Calm' }),
    );

    await chooseFix('New deadline');

    expect(screen.getByText('Goes back 2nd in your queue')).toBeOnTheScreen();
  });

  it('gives the next window opening', async () => {
    await openRepairShop(buildTask({ ...EXPIRED, ...WEEKDAY_WINDOW, windowDays: [1] }));

    await chooseFix('New deadline');

    expect(screen.getByText('Back on Monday at 09:00')).toBeOnTheScreen();
  });
});

describe('other fixes', () => {
  it.each([
    ['Already done', 'done'],
    ['Remove', 'removed'],
  ])('"%s" sets the status %s', async (label, status) => {
    const app = await openRepairShop(buildTask(STALLED));

    await chooseFix(label);

    expect(await app.storage.loadTask('Task')).toMatchObject({ status });
  });

  it('decides an Orange', async () => {
    const app = await openRepairShop(buildOrange(STALLED));
    await chooseFix('Decide');

    await pressButton(/^Choose/);

    expect(await app.storage.loadTask('Task')).toMatchObject({ status: 'decided' });
  });

  it('removes the deadline of an expired task in the same step', async () => {
    const app = await openRepairShop(buildTask(EXPIRED));
    await chooseFix('Shrink estimate');
    await pressButton('Deadline, Tomorrow 18:00');
    await pressButton('No deadline');

    await confirmFix();

    expect(await app.storage.loadTask('Task')).toMatchObject({ deadline: null, estimateMin: 15 });
  });

  it('warns before a type change drops bites', async () => {
    await openRepairShop(buildElephant(STALLED));
    await chooseFix('Change type');

    await pressRadio('Plain');

    expect(screen.getByText('Changing the type drops its 3 bites.')).toBeOnTheScreen();
  });
});

describe('an invalid fix', () => {
  it.each([
    [
      'Pick a deadline in the future',
      async (app) => {
        await chooseFix('New deadline');
        await pressRadio('Pick a time');
        await pressButton('Friday 8 January');
        await enterText('Time', '10:01');
        await pressButton(/^Set to/);
        await app.waitInForeground(MINUTE_MS);
      },
    ],
    ['Add at least one bite', () => chooseFix('Break into bites')],
    [
      'Add at least two options',
      async () => {
        await chooseFix('Change type');
        await pressRadio('Orange');
        await enterText('Option 1', 'Keep');
      },
    ],
    [
      'Pick a smaller estimate than the current one',
      async () => {
        await chooseFix('Shrink estimate');
        await pressRadio('Other');
        await enterText('Estimate in minutes', '30');
      },
    ],
  ])('shows "%s" at the field and in a toast, and changes nothing', async (message, fillForm) => {
    const app = await openRepairShop(buildTask({ ...STALLED, estimateMin: 30 }));
    const flaggedTask = await app.storage.loadTask('Task');
    await fillForm(app);

    await confirmFix();

    expect(screen.getAllByText(message)).toHaveLength(2);
    expect(await app.storage.loadTask('Task')).toEqual(flaggedTask);
  });
});
