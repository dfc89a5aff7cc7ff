import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { BundledPlaces } from '../places/BundledPlaces';
import { townNear, type Town } from '../places/town';
import type { Track } from '../places/Track';
import type { Settings } from '../settings/Settings';
import type { Clock } from '../time/clock';
import type { Drafts } from './Drafts';
import type { Storyteller } from './Storyteller';
import { mayBeSameTown, nextStep, type Aim, type Proposal } from './timing';
import { TownsTold } from './TownsTold';
import type { Whereabouts } from './Whereabouts';

export interface AnnouncerParts {
  whereabouts: Whereabouts;
  track: Track;
  drafts: Drafts;
  storyteller: Storyteller;
  places: BundledPlaces;
  settings: Settings;
  clock: Clock;
}

/** Tells each town of one drive once, when the timing rule says so. */
export class Announcer {
  private readonly told: TownsTold;
  private lastStoryAt = -Infinity;
  private lastGeocoded: Proposal | null = null;
  private nearby: Proposal | null = null;

  constructor(
    private readonly parts: AnnouncerParts,
    private readonly mayAnnounce: () => boolean,
  ) {
    this.told = new TownsTold(parts.places);
  }

  get msUntilGapOpens(): number {
    const { settings, clock } = this.parts;
    return this.lastStoryAt + minutesToMilliseconds(settings.values.minGapMin) - clock.now();
  }

  noteTold(town: Town): void {
    this.told.add(town);
    this.lastStoryAt = this.parts.clock.now();
  }

  /** While the geocoder gives no town, each sample proposes a bundled place. */
  proposeNearby(aim: Aim): void {
    const { whereabouts, track, places, settings } = this.parts;
    this.lastGeocoded = whereabouts.geocoded ?? this.lastGeocoded;
    const close = whereabouts.geocoded ? [] : places.closeTo(aim.point);
    // A car that stands still arrives nowhere, so its further neighbours are not told in turn.
    const town = (track.isUnderWay ? close : close.slice(0, 1))
      .map(({ place }) => townNear(place, settings.values.language))
      .find((candidate) => !this.told.has(candidate) && !this.mayBePartOfToldTown(candidate, aim));
    this.nearby = town ? { ...aim, town } : null;
  }

  async announce(): Promise<void> {
    const { drafts, storyteller } = this.parts;
    const { proposal } = this;
    if (!proposal || this.stepFor(proposal) === 'wait') return;

    const { town } = proposal;
    const telling = await drafts.about(town, this.told.isEmpty ? 'start' : 'arrival');
    // Asked again, because the car has moved on while the story was written.
    if (!telling || storyteller.isBusy || this.stepFor(proposal) !== 'tell') return;
    await storyteller.tell(telling, 'auto', () => this.noteTold(town));
  }

  private mayBePartOfToldTown(place: Town, aim: Aim): boolean {
    const last = this.lastGeocoded;
    return last !== null && mayBeSameTown(place, last, aim) && this.told.has(last.town);
  }

  private get proposal(): Proposal | null {
    return this.parts.whereabouts.geocoded ?? this.nearby;
  }

  private stepFor(proposal: Proposal) {
    const { course } = this.parts.track;
    if (!course || proposal !== this.proposal || !this.mayAnnounce()) return 'wait';
    const step = nextStep(proposal, course, this.msUntilGapOpens);
    return step === 'wait' || this.told.has(proposal.town) ? 'wait' : step;
  }
}
