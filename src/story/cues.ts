import { isEastAsian, type Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import { listTerms, type Cue } from '../languages/vocabulary/vocabulary';
import type { ArticleTown } from './articleTown';

/** For each kind of term in a text, roughly how many characters in each one starts: 0 is first. */
export type FoundCues = Partial<Record<Cue | 'townName', number[]>>;

// Hermes interprets regular expressions, so one walk of a letter tree replaces a thousand of them.
interface LetterTree {
  next: Map<string, LetterTree>;
  cues?: (keyof FoundCues)[];
}

const EARLY_CHARACTERS = 30;
const TOWN_NAME = '@';
const NUMBER = /\d+(?:[.,]\d+)*/g;
const WORD_GAP = /[\s,.;:!?"“”„«»'’–—-]{2,}|[,.;:!?"“”„«»'’–—\u00a0\u202f-]/g;

const trees = new Map<Language, LetterTree>();

/** The town's name counts as a mention of the town and as nothing else: Castle Rock is no castle. */
export function findCues(text: string, { name, mention, language }: ArticleTown): FoundCues {
  const root = trees.get(language) ?? plantTree(language);
  trees.set(language, root);

  const letters = [...comparable(name ? text.replace(mention, TOWN_NAME) : text, language)];
  const found: FoundCues = {};
  for (let start = 0; start < letters.length; start++) {
    let end = start;
    let tree = root.next.get(letters[end] ?? '');
    let cues: LetterTree['cues'];
    while (tree && !tree.cues?.includes('falseFriend')) {
      if (tree.cues) cues = [...(cues ?? []), ...tree.cues];
      tree = tree.next.get(letters[++end] ?? '');
    }
    if (tree) {
      // The walk stopped on a false friend, whose words all count for nothing.
      start = end - 1;
    } else if (cues) {
      const position = letters[start] === ' ' ? start : start - 1;
      for (const cue of new Set(cues)) (found[cue] ??= []).push(position);
    }
  }
  return found;
}

/** A word this early has nothing in its own sentence to refer to. */
export function comesEarly(position: number): boolean {
  return position < EARLY_CHARACTERS;
}

function comparable(text: string, language: Language): string {
  const padded = ` ${text.toLowerCase().replace(NUMBER, '#')} $ `;
  return isEastAsian(language) ? padded : padded.replace(WORD_GAP, ' ');
}

function plantTree(language: Language): LetterTree {
  const { cues } = VOCABULARIES[language];
  const root: LetterTree = { next: new Map() };
  const add = (term: string, cue: keyof FoundCues) => {
    let tree = root;
    for (const letter of isEastAsian(language) ? term.replaceAll('_', ' ') : withWordEdges(term)) {
      let branch = tree.next.get(letter);
      if (!branch) tree.next.set(letter, (branch = { next: new Map() }));
      tree = branch;
    }
    (tree.cues ??= []).push(cue);
  };

  add(TOWN_NAME, 'town');
  add(TOWN_NAME, 'townName');
  for (const cue of Object.keys(cues) as Cue[]) {
    for (const term of listTerms(cues[cue] ?? '')) add(term, cue);
  }
  return root;
}

function withWordEdges(term: string): string {
  return ` ${term.replaceAll("'", ' ')} `.replace(' *', '').replace('* ', '');
}
