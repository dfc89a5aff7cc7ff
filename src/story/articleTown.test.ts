import { townOf } from './articleTown';

const mentions = (title: string, text: string) => text.match(townOf(title, 'de').mention) ?? [];

test('a town is also mentioned by the first part of its name', () => {
  expect(mentions('Erlen am See', 'Erlen ist alt.')).toEqual(['Erlen']);
});

test('a town is also mentioned without its article', () => {
  expect(mentions('Le Verne', 'le port du Verne')).toEqual(['Verne']);
});

test('a short name is not found inside a longer word', () => {
  expect(mentions('Au', 'Auch Au ist alt.')).toEqual(['Au']);
});

test('the name is spelled as the article spells it', () => {
  expect(townOf('雾野镇', 'zh', '霧野鎮是浙江省的一個鎮。').name).toBe('霧野鎮');
});

test('a long subject is not taken for a spelling of the name', () => {
  expect(townOf('Alder', 'en', 'The old port by the marsh is a town.').name).toBe('Alder');
});
