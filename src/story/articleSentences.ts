import type { Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import { withoutBrackets } from './brackets';
import { comesEarly, findCues, type FoundCues } from './cues';
import { sectionsWorthReading, type Section } from './sections';
import { splitSentences } from './sentences';
import type { Town } from './town';

export interface ArticleSentence {
  /** Without its brackets, but not yet checked for the ear. */
  text: string;
  language: Language;
  cues: FoundCues;
  section: Section['kind'] | 'summary';
  opensParagraph: boolean;
  /** Whether an "It" at its start would mean the town. */
  followsTown: boolean;
}

// Longer than any story, so not worth a look.
const MAX_SENTENCE_CHARACTERS = 700;

export function summarySentences(summary: string, town: Town): ArticleSentence[] {
  return bodySentences(summary, town).map((sentence) => ({ ...sentence, section: 'summary' }));
}

/** The sentences in order, each with what its words and its surroundings say about it. */
export function bodySentences(body: string, town: Town): ArticleSentence[] {
  return sectionsWorthReading(body, town).flatMap((section) => sectionSentences(section, town));
}

/** Whether it opens with "It" or "Its", or with no subject at all, as Spanish may. */
export function borrowsSubject({ cues }: ArticleSentence): boolean {
  const pronounAt = cues.townPronoun?.[0] ?? Infinity;
  const townAt = cues.town?.[0] ?? Infinity;
  return cues.sameSubject?.[0] === 0 || (comesEarly(pronounAt) && pronounAt < townAt);
}

function sectionSentences(section: Section, town: Town): ArticleSentence[] {
  const sentences: ArticleSentence[] = [];
  // A subsection is often about one church or person, named only in its heading.
  let followsTown = section.level <= 2;
  for (const paragraph of section.text.split('\n')) {
    paragraphSentences(paragraph, town.language).forEach((text, index) => {
      const cues = findCues(text, town);
      const sentence = {
        text,
        language: town.language,
        cues,
        section: section.kind,
        opensParagraph: index === 0,
        followsTown,
      };
      const opensArticle = section.level === 0 && sentences.length === 0;
      followsTown = opensArticle || leavesTownAsSubject(sentence, town);
      sentences.push(sentence);
    });
  }
  return sentences;
}

function paragraphSentences(paragraph: string, language: Language): string[] {
  return splitSentences(withoutBrackets(paragraph), language)
    .filter((text) => text.length <= MAX_SENTENCE_CHARACTERS)
    .map((text) => withoutNeedlessWords(text, language));
}

function withoutNeedlessWords(sentence: string, language: Language): string {
  const { connective, fillerClause } = VOCABULARIES[language];
  const text = fillerClause ? sentence.replace(fillerClause, '') : sentence;
  if (!connective?.test(text)) return text;
  const rest = text.replace(connective, '');
  return rest.charAt(0).toUpperCase() + rest.slice(1);
}

function leavesTownAsSubject(sentence: ArticleSentence, town: Town): boolean {
  const { text, cues, followsTown } = sentence;
  // After "The town has a castle", "It" is the castle.
  if (cues.institution || (cues.sights && !cues.fame)) return false;
  if (cues.town?.[0] === 0 || text.includes(`, ${town.name} `)) return true;
  return followsTown && (borrowsSubject(sentence) || cues.filler !== undefined);
}
