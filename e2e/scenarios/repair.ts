import type { Scenario } from './scenario';

export const captureRepairFixes: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.openTab('repair');
  await saveScreenshot('repair-list');
  await app.pressControl(`${t('repair.otherFixes')}, Clear out`);
  await saveScreenshot('repair-all-fixes');
  await app.pressControl(t('repair.fixes.bites'));
  await app.pressControl(t('repair.confirm'));
  await saveScreenshot('repair-bites-error');
  await app.fillField(
    t('editor.bite', { position: 1 }),
    'Fill one bin bag\nSort the left shelf\nList the old bike for sale',
  );
  await app.waitUntilSettled();
  await saveScreenshot('repair-bites');
  await app.pressControl(t('repair.confirm'));
  await app.pressControl(`${t('repair.otherFixes')}, Send`);
  await app.pressControl(t('repair.fixes.estimate'));
  await saveScreenshot('repair-estimate-expired');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('repair.fixes.deadline'));
  await saveScreenshot('repair-deadline');
  await app.pressControl(t('repair.confirm'));
  await app.pressControl(t('task.makeFrog'));
  await saveScreenshot('repair-type');
  await app.pressControl(t('repair.confirm'));
  await saveScreenshot('repair-empty');
  await app.runDevCommand('+16 days');
  await app.openTab('repair');
  await saveScreenshot('repair-folded');
};
