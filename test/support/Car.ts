import { nodeServices } from '../../dev/replay/nodeServices';
import { A_SUMMER_MORNING } from '../../dev/replay/recording';
import { SimulatedClock } from '../../dev/replay/SimulatedClock';
import { World } from '../../dev/standIns/World';
import { along, distanceKm } from '../../src/places/geo';

const KM_A_SECOND = 0.025;

/** A car in a world of stand-ins, and a log of all that the app says and sends. */
export class Car {
  clock = new SimulatedClock(A_SUMMER_MORNING);
  world = new World(this.clock);
  spoken = [];
  requests = [];
  lookups = [];
  prompts = [];
  sendFix = (fix) => this.world.location.deliver(fix);

  constructor(position) {
    this.position = position;
    const { world } = this;
    world.voice.onSpeak = (utterance) =>
      this.spoken.push({ ...utterance, second: this.second, voices: world.voice.voicesSpeaking });
    world.onRequest = (url, init) =>
      this.requests.push({ url: new URL(url), init, second: this.second });
  }

  get second() {
    return (this.clock.now() - A_SUMMER_MORNING) / 1000;
  }

  get heard() {
    return this.spoken.map(({ sentence }) => sentence).join(' ');
  }

  services(folder, overrides) {
    const services = { ...this.world.services, ...nodeServices(folder), ...overrides };
    const { geocoder, model } = services;
    return {
      ...services,
      geocoder: {
        reverse: (lat, lon, language) => {
          this.lookups.push({ second: this.second, language });
          return geocoder.reverse(lat, lon, language);
        },
      },
      model: {
        isAvailable: (language) => model.isAvailable(language),
        generate: (prompt) => {
          this.prompts.push(prompt);
          return model.generate(prompt);
        },
      },
    };
  }

  /** Lets the app finish what needs no time. */
  settle() {
    return this.clock.advanceTo(this.clock.now());
  }

  /** Stands still, with a fix every second. */
  wait(duration) {
    return this.towards(this.position, duration);
  }

  /** Drives straight at a point, and stands there if it arrives early. */
  async towards(point, { seconds = 0, minutes = 0 }) {
    for (let second = 0; second < seconds + minutes * 60; second++) {
      const km = distanceKm(this.position, point);
      this.position = km > KM_A_SECOND ? along(this.position, point, KM_A_SECOND / km) : point;
      this.sendFix({ ...this.position, time: this.clock.now(), accuracyM: 5 });
      await this.clock.advanceTo(this.clock.now() + 1000);
    }
  }

  /** Drives to a town's border, then spends this long inside it. */
  async through(town, duration) {
    const nameAt = (point) => this.world.places.within(point, 25)[0]?.place.name;
    while (nameAt(this.position) !== nameAt(town)) await this.towards(town, { seconds: 1 });
    await this.towards(town, duration);
  }

  loseSignal() {
    this.world.hasSignal = () => false;
  }

  regainSignal() {
    this.world.hasSignal = () => true;
  }
}
