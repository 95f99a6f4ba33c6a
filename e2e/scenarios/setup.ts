import type { Scenario } from './scenario';

export const captureOnboarding: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  for (const name of ['queue', 'types', 'repair']) {
    await saveScreenshot(`onboarding-${name}`);
    await app.pressControl(t('onboarding.next'));
  }
  await saveScreenshot('onboarding-permission');
  await app.pressControl(t('onboarding.permission.allow'));
  await app.pressControl(t('onboarding.contexts.suggestions.home'), 'checkbox');
  await saveScreenshot('onboarding-contexts');
  await app.pressControl(t('common.continue'));
  await saveScreenshot('paywall-trial');
  await app.pressControl(t('common.terms'));
  await saveScreenshot('terms');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('paywall.startTrial', { days: 14 }));
  await saveScreenshot('paywall-success');
};

export const capturePaywall: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.runDevCommand('Expire');
  await saveScreenshot('now-locked');
  await app.findCurrentCard().getByTestId('task-title').click();
  await app.waitUntilSettled();
  await saveScreenshot('editor-locked');
  await app.pressControl(t('now.locked.unlock'));
  await app.pressControl(t('paywall.restore'));
  await saveScreenshot('paywall-nothing-to-restore');
  await app.page.getByRole('alert').click();
  for (const [mode, name] of [
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['fail', 'failed'],
    ['slow', 'purchasing'],
  ]) {
    await app.runDevCommand(mode, 'radio');
    await app.pressControl(t('paywall.subscribe'));
    await saveScreenshot(`paywall-${name}`);
  }
};

export const capturePaywallOffline: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('offline', 'radio');
  await app.pressControl(t('onboarding.skip'));
  await app.pressControl(t('onboarding.skip'));
  await app.pressControl(t('common.continue'));
  await saveScreenshot('paywall-unreachable');
  await app.pressControl(t('common.close'));
  await saveScreenshot('now-locked-empty');
  await app.runDevCommand('Sample week');
  await app.runDevCommand('offline', 'radio');
  await app.runDevCommand('+16 days');
  await saveScreenshot('paywall-unconfirmed');
  await app.runDevCommand('slow', 'radio');
  await app.pressControl(t('common.retry'));
  await saveScreenshot('paywall-loading');
};

export const captureSettings: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.runDevCommand('Deny exact alarms');
  await app.pressControl(t('settings.title'));
  await saveScreenshot('settings-exact-alarms');
  await app.pressControl(t('common.close'));
  await app.runDevCommand('Deny notifications');
  await app.pressControl(t('settings.title'));
  await saveScreenshot('settings-notifications-off');
  await app.pressControl(t('settings.language'));
  await saveScreenshot('settings-language');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('contexts.title'));
  await saveScreenshot('settings-contexts');
  await app.pressControl('Home');
  await saveScreenshot('settings-context');
  await app.pressControl(t('contexts.delete.action'));
  await saveScreenshot('settings-context-delete');
};
