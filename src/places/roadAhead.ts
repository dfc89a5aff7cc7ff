import type { BundledPlaces } from './BundledPlaces';
import { bearing } from './geo';
import { reachKm, type PlaceAtDistance } from './place';
import type { Leg } from './course';

/** The places that the car would pass close by if it carried straight on, nearest first. */
export function placesAhead(
  places: BundledPlaces,
  { from, fix }: Leg,
  rangeKm: number,
): PlaceAtDistance[] {
  const heading = bearing(from, fix);
  return places.within(fix, rangeKm).filter(({ place, km }) => {
    const angle = bearing(fix, place) - heading;
    return Math.cos(angle) > 0 && Math.abs(Math.sin(angle)) * km <= reachKm(place);
  });
}
