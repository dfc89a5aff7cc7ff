import { isEastAsian } from '../languages/language';
import type { ArticleTown } from './articleTown';
import { yearsIn } from './years';

/** What a sentence says, in a form that survives small changes of wording. */
export interface Gist {
  pieces: Set<string>;
  years: number[];
}

const LONG_WORD_OR_NUMBER = /[a-zß-ỹ]{4,}|\d+/g;
const LETTER_RUN = /[ぁ-ヿ一-鿿가-힣]+/g;

const MOSTLY = 0.7;
const PARTLY = 0.3;
// Fewer pieces than this, as in "X is a town in Bavaria", turn up in other facts by chance.
const DISTINCTIVE_PIECES = 5;

export function gistOf(sentence: string, { name, language }: ArticleTown): Gist {
  const text = sentence.replaceAll(name, '').toLowerCase();
  const pieces = [
    ...(text.match(LONG_WORD_OR_NUMBER) ?? []),
    ...(isEastAsian(language) ? letterPairs(text) : []),
  ];
  return { pieces: new Set(pieces), years: yearsIn(text) };
}

/** Whether a listener who heard `told` would feel that `next` says it again. */
export function repeats(next: Gist, told: Gist): boolean {
  const shared = [...next.pieces].filter((piece) => told.pieces.has(piece)).length;
  const sharesYear = next.years.some((year) => told.years.includes(year));
  return (
    shared >= next.pieces.size * MOSTLY ||
    (shared >= DISTINCTIVE_PIECES && shared >= told.pieces.size * MOSTLY) ||
    (sharesYear && shared >= Math.min(next.pieces.size, told.pieces.size) * PARTLY)
  );
}

function letterPairs(text: string): string[] {
  const letters = text.match(LETTER_RUN)?.join('') ?? '';
  return [...letters.slice(1)].map((_, index) => letters.slice(index, index + 2));
}
