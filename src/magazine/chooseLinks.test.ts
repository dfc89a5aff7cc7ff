import { chooseLinks } from './chooseLinks';

const chosen = (...hrefs) =>
  chooseLinks(hrefs.map((href) => ({ href, text: 'A site' }))).map(({ url }) => url);

test.each([
  'http://barr.example/',
  'javascript:alert(1)',
  'https://m.facebook.com/barr',
  'https://web.archive.org/web/2010/https://barr.example/',
  'https://catalogue.bnf.fr/ark:/1',
  'https://commons.wikimedia.org/wiki/Barr',
])('%s is dropped', (href) => {
  expect(chosen(href)).toEqual([]);
});

test('a link with no scheme is read as https', () => {
  expect(chosen('//barr.example/')).toEqual(['https://barr.example/']);
});

test('a site is linked once, whatever its subdomain', () => {
  expect(chosen('https://barr.example/a', 'https://www.barr.example/b')).toEqual([
    'https://barr.example/a',
  ]);
});

test('two sites under one public suffix are both kept', () => {
  expect(chosen('https://castle.co.uk/', 'https://market.co.uk/')).toHaveLength(2);
});

test('a link with only a number for a title shows its domain', () => {
  expect(chooseLinks([{ href: 'https://www.barr.example/', text: '[1]' }])[0].title).toBe(
    'barr.example',
  );
});
