import { buildElephant, buildOrange, buildTask, NOW } from '@test/builders';

import { completeBite, completeTask, decideTask, delayTask, removeTask } from '../taskActions';
import { DAY_MS, HOUR_MS } from '../time';

const ACTION_TIME = NOW + HOUR_MS;

describe('completeBite', () => {
  it('completes the lowest-position unfinished bite', () => {
    const task = completeBite(buildElephant({ doneCount: 1 }), ACTION_TIME);

    expect(task.bites.map(({ doneAt }) => doneAt)).toEqual([NOW, ACTION_TIME, null]);
    expect(task).toMatchObject({ status: 'queued', lastActedAt: ACTION_TIME });
  });

  it('completes the Elephant with its last bite', () => {
    const task = completeBite(buildElephant({ doneCount: 2 }), ACTION_TIME);

    expect(task).toMatchObject({ status: 'done', completedAt: ACTION_TIME });
  });
});

describe('completeTask', () => {
  it('completes the remaining bites of an Elephant', () => {
    const { bites } = completeTask(buildElephant({ doneCount: 1 }), ACTION_TIME);

    expect(bites.map(({ doneAt }) => doneAt)).toEqual([NOW, ACTION_TIME, ACTION_TIME]);
  });
});

describe('a terminal status', () => {
  it.each([
    ['done', completeTask],
    ['removed', removeTask],
  ])('%s clears the flag and the Frog timer', (status, closeTask) => {
    const task = buildTask({ type: 'frog', repairReason: 'stalled', timerStartedAt: NOW });

    expect(closeTask(task, ACTION_TIME)).toMatchObject({
      status,
      repairReason: 'none',
      timerStartedAt: null,
    });
  });
});

describe('delayTask', () => {
  it('records the delay as an action', () => {
    expect(delayTask(buildTask(), NOW + DAY_MS, ACTION_TIME)).toMatchObject({
      delayedUntil: NOW + DAY_MS,
      delayCount: 1,
      lastActedAt: ACTION_TIME,
    });
  });

  it.each([
    [1, 'none', 'none'],
    [2, 'none', 'delayed'],
    [2, 'stalled', 'delayed'],
    [2, 'expired', 'expired'],
  ] as const)(
    'after %i delays, turns reason %s into %s',
    (delayCount, repairReason, expectedReason) => {
      const task = delayTask(buildTask({ delayCount, repairReason }), NOW + DAY_MS, ACTION_TIME);

      expect(task.repairReason).toBe(expectedReason);
    },
  );
});

describe('decideTask', () => {
  it('chooses only the given option', () => {
    expect(decideTask(buildOrange(), 'option-1', ACTION_TIME)).toMatchObject({
      status: 'decided',
      completedAt: ACTION_TIME,
      options: [{ chosen: false }, { chosen: true }],
    });
  });

  it('throws for an unknown option', () => {
    expect(() => decideTask(buildOrange(), 'option-9', NOW)).toThrow('no option with id option-9');
  });
});
