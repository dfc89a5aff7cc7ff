import { isEastAsian, type Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import type { Vocabulary } from '../languages/vocabulary/vocabulary';

// Listing what a voice can say is shorter and safer than listing what it cannot.
const UNSPEAKABLE: Record<Vocabulary['script'], RegExp> = {
  latin: /[^ -"$&',-;?A-Za-zÀ-ÖØ-öø-ſƠơƯưǍ-ǜȘ-țḀ-ỹ‘’“”„«»–—¡¿£€]/,
  japanese: /[^ぁ-ヿ一-鿿々〆﨑\dA-Z０-９ 、。，！？,.“”"＝-]/,
  chinese: /[^一-鿿〇\dA-Z０-９ 、。，！？；：,.“”‘’"·‧・—－-]/,
  korean: /[^가-힣\dA-Z ,.!?"'‘’“”·ㆍ-]/,
};
const MEASURE = /(\d+(?:[.,]\d+)*) ?(km|cm|mi|ft|ha|m)(?![\wÀ-ÿ²³/'’-])/g;
const UNIT_SYMBOL =
  /\d[ -]?(?:[kcm]?m[23]?|mi2?|ft|sq|kg|mph|[kMG]Wh?|msnm)(?![\wÀ-ÿ'’])|\bkm\b|ü\. ?(?:NH?N|d\. ?M|M)|s\. ?[ln]\. ?m/;
const MARKUP_OR_ADDRESS = /''|--|&\w+;|\s\/|\/\s|\/\/|www\.|[a-z]\.[a-z]{2,}|\.\.|"\s?"/;
const CORNER_QUOTES = /[「」『』《》〈〉]/g;

/** The sentence as a voice can read it, or null when it holds something that no voice can. */
export function speakable(sentence: string, language: Language): string | null {
  if (hasOpenQuote(sentence)) return null;
  const { script } = VOCABULARIES[language];
  const text = withUnitsInWords(withoutCornerQuotes(sentence), language);
  const isJunk =
    UNSPEAKABLE[script].test(text) || UNIT_SYMBOL.test(text) || MARKUP_OR_ADDRESS.test(text);
  return isJunk ? null : text;
}

function hasOpenQuote(sentence: string): boolean {
  return (sentence.match(/["“”„«»「」『』]/g)?.length ?? 0) % 2 === 1;
}

function withoutCornerQuotes(sentence: string): string {
  return sentence.replace(/[」』》][「『《]/g, '、').replace(CORNER_QUOTES, '');
}

function withUnitsInWords(text: string, language: Language): string {
  const { units } = VOCABULARIES[language];
  return text.replace(MEASURE, (measure, amount: string, symbol: string, index: number) => {
    const unit = units[symbol];
    if (!unit) return measure;
    if (isEastAsian(language)) return amount + unit;
    // "1 km" and "a 5 km trail" need a singular; the symbol stays, and rules the sentence out.
    const isSingular =
      amount === '1' || (language === 'en' && /\b(?:an?|the|its) $/i.test(text.slice(0, index)));
    return isSingular ? measure : `${amount} ${unit}`;
  });
}
