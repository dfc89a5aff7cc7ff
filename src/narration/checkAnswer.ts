import type { Language } from '../languages/language';
import { PHRASEBOOKS } from '../languages/phrasebooks/phrasebooks';
import { spokenWords } from '../story/length';
import { splitSentences } from '../story/sentences';
import type { Occasion } from './occasion';

const NUMBER = /\d+(?:[.,]\d+|\s\d{3}\b)*/g;
const LINK = /https?:|www\.|\w\.(com|org|net)\b/i;
const SENTENCE_END = /[.!?。！？…]["'”’»」]?$/;
const LATIN = /\p{sc=Latin}/gu;
const OTHER_SCRIPTS: Partial<Record<Language, RegExp>> = {
  ja: /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}]/gu,
  zh: /\p{sc=Han}/gu,
  ko: /\p{sc=Hangul}/gu,
};

/** The sentences of a model's answer that may be spoken, or null where it cannot be trusted. */
export function checkAnswer(
  answer: string,
  facts: string[],
  { town, name, language, written }: Occasion,
  maxWords: number,
): string[] | null {
  const text = withoutMarkup(answer);
  const supplied = numbersIn([name, town.region, ...facts].join(' | '));
  if (numbersIn(text).some((number) => !supplied.includes(number))) return null;
  // A model often refuses in English, whatever it was asked for.
  if (PHRASEBOOKS[written].refusal.test(text) || PHRASEBOOKS.en.refusal.test(text)) return null;
  if (!isInScriptOf(language, text.replaceAll(name, ''))) return null;

  const kept: string[] = [];
  let words = 0;
  for (const sentence of splitSentences(text, language)) {
    // The token limit can cut the last sentence short.
    if (LINK.test(sentence) || !SENTENCE_END.test(sentence)) continue;
    words += spokenWords(sentence, language);
    if (words > maxWords) break;
    kept.push(sentence);
  }
  return kept.length > 0 ? kept : null;
}

function withoutMarkup(answer: string): string {
  return answer
    .replace(/^\s*#.*$/gm, '')
    .replace(/^\s*([-*•>]|\d\.)\s+/gm, '')
    .replace(/\([^()]*\)|（[^（）]*）|<[^<>]*>/g, '')
    .replace(/[*_`~[\]]|\p{Extended_Pictographic}|\uFE0F/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,])/g, '$1')
    .trim();
}

/** Without their separators, since "4,900" in English facts is "4.900" in a German answer. */
function numbersIn(text: string): string[] {
  const numbers = text.normalize('NFKC').match(NUMBER) ?? [];
  return numbers.map((number) => number.replace(/\D/g, ''));
}

function isInScriptOf(language: Language, text: string): boolean {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  // Japanese and Chinese share their characters, but only Japanese has hiragana.
  const isJapanese = /\p{sc=Hiragana}/u.test(text);
  if (isJapanese !== (language === 'ja')) return false;
  return count(OTHER_SCRIPTS[language] ?? LATIN) > count(/\p{L}/gu) / 2;
}
