import { makeObservable, observableRef, runInAction } from 'mobx';
import type { History } from '../magazine/History';
import type { Script, Trigger } from '../narration/narration';
import type { Telling } from '../narration/Narrator';
import type { Notices } from '../notices/Notices';
import type { Speaker } from '../speech/Speaker';

interface Parts {
  speaker: Speaker;
  history: History;
  notices: Notices;
}

/** One thing said at a time: whatever comes next replaces it. */
export class Storyteller {
  speaking: Script | null = null;
  private current: AbortController | null = null;

  constructor(private readonly parts: Parts) {
    makeObservable(this, { speaking: observableRef });
  }

  get isBusy(): boolean {
    return this.current !== null;
  }

  /** A story is stored as speech starts, so that one cut short can be replayed. */
  async tell(telling: Telling, trigger: Trigger, onStart?: () => void): Promise<void> {
    const { speaker, history, notices } = this.parts;
    const script = 'story' in telling ? telling.story : telling.line;
    this.cancel();
    const controller = new AbortController();
    this.current = controller;

    let saving: Promise<void> | undefined;
    const hasStarted = await speaker.say(script, controller.signal, () => {
      runInAction(() => (this.speaking = script));
      onStart?.();
      if ('story' in telling) saving = history.add(telling.story, telling.town, trigger);
    });
    if (this.current === controller) {
      this.cancel();
      if (!hasStarted && trigger === 'manual') notices.show({ kind: 'audioBusy' });
    }
    await saving;
  }

  cancel(): void {
    this.current?.abort();
    this.current = null;
    runInAction(() => (this.speaking = null));
  }
}
