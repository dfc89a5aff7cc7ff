import { clock as realClock } from '../../src/phone/clock';
import { SECOND_MS } from '../../src/time/clock';
import { Deadlines } from '../../src/time/Deadlines';
import { retryTime } from '../../src/wikipedia/RequestAllowance';
import type { Fetch } from '../../src/wikipedia/WikipediaHttp';
import type { SimulatedClock } from './SimulatedClock';

const TIMEOUT_MS = 6 * SECOND_MS;

/** The real Wikipedia. The simulated car waits for each reply. */
export function liveWikipedia(clock: SimulatedClock): Fetch {
  const deadlines = new Deadlines(realClock);
  // The app waits out a Retry-After on the simulated clock, which takes no real time at all.
  let pausedUntil = 0;

  async function download(url: string, init: RequestInit): Promise<Response> {
    if (Date.now() < pausedUntil) throw new Error('Wikipedia has asked for a pause');
    const reply = await fetch(url, init);
    if (reply.status === 429) {
      pausedUntil = retryTime(reply.headers.get('Retry-After'), Date.now());
      console.error(
        'Wikipedia asked for a pause. It allows more with EXPO_PUBLIC_WIKIPEDIA_CONTACT set.',
      );
    }
    return new Response(await reply.arrayBuffer(), reply);
  }

  return (url, init) =>
    clock.holdFor(deadlines.within(TIMEOUT_MS, (signal) => download(url, { ...init, signal })));
}
