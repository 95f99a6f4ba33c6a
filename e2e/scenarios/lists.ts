import { BAG_SEGMENTS } from '@/domain/bag';

import type { Scenario } from './scenario';

export const captureBag: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  for (const [dataSet, suffix] of [
    ['No tasks', '-empty'],
    ['Sample week', ''],
  ]) {
    await app.runDevCommand(dataSet);
    await app.openTab('bag');
    for (const segment of BAG_SEGMENTS) {
      await app.pressControl(t(`bag.segments.${segment}`), 'tab');
      await saveScreenshot(`bag-${segment}${suffix}`);
    }
  }
  await app.pressControl(t('bag.segments.queued'), 'tab');
  await app.fillField(t('bag.search'), 'piano');
  await app.waitUntilSettled();
  await saveScreenshot('bag-no-results');
};

export const captureCalendar: Scenario = async (app, saveScreenshot) => {
  const { t } = app;
  await app.runDevCommand('Sample week');
  await app.openTab('calendar');
  for (const [day, name] of [
    ['14', 'calendar-empty-day'],
    ['13', 'calendar-month'],
  ]) {
    await app.page.getByText(day, { exact: true }).click();
    await app.waitUntilSettled();
    await saveScreenshot(name);
  }
  await app.pressControl(t('calendar.periods.week'), 'tab');
  await saveScreenshot('calendar-week');
};
