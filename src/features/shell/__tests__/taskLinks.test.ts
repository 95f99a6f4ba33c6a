import { screen } from '@testing-library/react-native';

import { completeTask } from '@/domain/taskActions';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildTask, NOW } from '@test/builders';
import { createTestDependencies } from '@test/createTestDependencies';
import {
  emitExternalEvent,
  enterText,
  getCardTitle,
  pressButton,
  pressTab,
  swipeCard,
} from '@test/interactions';
import { launchApp, renderApp } from '@test/renderApp';

const tasks = [
  buildTask({ title: 'Top', type: 'frog' }),
  buildTask({ title: 'Second' }),
  buildTask({ title: 'Later', availableFrom: NOW + DAY_MS }),
  completeTask(buildTask({ title: 'Finished' }), NOW),
];

const tapWidget = (app, taskId: string) =>
  emitExternalEvent(() => app.widgetPublisher.tapWidget(taskId));

it('opens Now on an outranked task from the widget', async () => {
  const app = await renderApp({ tasks });
  await pressTab('Bag');

  await tapWidget(app, 'Second');

  expect(getCardTitle()).toBe('Second');
});

it('opens the task of the notification that launched the app', async () => {
  const dependencies = await createTestDependencies({ tasks });
  dependencies.notifier.tapNotification('reminder:Second');

  await launchApp(dependencies);

  expect(getCardTitle()).toBe('Second');
});

it('opens the task when the tap arrives before the foreground event', async () => {
  const app = await renderApp({ tasks });
  await app.setAppState('background');
  app.advanceClock(DAY_MS);

  await emitExternalEvent(() => app.notifier.tapNotification('reminder:Later'));
  await app.setAppState('active');

  expect(getCardTitle()).toBe('Later');
});

it('closes a modal without a draft', async () => {
  const app = await renderApp({ tasks });
  await pressButton('Settings');

  await tapWidget(app, 'Second');

  expect(getCardTitle()).toBe('Second');
});

it('keeps an open draft', async () => {
  const app = await renderApp({ tasks });
  await pressButton('New task');
  await enterText('Title', 'Draft');
  await app.waitInBackground(MINUTE_MS);

  await tapWidget(app, 'Second');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});

it('keeps the draft of one task below the editor of another', async () => {
  const app = await renderApp({ tasks });
  await pressTab('Bag');
  await pressButton(/^Second/);
  await enterText('Title', 'Draft');
  await tapWidget(app, 'Later');

  await pressButton('Close');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});

it('opens Edit with the reason for an unavailable task', async () => {
  const app = await renderApp({ tasks });

  await tapWidget(app, 'Later');

  expect(screen.getByText('Available tomorrow at 10:00')).toBeOnTheScreen();
});

it.each(['Finished', 'unknown-id'])('shows the top card for the task id %s', async (taskId) => {
  const app = await renderApp({ tasks });
  await swipeCard('next');

  await tapWidget(app, taskId);

  expect(getCardTitle()).toBe('Top');
});
