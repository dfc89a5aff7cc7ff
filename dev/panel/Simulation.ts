import { observable, runInAction } from 'mobx';
import { LANGUAGES } from '../../src/languages/language';
import { SECOND_MS } from '../../src/time/clock';
import { ALSACE_ROUTE, LONGEST_NAME_ROUTE } from '../samples/routes';
import { World } from '../standIns/World';
import { DIALS, PERMISSIONS, SPEEDS, type Dial, type Positions } from './dials';
import { FastClock } from './FastClock';
import { liveFetch } from './liveFetch';

const ROUTES = { Alsace: ALSACE_ROUTE, 'Longest name': LONGEST_NAME_ROUTE };

/** A car on a sample route, in a world that the drive panel sets. */
export class Simulation {
  readonly positions = observable<Positions>({
    Speed: '10×',
    Signal: 'On',
    Model: 'Off',
    Weather: 'none',
    Location: 'Always',
    Voice: 'Installed',
    Route: 'Alsace',
    Wikipedia: 'Samples',
  });
  readonly world = new World(new FastClock(() => this.speed));
  private readonly samples = this.world.wikipedia;
  private secondsDriven = 0;
  private liveRequests = 0;

  constructor() {
    this.world.hasSignal = () => this.positions.Signal === 'On';
    this.world.wikipedia = (url, init) => {
      if (this.positions.Wikipedia === 'Samples') return this.samples(url, init);
      this.liveRequests++;
      return liveFetch(url, init).finally(() => this.liveRequests--);
    };
  }

  /** Moves a dial to its next position. */
  turn(dial: Dial): void {
    const { positions, world } = this;
    const choices: readonly string[] = DIALS[dial];
    const next = choices[(choices.indexOf(positions[dial]) + 1) % choices.length];
    runInAction(() => Object.assign(positions, { [dial]: next }));

    world.model.isInstalled = positions.Model === 'On';
    world.weather = positions.Weather === 'none' ? null : positions.Weather;
    world.voice.installed = positions.Voice === 'Installed' ? LANGUAGES : [];
    world.location.access = PERMISSIONS[positions.Location];
    if (dial === 'Route') this.secondsDriven = 0;
  }

  /** Speech and live requests take real time, so only the road between them is sped up. */
  private get speed(): number {
    const isRealTime = this.world.audioFocus.isMusicDucked || this.liveRequests > 0;
    return isRealTime ? 1 : SPEEDS[this.positions.Speed];
  }

  /** Sends a fix every second. The car waits for the guide, so that no village goes by unheard. */
  driveWhile(isGuiding: () => boolean): void {
    const { clock, location } = this.world;
    if (isGuiding() && this.positions.Speed !== 'Parked') this.secondsDriven++;
    const route = ROUTES[this.positions.Route];
    const point = route[this.secondsDriven % route.length];
    if (point) location.deliver({ ...point, time: clock.now(), accuracyM: 5 });
    clock.setTimer(SECOND_MS, () => this.driveWhile(isGuiding));
  }
}
