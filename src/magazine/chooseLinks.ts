import type { LinkItem } from '../narration/narration';
import type { PageLink } from '../wikipedia/externalLinks';
import { domainOf } from './links';

const MAX_EXTERNAL_LINKS = 5;
const MAX_TITLE_LENGTH = 120;
const MAX_URL_LENGTH = 500;

const SOCIAL_MEDIA = `facebook.com fb.com instagram.com threads.net threads.com twitter.com x.com
  t.co youtube.com youtu.be tiktok.com linkedin.com pinterest.com reddit.com flickr.com tumblr.com
  snapchat.com vk.com weibo.com weibo.cn douyin.com line.me t.me whatsapp.com bsky.app
  mastodon.social`;
const ARCHIVES = `archive.org archive.today archive.is archive.ph archive.li archive.md
  archive-it.org webcitation.org wikiwix.com webarchive.org.uk arquivo.pt dmoz.org curlie.org`;
const CATALOGUES = `viaf.org d-nb.info dnb.de bnf.fr idref.fr loc.gov archives.gov worldcat.org
  oclc.org isni.org bne.es sbn.it ndl.go.jp nii.ac.jp nl.go.kr nkp.cz nli.org.il nla.gov.au kb.se
  getty.edu musicbrainz.org doi.org`;
const WIKIMEDIA = `wikipedia.org wikimedia.org wikidata.org wikisource.org wikivoyage.org
  wiktionary.org wikiquote.org wikinews.org toolforge.org wmflabs.org wmcloud.org`;
const UNWANTED_DOMAINS = new Set(
  [SOCIAL_MEDIA, ARCHIVES, CATALOGUES, WIKIMEDIA].flatMap((list) => list.split(/\s+/)),
);

/** The first few secure links that a traveller might open, one a site. */
export function chooseLinks(links: PageLink[]): LinkItem[] {
  const byDomain = new Map<string, LinkItem>();
  for (const { href, text } of links) {
    const url = href.replace(/^\/\//, 'https://');
    const domain = domainOf(url);
    if (!url.startsWith('https://') || url.length > MAX_URL_LENGTH || !domain) continue;
    if (UNWANTED_DOMAINS.has(domain) || byDomain.has(domain)) continue;

    const isTitled = /\p{L}/u.test(text) && text !== href && text.length <= MAX_TITLE_LENGTH;
    byDomain.set(domain, { kind: 'external', url, title: isTitled ? text : domain });
  }
  return [...byDomain.values()].slice(0, MAX_EXTERNAL_LINKS);
}
