import { tidy } from './tidy';

test('the gap that a removed element leaves is closed', () => {
  expect(tidy('Alder  , , is old .')).toBe('Alder, is old.');
});

test('no space is left between Japanese words', () => {
  expect(tidy('霧野町 は、 古い。')).toBe('霧野町は、古い。');
});

test('a no-break space becomes a plain one', () => {
  expect(tidy('3\u00a0km')).toBe('3 km');
});
