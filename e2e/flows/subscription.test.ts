import { defineFlow } from './defineFlow';

defineFlow('takes a new user from onboarding to a completed task', async (app) => {
  for (const label of ['Next', 'Next', 'Next', 'Allow notifications', 'Continue']) {
    await app.pressControl(label);
  }
  await app.pressControl('Start 14-day free trial');
  await app.pressControl('Continue');
  await app.pressControl('Add a task');
  await app.fillField('Title', 'Buy milk');
  await app.pressControl('Save');

  await app.pressControl('Done');

  await app.waitForText('1 done today');
});

defineFlow('keeps the queue through expiry and restore', async (app) => {
  await app.runDevCommand('Sample week');
  await app.runDevCommand('Expire');
  await app.runDevCommand('Buy on another phone');
  await app.restartApp();

  await app.pressControl('Restore purchases');
  await app.pressControl('Continue');

  await app.waitForCard('Call the dentist about the bill');
  await app.findControl('Done').waitFor();
});
