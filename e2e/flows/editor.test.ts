import assert from 'node:assert/strict';

import { defineFlow } from './defineFlow';

defineFlow('keeps an edit when the second tap on Save lands on Undo', async (app) => {
  await app.runDevCommand('Sample week');
  await app.findCurrentCard().getByTestId('task-title').click();
  await app.fillField('Title', 'Call the dentist today');

  await app.doubleTapButton('Save');

  await app.waitForCard('Call the dentist today');
});

defineFlow(
  'scrolls to an error below the screen’s edge',
  async (app) => {
    await app.runDevCommand('No tasks');
    await app.pressControl('New task');
    await app.pressControl('Orange', 'radio');
    for (const label of ['Option 2', 'Option 1', 'Title']) await app.fillField(label, label);

    await app.pressControl('Save');

    await app.findControl('Deadline, Required, An Orange needs a deadline').waitFor();
    await app.waitUntilInViewport(app.findControl('Deadline'));
  },
  { phone: '320x568' },
);

defineFlow('moves to the next option on Return', async (app) => {
  await app.runDevCommand('No tasks');
  await app.pressControl('New task');
  await app.pressControl('Orange', 'radio');
  await app.fillField('Option 1', 'Keep');

  await app.page.keyboard.type('\nCancel');

  assert.equal(await app.findControl('Option 2', 'textbox').inputValue(), 'Cancel');
});
