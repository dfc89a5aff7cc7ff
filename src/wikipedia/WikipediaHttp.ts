import type { Clock } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';
import { RequestAllowance } from './RequestAllowance';
import { userAgent } from './userAgent';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** What a run of requests shares: when they must be done by, and what cancels them. */
export interface Budget {
  dueAt: number;
  signal: AbortSignal;
  /** Nobody is waiting for these, so they give way to a story's. */
  isAhead?: boolean;
}

// Twenty times the whole article on New York City.
const MAX_REPLY_LENGTH = 2_000_000;
const ASKS_FOR_A_PAUSE = new Set([403, 429, 503]);

interface Parts {
  fetch: Fetch;
  clock: Clock;
  deadlines: Deadlines;
  publisherContact: string | undefined;
}

/** The only code in the app that sends a request. */
export class WikipediaHttp {
  private readonly allowance: RequestAllowance;

  constructor(private readonly parts: Parts) {
    this.allowance = new RequestAllowance(parts.clock);
  }

  /** The reply's JSON, or null for a 404. Anything else rejects. */
  async get(url: string, acceptLanguage: string, budget: Budget): Promise<unknown> {
    const msLeft = budget.dueAt - this.parts.clock.now();
    if (msLeft <= 0) throw new Error('No time left for Wikipedia');
    const request = (signal: AbortSignal) => {
      this.allowance.take(budget.isAhead ?? false);
      return this.send(url, acceptLanguage, signal);
    };
    return this.parts.deadlines.within(msLeft, request, budget.signal);
  }

  private async send(url: string, acceptLanguage: string, signal: AbortSignal): Promise<unknown> {
    const { fetch, publisherContact } = this.parts;
    const reply = await fetch(url, {
      signal,
      credentials: 'omit',
      headers: {
        'User-Agent': userAgent(publisherContact),
        'Accept-Language': acceptLanguage,
        // The phone's own HTTP cache would outlive Clear history.
        'Cache-Control': 'no-store',
      },
    });
    if (reply.status === 404) return null;
    if (!reply.ok) {
      const retryAfter = reply.headers.get('Retry-After');
      if (retryAfter || ASKS_FOR_A_PAUSE.has(reply.status)) this.allowance.backOff(retryAfter);
      throw new Error(`Wikipedia answered ${reply.status}`);
    }
    refuseIfHuge(Number(reply.headers.get('Content-Length')));
    const text = await reply.text();
    refuseIfHuge(text.length);
    return JSON.parse(text);
  }
}

function refuseIfHuge(length: number): void {
  if (length > MAX_REPLY_LENGTH) throw new Error('The reply is too large to be an article');
}
