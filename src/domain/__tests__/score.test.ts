import { buildOrange, buildTask, buildTaskOfType, NOW } from '@test/builders';

import { calculateScore } from '../score';
import { DAY_MS, HOUR_MS } from '../time';

describe('calculateScore', () => {
  it.each([
    ['absent', 0, null],
    ['1 ms away', 100, NOW + 1],
    ['exactly 24 h away', 100, NOW + 24 * HOUR_MS],
    ['24 h and 1 ms away', 50, NOW + 24 * HOUR_MS + 1],
    ['exactly 72 h away', 50, NOW + 72 * HOUR_MS],
    ['72 h and 1 ms away', 10, NOW + 72 * HOUR_MS + 1],
    ['exactly 7 days away', 10, NOW + 7 * DAY_MS],
    ['7 days and 1 ms away', 0, NOW + 7 * DAY_MS + 1],
  ])('scores a deadline that is %s as %i', (_name, expectedTotal, deadline) => {
    expect(calculateScore(buildTask({ deadline }), NOW).total).toBe(expectedTotal);
  });

  it.each([
    [1, 0],
    [0, 30],
    [-1, 30],
  ])('scores a reminder %i ms from now as %i', (offset, expectedTotal) => {
    expect(calculateScore(buildTask({ reminderAt: NOW + offset }), NOW).total).toBe(expectedTotal);
  });

  it.each([
    ['plain', 100],
    ['frog', 120],
    ['elephant', 100],
    ['orange', 140],
  ] as const)('scores type %s due in exactly 24 h as %i', (type, expectedTotal) => {
    const task = buildTaskOfType({ type, deadline: NOW + DAY_MS });

    expect(calculateScore(task, NOW).total).toBe(expectedTotal);
  });

  it('gives an Orange no bonus more than 24 h before its deadline', () => {
    expect(calculateScore(buildOrange({ deadline: NOW + DAY_MS + 1 }), NOW).total).toBe(50);
  });

  it.each([
    ['-2 days', 0, -2 * DAY_MS],
    ['1 ms under 1 day', 0, DAY_MS - 1],
    ['1 day', 5, DAY_MS],
    ['1 ms under 5 days', 20, 5 * DAY_MS - 1],
    ['5 days', 25, 5 * DAY_MS],
    ['6 days', 25, 6 * DAY_MS],
  ])('scores an age of %s as %i', (_name, expectedTotal, age) => {
    expect(calculateScore(buildTask({ availableFrom: NOW - age }), NOW).total).toBe(expectedTotal);
  });

  it('returns each term with the total', () => {
    const task = buildOrange({
      deadline: NOW + HOUR_MS,
      reminderAt: NOW,
      availableFrom: NOW - 2 * DAY_MS,
    });

    expect(calculateScore(task, NOW)).toEqual({
      total: 180,
      urgency: 100,
      orange: 40,
      reminder: 30,
      frog: 0,
      age: 10,
    });
  });
});
