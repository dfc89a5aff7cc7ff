import type { Language } from '../languages/language';
import { bodySentences } from './articleSentences';
import { rankSentences } from './ranking';

function worthTelling(body: string, language: Language = 'en', name = 'Alder'): string[] {
  const ranking = rankSentences(bodySentences(body, { name, language }), 'companion');
  return ranking.map(({ sentence }) => sentence.text);
}

test.each<[string, Language, string]>([
  ['a census', 'en', 'The historic town had a population of 900.'],
  ['an election', 'en', 'A famous baker was elected in Alder.'],
  ['a timetable', 'en', 'Buses to the castle are hourly.'],
  ['the climate', 'fr', 'Le climat de la vallée est célèbre.'],
  ['a merger', 'de', 'Das historische Dorf wurde 1972 eingemeindet.'],
  ['a coat of arms', 'de', 'Das Wappen zeigt eine Burg.'],
  ['a crime', 'en', 'Alder is known for a murder at the abbey.'],
  ['a crime', 'ja', '城跡で起きた殺人で知られる。'],
  ['a recent disaster', 'en', 'An earthquake destroyed the church in 2009.'],
  ['a dangling "he"', 'en', 'In 1820 he founded the brewery.'],
  ['a dangling "this"', 'en', 'This made the castle famous.'],
  ['an "it" that is a sight', 'en', 'It is the largest church in Alder.'],
  ['a dangling "later"', 'en', 'The abbey was later a brewery.'],
  ['a dangling "the building"', 'en', 'The building is a baroque landmark.'],
  ['a dangling "dort"', 'de', 'Im 12. Jahrhundert stand dort eine Burg.'],
  ['a dangling "그"', 'ko', '그 사찰은 신라 때 창건되었다.'],
  ['a list item', 'en', 'Church of St. Anne, built in the 14th century.'],
  ['a line of a chronicle', 'en', '1642: the castle was besieged.'],
  ['a hatnote', 'en', 'This article is about the medieval town.'],
  ['an unfinished sentence', 'en', 'The famous sights of Alder are:'],
  ['a sentence with a hole', 'en', 'Alder Castle is located at .'],
  ['a slight remark that is not about the town', 'en', 'The river is shallow.'],
])('%s is not told (%s)', (_, language, sentence) => {
  expect(worthTelling(sentence, language)).toEqual([]);
});

test.each<[string, Language, string]>([
  ['a fire of long ago', 'en', 'A great fire destroyed the town in 1666.'],
  ['"this town"', 'fr', 'Cette ville est célèbre pour son nougat.'],
  ['a colon after a verb', 'en', 'Alder has one sight: a castle.'],
  [
    'an unlisted verb',
    'nl',
    'In de 13e eeuw bouwden monniken uit het verre zuiden een klooster op de hoge oever bij Alder.',
  ],
  ['simplified Chinese', 'zh', '该镇以灯笼闻名。'],
  ['traditional Chinese', 'zh', '該鎮以燈籠聞名。'],
])('a sentence with %s is told (%s)', (_, language, sentence) => {
  expect(worthTelling(sentence, language)).toEqual([sentence]);
});

test.each<[string, Language, string, string]>([
  ['an opening "Moreover"', 'en', 'Moreover, the town has a castle.', 'The town has a castle.'],
  [
    'a run of figures',
    'zh',
    '該村始建於1798年，面積0.7平方公里，2001年人口1,241。',
    '該村始建於1798年。',
  ],
  [
    'an administrative tail',
    'es',
    'Alder fue fundado en el siglo XII, quedando integrado en el alfoz de Ur.',
    'Alder fue fundado en el siglo XII.',
  ],
])('%s is dropped from a good sentence (%s)', (_, language, sentence, told) => {
  expect(worthTelling(sentence, language)).toEqual([told]);
});

describe('"It was founded in 1850."', () => {
  const founded = 'It was founded in 1850.';

  test('is told after sentences about the town', () => {
    expect(worthTelling(`Alder is a town. The population was 900. ${founded}`)).toEqual([founded]);
  });

  test.each(['The town has a church.', 'The town has a school.', 'A choir meets weekly.'])(
    'is not told after "%s"',
    (other) => {
      expect(worthTelling(`Alder is a town. ${other} ${founded}`)).not.toContain(founded);
    },
  );

  test('is not told under a heading that names something else', () => {
    expect(worthTelling(`== Sights ==\n=== Old Mint ===\n${founded}`)).toEqual([]);
  });
});

test('a Spanish sentence without a subject is not told after one about a church', () => {
  const body = 'Alder es un pueblo. La ermita es pequeña. Fue fundada en el siglo XV.';

  expect(worthTelling(body, 'es')).not.toContain('Fue fundada en el siglo XV.');
});

test('a castle in the name of the town is not a sight', () => {
  expect(worthTelling('Castle Rock has a library.', 'en', 'Castle Rock')).toEqual([]);
});

test('a section on sport is skipped, and so are the sections inside it', () => {
  expect(worthTelling('== Sports ==\n=== Bowls ===\nAlder Bowlers was founded in 1901.')).toEqual(
    [],
  );
});

test('a sentence under a heading that promises sights outranks its like elsewhere', () => {
  const body = '== Economy ==\nAlder has a museum.\n== Sights ==\nAlder has a castle.';

  expect(worthTelling(body)).toEqual(['Alder has a castle.', 'Alder has a museum.']);
});

test('a short sentence outranks a long one on the same theme', () => {
  const long = `Alder has a museum ${'of very small things '.repeat(8)}in a shed.`;

  expect(worthTelling(`${long}\nAlder has a castle.`)).toEqual(['Alder has a castle.', long]);
});

test('the last section of a very long article is still read', () => {
  const padding = 'Nothing much is said here.\n'.repeat(2000);
  const body = `== History ==\n${padding}== Sights ==\nAlder has a castle.\n${padding}`;

  expect(worthTelling(body)).toEqual(['Alder has a castle.']);
});
