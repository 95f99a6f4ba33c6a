import type { Scenario } from './scenario';

export const captureNewTask: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.pressControl(t('editor.newTask'));
  await saveScreenshot('editor-empty');
  await app.fillField(t('editor.title'), 'Call the bank');
  await app.pressControl(t('common.types.orange'), 'radio');
  await app.fillField(t('editor.option', { position: 1 }), 'Keep the account');
  await app.pressControl(t('common.save'));
  await saveScreenshot('editor-orange-errors');
  await app.pressControl(t('common.types.elephant'), 'radio');
  await app.fillField(
    t('editor.bite', { position: 1 }),
    'Find the letter\nNote the questions\nCall',
  );
  await app.waitUntilSettled();
  await saveScreenshot('editor-elephant');
  await app.pressControl(t('common.types.frog'), 'radio');
  await app.pressControl(t('editor.deadline'));
  await saveScreenshot('editor-date-time');
  await app.pressControl(t('time.presets.tomorrow'));
  await app.pressControl(t('editor.window.title'));
  await saveScreenshot('editor-window');
  await app.pressControl(t('editor.window.confirm'));
  await app.pressControl(t('time.minutes', { minutes: 10 }), 'radio');
  await saveScreenshot('editor-frog');
  await app.pressControl(t('editor.otherEstimate'), 'radio');
  await app.fillField(t('editor.estimateMinutes'), '45');
  await app.pressControl(t('contexts.addContext'));
  await saveScreenshot('editor-oversized-frog');
  await app.pressControl(t('common.close'));
  await saveScreenshot('editor-discard');
};

export const captureEditTask: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.openTab('bag');
  await app.pressControl(t('bag.segments.queued'), 'tab');
  await app.pressControl('Water the plants');
  await saveScreenshot('editor-delayed');
  await app.pressControl(t('editor.delete.action'));
  await saveScreenshot('editor-delete');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('common.close'));
  await app.pressControl(t('bag.segments.completed'), 'tab');
  await app.pressControl('Which sofa?');
  await saveScreenshot('editor-finished');
};
