import { isEastAsian, type Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import type { Cue } from '../languages/vocabulary/vocabulary';
import { withoutBrackets } from './brackets';
import { comesEarly, findCues, type FoundCues } from './cues';
import { sectionsWorthReading, type Section } from './sections';
import { splitSentences } from './sentences';
import { tidy } from './tidy';
import type { ArticleTown } from './articleTown';

export interface ArticleSentence {
  text: string;
  town: ArticleTown;
  cues: FoundCues;
  section: Section['kind'] | 'summary';
  opensParagraph: boolean;
  /** Whether an "It" at its start would mean the town. */
  followsTown: boolean;
}

// Longer than any story, so not worth a look.
const MAX_SENTENCE_CHARACTERS = 700;
// After "The town has a castle", "It" is the castle.
const OTHER_SUBJECTS: Cue[] = ['landmark', 'sights', 'food', 'rivalSubject'];

export function summarySentences(summary: string, town: ArticleTown): ArticleSentence[] {
  return bodySentences(summary, town).map((sentence) => ({ ...sentence, section: 'summary' }));
}

/** The sentences in order and without brackets, each with what its words and surroundings say. */
export function bodySentences(body: string, town: ArticleTown): ArticleSentence[] {
  return sectionsWorthReading(body, town)
    .flatMap((section) => sectionSentences(section, town))
    .map(withSubjectNamed);
}

export function reworded(sentence: ArticleSentence, text: string): ArticleSentence {
  return { ...sentence, text, cues: findCues(text, sentence.town) };
}

/** Whether it opens with "It" or "Its", or with no subject at all, as Spanish may. */
export function borrowsSubject({ cues }: ArticleSentence): boolean {
  const pronounAt = cues.townPronoun?.[0] ?? Infinity;
  const townAt = cues.town?.[0] ?? Infinity;
  return cues.sameSubject?.[0] === 0 || (comesEarly(pronounAt) && pronounAt < townAt);
}

function sectionSentences(section: Section, town: ArticleTown): ArticleSentence[] {
  const sentences: ArticleSentence[] = [];
  // A subsection is often about one church or person, named only in its heading.
  let followsTown = section.level <= 2;
  for (const paragraph of section.text.split('\n')) {
    const followsEntry = isBareEntry(sentences.at(-1));
    for (const [index, text] of paragraphSentences(paragraph, town.language).entries()) {
      const cues = findCues(text, town);
      // The towers and rivers in the rest of such a paragraph are painted ones.
      if (cues.heraldry) break;
      const kind: Section['kind'] = followsEntry && !cues.town ? 'aside' : section.kind;
      const opensParagraph = index === 0;
      const sentence = { text, town, cues, section: kind, opensParagraph, followsTown };
      const opensArticle = section.level === 0 && sentences.length === 0;
      sentences.push(sentence);
      followsTown = opensArticle || leavesTownAsSubject(sentence);
    }
  }
  return sentences;
}

/** Where the subject goes unsaid, the line below a temple's bare name is about that temple. */
function isBareEntry(line: ArticleSentence | undefined): boolean {
  return !!line && isEastAsian(line.town.language) && !/[.。]$/.test(line.text);
}

function paragraphSentences(paragraph: string, language: Language): string[] {
  return splitSentences(tidy(withoutBrackets(paragraph)), language)
    .filter((text) => text.length <= MAX_SENTENCE_CHARACTERS)
    .map((text) => withoutNeedlessWords(text, language));
}

function withoutNeedlessWords(sentence: string, language: Language): string {
  const { connective, needless } = VOCABULARIES[language];
  const text = needless.reduce((rest, words) => rest.replace(words, ''), sentence);
  if (!connective.test(text)) return text;
  const rest = text.replace(connective, '');
  return rest.charAt(0).toUpperCase() + rest.slice(1);
}

function leavesTownAsSubject(sentence: ArticleSentence): boolean {
  const { text, town, cues, followsTown } = sentence;
  if (OTHER_SUBJECTS.some((cue) => cues[cue])) return false;
  if (cues.town?.[0] === 0 || text.includes(`, ${town.name} `)) return true;
  return followsTown && (borrowsSubject(sentence) || cues.filler !== undefined);
}

/** "It was founded" becomes "Alder was founded", which can be told anywhere in any story. */
function withSubjectNamed(sentence: ArticleSentence): ArticleSentence {
  const { text, town, cues, section, followsTown } = sentence;
  // In "It is the oldest house in the town", the subject is something else.
  const isTown = cues.town ? cues.town.every((position) => position === 0) : followsTown;
  if (!isTown || section === 'aside') return sentence;
  const subject = VOCABULARIES[town.language].unnamedSubject?.exec(text)?.[0];
  return subject ? reworded(sentence, town.name + text.slice(subject.length)) : sentence;
}
