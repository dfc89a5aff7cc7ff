import { makeObservable, observableRef, runInAction } from 'mobx';
import type { History } from '../magazine/History';
import type { Script, Trigger } from '../narration/narration';
import type { Telling } from '../narration/Narrator';
import type { Notices } from '../notices/Notices';
import type { Town } from '../places/town';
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
  async tell(telling: Telling, town: Town, trigger: Trigger, onStart: () => void): Promise<void> {
    let saving: Promise<void> | undefined;
    await this.perform('story' in telling ? telling.story : telling.line, trigger, () => {
      onStart();
      if ('story' in telling) saving = this.parts.history.add(telling.story, town, trigger);
    });
    await saving;
  }

  /** Says what the user asked to hear, and stores nothing. */
  say(script: Script): Promise<void> {
    return this.perform(script, 'manual');
  }

  cancel(): void {
    this.current?.abort();
    this.current = null;
    runInAction(() => (this.speaking = null));
  }

  private async perform(script: Script, trigger: Trigger, onStart?: () => void): Promise<void> {
    this.cancel();
    const controller = new AbortController();
    this.current = controller;
    await this.parts.speaker.say(script, controller.signal, () => {
      runInAction(() => (this.speaking = script));
      onStart?.();
    });
    if (this.current !== controller) return;

    if (!this.speaking && trigger === 'manual') this.parts.notices.show({ kind: 'audioBusy' });
    this.cancel();
  }
}
