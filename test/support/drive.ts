import { createApp } from '../../src/createApp';
import { Car } from './Car';

let openDrive;

afterEach(() => openDrive?.close());

/** The real app in a car, with no screen. */
export class Drive extends Car {
  get guide() {
    return this.app.guide;
  }

  /** Oldest first. */
  get stories() {
    return [...this.app.history.stories].reverse();
  }

  get latest() {
    return this.app.history.stories[0];
  }

  townsTold() {
    return this.stories.map(({ visit }) => visit.placeName);
  }

  /** Presses a control without waiting for all that it sets off. */
  async tap(control) {
    void this.guide[control]();
    await this.settle();
  }

  /** Starts guiding, and stands until the first story is under way. */
  async start() {
    await this.tap('start');
    await this.wait({ seconds: 10 });
  }

  async startAgainTomorrow() {
    await this.tap('stop');
    await this.clock.advanceTo(this.clock.now() + 24 * 3600_000);
    await this.start();
  }

  async checkThisTown() {
    await this.tap('checkThisTown');
    await this.wait({ seconds: 10 });
  }

  async open(services) {
    await openDrive?.close();
    this.app = await createApp(services);
    openDrive = this;
  }

  async close() {
    openDrive = undefined;
    await this.app.close();
  }
}

export async function parkedIn(place, { settings, folder, ...services } = {}) {
  const drive = new Drive(place);
  await drive.open(drive.services(folder, services));
  if (settings) await drive.app.settings.update(settings);
  return drive;
}

export async function startGuidingIn(place, options) {
  const drive = await parkedIn(place, options);
  await drive.start();
  return drive;
}

export async function startWithNoSignalIn(place, options) {
  const drive = await parkedIn(place, options);
  drive.loseSignal();
  await drive.start();
  return drive;
}
