import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceKm, type Point } from './geo';
import type { Place, PlaceAtDistance } from './place';

/** Finds the nearest of a list of cities from anywhere on the globe. */
export class CityIndex {
  private readonly tree: KDBush;

  constructor(private readonly cities: Place[]) {
    this.tree = new KDBush(cities.length);
    for (const city of cities) this.tree.add(city.lon, city.lat);
    this.tree.finish();
  }

  nearest(point: Point): PlaceAtDistance {
    const [place] = around(this.tree, point.lon, point.lat, 1).map((index) => this.cities[index]);
    if (!place) throw new Error('The bundled data holds no cities');
    return { place, km: distanceKm(point, place) };
  }
}
