import type { Clock } from '../../src/time/clock';

/** Stand-ins take time, as the real things do: instant answers would hide every race. */
export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(ms, resolve));
}
