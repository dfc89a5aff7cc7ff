import { screen } from '@testing-library/react-native';
import { fakeWikipedia } from '../../dev/standIns/fakeWikipedia';
import { CAPTAIN } from '../support/personas';
import { hunawihr, ribeauville, riquewihr } from '../support/places';
import { launch, launchAndGuide, openPersonas, openTab, tap, type } from '../support/screens';
import { richSummary } from '../support/wiki';

describe('9. Custom persona', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAndGuide({ arrange: ({ world }) => (world.model.isInstalled = true) });
    await openPersonas();
    await tap('Add persona');
    await type('Name', CAPTAIN.name);
    await type('Style prompt', 'Salty');
    await tap('Save');
  });

  async function fixThePromptAndSelect() {
    await type('Style prompt', CAPTAIN.stylePrompt);
    await tap('Save');
    await tap(/^Captain/, 'radio');
  }

  test('a five-character prompt is rejected', () => {
    expect(screen.getByText('Use at least 10 characters.')).toBeVisible();
    expect(phone.stored('personas')).toEqual([]);
  });

  test('the fixed one is saved and selectable', async () => {
    await fixThePromptAndSelect();

    expect(screen.getByRole('radio', { name: /^Captain/ })).toBeChecked();
  });

  test('the next narration uses it', async () => {
    await fixThePromptAndSelect();

    await phone.through(hunawihr, { minutes: 3 });

    expect(phone.prompts.at(-1)).toContain(CAPTAIN.stylePrompt);
    expect(phone.stored('narrations').at(-1).personaId).toBe(phone.stored('personas')[0].id);
  });
});

describe('10. Related links', () => {
  let phone;

  beforeEach(async () => {
    const items = [...'abcdefgh'].map((name) => ({
      href: `https://${name}.example/`,
      text: `Site ${name}`,
    }));
    const wiki = {
      spotsNear: () => [{ title: 'Ribeauvillé', ...ribeauville }],
      article: () => ({
        summary: richSummary('Ribeauvillé', 'wine'),
        links: { heading: 'External links', items },
      }),
    };
    phone = await launchAndGuide({
      arrange: ({ world, clock }) => (world.wikipedia = fakeWikipedia(wiki, clock)),
    });
    await openTab('Magazine');
    await phone.wait({ seconds: 3 });
  });

  test('there are five external links at most', () => {
    expect(screen.getAllByRole('link', { name: /^Site .*example$/ })).toHaveLength(5);
  });

  test('the article is linked', () => {
    expect(screen.getByRole('link', { name: 'Ribeauvillé, wikipedia.org' })).toBeVisible();
  });

  test('the map link opens the maps app', async () => {
    await tap('Ribeauvillé, Open in maps', 'link');

    expect(phone.opened).toMatchObject([
      { kind: 'map', url: expect.stringMatching(/48\.19\d+,7\.3/) },
    ]);
  });
});

describe('11. Clear history', () => {
  beforeEach(async () => {
    const phone = await launch({ seed: (app) => app.personas.add(CAPTAIN) });
    await tap('Start Guiding');
    for (const town of [ribeauville, hunawihr, riquewihr])
      await phone.through(town, { minutes: 2 });
    expect(phone.stored('narrations')).toHaveLength(3);
    await openTab('Settings');
    await tap('Clear history');
  });

  test('Magazine shows the empty state', async () => {
    await openTab('Magazine');

    expect(screen.getByText('No stories yet — start guiding.')).toBeVisible();
  });

  test('the personas remain', async () => {
    await tap(/^Personas/);

    expect(screen.getByRole('radio', { name: /^Captain/ })).toBeVisible();
  });
});
