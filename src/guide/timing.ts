import { positionAt, type Course } from '../places/course';
import { distanceKm, type Point } from '../places/geo';
import type { Town } from '../places/town';
import { LOOKUP_INTERVAL_MS } from '../places/TownLookup';
import { MINUTE_MS, SECOND_MS } from '../time/clock';

// Which town is due, and when. With one lookup a minute, the rule is: save the lookup for when a
// story may start, aim it at where the car will be by then, and check that the car is going there.

/** About what it takes to look a town up and write its story. */
const PREPARING_MS = 5 * SECOND_MS;
/** By then the story is under way. */
const AIM_AHEAD_MS = 12 * SECOND_MS;
/** In a bend a straight line soon leaves the road, and borders often run beside roads. */
const AIM_AHEAD_IN_BEND_MS = 5 * SECOND_MS;
const SPARSEST_FIXES_MS = 2 * MINUTE_MS;
const CONFIRM_AFTER_MS = 3 * SECOND_MS;
const THERE_KM = 0.1;
/** Allows for braking and gentle bends. */
const ON_COURSE_KM = 0.2;
const SHORT_OUTAGE_MS = 4 * MINUTE_MS;
const SAME_MUNICIPALITY_KM = 5;

/** Where the car was expected to be, as judged from one fix. */
export interface Aim {
  takenAt: number;
  expectedAt: number;
  point: Point;
}

/** The town that an aim fell on. */
export interface Proposal extends Aim {
  town: Town;
}

/** A lookup is spent now unless that would leave none for when the gap opens. */
export function isLookupWorthwhile(msUntilGapOpens: number): boolean {
  return msUntilGapOpens <= PREPARING_MS || msUntilGapOpens >= LOOKUP_INTERVAL_MS + PREPARING_MS;
}

export function aimFrom(course: Course): Aim {
  const { from, fix, isInBend } = course;
  const aheadMs = isInBend ? AIM_AHEAD_IN_BEND_MS : AIM_AHEAD_MS;
  // Where fixes are sparse, nothing can be confirmed before the next one.
  const msToNextFix = Math.min(fix.time - from.time, SPARSEST_FIXES_MS);
  const expectedAt = fix.time + Math.max(aheadMs, msToNextFix);
  return { takenAt: fix.time, expectedAt, point: positionAt(course, expectedAt) };
}

/** What to do about a town that has not been told, now that the car is on this course. */
export function nextStep(aim: Aim, course: Course, msUntilGapOpens: number) {
  const { fix } = course;
  const isThere = distanceKm(fix, aim.point) <= THERE_KM;
  const isAboutTime = Math.abs(fix.time - aim.expectedAt) <= AIM_AHEAD_MS;
  if (msUntilGapOpens > PREPARING_MS || !(isThere || isAboutTime)) return 'wait';

  const isOnCourse = distanceKm(positionAt(course, aim.expectedAt), aim.point) <= ON_COURSE_KM;
  const isConfirmed = fix.time - aim.takenAt >= CONFIRM_AFTER_MS && (isThere || isOnCourse);
  return isConfirmed && msUntilGapOpens <= 0 ? 'tell' : 'prepare';
}

/**
 * Losing signal is no arrival. Early in an outage, a place near the last lookup may only be
 * a quarter or a hamlet of that same town.
 */
export function mayBeSameTown(place: Point, lastLookup: Aim, now: Aim): boolean {
  return (
    now.takenAt - lastLookup.takenAt < SHORT_OUTAGE_MS &&
    distanceKm(place, lastLookup.point) < SAME_MUNICIPALITY_KM
  );
}
