import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { nodeSql } from '../../dev/replay/nodeServices';
import {
  button,
  finishOnboarding,
  install,
  launch,
  openTab,
  tap,
  withAccess,
} from '../support/screens';

const granting = (grants) => (phone) => {
  withAccess({ permission: 'none' })(phone);
  phone.world.location.grants = grants;
};

test('the last card says where positions and place names go', async () => {
  await install();

  await tap('Next');
  await tap('Next');

  expect(screen.getByText(/geocoding service.*rounded coordinates go to Wikipedia/)).toBeVisible();
});

test("a build with Android's model says what that sends", async () => {
  await install({ arrange: ({ shell }) => (shell.modelReportsUsage = true) });

  await tap('Next');
  await tap('Next');

  expect(screen.getByText(/sends usage metrics to Google/)).toBeVisible();
});

test('finishing asks for foreground location, then background', async () => {
  const phone = await install({ arrange: granting(['foreground', 'background']) });

  await finishOnboarding();

  expect(phone.world.location.prompts).toEqual(['foreground', 'background']);
});

test.each([
  ['foreground', []],
  ['background', ['foreground']],
])('refusing %s location still reaches Guide', async (_, grants) => {
  await install({ arrange: granting(grants) });

  await finishOnboarding();

  expect(button('Start Guiding')).toBeVisible();
});

test('onboarding can be replayed from Settings', async () => {
  await launch();
  await openTab('Settings');

  await tap('Replay onboarding');

  expect(screen.getByText('Every town has a story')).toBeVisible();
});

describe('a database that cannot be opened', () => {
  const DAMAGED = 'This was a database once. '.repeat(100);
  const damage = ({ folder }) => writeFileSync(`${folder}/guide.db`, DAMAGED);

  test('gives a screen that says so', async () => {
    await install({ arrange: damage });

    expect(screen.getByText('Your saved data could not be opened')).toBeVisible();
  });

  test('is never wiped', async () => {
    const phone = await install({ arrange: damage });

    await tap('Try again');

    expect(readFileSync(`${phone.folder}/guide.db`, 'utf8')).toBe(DAMAGED);
  });

  test('opens on another try once the trouble has passed', async () => {
    await install({ openSql: jest.fn(nodeSql()).mockRejectedValueOnce(new Error('Disk error')) });

    await tap('Try again');

    expect(await screen.findByText('Every town has a story')).toBeVisible();
  });
});
