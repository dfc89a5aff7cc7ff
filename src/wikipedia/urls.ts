import type { Language } from '../languages/language';

export function wikiOrigin(wiki: Language): string {
  return `https://${wiki}.wikipedia.org`;
}

/** Escapes the slash of "Biel/Bienne" too, which would otherwise split the path. */
export function titleInPath(title: string): string {
  return encodeURIComponent(title.replaceAll(' ', '_'));
}
