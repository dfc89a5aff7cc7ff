import { isEastAsian, type Language } from '../languages/language';
import type { Point } from './geo';
import { namesOf, placeName, type Place } from './place';

/** What a story is about. Its point is the one looked up for `in`, the place's own for `near`. */
export interface Town extends Point {
  /** Only the geocoder can say `in`. Bundled data says `near`. */
  relation: 'in' | 'near';
  name: string;
  /** The guide language that the name was chosen for. */
  language: Language;
  region: string | null;
  country: string | null;
  /** The bundled place of the same name. */
  place: Place | null;
  /** It could be either of two towns, such as the two Kansas Cities, so no article is safe. */
  hasTwin?: boolean;
  /** Set only for a distant city, which is told when asked for and nothing is close by. */
  awayKm?: number;
}

export function townNear(place: Place, language: Language): Town {
  const { lat, lon, region, country } = place;
  const name = placeName(place, language);
  return { relation: 'near', name, language, lat, lon, region, country, place };
}

export function centreOf(town: Town): Point {
  return town.place ?? town;
}

export function allNames({ name, place }: Town): string[] {
  return place ? [name, ...namesOf(place)] : [name];
}

/** The town's names in the script of a language. */
export function namesFor(language: Language, town: Town): string[] {
  return allNames(town).filter((name) => /\p{sc=Latin}/u.test(name) !== isEastAsian(language));
}
