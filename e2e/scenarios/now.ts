import type { Scenario } from './scenario';

export const captureNowCards: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await saveScreenshot('now-frog');
  await app.findCurrentCard().getByRole('button').last().click();
  await app.waitUntilSettled();
  await saveScreenshot('now-score');
  await app.pressControl(t('now.score.close'));
  await app.swipeToNextCard();
  await saveScreenshot('now-orange');
  await app.pressControl(t('now.decide.action'));
  await saveScreenshot('now-decide');
  await app.pressControl(t('common.close'));
  await app.swipeToNextCard();
  await saveScreenshot('now-elephant');
  await app.pressControl(t('common.done'));
  await saveScreenshot('now-elephant-after-bite');
  await app.pressControl(t('common.undo'));
  await app.swipeToNextCard();
  await saveScreenshot('now-plain');
  await app.pressControl(t('now.context.current', { name: t('common.anywhere') }));
  await saveScreenshot('now-context');
  await app.pressControl('Office', 'radio');
  await saveScreenshot('now-notice-context');
};

export const captureNowDelays: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('No tasks');
  await saveScreenshot('now-empty');
  await app.pressControl(t('common.addTask'));
  await app.fillField(t('editor.title'), 'Reply to Sam');
  await app.pressControl(t('time.minutes', { minutes: 5 }), 'radio');
  await app.pressControl(t('common.save'));
  for (const name of ['first', 'second', 'third']) {
    await app.pressControl(t('now.delay.action'));
    await saveScreenshot(`now-delay-${name}`);
    await app.pressControl(t('time.presets.inOneHour'));
    if (name === 'first') await saveScreenshot('now-empty-next-task');
    await app.runDevCommand('+1 hour');
  }
  await saveScreenshot('now-empty-repair');
};

export const captureNowFrog: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.pressControl(t('now.delay.action'));
  await saveScreenshot('now-delay-frog');
  await app.pressControl(t('time.pickTime'));
  await saveScreenshot('now-delay-custom');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('now.frog.start'));
  await saveScreenshot('now-timer-running');
  await app.pressControl(t('now.frog.stop'));
  await saveScreenshot('now-timer-stopped');
  await app.pressControl(t('now.frog.start'));
  await app.runDevCommand('+2 min');
  await saveScreenshot('now-timer-finished');
  await app.runDevCommand('+3 days');
  await saveScreenshot('now-notice-defaulted');
  await app.runDevCommand('Fail to open the database');
  await saveScreenshot('error-database');
};

export const captureLongText: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Longest text');
  await app.pressControl(t('now.context.current', { name: t('common.anywhere') }));
  await app.pressControl('Workshop', 'radio');
  await saveScreenshot('long-now');
  await app.pressControl(t('now.decide.action'));
  await saveScreenshot('long-decide');
  await app.pressControl(t('common.close'));
  await app.openTab('repair');
  await saveScreenshot('long-repair');
  await app.openTab('bag');
  await saveScreenshot('long-bag');
  await app.pressControl('Renovate the flat');
  await saveScreenshot('long-editor');
};
