import { longitudeScale, type Point } from '../places/geo';

/**
 * The centre of a fixed square of the map, 13 km a side. One search serves every town in it, can
 * be cached for the next drive, and tells Wikipedia no more than which square the car is near.
 */
export interface Tile extends Point {
  id: string;
}

/** Wikipedia's widest geosearch, which just holds a tile. */
export const TILE_RADIUS_KM = 10;
const TILE_DEGREES = 0.12;

function middleOfStep(value: number, step: number): number {
  return (Math.floor(value / step) + 0.5) * step;
}

export function tileOf(point: Point): Tile {
  const lat = Number(middleOfStep(point.lat, TILE_DEGREES).toFixed(2));
  const tilesInRow = Math.max(1, Math.ceil((360 * longitudeScale(lat)) / TILE_DEGREES));
  const lon = Number((middleOfStep(point.lon + 180, 360 / tilesInRow) - 180).toFixed(2));
  return { id: `${lat},${lon}`, lat, lon };
}
