/**
 * Words and phrases, separated by commas and matched without regard to case.
 * `*` stands for the rest of a word, `#` for a number, `@` for the town's name and `$` for the end.
 * Japanese, Chinese and Korean terms match inside words too; there `_` stands for a space.
 */
export type Terms = string;

/** What a sentence can be worth hearing for. */
export interface Themes {
  /** What the town is known for. */
  fame: Terms;
  /** Where its name comes from. */
  name: Terms;
  /** Its founding or first mention. */
  founding: Terms;
  century: Terms;
  /** Castles, churches and their like. */
  landmark: Terms;
  /** Whatever else there is to see. */
  sights: Terms;
  history: Terms;
  drama: Terms;
  /** Food, drink and festivals. */
  food: Terms;
  landscape: Terms;
  oddity: Terms;
  livelihood: Terms;
}

interface Cues extends Themes {
  /** Where the town lies: told only to complete a story that would be too short. */
  location: Terms;
  /** Phrases that hold another list's term without its sense, as "Church Street" does. */
  falseFriend: Terms;
  /** Census, administration, elections, transport, sport and climate: never told. */
  filler: Terms;
  /** Never told, and neither is the rest of its paragraph. */
  heraldry: Terms;
  /** Counts against a sentence without ruling it out. */
  dull: Terms;
  /** Never told. */
  crime: Terms;
  /** Told only when it is old enough to be history. */
  disaster: Terms;
  /** Wikipedia speaking of itself, as in a hatnote. */
  signpost: Terms;
  disambiguation: Terms;
  /** Ways to mention the town without its name. */
  town: Terms;
  /** Opens a sentence that carries on with the subject of the one before. */
  sameSubject?: Terms;
  /** Does the same from anywhere in the first few words. */
  townPronoun?: Terms;
  /** Brings in something that the next sentence's "It" could mean instead of the town. */
  rivalSubject?: Terms;
  /** Needs an earlier sentence when it comes first. */
  danglingOpener: Terms;
  /** Needs an earlier sentence when it comes in the first few words. */
  earlyReference: Terms;
  /** Needs an earlier sentence unless it comes late in a long one. */
  backReference: Terms;
  /** Tells a sentence from a list item. */
  verb: Terms;
  /** Opens a clause that cannot be a sentence by itself. */
  subordinator?: Terms;
  /** Does so only straight after a comma. */
  relativePronoun?: Terms;
  /** What is left where plain text dropped a figure, or where a tail was cut too early. */
  hole: Terms;
  storyHeading: Terms;
  skippedHeading: Terms;
}

export type Cue = keyof Cues;

/** A sentence's last clauses, which it is complete and still true without. */
export interface Tail {
  start: RegExp;
  /** Closes what is left. */
  ending: string;
}

/** One language's words for reading an article. All the lists are model-written. */
export interface Vocabulary {
  script: 'latin' | 'japanese' | 'chinese' | 'korean';
  cues: Cues;
  /** Left out where no full stop after a word of the language is in doubt. */
  fullStops?: {
    abbreviations: Terms;
    /** Common first words. After an abbreviation, one shows that the sentence did end. */
    sentenceStarters: Terms;
    ordinal?: RegExp;
  };
  /** Symbols as they are spoken after a number above one. */
  units: Record<string, string>;
  /** An opening "Moreover," that a sentence means the same without. */
  connective: RegExp;
  /** Words further in that can go too: a "however" that answers nothing, or a run of figures. */
  needless: RegExp[];
  /** An opening "It" or "This town" that the town's name can replace. */
  unnamedSubject?: RegExp;
  tail: Tail;
  /** How to shorten the sentence that says what the place is. */
  definition: {
    /** The "is a". */
    verb: RegExp;
    /** Phrases that can be deleted from its middle. */
    asides: RegExp[];
    tail: Tail;
  };
}

export function listTerms(terms: Terms): string[] {
  return terms
    .split(',')
    .map((term) => term.trim())
    .filter(Boolean);
}
