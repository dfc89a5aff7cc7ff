import type { RankedSentence, Theme } from './ranking';
import { gistOf, repeats } from './repeats';
import { speakable } from './speakable';
import type { Town } from './town';

export interface Fact extends RankedSentence {
  /** The sentence as it is told. */
  text: string;
}

interface Listener {
  town: Town;
  /** Sentences that must not be told again, in these words or similar ones. */
  known: readonly string[];
  fits: (facts: string[]) => boolean;
}

const MAX_FACTS = 3;
const MAX_FACTS_WITH_A_WEAK_ONE = 2;

/** Takes sentences from the top of the ranking that are speakable, new and fit the time left. */
export function chooseFacts(ranking: RankedSentence[], { town, known, fits }: Listener): Fact[] {
  const heard = known.map((text) => gistOf(text, town));
  const untried = new Set(ranking);
  const facts: Fact[] = [];

  const consider = (candidate: RankedSentence) => {
    untried.delete(candidate);
    const text = speakable(candidate.sentence.text, town.language);
    if (!text || !fits([...facts.map((fact) => fact.text), text])) return;
    const gist = gistOf(text, town);
    if (heard.some((told) => repeats(gist, told))) return;
    heard.push(gist);
    facts.push({ ...candidate, text });
  };
  const fillUpTo = (count: number, isWanted: (candidate: RankedSentence) => boolean) => {
    for (const candidate of untried) {
      if (facts.length < count && isWanted(candidate)) consider(candidate);
    }
  };
  const isNewTheme = (theme: Theme) => !facts.some(({ themes }) => themes.includes(theme));

  // Variety comes first, or a story would be three churches.
  fillUpTo(
    MAX_FACTS,
    ({ isGood, suitsTaste, themes }) => (isGood || suitsTaste) && themes.some(isNewTheme),
  );
  fillUpTo(MAX_FACTS, ({ isGood }) => isGood);
  fillUpTo(MAX_FACTS_WITH_A_WEAK_ONE, () => true);
  return facts;
}
