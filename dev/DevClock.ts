import type { Clock } from '@/services/clock';

/** Runs in real time, `offset` milliseconds ahead. */
export class DevClock implements Clock {
  constructor(public offset: number) {}

  getTime(): number {
    return Date.now() + this.offset;
  }
}
