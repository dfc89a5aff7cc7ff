import { screen } from '@testing-library/react-native';
import { hunawihr } from '../support/places';
import { launchAndGuide, openTab, tap } from '../support/screens';

let phone;

beforeEach(async () => {
  phone = await launchAndGuide();
  await phone.wait({ minutes: 1 });
});

const linkRequests = () =>
  phone.requests.filter(({ url }) => url.searchParams.get('action') === 'parse');

test('the byline gives the persona and a time that keeps up', async () => {
  await openTab('Magazine');

  await phone.wait({ minutes: 4 });
  await phone.wait({ seconds: 1 });

  expect(screen.getByText('Friendly road companion · 5 minutes ago · Wikipedia')).toBeVisible();
});

test('a story credits its article and the licence', async () => {
  await openTab('Magazine');

  expect(screen.getByText(/^Adapted from Wikipedia, “Ribeauvillé/)).toBeVisible();
  expect(screen.getByRole('link', { name: 'CC BY-SA 4.0' })).toBeVisible();
});

test('Play again speaks the story', async () => {
  await openTab('Magazine');
  phone.spoken = [];

  await tap('Play again');

  expect(phone.heard).toContain("you're in Ribeauvillé");
});

test.each(['Heritage', 'Food', 'Views', 'Nature', 'Markets', 'Museums'])(
  'the %s chip searches for its theme and the place',
  async (theme) => {
    await openTab('Magazine');

    await tap(theme, 'link');

    expect(new URL(phone.opened[0].url).searchParams.get('q')).toBe(`${theme} Ribeauvillé`);
  },
);

test('History opens a past story', async () => {
  await phone.through(hunawihr, { minutes: 3 });
  await openTab('Magazine');

  await tap(/^Ribeauvillé, \d minutes ago/);

  expect(screen.getByText(/you're in Ribeauvillé/)).toBeVisible();
});

test('links load when a story is first read, and not again', async () => {
  expect(linkRequests()).toHaveLength(0);

  for (const tab of ['Magazine', 'Guide', 'Magazine']) {
    await openTab(tab);
    await phone.wait({ seconds: 3 });
  }

  expect(linkRequests()).toHaveLength(2);
});

test('a locked phone loads no links, though Magazine was left open', async () => {
  await openTab('Magazine');
  await phone.wait({ seconds: 3 });
  await phone.setInFront(false);

  await phone.through(hunawihr, { minutes: 3 });
  await phone.wait({ seconds: 3 });

  expect(linkRequests()).toHaveLength(2);
});

test('links that failed to load can be tried again', async () => {
  phone.loseSignal();
  await openTab('Magazine');
  phone.regainSignal();

  await tap(/^Try again/);
  await phone.wait({ seconds: 3 });

  expect(screen.getByText('town-hall.example')).toBeVisible();
});

test('Force Template loads no links', async () => {
  await openTab('Settings');
  await tap(/^Force Template/, 'radio');

  await openTab('Magazine');

  expect(linkRequests()).toEqual([]);
});
