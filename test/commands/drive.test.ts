import { spawnSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import { temporaryFolder } from '../support/files';

function drive(...args) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'scripts/drive.ts', ...args], {
    encoding: 'utf8',
  });
}

const storiesOf = (...args) =>
  drive('--json', ...args)
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line));

function fileOf(text, file = `${temporaryFolder()}/track.gpx`) {
  writeFileSync(file, text);
  return file;
}

const points = [0, 5, 10, 15].map(
  (second) =>
    `<trkpt lat="48.0808" lon="7.3558"><time>${new Date(second * 1000).toISOString()}</time></trkpt>`,
);
const PARKED_IN_COLMAR = `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;

test('with no argument it prints what a driver hears on the sample route', () => {
  expect(drive().stdout).toMatch(
    /0:00:0\d {2}in Ribeauvillé \(wikipedia\)\n.*you're in Ribeauvillé/,
  );
});

test('--json prints a line for each story, as the flags shape it', () => {
  expect(
    storiesOf(fileOf(PARKED_IN_COLMAR), '--model', '--language', 'de', '--persona', 'wit'),
  ).toEqual([
    {
      second: 8.1,
      place: 'Colmar',
      relation: 'in',
      lat: 48.0808,
      lon: 7.3558,
      source: 'ondevice',
      language: 'de',
      text: expect.stringMatching(/^Trommelwirbel/),
    },
  ]);
});

test("a folder's boundaries name the towns", () => {
  const folder = temporaryFolder();
  const geometry = { type: 'Polygon', coordinates: JSON.parse('[[[7,48],[8,48],[7,49],[7,48]]]') };
  fileOf(PARKED_IN_COLMAR, `${folder}/track.gpx`);
  fileOf(
    JSON.stringify({ features: [{ properties: { name: 'Grand Colmar' }, geometry }] }),
    `${folder}/towns.geojson`,
  );

  expect(storiesOf(folder)).toMatchObject([{ place: 'Grand Colmar' }]);
});

test('several drives share one install, so a return tells new facts', () => {
  const file = fileOf(PARKED_IN_COLMAR);

  const [first, second] = storiesOf(file, file);

  expect([first, second].map(({ text }) => text.includes('is a sample town'))).toEqual([
    true,
    false,
  ]);
});

test('in an --outage, and only then, places are near', () => {
  const stories = storiesOf('--outage', '500-1100');

  expect(stories.filter(({ relation }) => relation === 'near')).toEqual(
    stories.filter(({ second }) => second > 500 && second < 1100),
  );
});

function hugeFile() {
  const file = fileOf(PARKED_IN_COLMAR);
  truncateSync(file, 101e6);
  return file;
}

test.each([
  ['a file that is not GPX', () => [fileOf('lat,lon\n48,7')], /track\.gpx: not a GPX file/],
  ['a file over 100 MB', () => [hugeFile()], /over the limit of 100 MB/],
  ['a missing file', () => ['nowhere.gpx'], /nowhere\.gpx: no such file/],
  ['a gap out of range', () => ['--gap', '0'], /from 1 to 30/],
  ['a backwards outage', () => ['--outage', '9-3'], /the earlier first/],
])('%s gets one clear line and a failing exit code', (_, args, message) => {
  const { status, stdout, stderr } = drive(...args());

  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
});
