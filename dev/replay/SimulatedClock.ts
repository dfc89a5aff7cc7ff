import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../../src/time/clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Time that passes only when told to, so that hours of driving take a moment. */
export class SimulatedClock implements Clock {
  private timers: Timer[] = [];
  private readonly realWork = new Set<Promise<unknown>>();

  constructor(private time: number) {}

  now(): number {
    return this.time;
  }

  setTimer(ms: number, callback: () => void): () => void {
    const timer = { dueAt: this.time + ms, callback };
    this.timers = [...this.timers, timer].sort((a, b) => a.dueAt - b.dueAt);
    return () => (this.timers = this.timers.filter((other) => other !== timer));
  }

  /** Fires each timer in turn, letting the promises that it sets off settle before the next. */
  async advanceTo(time: number): Promise<void> {
    await this.settle();
    for (let [next] = this.timers; next && next.dueAt <= time; [next] = this.timers) {
      this.timers.shift();
      this.time = next.dueAt;
      next.callback();
      await this.settle();
    }
    this.time = Math.max(this.time, time);
  }

  /** Holds time still for work that takes real time, such as a live request. */
  holdFor<T>(work: Promise<T>): Promise<T> {
    this.realWork.add(work);
    return work.finally(() => this.realWork.delete(work));
  }

  private async settle(): Promise<void> {
    do {
      await Promise.allSettled(this.realWork);
      await nextTurn();
    } while (this.realWork.size > 0);
  }
}
