import type { Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import { listTerms, type Terms } from '../languages/vocabulary/vocabulary';

const STOP = /[.!?]+(?:["'”“’)]|\s?»(?!\S))*|[。！？]+[”’）」』]*|\n/g;
const SENTENCE_START = /^\s+[^\sa-zß-ÿ,;:)]/;
const WORD_EDGE = /[\s("“„«'’]/;
const LONGEST_WORD = 16;

/** The text's sentences, with nothing lost but the space between them. A line break ends one too. */
export function splitSentences(text: string, language: Language): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: stop, index } of text.matchAll(STOP)) {
    const end = index + stop.length;
    const before = text.slice(Math.max(start, index - LONGEST_WORD), index);
    if (endsSentence(before, stop, text.slice(end, end + LONGEST_WORD), language)) {
      sentences.push(text.slice(start, end).trim());
      start = end;
    }
  }
  return [...sentences, text.slice(start).trim()].filter(Boolean);
}

export function joinSentences(sentences: string[], language: Language): string {
  return sentences.join(language === 'ja' || language === 'zh' ? '' : ' ');
}

/** Whether its first word is a "The", an "In" or the like. */
export function startsLikeSentence(text: string, language: Language): boolean {
  const [firstWord = ''] = text.trim().split(' ', 1);
  return isListed(firstWord, VOCABULARIES[language].fullStops?.sentenceStarters ?? '');
}

function endsSentence(before: string, stop: string, after: string, language: Language): boolean {
  if (stop === '\n') return true;
  if (/[。！？]/.test(stop)) return !/[」』）]$/.test(stop);
  if (lacksOnlyItsSpace(before, after)) return true;
  if (!SENTENCE_START.test(after)) return false;
  if (stop !== '.') return true;

  const { fullStops } = VOCABULARIES[language];
  if (!fullStops) return !/\w$/.test(before);

  const word = before.split(WORD_EDGE).pop() ?? '';
  const isInDoubt =
    isInitial(word, before) ||
    fullStops.ordinal?.test(word) ||
    isListed(word, fullStops.abbreviations);
  return !isInDoubt || startsLikeSentence(after, language);
}

/** Removing a footnote mark can take the space with it: "in France.The town". */
function lacksOnlyItsSpace(before: string, after: string): boolean {
  return /[a-z\d]{4}\.[A-Z][a-z]$|다\.[가-힣].$/.test(`${before}.${after.slice(0, 2)}`);
}

/** The last letter of "J.", "U.S." or "J.-C.", but not the metres of "300 m.". */
function isInitial(word: string, before: string): boolean {
  return /(?:^|[.-])[A-Za-zÀ-Ýü]$|^[nv]\.Chr$/.test(word) && !/\d\sm$/.test(before);
}

const wordSets = new Map<Terms, Set<string>>();

function isListed(word: string, terms: Terms): boolean {
  const words = wordSets.get(terms) ?? new Set(listTerms(terms));
  wordSets.set(terms, words);
  return words.has(word.toLowerCase());
}
