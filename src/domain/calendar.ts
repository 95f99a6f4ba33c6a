import { getNextAvailableTime } from './availability';
import { compareByTime, type TimedTask } from './queue';
import { isInRepair, type Task } from './task';
import { getDayKey, hasPassed } from './time';

export const CALENDAR_EVENT_KINDS = ['deadline', 'available', 'reminder'] as const;

export type CalendarEventKind = (typeof CALENDAR_EVENT_KINDS)[number];

interface CalendarEvent extends TimedTask {
  kind: CalendarEventKind;
}

/** One task on one day, with its events of that day in time order. */
export interface CalendarEntry {
  id: string;
  task: Task;
  events: CalendarEvent[];
}

/**
 * Returns the entries from `startTime` (inclusive) to `endTime` (exclusive), keyed by local day and
 * sorted by their first event.
 */
export function buildCalendarDays(
  openTasks: readonly Task[],
  startTime: number,
  endTime: number,
  now: number,
): Map<string, CalendarEntry[]> {
  const eventsByDay = groupEventsByDay(openTasks, startTime, endTime, now);
  return new Map(
    [...eventsByDay].map(([dayKey, events]) => [
      dayKey,
      buildDayEntries(dayKey, events.sort(compareByTime)),
    ]),
  );
}

export function listEventKinds(entries: readonly CalendarEntry[]): CalendarEventKind[] {
  return CALENDAR_EVENT_KINDS.filter((kind) =>
    entries.some(({ events }) => events.some((event) => event.kind === kind)),
  );
}

export function sumEstimates(entries: readonly CalendarEntry[]): number {
  return entries.reduce((sum, { task }) => sum + (task.estimateMin ?? 0), 0);
}

function groupEventsByDay(
  openTasks: readonly Task[],
  startTime: number,
  endTime: number,
  now: number,
): Map<string, CalendarEvent[]> {
  const eventsByDay = new Map<string, CalendarEvent[]>();
  for (const kind of CALENDAR_EVENT_KINDS) {
    for (const task of openTasks) {
      const time = getEventTime(task, kind, now);
      if (time === null || time < startTime || time >= endTime) continue;
      const event = { task, kind, time };
      const dayKey = getDayKey(time);
      const dayEvents = eventsByDay.get(dayKey);
      if (dayEvents) dayEvents.push(event);
      else eventsByDay.set(dayKey, [event]);
    }
  }
  return eventsByDay;
}

function buildDayEntries(dayKey: string, sortedEvents: readonly CalendarEvent[]): CalendarEntry[] {
  const idPrefix = `${dayKey}/`;
  const entriesByTask = new Map<Task, CalendarEntry>();
  for (const event of sortedEvents) {
    const { task } = event;
    const entry = entriesByTask.get(task);
    if (entry) entry.events.push(event);
    else entriesByTask.set(task, { id: idPrefix + task.id, task, events: [event] });
  }
  return [...entriesByTask.values()];
}

function getEventTime(task: Task, kind: CalendarEventKind, now: number): number | null {
  if (kind === 'deadline') return task.deadline;
  if (kind === 'reminder') return task.reminderAt;
  return getAvailabilityStart(task, now);
}

/**
 * Returns when `task` next becomes available or, if it already is, when it first did. A task that is
 * flagged, or whose deadline comes first, has no start.
 */
function getAvailabilityStart(task: Task, now: number): number | null {
  if (isInRepair(task)) return null;
  const nextTime = getNextAvailableTime(task, now);
  if (nextTime === now) return getNextAvailableTime(task, task.availableFrom);
  return hasPassed(task.deadline, nextTime) ? null : nextTime;
}
