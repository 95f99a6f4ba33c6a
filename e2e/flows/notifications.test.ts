import { defineFlow } from './defineFlow';

defineFlow('opens the task of a tapped reminder', async (app) => {
  await app.runDevCommand('Sample week');
  await app.pressControl('New task');
  await app.fillField('Title', 'Take the cake out');
  await app.pressControl('Reminder');
  await app.pressControl('In 1 hour');
  await app.pressControl('Save');
  await app.runDevCommand('+1 hour');

  await app.page.getByTestId('dev-notification').click();

  await app.waitForCard('Take the cake out');
});
