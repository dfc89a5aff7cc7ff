const BRACKET = /([()[\]{}（）［］【】〔〕])/;
const OPENING = new Set('([{（［【〔');
const CLOSING = new Set(')]}）］】〕');
const REST_OF_A_WORD = /^[a-zß-ÿ]/;

/**
 * Removes every bracketed aside, nested ones too. A bracket without a partner stays, and so does a
 * pair inside a word, as in "(wind)mill".
 */
export function withoutBrackets(text: string): string {
  const pieces = text.split(BRACKET);
  const kept: string[] = [];
  const openings: number[] = [];
  pieces.forEach((piece, index) => {
    if (OPENING.has(piece)) openings.push(kept.length);
    const opening = CLOSING.has(piece) ? openings.pop() : undefined;
    if (opening === undefined || REST_OF_A_WORD.test(pieces[index + 1] ?? '')) {
      kept.push(piece);
    } else {
      kept.length = opening;
      kept.push(kept.pop()?.trimEnd() ?? '');
    }
  });
  return kept.join('');
}
