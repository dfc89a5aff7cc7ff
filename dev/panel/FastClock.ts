import { TimerQueue } from '../standIns/TimerQueue';

const TICK_MS = 50;

/** Real time, sped up. It counts ticks, so it also slows down with a browser tab left behind. */
export class FastClock extends TimerQueue {
  constructor(speed: () => number) {
    super(Date.now());
    setInterval(() => {
      const until = this.now() + TICK_MS * speed();
      while (this.stepTowards(until));
    }, TICK_MS);
  }
}
