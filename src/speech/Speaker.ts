import pLimit from 'p-limit';
import type { Language } from '../languages/language';
import type { PhoneLocale } from '../languages/PhoneLocale';
import type { Script } from '../narration/narration';
import type { Notices } from '../notices/Notices';
import type { Settings } from '../settings/Settings';
import { spokenWords } from '../story/length';
import { withReading } from '../story/reading';
import { splitSentences } from '../story/sentences';
import { SECOND_MS } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';
import type { AudioFocus, Voice } from './audio';
import { Interruptions } from './Interruptions';

const PHONE_ANSWER_MS = 5 * SECOND_MS;
// More than twice what a voice takes, so that only one that has gone silent runs out of time.
const MAX_MS_A_WORD = SECOND_MS;
// A map app's prompt is over by then. Whatever lasts longer is not worth waiting for.
const MAX_PROMPT_MS = 15 * SECOND_MS;

interface Parts {
  voice: Voice;
  audioFocus: AudioFocus;
  settings: Settings;
  locale: PhoneLocale;
  notices: Notices;
  deadlines: Deadlines;
}

/** Speaks with good manners: one voice at a time, over ducked music, and never over a call. */
export class Speaker {
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: Parts) {}

  /**
   * Resolves to whether speech began, which it does not if cancelled first or during a call.
   * With no voice installed it starts and ends in silence, so that the story can still be read.
   */
  say(script: Script, cancel: AbortSignal, onStart: () => void): Promise<boolean> {
    const { voice, audioFocus, locale, notices } = this.parts;
    const { language } = script;

    return this.inTurn(async () => {
      const hasVoice = await this.ask(() => voice.canSpeak(locale.tagFor(language)));
      await this.letPromptFinish(cancel);
      if (cancel.aborted) return false;
      if (hasVoice === false) {
        notices.show({ kind: 'noVoice', language });
        onStart();
        return true;
      }

      try {
        const hasFocus = await this.ask(() => audioFocus.request());
        if (!hasFocus || cancel.aborted) return false;
        notices.dismiss('noVoice', 'audioBusy');
        onStart();
        await this.readOut(script, cancel);
        return true;
      } finally {
        await this.ask(() => audioFocus.release());
      }
    });
  }

  private async letPromptFinish(cancel: AbortSignal): Promise<void> {
    const { audioFocus, deadlines } = this.parts;
    for (let waited = 0; waited < MAX_PROMPT_MS && !cancel.aborted; waited += SECOND_MS) {
      if (!(await this.ask(() => audioFocus.isPromptPlaying()))) return;
      await new Promise<void>((resolve) => deadlines.after(SECOND_MS, resolve));
    }
  }

  /** Sentence by sentence, since Android's voice cannot pause for a map app's prompt. */
  private async readOut({ text, reading, language }: Script, cancel: AbortSignal): Promise<void> {
    const interruptions = new Interruptions();
    const stopListening = this.parts.audioFocus.onChange((change) => interruptions.note(change));
    cancel.addEventListener('abort', () => interruptions.note('lost'));
    try {
      for (const sentence of splitSentences(withReading(text, reading), language)) {
        await this.sayWhole(sentence, language, interruptions);
      }
    } finally {
      stopListening();
    }
  }

  /** Begins the sentence again after each interruption. */
  private async sayWhole(sentence: string, language: Language, interruptions: Interruptions) {
    while (!interruptions.isOver) {
      const { signal } = interruptions;
      await this.utter(sentence, language, signal);
      if (!signal.aborted) return;
      if (!(await this.regainFocus(interruptions))) interruptions.note('lost');
    }
  }

  private async regainFocus(interruptions: Interruptions): Promise<boolean> {
    const { audioFocus, deadlines } = this.parts;
    await deadlines
      .within(MAX_PROMPT_MS, () => interruptions.ended())
      .catch(() => interruptions.note('lost'));
    // On iOS an interruption ends the audio session, which has to be asked for again.
    return !interruptions.isOver && Boolean(await this.ask(() => audioFocus.request()));
  }

  private async utter(sentence: string, language: Language, signal: AbortSignal): Promise<void> {
    const { voice, settings, locale, notices, deadlines } = this.parts;
    const rate = settings.values.speechRate;
    const maxMs = PHONE_ANSWER_MS + (spokenWords(sentence, language) * MAX_MS_A_WORD) / rate;
    // A voice that fails is most often one that needs the network, and wants downloading.
    const speak = () =>
      voice
        .speak(sentence, locale.tagFor(language), rate)
        .catch(() => notices.show({ kind: 'noVoice', language }));
    await deadlines.within(maxMs, speak, signal).catch(() => this.ask(() => voice.stop()));
  }

  /** Undefined where the phone fails or never answers, which must not hold up the next story. */
  private ask<T>(call: () => Promise<T>): Promise<T | undefined> {
    return this.parts.deadlines.within(PHONE_ANSWER_MS, call).catch(() => undefined);
  }
}
