import { distanceKm } from '../places/geo';
import { bareName } from '../places/names';
import { reachKm } from '../places/place';
import { allNames, centreOf, type Town } from '../places/town';
import { TOWN_RADIUS_KM } from '../places/TownLookup';
import type { Spot } from './replies';

// GeoNames and Wikipedia rarely put a town's centre on the same square.
const CENTRE_DISAGREEMENT_KM = 4;
const TOWN_TYPE = /^(city|adm)/;

/** "Andlau (river)" shares the town's name and its place on the map. */
function isOtherThing({ title, type }: Spot): boolean {
  return /[(（]/.test(title) && Boolean(type) && !isMarkedAsTown(type);
}

function isMarkedAsTown(type: Spot['type']): boolean {
  return TOWN_TYPE.test(type ?? '');
}

/** Gives the title of a town's own article among `spots`. Name and coordinates must both agree. */
export function ownArticleAmong(spots: Spot[]): (town: Town) => string | null {
  const named = spots.map((spot) => ({ spot, name: bareName(spot.title) }));

  return (town) => {
    const names = allNames(town).map(bareName);
    const maxKm = town.place ? reachKm(town.place) + CENTRE_DISAGREEMENT_KM : TOWN_RADIUS_KM;
    const kmTo = (spot: Spot) => distanceKm(centreOf(town), spot);
    const [best] = named
      .filter(({ name }) => names.includes(name))
      .map(({ spot }) => spot)
      .filter((spot) => kmTo(spot) <= maxKm && !isOtherThing(spot))
      .sort(
        (a, b) =>
          Number(isMarkedAsTown(b.type)) - Number(isMarkedAsTown(a.type)) || kmTo(a) - kmTo(b),
      );
    return best?.title ?? null;
  };
}
