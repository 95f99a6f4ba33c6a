import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildOrange, buildTask, HOME, NOW, OFFICE } from '@test/builders';
import { getCardTitle, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

describe('a defaulted Orange', () => {
  const options = { now: NOW + HOUR_MS, tasks: [buildOrange({ deadline: NOW + MINUTE_MS })] };

  it('is announced on the empty state', async () => {
    await renderApp(options);

    expect(screen.getByText('Time ran out, so it’s “Keep plan”')).toBeOnTheScreen();
  });

  it('is not announced again on the next visit', async () => {
    const app = await renderApp(options);

    await app.waitInBackground(HOUR_MS);

    expect(screen.queryByText(/Time ran out/)).toBeNull();
  });

  it('takes precedence over a hidden urgent task until it is dismissed', async () => {
    const flaggedTask = buildTask({
      title: 'Flagged',
      deadline: NOW + DAY_MS,
      repairReason: 'stalled',
    });
    await renderApp({ ...options, tasks: [...options.tasks, flaggedTask] });
    expect(screen.queryByText('Due soon, in the Repair Shop')).toBeNull();

    await pressButton('Dismiss');

    expect(screen.getByText('Due soon, in the Repair Shop')).toBeOnTheScreen();
  });
});

describe('an urgent task in another context', () => {
  it('is shown after a tap on its notice', async () => {
    await renderApp({
      tasks: [buildTask({ deadline: NOW + HOUR_MS, contextId: HOME.id })],
      contexts: [HOME, OFFICE],
      settings: { currentContextId: OFFICE.id },
    });

    await pressButton('Due soon. Switch to Home?, Task');

    expect(getCardTitle()).toBe('Task');
  });
});
