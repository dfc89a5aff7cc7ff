import type { Language } from '../languages/language';
import type { PresetId } from '../personas/presets';
import {
  bodySentences,
  borrowsSubject,
  summarySentences,
  type ArticleSentence,
} from './articleSentences';
import { chooseFacts, type Fact } from './chooseFacts';
import { findDefinition, shortDefinition } from './definition';
import { isTooShortToTell, spokenWords } from './length';
import { rankSentences } from './ranking';
import { findReading, withReading, type Reading } from './reading';
import { joinSentences } from './sentences';
import { townOf } from './town';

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
  whatItIs: string[];
  facts: Fact[];
  reading: Reading | null;
}

const GOOD_FACTS_IN_A_RICH_SUMMARY = 2;
// What the place is gets more words when there is little else to tell.
const BRIEF_DEFINITION_WORDS = 16;
const FULL_DEFINITION_WORDS = 26;

/** What the place is, then the best things about it; null when the article has too little to say. */
export function articleStory(article: ArticleText, wish: StoryWish): ArticleStory | null {
  const draft = draftStory(article, wish);
  if (!draft) return null;
  const facts = [...draft.whatItIs, ...draft.facts.map(({ text }) => text)];
  const isWorthTelling = isReturnVisit(wish)
    ? draft.facts.some(({ isGood }) => isGood)
    : !isTooShortToTell(joinSentences(facts, article.language));
  return isWorthTelling ? { facts, reading: draft.reading } : null;
}

/** Whether the article's body is worth a request. */
export function isSummaryThin(article: ArticleText, wish: StoryWish): boolean {
  // Two good facts count even when they are too long to share one story.
  const draft = draftStory({ ...article, body: null }, { ...wish, maxWords: 2 * wish.maxWords });
  if (!draft) return false;
  return draft.facts.filter(({ isGood }) => isGood).length < GOOD_FACTS_IN_A_RICH_SUMMARY;
}

/** Null for a page that lists namesakes. */
function draftStory(
  { language, title, summary, body }: ArticleText,
  wish: StoryWish,
): Draft | null {
  const town = townOf(title, language);
  const lead = summarySentences(summary, town);
  if (lead[0]?.cues.disambiguation) return null;

  const sentences = [...lead, ...bodySentences(body ?? '', town)];
  const ranking = rankSentences(sentences, wish.taste);
  const reading = findReading(summary, town) ?? findReading(body ?? '', town);
  const fits = (texts: string[]) =>
    spokenWords(withReading(joinSentences(texts, language), reading), language) <= wish.maxWords;

  const definition = findDefinition(lead, language);
  const idealWords = ranking[1]?.isGood ? BRIEF_DEFINITION_WORDS : FULL_DEFINITION_WORDS;
  const short = definition && !isReturnVisit(wish) && shortDefinition(definition, town, idealWords);
  const whatItIs = short && fits([short]) ? [short] : [];

  const facts = chooseFacts(ranking, {
    town,
    known: definition ? [definition, ...wish.alreadyTold] : wish.alreadyTold,
    fits: (texts) => fits([...whatItIs, ...texts]),
  });
  return { whatItIs, facts: inSpeakingOrder(facts, sentences), reading };
}

function isReturnVisit({ alreadyTold }: StoryWish): boolean {
  return alreadyTold.length > 0;
}

/** The article's order, except that an "It" comes while it can only mean the town. */
function inSpeakingOrder(facts: Fact[], article: ArticleSentence[]): Fact[] {
  return [...facts].sort(
    ({ sentence: a }, { sentence: b }) =>
      Number(borrowsSubject(b)) - Number(borrowsSubject(a)) ||
      article.indexOf(a) - article.indexOf(b),
  );
}
