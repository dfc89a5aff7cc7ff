import { observable, runInAction } from 'mobx';
import type { Narrator, Telling } from '../narration/Narrator';
import type { Cue } from '../narration/occasion';
import type { Town } from '../places/town';
import type { Settings } from '../settings/Settings';
import { MINUTE_MS, type Clock } from '../time/clock';

// A story can wait out a long call, by when the signal or the time of day may have changed.
const MAX_AGE_MS = 2 * MINUTE_MS;

interface Draft {
  key: string;
  begunAt: number;
  controller: AbortController;
  telling: Promise<Telling | null>;
}

/** The one story that is being written, or is written and waiting for its moment. */
export class Drafts {
  private current: Draft | null = null;
  private readonly writing = observable.box(false);

  constructor(
    private readonly narrator: Narrator,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  get isWriting(): boolean {
    return this.writing.get();
  }

  /** Writes the story unless it is in hand already. Null if it is discarded meanwhile. */
  about(town: Town, cue: Cue): Promise<Telling | null> {
    const key = JSON.stringify([town.relation, town.name, town.region, cue, this.settings.values]);
    const now = this.clock.now();
    if (this.current?.key !== key || now - this.current.begunAt > MAX_AGE_MS) {
      this.discard();
      const controller = new AbortController();
      this.current = {
        key,
        begunAt: now,
        controller,
        telling: this.write(town, cue, controller.signal),
      };
    }
    return this.current.telling;
  }

  discard(): void {
    this.current?.controller.abort();
    this.current = null;
    this.setWriting(false);
  }

  private async write(town: Town, cue: Cue, signal: AbortSignal): Promise<Telling | null> {
    this.setWriting(true);
    const telling = await this.narrator.write(town, cue, signal);
    if (signal.aborted) return null;
    this.setWriting(false);
    return telling;
  }

  private setWriting(isWriting: boolean): void {
    runInAction(() => this.writing.set(isWriting));
  }
}
