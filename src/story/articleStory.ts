import type { Language } from '../languages/language';
import type { PresetId } from '../personas/presets';
import type { Reading } from './reading';
import { splitSentences } from './sentences';

export interface ArticleText {
  language: Language;
  title: string;
  summary: string;
  body: string | null;
}

export interface StoryWish {
  taste: PresetId;
  maxWords: number;
  alreadyTold: readonly string[];
}

export interface ArticleStory {
  facts: string[];
  reading: Reading | null;
}

export function articleStory(article: ArticleText, wish: StoryWish): ArticleStory | null {
  const facts = splitSentences(article.body ?? article.summary, article.language)
    .filter((sentence) => !sentence.startsWith('=') && !wish.alreadyTold.includes(sentence))
    .slice(0, 3);
  const shortest = wish.alreadyTold.length > 0 ? 1 : 80;
  return facts.join(' ').length < shortest ? null : { facts, reading: null };
}

export function isSummaryThin(article: ArticleText, wish: StoryWish): boolean {
  return (articleStory({ ...article, body: null }, wish)?.facts.length ?? 0) < 3;
}
