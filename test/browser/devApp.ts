import { expect } from '@playwright/test';

const PANEL_HEIGHT = 52;

export const tap = (page, name) => page.getByRole('button', { name }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the dev entry with room for a phone screen of this size below the drive panel. */
export async function openApp(page, { width, height }) {
  await page.setViewportSize({ width, height: height + PANEL_HEIGHT });
  await page.goto('/');
}

export async function finishOnboarding(page) {
  await tap(page, 'Next');
  await tap(page, 'Next');
  await tap(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Start Guiding' })).toBeVisible();
}

export async function setDial(page, dial, position) {
  const button = page.getByRole('toolbar').getByRole('button', { name: `${dial}:` });
  while ((await button.getAttribute('aria-label')) !== `${dial}: ${position}`) await button.click();
}

export async function addPersona(page, name) {
  await tap(page, 'Add persona');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Style prompt' }).fill('Fond of the sea and of rhyme.');
  await tap(page, 'Save');
  await expect(page.getByRole('radio', { name })).toBeVisible();
}
