import { DomUtils, parseDocument } from 'htmlparser2';
import type { Language } from '../languages/language';

export interface PageLink {
  href: string;
  text: string;
}

export const EXTERNAL_LINKS_HEADING: Record<Language, RegExp> = {
  en: /external links?/i,
  de: /weblinks?/i,
  fr: /liens? externes?/i,
  es: /enlaces? externos?/i,
  it: /collegamenti esterni/i,
  ja: /外部リンク/,
  zh: /外部[链鏈连連][接结結]/,
  ko: /외부 ?링크/,
  pt: /liga(ções|ção) externas?|links externos/i,
  nl: /externe links?/i,
};

// The last section of an article also holds its navigation boxes, catalogue numbers and footnotes.
const FURNITURE = /navbox|authority-control|normdaten|references/i;

/** The outward links in a section's HTML, in order. */
export function linksIn(html: string): PageLink[] {
  const document = parseDocument(html);
  const furniture = DomUtils.findAll(
    ({ attribs }) => FURNITURE.test(attribs.class ?? ''),
    document,
  );
  furniture.forEach((element) => DomUtils.removeElement(element));

  return DomUtils.getElementsByTagName('a', document)
    .filter(({ attribs }) => attribs.class?.includes('external'))
    .map((anchor) => ({
      href: anchor.attribs.href ?? '',
      text: DomUtils.textContent(anchor).replace(/\s+/g, ' ').trim(),
    }));
}
