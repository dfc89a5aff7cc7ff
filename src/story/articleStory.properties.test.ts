import * as fc from 'fast-check';
import { hasJunk, wordsNotIn } from '../../scripts/articles/storyChecks';
import { PRESET_IDS } from '../personas/presets';
import { articleStory, type ArticleText, type StoryWish } from './articleStory';

const sentence = fc
  .tuple(
    fc.constantFrom('Alder', 'The town', 'It', 'He', "St. Anne's church", 'Moreover, the abbey'),
    fc.constantFrom('', '', '', ' (Ольха)', ' [ˈɔːldə]', ' (a (b) c)', ' (', ' /ˈɔː/', ' <b>'),
    fc.constantFrom(
      ' is a village in Kent',
      ' was founded by weavers in 1204',
      ' is famous for plum wine',
      ' was besieged by pirates',
      ' has the nickname Goosetown',
      ' has a tower of 40 m (130 ft)',
      ' has a population of 900',
    ),
    fc.constantFrom(
      '',
      '',
      '',
      ' on 4 km²',
      ' at 30 °C',
      ', says www.example.org',
      ' by the river',
    ),
    fc.constantFrom('. ', '. ', '.[1] ', '.\n', '.\n== History ==\n', '\n'),
  )
  .map((parts) => parts.join(''));
const prose = fc
  .array(sentence, { minLength: 4, maxLength: 30, size: 'max' })
  .map((all) => all.join(''));

const articles = fc.record({
  language: fc.constant('en'),
  title: fc.constant('Alder'),
  summary: prose,
  body: prose,
});
const wishes = fc.record({
  taste: fc.constantFrom(...PRESET_IDS),
  maxWords: fc.integer({ min: 15, max: 90 }),
  alreadyTold: fc.constant([]),
});

function forEveryStory(check: (facts: string[], article: ArticleText, wish: StoryWish) => void) {
  return fc.assert(
    fc.property(articles, wishes, (article, wish) => {
      const story = articleStory(article, wish);
      fc.pre(story !== null);
      check(story.facts, article, wish);
    }),
    { seed: 1 },
  );
}

test('no story is longer than it may be', () => {
  return forEveryStory((facts, _, { maxWords }) => {
    expect(facts.join(' ').split(' ').length).toBeLessThanOrEqual(maxWords);
  });
});

test('no story holds junk', () => {
  return forEveryStory((facts) => {
    expect(facts.filter(hasJunk)).toEqual([]);
  });
});

test('no story holds a word that its article lacks', () => {
  return forEveryStory((facts, { summary, body }) => {
    expect(wordsNotIn(`${summary} ${body}`, facts.join(' '), 'en')).toEqual([]);
  });
});

test('no fact is told twice, however often the car returns', () => {
  return forEveryStory((facts, article, wish) => {
    const alreadyTold: string[] = [];
    for (
      let next: string[] | undefined = facts;
      next;
      next = articleStory(article, { ...wish, alreadyTold })?.facts
    ) {
      alreadyTold.push(...next);
      expect(new Set(alreadyTold).size).toBe(alreadyTold.length);
    }
  });
});
