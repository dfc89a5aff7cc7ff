import type { Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import type { ArticleSentence } from './articleSentences';
import { shorterAndShorter } from './clauses';
import { findCues } from './cues';
import { spokenWords } from './length';
import { speakable } from './speakable';
import { keyThemesIn } from './themes';
import type { ArticleTown } from './articleTown';

interface Version {
  text: string;
  words: number;
  keyThemes: number;
  fillerTerms: number;
  dullTerms: number;
}

const BARE_WORDS = 6;
const MAX_WORDS = 45;
// Hatnotes can come before it.
const SENTENCES_SEARCHED = 3;
// A tail cannot start before the "is a" has its noun.
const SHORTEST_NOUN = 4;

/** The sentence that says what the place is. */
export function findDefinition(lead: ArticleSentence[], language: Language): string | null {
  const { verb } = VOCABULARIES[language].definition;
  const definition = lead
    .slice(0, SENTENCES_SEARCHED)
    .find(({ text, cues }) => !cues.signpost && verb.test(text) && /[.。]["”]?$/.test(text));
  return definition?.text ?? null;
}

/** Without its other names, census and administration; null if it cannot be rid of them. */
export function shortDefinition(
  definition: string,
  town: ArticleTown,
  idealWords: number,
): string | null {
  const { verb, tail } = VOCABULARIES[town.language].definition;
  const whole = withoutAsides(definition, town);
  const isA = verb.exec(whole);
  const minLength = isA ? isA.index + isA[0].length + SHORTEST_NOUN : Infinity;
  const versions = withoutBareOne(
    [whole, ...shorterAndShorter(whole, tail, minLength)].flatMap(
      (text) => tellableVersion(text, town) ?? [],
    ),
  );
  const shortest = versions.at(-1);
  if (!shortest) return null;

  const best = versions.find((version, index) => {
    const endsOnStory = version.keyThemes > (versions[index + 1] ?? shortest).keyThemes;
    const isBrisk = version.words <= idealWords && version.dullTerms === shortest.dullTerms;
    return version.fillerTerms === shortest.fillerTerms && (endsOnStory || isBrisk);
  });
  return (best ?? shortest).text;
}

/** "X is a town 5 miles from Y" beats a bare "X is a town", unless the rest is census. */
function withoutBareOne(versions: Version[]): Version[] {
  const [shortest, next] = [...versions].reverse();
  const isBare = shortest && shortest.words <= BARE_WORDS;
  return isBare && next?.fillerTerms === 0 ? versions.slice(0, -1) : versions;
}

function withoutAsides(definition: string, town: ArticleTown): string {
  const { name, language } = town;
  const grammar = VOCABULARIES[language].definition;
  const text = grammar.asides.reduce((rest, aside) => rest.replace(aside, ''), definition);
  const [subject = ''] = text.split(',');
  const verbAt = text.search(grammar.verb);
  // As in "Irvine, founded in 1971, is".
  if (findCues(text.slice(0, verbAt), town).founding) return text;
  // As in "Bislig, officially the City of Bislig, is".
  const hasOtherNames =
    text[verbAt - 1] === ',' && (subject.includes(name) || name.includes(subject));
  if (hasOtherNames) return subject + text.slice(verbAt);
  // As in "Redlands /ˈrɛdlᵻndz/ is", or "Łódź Polish pronunciation: is".
  const hasBareAside =
    verbAt > 0 &&
    text.startsWith(name) &&
    (text[verbAt - 1] === ':' || !speakable(text.slice(0, verbAt), language));
  return hasBareAside ? name + text.slice(verbAt) : text;
}

function tellableVersion(sentence: string, town: ArticleTown): Version | null {
  const text = speakable(sentence, town.language);
  if (!text) return null;
  const cues = findCues(text, town);
  const words = spokenWords(text, town.language);
  const hasStatistics = cues.filler && /\d/.test(text);
  if (words > MAX_WORDS || hasStatistics || cues.crime || cues.disaster || cues.hole) return null;
  const { filler = [], dull = [] } = cues;
  const keyThemes = keyThemesIn(cues).length;
  return { text, words, keyThemes, fillerTerms: filler.length, dullTerms: dull.length };
}
