import { expect, test } from '@playwright/test';
import { addPersona, finishOnboarding, openApp, openTab, setDial, tap } from './devApp';

const SMALL_PHONE = { width: 360, height: 640 };

let errors;
let hosts;

test.beforeEach(({ page, context }) => {
  errors = [];
  hosts = new Set();
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', ({ message }) => errors.push(message));
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
});

test.afterEach(({ baseURL }) => {
  expect(errors).toEqual([]);
  expect([...hosts]).toEqual([baseURL]);
});

test('from onboarding through a drive, what the user made is there after a reload', async ({
  page,
}) => {
  await openApp(page, SMALL_PHONE);
  await finishOnboarding(page);

  await test.step('drive to the second village', async () => {
    await setDial(page, 'Speed', '30×');
    await tap(page, 'Start Guiding');
    await openTab(page, 'Magazine');
    await expect(page.getByText(/you're in Ribeauvillé/)).toBeVisible();
    await expect(page.getByText(/you're entering Hunawihr/)).toBeVisible({ timeout: 120_000 });
    await openTab(page, 'Guide');
    await tap(page, 'Stop Guiding');
  });

  await test.step('make two personas and swipe one away', async () => {
    await openTab(page, 'Settings');
    await tap(page, 'Personas');
    await addPersona(page, 'Captain');
    await addPersona(page, 'Poet');
    const { x, y, width, height } = await page
      .getByRole('radio', { name: 'Captain' })
      .boundingBox();
    await page.mouse.move(x + width - 10, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 10, y + height / 2, { steps: 20 });
    await page.mouse.up();
    await page.getByRole('button', { name: 'Delete' }).first().click();
    await expect(page.getByRole('radio', { name: 'Captain' })).toBeHidden();
  });

  await page.reload();

  await openTab(page, 'Magazine');
  await expect(page.getByText(/you're entering Hunawihr/)).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Personas');
  await expect(page.getByRole('radio', { name: /Captain|Poet/ })).toHaveText([/Poet/]);
});

for (const size of [SMALL_PHONE, { width: 640, height: 360 }]) {
  test(`at ${size.width}×${size.height}, Guide shows the longest name and five whole 76 dp controls`, async ({
    page,
  }) => {
    await openApp(page, size);
    await setDial(page, 'Route', 'Longest name');
    await finishOnboarding(page);

    await expect(page.getByRole('heading', { name: /^Saint-Remy/ })).toBeInViewport({ ratio: 1 });
    const controls = await page.getByTestId('app').getByRole('button').all();
    expect(controls).toHaveLength(5);
    for (const control of controls) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
      const { width, height } = await control.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(76);
    }
  });
}

test('leaving the editor asks before it loses what was typed', async ({ page }) => {
  await openApp(page, SMALL_PHONE);
  await finishOnboarding(page);
  await openTab(page, 'Settings');
  await tap(page, 'Personas');
  await tap(page, 'Add persona');
  await page.getByRole('textbox', { name: 'Name' }).fill('Captain');
  const refusing = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.getByLabel(/back/i).last().click();
  await refusing;

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Captain');
});

test("Clear history works on expo-sqlite's own files", async ({ page }) => {
  await openApp(page, SMALL_PHONE);
  await finishOnboarding(page);
  await tap(page, 'Check This Town');
  await expect(page.getByText('Speaking')).toBeVisible();
  page.on('dialog', (dialog) => dialog.accept());

  await openTab(page, 'Settings');
  await tap(page, 'Clear history');
  await openTab(page, 'Magazine');

  await expect(page.getByText('No stories yet')).toBeVisible();
  await expect(page.getByText('could not be cleared')).toHaveCount(0);
});
