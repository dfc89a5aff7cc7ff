import type { Language } from '../languages/language';
import { bodySentences } from './articleSentences';
import { tellable } from './tellable';
import { townOf } from './articleTown';

function told(sentence: string, language: Language = 'en'): string[] {
  return bodySentences(sentence, townOf('Alder', language)).flatMap(
    (found) => tellable(found)?.text ?? [],
  );
}

test.each<[Language, string, string]>([
  ['en', 'Alder was founded in 1850, with 40 households.', 'Alder was founded in 1850.'],
  ['de', 'Alder wurde 1204 gegründet und 1972 eingemeindet.', 'Alder wurde 1204 gegründet.'],
  ['fr', 'Alder possède un château, où siège le conseil municipal.', 'Alder possède un château.'],
  ['it', 'Alder ha un castello, che il sisma del 1980 ha colpito.', 'Alder ha un castello.'],
  ['pt', 'Alder foi fundada em 1850, tendo hoje 900 habitantes.', 'Alder foi fundada em 1850.'],
  ['nl', 'Alder heeft een kasteel, waar de burgemeester woont.', 'Alder heeft een kasteel.'],
  ['ja', '温泉で知られ、人口も多い。', '温泉で知られる。'],
  ['zh', '当地以明代的石桥闻名，下辖三个村。', '当地以明代的石桥闻名。'],
  ['ko', '12세기에 마을이 세워졌고 1958년 시로 승격되었다.', '12세기에 마을이 세워졌다.'],
])('a last clause that would rule a good sentence out is cut (%s)', (language, whole, head) => {
  expect(told(whole, language)).toEqual([head]);
});

test('a last clause that no voice can read is cut', () => {
  expect(told('Alder has a castle, which covers 400 m².')).toEqual(['Alder has a castle.']);
});

test('a dull last clause is cut', () => {
  expect(told('Alder has a castle, which is part of a school.')).toEqual(['Alder has a castle.']);
});

test('a last clause that makes the sentence long is cut', () => {
  const long = `Alder has a castle, which is ${'very '.repeat(35)}grey.`;

  expect(told(long)).toEqual(['Alder has a castle.']);
});

test('a harmless last clause stays', () => {
  const sentence = 'Alder has a castle, which a baker won at cards.';

  expect(told(sentence)).toEqual([sentence]);
});

test('a dull last clause stays when the point is in it', () => {
  const sentence = 'Alder lies on a hill, where the council owns a castle.';

  expect(told(sentence)).toEqual([sentence]);
});

test('a sentence is not cut before its verb', () => {
  expect(told('The founding of Alder, which drew 900 people, was in May.')).toEqual([]);
});

test('a sentence is not cut after a word that leads on', () => {
  expect(told('Alder foi fundada em 1850, assim, tendo 900 habitantes.', 'pt')).toEqual([]);
});

test('a list of old spellings is cut after the first', () => {
  const first = 'Le nom est attesté sous la forme Alda en 759';

  expect(told(`${first} ; Aldra en 1162 ; Aldre en 1250.`, 'fr')).toEqual([`${first}.`]);
});
