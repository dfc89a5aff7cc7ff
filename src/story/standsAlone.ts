import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { hasMainClause } from './clauses';
import { comesEarly } from './cues';
import { spokenWords } from './length';
import { startsLikeSentence } from './sentences';

const WHOLE_START = /^[^a-zß-ÿ,.;:、，・•*–—-]/;
const WHOLE_END = /[^.:;][.!。！]\s?["”“»]?$/;
// As in "1642: the castle burns" or "Old mill – built in 1750".
const LABEL = /^[^:：]{0,40}(?=[:：])|^[^–—]{0,30}(?=\s[–—-]\s[^–—]*$)/;
const LONG_LINE_WORDS = 12;
// This far into a sentence, a reference is nearly always to the sentence's own first part.
const OWN_CONTEXT_CHARACTERS = 100;

/** Whether it is a whole sentence that makes sense to someone who heard only the town's name. */
export function standsAlone(sentence: ArticleSentence): boolean {
  return (
    !sentence.cues.signpost && !dangles(sentence) && !isListItem(sentence) && isWhole(sentence)
  );
}

function dangles(sentence: ArticleSentence): boolean {
  const { danglingOpener, earlyReference, backReference, town, sameSubject, landmark, sights } =
    sentence.cues;
  if (sentence.section === 'aside' && !sentence.cues.townName) return true;
  // "It is the largest church in Alder" is not about Alder, whatever came before.
  const isAboutASight = (landmark || sights) && town && sentence.section !== 'summary';
  if (borrowsSubject(sentence) && (!sentence.followsTown || isAboutASight)) return true;

  // "This" points back, but "in this town" does not.
  const meansTown = (position: number) => (position === 0 ? sameSubject : town)?.includes(position);
  const references = [
    ...(danglingOpener?.[0] === 0 ? [0] : []),
    ...(earlyReference?.filter(comesEarly) ?? []),
    ...(backReference?.filter((position) => position < OWN_CONTEXT_CHARACTERS) ?? []),
  ];
  return !references.every(meansTown);
}

/** Plain text drops a list's bullets, so an item looks like a paragraph that lacks a verb. */
function isListItem({ text, town, cues, section, opensParagraph }: ArticleSentence): boolean {
  const verbAt = cues.verb?.[0] ?? Infinity;
  const label = LABEL.exec(text)?.[0];
  if (label !== undefined) return verbAt >= label.replace(/\d+/g, '#').length;
  if (section === 'summary') return false;
  const startsOnSight = cues.landmark?.some(comesEarly) || cues.sights?.some(comesEarly);
  if (startsOnSight) return !hasMainClause(text, town);
  if (cues.verb) return false;
  // No list of verbs is complete, so a long line that starts like prose passes as prose.
  const startsLikeProse = !opensParagraph || startsLikeSentence(text, town.language);
  return !startsLikeProse || spokenWords(text, town.language) < LONG_LINE_WORDS;
}

function isWhole({ text, cues }: ArticleSentence): boolean {
  return !cues.hole && WHOLE_START.test(text) && WHOLE_END.test(text);
}
