import { linksIn } from './externalLinks';

const anchor = (href, text) => `<a rel="nofollow" class="external text" href="${href}">${text}</a>`;

test('a link has its address and its words, as plain text', () => {
  expect(
    linksIn(anchor('https://barr.example/?a=1&amp;b=2', ' Wine &amp;\n <i>walks</i>')),
  ).toEqual([{ href: 'https://barr.example/?a=1&b=2', text: 'Wine & walks' }]);
});

test('links within Wikipedia are left out', () => {
  expect(linksIn('<a href="/wiki/Alsace">Alsace</a>')).toEqual([]);
});

test('links in the boxes at the foot of an article are left out', () => {
  expect(
    linksIn(
      `<div class="navbox authority-control">${anchor('https://library.example/', 'Library')}</div>`,
    ),
  ).toEqual([]);
});
