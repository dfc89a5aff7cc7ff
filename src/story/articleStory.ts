import type { Language } from '../languages/language';
import type { PresetId } from '../personas/presets';
import { bodySentences, borrowsSubject, summarySentences } from './articleSentences';
import { chooseFacts } from './chooseFacts';
import { findDefinition, shortDefinition } from './definition';
import { isTooShortToTell, spokenWords } from './length';
import { isGood, rankSentences, type RankedSentence } from './ranking';
import { findReading, withReading, type Reading } from './reading';
import { joinSentences } from './sentences';
import { townOf } from './articleTown';

export interface ArticleText {
  language: Language;
  title: string;
  /** The REST summary's extract, or the whole introduction. */
  summary: string;
  /** The whole article as plain text, its lead included; null when it was not fetched. */
  body: string | null;
}

export interface StoryWish {
  taste: PresetId;
  maxWords: number;
  /** The facts of this article's earlier stories. Any at all make this a return visit. */
  alreadyTold: readonly string[];
}

export interface ArticleStory {
  /** Sentences in speaking order, as shown on screen. */
  facts: string[];
  reading: Reading | null;
}

interface Draft {
  story: ArticleStory;
  chosen: RankedSentence[];
  isWorthTelling: boolean;
}

const GOOD_FACTS_IN_A_RICH_SUMMARY = 2;
// What the place is gets more words only when the story would be too short without them.
const BRIEF_DEFINITION_WORDS = 16;
const FULL_DEFINITION_WORDS = 26;

/** What the place is, then the best things about it; null when the article has too little to say. */
export function articleStory(article: ArticleText, wish: StoryWish): ArticleStory | null {
  const draft = draftStory(article, wish);
  return draft?.isWorthTelling ? draft.story : null;
}

/** Whether the article's body is worth a request. */
export function isSummaryThin(article: ArticleText, wish: StoryWish): boolean {
  // Two good facts count even when they are too long to share one story.
  const draft = draftStory({ ...article, body: null }, { ...wish, maxWords: 2 * wish.maxWords });
  if (!draft) return false;
  const hasKeyFact = draft.chosen.some(({ grade }) => grade === 'key');
  return !hasKeyFact || draft.chosen.filter(isGood).length < GOOD_FACTS_IN_A_RICH_SUMMARY;
}

/** Null for a page that lists namesakes. */
function draftStory(
  { language, title, summary, body }: ArticleText,
  { taste, maxWords, alreadyTold }: StoryWish,
): Draft | null {
  const town = townOf(title, language, summary);
  const lead = summarySentences(summary, town);
  if (lead[0]?.cues.disambiguation) return null;

  const ranking = rankSentences([...lead, ...bodySentences(body ?? '', town)], taste);
  const reading = findReading(summary, town) ?? findReading(body ?? '', town);
  const definition = findDefinition(lead, language);
  const isReturnVisit = alreadyTold.length > 0;
  const listener = {
    town,
    known: definition ? [definition, ...alreadyTold] : alreadyTold,
    fits: (story: string[]) =>
      spokenWords(withReading(joinSentences(story, language), reading), language) <= maxWords,
    isTooShort: (story: string[]) =>
      !isReturnVisit && isTooShortToTell(joinSentences(story, language)),
  };

  const draftWith = (definitionWords: number): Draft => {
    const whatItIs =
      definition && !isReturnVisit && shortDefinition(definition, town, definitionWords);
    const opening = whatItIs && listener.fits([whatItIs]) ? [whatItIs] : [];
    const chosen = chooseFacts(ranking, { ...listener, opening });
    const facts = [...opening, ...inSpeakingOrder(chosen)];
    const isWorthTelling = isReturnVisit ? chosen.some(isGood) : !listener.isTooShort(facts);
    return { story: { facts, reading }, chosen, isWorthTelling };
  };
  const brief = draftWith(BRIEF_DEFINITION_WORDS);
  return brief.isWorthTelling ? brief : draftWith(FULL_DEFINITION_WORDS);
}

/** The article's order, except that an "It" comes while it can only mean the town. */
function inSpeakingOrder(facts: RankedSentence[]): string[] {
  const turn = ({ sentence, index }: RankedSentence) => (borrowsSubject(sentence) ? -1 : index);
  return [...facts].sort((a, b) => turn(a) - turn(b)).map(({ sentence }) => sentence.text);
}
