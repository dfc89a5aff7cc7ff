// These checks share no pattern with the story code, so that its blind spots are not theirs.
import type { Language } from '../../src/languages/language';
import { VOCABULARIES } from '../../src/languages/vocabulary/vocabularies';

const BRACKET = /[()[\]{}<>（）［］【】〔〕「」『』《》〈〉]/;
const PRONUNCIATION = /[\u0250-\u02ff]/;
const UNIT_GLYPH = /[²³°℃′″\u3380-\u33ff]|\d\s?(?:km2?|m2?|mi|ft)(?![\p{Script=Latin}'’])/u;
const MARKUP_OR_URL = /[=|*#_\\]|''|&\w+;|https?:|www\./;

// What is left of 90 words, or 200 or 160 characters, after a greeting takes a sixth.
const MAX_WORDS = 75;
const MAX_CHARACTERS: Partial<Record<Language, number>> = { ja: 166, ko: 166, zh: 133 };

// A founding, a century, a name's origin, a castle or church, what it is known for.
const HISTORY_OR_SIGHTS: Record<Language, RegExp> = {
  en: /founded|first mentioned|centur|named (?:after|for)|castle|church|known for|famous/i,
  de: /gegründet|erwähn|jahrhundert|ortsname|benannt|\bburg\b|\bschloss\b|kirche\b|bekannt (?:für|durch)|berühmt/i,
  fr: /fondée?\s|siècle|son nom|château|église|connue? pour|célèbre/i,
  es: /fundad[ao]|fundación|siglo|su nombre|castillo|iglesia|conocid[ao] por|famos/i,
  it: /fondat[ao]|fondazione|secolo|toponimo|castello|chiesa|not[ao] per|famos/i,
  pt: /fundad[ao]|fundação|século|seu nome|castelo|igreja|conhecid[ao] p|famos/i,
  nl: /gesticht|eeuw|de naam|kasteel|kerk\b|bekend (?:om|door|van)|beroemd/i,
  ja: /創建|世紀|時代|由来|城|寺|神社|教会|知られ|有名/,
  zh: /始建|建[于於]|世[纪紀]|得名|城堡|教堂|寺|[闻聞著]名/,
  ko: /창건|건립|설립|세기|시대|유래|산성|사찰|성당|교회|유명/,
};

export function hasJunk(story: string): boolean {
  return [BRACKET, PRONUNCIATION, UNIT_GLYPH, MARKUP_OR_URL].some((junk) => junk.test(story));
}

export function isTooLong(story: string, language: Language): boolean {
  const maxCharacters = MAX_CHARACTERS[language];
  return maxCharacters ? story.length > maxCharacters : story.split(/\s+/).length > MAX_WORDS;
}

export function hasHistoryOrSights(text: string, language: Language): boolean {
  return HISTORY_OR_SIGHTS[language].test(text);
}

/** The story's words and numbers that the article lacks, apart from units that were spelled out. */
export function wordsNotIn(article: string, story: string, language: Language): string[] {
  const known = new Set([article, ...Object.values(VOCABULARIES[language].units)].flatMap(words));
  return words(story).filter((word) => !known.has(word));
}

/** In scripts without spaces, each character counts as a word. */
function words(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('\u00ad', '')
      .match(/\p{Script=Latin}+|\d+|(?!\p{Lm})\p{L}/gu) ?? []
  );
}
