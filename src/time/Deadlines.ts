import type { Clock } from './clock';

interface Wait {
  dueAt: number;
  end: () => void;
}

/**
 * The guide's waits. Android freezes timers in the background while fixes keep coming,
 * so a wait ends by its timer or at the next `endOverdue`, whichever comes first.
 */
export class Deadlines {
  private readonly waits = new Set<Wait>();

  constructor(private readonly clock: Clock) {}

  /** Returns a function that cancels the wait. */
  after(ms: number, callback: () => void): () => void {
    const cancel = () => {
      cancelTimer();
      this.waits.delete(wait);
    };
    const end = () => {
      cancel();
      callback();
    };
    const wait = { dueAt: this.clock.now() + ms, end };
    const cancelTimer = this.clock.setTimer(ms, end);
    this.waits.add(wait);
    return cancel;
  }

  /** Rejects when time is up or `cancel` aborts, even if the work ignores its signal. */
  async within<T>(
    ms: number,
    work: (signal: AbortSignal) => Promise<T>,
    cancel?: AbortSignal,
  ): Promise<T> {
    cancel?.throwIfAborted();
    const controller = new AbortController();
    const abort = () => controller.abort();
    const aborted = new Promise<never>((_, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(cancel?.aborted ? 'Cancelled' : `No answer in ${ms} ms`)),
      );
    });
    const cancelWait = this.after(ms, abort);
    cancel?.addEventListener('abort', abort);
    try {
      return await Promise.race([work(controller.signal), aborted]);
    } finally {
      cancelWait();
      cancel?.removeEventListener('abort', abort);
    }
  }

  endOverdue(): void {
    for (const wait of this.waits) {
      if (wait.dueAt <= this.clock.now()) wait.end();
    }
  }
}
