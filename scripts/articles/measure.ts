import { LANGUAGES } from '../../src/languages/language';
import { readCommandLine } from './readCommandLine';
import { spokenStory } from './spokenStory';
import { hasHistoryOrSights, hasJunk, isTooLong, wordsNotIn } from './storyChecks';
import { timeLongArticle } from './timeLongArticle';

const { articles, persona } = readCommandLine(
  'measure',
  'Prints how good and how fast the stories are. For timings like a phone’s, run it under node --jitless.',
);
const languages = LANGUAGES.filter((language) => articles.some(({ lang }) => lang === language));

// Timing comes first, so that each language's first call is a cold one.
console.log('Milliseconds for a story from an article of 100,000 characters');
console.table(
  Object.fromEntries(
    languages.map((language) => [language, timeLongArticle(articles, language, persona)]),
  ),
);

const results = articles.map((article) => ({ ...article, story: spokenStory(article, persona) }));
console.log(`Stories told by the ${persona}. "Rich" text holds history or sights.`);
console.table({
  ...Object.fromEntries(
    languages.map((language) => [
      language,
      figures(results.filter(({ lang }) => lang === language)),
    ]),
  ),
  all: figures(results),
});

function figures(rows: typeof results) {
  const told = rows.flatMap(({ story, ...article }) => (story ? { ...article, story } : []));
  // The tokenised sets put spaces inside what would be junk, so it cannot be counted there.
  const untokenised = told.filter(({ set }) => !set?.endsWith('wikiner'));
  const rich = rows.filter(({ text, lang }) => hasHistoryOrSights(text ?? '', lang));
  const carriesSome = ({ story, lang }: (typeof rows)[number]) =>
    hasHistoryOrSights(story ?? '', lang);
  return {
    articles: rows.length,
    null: share(rows, ({ story }) => story === null),
    junk: share(untokenised, ({ story }) => hasJunk(story)),
    'too long': told.filter(({ story, lang }) => isTooLong(story, lang)).length,
    'new words': told.filter(
      ({ story, lead, text, lang }) => wordsNotIn(`${lead}\n${text ?? ''}`, story, lang).length > 0,
    ).length,
    'rich bodies': rich.length,
    'rich story': share(rich, carriesSome),
    'nulls aside': share(
      rich.filter(({ story }) => story),
      carriesSome,
    ),
    'rich lead': share(rich, ({ lead, lang }) => hasHistoryOrSights(lead, lang)),
  };
}

function share<Row>(rows: Row[], counts: (row: Row) => boolean): string {
  if (rows.length === 0) return '-';
  return `${((100 * rows.filter(counts).length) / rows.length).toFixed(1)}%`;
}
