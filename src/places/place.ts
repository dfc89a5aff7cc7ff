import type { Language } from '../languages/language';
import { localLanguage } from '../languages/localLanguage';
import type { Point } from './geo';

/** A village, town or city from the bundled data. */
export interface Place extends Point {
  name: string;
  /** In the local script, for places in Japan, China and Korea. */
  localName: string | null;
  /** Zero where unknown. */
  population: number;
  region: string | null;
  country: string;
}

export interface PlaceAtDistance {
  place: Place;
  km: number;
}

export const MAX_REACH_KM = 10;

/** How far from its centre a place counts as close by. A town's area grows with its people. */
export function reachKm(place: Place): number {
  return Math.min(MAX_REACH_KM, 2 + 0.3 * Math.sqrt(place.population / 1000));
}

export function placeId(place: Place): string {
  return `${place.lat},${place.lon}`;
}

export function placeName(place: Place, language: Language): string {
  const readsLocalScript = localLanguage(place.country) === language;
  return readsLocalScript && place.localName ? place.localName : place.name;
}

export function namesOf(place: Place): string[] {
  return place.localName ? [place.name, place.localName] : [place.name];
}
