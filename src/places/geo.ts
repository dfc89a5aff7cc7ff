import { distance } from 'geokdbush';

export interface Point {
  lat: number;
  lon: number;
}

export const KM_PER_DEGREE = 111.2;

export function distanceKm(from: Point, to: Point): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}

/** How long a degree of longitude is at this latitude, as a share of one at the equator. */
export function longitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** A point on the straight line through two close points: 0 is `from`, 1 is `to`, 2 as far again. */
export function along(from: Point, to: Point, share: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, from.lat + (to.lat - from.lat) * share)),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * share),
  };
}

/** The direction from one point to a close one, in radians clockwise from north. */
export function bearing(from: Point, to: Point): number {
  const east = wrapLongitude(to.lon - from.lon) * longitudeScale(from.lat);
  return Math.atan2(east, to.lat - from.lat);
}
