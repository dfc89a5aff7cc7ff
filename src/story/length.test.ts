import { isTooShortToTell, MAX_STORY_WORDS, spokenWords } from './length';

test('words are counted by the spaces between them', () => {
  expect(spokenWords(' A well-known  town. ', 'en')).toBe(3);
});

test.each([
  ['ja', '町', 200],
  ['ko', '읍', 200],
  ['zh', '镇', 160],
] as const)(
  'a story in %s (%s) runs out of time at about %i characters',
  (language, letter, most) => {
    expect(spokenWords(letter.repeat(most - 5), language)).toBeLessThanOrEqual(MAX_STORY_WORDS);
    expect(spokenWords(letter.repeat(most + 1), language)).toBeGreaterThan(MAX_STORY_WORDS);
  },
);

test.each([
  [80, 'a'],
  [32, '町'],
])('a story needs %i characters like %s', (count, letter) => {
  expect(isTooShortToTell(letter.repeat(count - 1))).toBe(true);
  expect(isTooShortToTell(letter.repeat(count))).toBe(false);
});
