import { MINUTE_MS, SECOND_MS, type Clock } from '../time/clock';
import { isDriving, speedKmh, type Course, type Leg } from './course';
import { bearing } from './geo';
import type { Fix } from './location';

const MAX_AGE_MS = 30 * SECOND_MS;
// Worse than this comes from cell towers, and can be a whole village off.
const MAX_INACCURACY_M = 200;
const MAX_SPEED_KMH = 350;
const MEMORY_MS = 3 * MINUTE_MS;
// Long enough to even out GPS jitter, short enough to follow a bend.
const HEADING_MS = 3 * SECOND_MS;
// A turn of 10° within 10 s.
const BEND_MS = 10 * SECOND_MS;
const BEND_RADIANS = (10 * Math.PI) / 180;

function isDrivable(from: Fix, fix: Fix): boolean {
  return fix.time > from.time && speedKmh({ from, fix }) <= MAX_SPEED_KMH;
}

interface Arrival {
  at: number;
  stamp: number;
}

/** Stamps that are all late by the same amount are no old fixes: the phone's clock is fast. */
function isStale({ at, stamp }: Arrival, last: Arrival | undefined): boolean {
  if (at - stamp <= MAX_AGE_MS) return false;
  if (!last) return true;
  const waited = at - last.at;
  return Math.abs(stamp - last.stamp - waited) >= waited / 2;
}

/** The last few minutes of believable fixes. */
export class Track {
  /** Newest first. */
  private fixes: Fix[] = [];
  private stray: Fix | null = null;
  private believedAt = -Infinity;
  private lastArrival?: Arrival;

  constructor(private readonly clock: Clock) {}

  /** Returns whether the fix was believed. */
  add(fix: Fix): boolean {
    const [latest] = this.fixes;
    const arrival = { at: this.clock.now(), stamp: fix.time };
    const isOld = isStale(arrival, this.lastArrival);
    this.lastArrival = arrival;
    if (isOld || (fix.accuracyM ?? 0) > MAX_INACCURACY_M) return false;
    // Batches overlap. A fix from much further back means that the phone's clock has been set.
    if (latest && fix.time <= latest.time && latest.time - fix.time <= MAX_AGE_MS) return false;

    if (latest && !isDrivable(latest, fix)) {
      // One jump is a stray. Two that agree mean that it was the track that was wrong.
      if (!this.stray || !isDrivable(this.stray, fix)) {
        this.stray = fix;
        return false;
      }
      this.fixes = [];
    }
    this.stray = null;
    this.believedAt = arrival.at;
    this.fixes = [fix, ...this.fixes.filter(({ time }) => fix.time - time <= MEMORY_MS)];
    return true;
  }

  clear(): void {
    this.fixes = [];
  }

  /** Where the car is heading this moment. Null while fixes are not coming. */
  get course(): Course | null {
    const [fix] = this.fixes;
    if (!fix || this.clock.now() - this.believedAt > MAX_AGE_MS) return null;
    const from = this.before(fix, HEADING_MS);
    const earlier = this.before(fix, BEND_MS);
    const turn = earlier === from ? 0 : bearing(from, fix) - bearing(earlier, from);
    return { from, fix, isInBend: Math.cos(turn) < Math.cos(BEND_RADIANS) };
  }

  /** Where the road is leading, bends aside. */
  get road(): Leg | null {
    const [fix] = this.fixes;
    return fix ? { from: this.before(fix, MEMORY_MS), fix } : null;
  }

  /** Both now and of late: a parked car's jitter can look like speed for a moment. */
  get isUnderWay(): boolean {
    return [this.course, this.road].every((leg) => leg && isDriving(leg));
  }

  /** The fix from that long before, or else the oldest. */
  private before(fix: Fix, ms: number): Fix {
    return this.fixes.find(({ time }) => fix.time - time >= ms) ?? this.fixes.at(-1) ?? fix;
  }
}
