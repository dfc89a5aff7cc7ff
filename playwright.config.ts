import { defineConfig } from '@playwright/test';
import { installedChromium } from './scripts/chromium';

const PORT = 8790;

export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'checks', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  reporter: 'list',
  workers: 1,
  // The first page waits for Metro's first bundle.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    launchOptions: installedChromium(),
    actionTimeout: 60_000,
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    // CI turns Metro's file watching off, so that writing a screenshot reloads nothing.
    env: { BROWSER: 'none', CI: '1' },
    timeout: 180_000,
  },
});
