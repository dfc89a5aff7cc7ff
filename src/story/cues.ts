import type { Language } from '../languages/language';
import { VOCABULARIES } from '../languages/vocabulary/vocabularies';
import { listTerms, type Cue } from '../languages/vocabulary/vocabulary';
import type { Town } from './town';

/** For each kind of term in a text, roughly how many characters in each one starts: 0 is first. */
export type FoundCues = Partial<Record<Cue, number[]>>;

// Hermes interprets regular expressions, so one walk of a letter tree replaces a thousand of them.
interface LetterTree {
  next: Map<string, LetterTree>;
  cues?: Cue[];
}

const EARLY_CHARACTERS = 30;
const TOWN_NAME = '@';
const NUMBER = /\d+(?:[.,]\d+)*/g;
const WORD_GAP = /[\s,.;:!?"“”„«»'’–—-]{2,}|[,.;:!?"“”„«»'’–—\u00a0\u202f-]/g;

const trees = new Map<Language, LetterTree>();

/** The town's name counts as a mention of the town and as nothing else: Castle Rock is no castle. */
export function findCues(text: string, { name, language }: Town): FoundCues {
  const root = trees.get(language) ?? plantTree(language);
  trees.set(language, root);

  const letters = [...comparable(name ? text.replaceAll(name, TOWN_NAME) : text, language)];
  const found: FoundCues = {};
  for (let start = 0; start < letters.length; start++) {
    let end = start;
    let tree = root.next.get(letters[end] ?? '');
    while (tree) {
      if (tree.cues) {
        const position = letters[start] === ' ' ? start : start - 1;
        for (const cue of tree.cues) (found[cue] ??= []).push(position);
      }
      tree = tree.next.get(letters[++end] ?? '');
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
  return VOCABULARIES[language].script === 'latin' ? padded.replace(WORD_GAP, ' ') : padded;
}

function plantTree(language: Language): LetterTree {
  const { cues, script } = VOCABULARIES[language];
  const root: LetterTree = { next: new Map() };
  const add = (term: string, cue: Cue) => {
    let tree = root;
    for (const letter of script === 'latin' ? withWordEdges(term) : term.replaceAll('_', ' ')) {
      let branch = tree.next.get(letter);
      if (!branch) tree.next.set(letter, (branch = { next: new Map() }));
      tree = branch;
    }
    (tree.cues ??= []).push(cue);
  };

  add(TOWN_NAME, 'town');
  for (const cue of Object.keys(cues) as Cue[]) {
    for (const term of listTerms(cues[cue] ?? '')) add(term, cue);
  }
  return root;
}

function withWordEdges(term: string): string {
  return ` ${term.replaceAll("'", ' ')} `.replace(' *', '').replace('* ', '');
}
