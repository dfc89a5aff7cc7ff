import type { Clock } from '../../src/time/clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when it is stepped. */
export class TimerQueue implements Clock {
  private timers: Timer[] = [];

  constructor(private time: number) {}

  now(): number {
    return this.time;
  }

  setTimer(ms: number, callback: () => void): () => void {
    const timer = { dueAt: this.time + ms, callback };
    this.timers = [...this.timers, timer].sort((a, b) => a.dueAt - b.dueAt);
    return () => (this.timers = this.timers.filter((other) => other !== timer));
  }

  /** Moves to the next timer and fires it. With none due by `time`, moves there and gives false. */
  protected stepTowards(time: number): boolean {
    const [next] = this.timers;
    if (!next || next.dueAt > time) {
      this.time = Math.max(this.time, time);
      return false;
    }
    this.timers.shift();
    this.time = next.dueAt;
    next.callback();
    return true;
  }
}
