import { appleMapsUrl, themedSearch } from '../../src/magazine/links';
import { scriptedGeocoder, town } from '../fakeGeocoder';
import { hunawihr, ribeauville, viennaVirginia } from '../support/places';
import { richSummary, startWithPages } from '../support/wiki';

const page = (title, at, extras) => ({
  title,
  at,
  summary: richSummary(title.replace(/[,(].*/, ''), 'cheese'),
  ...extras,
});
const nudged = ({ lat, lon }, km) => ({ lat: lat + km / 111, lon });

const GERMAN =
  'Rappoltsweiler ist eine kleine Stadt am Fuß der Vogesen. Die Stadt ist bekannt für ihre drei Burgen und ihren Wein.';
const JAPANESE =
  'リボヴィレは、フランス東部の山のふもとにある町である。リボヴィレは三つの古い城と名産のワインで知られる。';

test('Vienna, Virginia is not taken for the capital of Austria', async () => {
  const pages = [
    page('Vienna', { lat: 48.2, lon: 16.37 }),
    page('Vienna, Virginia', viennaVirginia),
  ];

  const drive = await startWithPages(viennaVirginia, pages);

  expect(drive.latest.article.title).toBe('Vienna, Virginia');
});

test('the template is better than a far namesake', async () => {
  const drive = await startWithPages(viennaVirginia, [page('Vienna', nudged(viennaVirginia, 20))]);

  expect(drive.latest.source).toBe('template');
});

test("the town's article is found behind a statue and a shooting", async () => {
  const nearer = [
    'Statue of Ribeauvillé',
    '2019 Ribeauvillé shooting',
    'Ribeauvillé station',
    'Canton of Ribeauvillé',
  ];
  const pages = [
    ...nearer.map((title) => page(title, ribeauville)),
    page('Ribeauvillé', nudged(ribeauville, 1)),
  ];

  const drive = await startWithPages(ribeauville, pages);

  expect(drive.latest.article.title).toBe('Ribeauvillé');
});

test.each([
  ['a river of the same name', page('Ribeauvillé (river)', ribeauville, { type: 'river' })],
  ['a disambiguation page', page('Ribeauvillé', ribeauville, { isDisambiguation: true })],
  [
    'an article with under 80 characters to tell',
    page('Ribeauvillé', ribeauville, { summary: 'Ribeauvillé is a town.' }),
  ],
])('the template is better than %s', async (_, onlyPage) => {
  const drive = await startWithPages(ribeauville, [onlyPage]);

  expect(drive.latest.source).toBe('template');
});

test('a search by name finds an article that the geosearch does not reach', async () => {
  const geocoder = scriptedGeocoder(town('Grand Vignoble'));

  const drive = await startWithPages(hunawihr, [page('Grand Vignoble', nudged(hunawihr, 18))], {
    geocoder,
  });

  expect(drive.latest.article.title).toBe('Grand Vignoble');
});

test('search operators in a name stay text', async () => {
  const geocoder = scriptedGeocoder(town('Ville OR "x" -y insource:/z/'));

  const drive = await startWithPages(hunawihr, [], { geocoder });

  expect(drive.requests.at(-1).url.searchParams.get('gsrsearch')).toMatch(
    /^ville or x y insource z nearcoord:/,
  );
});

describe.each(['Biel/Bienne', "'s-Hertogenbosch", "St. Mary's", 'Gronau (Westf.)'])(
  'in %s',
  (name) => {
    let story;

    beforeAll(async () => {
      const pages = [{ title: name, at: hunawihr, summary: richSummary('Bienne', 'watches') }];
      story = (await startWithPages(hunawihr, pages, { geocoder: scriptedGeocoder(town(name)) }))
        .latest;
    });

    test('the article is found and linked', () => {
      const [, , title, ...rest] = new URL(story.links[0].url).pathname.split('/');

      expect([decodeURIComponent(title), ...rest]).toEqual([name.replaceAll(' ', '_')]);
    });

    test('the map link on Android carries the name', () => {
      const [, label] = /^geo:0,0\?q=48\.1805,7\.3115\(([^()]+)\)$/.exec(story.links[1].url);

      expect(decodeURIComponent(label)).toBe(name);
    });

    test('the map link on iOS carries the name', () => {
      const { searchParams } = new URL(appleMapsUrl(story.links[1]));

      expect(Object.fromEntries(searchParams)).toEqual({ ll: '48.1805,7.3115', q: name });
    });

    test('a themed search carries the name', () => {
      expect(new URL(themedSearch('Food', story.visit).url).searchParams.get('q')).toBe(
        `Food ${name}`,
      );
    });
  },
);

describe('a guide in another language', () => {
  test.each([
    ['de', 'Rappoltsweiler', GERMAN],
    ['ja', 'リボヴィレ', JAPANESE],
  ])('finds its own article in %s through the English one', async (language, title, summary) => {
    const pages = [
      page('Ribeauvillé', ribeauville, { titles: { [language]: title } }),
      { language, title, summary },
    ];

    const drive = await startWithPages(ribeauville, pages, { settings: { language } });

    expect(drive.latest.article).toMatchObject({ language, title });
  });

  test('has an English voice read an English article, on Replay too', async () => {
    const drive = await startWithPages(ribeauville, [page('Ribeauvillé', ribeauville)], {
      settings: { language: 'de' },
    });

    await drive.tap('replay');

    const openings = drive.spoken.filter(({ sentence }) =>
      sentence.includes("you're in Ribeauvillé"),
    );
    expect(openings).toMatchObject([{ languageTag: 'en' }, { languageTag: 'en' }]);
  });

  test('finds an English title that differs from the local name', async () => {
    const pages = [
      page('Ribeauvillé', ribeauville, { language: 'fr', titles: { en: 'Ribble' } }),
      page('Ribble'),
    ];

    const drive = await startWithPages(ribeauville, pages);

    expect(drive.latest.article).toMatchObject({ language: 'en', title: 'Ribble' });
  });

  test.each([
    ['zh-Hant-TW', 'zh-tw'],
    ['zh-Hans-CN', 'zh-cn'],
  ])('on a phone set to %s asks for Chinese as %s', async (tag, variant) => {
    const pages = [
      page('Ribeauvillé', ribeauville, { titles: { zh: '里博维莱' } }),
      { language: 'zh', title: '里博维莱', summary: '里博维莱是一个市镇。' },
    ];

    const drive = await startWithPages(ribeauville, pages, { languageTags: () => [tag] });

    const [summary, body] = drive.requests.filter(({ url }) => url.hostname.startsWith('zh.'));
    expect(summary.init.headers['Accept-Language']).toBe(variant);
    expect(body.url.searchParams.get('variant')).toBe(variant);
  });
});

test('a name in kana that matches nothing gives way to the article of the place close by', async () => {
  const options = {
    settings: { language: 'ja' },
    geocoder: scriptedGeocoder(town('ユナヴィール')),
  };

  const drive = await startWithPages(hunawihr, [page('Hunawihr', hunawihr)], options);

  expect(drive.latest).toMatchObject({
    source: 'wikipedia',
    text: expect.stringContaining("you're near Hunawihr"),
  });
});

test("a Japanese guide abroad opens with its article's name for the town", async () => {
  const title = 'リボヴィレ';
  const pages = [
    page('Ribeauvillé', ribeauville, { titles: { ja: title } }),
    { language: 'ja', title, summary: JAPANESE },
  ];

  const drive = await startWithPages(ribeauville, pages, { settings: { language: 'ja' } });

  expect(drive.latest.text).toContain('ここはリボヴィレです。');
});

describe('twin towns', () => {
  test('across a national border are told apart by their country', async () => {
    const geocoder = scriptedGeocoder(town('Nogales', 'MX'));

    const drive = await startWithPages({ lat: 31.328, lon: -110.943 }, [], { geocoder });

    expect(drive.latest.visit.region).toBe('Sonora');
  });

  test('that are about as near get neither a region nor an article', async () => {
    const pages = [
      page('Kansas City, Kansas', { lat: 39.114, lon: -94.627 }, { type: 'city' }),
      page('Kansas City, Missouri', { lat: 39.1, lon: -94.578 }, { type: 'city' }),
    ];
    const geocoder = scriptedGeocoder(town('Kansas City', 'US'));

    const drive = await startWithPages({ lat: 39.19, lon: -94.6 }, pages, { geocoder });

    expect(drive.latest).toMatchObject({ source: 'template', visit: { region: null } });
  });
});
