import * as fc from 'fast-check';
import { LANGUAGES, type Language } from '../languages/language';
import { joinSentences, splitSentences } from './sentences';

test.each<[string, Language, string[]]>([
  ['a saint', 'en', ["St. Mary's lies below Mt. Alder.", 'Boats call daily.']],
  ['initials', 'en', ['J. A. Miller of the U.S. Army named it.', 'Few stayed.']],
  ['a decimal point', 'en', ['The pier is 1.5 miles long.', 'Walk it!', 'Why not?']],
  ['an ordinal', 'de', ['Die Burg entstand im 12. Jahrhundert.', 'Reste stehen noch.']],
  ['a date', 'de', ['Am 3. Mai 1410 kam Karl IV. nach St. Veit.', 'Er blieb.']],
  ['a spaced abbreviation', 'de', ['Es gibt z. B. Wein und ca. 30 Höfe.', 'Alle sind alt.']],
  ['an era', 'fr', ['Le port date de 50 av. J.-C. environ.', '« Vieux » est son surnom.']],
  ['a title', 'pt', ['O foral é de D. Dinis.', 'Perdeu-se.']],
  ['a quoted sentence', 'ja', ['殿は「よい湯だ。」と言った。', '今も湯が湧く。']],
  ['a decimal point', 'zh', ['古桥长1.5公里。', '游客很多！']],
  ['a dotted date', 'ko', ['1950. 6. 1. 장이 열렸다.', '지금도 열린다.']],
])('a sentence is not cut at %s (%s)', (_, language, sentences) => {
  expect(splitSentences(joinSentences(sentences, language), language)).toEqual(sentences);
});

test.each<[string, Language, string[]]>([
  ['an initial', 'en', ['It grew after World War I.', 'The mill closed.']],
  ['a year', 'de', ['Der Turm fiel 1648.', 'Bauern trugen ihn ab.']],
  ['an early year', 'de', ['Der Hof entstand 919.', 'Mönche bauten ihn.']],
  ['a unit', 'en', ['The hill rises 300 m.', 'Sheep graze on it.']],
  ['a closing quote', 'en', ['They call it "the Nook."', 'Nobody knows why.']],
])('a sentence can end on %s (%s)', (_, language, sentences) => {
  expect(splitSentences(sentences.join(' '), language)).toEqual(sentences);
});

test('sentences that lost the space between them are still two', () => {
  expect(splitSentences('It lies in France.The abbey is old.', 'en')).toHaveLength(2);
});

test('an unfinished last sentence is kept', () => {
  expect(splitSentences('It is old. And the', 'en')).toEqual(['It is old.', 'And the']);
});

test('Japanese sentences are joined without a space, and Korean ones with one', () => {
  expect(joinSentences(['町である。', '古い。'], 'ja')).toBe('町である。古い。');
  expect(joinSentences(['마을이다.', '오래되었다.'], 'ko')).toBe('마을이다. 오래되었다.');
});

test('splitting loses nothing but spaces', () => {
  const unit = fc.constantFrom(...'aZ1町 \n.。!?"」»', 'St.', 'The ');
  const withoutSpaces = (text: string) => text.replace(/\s/g, '');

  return fc.assert(
    fc.property(
      fc.string({ unit, size: 'medium' }),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        expect(withoutSpaces(splitSentences(text, language).join(''))).toBe(withoutSpaces(text));
      },
    ),
    { seed: 1 },
  );
});
