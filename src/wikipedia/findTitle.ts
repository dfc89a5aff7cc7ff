import type { Language } from '../languages/language';
import { localLanguage } from '../languages/localLanguage';
import { centreOf, namesFor, type Town } from '../places/town';
import type { CachedWikipedia } from './CachedWikipedia';
import { ownArticleAmong } from './ownArticle';
import { tileOf } from './tiles';
import type { Budget } from './WikipediaHttp';

/**
 * The title of the town's own article in a language, or null where it has none.
 * The name that we hold may be foreign to that wiki ("Lisboa", or "Colmar" for a Japanese guide).
 * Then the English or the local wiki knows it, and links across.
 */
export async function findTitle(
  wikipedia: CachedWikipedia,
  town: Town,
  language: Language,
  budget: Budget,
): Promise<string | null> {
  if (town.hasTwin) return null;
  const tile = tileOf(centreOf(town));
  const wikis = new Set<Language>([language, 'en', localLanguage(town.country) ?? 'en']);
  const onTheMap = (wiki: Language) => wikipedia.spotsIn(wiki, tile, budget);
  const byName = (wiki: Language, name: string) => wikipedia.search(wiki, name, tile, budget);

  for (const candidates of [onTheMap, byName]) {
    for (const wiki of wikis) {
      const [name] = namesFor(wiki, town);
      const title = name && ownArticleAmong(await candidates(wiki, name))(town);
      if (!title) continue;
      if (wiki === language) return title;
      const [linked] = await wikipedia.introduce(wiki, [title], language, budget);
      return linked ?? null;
    }
  }
  return null;
}
