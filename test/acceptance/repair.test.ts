import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';
import { buildTask, NOW } from '@test/builders';
import { getCardTitle, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function delayCurrentTask() {
  await pressButton('Delay');
  await pressButton(/^Tomorrow/);
}

async function setNewDeadline() {
  await pressTab('Repair, 1 task');
  await pressButton('Other fixes, Task');
  await pressButton(/^New deadline/);
  await pressButton('Put it back in the queue');
}

it('check 6: moves a task to the Repair Shop on its third delay', async () => {
  await renderApp({ tasks: [buildTask({ delayCount: 2 })] });

  await delayCurrentTask();

  expect(getCardTitle()).toBeUndefined();
  await pressTab('Repair, 1 task');
  expect(screen.getByRole('button', { name: 'Task, Delayed 3 times' })).toBeOnTheScreen();
});

it('check 7: returns a flagged task to the queue with delayCount 0 on a new deadline', async () => {
  const app = await renderApp({
    now: NOW + DAY_MS,
    tasks: [buildTask({ deadline: NOW, delayCount: 2 })],
  });

  await setNewDeadline();

  await pressTab('Now');
  expect(getCardTitle()).toBe('Task');
  expect(await app.storage.loadTask('Task')).toMatchObject({ delayCount: 0 });
});

it('check 7 directly after check 6: returns the task although its delay has not ended', async () => {
  const app = await renderApp({ tasks: [buildTask({ delayCount: 2 })] });
  await delayCurrentTask();

  await setNewDeadline();

  await pressTab('Now');
  expect(getCardTitle()).toBe('Task');
  expect(await app.storage.loadTask('Task')).toMatchObject({ delayCount: 0 });
});
