import { isEastAsian } from '../languages/language';
import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { themesIn, type Theme } from './themes';
import { yearsIn } from './years';

// A word this early is what its sentence is about.
const TOPIC_CHARACTERS = 60;

export function mentionsTown(sentence: ArticleSentence): boolean {
  return sentence.cues.town !== undefined || borrowsSubject(sentence);
}

/** "The church dates from 1200" needs no mention of the town, but "The king fled in 1200" does. */
export function hasClearTopic(sentence: ArticleSentence): boolean {
  const { text, town, cues, section } = sentence;
  // East Asian languages leave the subject out when it is the town.
  if (mentionsTown(sentence) || section === 'summary' || isEastAsian(town.language)) return true;

  const saysMore = themesIn(cues).length > 1 || yearsIn(text).length > 0;
  return (
    (saysMore && isAbout(sentence, ['landmark', 'founding', 'fame'])) ||
    (startsAfresh(sentence) && isAbout(sentence, ['history', 'sights', 'food']))
  );
}

export function hasLikelyTopic(sentence: ArticleSentence): boolean {
  return startsAfresh(sentence) || isAbout(sentence, ['landmark', 'sights', 'fame']);
}

function startsAfresh({ opensParagraph, followsTown }: ArticleSentence): boolean {
  return opensParagraph || followsTown;
}

function isAbout({ cues }: ArticleSentence, themes: Theme[]): boolean {
  return themes.some((theme) => cues[theme]?.some((position) => position < TOPIC_CHARACTERS));
}
