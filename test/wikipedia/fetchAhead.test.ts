import { startGuidingIn } from '../support/drive';
import { colmar, hunawihr, strasbourg } from '../support/places';
import { startWithPages } from '../support/wiki';

async function underWay() {
  const drive = await startGuidingIn(colmar);
  await drive.towards(strasbourg, { minutes: 5 });
  return drive;
}

test('stories in a ten-minute dead zone still come from Wikipedia', async () => {
  const drive = await underWay();
  const before = drive.stories.length;

  drive.loseSignal();
  await drive.towards(strasbourg, { minutes: 10 });

  const sources = drive.stories.slice(before).map(({ source }) => source);
  expect(new Set(sources)).toEqual(new Set(['wikipedia']));
});

test('with signal, a story reads on from the introduction into the body', async () => {
  const drive = await underWay();

  await drive.towards(strasbourg, { minutes: 3 });

  expect(drive.latest.article.facts.length).toBeGreaterThan(1);
});

test('nothing is fetched while paused', async () => {
  const drive = await underWay();
  await drive.tap('pause');
  drive.requests = [];

  await drive.towards(strasbourg, { minutes: 20 });

  expect(drive.requests).toEqual([]);
});

test('fetching stops when the car does', async () => {
  const drive = await startGuidingIn(colmar);
  await drive.towards(strasbourg, { seconds: 30 });
  await drive.wait({ seconds: 5 });
  drive.requests = [];

  await drive.wait({ minutes: 20 });

  expect(drive.requests).toEqual([]);
});

test('the same road again takes a tenth of the requests at most', async () => {
  const drive = await startGuidingIn(colmar);
  await drive.towards(strasbourg, { minutes: 40 });
  const firstTime = drive.requests.splice(0).length;

  drive.position = colmar;
  await drive.startAgainTomorrow();
  await drive.towards(strasbourg, { minutes: 40 });

  expect(drive.requests.length).toBeLessThanOrEqual(firstTime / 10);
});

test('a town with no article is not searched for twice', async () => {
  const drive = await startWithPages(hunawihr, []);
  drive.requests = [];

  await drive.checkThisTown();

  expect(drive.requests).toEqual([]);
});

test('Clear history empties the cache', async () => {
  const drive = await underWay();

  drive.loseSignal();
  await drive.tap('clearHistory');
  await drive.checkThisTown();

  expect(drive.latest.source).toBe('template');
});

test.each(['pause', 'stop', 'clearHistory'])(
  '%s cancels a request that is in flight',
  async (control) => {
    const drive = await startGuidingIn(colmar);
    drive.requests = [];
    drive.world.wikipedia = () => new Promise(() => {});
    while (drive.requests.length === 0) await drive.towards(strasbourg, { seconds: 1 });

    await drive.tap(control);

    expect(drive.requests.at(-1).init.signal.aborted).toBe(true);
  },
);

test('against a failing server, fetching ahead rests once the hour has seen 60 requests', async () => {
  const drive = await startGuidingIn(colmar, { settings: { minGapMin: 30 } });
  drive.world.wikipedia = async () => new Response('', { status: 500 });

  await drive.towards(strasbourg, { minutes: 29 });

  expect(drive.requests).toHaveLength(60);
});

test('nothing is fetched ahead while a story is being written', async () => {
  const drive = await startGuidingIn(colmar);
  drive.world.model.isInstalled = true;

  for (let second = 0; second < 120; second++) {
    await drive.tap('checkThisTown');
    await drive.towards(strasbourg, { seconds: 1 });
  }

  expect(drive.requests.filter(({ url }) => url.searchParams.has('exintro'))).toEqual([]);
});
