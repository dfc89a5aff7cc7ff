import { observable, runInAction } from 'mobx';
import type { Town } from '../places/town';
import type { Track } from '../places/Track';
import type { Drafts } from './Drafts';
import type { Storyteller } from './Storyteller';
import { aimFrom } from './timing';
import type { Whereabouts } from './Whereabouts';

interface Parts {
  whereabouts: Whereabouts;
  track: Track;
  drafts: Drafts;
  storyteller: Storyteller;
}

/** Check This Town: tells the current town now, whatever the gap. */
export class TownCheck {
  private readonly pending = observable.box<symbol | null>(null);

  constructor(private readonly parts: Parts) {}

  get isPreparing(): boolean {
    return this.pending.get() !== null;
  }

  async run(onStart: (town: Town) => void): Promise<void> {
    const { whereabouts, track, drafts, storyteller } = this.parts;
    const thisCheck = Symbol();
    const isCancelled = () => this.pending.get() !== thisCheck;
    runInAction(() => this.pending.set(thisCheck));

    const { course } = track;
    if (course) await whereabouts.moveTo(course, aimFrom(course));
    if (isCancelled()) return;

    const town = whereabouts.townOnRequest;
    const telling = town && (await drafts.about(town, 'request'));
    if (isCancelled()) return;

    this.end();
    if (town && telling) await storyteller.tell(telling, town, 'manual', () => onStart(town));
  }

  /** Ends the preparing, so that a late answer is ignored. */
  end(): void {
    runInAction(() => this.pending.set(null));
  }
}
