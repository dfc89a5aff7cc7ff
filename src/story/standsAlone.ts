import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { comesEarly } from './cues';
import { startsLikeSentence } from './sentences';

const WHOLE_START = /^[^a-zß-ÿ,.;:、，・•*–—-]/;
const WHOLE_END = /[^.][.!。！]\s?["”“»]?$/;
// As in "1642: the castle burns" or "Old mill – built in 1750".
const LABEL = /^[^:：]{0,40}(?=[:：])|^[^–—]{0,30}(?=\s[–—-]\s[^–—]*$)/;
const LONG_LINE_CHARACTERS = 90;
// This far into a sentence, a reference is nearly always to the sentence's own first part.
const OWN_CONTEXT_CHARACTERS = 100;

/** Whether it is a whole sentence that makes sense to someone who heard only the town's name. */
export function standsAlone(sentence: ArticleSentence): boolean {
  return (
    !sentence.cues.signpost && !dangles(sentence) && !isListItem(sentence) && isWhole(sentence)
  );
}

function dangles(sentence: ArticleSentence): boolean {
  const { danglingOpener, earlyReference, backReference, town, sameSubject, sights } =
    sentence.cues;
  // "It is the largest church in Alder" is not about Alder, whatever came before.
  const isAboutASight = sights && town && sentence.section !== 'summary';
  if (borrowsSubject(sentence) && (!sentence.followsTown || isAboutASight)) return true;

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
function isListItem({ text, language, cues, section, opensParagraph }: ArticleSentence): boolean {
  const verbAt = cues.verb?.[0] ?? Infinity;
  const label = LABEL.exec(text)?.[0];
  if (label !== undefined) return verbAt >= label.replace(/\d+/g, '#').length;
  if (!opensParagraph || section === 'summary' || cues.verb) return false;
  // No list of verbs is complete, so a long line that starts like prose passes as prose.
  return text.length < LONG_LINE_CHARACTERS || !startsLikeSentence(text, language);
}

function isWhole({ text, cues }: ArticleSentence): boolean {
  return !cues.hole && WHOLE_START.test(text) && WHOLE_END.test(text);
}
