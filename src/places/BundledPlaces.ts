import QuickLRU from 'quick-lru';
import { CityIndex } from './CityIndex';
import { distanceKm, KM_PER_DEGREE, longitudeScale, wrapLongitude, type Point } from './geo';
import { MAX_REACH_KM, reachKm, type Place, type PlaceAtDistance } from './place';
import { CELL_DEGREES, cellKey, type PlaceData, type PlaceRow } from './placeData';

const MAJOR_CITY_POPULATION = 100_000;
const MAJOR_CITY_RANGE_KM = 150;
// Nearer the poles there are no places, and a few kilometres span hundreds of cells.
const UNINHABITED_LATITUDE = 85;
const HALF_THE_GLOBE_KM = 20_000;

/** The places that ship with the app. Nothing is loaded until the first question. */
export class BundledPlaces {
  private loaded?: PlaceData;
  private indexes?: { all: CityIndex; major: CityIndex };
  private readonly parsedCells = new QuickLRU<string, Place[]>({ maxSize: 12 });

  constructor(private readonly load: () => PlaceData) {}

  /** Nearest first. */
  within(point: Point, radiusKm: number): PlaceAtDistance[] {
    const latSpan = radiusKm / KM_PER_DEGREE;
    const lonSpan = Math.min(180, latSpan / longitudeScale(point.lat));
    return cellCentres(point.lat, latSpan)
      .filter((lat) => Math.abs(lat) < UNINHABITED_LATITUDE)
      .flatMap((lat) => cellCentres(point.lon, lonSpan).map((lon) => ({ lat, lon })))
      .flatMap((cell) =>
        this.placesIn(cell).filter(({ lat }) => Math.abs(lat - point.lat) <= latSpan),
      )
      .map((place) => ({ place, km: distanceKm(point, place) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km);
  }

  /** The places whose reach holds the point, the one it lies deepest in first. */
  closeTo(point: Point): PlaceAtDistance[] {
    return this.within(point, MAX_REACH_KM)
      .filter(({ place, km }) => km <= reachKm(place))
      .sort((a, b) => a.km / reachKm(a.place) - b.km / reachKm(b.place));
  }

  nearestCity(point: Point): PlaceAtDistance {
    const city = this.cities.all.nearest(point, HALF_THE_GLOBE_KM);
    if (!city) throw new Error('The bundled data holds no cities');
    return city;
  }

  /** The city of "Near {city}, {km} km": a major one if any is in range, else the nearest. */
  landmarkCity(point: Point): PlaceAtDistance {
    return this.cities.major.nearest(point, MAJOR_CITY_RANGE_KM) ?? this.nearestCity(point);
  }

  private get data(): PlaceData {
    this.loaded ??= this.load();
    return this.loaded;
  }

  private get cities() {
    if (!this.indexes) {
      const all = this.parse(this.data.cities);
      const major = all.filter((city) => city.population >= MAJOR_CITY_POPULATION);
      this.indexes = { all: new CityIndex(all), major: new CityIndex(major) };
    }
    return this.indexes;
  }

  private placesIn(cell: Point): Place[] {
    const key = cellKey({ lat: cell.lat, lon: wrapLongitude(cell.lon) });
    const rows = this.data.cells[key];
    if (!rows) return [];
    const places = this.parsedCells.get(key) ?? this.parse(rows);
    this.parsedCells.set(key, places);
    return places;
  }

  private parse(rows: string): Place[] {
    const { regions } = this.data;
    return (JSON.parse(rows) as PlaceRow[]).map((row) => {
      const [name, lat, lon, population, regionIndex, localName = null] = row;
      const [country, region] = regions[regionIndex] ?? ['', null];
      return { name, localName, lat, lon, population, region, country };
    });
  }
}

/** Along one axis, the centres of the cells that lie within `span` degrees of `middle`. */
function cellCentres(middle: number, span: number): number[] {
  const first = Math.floor((middle - span) / CELL_DEGREES);
  const last = Math.floor((middle + span) / CELL_DEGREES);
  return Array.from({ length: last - first + 1 }, (_, i) => (first + i + 0.5) * CELL_DEGREES);
}
