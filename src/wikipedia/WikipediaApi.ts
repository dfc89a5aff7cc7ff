import type { Language } from '../languages/language';
import type { PhoneLocale } from '../languages/PhoneLocale';
import { EXTERNAL_LINKS_HEADING, linksIn, type PageLink } from './externalLinks';
import {
  geosearchReply,
  htmlReply,
  pagesReply,
  sectionsReply,
  summaryReply,
  type Page,
  type Spot,
} from './replies';
import { TILE_RADIUS_KM, type Tile } from './tiles';
import { titleInPath, wikiOrigin } from './urls';
import type { Budget, WikipediaHttp } from './WikipediaHttp';

/** The most introductions that Wikipedia gives in one reply. */
export const MAX_BATCH = 20;
// From a tile's centre to the centre of a large city that reaches into it.
const SEARCH_RADIUS_KM = 35;

type Params = Record<string, string>;

/** The questions that we put to Wikipedia. The only coordinates that it takes are a tile's. */
export class WikipediaApi {
  constructor(
    private readonly http: WikipediaHttp,
    private readonly locale: PhoneLocale,
  ) {}

  async spotsIn(wiki: Language, { lat, lon }: Tile, budget: Budget): Promise<Spot[]> {
    const reply = await this.action(wiki, budget, {
      action: 'query',
      list: 'geosearch',
      gscoord: `${lat}|${lon}`,
      gsradius: String(TILE_RADIUS_KM * 1000),
      gslimit: '500',
      // By distance, a city's statues and streets would crowd out the towns round it.
      gssort: 'relevance',
      gsprop: 'type',
    });
    return geosearchReply.parse(reply);
  }

  async search(wiki: Language, name: string, { lat, lon }: Tile, budget: Budget): Promise<Spot[]> {
    // Punctuation and capitals (AND, OR) are search operators.
    const words = name
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N}']+/gu, ' ')
      .trim();
    const pages = await this.pages(wiki, budget, {
      generator: 'search',
      gsrsearch: `${words} nearcoord:${SEARCH_RADIUS_KM}km,${lat},${lon}`,
      gsrlimit: '10',
      prop: 'coordinates|pageprops',
      ppprop: 'disambiguation',
      coprop: 'type',
      colimit: 'max',
    });
    return pages.flatMap(({ title, coordinates }) => coordinates.map((at) => ({ title, ...at })));
  }

  async summary(wiki: Language, title: string, budget: Budget) {
    const url = `${wikiOrigin(wiki)}/api/rest_v1/page/summary/${titleInPath(title)}`;
    return summaryReply.parse(await this.http.get(url, this.variantOf(wiki), budget));
  }

  /** Each page's opening paragraphs, and its title in `linkedWiki`. */
  introductions(wiki: Language, titles: string[], linkedWiki: Language, budget: Budget) {
    return this.pages(wiki, budget, {
      titles: titles.join('|'),
      prop: 'extracts|langlinks|pageprops',
      ppprop: 'disambiguation',
      explaintext: '1',
      exintro: '1',
      exlimit: 'max',
      lllang: linkedWiki,
      lllimit: 'max',
    });
  }

  async body(wiki: Language, title: string, budget: Budget): Promise<string> {
    const params = { titles: title, redirects: '1', prop: 'extracts', explaintext: '1' };
    const [page] = await this.pages(wiki, budget, params);
    return page?.extract ?? '';
  }

  /** Only that section's links: the whole page's would be mostly citations. */
  async externalLinks(wiki: Language, title: string, budget: Budget): Promise<PageLink[]> {
    const parse = (params: Params) =>
      this.action(wiki, budget, { action: 'parse', page: title, redirects: '1', ...params });
    const sections = sectionsReply.parse(await parse({ prop: 'tocdata' }));
    const section = sections.find(({ line }) => EXTERNAL_LINKS_HEADING[wiki].test(line));
    if (!section) return [];
    return linksIn(htmlReply.parse(await parse({ prop: 'text', section: section.index })));
  }

  /** The Chinese Wikipedia is stored in mixed scripts, and converts to the one asked for. */
  variantOf(wiki: Language): string {
    if (wiki !== 'zh') return wiki;
    return this.locale.written(wiki) === 'zh-Hant' ? 'zh-tw' : 'zh-cn';
  }

  private async pages(wiki: Language, budget: Budget, params: Params): Promise<Page[]> {
    return pagesReply.parse(await this.action(wiki, budget, { action: 'query', ...params }));
  }

  private action(wiki: Language, budget: Budget, params: Params): Promise<unknown> {
    const variant = this.variantOf(wiki);
    const query = new URLSearchParams({ ...params, format: 'json', formatversion: '2' });
    if (variant !== wiki) query.set('variant', variant);
    return this.http.get(`${wikiOrigin(wiki)}/w/api.php?${query}`, variant, budget);
  }
}
