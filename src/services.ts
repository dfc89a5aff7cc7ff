import type { OnDeviceModel } from './narration/Reteller';
import type { WeatherSnapshot } from './narration/surroundings';
import type { LocationSource } from './places/location';
import type { PlaceData } from './places/placeData';
import type { ReverseGeocoder } from './places/TownLookup';
import type { AudioFocus, Voice } from './speech/audio';
import type { DeleteSql, OpenSql } from './storage/sql';
import type { Clock } from './time/clock';
import type { Fetch } from './wikipedia/WikipediaHttp';

/** All that the guide needs from the world. An entry point hands in the real ones or stand-ins. */
export interface Services {
  clock: Clock;
  location: LocationSource;
  geocoder: ReverseGeocoder;
  fetch: Fetch;
  model: OnDeviceModel;
  voice: Voice;
  audioFocus: AudioFocus;
  openSql: OpenSql;
  deleteSql: DeleteSql;
  loadPlaceData: () => PlaceData;
  weather: () => WeatherSnapshot | null;
  /** The phone's preferred languages, as BCP 47 tags. */
  languageTags: () => readonly string[];
  newId: () => string;
  sha256: (text: string) => Promise<string>;
  /** How Wikipedia can reach whoever publishes this build. */
  publisherContact: string | undefined;
}
