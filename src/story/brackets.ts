const BRACKET = /([()[\]{}（）［］【】〔〕])/;
const OPENING = new Set('([{（［【〔');

/** Removes every bracketed aside, nested ones too. A bracket without a partner stays. */
export function withoutBrackets(text: string): string {
  const kept: string[] = [];
  const openings: number[] = [];
  text.split(BRACKET).forEach((piece, index) => {
    const isBracket = index % 2 === 1;
    if (OPENING.has(piece)) openings.push(kept.length);
    const opening = isBracket && !OPENING.has(piece) ? openings.pop() : undefined;
    if (opening === undefined) {
      kept.push(piece);
    } else {
      kept.length = opening;
      kept.push(kept.pop()?.trimEnd() ?? '');
    }
  });
  return kept.join('');
}
