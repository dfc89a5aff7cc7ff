import type { WeatherCondition } from '../../src/languages/phrasebooks/phrasebook';
import { BundledPlaces } from '../../src/places/BundledPlaces';
import { loadPlaceData } from '../../src/places/placeData';
import type { Services } from '../../src/services';
import type { Clock } from '../../src/time/clock';
import type { Fetch } from '../../src/wikipedia/WikipediaHttp';
import { fakeGeocoder } from '../fakeGeocoder';
import { SampleWiki } from '../samples/SampleWiki';
import { FakeAudioFocus } from './FakeAudioFocus';
import { FakeLocation } from './FakeLocation';
import { FakeModel } from './FakeModel';
import { FakeVoice } from './FakeVoice';
import { fakeWikipedia } from './fakeWikipedia';
import type { Municipality } from './municipalities';

/** One set of stand-ins, and the conditions that they share. It serves dev, commands and tests. */
export class World {
  readonly places = new BundledPlaces(loadPlaceData);
  readonly location = new FakeLocation();
  readonly audioFocus = new FakeAudioFocus();
  readonly voice: FakeVoice;
  readonly model: FakeModel;

  municipalities: Municipality[] | null = null;
  weather: WeatherCondition | null = null;
  hasSignal = () => true;
  onRequest: (url: string, init: RequestInit) => void = () => {};
  /** What answers at the far end of the network. */
  wikipedia: Fetch;

  constructor(readonly clock: Clock) {
    this.voice = new FakeVoice(clock);
    this.model = new FakeModel(clock);
    this.wikipedia = fakeWikipedia(new SampleWiki(this), clock);
  }

  get services() {
    const { clock, location, audioFocus, voice, model } = this;
    return {
      clock,
      location,
      audioFocus,
      voice,
      model,
      loadPlaceData,
      geocoder: fakeGeocoder(this),
      fetch: async (url, init) => {
        this.requireSignal();
        this.onRequest(url, init);
        const reply = await this.wikipedia(url, init);
        this.requireSignal();
        return reply;
      },
      weather: () => {
        const fetchedAt = new Date(clock.now()).toISOString();
        return this.weather && { condition: this.weather, tempC: 12, fetchedAt };
      },
    } satisfies Partial<Services>;
  }

  private requireSignal(): void {
    if (!this.hasSignal()) throw new TypeError('Network request failed');
  }
}
