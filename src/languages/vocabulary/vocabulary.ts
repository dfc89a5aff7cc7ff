/**
 * Words and phrases, separated by commas and matched without regard to case.
 * `*` stands for the rest of a word, `#` for a number and `$` for the end of the sentence.
 * Japanese, Chinese and Korean terms match inside words too; there `_` stands for a space.
 */
export type Terms = string;

/** What a sentence can be worth hearing for. */
export interface Themes {
  fame: Terms;
  name: Terms;
  founding: Terms;
  century: Terms;
  history: Terms;
  drama: Terms;
  sights: Terms;
  /** Food, drink and festivals. */
  food: Terms;
  landscape: Terms;
  oddity: Terms;
  livelihood: Terms;
}

export interface Cues extends Themes {
  /** Census, administration, elections, transport and climate: never told. */
  filler: Terms;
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
  /** Besides a sight, what the next sentence's "It" could mean instead of the town. */
  institution?: Terms;
  /** Needs an earlier sentence when it comes first. */
  danglingOpener: Terms;
  /** Needs an earlier sentence when it comes in the first few words. */
  earlyReference: Terms;
  /** Needs an earlier sentence unless it comes late in a long one. */
  backReference: Terms;
  /** Tells a sentence from a list item. */
  verb: Terms;
  /** What is left where plain text dropped a figure, or where a tail was cut too early. */
  hole: Terms;
  storyHeading: Terms;
  skippedHeading: Terms;
}

export type Cue = keyof Cues;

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
  connective?: RegExp;
  /** Census and administrative clauses that can be deleted from any sentence. */
  fillerClause?: RegExp;
  /** How to shorten the sentence that says what the place is. */
  definition: {
    /** The "is a". */
    verb: RegExp;
    /** Phrases that can be deleted from its middle. */
    asides: RegExp[];
    /** Where a clause starts that the sentence is complete without. */
    tail?: RegExp;
  };
}

export function listTerms(terms: Terms): string[] {
  return terms
    .split(',')
    .map((term) => term.trim())
    .filter(Boolean);
}
