import { distanceKm, type Point } from '../places/geo';
import { MINUTE_MS } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';

export const PARKED_MINUTES = 45;
// Further than the fixes of a parked car wander.
const MOVED_KM = 0.25;

/** Calls back once the car has not moved for a long time, so that location is not left on. */
export class ParkingWatch {
  private spot: Point | null = null;
  private cancelWait = () => {};

  constructor(
    private readonly deadlines: Deadlines,
    private readonly onParked: () => void,
  ) {
    this.restart();
  }

  note(position: Point): void {
    if (this.spot && distanceKm(this.spot, position) < MOVED_KM) return;
    this.spot = position;
    this.restart();
  }

  stop(): void {
    this.cancelWait();
  }

  private restart(): void {
    this.cancelWait();
    this.cancelWait = this.deadlines.after(PARKED_MINUTES * MINUTE_MS, this.onParked);
  }
}
