import type { AudioChange, AudioFocus } from '../../src/speech/audio';

export class FakeAudioFocus implements AudioFocus {
  isMusicDucked = false;
  isOnCall = false;
  isMapSpeaking = false;
  private readonly listeners = new Set<(change: AudioChange) => void>();

  async isPromptPlaying() {
    return this.isMapSpeaking;
  }

  async request() {
    this.isMusicDucked = !this.isOnCall;
    return !this.isOnCall;
  }

  async release() {
    this.isMusicDucked = false;
  }

  onChange(listener: (change: AudioChange) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  report(change: AudioChange): void {
    this.listeners.forEach((listener) => listener(change));
  }
}
