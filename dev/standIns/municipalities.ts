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

export function municipalityAt({ lat, lon }: Point, all: Municipality[]): Municipality | undefined {
  return all.find(({ shape }) => booleanPointInPolygon([lon, lat], shape));
}
