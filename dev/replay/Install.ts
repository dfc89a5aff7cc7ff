import { reaction } from 'mobx';
import { createApp, type App } from '../../src/createApp';
import type { Narration } from '../../src/narration/narration';
import { distanceKm, type Point } from '../../src/places/geo';
import type { SettingValues } from '../../src/settings/Settings';
import { withReading } from '../../src/story/reading';
import { HOUR_MS, SECOND_MS } from '../../src/time/clock';
import { World } from '../standIns/World';
import { nodeServices } from './nodeServices';
import type { Recording } from './recording';
import { SimulatedClock } from './SimulatedClock';

const BETWEEN_DRIVES_MS = 9 * HOUR_MS;
// A story that was confirmed by the last fix still gets to begin.
const WIND_DOWN_MS = 20 * SECOND_MS;
const MOVES_AGAIN_KM = 0.1;

export interface Setup {
  startedAt: number;
  settings?: Partial<SettingValues>;
  hasModel?: boolean;
  /** Where the databases are kept. Without one they are in memory. */
  folder?: string;
}

export interface ToldStory extends Point, Pick<Narration, 'source' | 'language' | 'text'> {
  second: number;
  place: string;
  relation: 'in' | 'near';
}

/** What happened on one drive, in seconds from its first fix. */
export interface DriveLog {
  stories: ToldStory[];
  /** All speech, with the lines that are no stories. */
  heard: { second: number; text: string }[];
  requestSeconds: number[];
}

/** The real app on stand-ins and a simulated clock, for one drive after another. */
export class Install {
  private constructor(
    readonly app: App,
    readonly world: World,
    readonly clock: SimulatedClock,
  ) {}

  static async open({ startedAt, settings = {}, hasModel = false, folder }: Setup) {
    const clock = new SimulatedClock(startedAt);
    const world = new World(clock);
    world.model.isInstalled = hasModel;
    const app = await createApp({ ...world.services, ...nodeServices(folder) });
    await app.settings.update(settings);
    return new Install(app, world, clock);
  }

  async drive(recording: Recording, hasSignalAt: (second: number) => boolean): Promise<DriveLog> {
    const { app, world, clock } = this;
    const startedAt = clock.now();
    const second = () => (clock.now() - startedAt) / SECOND_MS;
    world.municipalities = recording.municipalities;
    world.hasSignal = () => hasSignalAt(second());
    const { log, stopLogging } = this.startLogging(second);

    let lastGuidedAt: Point | null = null;
    for (const fix of recording.fixes) {
      const time = startedAt + fix.time - recording.startedAt;
      await clock.advanceTo(time);
      const hasMoved = !lastGuidedAt || distanceKm(lastGuidedAt, fix) > MOVES_AGAIN_KM;
      if (app.guide.status === 'idle' && hasMoved) await this.tapStart();
      if (app.guide.status !== 'idle') lastGuidedAt = fix;
      world.location.deliver({ ...fix, time });
    }

    await clock.advanceTo(clock.now() + WIND_DOWN_MS);
    await app.guide.stop();
    stopLogging();
    await clock.advanceTo(clock.now() + BETWEEN_DRIVES_MS);
    return log;
  }

  private async tapStart(): Promise<void> {
    void this.app.guide.start();
    await this.clock.advanceTo(this.clock.now());
  }

  private startLogging(second: () => number) {
    const { app, world } = this;
    const log: DriveLog = { stories: [], heard: [], requestSeconds: [] };
    world.onRequest = () => log.requestSeconds.push(second());
    const disposers = [
      reaction(
        () => app.history.stories[0],
        (story, previous) => {
          if (story && story.id !== previous?.id) log.stories.push(toldStory(story, second()));
        },
      ),
      reaction(
        () => app.guide.speaking,
        (script) => {
          if (script)
            log.heard.push({ second: second(), text: withReading(script.text, script.reading) });
        },
      ),
    ];
    return { log, stopLogging: () => disposers.forEach((dispose) => dispose()) };
  }
}

function toldStory({ visit, source, language, text }: Narration, second: number): ToldStory {
  const { placeName: place, lat, lon } = visit;
  const relation = visit.source === 'reverse' ? 'in' : 'near';
  return { second, place, relation, lat, lon, source, language, text };
}
