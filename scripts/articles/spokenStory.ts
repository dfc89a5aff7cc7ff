import type { PresetId } from '../../src/personas/presets';
import { articleStory, isSummaryThin } from '../../src/story/articleStory';
import { MAX_STORY_WORDS } from '../../src/story/length';
import { withReading } from '../../src/story/reading';
import { joinSentences } from '../../src/story/sentences';
import type { Article } from './readArticles';

const GREETING_WORDS = 15;
const MAX_WORDS_AFTER_GREETING = MAX_STORY_WORDS - GREETING_WORDS;

/** A first visit's story without its greeting. As in the app, only a thin summary gets its body. */
export function spokenStory({ lang, title, lead, text }: Article, taste: PresetId): string | null {
  const wish = { taste, maxWords: MAX_WORDS_AFTER_GREETING, alreadyTold: [] };
  const summary = { language: lang, title, summary: lead, body: null };
  const body = text && isSummaryThin(summary, wish) ? text : null;
  const story = articleStory({ ...summary, body }, wish);
  return story && withReading(joinSentences(story.facts, lang), story.reading);
}
