import { HOUR_MS } from '../time/clock';
import { along, distanceKm, type Point } from './geo';
import type { Fix } from './location';

// Slower than this is a walk, or GPS jitter round a parked car.
const MIN_DRIVING_KMH = 8;

/** Two fixes that give the car's heading and speed. They are the same fix until it has two. */
export interface Leg {
  from: Fix;
  fix: Fix;
}

/** The leg of the last few seconds. */
export interface Course extends Leg {
  isInBend: boolean;
}

/** Where the car will be at `time` if it carries straight on. */
export function positionAt({ from, fix }: Leg, time: number): Point {
  const share = fix.time === from.time ? 1 : (time - from.time) / (fix.time - from.time);
  return along(from, fix, share);
}

export function speedKmh({ from, fix }: Leg): number {
  return fix.time === from.time ? 0 : (distanceKm(from, fix) * HOUR_MS) / (fix.time - from.time);
}

export function isDriving(leg: Leg): boolean {
  return speedKmh(leg) >= MIN_DRIVING_KMH;
}
