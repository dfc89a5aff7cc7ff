import { articleStory, isSummaryThin, type ArticleText, type StoryWish } from './articleStory';

const whatItIs = 'Alder is a town in Kent, England.';
const census = 'The population was 4,100 at the 2021 census.';
const founding = 'Alder was founded by Flemish weavers in the 12th century.';
const food = 'Alder has a cheese festival beside its lighthouse each May.';
const drama = 'Pirates besieged the town from the cliffs for a winter.';
const oddity = 'Alder has the nickname Goosetown, after a very curious lawsuit.';
const castle = 'Alder has a moated castle with a small museum of toys.';
const siege = 'Pirates burned the harbour of Alder in the 14th century.';
const name = 'Alder is named after a tree that once shaded its well.';
const itsName = 'Its name means a wet wood in the speech of the marsh folk.';
const location = 'Alder lies a good half hour by bicycle from the edge of Dover.';
const body = [
  whatItIs,
  census,
  '== History ==',
  founding,
  drama,
  '== Culture ==',
  food,
  oddity,
].join('\n');

const firstVisit: StoryWish = { taste: 'companion', maxWords: 75, alreadyTold: [] };

function alder(text: Partial<ArticleText> = {}): ArticleText {
  return {
    language: 'en',
    title: 'Alder, Kent',
    summary: `${whatItIs} ${census}`,
    body: null,
    ...text,
  };
}

function factsOf(text: Partial<ArticleText>, wish: Partial<StoryWish> = {}) {
  return articleStory(alder(text), { ...firstVisit, ...wish })?.facts ?? null;
}

describe('a first visit', () => {
  test('says what the place is, then three facts in the order of the article', () => {
    expect(factsOf({ body })).toEqual([whatItIs, founding, drama, food]);
  });

  test.each([
    ['companion', food],
    ['storyteller', drama],
    ['wit', oddity],
  ] as const)(
    'with time for two facts, the %s adds its own kind to the founding',
    (taste, fact) => {
      expect(factsOf({ body }, { taste, maxWords: 30 })).toEqual([whatItIs, founding, fact]);
    },
  );

  test.each([
    ['historian', founding],
    ['companion', castle],
    ['storyteller', siege],
    ['wit', name],
  ] as const)(
    'with time for one fact, the %s picks its own among history and sights',
    (taste, fact) => {
      const text = { body: [founding, castle, siege, name].join('\n') };

      expect(factsOf(text, { taste, maxWords: 20 })).toEqual([whatItIs, fact]);
    },
  );

  test('has room for a slight fact only when it suits the persona', () => {
    const landscape = 'Alder lies on a river.';
    const text = { body: ['== History ==', founding, food, oddity, landscape].join('\n') };

    expect(factsOf(text, { taste: 'storyteller' })).toContain(landscape);
    expect(factsOf(text, { taste: 'historian' })).not.toContain(landscape);
  });

  test('tells of the founding before a third sight', () => {
    const sights =
      'Alder has a moated castle.\nAlder has a wooden church.\nAlder has a toy museum.';

    expect(factsOf({ body: `${sights}\nAlder was founded in 1850.` })).toContain(
      'Alder was founded in 1850.',
    );
  });

  test('tells a fact once when the body repeats it with brackets', () => {
    const again = founding.replace('weavers', 'weavers (wevers)');

    expect(factsOf({ summary: `${whatItIs} ${founding}`, body: `${whatItIs} ${again}` })).toEqual([
      whatItIs,
      founding,
    ]);
  });

  test('puts an "Its" straight after what the place is', () => {
    const body = `== Sights ==\n${castle}\n== History ==\n${itsName}`;

    expect(factsOf({ body })).toEqual([whatItIs, itsName, castle]);
  });

  test('has room for only one "Its"', () => {
    const summary = `${whatItIs} ${itsName} Its founding is credited to a ferryman and his wife.`;

    expect(factsOf({ summary })).toHaveLength(2);
  });

  test('adds where the town lies to a story that would be too short', () => {
    const sentences = [whatItIs, location, 'Alder was founded in 1850.'];

    expect(factsOf({ summary: sentences.join(' ') })).toEqual(sentences);
  });

  test('does not add where the town lies to a story that is long enough', () => {
    expect(factsOf({ summary: `${whatItIs} ${location} ${founding}` })).toEqual([
      whatItIs,
      founding,
    ]);
  });

  test('is not made of where the town lies alone', () => {
    expect(factsOf({ summary: `${whatItIs} ${location}` })).toBeNull();
  });

  test('looks past a hatnote for what the place is', () => {
    const summary = `This article is about the town.\n${whatItIs} ${founding}`;

    expect(factsOf({ summary })).toEqual([whatItIs, founding]);
  });

  test('is only what the place is, when that takes 80 characters', () => {
    const summary =
      'Alder is a commune in the Haut-Rhin department in Grand Est in north-eastern France.';

    expect(factsOf({ summary })).toEqual([summary]);
  });

  test.each([
    ['a short definition and a census', `${whatItIs} ${census}`],
    ['a list of namesakes', `Alder may refer to:\n${whatItIs}\n${founding}`],
    ['nothing', ''],
  ])('has no story when the article holds %s', (_, summary) => {
    expect(factsOf({ summary })).toBeNull();
  });

  test.each(['Biel/Bienne', "'s-Hertogenbosch", "St. Mary's"])(
    'keeps the name %s whole',
    (title) => {
      const facts = [whatItIs, founding].map((sentence) => sentence.replace('Alder', title));

      expect(factsOf({ title, summary: facts.join(' ') })).toEqual(facts);
    },
  );
});

