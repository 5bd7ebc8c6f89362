// Renders the PNG files in assets/ from assets/logo.svg: node scripts/renderIcons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { launchBrowser } from './preview/browser.mjs';

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);
const COLORS = 'color: #5AA9FF; --wave-color: #F2F5F8';
const BACKGROUND = 'background: radial-gradient(circle at 50% 30%, #1E3249, #0B0E12 80%)';

// Android masks an adaptive icon to its central 61%, hence the smaller logoScale.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.98, css: `${COLORS}; ${BACKGROUND}` },
  // The app's own copy, for 72 dp at three pixels per dp.
  { fileName: 'icon-small.png', size: 216, logoScale: 0.98, css: `${COLORS}; ${BACKGROUND}` },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.66, css: COLORS },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, logoScale: 0.66, css: 'color: #FFFFFF' },
  // One mid-blue that stands out on the light and on the dark splash background.
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.7, css: 'color: #3288EB' },
  {
    fileName: 'favicon.png',
    size: 96,
    logoScale: 1,
    css: `${COLORS}; ${BACKGROUND}; border-radius: 22%`,
  },
];

const logo = await readFile(new URL('logo.svg', ASSET_DIRECTORY), 'utf8');
const browser = await launchBrowser();
const page = await browser.newPage();

for (const { fileName, size, logoScale, css } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>body { margin: 0 } svg { display: block; scale: ${logoScale} }</style>
    <div style="${css}">${logo}</div>`);
  const path = fileURLToPath(new URL(fileName, ASSET_DIRECTORY));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
