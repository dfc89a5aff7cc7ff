const YEAR = /\b(?:1\d|20)\d\d\b/g;

export function yearsIn(text: string): number[] {
  return text.match(YEAR)?.map(Number) ?? [];
}
