import type { Language } from '../languages/language';
import type { ArticleStory } from '../story/articleStory';

export interface PlaceVisit {
  id: string;
  placeName: string;
  region: string | null;
  country: string | null;
  lat: number;
  lon: number;
  enteredAt: string;
  source: 'reverse' | 'bundled';
}

export interface LinkItem {
  title: string;
  url: string;
  kind: 'map' | 'web' | 'wikipedia' | 'external';
}

/** The article that a story drew on, and the sentences that it took from it. */
export interface ArticleCredit {
  title: string;
  language: Language;
  facts: string[];
}

/** Something to say. */
export interface Script {
  text: string;
  /** The text's own language, which picks the voice. */
  language: Language;
  /** How a Japanese name in the text is spoken. */
  reading: ArticleStory['reading'];
}

export interface Story extends Script {
  source: 'ondevice' | 'wikipedia' | 'template';
  article: ArticleCredit | null;
  personaId: string;
  /** Kept, so that history outlives a deleted persona. */
  personaName: string;
}

export type Trigger = 'auto' | 'manual';

/** A story that has been told. */
export interface Narration extends Story {
  id: string;
  createdAt: string;
  trigger: Trigger;
  visit: PlaceVisit;
  links: LinkItem[];
  /** The article's external links are added when the story is first read. */
  hasAllLinks: boolean;
}