describe('a return visit', () => {
  test('leaves out what the place is, and goes on to what is untold, however short', () => {
    expect(factsOf({ body }, { alreadyTold: [whatItIs, founding, drama, food] })).toEqual([oddity]);
  });

  test('has no story once everything is told', () => {
    expect(
      factsOf({ body }, { alreadyTold: [whatItIs, founding, drama, food, oddity] }),
    ).toBeNull();
  });

  test('does not tell the same event in other words', () => {
    const retold = 'Settlers from Ohio founded the town beside a ford in 1850.';

    expect(factsOf({ body: retold }, { alreadyTold: ['Alder was founded in 1850.'] })).toBeNull();
  });

  test('has no story when only a slight fact is left', () => {
    expect(factsOf({ body: 'Alder lies on a river.' }, { alreadyTold: [whatItIs] })).toBeNull();
  });
});

describe('a summary', () => {
  const rich = alder({ summary: `${whatItIs} ${founding} ${food}` });

  test('with two good facts is not thin', () => {
    expect(isSummaryThin(rich, firstVisit)).toBe(false);
  });

  test('with two good facts is not thin when there is time for only one', () => {
    expect(isSummaryThin(rich, { ...firstVisit, maxWords: 20 })).toBe(false);
  });

  test('with one good fact is thin', () => {
    expect(isSummaryThin(alder({ summary: `${whatItIs} ${census} ${food}` }), firstVisit)).toBe(
      true,
    );
  });

  test('with two good facts but no history or sights is thin', () => {
    const summary = `${whatItIs} ${food} ${oddity}`;

    expect(isSummaryThin(alder({ summary }), firstVisit)).toBe(true);
  });

  test('becomes thin once its facts are told', () => {
    expect(isSummaryThin(rich, { ...firstVisit, alreadyTold: [founding] })).toBe(true);
  });
});

test.each(['(', ')', '( ', '.', ' ', '=', '1', '1,', 'A. ', '\n', '「'])(
  'a megabyte of %j is read to the end and gives no story',
  (piece) => {
    const text = ''.padEnd(1_000_000, piece);

    expect(factsOf({ summary: text, body: text })).toBeNull();
  },
);
