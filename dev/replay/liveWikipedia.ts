import { setTimeout as wait } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '../../src/time/clock';
import type { Fetch } from '../../src/wikipedia/WikipediaHttp';
import type { SimulatedClock } from './SimulatedClock';

const TIMEOUT_MS = 6 * SECOND_MS;
// The app limits itself by the simulated clock, so a replay also needs pacing in real time.
// Wikipedia allows 10 requests a minute to a client that names no contact.
const REQUESTS_A_MINUTE = process.env.EXPO_PUBLIC_WIKIPEDIA_CONTACT ? 60 : 10;

/** The real Wikipedia. The simulated car waits for each reply. */
export function liveWikipedia(clock: SimulatedClock): Fetch {
  const answeredAt: number[] = [];

  async function download(url: string, init: RequestInit): Promise<Response> {
    const windowStart = answeredAt.at(-REQUESTS_A_MINUTE) ?? 0;
    await wait(Math.max(0, windowStart + MINUTE_MS - Date.now()));
    const reply = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    answeredAt.push(Date.now());
    return new Response(await reply.arrayBuffer(), reply);
  }

  return (url, init) => clock.holdFor(download(url, init));
}
