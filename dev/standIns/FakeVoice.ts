import { isLanguage, LANGUAGES } from '../../src/languages/language';
import { languageCodeOf } from '../../src/languages/PhoneLocale';
import type { Voice } from '../../src/speech/audio';
import { spokenWords } from '../../src/story/length';
import { SECOND_MS, type Clock } from '../../src/time/clock';

const WORDS_A_SECOND = 2.5;

export interface Utterance {
  sentence: string;
  languageTag: string;
  rate: number;
}

/** Makes no sound, but takes as long as speech does. */
export class FakeVoice implements Voice {
  installed: readonly string[] = LANGUAGES;
  onSpeak: (utterance: Utterance) => void = () => {};
  private readonly endings = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  get voicesSpeaking(): number {
    return this.endings.size;
  }

  async canSpeak(languageTag: string) {
    return this.installed.includes(languageCodeOf(languageTag));
  }

  speak(sentence: string, languageTag: string, rate: number): Promise<void> {
    const code = languageCodeOf(languageTag);
    const words = spokenWords(sentence, isLanguage(code) ? code : 'en');
    return new Promise((resolve) => {
      const end = () => {
        this.endings.delete(end);
        resolve();
      };
      this.endings.add(end);
      this.clock.setTimer(Math.round((words * SECOND_MS) / WORDS_A_SECOND / rate), end);
      this.onSpeak({ sentence, languageTag, rate });
    });
  }

  async stop() {
    this.endings.forEach((end) => end());
  }
}
