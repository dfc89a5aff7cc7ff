import { positionAt, type Course } from '../places/course';
import { distanceKm, type Point } from '../places/geo';
import type { Town } from '../places/town';
import { LOOKUP_INTERVAL_MS } from '../places/TownLookup';
import { MINUTE_MS, SECOND_MS } from '../time/clock';

// Which town is due, and when. With one lookup a minute, the rule is: save the lookup for when a
// story may start, aim it at where the car will be by then, and check that the car is going there.

/** Time to look a town up, write its story and begin to speak. */
const LEAD_MS = 10 * SECOND_MS;
const CONFIRM_AFTER_MS = 3 * SECOND_MS;
const ON_COURSE_KM = 0.1;

/** Where the car was expected to be, as judged from one sample. */
export interface Aim {
  sampledAt: number;
  expectedAt: number;
  point: Point;
}

/** The town that an aim fell on. */
export interface Proposal extends Aim {
  town: Town;
}

/** A lookup is spent now unless that would leave none for when the gap opens. */
export function isLookupWorthwhile(msUntilGapOpens: number): boolean {
  return msUntilGapOpens <= LEAD_MS || msUntilGapOpens >= LOOKUP_INTERVAL_MS + LEAD_MS;
}

export function aimFrom(course: Course): Aim {
  const { from, fix } = course;
  // Where fixes are sparse, nothing can be confirmed before the next one.
  const msToNextFix = Math.min(fix.time - from.time, MINUTE_MS);
  const expectedAt = fix.time + Math.max(LEAD_MS, msToNextFix);
  return { sampledAt: fix.time, expectedAt, point: positionAt(course, expectedAt) };
}

/** What to do about a town that has not been told, now that the car is on this course. */
export function nextStep(aim: Aim, course: Course, msUntilGapOpens: number) {
  const { fix } = course;
  const isThere = distanceKm(fix, aim.point) <= ON_COURSE_KM;
  const isAboutTime = Math.abs(fix.time - aim.expectedAt) <= LEAD_MS;
  if (msUntilGapOpens > LEAD_MS || !(isThere || isAboutTime)) return 'wait';

  const isOnCourse = distanceKm(positionAt(course, aim.expectedAt), aim.point) <= ON_COURSE_KM;
  const isConfirmed = fix.time - aim.sampledAt >= CONFIRM_AFTER_MS && (isThere || isOnCourse);
  return isConfirmed && msUntilGapOpens <= 0 ? 'tell' : 'prepare';
}
