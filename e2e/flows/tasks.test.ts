import assert from 'node:assert/strict';

import type { AppPage } from '../AppPage';
import { defineFlow } from './defineFlow';

async function startTask(app: AppPage, title: string, type: string): Promise<void> {
  await app.pressControl('New task');
  await app.fillField('Title', title);
  await app.pressControl(type, 'radio');
}

defineFlow('keeps one task of each type, in score order, across a restart', async (app) => {
  await app.runDevCommand('No tasks');
  await startTask(app, 'Buy milk', 'Plain');
  await app.pressControl('Save');
  await startTask(app, 'Call the bank', 'Frog');
  await app.pressControl('Save');
  await startTask(app, 'Paint the hall', 'Elephant');
  await app.fillField('Bite 1', 'Buy paint');
  await app.pressControl('Save');
  await startTask(app, 'Renew?', 'Orange');
  await app.fillField('Option 1', 'Keep plan');
  await app.fillField('Option 2', 'Switch');
  await app.pressControl('Deadline');
  await app.pressControl('Tomorrow');
  await app.pressControl('Save');
  await app.waitForCard('Renew?');

  await app.restartApp();

  for (const title of ['Renew?', 'Call the bank', 'Buy milk', 'Paint the hall']) {
    await app.waitForCard(title);
    await app.swipeToNextCard();
  }
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  defineFlow(
    `advances the queue on Done, Decide and Delay with reducedMotion ${reducedMotion}`,
    async (app) => {
      await app.runDevCommand('Sample week');

      await app.pressControl('Done');
      await app.pressControl('Decide');
      await app.pressControl('Choose');
      await app.pressControl('Delay');
      await app.pressControl('Tomorrow');

      await app.waitForCard('Order Maya’s birthday present');
    },
    { reducedMotion },
  );
}

defineFlow('restores a completed task on Undo', async (app) => {
  await app.runDevCommand('Sample week');
  await app.pressControl('Done');

  await app.pressControl('Undo');

  await app.waitForCard('Call the dentist about the bill');
});

defineFlow('reorders typed bites by dragging', async (app) => {
  await app.runDevCommand('No tasks');
  await startTask(app, 'Paint the hall', 'Elephant');
  await app.findControl('Bite 1', 'textbox').pressSequentially('Paint\n', { delay: 50 });
  await app.findControl('Bite 2', 'textbox').pressSequentially('Buy brushes', { delay: 50 });

  await app.dragElement(app.findControl('Reorder bite 2', 'img'), { x: 0, y: -60 });
  await app.pressControl('Save');

  await app.findCurrentCard().getByText('Buy brushes').waitFor();
});

defineFlow(
  'keeps the eighth bite and Save on a small screen',
  async (app) => {
    await app.runDevCommand('No tasks');
    await startTask(app, 'Move house', 'Elephant');
    await app.fillField('Bite 1', '1\n2\n3\n4\n5\n6\n7');

    await app.pressControl('Add a bite');
    await app.page.keyboard.type('Hand over the keys', { delay: 30 });

    await app.waitUntilInViewport(app.findControl('Bite 8', 'textbox'));
    await app.waitUntilInViewport(app.findControl('Save'));
  },
  { phone: '320x568' },
);

defineFlow('returns a task to Now in two taps after 16 days away', async (app) => {
  await app.runDevCommand('Sample week');
  await app.runDevCommand('+16 days');
  await app.openTab('repair');

  await app.pressControl('New deadline, Call the dentist');
  await app.pressControl('Put it back in the queue');

  await app.openTab('now');
  await app.waitForCard('Call the dentist about the bill');
});

defineFlow('pages the week strip', async (app) => {
  await app.runDevCommand('Sample week');
  await app.openTab('calendar');
  await app.pressControl('Week', 'tab');

  await app.pressControl('Next week');

  await app.waitForText('Book the car service');
  await app.waitUntilInViewport(app.findControl('Wednesday 13 January'));
});

defineFlow('mounts few rows for 11,000 tasks', async (app) => {
  await app.runDevCommand('1,000 tasks');
  await app.openTab('bag');

  await app.pressControl('All', 'tab');

  await app.page.getByRole('heading', { name: 'Available now' }).waitFor();
  assert.ok((await app.page.getByRole('button').count()) < 60);
});

defineFlow('keeps a 120-character title whole and Done usable at double text size', async (app) => {
  await app.runDevCommand('Longest text');
  await app.swipeToNextCard();
  await app.page.locator('[dir=auto]').evaluateAll((elements) => {
    for (const element of elements) element.style.zoom = '2';
  });
  const title = app.findCurrentCard().getByTestId('task-title');
  const hiddenHeight = await title.evaluate(
    (element) => element.scrollHeight - element.clientHeight,
  );
  assert.ok(hiddenHeight <= 1, `hiddenHeight ${hiddenHeight} is more than a rounding error`);

  await app.pressControl('Done');

  await app.waitForText('Bite 9 of 20 done');
});
