import { expect, test } from '@playwright/test';
import { addPersona, finishOnboarding, openApp, openTab, setDial, tap } from './devApp';

test.use({ deviceScaleFactor: 2 });

test("the README's screenshots", async ({ page }) => {
  const shoot = (name) =>
    page.getByTestId('app').screenshot({ path: `docs/screenshots/${name}.png` });
  await openApp(page, { width: 390, height: 780 });
  await finishOnboarding(page);

  await tap(page, 'Start Guiding');
  await expect(page.getByRole('heading', { name: 'Hunawihr' })).toBeVisible({ timeout: 120_000 });
  await expect(page.getByText('Speaking')).toBeVisible();
  await shoot('guide');

  await openTab(page, 'Magazine');
  await tap(page, 'Stop playing');
  await shoot('magazine');

  await openTab(page, 'Guide');
  await page.emulateMedia({ colorScheme: 'dark' });
  await setDial(page, 'Signal', 'Off');
  await expect(page.getByRole('heading', { name: 'Near Riquewihr' })).toBeVisible();
  await shoot('no-signal');
  await tap(page, 'Stop Guiding');

  await openTab(page, 'Settings');
  await tap(page, 'Personas');
  await addPersona(page, 'Sea captain');
  await shoot('personas');
});
