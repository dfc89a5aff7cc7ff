import { isLanguage, type Language } from '../../src/languages/language';
import { distanceKm, type Point } from '../../src/places/geo';
import { sleep, type Clock } from '../../src/time/clock';
import type { PageLink } from '../../src/wikipedia/externalLinks';
import type { Spot } from '../../src/wikipedia/replies';
import type { Fetch } from '../../src/wikipedia/WikipediaHttp';

export interface WikiArticle {
  summary: string;
  /** What follows the summary, with `== Heading ==` lines. */
  sections?: string;
  titles?: Partial<Record<string, string>>;
  links?: { heading: string; items: PageLink[] };
  isDisambiguation?: boolean;
}

/** The content behind the stand-in. */
export interface Wiki {
  spotsNear(language: Language, point: Point, radiusKm: number): Spot[];
  article(language: Language, title: string): WikiArticle | undefined;
}

interface Question {
  wiki: Wiki;
  language: Language;
  param: (name: string) => string;
}

const REQUEST_MS = 700;
const MAX_INTRODUCTIONS = 20;

/**
 * Stands in at `fetch`, so that the real client runs. The replies are constructed from the API's
 * documented shapes, not recorded.
 */
export function fakeWikipedia(wiki: Wiki, clock: Clock): Fetch {
  return async (address) => {
    await sleep(clock, REQUEST_MS);
    const url = new URL(address);
    const language = url.hostname.replace('.wikipedia.org', '');
    if (!isLanguage(language)) throw new TypeError(`No such host: ${url.hostname}`);

    const [, summaryTitle] = url.pathname.split('/page/summary/');
    const question = { wiki, language, param: (name: string) => url.searchParams.get(name) ?? '' };
    const reply = summaryTitle ? summary(question, summaryTitle) : action(question);
    return new Response(JSON.stringify(reply ?? { status: 404 }), { status: reply ? 200 : 404 });
  };
}

function summary({ wiki, language }: Question, path: string) {
  const title = decodeURIComponent(path.replace(/\/.*/, '')).replaceAll('_', ' ');
  const article = wiki.article(language, title);
  const type = article?.isDisambiguation ? 'disambiguation' : 'standard';
  return article && { type, title, extract: article.summary };
}

function action(question: Question) {
  const { param } = question;
  if (param('action') === 'parse') return parse(question);
  if (param('list') === 'geosearch') return geosearch(question);
  const pages = param('generator') === 'search' ? search(question) : pagesByTitle(question);
  return pages.length > 0 ? { batchcomplete: true, query: { pages } } : { batchcomplete: true };
}

function spotsWithin({ wiki, language }: Question, [radiusKm = 0, lat = 0, lon = 0]: number[]) {
  return wiki
    .spotsNear(language, { lat, lon }, radiusKm)
    .map((spot) => ({ ...spot, dist: distanceKm(spot, { lat, lon }) * 1000 }))
    .filter(({ dist }) => dist <= radiusKm * 1000)
    .sort((a, b) => a.dist - b.dist);
}

function geosearch(question: Question) {
  const { param } = question;
  const circle = [Number(param('gsradius')) / 1000, ...param('gscoord').split('|').map(Number)];
  return { query: { geosearch: spotsWithin(question, circle).slice(0, Number(param('gslimit'))) } };
}

function search(question: Question) {
  const [words = '', circle = ''] = question.param('gsrsearch').split(' nearcoord:');
  return spotsWithin(question, circle.split(',').map(parseFloat))
    .filter(({ title }) => words.split(' ').every((word) => title.toLowerCase().includes(word)))
    .slice(0, Number(question.param('gsrlimit')))
    .map(({ title, lat, lon, type }) => ({ title, coordinates: [{ lat, lon, type }] }));
}

function pagesByTitle({ wiki, language, param }: Question) {
  const maxExtracts = param('exintro') ? MAX_INTRODUCTIONS : 1;
  const titles = param('titles').split('|');
  return titles.map((title, index) => {
    const article = wiki.article(language, title);
    if (!article) return { title, missing: true };
    const parts = param('exintro') ? [article.summary] : [article.summary, article.sections];
    const linkedTitle = param('lllang') !== language && article.titles?.[param('lllang')];
    return {
      title,
      ...(index < maxExtracts && { extract: parts.join('\n\n\n') }),
      ...(linkedTitle && { langlinks: [{ lang: param('lllang'), title: linkedTitle }] }),
      ...(article.isDisambiguation && { pageprops: { disambiguation: '' } }),
    };
  });
}

function parse({ wiki, language, param }: Question) {
  const article = wiki.article(language, param('page'));
  if (!article) return { error: { code: 'missingtitle' } };
  const { links } = article;
  if (param('prop') === 'tocdata') {
    return { parse: { tocdata: { sections: links ? [{ line: links.heading, index: '3' }] : [] } } };
  }
  const anchors = links?.items.map(
    ({ href, text }) => `<a class="external" href="${href}">${text}</a>`,
  );
  return { parse: { text: anchors?.join('\n') } };
}
