import { borrowsSubject, type ArticleSentence } from './articleSentences';

// A pronoun this early has nothing in its own sentence to stand for.
const EARLY_CHARACTERS = 30;

const WHOLE_START = /^[^a-zß-ÿ,.;:、，・•*–—-]/;
const WHOLE_END = /[^.][.!。！]\s?["”“»]?$/;
const LABELLED_ITEM = /^[^:：]{0,40}[:：]|^[^–—]{0,30}\s[–—-]\s[^–—]*$/;

/** Whether it is a whole sentence that makes sense to someone who heard only the town's name. */
export function standsAlone(sentence: ArticleSentence): boolean {
  return !sentence.cues.signpost && !dangles(sentence) && isWhole(sentence);
}

function dangles(sentence: ArticleSentence): boolean {
  const { danglingOpener, earlyReference, backReference, town } = sentence.cues;
  // "This" points back, but "this town" does not.
  const pointsBack = (position: number) => !town?.includes(position);
  return Boolean(
    (borrowsSubject(sentence) && !sentence.followsTown) ||
    (danglingOpener?.[0] === 0 && pointsBack(0)) ||
    earlyReference?.some((position) => position < EARLY_CHARACTERS) ||
    backReference?.some(pointsBack),
  );
}

function isWhole({ text, cues, opensParagraph }: ArticleSentence): boolean {
  // Plain text drops a list's bullets, so an item looks like a paragraph with no verb.
  const isListItem = (opensParagraph && !cues.verb) || LABELLED_ITEM.test(text);
  return !isListItem && WHOLE_START.test(text) && WHOLE_END.test(text.slice(-4));
}
