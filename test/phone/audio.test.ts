import { Platform } from 'react-native';
import { hunawihr, ribeauville } from '../support/places';
import { guidingPhone, phoneIn } from './lockedPhone';

async function report(phone, change) {
  phone.world.audioFocus.report(change);
  await phone.settle();
}

test('music is ducked during a story', async () => {
  const phone = await guidingPhone();

  expect(phone.world.audioFocus.isMusicDucked).toBe(true);
});

describe('other audio comes back', () => {
  test.each([
    ['ends', 'onDone'],
    ['fails', 'onError'],
    ['ends with no callback', null],
  ])('when a story %s', async (_, ending) => {
    const phone = await guidingPhone(({ speech }) => (speech.ending = ending));

    await phone.wait({ minutes: 3 });

    expect(phone.stories).toHaveLength(1);
    expect(phone.world.audioFocus.isMusicDucked).toBe(false);
  });

  test.each(['pause', 'stop', 'clearHistory'])('at once after %s', async (control) => {
    const phone = await guidingPhone();

    await phone.tap(control);

    expect(phone.world.audioFocus.isMusicDucked).toBe(false);
  });

  test('though the phone refuses at first', async () => {
    const phone = await guidingPhone();
    setTimeout.mockImplementation((callback, ms) => void phone.clock.setTimer(ms, callback));
    jest.spyOn(phone.audio, 'abandon').mockRejectedValueOnce(new Error('The session is busy'));

    await phone.tap('pause');
    await phone.wait({ seconds: 1 });

    expect(phone.world.audioFocus.isMusicDucked).toBe(false);
  });
});

describe('a call', () => {
  const onCall = ({ world }) => (world.audioFocus.isOnCall = true);

  test('under way when a town is due means silence', async () => {
    const phone = await guidingPhone(onCall);

    await phone.wait({ minutes: 2 });

    expect(phone.spoken).toEqual([]);
  });

  test('once over, lets the current town be told and not the one left behind', async () => {
    const phone = await guidingPhone(onCall);
    await phone.through(hunawihr, { minutes: 2 });

    phone.world.audioFocus.isOnCall = false;
    await phone.wait({ minutes: 1 });

    expect(phone.townsTold()).toEqual(['Hunawihr']);
  });

  test("at Start only puts off Wikipedia's credit", async () => {
    const phone = await guidingPhone(onCall);

    phone.world.audioFocus.isOnCall = false;
    await phone.wait({ seconds: 10 });

    expect(phone.heard).toMatch(/^Your guide is on\. Stories draw on Wikipedia\./);
  });

  test('explains why Replay is silent', async () => {
    const phone = await guidingPhone();
    onCall(phone);

    await phone.tap('replay');

    expect(phone.app.notices.all).toEqual([{ kind: 'audioBusy' }]);
  });
});

test.each([
  ['a call comes in', 'lost'],
  ["the car's audio disconnects", 'disconnected'],
])('a story stops for good when %s', async (_, change) => {
  const phone = await guidingPhone();
  phone.spoken = [];

  await report(phone, change);
  expect(phone.world.voice.voicesSpeaking).toBe(0);

  await report(phone, 'regained');
  await phone.wait({ minutes: 5 });
  expect(phone.spoken).toEqual([]);
});

describe("a map app's prompt", () => {
  test('already playing is allowed to finish first', async () => {
    const phone = await guidingPhone(({ world, clock }) => {
      world.audioFocus.isMapSpeaking = true;
      clock.setTimer(5500, () => (world.audioFocus.isMapSpeaking = false));
    });

    expect(phone.spoken[0].second).toBe(6);
  });

  test('makes the story yield', async () => {
    const phone = await guidingPhone();

    await report(phone, 'interrupted');
    await phone.wait({ seconds: 4 });

    expect(phone.world.voice.voicesSpeaking).toBe(0);
  });

  test('once over, lets the story go on from that sentence', async () => {
    const phone = await guidingPhone();
    await phone.wait({ seconds: 5 });
    const { sentence } = phone.spoken.splice(0).at(-1);

    await report(phone, 'interrupted');
    await phone.wait({ seconds: 4 });
    await report(phone, 'regained');
    await phone.wait({ minutes: 1 });

    const { text } = phone.latest;
    expect(text.indexOf(sentence)).toBeGreaterThan(0);
    expect(phone.heard).toBe(text.slice(text.indexOf(sentence)));
  });

  test('that never ends does not hold up the next town', async () => {
    const phone = await guidingPhone();

    await report(phone, 'interrupted');
    await phone.through(hunawihr, { minutes: 4 });

    expect(phone.heard).toContain("you're entering Hunawihr");
  });
});

test('Start in the driveway proves that the sound works, before any fix', async () => {
  const phone = await phoneIn(ribeauville);

  await phone.tap('start');

  expect(phone.heard).toBe('Your guide is on.');
});

test('with no voice for the language, the story is stored in silence, with a notice', async () => {
  const phone = await guidingPhone(({ speech }) => (speech.voices = ['de-DE']));

  expect([phone.townsTold(), phone.spoken]).toEqual([['Ribeauvillé'], []]);
  expect(phone.app.notices.all).toEqual([{ kind: 'noVoice', language: 'en' }]);
});

test.each([
  ['en', 'en-GB'],
  ['pt', 'pt-PT'],
  ['zh', 'zh-CN'],
  ['de', 'de-DE'],
])('Android is given the bare code %s, and iOS the variety %s', async (language, variety) => {
  const phone = await phoneIn(ribeauville);
  await phone.app.settings.update({ language });

  await phone.tap('start');

  expect(phone.spoken[0].languageTag).toBe(Platform.OS === 'android' ? language : variety);
});
