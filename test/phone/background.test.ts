import { Platform } from 'react-native';
import { hunawihr, ribeauville, riquewihr, strasbourg } from '../support/places';
import { guidingPhone, phoneIn } from './lockedPhone';

const never = () => new Promise(() => {});

async function driveOn(phone) {
  await phone.through(hunawihr, { minutes: 4 });
  await phone.through(riquewihr, { minutes: 4 });
}

describe('with no screen and timers frozen, the location task tells a whole drive', () => {
  const TOWNS = ['Ribeauvillé', 'Hunawihr', 'Riquewihr'];

  test('even when one request never answers', async () => {
    const phone = await guidingPhone(({ world }) => {
      world.wikipedia = jest.fn(world.wikipedia).mockImplementationOnce(never);
    });

    await driveOn(phone);

    expect(phone.townsTold()).toEqual(TOWNS);
    expect(phone.stories.map(({ source }) => source)).toEqual([
      'template',
      'wikipedia',
      'wikipedia',
    ]);
  });

  test('even when no lookup ever settles', async () => {
    const phone = await guidingPhone(({ location }) => (location.addressesAt = never));

    await phone.through(hunawihr, { minutes: 4 });

    expect(phone.townsTold()).toEqual(['Ribeauvillé', 'Hunawihr']);
  });

  test('even when batches overlap and come out of order', async () => {
    const phone = await guidingPhone();
    const sent = [];
    phone.sendFix = (fix) =>
      sent.unshift(fix) % 4 === 0 && phone.location.deliver(sent.slice(0, 7));

    await driveOn(phone);

    expect(phone.townsTold()).toEqual(TOWNS);
  });

  test('even after an error with no data', async () => {
    const phone = await guidingPhone();

    await phone.location.runTask({ data: null, error: { message: 'Location unknown' } });
    await driveOn(phone);

    expect(phone.townsTold()).toEqual(TOWNS);
  });

  test('even when the voice never reports that it has finished', async () => {
    const phone = await guidingPhone(({ speech }) => (speech.ending = null));

    await driveOn(phone);

    expect(phone.townsTold()).toEqual(TOWNS);
  });
});

test("the task's promise lasts until the story ends, which keeps Android's timers running", async () => {
  const phone = await guidingPhone();
  const hasSettled = jest.fn();
  void Promise.all(phone.location.deliveries).then(hasSettled);

  await phone.wait({ seconds: 5 });
  expect(hasSettled).not.toHaveBeenCalled();

  await phone.wait({ minutes: 1 });
  expect(hasSettled).toHaveBeenCalled();
});

test('guiding shows a notification on Android and the location indicator on iOS', async () => {
  const phone = await guidingPhone();

  expect(phone.location.task).toMatchObject({
    foregroundService: { notificationTitle: 'Guiding', killServiceOnDestroy: true },
    showsBackgroundLocationIndicator: true,
  });
});

test('a stopped car still gets fixes', async () => {
  const phone = await guidingPhone();

  expect(phone.location.task).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

test('Start behind a dialog waits until the app is in front', async () => {
  const phone = await phoneIn(ribeauville);
  phone.setAppState('background');
  await phone.tap('start');

  phone.setAppState('active');
  await phone.wait({ seconds: 10 });

  expect(phone.townsTold()).toEqual(['Ribeauvillé']);
});

test('a house number with no city gives the bundled place', async () => {
  const phone = await guidingPhone(
    ({ location }) => (location.addressesAt = async () => [{ name: '12', city: null }]),
  );

  expect(phone.latest.visit).toMatchObject({ placeName: 'Ribeauvillé', source: 'bundled' });
});

test('after an hour parked, location is no longer running', async () => {
  const phone = await guidingPhone();

  await phone.wait({ minutes: 60 });

  expect(phone.location.task).toBeNull();
});

test('a stop of under 45 minutes does not end guiding', async () => {
  const phone = await guidingPhone();

  await phone.wait({ minutes: 40 });
  await phone.through(hunawihr, { minutes: 10 });

  expect(phone.guide.status).toBe('guiding');
});

test('a permission withdrawn in mid-drive stops guiding, with a notice', async () => {
  const phone = await guidingPhone();

  phone.location.scope = 'none';
  await phone.location.runTask({ data: null, error: { message: 'Denied' } });

  expect(phone.location.task).toBeNull();
  expect(phone.app.notices.all).toEqual([{ kind: 'stoppedNoLocation' }]);
});

test('without background permission, guiding watches in the foreground and starts no task', async () => {
  const phone = await phoneIn(ribeauville, ({ location }) => (location.scope = 'whenInUse'));

  await phone.start();

  expect(phone.townsTold()).toEqual(['Ribeauvillé']);
  expect(phone.location.task).toBeNull();
});

test.each([
  ['approximate', { isPrecise: false }],
  ['switchedOff', { isSwitchedOn: false }],
])('Start finds out that location is now %s', async (problem, change) => {
  const phone = await phoneIn(ribeauville);
  Object.assign(phone.location, change);

  await phone.tap('start');

  expect([phone.guide.status, phone.app.location.problem]).toEqual(['idle', problem]);
});

test('a launch stops the updates that an earlier process left running', async () => {
  const phone = await phoneIn(ribeauville, ({ location }) => (location.task = {}));

  expect(phone.location.task).toBeNull();
});

test('a task that wakes with no drive under way stops itself', async () => {
  const phone = await phoneIn(ribeauville);
  phone.location.task = {};

  await phone.wait({ seconds: 1 });

  expect(phone.location.task).toBeNull();
});

test('the prompts are foreground, background and, on Android at Start, notifications', async () => {
  const phone = await phoneIn(ribeauville, ({ location }) => (location.scope = 'none'));

  await phone.guide.askForLocation();
  await phone.tap('start');

  const extra = Platform.OS === 'android' ? ['notifications'] : [];
  expect(phone.location.prompts).toEqual(['whenInUse', 'always', ...extra]);
});

test('history and the cache are kept in the folder that is not backed up', async () => {
  const phone = await guidingPhone();

  expect([...phone.databaseFolders]).toEqual(['/no-backup']);
});

test('the native model retells a story', async () => {
  const phone = await guidingPhone(({ world }) => (world.model.isInstalled = true));

  expect(phone.latest.source).toBe('ondevice');
});

test('a build without the model tells the story from Wikipedia', async () => {
  const phone = await guidingPhone(({ nativeModules }) => (nativeModules.OnDeviceModel = null));

  expect(phone.latest.source).toBe('wikipedia');
});

test('foreground-only guiding is not taken for parked while it is behind a map app', async () => {
  const phone = await phoneIn(ribeauville, ({ location }) => (location.scope = 'whenInUse'));
  await phone.start();
  phone.setAppState('background');
  await phone.towards(strasbourg, { minutes: 50 });

  phone.setAppState('active');
  await phone.wait({ minutes: 3 });

  expect(phone.townsTold()).toEqual(['Ribeauvillé', 'Strasbourg']);
});
