import type { Themes } from '../languages/vocabulary/vocabulary';
import type { PresetId } from '../personas/presets';
import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { spokenWords } from './length';
import { standsAlone } from './standsAlone';
import { yearsIn } from './years';

export type Theme = keyof Themes;

export interface RankedSentence {
  sentence: ArticleSentence;
  themes: Theme[];
  /** Worth a story of its own. The others only round one out. */
  isGood: boolean;
  suitsTaste: boolean;
}

const THEME_POINTS: Record<Theme, number> = {
  fame: 3.5,
  name: 3,
  founding: 3.5,
  sights: 3,
  century: 3,
  history: 2.5,
  drama: 2,
  food: 2,
  oddity: 2,
  landscape: 1,
  livelihood: 1,
};
const THEMES = Object.keys(THEME_POINTS) as Theme[];

const TASTE_POINTS: Record<PresetId, Partial<Record<Theme, number>>> = {
  historian: { founding: 4, century: 2, history: 2, name: 1 },
  companion: { food: 4, sights: 3, fame: 1.5 },
  storyteller: { drama: 4.5, landscape: 3.5 },
  wit: { oddity: 6, name: 2.5 },
};

const BONUS = { mentionsTown: 2, summaryOrStorySection: 1.5, opensParagraph: 1 };
const PENALTY = {
  midParagraphAside: 1.25,
  dullWord: 0.75,
  extraNumber: 0.75,
  extraComma: 0.5,
  extraWord: 0.1,
};

const GOOD_POINTS = 2;
const PASSABLE_POINTS = 1;
const LIVING_MEMORY_YEAR = 1900;
const EASY_NUMBERS = 2;
const EASY_COMMAS = 3;
const EASY_WORDS = 25;

/** The sentences worth telling, best first. Taste changes their order, never which ones qualify. */
export function rankSentences(sentences: ArticleSentence[], taste: PresetId): RankedSentence[] {
  return sentences
    .filter(
      (sentence) => themesOf(sentence).length > 0 && isFitToTell(sentence) && standsAlone(sentence),
    )
    .map((sentence) => ({ sentence, worth: interest(sentence) - tedium(sentence) }))
    .filter(
      ({ sentence, worth }) => worth >= (isAboutTown(sentence) ? PASSABLE_POINTS : GOOD_POINTS),
    )
    .map(({ sentence, worth }) => ({
      sentence,
      themes: themesOf(sentence),
      isGood: worth >= GOOD_POINTS,
      suitsTaste: appeal(sentence, taste) > 0,
      points: worth + prominence(sentence) + appeal(sentence, taste) - wordiness(sentence),
    }))
    .sort((a, b) => b.points - a.points);
}

function themesOf({ cues }: ArticleSentence): Theme[] {
  return THEMES.filter((theme) => cues[theme]);
}

function isFitToTell({ text, cues }: ArticleSentence): boolean {
  if (cues.filler || cues.crime) return false;
  if (!cues.disaster) return true;
  const years = yearsIn(text);
  return years.length > 0 && years.every((year) => year < LIVING_MEMORY_YEAR);
}

/** Further themes add little, or the longest sentence would always win. */
function interest(sentence: ArticleSentence): number {
  const points = themesOf(sentence).map((theme) => THEME_POINTS[theme]);
  return Math.max(...points) + Math.min(points.length - 1, 2);
}

function mentionsTown(sentence: ArticleSentence): boolean {
  return sentence.cues.town !== undefined || borrowsSubject(sentence);
}

function isAboutTown(sentence: ArticleSentence): boolean {
  return mentionsTown(sentence) || sentence.section === 'summary';
}

function tedium(sentence: ArticleSentence): number {
  const { text, cues, opensParagraph } = sentence;
  const numbers = text.match(/\d[\d.,]*/g)?.length ?? 0;
  const commas = text.match(/[,;] |[、，]/g)?.length ?? 0;
  return (
    (isAboutTown(sentence) || opensParagraph ? 0 : PENALTY.midParagraphAside) +
    new Set(cues.dull).size * PENALTY.dullWord +
    Math.max(0, numbers - EASY_NUMBERS) * PENALTY.extraNumber +
    Math.max(0, commas - EASY_COMMAS) * PENALTY.extraComma
  );
}

/** A sentence that names the town or opens a paragraph is the least likely to need its context. */
function prominence(sentence: ArticleSentence): number {
  return (
    (mentionsTown(sentence) ? BONUS.mentionsTown : 0) +
    (sentence.opensParagraph ? BONUS.opensParagraph : 0) +
    (sentence.section === 'plain' ? 0 : BONUS.summaryOrStorySection)
  );
}

/** A long sentence is hard to follow at the wheel, and leaves no time for another. */
function wordiness({ text, language }: ArticleSentence): number {
  return Math.max(0, spokenWords(text, language) - EASY_WORDS) * PENALTY.extraWord;
}

function appeal(sentence: ArticleSentence, taste: PresetId): number {
  return themesOf(sentence).reduce((sum, theme) => sum + (TASTE_POINTS[taste][theme] ?? 0), 0);
}
