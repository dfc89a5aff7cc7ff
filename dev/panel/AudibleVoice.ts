import * as Speech from 'expo-speech';
import { languageCodeOf } from '../../src/languages/PhoneLocale';
import type { Voice } from '../../src/speech/audio';

/** Speaks aloud where the machine has a voice of its own. Otherwise `silent` takes the time. */
export class AudibleVoice implements Voice {
  private voices: Speech.Voice[] = [];

  constructor(private readonly silent: Voice) {
    // In a browser with no voices this never settles, so nothing waits for it.
    void Speech.getAvailableVoicesAsync().then((voices) => {
      // A browser's voices that are not local send the text to a server.
      this.voices = (voices as Speech.WebVoice[])
        .filter(({ localService }) => localService !== false)
        .sort((a, b) => Number(b.isDefault) - Number(a.isDefault));
    });
  }

  canSpeak(languageTag: string): Promise<boolean> {
    return this.silent.canSpeak(languageTag);
  }

  speak(sentence: string, languageTag: string, rate: number): Promise<void> {
    const language = languageCodeOf(languageTag);
    const voice = this.voices.find((own) => languageCodeOf(own.language) === language)?.identifier;
    if (!voice) return this.silent.speak(sentence, languageTag, rate);
    return new Promise((resolve) => {
      const end = () => resolve();
      Speech.speak(sentence, { language, voice, rate, onDone: end, onStopped: end, onError: end });
    });
  }

  async stop(): Promise<void> {
    await Promise.all([this.silent.stop(), Speech.stop()]);
  }
}
