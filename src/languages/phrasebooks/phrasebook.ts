import type { PresetId } from '../../personas/presets';
import type { DistanceUnit } from '../../places/distanceUnit';

export type WeatherCondition = 'clear' | 'cloud' | 'rain' | 'snow' | 'fog';
export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';
export type PlaceSize = 'village' | 'town' | 'city';

type Opening = (greeting: string, place: string) => string;

/** All that the guide says in its own words, as whole sentences. */
export interface Phrasebook {
  /** A few words each, with no closing punctuation. None may claim anything about a place. */
  greetings: Record<PresetId, readonly [string, ...string[]]>;
  opening: Record<'in' | 'entering' | 'near', Opening>;
  /** For a town that has nothing new to tell. */
  again: Record<'in' | 'near', Opening>;
  farFrom: (greeting: string, city: string, distance: string) => string;
  /** The bundled region names are English, so other languages leave this out. */
  withRegion?: (place: string, region: string) => string;
  size: Record<PlaceSize, (people: string) => string>;
  nearestCity: (city: string, distance: string) => string;
  distance: Record<DistanceUnit, (count: number) => string>;
  weather: Record<WeatherCondition, string>;
  timeOfDay: Record<TimeOfDay, readonly [string, ...string[]]>;
  started: string;
  credit: string;
  voiceTest: string;
  samples: Record<PresetId, string>;
  /** How a language model says no. */
  refusal: RegExp;
}
