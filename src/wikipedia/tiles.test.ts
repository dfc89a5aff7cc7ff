import * as fc from 'fast-check';
import { distanceKm } from '../places/geo';
import { TILE_RADIUS_KM, tileOf } from './tiles';

test("every point on the globe lies within its tile's search", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
  const isCovered = (point) => {
    expect(distanceKm(point, tileOf(point))).toBeLessThanOrEqual(TILE_RADIUS_KM);
  };

  return fc.assert(fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), isCovered), {
    seed: 2027,
    numRuns: 5000,
  });
});
