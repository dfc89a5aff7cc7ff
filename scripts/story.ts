import { readCommandLine } from './articles/readCommandLine';
import { spokenStory } from './articles/spokenStory';

const { articles, persona } = readCommandLine(
  'story',
  'Prints the story of each article as spoken, without the greeting; null where the template would speak.',
);

for (const article of articles) {
  const { lang, title } = article;
  console.log(JSON.stringify({ lang, title, story: spokenStory(article, persona) }));
}
