import { setImmediate as nextTurn } from 'node:timers/promises';
import { TimerQueue } from '../standIns/TimerQueue';

/** Time that passes only when told to, so that hours of driving take a moment. */
export class SimulatedClock extends TimerQueue {
  private readonly realWork = new Set<Promise<unknown>>();

  /** Fires each timer in turn, letting the promises that it sets off settle before the next. */
  async advanceTo(time: number): Promise<void> {
    do await this.settle();
    while (this.stepTowards(time));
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
