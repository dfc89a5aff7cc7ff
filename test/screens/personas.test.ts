import { screen } from '@testing-library/react-native';
import { CAPTAIN } from '../support/personas';
import { button, fire, launch, openPersonas, tap, type } from '../support/screens';

async function openWith(personas) {
  const phone = await launch({
    seed: (app) => Promise.all(personas.map((one) => app.personas.add(one))),
  });
  await openPersonas();
  return phone;
}

test('a persona can be heard before it is chosen', async () => {
  const phone = await openWith([]);

  await tap('Hear Local historian');

  expect(phone.heard).toContain('Every town began somewhere');
});

test('a screen reader can delete a persona', async () => {
  const phone = await openWith([CAPTAIN]);

  const row = screen.getByRole('radio', { name: /^Captain/ });
  await fire(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(phone.stored('personas')).toEqual([]);
});

test('an edit shows in the list', async () => {
  await openWith([CAPTAIN]);

  await tap('Edit Captain');
  await type('Name', 'Admiral');
  await tap('Save');

  expect(screen.getByRole('radio', { name: /^Admiral/ })).toBeVisible();
});

test('at twenty personas, adding is off and the list says why', async () => {
  await openWith(Array(20).fill(CAPTAIN));

  expect(button('Add persona')).toBeDisabled();
  expect(screen.getByText(/You have 20 personas, which is the limit/)).toBeVisible();
});

describe('the editor', () => {
  let phone;

  beforeEach(async () => {
    phone = await openWith([]);
    await tap('Add persona');
  });

  test('rejects a name of only spaces', async () => {
    await type('Name', '   ');

    await tap('Save');

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('says so as soon as a name is too long', async () => {
    await type('Name', 'x'.repeat(41));

    expect(screen.getByText('Use at most 40 characters.')).toBeVisible();
  });

  test('counts what a person sees, after trimming', async () => {
    await type('Name', ' 👨‍👩‍👧‍👦🇫🇷e\u0301 ');

    expect(screen.getByText('3/40')).toBeVisible();
  });

  test('adds a tone chip to the prompt', async () => {
    await type('Style prompt', 'A pirate');

    await tap('Dramatic');

    expect(screen.getByLabelText('Style prompt')).toHaveDisplayValue('A pirate, Dramatic');
  });

  test('saves the preset that the persona takes after', async () => {
    await type('Name', CAPTAIN.name);
    await type('Style prompt', CAPTAIN.stylePrompt);

    await tap(/^Energetic town wit/, 'radio');
    await tap('Save');

    expect(phone.stored('personas')).toMatchObject([{ takesAfter: 'wit' }]);
  });
});
