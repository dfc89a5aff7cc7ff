import { chromium } from '@playwright/test';
import brand from '../src/design/brand.json';
import { installedChromium } from './chromium';
import { runCommand } from './runCommand';

/** A road sign whose town name is a sound wave, on a canvas of 100 by 100. */
function mark(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
      fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round">
    <rect x="14" y="19" width="72" height="46" rx="9" />
    <path d="M30 39v6 M40 34v16 M50 30v24 M60 36v12 M70 40v4 M32 66v16 M68 66v16" />
  </g>`;
}

function ground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${brand.accent}" />`;
}

const IMAGES = [
  { name: 'icon', pixels: 1024, drawing: ground(0) + mark(0.9) },
  { name: 'splash', pixels: 1024, drawing: ground(50) + mark(0.72) },
  // Android crops an adaptive icon to its middle.
  { name: 'mark', pixels: 1024, drawing: mark(0.56) },
  { name: 'notification', pixels: 96, drawing: mark(1.2) },
];

runCommand(async () => {
  const browser = await chromium.launch(installedChromium());
  for (const { name, pixels, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
