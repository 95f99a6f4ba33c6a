import type { Task } from './task';
import { MINUTE_MS } from './time';

export const FROG_TIMER_DURATION_MS = 2 * MINUTE_MS;

const MAX_FROG_CANDIDATE_ESTIMATE_MIN = 15;
const MAX_FROG_ESTIMATE_MIN = 30;

type TaskSize = Pick<Task, 'type' | 'estimateMin'>;

export function isFrogCandidate({ type, estimateMin }: TaskSize): boolean {
  return type === 'plain' && estimateMin !== null && estimateMin <= MAX_FROG_CANDIDATE_ESTIMATE_MIN;
}

export function isOversizedFrog({ type, estimateMin }: TaskSize): boolean {
  return type === 'frog' && estimateMin !== null && estimateMin > MAX_FROG_ESTIMATE_MIN;
}

/** True when the next delay is the second one of a small Plain task. */
export function shouldOfferFrogConversion(task: Task): boolean {
  return task.delayCount === 1 && isFrogCandidate(task);
}

export function convertToFrog(task: Task, now: number): Task {
  return { ...task, type: 'frog', bites: [], options: [], updatedAt: now };
}

export function startFrogTimer(task: Task, now: number): Task {
  return { ...task, timerStartedAt: now, lastActedAt: now, updatedAt: now };
}

export function stopFrogTimer(task: Task): Task {
  return { ...task, timerStartedAt: null };
}

export function getFrogTimerEndTime(task: Task): number | null {
  return task.timerStartedAt === null ? null : task.timerStartedAt + FROG_TIMER_DURATION_MS;
}
