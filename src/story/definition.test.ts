import type { Language } from '../languages/language';
import { shortDefinition } from './definition';
import { townOf } from './articleTown';

const shorten = (definition: string, language: Language = 'en') =>
  shortDefinition(definition, townOf('Alder', language), 16);

test.each<[Language, string, string]>([
  ['en', 'Alder is a town in Kent, with a population of 4,100.', 'Alder is a town in Kent.'],
  [
    'en',
    'Alder is a city in and the county seat of Pike County.',
    'Alder is a city in Pike County.',
  ],
  ['en', 'Alder is a census-designated place in Ohio.', 'Alder is a place in Ohio.'],
  ['de', 'Alder ist ein Dorf mit rund 400 Einwohnern in Tirol.', 'Alder ist ein Dorf in Tirol.'],
  [
    'de',
    'Alder ist ein Markt in Bayern und Sitz der Verwaltungsgemeinschaft Au.',
    'Alder ist ein Markt in Bayern.',
  ],
  [
    'fr',
    'Alder est un village de moins de 1 000 habitants du Jura.',
    'Alder est un village du Jura.',
  ],
  [
    'es',
    'Alder es un pueblo de Soria, con una población de 90 habitantes.',
    'Alder es un pueblo de Soria.',
  ],
  [
    'de',
    'Alder ist ein Dorf im Wahlkreis Au des Kantons Luzern.',
    'Alder ist ein Dorf des Kantons Luzern.',
  ],
  ['it', 'Alder è un comune di 1.320 abitanti del Molise.', 'Alder è un comune del Molise.'],
  ['it', 'Alder è un borgo umbro, con una popolazione di 300 abitanti.', 'Alder è un borgo umbro.'],
  [
    'pt',
    'Alder é uma vila do Minho e sua população é de 900 habitantes.',
    'Alder é uma vila do Minho.',
  ],
  ['nl', 'Alder is een dorp in Drenthe met ruim 800 inwoners.', 'Alder is een dorp in Drenthe.'],
  [
    'fr',
    "Alder est une commune située dans la circonscription administrative du Haut-Rhin et, depuis 2021, dans le territoire de la Collectivité d'Alsace, en région Grand Est.",
    'Alder est une commune située en région Grand Est.',
  ],
  [
    'ja',
    'アルデルは、ユタ州にある都市であり、郡庁所在地である。',
    'アルデルは、ユタ州にある都市。',
  ],
  [
    'zh',
    '雾野镇，是中华人民共和国浙江省雾山县下辖的一个乡镇级行政单位。',
    '雾野镇，是浙江省雾山县的一个乡镇。',
  ],
  [
    'ko',
    '알더는 이탈리아 북부의 코무네이며 인구는 900명이 넘는다.',
    '알더는 이탈리아 북부의 코무네이다.',
  ],
  ['ja', 'アルデルは、山あいにある、人口約2000人の村。', 'アルデルは、山あいにある村。'],
  ['zh', '阿尔德是法国的市镇，位于东部，人口737人。', '阿尔德是法国的市镇，位于东部。'],
  [
    'ko',
    '알더는 체코 서부의 도시로 면적은 35km2, 인구는 8,714명이다.',
    '알더는 체코 서부의 도시이다.',
  ],
])(
  'census and administration go, and a whole sentence is left (%s): %s',
  (language, definition, short) => {
    expect(shorten(definition, language)).toBe(short);
  },
);

test('other names go', () => {
  expect(shorten('Alder, officially the City of Alder, is a port in Fife.')).toBe(
    'Alder is a port in Fife.',
  );
});

test('a founding between commas stays', () => {
  const definition = 'Alder, founded in 1850, is a port in Fife.';

  expect(shorten(definition)).toBe(definition);
});

test('a pronunciation outside brackets goes', () => {
  expect(shorten('Alder /ˈɔːldə/ is a port in Fife.')).toBe('Alder is a port in Fife.');
});

test('the label of a removed pronunciation goes', () => {
  expect(shorten('Alder Scots pronunciation: is a port in Fife.')).toBe('Alder is a port in Fife.');
});

test('a distance goes when the sentence has already said where', () => {
  expect(shorten('Alder is a town in Kent, England, about 9 miles from Dover.')).toBe(
    'Alder is a town in Kent, England.',
  );
});

test('a distance stays when nothing else says where', () => {
  const definition = 'Alder is a town located 9 miles from Dover.';

  expect(shorten(definition)).toBe(definition);
});

test('a long way of saying where beats not saying it', () => {
  const definition =
    'Alder is a town, lying on the low green hills between the old marsh and the open sea.';

  expect(shorten(definition)).toBe(definition);
});

test('a long definition keeps a tail that says what the place is known for', () => {
  const definition =
    'Alder is a small town on the north coast of Kent in England, which is famous for its oysters.';

  expect(shorten(definition)).toBe(definition);
});

test('a definition that is census through and through is left out', () => {
  expect(shorten('Alder is home to 4,100 people as of the 2020 census.')).toBeNull();
});
