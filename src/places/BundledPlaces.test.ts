import * as fc from 'fast-check';
import { BundledPlaces } from './BundledPlaces';
import { loadPlaceData } from './placeData';

const places = new BundledPlaces(loadPlaceData);
const everyPlace = Object.values(loadPlaceData().cells)
  .flatMap((rows) => JSON.parse(rows))
  .map(([name, lat, lon, population]) => ({ name, lat, lon, population }));
const everyCity = everyPlace.filter(({ population }) => population >= 15_000);

// Jest's sandbox makes each use of a global slow, and these are used millions of times.
const { asin, cos, sin, sqrt, PI } = Math;

function haversineKm(a, b) {
  const radians = PI / 180;
  const north = sin(((b.lat - a.lat) * radians) / 2);
  const east = sin(((b.lon - a.lon) * radians) / 2);
  return (
    2 * 6371 * asin(sqrt(north * north + cos(a.lat * radians) * cos(b.lat * radians) * east * east))
  );
}

function kmByPlainScan(point) {
  let [nearest, nearestMajor] = [Infinity, Infinity];
  everyCity.forEach((city) => {
    const km = haversineKm(point, city);
    if (km < nearest) nearest = km;
    if (km < nearestMajor && city.population >= 100_000) nearestMajor = km;
  });
  return nearestMajor <= 150 ? nearestMajor : nearest;
}

const degrees = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((n) => n / 1000);
const REGIONS = {
  'anywhere, mostly at sea': fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) }),
  'in Europe': fc.record({ lat: degrees(36, 70), lon: degrees(-10, 30) }),
  'at the date line': fc.record({
    lat: degrees(-70, 70),
    lon: fc.constantFrom(-180, -179.99, 179.99, 180),
  }),
  'at the poles': fc.record({
    lat: fc.constantFrom(-90, -89.9, 89.9, 90),
    lon: degrees(-180, 180),
  }),
};

describe.each(Object.entries(REGIONS))('%s', (_, points) => {
  test('the offline label agrees with a plain scan of every city', () => {
    const agrees = (point) => {
      expect(haversineKm(point, places.landmarkCity(point).place)).toBeCloseTo(
        kmByPlainScan(point),
        6,
      );
    };

    return fc.assert(fc.property(points, agrees), { seed: 2027, numRuns: 750 });
  });

  test('the places within 60 km agree with a plain scan of every place', () => {
    const agrees = (point) => {
      const scanned = everyPlace.filter((place) => haversineKm(point, place) <= 60);
      expect(places.within(point, 60)).toHaveLength(scanned.length);
    };

    const examples = [[{ lat: -16.6, lon: -179.99 }]];
    return fc.assert(fc.property(points, agrees), { seed: 2027, numRuns: 25, examples });
  });
});

test("a city's districts are not cities", () => {
  expect(places.landmarkCity({ lat: 52.4986, lon: 13.4033 }).place.name).toBe('Berlin');
});
