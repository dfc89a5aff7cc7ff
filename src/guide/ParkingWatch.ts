import { distanceKm } from '../places/geo';
import type { Fix } from '../places/location';
import { MINUTE_MS } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';

const PARKED_MS = 45 * MINUTE_MS;
const MOVED_M = 100;

/** The fixes of a parked car wander, the more so the less accurate they are. */
function hasMoved(from: Fix, to: Fix): boolean {
  return distanceKm(from, to) * 1000 > MOVED_M + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}

/** Calls back once the car has not moved for a long time, so that location is not left on. */
export class ParkingWatch {
  private spot: Fix | null = null;
  private cancelWait = () => {};

  constructor(
    private readonly deadlines: Deadlines,
    private readonly onParked: () => void,
  ) {
    this.restart();
  }

  note(fix: Fix): void {
    if (this.spot && !hasMoved(this.spot, fix)) return;
    this.spot = fix;
    this.restart();
  }

  stop(): void {
    this.cancelWait();
  }

  restart(): void {
    this.cancelWait();
    this.cancelWait = this.deadlines.after(PARKED_MS, this.onParked);
  }
}
