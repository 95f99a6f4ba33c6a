import type { Task } from './task';
import { DAY_MS, hasPassed } from './time';

type UrgencyLevel = 'day' | 'threeDays' | 'week' | 'none';

/** Inclusive upper bound of the time left until the deadline, for each level. */
export const URGENCY_THRESHOLDS = { day: DAY_MS, threeDays: 3 * DAY_MS, week: 7 * DAY_MS } as const;
export const MAX_SCORED_AGE_DAYS = 5;

const URGENCY_POINTS: Record<UrgencyLevel, number> = { day: 100, threeDays: 50, week: 10, none: 0 };
const REMINDER_POINTS = 30;
const FROG_POINTS = 20;
const ORANGE_POINTS = 40;
const POINTS_PER_AGE_DAY = 5;

/** The terms of a score, in the order in which they are explained. */
export const SCORE_TERMS = ['urgency', 'orange', 'reminder', 'frog', 'age'] as const;

export type ScoreTerm = (typeof SCORE_TERMS)[number];

type Score = Record<ScoreTerm | 'total', number>;

export function getUrgencyLevel(task: Task, now: number): UrgencyLevel {
  if (task.deadline === null) return 'none';
  const timeLeft = task.deadline - now;
  if (timeLeft <= URGENCY_THRESHOLDS.day) return 'day';
  if (timeLeft <= URGENCY_THRESHOLDS.threeDays) return 'threeDays';
  return timeLeft <= URGENCY_THRESHOLDS.week ? 'week' : 'none';
}

/** Counts whole 24 h periods since `availableFrom`. */
export function getAgeInDays(task: Task, now: number): number {
  return now > task.availableFrom ? Math.floor((now - task.availableFrom) / DAY_MS) : 0;
}

export function calculateScore(task: Task, now: number): Score {
  const urgencyLevel = getUrgencyLevel(task, now);
  const urgency = URGENCY_POINTS[urgencyLevel];
  const orange = task.type === 'orange' && urgencyLevel === 'day' ? ORANGE_POINTS : 0;
  const reminder = hasPassed(task.reminderAt, now) ? REMINDER_POINTS : 0;
  const frog = task.type === 'frog' ? FROG_POINTS : 0;
  const age = Math.min(getAgeInDays(task, now), MAX_SCORED_AGE_DAYS) * POINTS_PER_AGE_DAY;
  return { total: urgency + orange + reminder + frog + age, urgency, orange, reminder, frog, age };
}
