import { isLanguage } from '../src/languages/language';
import { languageCodeOf } from '../src/languages/PhoneLocale';
import type { Point } from '../src/places/geo';
import { placeName } from '../src/places/place';
import { TOWN_RADIUS_KM, type Address, type ReverseGeocoder } from '../src/places/TownLookup';
import { SECOND_MS, sleep } from '../src/time/clock';
import { municipalityAt } from './standIns/municipalities';
import type { World } from './standIns/World';

const LOOKUP_MS = SECOND_MS;

/** Answers by position: from true boundaries where a drive has them, else the nearest place. */
export function fakeGeocoder(world: World): ReverseGeocoder {
  return {
    async reverse(lat, lon, languageTag) {
      await sleep(world.clock, LOOKUP_MS);
      if (!world.hasSignal()) throw new Error('The geocoder has no signal');
      return addressAt({ lat, lon }, languageCodeOf(languageTag), world);
    },
  };
}

function addressAt(point: Point, code: string, { municipalities, places }: World): Address | null {
  if (municipalities) {
    const town = municipalityAt(point, municipalities);
    return town ? { city: town.name, country: town.country } : null;
  }
  const place = places.within(point, TOWN_RADIUS_KM)[0]?.place;
  if (!place) return null;
  return { city: placeName(place, isLanguage(code) ? code : 'en'), country: place.country };
}
