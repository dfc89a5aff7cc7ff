import { bbox } from '@turf/bbox';
import { z } from 'zod';
import type { Municipality } from '../standIns/municipalities';

const rings = z.array(z.array(z.array(z.number())));
const boundaries = z.object({
  features: z.array(
    z.object({
      properties: z.object({
        name: z.string(),
        region: z.string().nullable().default(null),
        country: z.string().nullable().default(null),
      }),
      geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Polygon'), coordinates: rings }),
        z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
      ]),
    }),
  ),
});

export function readBoundaries(geojson: string): Municipality[] {
  const { data, error } = boundaries.safeParse(JSON.parse(geojson));
  if (error) {
    throw new Error(`not GeoJSON of named polygons (at ${error.issues[0]?.path.join('.')})`);
  }
  return data.features.map(({ properties, geometry }) => {
    const box = bbox(geometry);
    const [west, south, east, north] = box;
    const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
    return { ...properties, centre, shape: { ...geometry, bbox: box } };
  });
}
