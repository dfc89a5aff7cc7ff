import { articleStory } from './articleStory';
import { findReading, withReading } from './reading';
import { townOf } from './articleTown';

const wish = { taste: 'companion', maxWords: 75, alreadyTold: [] } as const;
const rest = 'は、海に面した坂の多い市である。古い灯台とカレーで知られている。';
const yokosuka = {
  language: 'ja',
  title: '横須賀市',
  summary: `横須賀市（よこすかし）${rest}`,
  body: null,
} as const;

test('the kanji is shown without its reading', () => {
  expect(articleStory(yokosuka, wish)?.facts.join('')).toBe(`横須賀市${rest}`);
});

test('the reading is spoken once, in place of the kanji', () => {
  const { facts, reading } = articleStory(yokosuka, wish)!;

  expect(withReading(facts.join(''), reading)).toBe(`よこすかし${rest}`);
});

test('a reading that the summary lost is taken from the body', () => {
  const article = {
    ...yokosuka,
    summary: `横須賀市${rest}`,
    body: `横須賀市（よこすか し、英: Yokosuka）${rest}`,
  };

  expect(articleStory(article, wish)?.reading).toEqual({
    written: '横須賀市',
    spoken: 'よこすかし',
  });
});

test('the reading of another word is not taken for the name', () => {
  expect(findReading('霧岳（きりだけ）の麓の町。', townOf('霧野町', 'ja'))).toBeNull();
});

test('a longer word that holds the name keeps its kanji', () => {
  const spoken = withReading('三重県津市と大津市と津市立の館', { written: '津市', spoken: 'つし' });

  expect(spoken).toBe('三重県つしと大津市と津市立の館');
});
