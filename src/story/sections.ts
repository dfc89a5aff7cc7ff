import { findCues } from './cues';
import type { Town } from './town';

export interface Section {
  /** A `story` section's heading, or one above it, promises history, sights or the like. */
  kind: 'story' | 'plain' | 'skipped';
  /** 0 for the lead, 2 for `== History ==`, 3 for a section inside that. */
  level: number;
  text: string;
}

const HEADING = /^(={2,6})([^=]{1,200})={2,6}\s*$/;

// A story takes three sentences, and the phone must not stall on a capital's article to find them.
const MAX_CHARACTERS_READ = 24_000;

/** The sections that may hold a story. Of a very long article, each one's opening part. */
export function sectionsWorthReading(article: string, town: Town): Section[] {
  const sections = splitSections(article, town).filter(({ kind }) => kind !== 'skipped');
  const share = MAX_CHARACTERS_READ / sections.reduce((sum, { text }) => sum + text.length, 0);
  if (share >= 1) return sections;
  return sections.map((section) => ({ ...section, text: openingPart(section.text, share) }));
}

function splitSections(article: string, town: Town): Section[] {
  let section: Section = { kind: 'plain', level: 0, text: '' };
  let parents: Section[] = [];
  const sections = [section];
  for (const line of article.split('\n')) {
    const [, marks, heading] = HEADING.exec(line) ?? [];
    if (marks && heading) {
      parents = parents.filter(({ level }) => level < marks.length);
      const kind = kindOfHeading(heading, town) ?? parents.at(-1)?.kind ?? 'plain';
      section = { kind, level: marks.length, text: '' };
      parents.push(section);
      sections.push(section);
    } else if (line) {
      section.text += `${line}\n`;
    }
  }
  return sections;
}

function kindOfHeading(heading: string, town: Town): Section['kind'] | null {
  const cues = findCues(heading, town);
  if (cues.storyHeading) return 'story';
  return cues.skippedHeading ? 'skipped' : null;
}

/** The ellipsis keeps a sentence that was cut just after "St." from passing as whole. */
function openingPart(text: string, share: number): string {
  return `${text.slice(0, text.length * share)}…`;
}
