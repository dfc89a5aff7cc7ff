export interface Voice {
  /** Whether a voice is installed for the language of this BCP 47 tag. */
  canSpeak(languageTag: string): Promise<boolean>;
  /** Resolves when the sentence ends or is stopped. A phone may never say so. */
  speak(sentence: string, languageTag: string, rate: number): Promise<void>;
  stop(): Promise<void>;
}

/**
 * - `interrupted`: something short, such as a map app's prompt, has the speakers.
 * - `regained`: that has ended.
 * - `lost`: a call or another player has taken over.
 * - `disconnected`: the car's audio has gone.
 */
export type AudioChange = 'interrupted' | 'regained' | 'lost' | 'disconnected';

export interface AudioFocus {
  /** Whether a map app is speaking, where the phone can tell. */
  isPromptPlaying(): Promise<boolean>;
  /** Ducks other audio. False while a call has the speakers. */
  request(): Promise<boolean>;
  release(): Promise<void>;
  /** Returns a function that stops listening. */
  onChange(listener: (change: AudioChange) => void): () => void;
}
