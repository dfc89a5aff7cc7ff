import { makeObservable, observable, runInAction } from 'mobx';
import { isDriving, type Course } from '../places/course';
import type { Deadlines } from '../time/Deadlines';
import type { FetchAhead } from '../wikipedia/FetchAhead';
import { Announcer, type AnnouncerParts } from './Announcer';
import { ParkingWatch } from './ParkingWatch';
import type { Aim } from './timing';
import type { TownCheck } from './TownCheck';

export interface DriveParts extends AnnouncerParts {
  townCheck: TownCheck;
  fetchAhead: FetchAhead;
  deadlines: Deadlines;
}

export type GuideStatus = 'idle' | 'guiding' | 'paused';

/** All that the app does unasked, from one Start to its Stop. */
export class Drive {
  status: GuideStatus = 'guiding';
  readonly announcer: Announcer;
  private readonly parking: ParkingWatch;

  constructor(
    private readonly parts: DriveParts,
    onParked: () => void,
  ) {
    const mayAnnounce = () => this.status === 'guiding' && !parts.townCheck.isPreparing;
    this.announcer = new Announcer(parts, mayAnnounce);
    this.parking = new ParkingWatch(parts.deadlines, onParked);
    makeObservable(this, { status: observable });
  }

  setStatus(status: GuideStatus): void {
    runInAction(() => (this.status = status));
    if (status !== 'guiding') this.parts.fetchAhead.cancel();
    if (status === 'idle') this.parking.stop();
  }

  onFix({ fix }: Course): Promise<void> {
    this.parking.note(fix);
    return this.announcer.announce();
  }

  async onSample(aim: Aim, course: Course): Promise<void> {
    this.announcer.proposeNearby(aim, course);
    await Promise.all([this.announcer.announce(), this.fetchAhead(course)]);
  }

  private async fetchAhead(course: Course): Promise<void> {
    const { fetchAhead, drafts, track } = this.parts;
    const { road } = track;
    if (this.status !== 'guiding' || drafts.isWriting) return;
    if (road && isDriving(road) && isDriving(course)) await fetchAhead.follow(road);
  }
}
