import { makeObservable, observable, runInAction } from 'mobx';
import type { Lines } from '../narration/Lines';
import type { Fix } from '../places/location';
import type { Deadlines } from '../time/Deadlines';
import type { FetchAhead } from '../wikipedia/FetchAhead';
import { Announcer, type AnnouncerParts } from './Announcer';
import type { LocationFeed } from './LocationFeed';
import { ParkingWatch } from './ParkingWatch';
import type { Aim } from './timing';
import type { TownCheck } from './TownCheck';

export interface DriveParts extends AnnouncerParts {
  townCheck: TownCheck;
  fetchAhead: FetchAhead;
  location: LocationFeed;
  lines: Lines;
  deadlines: Deadlines;
}

export type GuideStatus = 'idle' | 'guiding' | 'paused';

/** All that the app does unasked, from one Start to its Stop. */
export class Drive {
  status: GuideStatus = 'guiding';
  readonly announcer: Announcer;
  private readonly parking: ParkingWatch;
  private hasGreeted = false;

  constructor(
    private readonly parts: DriveParts,
    private readonly onParked: () => void,
  ) {
    this.announcer = new Announcer(parts, () => this.maySpeak);
    this.parking = new ParkingWatch(parts.deadlines, () => this.onNoMovement());
    makeObservable(this, { status: observable });
  }

  setStatus(status: GuideStatus): void {
    runInAction(() => (this.status = status));
    if (status !== 'guiding') this.parts.fetchAhead.cancel();
    if (status === 'idle') this.parking.stop();
  }

  /** The line at Start. It carries Wikipedia's credit, so it waits out a call and is not lost. */
  async greet(): Promise<void> {
    const { storyteller, lines } = this.parts;
    if (this.hasGreeted || !this.maySpeak || storyteller.isBusy) return;
    await storyteller.tell({ line: lines.start() }, 'auto', () => (this.hasGreeted = true));
  }

  async onFix(fix: Fix): Promise<void> {
    this.parking.note(fix);
    await Promise.all([this.greet(), this.announcer.announce()]);
  }

  async onSample(aim: Aim): Promise<void> {
    this.announcer.proposeNearby(aim);
    await Promise.all([this.announcer.announce(), this.fetchAhead()]);
  }

  private get maySpeak(): boolean {
    return this.status === 'guiding' && !this.parts.townCheck.isPreparing;
  }

  private async fetchAhead(): Promise<void> {
    const { fetchAhead, drafts, track } = this.parts;
    if (this.status !== 'guiding' || drafts.isWriting) return;
    if (track.road && track.isUnderWay) await fetchAhead.follow(track.road);
  }

  private onNoMovement(): void {
    const { location, track } = this.parts;
    // Behind a map app, foreground-only guiding gets no fixes, however fast the car is going.
    if (location.problem === 'foregroundOnly' && !track.course) this.parking.restart();
    else this.onParked();
  }
}
