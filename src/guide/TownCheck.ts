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
  private readonly preparing = observable.box<AbortController | null>(null, { deep: false });

  constructor(private readonly parts: Parts) {}

  get isPreparing(): boolean {
    return this.preparing.get() !== null;
  }

  async run(onStart: (town: Town) => void): Promise<void> {
    const { whereabouts, track, drafts, storyteller } = this.parts;
    const controller = new AbortController();
    runInAction(() => this.preparing.set(controller));

    const { course } = track;
    if (course) await whereabouts.moveTo(course, aimFrom(course));
    if (controller.signal.aborted) return;

    const town = whereabouts.townOnRequest;
    const telling = town && (await drafts.about(town, 'request'));
    if (controller.signal.aborted) return;

    this.stopPreparing();
    if (town && telling) await storyteller.tell(telling, 'manual', () => onStart(town));
  }

  stopPreparing(): void {
    this.preparing.get()?.abort();
    runInAction(() => this.preparing.set(null));
  }
}
