import QuickLRU from 'quick-lru';
import type { BundledPlaces } from '../places/BundledPlaces';
import { placeId } from '../places/place';
import type { Town } from '../places/town';

// Ten hours of stories at the usual gap.
const MAX_TOWNS = 200;

/** The towns of one drive, each known however it is named the next time. */
export class TownsTold {
  private readonly byName = new QuickLRU<string, Town[]>({ maxSize: MAX_TOWNS });
  private readonly byPlace = new QuickLRU<string, Town[]>({ maxSize: MAX_TOWNS });

  constructor(private readonly places: BundledPlaces) {}

  get isEmpty(): boolean {
    return this.byName.size === 0;
  }

  add(town: Town): void {
    append(this.byName, town.name, town);
    append(this.byPlace, this.placeKey(town), town);
  }

  has(town: Town): boolean {
    const sameName = this.byName.get(town.name) ?? [];
    if (sameName.some((told) => mayShareRegion(told, town))) return true;
    const samePlace = this.byPlace.get(this.placeKey(town)) ?? [];
    return samePlace.some((told) => !geocoderTellsApart(told, town));
  }

  private placeKey(town: Town): string {
    const place = town.place ?? this.places.closeTo(town)[0]?.place;
    return place ? placeId(place) : town.name;
  }
}

function mayShareRegion(a: Town, b: Town): boolean {
  return !a.region || !b.region || a.region === b.region;
}

/** Two names from the geocoder are two towns, unless the language changed in between. */
function geocoderTellsApart(a: Town, b: Town): boolean {
  return a.relation === 'in' && b.relation === 'in' && a.language === b.language;
}

function append(lists: Map<string, Town[]>, key: string, town: Town): void {
  lists.set(key, [...(lists.get(key) ?? []), town]);
}
