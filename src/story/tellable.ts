import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import { reworded, type ArticleSentence } from './articleSentences';
import { hasMainClause, shorterAndShorter } from './clauses';
import { spokenWords } from './length';
import { speakable } from './speakable';
import { standsAlone } from './standsAlone';
import { tedium } from './tedium';
import { keyThemesIn, themesIn } from './themes';
import { yearsIn } from './years';

const LONG_SENTENCE_WORDS = 35;
const LIVING_MEMORY_YEAR = 1900;
// A cut after one of these could leave half a list.
const CUT_LIST = /[:：;；]/;

/**
 * The sentence as it can be told, or null. It loses its last clauses when they are what spoils it,
 * and when they make it long or dull, unless its key theme is in them.
 */
export function tellable(sentence: ArticleSentence): ArticleSentence | null {
  if (!saysSomething(sentence)) return null;
  const { language } = sentence.town;
  const versions = [sentence, ...shortenings(sentence)]
    .filter((version) => saysSomething(version) && isFitToTell(version) && standsAlone(version))
    .flatMap((version) => {
      const text = speakable(version.text, language);
      return text ? { ...version, text } : [];
    });
  return bestOf(versions);
}

function shortenings(sentence: ArticleSentence): ArticleSentence[] {
  const { tail } = VOCABULARIES[sentence.town.language];
  return shorterAndShorter(sentence.text, tail)
    .filter((text) => !CUT_LIST.test(text) && hasMainClause(text, sentence.town))
    .map((text) => reworded(sentence, text));
}

function saysSomething({ cues }: ArticleSentence): boolean {
  return themesIn(cues).length > 0 || cues.location !== undefined;
}

function isFitToTell({ text, cues }: ArticleSentence): boolean {
  if (cues.filler || cues.crime) return false;
  if (!cues.disaster) return true;
  const years = yearsIn(text);
  return years.length > 0 && years.every((year) => year < LIVING_MEMORY_YEAR);
}

function bestOf(longestFirst: ArticleSentence[]): ArticleSentence | null {
  const withKeyTheme = longestFirst.filter(({ cues }) => keyThemesIn(cues).length > 0);
  const versions = withKeyTheme.length > 0 ? withKeyTheme : longestFirst;
  const shortest = versions.at(-1);
  if (!shortest) return null;
  const isBrisk = (version: ArticleSentence) =>
    spokenWords(version.text, version.town.language) <= LONG_SENTENCE_WORDS &&
    tedium(version) <= tedium(shortest);
  return versions.find(isBrisk) ?? shortest;
}
