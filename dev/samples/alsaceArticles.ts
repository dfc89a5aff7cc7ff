import type { WikiArticle } from '../standIns/fakeWikipedia';

function sample(name: string, history: string[], sights: string[]): [string, WikiArticle] {
  const summary = `${name} is a commune on the Alsace wine road, at the foot of the Vosges in eastern France.`;
  const sections = `== History ==\n${history.join(' ')}\n\n\n== Sights ==\n${sights.join(' ')}`;
  return [name, { summary, sections }];
}

/** Samples for the sample route: model-written, unchecked, and not Wikipedia's text. */
export const ALSACE_ARTICLES = Object.fromEntries([
  sample(
    'Ribeauvillé',
    [
      'Ribeauvillé was the seat of the lords of Ribeaupierre throughout the Middle Ages.',
      'The wandering minstrels of Alsace once met in Ribeauvillé every year to honour their own king.',
    ],
    [
      'Three ruined castles look down on the town from the wooded hills.',
      'The town is known for its Riesling, which flows from a fountain during the September festival.',
    ],
  ),
  sample(
    'Hunawihr',
    [
      'The village takes its name from Saint Huna, who by legend washed the clothes of the poor.',
      'Catholics and Protestants have shared the village church since the 17th century.',
    ],
    [
      'A fortified church stands among the vineyards, inside a wall with six bastions.',
      'The village is known for a park that helped to bring white storks back to Alsace.',
    ],
  ),
  sample(
    'Riquewihr',
    [
      'The counts of Württemberg bought Riquewihr in 1324 and kept it until the French Revolution.',
      'The medieval walls of Riquewihr came through the Second World War almost untouched.',
    ],
    [
      'The Dolder gate tower has guarded the top of the main street since 1291.',
      'The town is famous for its half-timbered houses and its steep vineyards.',
    ],
  ),
  sample(
    'Mittelwihr',
    ['Mittelwihr was rebuilt after the battles of the winter of 1944.'],
    ['The village is known for a vineyard slope so mild that almond trees flower on it.'],
  ),
  sample(
    'Bennwihr',
    ['The winegrowers of Bennwihr founded a cooperative to rebuild their cellars after the war.'],
    ['The modern church is known for its long wall of brilliant stained glass.'],
  ),
  sample(
    'Sigolsheim',
    [
      'According to tradition, the emperor Louis the Pious was betrayed by his sons near Sigolsheim in 833.',
    ],
    ['The Romanesque church has a carved portal from the 12th century.'],
  ),
  sample(
    'Kientzheim',
    [
      'The general Lazarus von Schwendi, said by legend to have brought vines from Hungary, lies buried in Kientzheim.',
    ],
    [
      'A stone face on the medieval gate tower sticks out its tongue at attackers.',
      'The castle is home to a brotherhood of wine lovers and stands beside a wine museum.',
    ],
  ),
  sample(
    'Kaysersberg',
    [
      'The name Kaysersberg means the mountain of the emperor.',
      'Albert Schweitzer, winner of the Nobel Peace Prize, was born in Kaysersberg in 1875.',
    ],
    [
      'A fortified bridge built in 1514 crosses the river Weiss in the old town.',
      'The round keep of a ruined castle rises above the vineyards.',
    ],
  ),
  sample(
    'Ammerschwihr',
    ['Ammerschwihr answered to three different lords at once in the Middle Ages.'],
    ['The town is known for the wines of the Kaefferkopf vineyard.'],
  ),
  sample(
    'Turckheim',
    ['Marshal Turenne won a surprise winter battle at Turckheim in 1675.'],
    [
      'The town is famous for its night watchman, who sings his rounds on summer evenings.',
      'Three medieval gates still lead into the old town.',
    ],
  ),
  sample(
    'Eguisheim',
    ['According to tradition, Pope Leo IX was born at Eguisheim in 1002.'],
    [
      'The medieval lanes run in rings around the castle at the heart of the village.',
      'Three ruined towers watch over the vineyards from the hill.',
    ],
  ),
]);
