import type { Language } from '../languages/language';
import { bodySentences } from './articleSentences';
import { rankSentences } from './ranking';
import { townOf } from './articleTown';

function worthTelling(body: string, language: Language = 'en', name = 'Alder'): string[] {
  const ranking = rankSentences(bodySentences(body, townOf(name, language)), 'companion');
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
  ['a list item with a relative clause', 'fr', 'Manoir du Val, qui date du XVIe siècle.'],
  ['a list item with a relative clause', 'de', 'Kirche St. Anna, die 1510 errichtet wurde.'],
  ['a list item in two parts', 'fr', 'Église du XIIe siècle. Clocher refait au XVIe siècle.'],
  ['an opening "There"', 'en', 'There the monks of Alder built an abbey.'],
  ['an opening "Hier"', 'nl', 'Hier staat een kasteel uit de 13e eeuw.'],
  ['the founding of a club', 'de', 'Der Schützenverein Alder wurde 1902 gegründet.'],
  ['a street that is named like a sight', 'en', 'Alder has a bakery on Church Street.'],
  ['a name that nobody can explain', 'en', 'The origin of the name is unknown.'],
  ['a recent event on a lesser theme', 'en', 'In 1998 a bridge was widened in Alder.'],
  ['a late "ellas"', 'es', 'Todavía hoy se conservan en Alder restos de ellas junto al castillo.'],
  ['a former district', 'ja', 'かつては霧山郡に属していた。'],
  ['the lead-in to a lost quotation', 'en', 'Alder was first mentioned thus:.'],
  ['a municipal seat', 'en', 'Alder has its seat on a scenic island.'],
  ['a hatnote', 'en', 'This article is about the medieval town.'],
  ['an unfinished sentence', 'en', 'The famous sights of Alder are:'],
  ['a sentence with a hole', 'en', 'Alder Castle is located at .'],
  ['a slight remark that is not about the town', 'en', 'The river is shallow.'],
])('%s is not told (%s)', (_, language, sentence) => {
  expect(worthTelling(sentence, language)).toEqual([]);
});

test.each<[string, Language, string]>([
  ['a fire of long ago', 'en', 'A great fire destroyed the town in 1666.'],
  ['"of this town"', 'fr', 'Le nougat de cette ville est célèbre.'],
  ['a dated church but no town', 'en', 'The church was built in 1210.'],
  ['a name that starts like "and"', 'ko', '그리스 시대의 유적으로 유명하다.'],
  ['a colon after a verb', 'en', 'Alder has one sight: a castle.'],
  [
    'an unlisted verb',
    'nl',
    'In de 13e eeuw bouwden monniken uit het verre zuiden een klooster op de hoge oever bij Alder.',
  ],
  ['simplified Chinese', 'zh', '当地以灯笼闻名。'],
  ['traditional Chinese', 'zh', '當地以燈籠聞名。'],
])('a sentence with %s is told (%s)', (_, language, sentence) => {
  expect(worthTelling(sentence, language)).toEqual([sentence]);
});

test.each<[string, Language, string, string]>([
  ['an opening "Moreover"', 'en', 'Moreover, the town has a castle.', 'The town has a castle.'],
  ['a "however"', 'de', 'Alder besitzt jedoch eine Burg.', 'Alder besitzt eine Burg.'],
  ['a starred grade', 'en', 'Alder has a Grade II* listed church.', 'Alder has a listed church.'],
  [
    'a run of figures',
    'zh',
    '村莊始建於1798年，面積0.7平方公里，2001年人口1,241。',
    '村莊始建於1798年。',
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

  test('gets the name of the town after sentences about the town', () => {
    expect(worthTelling(`Alder is a town. The population was 900. ${founded}`)).toEqual([
      'Alder was founded in 1850.',
    ]);
  });

  test.each([
    'The town has a church.',
    'The town has a school.',
    'Alder is known for its abbey.',
    'Alder hosts a festival.',
    "Alder's choir meets weekly.",
  ])('is not told after "%s"', (other) => {
    expect(worthTelling(`Alder is a town. ${other} ${founded}`).join(' ')).not.toContain('1850');
  });

  test('is not told under a heading that names something else', () => {
    expect(worthTelling(`== Sights ==\n=== Old Mint ===\n${founded}`)).toEqual([]);
  });
});

test.each<[Language, string, string]>([
  ['de', 'Sie wurde 1850 gegründet.', 'Alder wurde 1850 gegründet.'],
  ['fr', 'Cette ville est célèbre pour son nougat.', 'Alder est célèbre pour son nougat.'],
  ['nl', 'Dit dorp werd in 1850 gesticht.', 'Alder werd in 1850 gesticht.'],
])('a "She" or "This town" becomes the name of the town (%s)', (language, sentence, told) => {
  expect(worthTelling(sentence, language)).toEqual([told]);
});

test('the "It" of "It is said that" does not become the town', () => {
  const sentence = 'It is said that a king slept in a barn.';

  expect(worthTelling(sentence)).toEqual([sentence]);
});

test('an event from the middle of a paragraph is not told without the town', () => {
  expect(worthTelling('Alder is a town.\nTwo dukes fell out. The king fled in 1204.')).toEqual([]);
});

test('the castle on a coat of arms is not a sight', () => {
  const body = 'Das Wappen ist rot. Die Burg steht für die Ritter von Alder.';

  expect(worthTelling(body, 'de')).toEqual([]);
});

describe('"The village was founded in 1350."', () => {
  const founded = 'The village was founded in 1350.';

  test('is not told under the name of another village', () => {
    expect(worthTelling(`== History ==\n=== Birchley ===\n${founded}`)).toEqual([]);
  });

  test.each(['Middle Ages', 'The first farms', '1300–1500'])('is told under "%s"', (heading) => {
    expect(worthTelling(`== History ==\n=== ${heading} ===\n${founded}`)).toEqual([founded]);
  });
});

test('the line below the name of a Japanese temple is not taken for the town', () => {
  expect(worthTelling('== 名所 ==\n霧山寺\n室町時代に創建された。', 'ja')).toEqual([]);
});

test('an invisible mark after a footnote does not join two sentences', () => {
  const body = 'Alder fue fundado en 1850.[1]\u200b Tiene 90 habitantes.';

  expect(worthTelling(body, 'es')).toEqual(['Alder fue fundado en 1850.']);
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

test('a short section of a very long article is read to its end', () => {
  const padding = 'Nothing much is said here.\n'.repeat(4000);

  expect(worthTelling(`== History ==\n${padding}== Sights ==\nAlder has a castle.`)).toEqual([
    'Alder has a castle.',
  ]);
});

test('the last section of a very long article is still read', () => {
  const padding = 'Nothing much is said here.\n'.repeat(2000);
  const body = `== History ==\n${padding}== Sights ==\nAlder has a castle.\n${padding}`;

  expect(worthTelling(body)).toEqual(['Alder has a castle.']);
});
