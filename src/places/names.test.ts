import { bareName } from './names';

test.each([
  ['Ribeauvillé', 'RIBEAUVILLE'],
  ['Vienna, Virginia', 'Vienna'],
  ['Gronau (Westf.)', 'Gronau'],
  ['Frankenberg/Sa.', 'Frankenberg'],
  ['Bad Homburg v.d. Höhe', 'Bad Homburg vor der Höhe'],
  ["St. Mary's", 'Saint Marys'],
  ['宇治市', '宇治'],
  ['포천시', '포천'],
  ['Goyang-si', 'Goyang'],
])('%s is %s', (one, other) => {
  expect(bareName(one)).toBe(bareName(other));
});

test.each([
  ['Barr station', 'Barr'],
  ['West Fargo', 'Fargo'],
  ['京都府', '京都市'],
  ['ハリ', 'パリ'],
])('%s is not %s', (one, other) => {
  expect(bareName(one)).not.toBe(bareName(other));
});
