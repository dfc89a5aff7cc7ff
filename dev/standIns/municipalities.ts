import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';
import type { Point } from '../../src/places/geo';

export interface Municipality {
  name: string;
  region: string | null;
  country: string | null;
  shape: Polygon | MultiPolygon;
  centre: Point;
}

export function contains({ shape }: Municipality, { lat, lon }: Point): boolean {
  return booleanPointInPolygon([lon, lat], shape);
}

export function municipalityAt(point: Point, all: Municipality[]): Municipality | undefined {
  return all.find((municipality) => contains(municipality, point));
}
