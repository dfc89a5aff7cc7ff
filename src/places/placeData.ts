import type { Point } from './geo';

export type PlaceRow = [
  name: string,
  lat: number,
  lon: number,
  population: number,
  regionIndex: number,
  localName?: string,
];

/**
 * The bundled file. Each list of rows is kept as JSON text, in ASCII: a cell costs one byte a
 * character until a drive comes near it and it is parsed.
 */
export interface PlaceData {
  regions: [countryCode: string, name: string | null][];
  cities: string;
  cells: Record<string, string>;
}

export const CITY_POPULATION = 15_000;
export const CELL_DEGREES = 0.5;

export function cellKey({ lat, lon }: Point): string {
  return `${Math.floor(lat / CELL_DEGREES)},${Math.floor(lon / CELL_DEGREES)}`;
}

export function loadPlaceData(): PlaceData {
  // An import would load the file before the first screen.
  return require('./places.json') as PlaceData;
}
