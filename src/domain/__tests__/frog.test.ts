import { buildTask, NOW } from '@test/builders';

import {
  getFrogTimerEndTime,
  isOversizedFrog,
  shouldOfferFrogConversion,
  startFrogTimer,
  stopFrogTimer,
} from '../frog';

describe('shouldOfferFrogConversion', () => {
  it.each([
    [true, 'plain', 15, 1],
    [false, 'plain', 16, 1],
    [false, 'plain', null, 1],
    [false, 'plain', 15, 0],
    [false, 'plain', 15, 2],
    [false, 'frog', 15, 1],
  ] as const)(
    'is %p for type %s, estimate %p and %i earlier delays',
    (expectedResult, type, estimateMin, delayCount) => {
      const task = buildTask({ type, estimateMin, delayCount });

      expect(shouldOfferFrogConversion(task)).toBe(expectedResult);
    },
  );
});

describe('isOversizedFrog', () => {
  it.each([
    [false, 'frog', 30],
    [true, 'frog', 31],
    [false, 'frog', null],
    [false, 'plain', 31],
  ] as const)('is %p for type %s and estimate %p', (expectedResult, type, estimateMin) => {
    expect(isOversizedFrog({ type, estimateMin })).toBe(expectedResult);
  });
});

describe('the Frog timer', () => {
  const runningFrog = startFrogTimer(buildTask({ type: 'frog' }), NOW);

  it('ends 2 minutes after its start', () => {
    expect(getFrogTimerEndTime(runningFrog)).toBe(Date.parse('2027-01-08T10:02Z'));
  });

  it('counts as an action and not as a delay when it is stopped', () => {
    expect(stopFrogTimer(runningFrog)).toMatchObject({
      timerStartedAt: null,
      lastActedAt: NOW,
      delayCount: 0,
    });
  });
});
