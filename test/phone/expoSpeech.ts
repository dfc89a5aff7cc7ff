/** A double of expo-speech, over the stand-in voice. */
export class ExpoSpeech {
  voices = ['en-AU', 'en-GB', 'en-US', 'de-DE', 'pt-PT', 'pt-BR', 'zh-HK', 'zh-CN'];
  /** Which callback ends an utterance. After a call, iOS may give none. */
  ending = 'onDone';

  constructor(voice) {
    this.module = {
      getAvailableVoicesAsync: async () => this.voices.map((language) => ({ language })),
      speak: (text, options) =>
        void voice.speak(text, options.language, options.rate).then(() => options[this.ending]?.()),
      stop: () => voice.stop(),
    };
  }
}
