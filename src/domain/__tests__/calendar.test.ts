import { buildTask, NOW, WEEKDAY_WINDOW } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import { buildCalendarDays, listEventKinds, sumEstimates } from '../calendar';
import type { Task } from '../task';
import { DAY_MS, HOUR_MS } from '../time';

const START_TIME = Date.parse('2027-03-01T00:00Z');
const END_TIME = Date.parse('2027-04-01T00:00Z');

function getEventKindsByDay(fields: Partial<Task>) {
  const days = buildCalendarDays([buildTask(fields)], START_TIME, END_TIME, NOW);
  return Object.fromEntries([...days].map(([day, entries]) => [day, listEventKinds(entries)]));
}

describe('the marked days of a month', () => {
  it.each<[string, Partial<Task>, Record<string, string[]>]>([
    ['a deadline at its first instant', { deadline: START_TIME }, { '2027-03-01': ['deadline'] }],
    [
      'a reminder at its last instant',
      { reminderAt: END_TIME - 1 },
      { '2027-03-31': ['reminder'] },
    ],
    ['the end of a delay', { delayedUntil: START_TIME + DAY_MS }, { '2027-03-02': ['available'] }],
    [
      'the window opening after a Saturday start',
      { ...WEEKDAY_WINDOW, availableFrom: START_TIME + 5 * DAY_MS },
      { '2027-03-08': ['available'] },
    ],
  ])('include %s', (_name, fields, expectedKinds) => {
    expect(getEventKindsByDay(fields)).toEqual(expectedKinds);
  });

  it.each<[string, Partial<Task>]>([
    ['events just outside it', { reminderAt: START_TIME - 1, deadline: END_TIME }],
    ['the delay of a flagged task', { delayedUntil: START_TIME, repairReason: 'delayed' }],
  ])('exclude %s', (_name, fields) => {
    expect(getEventKindsByDay(fields)).toEqual({});
  });

  it('are local days', () => {
    setTimeZone('America/Los_Angeles');
    const deadline = Date.parse('2027-03-19T17:00-07:00');

    expect(getEventKindsByDay({ deadline })).toEqual({ '2027-03-19': ['deadline'] });
  });
});

describe('the entries of a day', () => {
  const tasks = [
    buildTask({ title: 'A', deadline: START_TIME + 2 * HOUR_MS, estimateMin: 10 }),
    buildTask({
      title: 'B',
      reminderAt: START_TIME,
      deadline: START_TIME + 3 * HOUR_MS,
      estimateMin: 30,
    }),
    buildTask({ title: 'C', availableFrom: START_TIME + HOUR_MS }),
  ];
  const entries = buildCalendarDays(tasks, START_TIME, END_TIME, NOW).get('2027-03-01') ?? [];

  it('list each task once, in time order', () => {
    expect(entries).toMatchObject([
      { task: { title: 'B' }, events: [{ kind: 'reminder' }, { kind: 'deadline' }] },
      { task: { title: 'C' }, events: [{ kind: 'available' }] },
      { task: { title: 'A' }, events: [{ kind: 'deadline' }] },
    ]);
  });

  it('count each estimate once', () => {
    expect(sumEstimates(entries)).toBe(40);
  });
});
