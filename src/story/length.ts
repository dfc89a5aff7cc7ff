import type { Language } from '../languages/language';

export const MAX_STORY_WORDS = 90;
const MIN_STORY_CHARACTERS = 80;

const CJK_CHARACTER = /[ぁ-ヿ一-鿿가-힣]/g;
const CJK_CHARACTER_WEIGHT = 2.5;

// How many characters a voice gets through in the time of one English word.
const CHARACTERS_A_WORD: Partial<Record<Language, number>> = { ja: 2.2, ko: 2.2, zh: 1.75 };

export function spokenWords(text: string, language: Language): number {
  const charactersAWord = CHARACTERS_A_WORD[language];
  if (charactersAWord) return Math.ceil(text.trim().length / charactersAWord);
  return text.match(/\S+/g)?.length ?? 0;
}

export function isTooShortToTell(story: string): boolean {
  const cjk = story.match(CJK_CHARACTER)?.length ?? 0;
  return story.length - cjk + cjk * CJK_CHARACTER_WEIGHT < MIN_STORY_CHARACTERS;
}
