import * as fc from 'fast-check';

import { createTaskArbitrary, createTimeArbitrary } from '@test/arbitraries';
import { buildOrange, buildTask, buildTaskOfType, NOW, WEEKDAY_WINDOW } from '@test/builders';

import { getChosenOption, TASK_TYPES, type Task } from '../task';
import { DAY_MS } from '../time';
import { applyTimeTransitions } from '../timeTransitions';

describe('at the deadline', () => {
  const deadline = NOW + DAY_MS;

  it.each(TASK_TYPES)('leaves type %s unchanged 1 ms earlier', (type) => {
    const task = buildTaskOfType({ type, deadline });

    expect(applyTimeTransitions(task, deadline - 1)).toBe(task);
  });

  it.each(['plain', 'frog', 'elephant'] as const)('flags type %s as expired', (type) => {
    const task = applyTimeTransitions(buildTaskOfType({ type, deadline }), deadline);

    expect(task).toMatchObject({ status: 'queued', repairReason: 'expired' });
  });

  it.each(['delayed', 'stalled'] as const)('replaces reason %s with expired', (repairReason) => {
    const task = applyTimeTransitions(buildTask({ repairReason, deadline }), deadline);

    expect(task.repairReason).toBe('expired');
  });

  it.each(['none', 'delayed', 'stalled'] as const)(
    'defaults an Orange with reason %s',
    (repairReason) => {
      const task = applyTimeTransitions(buildOrange({ repairReason, deadline }), deadline);

      expect(task).toMatchObject({ status: 'defaulted', repairReason: 'none' });
      expect(getChosenOption(task)?.label).toBe('Keep plan');
    },
  );

  it('dates a default that is applied late at the deadline', () => {
    const task = applyTimeTransitions(buildOrange({ deadline }), deadline + 3 * DAY_MS);

    expect(task.completedAt).toBe(deadline);
  });

  it.each(['done', 'decided', 'removed'] as const)('leaves a %s Orange unchanged', (status) => {
    const task = buildOrange({ status, deadline });

    expect(applyTimeTransitions(task, deadline)).toBe(task);
  });
});

describe('stalling', () => {
  it.each<[string, Partial<Task>, string]>([
    ['createdAt', { availableFrom: NOW - 30 * DAY_MS }, '2027-01-22T10:00Z'],
    ['availableFrom', { availableFrom: NOW + DAY_MS }, '2027-01-23T10:00Z'],
    ['repairedAt', { repairedAt: NOW + 2 * DAY_MS }, '2027-01-24T10:00Z'],
    ['the first window opening', { ...WEEKDAY_WINDOW, windowDays: [1] }, '2027-01-25T09:00Z'],
    ['createdAt, despite a view', { lastSurfacedAt: NOW + DAY_MS }, '2027-01-22T10:00Z'],
    ['createdAt, despite an edit', { updatedAt: NOW + DAY_MS }, '2027-01-22T10:00Z'],
  ])('starts exactly 14 days after %s', (_name, fields, expectedTime) => {
    const task = buildTask(fields);

    expect(applyTimeTransitions(task, Date.parse(expectedTime) - 1).repairReason).toBe('none');
    expect(applyTimeTransitions(task, Date.parse(expectedTime)).repairReason).toBe('stalled');
  });

  it.each<[string, Partial<Task>]>([
    ['was acted on', { lastActedAt: NOW }],
    ['is flagged as delayed', { repairReason: 'delayed' }],
    ['is done', { status: 'done' }],
  ])('does not apply to a task that %s', (_name, fields) => {
    const task = buildTask(fields);

    expect(applyTimeTransitions(task, NOW + 100 * DAY_MS)).toBe(task);
  });
});

describe('applyTimeTransitions', () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(createTaskArbitrary(), createTimeArbitrary(0, 30), (task, now) => {
        const transitionedTask = applyTimeTransitions(task, now);

        expect(applyTimeTransitions(transitionedTask, now)).toBe(transitionedTask);
      }),
    );
  });

  it('gives the same result with or without an earlier refresh', () => {
    fc.assert(
      fc.property(
        createTaskArbitrary(),
        createTimeArbitrary(0, 8),
        createTimeArbitrary(8, 30),
        (task, earlierTime, now) => {
          expect(applyTimeTransitions(applyTimeTransitions(task, earlierTime), now)).toEqual({
            ...applyTimeTransitions(task, now),
            updatedAt: expect.any(Number),
          });
        },
      ),
    );
  });
});
