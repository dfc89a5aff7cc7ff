import { decode, encode } from 'iconv-lite';

interface Script {
  letters: RegExp;
  /** GeoNames' alternate names carry no language. A national encoding tells 東京 from 东京. */
  encoding: string;
}

const HAN = /^\p{sc=Han}+$/u;
const KOREAN = { letters: /^\p{sc=Hangul}+$/u, encoding: 'euc-kr' };
const TRADITIONAL_CHINESE = { letters: HAN, encoding: 'big5' };
const SCRIPTS: Record<string, Script> = {
  JP: { letters: /^[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+$/u, encoding: 'shift_jis' },
  CN: { letters: HAN, encoding: 'gbk' },
  TW: TRADITIONAL_CHINESE,
  HK: TRADITIONAL_CHINESE,
  MO: TRADITIONAL_CHINESE,
  KR: KOREAN,
  KP: KOREAN,
};

function fits(name: string, encoding: string): boolean {
  return decode(encode(name, encoding), encoding) === name;
}

/** GBK keeps the simplified characters in its upper bytes. */
function isSimplified(name: string): boolean {
  return encode(name, 'gbk').every((byte) => byte > 0xa0);
}

/** Picks the name on the town's own signs from its alternate names. */
export function localName(country: string, alternates: string[]): string | undefined {
  const script = SCRIPTS[country];
  if (!script) return undefined;
  const names = alternates.filter((n) => script.letters.test(n) && fits(n, script.encoding));

  const isSpelledOut = (name: string) => !/\p{sc=Han}|\p{sc=Hangul}/u.test(name);
  const isForeignForm = (name: string) => country === 'CN' && !isSimplified(name);
  // Today's name also occurs with its suffix (서울, 서울특별시). A former name (경성) stands alone.
  const forms = (name: string) => names.filter((other) => other.startsWith(name)).length;

  return [...names].sort(
    (a, b) =>
      Number(isSpelledOut(a)) - Number(isSpelledOut(b)) ||
      Number(isForeignForm(a)) - Number(isForeignForm(b)) ||
      forms(b) - forms(a),
  )[0];
}
