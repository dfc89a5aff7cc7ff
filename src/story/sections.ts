import { findCues } from './cues';
import { startsLikeSentence } from './sentences';
import { themesIn } from './themes';
import type { ArticleTown } from './articleTown';

export interface Section {
  /**
   * A `story` section's heading, or one above it, promises history, sights or the like. An `aside`
   * stands under what may be the name of some other village or a temple.
   */
  kind: 'story' | 'plain' | 'aside' | 'skipped';
  /** 0 for the lead, 2 for `== History ==`, 3 for a section inside that. */
  level: number;
  text: string;
}

const HEADING = /^(={2,6})([^=]{1,200})={2,6}\s*$/;

// A story takes three sentences, and the phone must not stall on a capital's article to find them.
const MAX_CHARACTERS_READ = 20_000;

/** The sections that may hold a story. Of a very long article, each one's opening part. */
export function sectionsWorthReading(article: string, town: ArticleTown): Section[] {
  const sections = splitSections(article, town).filter(
    ({ kind, text }) => kind !== 'skipped' && text,
  );
  const length = sections.reduce((sum, { text }) => sum + text.length, 0);
  if (length <= MAX_CHARACTERS_READ) return sections;
  const share = MAX_CHARACTERS_READ / sections.length;
  return sections.map((section) => ({ ...section, text: openingPart(section.text, share) }));
}

function splitSections(article: string, town: ArticleTown): Section[] {
  let section: Section = { kind: 'plain', level: 0, text: '' };
  let parents: Section[] = [];
  const sections = [section];
  for (const line of article.split('\n')) {
    const [, marks, heading] = HEADING.exec(line) ?? [];
    if (marks && heading) {
      parents = parents.filter(({ level }) => level < marks.length);
      const kind = kindOfSection(heading, parents.at(-1), town);
      section = { kind, level: marks.length, text: '' };
      parents.push(section);
      sections.push(section);
    } else if (line) {
      section.text += `${line}\n`;
    }
  }
  return sections;
}

function kindOfSection(
  heading: string,
  parent: Section | undefined,
  town: ArticleTown,
): Section['kind'] {
  const cues = findCues(heading, town);
  if (cues.storyHeading) return 'story';
  if (cues.skippedHeading || cues.heraldry || parent?.kind === 'skipped') return 'skipped';
  if (!parent) return 'plain';
  const isTopic =
    themesIn(cues).length > 0 || /\d/.test(heading) || startsLikeSentence(heading, town.language);
  return isTopic ? parent.kind : 'aside';
}

/** The ellipsis keeps a sentence that was cut just after "St." from passing as whole. */
function openingPart(text: string, characters: number): string {
  return text.length <= characters ? text : `${text.slice(0, characters)}…`;
}
