import type { Language } from '../languages/language';
import type { History } from '../magazine/History';
import { articleStory, isSummaryThin, type ArticleStory } from '../story/articleStory';
import { SECOND_MS, type Clock } from '../time/clock';
import type { CachedWikipedia } from '../wikipedia/CachedWikipedia';
import { findTitle } from '../wikipedia/findTitle';
import type { Budget } from '../wikipedia/WikipediaHttp';
import type { ArticleCredit } from './narration';
import { inLanguage, type Occasion } from './occasion';
import { wordsAfterOpening } from './template';

// For all of a story's requests together. Six seconds are 200 m of motorway.
const WIKIPEDIA_BUDGET_MS = 6 * SECOND_MS;

export type Findings = ArticleCredit & ArticleStory;

interface Parts {
  wikipedia: CachedWikipedia;
  history: History;
  clock: Clock;
}

/** Finds what Wikipedia has to say about a town that History does not already hold. */
export class Researcher {
  constructor(private readonly parts: Parts) {}

  /** From the guide language's article, or else the English one. Null if neither can be had. */
  async research(occasion: Occasion, signal: AbortSignal): Promise<Findings | null> {
    const { wikipedia, history, clock } = this.parts;
    const budget = { dueAt: clock.now() + WIKIPEDIA_BUDGET_MS, signal };
    try {
      for (const language of new Set<Language>([occasion.language, 'en'])) {
        const title = await findTitle(wikipedia, occasion.town, language, budget);
        if (!title) continue;

        const told = history.factsToldFrom({ title, language });
        const read = (leaveOut: string[]) =>
          this.read(title, inLanguage(language, occasion), leaveOut, budget);
        const findings = await read(told);
        if (findings) return findings;
        if (told.length > 0) return occasion.cue === 'request' ? await read([]) : null;
      }
    } catch {
      // No signal, no time left or a bad reply: on down the chain.
    }
    return null;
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
    return story && { ...story, title, language };
  }
}
