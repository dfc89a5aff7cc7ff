import type { RankedSentence } from './ranking';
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
  const facts: Fact[] = [];
  const hasRoomFor = (text: string) => fits([...facts.map((fact) => fact.text), text]);

  for (const candidate of ranking) {
    if (facts.length >= (candidate.isGood ? MAX_FACTS : MAX_FACTS_WITH_A_WEAK_ONE)) break;
    const text = speakable(candidate.sentence.text, town.language);
    if (!text || !hasRoomFor(text)) continue;
    const gist = gistOf(text, town);
    if (heard.some((told) => repeats(gist, told))) continue;
    heard.push(gist);
    facts.push({ ...candidate, text });
  }
  return facts;
}
