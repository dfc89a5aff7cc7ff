import type { ArticleTown } from './articleTown';

/** How a Japanese place name is pronounced, which a voice cannot tell from its kanji. */
export interface Reading {
  written: string;
  spoken: string;
}

const NAME_THEN_KANA = /^([^\s（(、。]{1,20})\s?[（(]([ぁ-ゖァ-ヺー・ ]{1,40})[、,，/／）)]/m;
const KANJI = /[一-鿿々]/;
const ENDS_AN_AREA = /[都道府県郡]/;
const EXTENDS_A_NAME = /[立内外民長役街場制域議営]/;

/** The reading in an article's first words, as in 横須賀市（よこすかし）. */
export function findReading(lead: string, town: ArticleTown): Reading | null {
  if (town.language !== 'ja') return null;
  const [, written, kana] = NAME_THEN_KANA.exec(lead.slice(0, 500)) ?? [];
  if (!written || !kana || !KANJI.test(written) || !written.includes(town.name)) return null;
  return { written, spoken: kana.replaceAll(' ', '') };
}

/** The text as spoken. Inside a longer word (津市 in 大津市 or 津市立) the kanji read otherwise. */
export function withReading(text: string, reading: Reading | null): string {
  if (!reading) return text;
  return text.replaceAll(reading.written, (written: string, index: number) => {
    const before = text.charAt(index - 1);
    const isInsideWord =
      (KANJI.test(before) && !ENDS_AN_AREA.test(before)) ||
      EXTENDS_A_NAME.test(text.charAt(index + written.length));
    return isInsideWord ? written : reading.spoken;
  });
}
