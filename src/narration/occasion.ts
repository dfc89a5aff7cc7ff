import type { Language, WrittenLanguage } from '../languages/language';
import type { TimeOfDay, WeatherCondition } from '../languages/phrasebooks/phrasebook';
import type { Persona } from '../personas/persona';
import type { DistanceUnit } from '../places/distanceUnit';
import { withoutQualifier } from '../places/names';
import type { PlaceAtDistance } from '../places/place';
import { namesFor, type Town } from '../places/town';

/** Why a story is told: the drive began here, the car came in, or the user asked. */
export type Cue = 'start' | 'arrival' | 'request';

/** All that shapes one story apart from its article, fixed when the story is begun. */
export interface Occasion {
  town: Town;
  /** The town's name as the story says it. */
  name: string;
  cue: Cue;
  persona: Persona;
  language: Language;
  written: WrittenLanguage;
  distanceUnit: DistanceUnit;
  nearestCity: PlaceAtDistance;
  weather: WeatherCondition | null;
  timeOfDay: TimeOfDay;
  /** Counts up from story to story, to vary the wording. */
  turn: number;
}

/** The occasion for reading an article out: in its language, with a name that its voice can say. */
export function forArticle(occasion: Occasion, language: Language, title: string): Occasion {
  const [name = withoutQualifier(title)] = namesFor(language, occasion.town);
  const written = language === occasion.language ? occasion.written : language;
  return { ...occasion, language, written, name };
}
