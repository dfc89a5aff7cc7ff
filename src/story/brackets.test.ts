import { withoutBrackets } from './brackets';

test.each([
  ['nested pronunciation', 'Alder (Scots: [ˈɔːldə(r)]) is old.', 'Alder is old.'],
  ['conversion', 'It is 3 miles (5 km), no more.', 'It is 3 miles, no more.'],
  ['full-width aside', '霧野町（きりのまち）は', '霧野町は'],
  ['spelling in hanja', '안개면(安開面)은', '안개면은'],
])('a %s goes', (_, text, expected) => {
  expect(withoutBrackets(text)).toBe(expected);
});

test('an unclosed bracket does not swallow what follows it', () => {
  expect(withoutBrackets('One (two. Three (four) five.')).toBe('One (two. Three five.');
});

test('brackets inside a word stay, so that no new word is made', () => {
  expect(withoutBrackets('een (wind)molen')).toBe('een (wind)molen');
});
