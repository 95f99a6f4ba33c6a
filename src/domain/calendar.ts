import { getNextAvailableTime } from './availability';
import { compareByDeadline } from './queue';
import { isInRepair, type Task } from './task';
import { getDayKey } from './time';

export const CALENDAR_EVENT_KINDS = ['deadline', 'available', 'reminder'] as const;

export type CalendarEventKind = (typeof CALENDAR_EVENT_KINDS)[number];

interface CalendarEvent {
  task: Task;
  kind: CalendarEventKind;
  time: number;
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
): Map<string, CalendarEntry[]> {
  const entriesByDay = new Map<string, CalendarEntry[]>();
  const entriesById = new Map<string, CalendarEntry>();
  for (const event of listEvents(openTasks, startTime, endTime)) {
    const dayKey = getDayKey(event.time);
    const id = `${dayKey}/${event.task.id}`;
    const existingEntry = entriesById.get(id);
    if (existingEntry) {
      existingEntry.events.push(event);
      continue;
    }
    const entry = { id, task: event.task, events: [event] };
    entriesById.set(id, entry);
    const dayEntries = entriesByDay.get(dayKey);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDay.set(dayKey, [entry]);
  }
  return entriesByDay;
}

export function listEventKinds(entries: readonly CalendarEntry[]): CalendarEventKind[] {
  return CALENDAR_EVENT_KINDS.filter((kind) =>
    entries.some(({ events }) => events.some((event) => event.kind === kind)),
  );
}

export function sumEstimates(entries: readonly CalendarEntry[]): number {
  return entries.reduce((sum, { task }) => sum + (task.estimateMin ?? 0), 0);
}

function listEvents(
  openTasks: readonly Task[],
  startTime: number,
  endTime: number,
): CalendarEvent[] {
  const events: CalendarEvent[] = [];
  for (const task of openTasks) {
    for (const kind of CALENDAR_EVENT_KINDS) {
      const time = getEventTime(task, kind);
      if (time !== null && time >= startTime && time < endTime) events.push({ task, kind, time });
    }
  }
  return events.sort(
    (first, second) => first.time - second.time || compareByDeadline(first.task, second.task),
  );
}

/** The availability start includes a delay and the window. A flagged task has none. */
function getEventTime(task: Task, kind: CalendarEventKind): number | null {
  if (kind === 'deadline') return task.deadline;
  if (kind === 'reminder') return task.reminderAt;
  return isInRepair(task) ? null : getNextAvailableTime(task, task.availableFrom);
}
