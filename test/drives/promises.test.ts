import * as fc from 'fast-check';
import { ALSACE } from '../../dev/samples/routes';
import { parkedIn } from '../support/drive';

const CONTROLS = [
  'start',
  'start',
  'stop',
  'pause',
  'resume',
  'resume',
  'replay',
  'checkThisTown',
  'clearHistory',
];
const GAP_SECONDS = 60;

const leg = fc.record({
  control: fc.option(fc.constantFrom(...CONTROLS), { freq: 2 }),
  hasSignal: fc.boolean(),
  hasModel: fc.boolean(),
  towards: fc.constantFrom(...Object.values(ALSACE)),
  // Short legs press a button in the middle of what the last one began.
  seconds: fc.oneof(fc.nat(8), fc.nat(120)),
});

/** Drives at random, and gives `check` the drive and what each leg began. */
function forRandomDrives(check) {
  const property = fc.property(fc.array(leg, { minLength: 15, maxLength: 25 }), async (plan) => {
    const drive = await parkedIn(ALSACE.ribeauville, {
      settings: { minGapMin: GAP_SECONDS / 60 },
    });
    await drive.guide.setWatched(true);
    await drive.tap('start');
    const legs = [];
    for (const { control, hasSignal, hasModel, towards, seconds } of plan) {
      const known = drive.stories.map(({ id }) => id);
      drive.world.hasSignal = () => hasSignal;
      drive.world.model.isInstalled = hasModel;
      const startedAt = drive.clock.now();
      if (control) await drive.tap(control);
      const { status } = drive.guide;
      await drive.towards(towards, { seconds });
      const told = drive.stories.filter(({ id }) => !known.includes(id));
      legs.push({ control, status, startedAt, told, history: drive.stories });
    }
    check(drive, legs);
  });
  expect.hasAssertions();
  return fc.assert(property, { seed: 2027, numRuns: 25 });
}

const intervals = (times) => times.slice(1).map((time, index) => time - times[index]);
const isAutomatic = ({ trigger }) => trigger === 'auto';

test('there are never two voices', () =>
  forRandomDrives(({ spoken }) => {
    for (const { voices } of spoken) expect(voices).toBe(1);
  }));

test('nothing automatic is told while paused or stopped', () =>
  forRandomDrives((_, legs) => {
    for (const { told } of legs.filter(({ status }) => status !== 'guiding')) {
      expect(told.filter(isAutomatic)).toEqual([]);
    }
  }));

test('within a drive, automatic stories are a gap apart', () =>
  forRandomDrives((_, legs) => {
    let lastAt = -Infinity;
    for (const { control, told } of legs) {
      if (control === 'stop') lastAt = -Infinity;
      for (const { createdAt } of told.filter(isAutomatic)) {
        expect(Date.parse(createdAt) - lastAt).toBeGreaterThanOrEqual(GAP_SECONDS * 1000);
        lastAt = Date.parse(createdAt);
      }
    }
  }));

test('lookups are 60 s apart', () =>
  forRandomDrives(({ lookups }) => {
    for (const seconds of intervals(lookups.map(({ second }) => second))) {
      expect(seconds).toBeGreaterThanOrEqual(60);
    }
  }));

test('nothing comes back after Clear history', () =>
  forRandomDrives((_, legs) => {
    let clearedAt = -Infinity;
    for (const { control, status, startedAt, history } of legs) {
      if (control === 'clearHistory') clearedAt = startedAt;
      if (control === 'clearHistory' && status !== 'guiding') expect(history).toEqual([]);
      expect(history.filter(({ createdAt }) => Date.parse(createdAt) < clearedAt)).toEqual([]);
    }
  }));

test('every request goes to Wikipedia', () =>
  forRandomDrives(({ requests }) => {
    for (const { url } of requests)
      expect(url.origin).toMatch(/^https:\/\/[a-z]{2}\.wikipedia\.org$/);
  }));

test('no minute holds more than ten requests', () =>
  forRandomDrives(({ requests }) => {
    for (const { second: from } of requests) {
      const inMinute = requests.filter(({ second }) => second >= from && second <= from + 60);
      expect(inMinute.length).toBeLessThanOrEqual(10);
    }
  }));
