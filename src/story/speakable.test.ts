import type { Language } from '../languages/language';
import { speakable } from './speakable';

test.each<[Language, string, string]>([
  ['en', 'The wall runs for 3 km.', 'The wall runs for 3 kilometres.'],
  ['de', 'Der Turm ist 42,5 m hoch.', 'Der Turm ist 42,5 Meter hoch.'],
  ['ja', '高さ30mの滝がある。', '高さ30メートルの滝がある。'],
  ['ko', '둘레가 16 km이다.', '둘레가 16킬로미터이다.'],
])('a unit is spoken as a word in %s', (language, sentence, spoken) => {
  expect(speakable(sentence, language)).toBe(spoken);
});

test.each<[string, Language, string]>([
  ['a square unit', 'en', 'The lake covers 4 km².'],
  ['a square unit in plain digits', 'en', 'The hall covers 400 m2.'],
  ['a unit glyph', 'ko', '호수는 4㎢이다.'],
  ['degrees', 'en', 'The spring is 40 °C.'],
  ['a unit that needs a singular', 'en', 'It has a 5 km beach.'],
  ['a percentage', 'en', 'Vineyards cover 40% of it.'],
  ['pronunciation symbols', 'fr', 'On dit ʃato.'],
  ['another script', 'en', 'Its name was Ольха.'],
  ['Latin words', 'ja', '英語ではMisty Fieldという。'],
  ['a stray bracket', 'en', 'The mill) is old.'],
  ['markup', 'en', "The '''mill''' is old."],
  ['an address', 'en', 'Tours are at alder.example.org.'],
  ['half a quotation', 'en', 'A poet wrote "What a town.'],
])('a sentence with %s is passed over', (_, language, sentence) => {
  expect(speakable(sentence, language)).toBeNull();
});

test('corner quotes go and their words stay', () => {
  expect(speakable('「霧の里」「湯の里」と呼ばれる。', 'ja')).toBe('霧の里、湯の里と呼ばれる。');
});
