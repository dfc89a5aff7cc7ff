import type { Language } from '../../src/languages/language';
import { placeName, type Place } from '../../src/places/place';
import { joinSentences } from '../../src/story/sentences';
import type { WikiArticle } from '../standIns/fakeWikipedia';
import { SAMPLE_TEXTS } from './sampleTexts';

// As on Wikipedia, few but the cities have a summary that is a story in itself.
const RICH_SUMMARY_POPULATION = 100_000;

// A real article spells a foreign name in its own script. A sample cannot, so it says "sample".
const NAME_ABROAD: Partial<Record<Language, string>> = { ja: 'サンプル', zh: '示例镇', ko: '샘플' };

const SAMPLE_LINKS = [
  { href: 'https://town-hall.example/', text: 'Town hall (sample link)' },
  { href: 'https://www.town-hall.example/council', text: 'Council (the same site again)' },
  { href: 'https://tourist-office.example/', text: 'Tourist office (sample link)' },
  { href: 'http://old-postcards.example/', text: 'Old postcards (not secure)' },
  { href: 'https://www.facebook.com/', text: 'Social media' },
  { href: 'https://web.archive.org/', text: 'An archive' },
];

/** An invented article of the usual shape: a thin summary, and the story further down. */
export function sampleArticle(place: Place, language: Language): WikiArticle {
  const name = placeName(place, language);
  const text = SAMPLE_TEXTS[language](
    /\p{sc=Latin}/u.test(name) ? (NAME_ABROAD[language] ?? name) : name,
  );
  const [history, sights, links] = text.headings;
  const isRich = place.population >= RICH_SUMMARY_POPULATION;
  const highlights = isRich ? [...text.history.slice(0, 2), ...text.sights.slice(0, 1)] : [];
  const section = (heading: string, sentences: string[]) =>
    `== ${heading} ==\n${joinSentences(sentences, language)}`;
  return {
    summary: joinSentences([text.summary, ...highlights], language),
    sections: [section(history, text.history), section(sights, text.sights)].join('\n\n\n'),
    links: { heading: links, items: SAMPLE_LINKS },
  };
}
