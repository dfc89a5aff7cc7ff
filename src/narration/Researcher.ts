import type { Language } from '../languages/language';
import type { History } from '../magazine/History';
import type { BundledPlaces } from '../places/BundledPlaces';
import { namesFor, townNear } from '../places/town';
import { articleStory, isSummaryThin, type ArticleStory } from '../story/articleStory';
import { SECOND_MS, type Clock } from '../time/clock';
import type { CachedWikipedia } from '../wikipedia/CachedWikipedia';
import { findTitle } from '../wikipedia/findTitle';
import type { Budget } from '../wikipedia/WikipediaHttp';
import type { ArticleCredit } from './narration';
import { forArticle, type Occasion } from './occasion';
import { wordsAfterOpening } from './template';

// For all of a story's requests together. Six seconds are 200 m of motorway.
const WIKIPEDIA_BUDGET_MS = 6 * SECOND_MS;

export interface Findings extends ArticleCredit, ArticleStory {
  /** In the article's language, and about the place whose article it is. */
  occasion: Occasion;
}

interface Parts {
  wikipedia: CachedWikipedia;
  history: History;
  places: BundledPlaces;
  clock: Clock;
}

/** Finds what Wikipedia has to say about a town that History does not already hold. */
export class Researcher {
  constructor(private readonly parts: Parts) {}

  /** Null where there is no article, nothing new in it, no signal, no time left or a bad reply. */
  async research(occasion: Occasion, signal: AbortSignal): Promise<Findings | null> {
    const budget = { dueAt: this.parts.clock.now() + WIKIPEDIA_BUDGET_MS, signal };
    return this.firstFindings(occasion, budget).catch(() => null);
  }

  private async firstFindings(occasion: Occasion, budget: Budget): Promise<Findings | null> {
    const { wikipedia, history } = this.parts;
    for (const { town, language } of this.articlesToTry(occasion)) {
      const title = await findTitle(wikipedia, town, language, budget);
      if (!title) continue;

      const told = history.factsToldFrom({ title, language });
      const asRead = forArticle({ ...occasion, town }, language, title);
      const read = (leaveOut: string[]) => this.read(title, asRead, leaveOut, budget);
      const findings = await read(told);
      if (findings) return findings;
      if (told.length > 0) return occasion.cue === 'request' ? read([]) : null;
    }
    return null;
  }

  /** The guide language's article, then the English one. */
  private articlesToTry({ town, language }: Occasion) {
    // Abroad, the geocoder gives a Japanese guide a name in kana, which English titles and bundled
    // places cannot be matched with. The place close by is then the next best thing.
    const isUnmatchable = namesFor('en', town).length === 0;
    const close = isUnmatchable ? this.parts.places.closeTo(town).slice(0, 1) : [];
    const towns = [town, ...close.map(({ place }) => townNear(place, language))];
    const languages = [...new Set<Language>([language, 'en'])];
    return towns.flatMap((each) => languages.map((wiki) => ({ town: each, language: wiki })));
  }

  private async read(title: string, occasion: Occasion, alreadyTold: string[], budget: Budget) {
    const { wikipedia } = this.parts;
    const { language, persona } = occasion;
    const summary = await wikipedia.summary(language, title, budget);
    if (summary === null) return null;

    const wish = { taste: persona.takesAfter, maxWords: wordsAfterOpening(occasion), alreadyTold };
    const article = { language, title, summary, body: null };
    // In a dead zone the body is out of reach, and a cached summary has to do.
    const body = isSummaryThin(article, wish)
      ? await wikipedia.body(language, title, budget).catch(() => null)
      : null;
    const story = articleStory({ ...article, body }, wish);
    return story && { ...story, title, language, occasion };
  }
}
