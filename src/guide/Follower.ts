import { isDriving, type Course } from '../places/course';
import type { Fix } from '../places/location';
import { isSample } from '../places/sampling';
import type { Track } from '../places/Track';
import { MINUTE_MS } from '../time/clock';
import type { Deadlines } from '../time/Deadlines';
import type { Drive } from './Drive';
import { aimFrom, isLookupWorthwhile } from './timing';
import type { Whereabouts } from './Whereabouts';

// A moving car that has not been seen for this long may well be in another town.
const LOST_MS = MINUTE_MS;

interface Parts {
  track: Track;
  whereabouts: Whereabouts;
  deadlines: Deadlines;
}

/** Takes each fix one way: is it believable, is it a sample, where are we, is a town due? */
export class Follower {
  private lastSample?: Fix;
  private cancelLosing = () => {};

  constructor(private readonly parts: Parts) {}

  /** With no drive, it only keeps the screen up to date. */
  async follow(fixes: Fix[], drive: Drive | null): Promise<void> {
    const { track } = this.parts;
    const inOrder = [...fixes].sort((a, b) => a.time - b.time);
    const believed = inOrder.filter((fix) => track.add(fix));
    const { course } = track;
    if (!course || believed.length === 0) return;

    await Promise.all([drive?.onFix(course.fix), this.sampleIfDue(course, drive)]);
  }

  /** Once location is off, the last position says nothing about where the car is. */
  forget(): void {
    this.lastSample = undefined;
    this.cancelLosing();
    this.parts.track.clear();
    this.parts.whereabouts.forget();
  }

  private async sampleIfDue(course: Course, drive: Drive | null): Promise<void> {
    const { whereabouts, deadlines } = this.parts;
    const msUntilGapOpens = drive?.announcer.msUntilGapOpens ?? 0;
    const isLookupDue = whereabouts.mayLookUp && isLookupWorthwhile(msUntilGapOpens);
    // A lookup's moment does not wait for the next sample, which can be half a minute off.
    if (!isLookupDue && !isSample(course.fix, this.lastSample)) return;

    this.lastSample = course.fix;
    this.cancelLosing();
    if (isDriving(course)) this.cancelLosing = deadlines.after(LOST_MS, () => whereabouts.forget());

    const aim = aimFrom(course);
    await whereabouts.moveTo(course, isLookupDue ? aim : null);
    await drive?.onSample(aim);
  }
}
