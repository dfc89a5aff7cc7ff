import { getDomain } from 'tldts';
import type { Language } from '../languages/language';
import type { LinkItem, PlaceVisit } from '../narration/narration';
import type { Point } from '../places/geo';
import { titleInPath, wikiOrigin } from '../wikipedia/urls';

export const THEMES = ['heritage', 'food', 'views', 'nature', 'markets', 'museums'] as const;

export const TEXT_LICENCE: LinkItem = {
  kind: 'web',
  title: 'CC BY-SA 4.0',
  url: 'https://creativecommons.org/licenses/by-sa/4.0/',
};

export const PLACES_LICENCE: LinkItem = {
  kind: 'web',
  title: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

/** The registrable domain, by which two blogs on one host are two sites. */
export function domainOf(url: string): string | undefined {
  return getDomain(url, { allowPrivateDomains: true }) ?? undefined;
}

export function articleLink({ title, language }: { title: string; language: Language }): LinkItem {
  return { kind: 'wikipedia', title, url: `${wikiOrigin(language)}/wiki/${titleInPath(title)}` };
}

/** A `geo:` link. Brackets enclose its label, so those in a name are escaped. */
export function mapLink(name: string, { lat, lon }: Point): LinkItem {
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return {
    kind: 'map',
    title: name,
    url: `geo:0,0?q=${lat.toFixed(4)},${lon.toFixed(4)}(${label})`,
  };
}

/** The same map link for iOS, which does not open `geo:` links in Maps. */
export function appleMapsUrl({ url, title }: LinkItem): string {
  const coordinates = url.slice(url.indexOf('=') + 1, url.indexOf('('));
  return `https://maps.apple.com/?ll=${coordinates}&q=${encodeURIComponent(title)}`;
}

export function themedSearch(theme: string, { placeName }: PlaceVisit): LinkItem {
  const title = `${theme} ${placeName}`;
  return { kind: 'web', title, url: `https://duckduckgo.com/?q=${encodeURIComponent(title)}` };
}
