import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { nodeSql } from '../../dev/replay/nodeServices';
import { survivesKills } from '../../scripts/bench/kills';
import { parkedIn, startGuidingIn } from '../support/drive';
import { temporaryFolder } from '../support/files';
import { CAPTAIN } from '../support/personas';
import { hunawihr, ribeauville } from '../support/places';

const bytesIn = (folder) =>
  readdirSync(folder)
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
    .join();

const contentsOf = ({ settings, personas, history }) => ({
  settings: settings.values,
  personas: personas.custom,
  stories: history.stories,
});

test('settings, personas and stories are there after a restart', async () => {
  const folder = temporaryFolder();
  const drive = await startGuidingIn(ribeauville, { folder, settings: { minGapMin: 7 } });
  await drive.app.personas.add(CAPTAIN);

  const restarted = await parkedIn(ribeauville, { folder });

  expect(contentsOf(restarted.app)).toMatchObject({
    settings: { minGapMin: 7 },
    personas: [CAPTAIN],
    stories: [drive.latest],
  });
});

test('the database of version 1.0.0 opens whole', async () => {
  const folder = temporaryFolder();
  copyFileSync('test/fixtures/1.0.0.db', `${folder}/guide.db`);

  const { app } = await parkedIn(ribeauville, { folder });

  expect(contentsOf(app)).toMatchObject(
    JSON.parse(readFileSync('test/fixtures/1.0.0.json', 'utf8')),
  );
});

test('History keeps the newest 200 stories', async () => {
  const drive = await startGuidingIn(ribeauville, { settings: { mode: 'template' } });

  for (let taps = 0; taps < 204; taps++) await drive.tap('checkThisTown');

  expect(drive.stories.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 200 }, (_, i) => i + 6),
  );
});

test('a twenty-first persona is refused', async () => {
  const { personas } = (await parkedIn(ribeauville)).app;

  const saved = await Promise.all(Array.from({ length: 21 }, () => personas.add(CAPTAIN)));

  expect(saved).toEqual([...Array(20).fill(true), false]);
});

test('two settings changed at once are both kept', async () => {
  const { settings } = (await parkedIn(ribeauville)).app;

  await Promise.all([settings.update({ language: 'it' }), settings.update({ minGapMin: 9 })]);

  expect(settings.values).toMatchObject({ language: 'it', minGapMin: 9 });
});

test('after Clear history no file holds a place name or a coordinate', async () => {
  const folder = temporaryFolder();
  const drive = await startGuidingIn(ribeauville, { folder });
  await drive.through(hunawihr, { minutes: 4 });
  await drive.tap('stop');
  const trail = /Ribeauvill|Hunawihr|Grand Est|\b48\.\d{2}|\b7\.\d{2}/g;
  expect(bytesIn(folder)).toMatch(trail);

  await drive.guide.clearHistory();

  expect(bytesIn(folder).match(trail)).toBeNull();
});

test('a reply that arrives after Clear history is not cached', async () => {
  const folder = temporaryFolder();
  const drive = await parkedIn(ribeauville, { folder });
  await drive.guide.setWatched(true);
  await drive.wait({ seconds: 3 });
  await drive.tap('checkThisTown');

  await drive.tap('clearHistory');
  await drive.wait({ seconds: 10 });

  expect(drive.requests).toHaveLength(1);
  expect(bytesIn(folder)).not.toContain('Ribeauvill');
});

test('a damaged cache does not stop a story', async () => {
  const folder = temporaryFolder();
  writeFileSync(`${folder}/cache.db`, 'This was a cache once. '.repeat(100));

  const drive = await startGuidingIn(ribeauville, { folder });

  expect(drive.latest.source).toBe('wikipedia');
});

test('Clear history erases a damaged cache too', async () => {
  const folder = temporaryFolder();
  writeFileSync(`${folder}/cache.db`, 'This was a cache of Hunawihr once. '.repeat(100));
  const drive = await parkedIn(ribeauville, { folder });

  await drive.guide.clearHistory();

  expect(bytesIn(folder)).not.toContain('Hunawihr');
});

test('Clear history with nothing to clear is no failure', async () => {
  const drive = await parkedIn(ribeauville, { folder: temporaryFolder() });

  await drive.guide.clearHistory();

  expect(drive.app.notices.all).toEqual([]);
});

test('killing the process in mid-write loses nothing that was saved', async () => {
  expect(await survivesKills(3, temporaryFolder())).toEqual([true, true, true]);
});

describe('on a full disk', () => {
  let drive;
  const files = [];
  const limitPages = (pages) => files.at(-1).execAsync(`PRAGMA max_page_count = ${pages}`);

  beforeEach(async () => {
    const openSql = async (name) => {
      const file = await nodeSql()(name);
      if (name === 'guide.db') files.push(file);
      return file;
    };
    drive = await startGuidingIn(ribeauville, { openSql });
    await limitPages(1);
    // A few more stories still fit in the pages that the file already has.
    for (let taps = 0; taps < 6; taps++) await drive.checkThisTown();
    await drive.through(hunawihr, { minutes: 4 });
  });

  test('a notice says so', () => {
    expect(drive.app.notices.all).toEqual([{ kind: 'saveFailed' }]);
  });

  test('the guide keeps speaking', () => {
    expect(drive.townsTold()).not.toContain('Hunawihr');
    expect(drive.heard).toContain("you're entering Hunawihr");
  });

  test('Replay speaks the story that could not be saved', async () => {
    drive.spoken = [];

    await drive.tap('replay');

    expect(drive.heard).toContain('Hunawihr');
  });

  test('saving goes on once there is room', async () => {
    await limitPages(10_000);

    await drive.checkThisTown();

    expect(drive.townsTold()).toContain('Hunawihr');
  });
});
