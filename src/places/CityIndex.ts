import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceKm, type Point } from './geo';
import type { Place, PlaceAtDistance } from './place';

// Small leaves matter at sea, where many coasts are about equally far.
const CITIES_A_LEAF = 16;

/** Finds the nearest of a list of cities from anywhere on the globe. */
export class CityIndex {
  private readonly tree: KDBush;

  constructor(private readonly cities: Place[]) {
    this.tree = new KDBush(cities.length, CITIES_A_LEAF);
    for (const city of cities) this.tree.add(city.lon, city.lat);
    this.tree.finish();
  }

  nearest(point: Point, maxKm: number): PlaceAtDistance | undefined {
    const [place] = around(this.tree, point.lon, point.lat, 1, maxKm).map((at) => this.cities[at]);
    return place && { place, km: distanceKm(point, place) };
  }
}
