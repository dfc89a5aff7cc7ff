import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { comesEarly } from './cues';

const WHOLE_START = /^[^a-zß-ÿ,.;:、，・•*–—-]/;
const WHOLE_END = /[^.][.!。！]\s?["”“»]?$/;
// As in "1642: the castle burns" or "Old mill – built in 1750".
const LABEL = /^[^:：]{0,40}(?=[:：])|^[^–—]{0,30}(?=\s[–—-]\s[^–—]*$)/;
// This far into a sentence, a reference is nearly always to the sentence's own first part.
const OWN_CONTEXT_CHARACTERS = 100;

/** Whether it is a whole sentence that makes sense to someone who heard only the town's name. */
export function standsAlone(sentence: ArticleSentence): boolean {
  return (
    !sentence.cues.signpost && !dangles(sentence) && !isListItem(sentence) && isWhole(sentence)
  );
}

function dangles(sentence: ArticleSentence): boolean {
  const { danglingOpener, earlyReference, backReference, town, sameSubject } = sentence.cues;
  if (borrowsSubject(sentence) && !sentence.followsTown) return true;

  // "This" points back, but "this town" does not.
  const meansTown = (position: number) =>
    town?.includes(position) || (position === 0 && sameSubject?.[0] === 0);
  const references = [
    ...(danglingOpener?.[0] === 0 ? [0] : []),
    ...(earlyReference?.filter(comesEarly) ?? []),
    ...(backReference?.filter((position) => position < OWN_CONTEXT_CHARACTERS) ?? []),
  ];
  return !references.every(meansTown);
}

/** Plain text drops a list's bullets, so an item looks like a paragraph that lacks a verb. */
function isListItem({ text, cues, section, opensParagraph }: ArticleSentence): boolean {
  const verbAt = cues.verb?.[0] ?? Infinity;
  const label = LABEL.exec(text)?.[0];
  if (label !== undefined) return verbAt >= label.replace(/\d+/g, '#').length;
  return opensParagraph && section !== 'summary' && !cues.verb;
}

function isWhole({ text, cues }: ArticleSentence): boolean {
  return !cues.hole && WHOLE_START.test(text) && WHOLE_END.test(text);
}
