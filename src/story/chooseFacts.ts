import { borrowsSubject } from './articleSentences';
import { isGood, type RankedSentence } from './ranking';
import { gistOf, repeats } from './repeats';
import type { ArticleTown } from './articleTown';

interface Listener {
  town: ArticleTown;
  /** Sentences that must not be told again, in these words or similar ones. */
  known: readonly string[];
  /** What the place is; empty when the story goes without. */
  opening: string[];
  fits: (story: string[]) => boolean;
  isTooShort: (story: string[]) => boolean;
}

/** Takes up to three sentences from the top of the ranking that are new and fit the time left. */
export function chooseFacts(ranking: RankedSentence[], listener: Listener): RankedSentence[] {
  const { town, known, opening, fits, isTooShort } = listener;
  const heard = known.map((text) => gistOf(text, town));
  const untried = new Set(ranking);
  const facts: RankedSentence[] = [];
  const story = [...opening];
  // An "It" is clear only straight after what the place is, so a story has room for one.
  let hasRoomForIt = opening.length > 0;

  const consider = (candidate: RankedSentence) => {
    untried.delete(candidate);
    const { sentence } = candidate;
    if ((borrowsSubject(sentence) && !hasRoomForIt) || !fits([...story, sentence.text])) return;
    const gist = gistOf(sentence.text, town);
    if (heard.some((told) => repeats(gist, told))) return;
    if (borrowsSubject(sentence)) hasRoomForIt = false;
    heard.push(gist);
    facts.push(candidate);
    story.push(sentence.text);
  };
  const fillUpTo = (count: number, isWanted: (candidate: RankedSentence) => boolean) => {
    for (const candidate of untried) {
      if (facts.length < count && isWanted(candidate)) consider(candidate);
    }
  };
  const hasNewTheme = ({ themes }: RankedSentence) =>
    themes.some((theme) => !facts.some((fact) => fact.themes.includes(theme)));

  // History or sights for every persona, then the persona's own choice.
  fillUpTo(1, ({ grade }) => grade === 'key');
  fillUpTo(1, ({ grade }) => grade === 'reserve');
  fillUpTo(2, isFavourite);
  // New themes come first, or a story would be three churches.
  fillUpTo(3, (fact) => fact.grade === 'key' && hasNewTheme(fact));
  fillUpTo(3, (fact) => (isGood(fact) || isFavourite(fact)) && hasNewTheme(fact));
  fillUpTo(3, isGood);
  // The rest is for a story that still has little to say.
  fillUpTo(2, ({ grade }) => grade === 'slight');
  fillUpTo(3, ({ grade }) => grade !== 'reserve' && facts.length > 0 && isTooShort(story));
  return facts;
}

function isFavourite(candidate: RankedSentence): boolean {
  return candidate.suitsTaste && (isGood(candidate) || candidate.grade === 'slight');
}
