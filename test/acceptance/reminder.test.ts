import { MINUTE_MS } from '@/domain/time';
import { buildTask, NOW } from '@test/builders';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const task = buildTask({ title: 'Call Ana', reminderAt: NOW + 2 * MINUTE_MS });

it('check 8: delivers a reminder while the app is in the background', async () => {
  const app = await renderApp({ tasks: [task] });

  await app.setAppState('background');
  app.advanceClock(2 * MINUTE_MS);

  expect(app.notifier.delivered).toMatchObject([{ title: 'Call Ana' }]);
});

it('check 8: cancels the reminder of a task that is completed first', async () => {
  const app = await renderApp({ tasks: [task] });

  await pressButton('Done');
  await app.waitInBackground(2 * MINUTE_MS);

  expect(app.notifier.delivered).toEqual([]);
});
