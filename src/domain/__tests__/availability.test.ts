import * as fc from 'fast-check';

import { createTaskArbitrary, createTimeArbitrary } from '@test/arbitraries';
import { buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import { getAvailability, getNextAvailableTime, type Availability } from '../availability';
import type { Task } from '../task';
import { HOUR_MS, MINUTE_MS } from '../time';

function isAvailableAt(task: Task, now: number): boolean {
  return getAvailability(task, { now, currentContextId: null }) === 'available';
}

describe('getAvailability', () => {
  it.each<[string, Availability, Partial<Task>]>([
    ['is done', 'closed', { status: 'done' }],
    ['is decided', 'closed', { status: 'decided' }],
    ['is defaulted', 'closed', { status: 'defaulted' }],
    ['is removed', 'closed', { status: 'removed' }],
    ['is flagged', 'inRepair', { repairReason: 'delayed', delayedUntil: NOW + 1 }],
    ['starts in 1 ms', 'notYet', { availableFrom: NOW + 1 }],
    ['starts now', 'available', { availableFrom: NOW }],
    ['is delayed for 1 ms more', 'delayed', { delayedUntil: NOW + 1 }],
    ['is delayed until now', 'available', { delayedUntil: NOW }],
    ['has a closed window', 'outsideWindow', { ...WEEKDAY_WINDOW, windowDays: [0] }],
    ['has another context', 'otherContext', { contextId: HOME.id }],
    ['has the current context', 'available', { contextId: OFFICE.id }],
    ['has no context', 'available', { contextId: null }],
    ['is delayed in another context', 'delayed', { contextId: HOME.id, delayedUntil: NOW + 1 }],
  ])('classifies a task that %s as %s', (_name, expectedAvailability, fields) => {
    const query = { now: NOW, currentContextId: OFFICE.id };

    expect(getAvailability(buildTask(fields), query)).toBe(expectedAvailability);
  });

  it('ignores the context of a task when no context is selected', () => {
    expect(isAvailableAt(buildTask({ contextId: HOME.id }), NOW)).toBe(true);
  });

  it.each([
    ['2027-01-10T12:00:00.000Z', false],
    ['2027-01-11T08:59:59.999Z', false],
    ['2027-01-11T09:00:00.000Z', true],
    ['2027-01-11T16:59:59.999Z', true],
    ['2027-01-11T17:00:00.000Z', false],
  ])('evaluates a Mon–Fri 09:00–17:00 window at %s as %p', (time, expectedResult) => {
    expect(isAvailableAt(buildTask(WEEKDAY_WINDOW), Date.parse(time))).toBe(expectedResult);
  });
});

describe('getNextAvailableTime', () => {
  it.each<[string, Partial<Task>, string]>([
    ['now for an available task', WEEKDAY_WINDOW, '2027-01-08T10:00Z'],
    [
      'a start that follows the delay',
      { availableFrom: NOW + HOUR_MS, delayedUntil: NOW + 1 },
      '2027-01-08T11:00Z',
    ],
    [
      'the window opening that follows the delay',
      { ...WEEKDAY_WINDOW, delayedUntil: Date.parse('2027-01-08T17:30Z') },
      '2027-01-11T09:00Z',
    ],
    [
      'the same weekday of next week when the window has just closed',
      { windowDays: [5], windowStart: '09:00', windowEnd: '10:00' },
      '2027-01-15T09:00Z',
    ],
  ])('returns %s', (_name, fields, expectedTime) => {
    expect(getNextAvailableTime(buildTask(fields), NOW)).toBe(Date.parse(expectedTime));
  });

  // Berlin skips 02:00–03:00 on 28 March and repeats it on 31 October. Lord Howe skips 02:00–02:30
  // on 3 October and repeats 01:30–02:00 on 4 April.
  it.each([
    ['Europe/Berlin', '02:30', '04:00', '2027-03-28T00:00+01:00', '2027-03-28T03:00+02:00'],
    ['Europe/Berlin', '02:00', '03:00', '2027-03-28T00:00+01:00', '2027-04-04T02:00+02:00'],
    ['Europe/Berlin', '02:15', '02:30', '2027-10-31T00:00+02:00', '2027-10-31T02:15+02:00'],
    ['Europe/Berlin', '02:15', '02:30', '2027-10-31T02:30+02:00', '2027-10-31T02:15+01:00'],
    ['Australia/Lord_Howe', '02:15', '03:00', '2027-10-03T00:00+10:30', '2027-10-03T02:30+11:00'],
    ['Australia/Lord_Howe', '01:00', '01:45', '2027-04-04T01:45+11:00', '2027-04-04T01:30+10:30'],
  ])(
    'in %s, opens a Sunday %s–%s window after %s at %s',
    (timeZone, windowStart, windowEnd, now, expectedTime) => {
      setTimeZone(timeZone);
      const task = buildTask({ windowDays: [0], windowStart, windowEnd });

      expect(getNextAvailableTime(task, Date.parse(now))).toBe(Date.parse(expectedTime));
    },
  );

  it.each<[string, Partial<Task>, string]>([
    ['moves a window opening', { ...WEEKDAY_WINDOW, windowStart: '11:00' }, '2027-01-08T16:00Z'],
    ['keeps availableFrom', { availableFrom: NOW + HOUR_MS }, '2027-01-08T11:00Z'],
  ])('%s when the time zone changes', (_name, fields, expectedTime) => {
    const task = buildTask(fields);
    expect(getNextAvailableTime(task, NOW)).toBe(Date.parse('2027-01-08T11:00Z'));

    setTimeZone('America/New_York');

    expect(getNextAvailableTime(task, NOW)).toBe(Date.parse(expectedTime));
  });

  it.each([
    ['Asia/Kathmandu', '2027-01-08'],
    ['America/New_York', '2027-03-13'],
    ['Europe/Berlin', '2027-10-30'],
    ['America/Santiago', '2027-09-04'],
    ['Australia/Lord_Howe', '2027-04-02'],
    ['Australia/Lord_Howe', '2027-10-01'],
  ])('returns the first available instant in %s around %s', (timeZone, date) => {
    setTimeZone(timeZone);
    const origin = Date.parse(date);

    fc.assert(
      fc.property(createTaskArbitrary(origin), createTimeArbitrary(-2, 2, origin), (task, now) => {
        const nextTime = getNextAvailableTime(task, now);

        // A generated window lasts at least 30 minutes, so this step cannot skip one.
        const earlierTimes = [];
        for (let time = nextTime - 1; time >= now; time -= 30 * MINUTE_MS) earlierTimes.push(time);
        expect([nextTime, ...earlierTimes].filter((time) => isAvailableAt(task, time))).toEqual([
          nextTime,
        ]);
      }),
    );
  });
});
