import { geosearchReply, pagesReply, summaryReply } from './replies';

// These replies are constructed in the API's shapes, not recorded.

const titlesIn = (reply) => pagesReply.parse(reply).map(({ title }) => title);

test.each([
  ['a list', [{ title: 'Barr' }]],
  ['an object, as in format version 1', { 7: { title: 'Barr' } }],
])('pages are read from %s', (_, pages) => {
  expect(titlesIn({ query: { pages } })).toEqual(['Barr']);
});

test.each([
  [{ missing: '' }],
  [{ missing: true }],
  [{ invalid: '' }],
  [{ pageprops: { disambiguation: '' } }],
])('a page flagged %j is no article', (flag) => {
  expect(titlesIn({ query: { pages: [{ title: 'Barr', ...flag }] } })).toEqual([]);
});

test('a search with no query key found nothing', () => {
  expect(titlesIn({ batchcomplete: true })).toEqual([]);
});

test.each(['title', '*'])('a language link is read from its %s key', (key) => {
  const [page] = pagesReply.parse({
    query: { pages: [{ title: 'Barr', langlinks: [{ lang: 'ja', [key]: 'バール' }] }] },
  });

  expect(page.langlinks).toEqual([{ lang: 'ja', title: 'バール' }]);
});

test.each([
  [{ batchcomplete: true, error: { code: 'x' } }],
  [{ errors: [{ code: 'x' }] }],
  [{}],
  [null],
  [[]],
])('%j is a failure, not a miss to remember', (reply) => {
  expect([pagesReply, geosearchReply].map((shape) => shape.safeParse(reply).success)).toEqual([
    false,
    false,
  ]);
});

test.each(['disambiguation', 'mainpage', 'no-extract'])(
  'a summary of type %s is no article',
  (type) => {
    expect(summaryReply.parse({ type, title: 'Barr', extract: 'Barr may refer to:' })).toBeNull();
  },
);
