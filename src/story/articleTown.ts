import type { Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';

/** Whose article is being read, and in which language. */
export interface ArticleTown {
  /** As the article's text has it, so without the title's ", Virginia" or "(Manche)". */
  name: string;
  /** Finds the name in a text, also as "Alphen" for Alphen aan den Rijn. */
  mention: RegExp;
  language: Language;
}

const QUALIFIER = /(?!^)[,，(（][^]*/;
// The text may say "du Mans" for Le Mans.
const ARTICLE = /^(?:L[aeo]s?|El) /;
const BEFORE_FIRST_SMALL_WORD = /^.{4,}?(?=[ -][a-z])/;
// "Au" is not in "Auch", but "Alder" is in "Alders".
const WORD_END = '(?:s|er)?(?![a-zß-ÿ])';
const SPELLING_SLACK = 3;

export function townOf(title: string, language: Language, summary = title): ArticleTown {
  const name = spellingIn(summary, title.replace(QUALIFIER, '').trim(), language);
  const shortName = (BEFORE_FIRST_SMALL_WORD.exec(name)?.[0] ?? name).replace(ARTICLE, '');
  const mention = new RegExp(`(?:${literal(name)}|${literal(shortName)})${WORD_END}`, 'g');
  return { name, mention, language };
}

/** A title can be spelled otherwise than its text, or be in the other Chinese script. */
function spellingIn(summary: string, name: string, language: Language): string {
  if (summary.includes(name)) return name;
  const [subject = ''] = summary.split(VOCABULARIES[language].definition.verb, 1);
  const spelling = subject.replace(QUALIFIER, '').trim();
  return spelling && Math.abs(spelling.length - name.length) <= SPELLING_SLACK ? spelling : name;
}

function literal(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
