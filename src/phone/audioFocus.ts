import { AudioFocus as Native } from '../../modules/audio-focus';
import type { AudioFocus } from '../speech/audio';
import { sleep } from '../time/clock';
import { clock } from './clock';

const RELEASE_ATTEMPTS = 10;
const RETRY_MS = 200;

export const audioFocus: AudioFocus = {
  isPromptPlaying: () => Native.isPromptPlaying(),
  request: () => Native.request(),

  // iOS refuses for a moment after speech has ended, and until it agrees the music stays ducked.
  async release() {
    for (let attempt = 1; attempt <= RELEASE_ATTEMPTS; attempt++) {
      try {
        return await Native.abandon();
      } catch {
        await sleep(clock, RETRY_MS);
      }
    }
  },

  onChange(listener) {
    const subscription = Native.addListener('onChange', ({ change }) => listener(change));
    return () => subscription.remove();
  },
};
