import * as fc from 'fast-check';

import {
  contextIdArbitrary,
  createTaskListArbitrary,
  createTimeArbitrary,
} from '@test/arbitraries';
import { buildOrange, buildTask, HOME, NOW, OFFICE } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import type { QueueQuery } from '../availability';
import { rankTasks } from '../queue';
import type { Task } from '../task';
import { DAY_MS, HOUR_MS } from '../time';
import { applyTimeTransitions } from '../timeTransitions';
import { buildWidgetTimeline } from '../widgetTimeline';

type Query = Parameters<typeof buildWidgetTimeline>[1];

const QUERY: Query = { now: NOW, currentContextId: null, lockTime: null };

/** Returns each item as [hours after `now`, title or state]. */
function summarizeTimeline(tasks: Task[], overrides: Partial<Query> = {}) {
  const query = { ...QUERY, ...overrides };
  return buildWidgetTimeline(tasks, query).map(({ startTime, snapshot }) => [
    (startTime - query.now) / HOUR_MS,
    snapshot.title ?? (snapshot.locked ? 'locked' : 'empty'),
  ]);
}

function getTopTaskId(tasks: Task[], query: QueueQuery): string | null {
  const transitionedTasks = tasks.map((task) => applyTimeTransitions(task, query.now));
  return rankTasks(transitionedTasks, query)[0]?.id ?? null;
}

describe('buildWidgetTimeline', () => {
  it('starts with a snapshot of the top task', () => {
    const deadline = NOW + 2 * HOUR_MS;
    const tasks = [buildTask(), buildTask({ id: 'call', title: 'Call', type: 'frog', deadline })];

    expect(buildWidgetTimeline(tasks, QUERY)[0]).toEqual({
      startTime: NOW,
      snapshot: {
        taskId: 'call',
        title: 'Call',
        type: 'frog',
        deadline,
        locked: false,
        updatedAt: NOW,
      },
    });
  });

  it('has one item while the top task stays the same', () => {
    expect(summarizeTimeline([buildTask()])).toEqual([[0, 'Task']]);
  });

  it.each<Partial<Task>>([{ status: 'done' }, { repairReason: 'delayed' }, { contextId: HOME.id }])(
    'omits a task with %j',
    (fields) => {
      const timeline = summarizeTimeline([buildTask(fields)], { currentContextId: OFFICE.id });

      expect(timeline).toEqual([[0, 'empty']]);
    },
  );

  it.each(['availableFrom', 'delayedUntil'])('shows a task from its %s', (field) => {
    const task = buildTask({ [field]: NOW + 23 * HOUR_MS });

    expect(summarizeTimeline([task])).toEqual([
      [0, 'empty'],
      [23, 'Task'],
    ]);
  });

  it.each([
    ['expires', buildTask({ deadline: NOW + DAY_MS })],
    ['defaults', buildOrange({ deadline: NOW + DAY_MS })],
    ['stalls', buildTask({ createdAt: NOW - 13 * DAY_MS, availableFrom: NOW - 13 * DAY_MS })],
  ])('removes a task when it %s', (_transition, task) => {
    expect(summarizeTimeline([task])).toEqual([
      [0, 'Task'],
      [24, 'empty'],
    ]);
  });

  it('switches to a task when its reminder raises its score', () => {
    const tasks = [
      buildTask({ title: 'A', type: 'frog' }),
      buildTask({ title: 'B', reminderAt: NOW + 3 * HOUR_MS }),
    ];

    expect(summarizeTimeline(tasks)).toEqual([
      [0, 'A'],
      [3, 'B'],
    ]);
  });

  it('includes a change exactly 7 days ahead', () => {
    const task = buildTask({ availableFrom: NOW + 7 * DAY_MS });

    expect(summarizeTimeline([task])).toEqual([
      [0, 'empty'],
      [168, 'Task'],
    ]);
  });

  it('ends with a locked item at lockTime', () => {
    const task = buildTask({ deadline: NOW + DAY_MS });

    expect(summarizeTimeline([task], { lockTime: NOW + 5 * HOUR_MS })).toEqual([
      [0, 'Task'],
      [5, 'locked'],
    ]);
  });

  it('contains no task when lockTime has passed', () => {
    expect(summarizeTimeline([buildTask()], { lockTime: NOW })).toEqual([[0, 'locked']]);
  });
});

describe('a window inside the hour of a DST change', () => {
  function summarizeSunday(midnight: string) {
    setTimeZone('Europe/Berlin');
    const now = Date.parse(midnight);
    const task = buildTask({
      availableFrom: now,
      windowDays: [0],
      windowStart: '02:00',
      windowEnd: '02:30',
    });
    return summarizeTimeline([task], { now });
  }

  it('stays closed when the hour is skipped', () => {
    expect(summarizeSunday('2027-03-28T00:00+01:00')).toEqual([[0, 'empty']]);
  });

  it('opens twice when the hour repeats', () => {
    expect(summarizeSunday('2027-10-31T00:00+02:00')).toEqual([
      [0, 'empty'],
      [2, 'Task'],
      [2.5, 'empty'],
      [3, 'Task'],
      [3.5, 'empty'],
    ]);
  });
});

describe.each([
  ['UTC', '2027-01-08T10:00Z', 60],
  ['UTC', '2027-01-08T10:00Z', 300],
  ['Asia/Kathmandu', '2027-01-08T10:07:31.500Z', 10],
  ['Europe/Berlin', '2027-03-25T10:00Z', 60],
  ['America/New_York', '2027-11-04T10:00Z', 60],
  ['America/Santiago', '2027-04-01T10:00Z', 10],
  ['Australia/Lord_Howe', '2027-09-30T10:00Z', 10],
])('the timeline in %s from %s with up to %i tasks', (timeZone, start, maxTaskCount) => {
  it('shows the top task of the queue throughout 7 days', () => {
    setTimeZone(timeZone);
    const now = Date.parse(start);

    fc.assert(
      fc.property(
        createTaskListArbitrary(maxTaskCount, now),
        contextIdArbitrary,
        fc.array(createTimeArbitrary(0, 7, now), { minLength: 30, maxLength: 30 }),
        (tasks, currentContextId, randomTimes) => {
          const timeline = buildWidgetTimeline(tasks, { now, currentContextId, lockTime: null });

          const boundaryTimes = timeline
            .slice(1)
            .flatMap(({ startTime }) => [startTime - 1, startTime]);
          const times = [now, ...randomTimes, ...boundaryTimes];
          const actualIds = times.map(
            (time) => timeline.findLast(({ startTime }) => startTime <= time)?.snapshot.taskId,
          );
          expect(actualIds).toEqual(
            times.map((time) => getTopTaskId(tasks, { now: time, currentContextId })),
          );
        },
      ),
      { numRuns: 50 },
    );
  });
});
