import type { Language } from '../languages/language';
import { bareName } from '../places/names';
import type { DiskCache } from '../storage/DiskCache';
import type { Spot } from './replies';
import type { Tile } from './tiles';
import { MAX_BATCH, type WikipediaApi } from './WikipediaApi';
import type { Budget } from './WikipediaHttp';

/** Wikipedia's answers, asked for once and then read from disk. Misses are remembered too. */
export class CachedWikipedia {
  constructor(
    private readonly api: WikipediaApi,
    private readonly cache: DiskCache,
  ) {}

  spotsIn(wiki: Language, tile: Tile, budget: Budget): Promise<Spot[]> {
    return this.cache.remember(this.key('tile', wiki, tile.id), budget.signal, () =>
      this.api.spotsIn(wiki, tile, budget),
    );
  }

  search(wiki: Language, name: string, tile: Tile, budget: Budget): Promise<Spot[]> {
    return this.cache.remember(this.key('search', wiki, tile.id, name), budget.signal, () =>
      this.api.search(wiki, name, tile, budget),
    );
  }

  /** Null where the title is no article of its own. */
  summary(wiki: Language, title: string, budget: Budget): Promise<string | null> {
    return this.cache.remember(this.key('summary', wiki, title), budget.signal, async () => {
      const page = await this.api.summary(wiki, title, budget);
      // A village's title can redirect to its municipality, which is another place.
      return page && bareName(page.title) === bareName(title) ? page.extract : null;
    });
  }

  body(wiki: Language, title: string, budget: Budget): Promise<string> {
    return this.cache.remember(this.key('body', wiki, title), budget.signal, () =>
      this.api.body(wiki, title, budget),
    );
  }

  /**
   * The titles that these articles have in `linkedWiki`, where they have one. The same requests
   * bring each article's introduction, which from then on serves as its summary.
   */
  async introduce(wiki: Language, titles: string[], linkedWiki: Language, budget: Budget) {
    const linkKey = (title: string) => this.key('link', wiki, title, linkedWiki);
    const linked: (string | null)[] = [];
    const unknown: string[] = [];
    for (const title of new Set(titles)) {
      const known = await this.cache.get<string | null>(linkKey(title));
      if (known === undefined) unknown.push(title);
      else linked.push(known);
    }

    while (unknown.length > 0) {
      const batch = unknown.splice(0, MAX_BATCH);
      const pages = await this.api.introductions(wiki, batch, linkedWiki, budget);
      for (const title of batch) {
        const page = pages.find((candidate) => candidate.title === title);
        const link = page?.langlinks.find(({ lang }) => lang === linkedWiki)?.title ?? null;
        if (page?.extract) {
          await this.cache.set(this.key('summary', wiki, title), page.extract, budget.signal);
        }
        await this.cache.set(linkKey(title), link, budget.signal);
        linked.push(link);
      }
    }
    return linked.filter((title) => title !== null);
  }

  private key(kind: string, wiki: Language, ...details: string[]): string {
    return [kind, this.api.variantOf(wiki), ...details].join('|');
  }
}
