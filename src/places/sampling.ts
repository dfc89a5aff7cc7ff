import { SECOND_MS } from '../time/clock';
import { distanceKm } from './geo';
import type { Fix } from './location';

const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const SAMPLE_DISTANCE_KM = 0.3;

/** Neither platform can be asked for "every 30 s or 300 m", so we pick from frequent fixes. */
export function isSample(fix: Fix, lastSample: Fix | undefined): boolean {
  return (
    !lastSample ||
    fix.time - lastSample.time >= SAMPLE_INTERVAL_MS ||
    distanceKm(lastSample, fix) >= SAMPLE_DISTANCE_KM
  );
}
