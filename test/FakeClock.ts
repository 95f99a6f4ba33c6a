import type { Clock } from '@/services/clock';

export class FakeClock implements Clock {
  constructor(private time: number) {}

  getTime(): number {
    return this.time;
  }

  setTime(time: number): void {
    this.time = time;
  }

  advanceBy(duration: number): void {
    this.time += duration;
  }
}
