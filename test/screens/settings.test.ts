import { screen } from '@testing-library/react-native';
import { button, fire, launch, launchAndGuide, openTab, tap } from '../support/screens';

async function openSettings(options) {
  const phone = await launch(options);
  await openTab('Settings');
  return phone;
}

const slide = (label, value) => fire(screen.getByLabelText(label), 'slidingComplete', value);

test('the voice test speaks at the chosen rate', async () => {
  const phone = await openSettings();

  await slide('Speech rate', 1.2999999523);
  await tap('Test the voice');

  expect(phone.spoken).toMatchObject([{ rate: 1.3 }]);
});

test('the gap is saved', async () => {
  const phone = await openSettings();

  await slide('Min gap between intros', 12);

  expect(phone.stored('settings')).toMatchObject([{ minGapMin: 12 }]);
});

test('the narration mode is saved', async () => {
  const phone = await openSettings();

  await tap(/^Force Template/, 'radio');

  expect(phone.stored('settings')).toMatchObject([{ mode: 'template' }]);
});

test('miles are saved', async () => {
  const phone = await openSettings();

  await fire(screen.getByLabelText('Distances in miles'), 'valueChange', true);

  expect(phone.stored('settings')).toMatchObject([{ distanceUnit: 'mi' }]);
});

test('the guide language is saved', async () => {
  const phone = await openSettings();

  await tap(/^Guide language/);
  await tap('日本語', 'radio');

  expect(phone.stored('settings')).toMatchObject([{ language: 'ja' }]);
});

test('saying no to Clear history keeps it', async () => {
  const phone = await launchAndGuide();
  phone.saysYes = false;
  await openTab('Settings');

  await tap('Clear history');

  expect(phone.questions).toEqual(['Clear history']);
  expect(phone.stored('narrations')).toHaveLength(1);
});

test.each([
  [['de-AT'], 'Führung starten'],
  [['zh-Hant-TW'], '開始導覽'],
  [['sv-SE', 'fr-FR'], 'Lancer le guide'],
  [['sv-SE'], 'Start Guiding'],
])('a phone set to %s reads "%s"', async (tags, start) => {
  await launch({ languageTags: () => tags });

  expect(button(start)).toBeVisible();
});

test("the guide language starts as the phone's", async () => {
  const phone = await launch({ languageTags: () => ['nl-BE'] });

  await tap('Start de gids');

  expect(phone.heard).toBe('Je gids staat aan.');
});
