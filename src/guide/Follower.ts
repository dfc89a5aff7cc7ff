import type { Course } from '../places/course';
import type { Fix } from '../places/location';
import { isSample } from '../places/sampling';
import type { Track } from '../places/Track';
import type { Drive } from './Drive';
import { aimFrom, isLookupWorthwhile } from './timing';
import type { Whereabouts } from './Whereabouts';

/** Takes each fix one way: is it believable, is it a sample, where are we, is a town due? */
export class Follower {
  private lastSample?: Fix;

  constructor(
    private readonly track: Track,
    private readonly whereabouts: Whereabouts,
  ) {}

  /** With no drive, it only keeps the screen up to date. */
  async follow(fixes: Fix[], drive: Drive | null): Promise<void> {
    const inOrder = [...fixes].sort((a, b) => a.time - b.time);
    const believed = inOrder.filter((fix) => this.track.add(fix));
    const { course } = this.track;
    if (!course || believed.length === 0) return;

    await Promise.all([drive?.onFix(course), this.sampleIfDue(course, drive)]);
  }

  /** Once location is off, the last position says nothing about where the car is. */
  forget(): void {
    this.lastSample = undefined;
    this.track.clear();
    this.whereabouts.forget();
  }

  private async sampleIfDue(course: Course, drive: Drive | null): Promise<void> {
    const msUntilGapOpens = drive?.announcer.msUntilGapOpens ?? 0;
    const isLookupDue = this.whereabouts.mayLookUp && isLookupWorthwhile(msUntilGapOpens);
    // A lookup's moment does not wait for the next sample, which can be half a minute off.
    if (!isLookupDue && !isSample(course.fix, this.lastSample)) return;

    this.lastSample = course.fix;
    const aim = aimFrom(course);
    await this.whereabouts.moveTo(course, isLookupDue ? aim : null);
    await drive?.onSample(aim, course);
  }
}
