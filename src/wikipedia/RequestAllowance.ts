import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '../time/clock';

const MAX_A_MINUTE = 10;
// Fetching ahead waits while requests are this frequent, so that a story always finds room.
const MAX_A_MINUTE_AHEAD = 4;
const MAX_AN_HOUR_AHEAD = 60;
const DEFAULT_RETRY_AFTER_MS = MINUTE_MS;

/** Reads a `Retry-After` header, which is a number of seconds or a date. */
export function retryTime(retryAfter: string | null, now: number): number {
  const header = retryAfter ?? '';
  const time = /^\d+$/.test(header) ? now + Number(header) * SECOND_MS : Date.parse(header);
  return time || now + DEFAULT_RETRY_AFTER_MS;
}

/** How much this install may ask of Wikipedia. All installs share one rate limit there. */
export class RequestAllowance {
  private sentAt: number[] = [];
  private blockedUntil = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Counts one request, or throws where there is no room for it. */
  take(isAhead: boolean): void {
    if (!this.hasRoom(isAhead)) throw new Error('No room for another request to Wikipedia');
    this.sentAt = [...this.sentWithin(HOUR_MS), this.clock.now()];
  }

  backOff(retryAfter: string | null): void {
    this.blockedUntil = Math.max(this.blockedUntil, retryTime(retryAfter, this.clock.now()));
  }

  private hasRoom(isAhead: boolean): boolean {
    if (this.clock.now() < this.blockedUntil) return false;
    const lastMinute = this.sentWithin(MINUTE_MS).length;
    return isAhead
      ? lastMinute < MAX_A_MINUTE_AHEAD && this.sentWithin(HOUR_MS).length < MAX_AN_HOUR_AHEAD
      : lastMinute < MAX_A_MINUTE;
  }

  private sentWithin(ms: number): number[] {
    const since = this.clock.now() - ms;
    return this.sentAt.filter((time) => time >= since);
  }
}
