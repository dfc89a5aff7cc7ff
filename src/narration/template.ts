import type { PlaceSize } from '../languages/phrasebooks/phrasebook';
import { PHRASEBOOKS } from '../languages/phrasebooks/phrasebooks';
import { roundedDistance } from '../places/distanceUnit';
import { placeName, reachKm } from '../places/place';
import { MAX_STORY_WORDS, spokenWords } from '../story/length';
import type { Occasion } from './occasion';

const TOWN_POPULATION = 3000;
const LARGE_CITY_POPULATION = 50_000;

/** A story's first sentence. The greeting leads because Bluetooth clips the first second. */
export function openingLine(occasion: Occasion): string {
  const { town, name, cue, written } = occasion;
  const { opening, farFrom, withRegion } = PHRASEBOOKS[written];
  if (town.awayKm !== undefined) {
    return farFrom(greeting(occasion), name, spokenDistance(town.awayKm, occasion));
  }
  const { region, relation } = town;
  const place = withRegion && region && region !== name ? withRegion(name, region) : name;
  const isEntering = relation === 'in' && cue === 'arrival';
  return opening[isEntering ? 'entering' : relation](greeting(occasion), place);
}

export function wordsAfterOpening(occasion: Occasion): number {
  return MAX_STORY_WORDS - spokenWords(openingLine(occasion), occasion.language);
}

export function returnLine(occasion: Occasion): string {
  const { town, name, written } = occasion;
  return PHRASEBOOKS[written].again[town.relation](greeting(occasion), name);
}

/** What the bundled data knows: the place's size and its nearest city. */
export function bundledFacts(occasion: Occasion): string[] {
  const { town, nearestCity, language, written } = occasion;
  const phrases = PHRASEBOOKS[written];
  const facts: string[] = [];

  const population = town.place?.population;
  if (population) {
    const roughly = Number(population.toPrecision(2)).toLocaleString(language);
    facts.push(phrases.size[sizeOf(population)](roughly));
  }
  if (nearestCity.km > reachKm(nearestCity.place) && nearestCity.place.name !== town.name) {
    const city = placeName(nearestCity.place, language);
    facts.push(phrases.nearestCity(city, spokenDistance(nearestCity.km, occasion)));
  }
  return facts;
}

/** The weather, where it is known, and the time of day. */
export function closingLines({ weather, timeOfDay, written, turn }: Occasion): string[] {
  const phrases = PHRASEBOOKS[written];
  const farewell = choiceForTurn(phrases.timeOfDay[timeOfDay], turn);
  return weather ? [phrases.weather[weather], farewell] : [farewell];
}

function greeting({ written, persona, turn }: Occasion): string {
  return choiceForTurn(PHRASEBOOKS[written].greetings[persona.takesAfter], turn);
}

function choiceForTurn(choices: readonly [string, ...string[]], turn: number): string {
  return choices[turn % choices.length] ?? choices[0];
}

function sizeOf(population: number): PlaceSize {
  if (population < TOWN_POPULATION) return 'village';
  return population < LARGE_CITY_POPULATION ? 'town' : 'city';
}

function spokenDistance(km: number, { written, distanceUnit }: Occasion): string {
  return PHRASEBOOKS[written].distance[distanceUnit](roundedDistance(km, distanceUnit));
}
