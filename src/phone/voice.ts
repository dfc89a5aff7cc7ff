import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { languageCodeOf } from '../languages/PhoneLocale';
import type { Voice } from '../speech/audio';

// Where the user's own variety of a language is not installed. Hong Kong's would be Cantonese.
const USUAL_VARIETIES = ['en-US', 'fr-FR', 'es-ES', 'pt-BR', 'nl-NL', 'zh-CN'];
// iOS's scale is steep above its default: there, 1.5 is much too fast to follow.
const IOS_FASTER_SHARE = 0.3;

let installedTags: string[] = [];

function installedVariety(languageTag: string): string | undefined {
  const code = languageCodeOf(languageTag);
  const region = languageTag.split('-').at(-1);
  const varieties = installedTags.filter((tag) => languageCodeOf(tag) === code);
  return [`${code}-${region}`, ...USUAL_VARIETIES, ...varieties].find((tag) =>
    varieties.includes(tag),
  );
}

function optionsFor(languageTag: string, rate: number): Speech.SpeechOptions {
  // Given anything but a bare code, Android speaks in the phone's language.
  if (Platform.OS === 'android') return { language: languageCodeOf(languageTag), rate };
  const iosRate = rate > 1 ? 1 + (rate - 1) * IOS_FASTER_SHARE : rate;
  return { language: installedVariety(languageTag), rate: iosRate };
}

export const voice: Voice = {
  // This also warms Android's engine, whose `stop` misses text that was queued while it was cold.
  async canSpeak(languageTag) {
    installedTags = (await Speech.getAvailableVoicesAsync()).map(({ language }) => language);
    return installedVariety(languageTag) !== undefined;
  },

  speak: (sentence, languageTag, rate) =>
    new Promise((resolve, reject) => {
      const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
      Speech.speak(sentence, { ...optionsFor(languageTag, rate), ...callbacks });
    }),

  stop: () => Speech.stop(),
};
