import { buildTask, NOW } from '@test/builders';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('check 11: shows the next task in the widget after the top task is completed', async () => {
  const app = await renderApp({ tasks: [buildTask({ title: 'A' }), buildTask({ title: 'B' })] });
  expect(app.widgetPublisher.getEntryAt(NOW).title).toBe('A');

  await pressButton('Done');

  expect(app.widgetPublisher.getEntryAt(NOW).title).toBe('B');
});
