import type { AudioChange } from './audio';

/** What other audio has done to one piece of speech. */
export class Interruptions {
  /** The speech must not go on. */
  isOver = false;
  private turn = new AbortController();
  private onChange = () => {};

  /** Aborts as soon as the speakers are no longer ours. */
  get signal(): AbortSignal {
    return this.turn.signal;
  }

  note(change: AudioChange): void {
    if (change === 'lost' || change === 'disconnected') this.isOver = true;
    if (change !== 'regained') this.turn.abort();
    else if (this.signal.aborted) this.turn = new AbortController();
    this.onChange();
  }

  /** Resolves once the speakers are ours again, or the speech is over. */
  async ended(): Promise<void> {
    while (this.signal.aborted && !this.isOver) {
      await new Promise<void>((resolve) => (this.onChange = resolve));
    }
  }
}
