import type { Task } from '@/domain/task';
import { applyDefaultOption, completeTask, decideTask, removeTask } from '@/domain/taskActions';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import {
  buildElephant,
  buildOrange,
  buildTask,
  HOME,
  NOW,
  OFFICE,
  WEEKDAY_WINDOW,
} from '@test/builders';
import { FakeDevice } from '@test/FakeDevice';

import { createI18n } from '../createI18n';
import { createFormatter } from '../formatter';
import { createTaskDescriber } from '../taskDescriber';

const { t } = createI18n('en');
const { describeDeadline, describeSize, describeUnavailability } = createTaskDescriber(
  t,
  createFormatter(t, 'en', new FakeDevice().getLocale()),
  { now: NOW, currentContextId: OFFICE.id },
  [HOME, OFFICE],
);

describe('describeUnavailability', () => {
  const createdAt = NOW - 16 * DAY_MS;

  it.each<[string | null, Task]>([
    [null, buildTask()],
    ['Available tomorrow at 09:00', buildTask({ availableFrom: NOW + 23 * HOUR_MS })],
    ['Delayed until Mon 09:00', buildTask({ ...WEEKDAY_WINDOW, delayedUntil: NOW + DAY_MS })],
    ['Its hours start on Monday at 09:00', buildTask({ ...WEEKDAY_WINDOW, windowDays: [1] })],
    ['Waiting for Home', buildTask({ contextId: HOME.id })],
    ['Expired yesterday', buildTask({ repairReason: 'expired', deadline: NOW - DAY_MS })],
    ['Delayed 3 times', buildTask({ repairReason: 'delayed', delayCount: 3 })],
    [
      'Stalled for 16 days',
      buildTask({ repairReason: 'stalled', createdAt, availableFrom: createdAt }),
    ],
    ['Done today at 10:00', completeTask(buildTask(), NOW)],
    ['Chose “Switch”', decideTask(buildOrange(), 'option-1', NOW)],
    ['Went with the default, “Keep plan”', applyDefaultOption(buildOrange(), NOW)],
    ['Removed', removeTask(buildTask(), NOW)],
  ])('returns %p', (expectedText, task) => {
    expect(describeUnavailability(task)).toBe(expectedText);
  });
});

describe('describeDeadline', () => {
  it.each([
    [null, buildTask()],
    ['Due in 2 h', buildTask({ deadline: NOW + 2 * HOUR_MS })],
    ['Decide within 2 days', buildOrange()],
  ])('returns %p', (expectedText, task) => {
    expect(describeDeadline(task)).toBe(expectedText);
  });
});

describe('describeSize', () => {
  it.each([
    [null, buildTask()],
    ['10\u00a0min', buildTask({ estimateMin: 10 })],
    ['1\u00a0of\u00a03\u00a0bites', buildElephant({ doneCount: 1, estimateMin: 10 })],
  ])('returns %p', (expectedText, task) => {
    expect(describeSize(task)).toBe(expectedText);
  });
});
