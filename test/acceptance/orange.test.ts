import { screen } from '@testing-library/react-native';

import { getChosenOption } from '@/domain/task';
import { MINUTE_MS } from '@/domain/time';
import { buildOrange, NOW } from '@test/builders';
import { enterText, getToast, pressButton, pressRadio } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('check 5: applies the default of an undecided Orange and sends a notification', async () => {
  const app = await renderApp({ tasks: [buildOrange({ deadline: NOW + MINUTE_MS })] });

  await app.waitInBackground(MINUTE_MS);

  const task = await app.storage.loadTask('Task');
  expect(task.status).toBe('defaulted');
  expect(getChosenOption(task).label).toBe('Keep plan');
  expect(app.notifier.delivered).toMatchObject([{ body: expect.stringContaining('Keep plan') }]);
});

it('check 10: blocks saving an Orange with one option', async () => {
  const app = await renderApp();
  await pressButton('New task');
  await enterText('Title', 'Renew?');
  await pressRadio('Orange');
  await enterText('Option 1', 'Keep plan');

  await pressButton('Save');

  expect(getToast()).toHaveTextContent(/Add at least two options/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renew?');
  expect(await app.storage.loadOpenTasks()).toEqual([]);
});
