import type { Tail } from '../languages/vocabulary/vocabulary';
import { findCues } from './cues';
import type { ArticleTown } from './articleTown';

/**
 * The sentence with one clause after another taken off its end. A clause in the middle stays,
 * because a later "which" could land on the wrong noun without it.
 */
export function shorterAndShorter(sentence: string, tail: Tail, minLength = 1): string[] {
  return [...sentence.matchAll(tail.start)]
    .filter(({ index }) => index >= minLength)
    .map(({ index }) => sentence.slice(0, index).replace(/[\s,;]+$/, '') + tail.ending)
    .reverse();
}

/** "The abbey, which is old" and "When the abbey was new" are both still waiting for their verb. */
export function hasMainClause(text: string, town: ArticleTown): boolean {
  return text.split(/[,，]/).some((clause, index) => {
    const { verb, subordinator, relativePronoun } = findCues(clause, town);
    const isRelative = index > 0 && relativePronoun?.[0] === 0;
    return !isRelative && (verb?.[0] ?? Infinity) < (subordinator?.[0] ?? Infinity);
  });
}
