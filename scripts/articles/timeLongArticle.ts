import type { Language } from '../../src/languages/language';
import type { PresetId } from '../../src/personas/presets';
import { millisecondsFor } from '../bench/meters';
import { percentile } from '../bench/statistics';
import type { Article } from './readArticles';
import { spokenStory } from './spokenStory';

// 100 kB in English, and up to 300 kB in Japanese.
const CHARACTERS = 100_000;
const LATER_CALLS = 9;

/** Milliseconds for a story from the language's articles run together, with no section to skip. */
export function timeLongArticle(articles: Article[], lang: Language, persona: PresetId) {
  const prose = articles
    .filter((article) => article.lang === lang)
    .map(({ lead, text }) => `${(text ?? lead).replace(/^=.*$/gm, '')}\n`)
    .join('');
  const article = { lang, title: 'Longtown', lead: '', text: ''.padEnd(CHARACTERS, prose) };
  const time = () => Math.round(millisecondsFor(() => spokenStory(article, persona)));
  const firstCall = time();
  const later = Array.from({ length: LATER_CALLS }, time);
  return { 'first call': firstCall, 'median after': percentile(later, 0.5) };
}
