import type { PresetId } from '../personas/presets';
import { borrowsSubject, type ArticleSentence } from './articleSentences';
import { spokenWords } from './length';
import { tedium } from './tedium';
import { tellable } from './tellable';
import { keyThemesIn, TASTE_POINTS, THEME_POINTS, themesIn, type Theme } from './themes';
import { hasClearTopic, hasLikelyTopic, mentionsTown } from './topic';

type Grade =
  /** Good, and on a key theme. */
  | 'key'
  /** Worth a story of its own. */
  | 'good'
  /** On a key theme but not plainly about the town, so told only for want of a key one. */
  | 'reserve'
  /** Rounds a story out. */
  | 'slight'
  /** Says where the town lies, which can complete a story that is too short. */
  | 'spare';

export interface RankedSentence {
  sentence: ArticleSentence;
  /** Orders sentences as the article does. */
  index: number;
  themes: Theme[];
  grade: Grade;
  suitsTaste: boolean;
}

const BONUS = { mentionsTown: 2, summaryOrStorySection: 1.5, opensParagraph: 1, keyTheme: 1 };
const EXTRA_WORD_PENALTY = 0.25;

const GOOD_POINTS = 2;
const SLIGHT_POINTS = 1;
const EASY_WORDS = 22;

/** The sentences worth telling, best first. Taste changes their order, never which ones qualify. */
export function rankSentences(sentences: ArticleSentence[], taste: PresetId): RankedSentence[] {
  return sentences
    .flatMap((sentence) => tellable(sentence) ?? [])
    .flatMap((sentence, index) => {
      const themes = themesIn(sentence.cues);
      const worth = interest(themes) - tedium(sentence);
      const grade = gradeOf(sentence, worth);
      const appeal = themes.reduce((sum, theme) => sum + (TASTE_POINTS[taste][theme] ?? 0), 0);
      const points = worth + prominence(sentence) + appeal - wordiness(sentence);
      return grade ? { sentence, index, themes, grade, suitsTaste: appeal > 0, points } : [];
    })
    .sort((a, b) => b.points - a.points);
}

export function isGood({ grade }: RankedSentence): boolean {
  return grade === 'key' || grade === 'good';
}

function gradeOf(sentence: ArticleSentence, worth: number): Grade | null {
  const { cues, section } = sentence;
  const isKey = keyThemesIn(cues).length > 0;
  if (worth >= GOOD_POINTS && hasClearTopic(sentence)) return isKey ? 'key' : 'good';
  if (worth >= GOOD_POINTS && isKey && hasLikelyTopic(sentence)) return 'reserve';

  const startsOnTown = section === 'summary' || cues.town?.[0] === 0 || borrowsSubject(sentence);
  if (!startsOnTown) return null;
  if (worth >= SLIGHT_POINTS) return 'slight';
  return cues.location ? 'spare' : null;
}

/** Further themes add little, or the longest sentence would always win. */
function interest(themes: Theme[]): number {
  const [best = 0, ...further] = themes.map((theme) => THEME_POINTS[theme]).sort((a, b) => b - a);
  return best + Math.min(further.length, 2) / 2;
}

/** A sentence that names the town or opens a paragraph is the least likely to need its context. */
function prominence(sentence: ArticleSentence): number {
  const { cues, section, opensParagraph } = sentence;
  return (
    (mentionsTown(sentence) ? BONUS.mentionsTown : 0) +
    (opensParagraph ? BONUS.opensParagraph : 0) +
    (section === 'summary' || section === 'story' ? BONUS.summaryOrStorySection : 0) +
    keyThemesIn(cues).length * BONUS.keyTheme
  );
}

/** A long sentence is hard to follow at the wheel, and leaves no time for another. */
function wordiness({ text, town }: ArticleSentence): number {
  return Math.max(0, spokenWords(text, town.language) - EASY_WORDS) * EXTRA_WORD_PENALTY;
}
