import type { Language } from '../languages/language';
import { articleStory } from './articleStory';

test.each<[Language, string, string, string]>([
  [
    'de',
    'Alder ist eine Stadt in Hessen.',
    'Sie hat 900 Einwohner.',
    'Die Kirche St. Anna stammt aus dem 12. Jahrhundert.',
  ],
  [
    'fr',
    'Alder est une commune du Jura.',
    'Ses habitants sont les Aldérois.',
    'Le village est célèbre pour son château et ses vins.',
  ],
  [
    'es',
    'Alder es un municipio de Soria.',
    'Tiene 90 habitantes.',
    'Su fundación se remonta a los pastores del siglo XI.',
  ],
  [
    'it',
    'Alder è un comune del Molise.',
    'Conta 900 abitanti.',
    'Il borgo è noto per il castello e per i suoi tartufi.',
  ],
  [
    'pt',
    'Alder é uma vila do Minho.',
    'Tem 900 habitantes.',
    'A vila é conhecida pelo seu castelo e pelo vinho verde.',
  ],
  [
    'nl',
    'Alder is een dorp in Drenthe.',
    'Het telt 800 inwoners.',
    'Het dorp is bekend om zijn molen uit de zestiende eeuw.',
  ],
  [
    'ja',
    '霧野町は、長野県の北部にある町。',
    '人口は900人。',
    '江戸時代には街道の宿場町として栄えた。',
  ],
  [
    'zh',
    '雾野镇是浙江省南部的一个镇。',
    '人口900人。',
    '当地以明代的石桥和每年春天采摘的茶叶闻名。',
  ],
  [
    'ko',
    '안개면은 강원도 북부에 있는 면이다.',
    '인구는 900명이다.',
    '신라 시대에 창건된 사찰과 온천으로 유명하다.',
  ],
])('in %s leaves out the census and keeps the story', (language, definition, filler, fact) => {
  const article = {
    language,
    title: 'Alder',
    summary: `${definition} ${filler} ${fact}`,
    body: null,
  };
  const story = articleStory(article, { taste: 'companion', maxWords: 75, alreadyTold: [] });

  expect(story?.facts).toEqual([definition, fact]);
});
