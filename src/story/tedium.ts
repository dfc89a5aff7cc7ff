import type { ArticleSentence } from './articleSentences';
import { yearsIn } from './years';

const PENALTY = { recentDate: 1.25, dullWord: 0.75, extraNumber: 0.75, extraComma: 0.5 };
const RECENT_YEAR = 1950;
const EASY_NUMBERS = 2;
const EASY_COMMAS = 3;

/** The points that a sentence loses for sounding like a council's report. */
export function tedium({ text, cues }: ArticleSentence): number {
  const numbers = text.match(/\d[\d.,]*/g)?.length ?? 0;
  const commas = text.match(/[,;] |[、，]/g)?.length ?? 0;
  const years = yearsIn(text);
  return (
    (years.length > 0 && years.every((year) => year >= RECENT_YEAR) ? PENALTY.recentDate : 0) +
    (cues.dull?.length ?? 0) * PENALTY.dullWord +
    Math.max(0, numbers - EASY_NUMBERS) * PENALTY.extraNumber +
    Math.max(0, commas - EASY_COMMAS) * PENALTY.extraComma
  );
}
