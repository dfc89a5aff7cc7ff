import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { hunawihr, kaysersberg, nevadaDesert } from '../support/places';
import { button, launch, launchAndGuide, openTab, tap, withAccess } from '../support/screens';

const withNoSignal = (phone) => phone.loseSignal();

test('before the first fix, Guide waits for location', async () => {
  await launch();

  expect(screen.getByText('Waiting for location')).toBeVisible();
});

test('while idle, Guide shows the town and region without a word', async () => {
  const phone = await launch();

  await phone.wait({ minutes: 1 });

  expect(screen.getByRole('heading', { name: 'Ribeauvillé' })).toBeVisible();
  expect(screen.getByText('Grand Est')).toBeVisible();
  expect(phone.spoken).toEqual([]);
});

test('while idle, leaving Guide turns location off', async () => {
  const phone = await launch();

  await openTab('Magazine');

  expect(phone.world.location.running).toBeNull();
});

test('the bundled places are not loaded for the first screen', async () => {
  const loadPlaceData = jest.fn();

  await launch({ loadPlaceData });

  expect(loadPlaceData).not.toHaveBeenCalled();
});

test('in open country the offline label is the headline', async () => {
  const phone = await launch({ at: nevadaDesert, arrange: withNoSignal });

  await phone.wait({ seconds: 3 });

  expect(screen.getByRole('heading', { name: /^Near Elko, \d+ km$/ })).toBeVisible();
});

test('distances can be in miles', async () => {
  const seed = (app) => app.settings.update({ distanceUnit: 'mi' });
  const phone = await launch({ at: kaysersberg, arrange: withNoSignal, seed });

  await phone.wait({ seconds: 3 });

  expect(screen.getByText('Near Mulhouse, 27 mi')).toBeVisible();
});

test('the next place ahead is signposted', async () => {
  const phone = await launchAndGuide();

  await phone.towards(hunawihr, { seconds: 25 });

  expect(screen.getByLabelText('Coming up: Hunawihr, 1 km')).toBeVisible();
});

test('one tap changes to the next persona', async () => {
  await launch();

  await tap('Persona: Friendly road companion');

  expect(button('Persona: Energetic town wit')).toBeVisible();
});

test('the state shows in words, as speaking and then as guiding', async () => {
  const phone = await launchAndGuide();

  await tap('Check This Town');
  await phone.wait({ seconds: 2 });
  expect(screen.getByText('Speaking')).toBeVisible();

  await phone.wait({ minutes: 1 });
  expect(screen.getByText('Guiding')).toBeVisible();
});

test.each(['Start Guiding', 'Pause', 'Replay', 'Check This Town', /^Persona/])(
  '%s is a target of 76 dp or more',
  async (name) => {
    await launch();

    expect(StyleSheet.flatten(button(name).props.style).minHeight).toBeGreaterThanOrEqual(76);
  },
);

describe('the screen', () => {
  test('stays awake while guiding', async () => {
    const phone = await launchAndGuide();

    expect(phone.shell.isKeptAwake).toBe(true);
  });

  test('may sleep on another tab', async () => {
    const phone = await launchAndGuide();

    await openTab('Magazine');

    expect(phone.shell.isKeptAwake).toBe(false);
  });

  test('may sleep after Stop', async () => {
    const phone = await launchAndGuide();

    await tap('Stop Guiding');

    expect(phone.shell.isKeptAwake).toBe(false);
  });
});

describe('location', () => {
  const denied = withAccess({ permission: 'none', canAskAgain: false });

  test('denied, it disables Check This Town', async () => {
    const phone = await launch({ arrange: denied });

    await phone.wait({ seconds: 5 });

    expect(button('Check This Town')).toBeDisabled();
  });

  test.each([
    ['denied', denied, /needs your location/, 'app'],
    ['approximate', withAccess({ isPrecise: false }), /Allow precise location/, 'app'],
    ['switched off', withAccess({ isSwitchedOn: false }), /switched off/, 'location'],
  ])('%s, it gets a banner that opens the right settings', async (_, arrange, message, page) => {
    const phone = await launch({ arrange });

    await tap('Open Settings');

    expect(screen.getByText(message)).toBeVisible();
    expect(phone.settingsOpened).toEqual([page]);
  });

  test('lapsed after "Allow Once", it is asked for again', async () => {
    const phone = await launch({ arrange: withAccess({ permission: 'none' }) });

    await tap('Allow location');

    expect(phone.world.location.prompts).toEqual(['foreground', 'background']);
  });

  test('allowed in the settings, it is noticed on return', async () => {
    const phone = await launch({ arrange: denied });
    await phone.setInFront(false);

    withAccess({ permission: 'background' })(phone);
    await phone.setInFront(true);

    expect(screen.getByText('Waiting for location')).toBeVisible();
  });

  test('in the foreground only, it still guides, with a notice', async () => {
    const phone = await launchAndGuide({ arrange: withAccess({ permission: 'foreground' }) });

    expect(screen.getByText('Guiding works only while this app is on screen.')).toBeVisible();
    expect(phone.heard).toContain("you're in Ribeauvillé");
  });
});

test('with no voice installed, a notice says how to add one', async () => {
  await launchAndGuide({ arrange: ({ world }) => (world.voice.installed = []) });

  expect(screen.getByText(/No voice for English\. Add one/)).toBeVisible();
});

test('after 45 minutes parked, Guide says why it stopped', async () => {
  const phone = await launchAndGuide();

  await phone.wait({ minutes: 45 });

  expect(screen.getByText(/stopped after 45 minutes without moving/)).toBeVisible();
});

test('swiping the app away ends guiding', async () => {
  const phone = await launchAndGuide();

  await screen.unmount();
  await phone.settle();

  expect(phone.world.location.running).toBeNull();
});
