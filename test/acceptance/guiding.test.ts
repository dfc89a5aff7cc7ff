import { screen } from '@testing-library/react-native';
import { hunawihr, kaysersberg, riquewihr, strasbourg } from '../support/places';
import {
  button,
  finishOnboarding,
  install,
  launch,
  launchAndGuide,
  openTab,
  tap,
  withAccess,
} from '../support/screens';

const placesOf = (phone) => phone.stored('narrations').map(({ visit }) => visit.placeName);

describe('1. First launch', () => {
  beforeEach(async () => {
    await install({ arrange: withAccess({ permission: 'none' }) });
    await finishOnboarding();
  });

  test('Guide opens in idle', () => {
    expect(screen.getByText('Ready')).toBeVisible();
    expect(button('Start Guiding')).toBeEnabled();
  });

  test('Magazine shows the empty state', async () => {
    await openTab('Magazine');

    expect(screen.getByText('No stories yet — start guiding.')).toBeVisible();
  });
});

describe('2. Entering a town', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAndGuide();
    await phone.wait({ minutes: 3 });
    await phone.through(hunawihr, { minutes: 5 });
  });

  test('one narration is spoken', () => {
    expect(phone.heard.match(/you're entering Hunawihr/g)).toHaveLength(1);
  });

  test('one narration is stored', () => {
    expect(placesOf(phone)).toEqual(['Ribeauvillé', 'Hunawihr']);
  });

  test('it appears in Magazine', async () => {
    await openTab('Magazine');

    expect(screen.getByText(/you're entering Hunawihr/)).toBeVisible();
  });
});

describe('3. Gap respected', () => {
  test('of two towns a minute apart, the second starts once three minutes have passed', async () => {
    const phone = await launchAndGuide();
    await phone.wait({ seconds: 15 });

    await phone.through(hunawihr, { minutes: 3 });

    const [first, second] = phone
      .stored('narrations')
      .map(({ createdAt }) => Date.parse(createdAt));
    expect(second - first).toBeGreaterThanOrEqual(180_000);
    expect(second - first).toBeLessThan(185_000);
  });
});

describe('4. Pause and Replay', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAndGuide();
  });

  test('Pause stops the speech', async () => {
    expect(phone.world.voice.voicesSpeaking).toBe(1);

    await tap('Pause');

    expect(phone.world.voice.voicesSpeaking).toBe(0);
  });

  test('no intro plays in a new town', async () => {
    await tap('Pause');
    phone.spoken = [];

    await phone.through(riquewihr, { minutes: 5 });

    expect(phone.spoken).toEqual([]);
  });

  test('Replay speaks the last text again', async () => {
    await tap('Pause');
    await phone.through(riquewihr, { minutes: 4 });
    phone.spoken = [];

    await tap('Replay');
    await phone.wait({ minutes: 1 });

    expect(phone.stored('narrations').map(({ text }) => text)).toEqual([phone.heard]);
  });
});

describe('5. On-demand check', () => {
  test('Check This Town makes a new narration with the manual trigger', async () => {
    const phone = await launchAndGuide();

    await tap('Check This Town');
    await phone.wait({ seconds: 10 });

    expect(phone.stored('narrations').map(({ trigger }) => trigger)).toEqual(['auto', 'manual']);
  });
});

describe('6. No on-device model', () => {
  test('the source badge shows Wikipedia', async () => {
    await launchAndGuide({ at: strasbourg });

    expect(screen.getByText('Wikipedia')).toBeVisible();
  });

  test('the text comes from the summary', async () => {
    const phone = await launchAndGuide({ at: strasbourg });

    expect(phone.stored('narrations')[0].text).toContain('Strasbourg is known for its plum tart');
    expect(phone.requests.at(-1).url.pathname).toContain('/page/summary/');
  });
});

describe('7. Wikipedia unreachable', () => {
  test('a Template narration mentions the rain', async () => {
    const phone = await launchAndGuide({
      arrange: ({ world }) => (world.weather = 'rain'),
      fetch: () => Promise.reject(new TypeError('Blocked')),
    });
    await phone.wait({ seconds: 30 });

    expect(screen.getByText('Template')).toBeVisible();
    expect(phone.heard).toContain('rain');
  });
});

describe('8. Fully offline', () => {
  test('Guide shows the nearest large city and its distance', async () => {
    const phone = await launch({ at: kaysersberg, arrange: (fresh) => fresh.loseSignal() });

    await phone.wait({ seconds: 3 });

    // 0.386° of latitude and 0.065° of longitude make 43.2 km.
    expect(screen.getByText('Near Mulhouse, 43 km')).toBeVisible();
  });
});
