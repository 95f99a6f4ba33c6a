import { buildOrange, buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';

import { buildDailySummaries } from '../dailySummary';
import type { Task } from '../task';

const SATURDAY_NOON = Date.parse('2027-01-09T12:00Z');

/** The counts at 09:00 on each day from Saturday 9 January. */
function getDailyCounts(task: Task, currentContextId: string | null = null) {
  return buildDailySummaries([task], '09:00', { now: NOW, currentContextId }).map(
    ({ counts }) => counts,
  );
}

describe('fire times', () => {
  it.each([
    ['10:01', '2027-01-08T10:01Z', '2027-01-21T10:01Z'],
    ['10:00', '2027-01-09T10:00Z', '2027-01-22T10:00Z'],
  ])('at 10:00, a %s summary runs from %s to %s', (summaryTime, firstTime, lastTime) => {
    const summaries = buildDailySummaries([], summaryTime, { now: NOW, currentContextId: null });

    expect(summaries).toHaveLength(14);
    expect(summaries[0].fireAt).toBe(Date.parse(firstTime));
    expect(summaries[13].fireAt).toBe(Date.parse(lastTime));
  });
});

describe('projected counts', () => {
  it('counts a task as due on the day of its deadline, and in repair afterwards', () => {
    expect(getDailyCounts(buildTask({ deadline: SATURDAY_NOON })).slice(0, 2)).toEqual([
      { availableCount: 1, dueTodayCount: 1, repairCount: 0 },
      { availableCount: 0, dueTodayCount: 0, repairCount: 1 },
    ]);
  });

  it.each([
    ['2027-01-08T23:59Z', 0],
    ['2027-01-09T00:00Z', 1],
    ['2027-01-09T23:59Z', 1],
    ['2027-01-10T00:00Z', 0],
  ])('counts a deadline of %s as %i due on 9 January', (deadline, expectedCount) => {
    const [counts] = getDailyCounts(buildTask({ deadline: Date.parse(deadline) }));

    expect(counts.dueTodayCount).toBe(expectedCount);
  });

  it('counts a task of another context as due but not as available', () => {
    const [counts] = getDailyCounts(
      buildTask({ contextId: HOME.id, deadline: SATURDAY_NOON }),
      OFFICE.id,
    );

    expect(counts).toEqual({ availableCount: 0, dueTodayCount: 1, repairCount: 0 });
  });

  it('counts a task as available only while its window is open', () => {
    const counts = getDailyCounts(buildTask(WEEKDAY_WINDOW)).slice(0, 3);

    expect(counts.map(({ availableCount }) => availableCount)).toEqual([0, 0, 1]);
  });

  it('counts a task in repair from the day on which it stalls', () => {
    const createdAt = Date.parse('2026-12-27T09:00Z');

    const counts = getDailyCounts(buildTask({ createdAt, availableFrom: createdAt })).slice(0, 3);

    expect(counts.map(({ repairCount }) => repairCount)).toEqual([0, 1, 1]);
  });

  it('omits an Orange that has defaulted by the fire time', () => {
    const [counts] = getDailyCounts(buildOrange({ deadline: Date.parse('2027-01-09T08:00Z') }));

    expect(counts).toEqual({ availableCount: 0, dueTodayCount: 0, repairCount: 0 });
  });
});
