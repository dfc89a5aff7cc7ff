import type { Language } from '../languages/language';

export const MAX_STORY_WORDS = 90;

// How many characters a voice gets through in the time of one English word.
const CHARACTERS_A_WORD: Partial<Record<Language, number>> = { ja: 2.2, ko: 2.2, zh: 1.75 };

export function spokenWords(text: string, language: Language): number {
  const charactersAWord = CHARACTERS_A_WORD[language];
  if (charactersAWord) return Math.ceil(text.trim().length / charactersAWord);
  return text.match(/\S+/g)?.length ?? 0;
}
