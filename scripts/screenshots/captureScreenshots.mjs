// Captures each scene in ./scenes to screenshots/<size>/<theme>/<name>.png.
//
// A scene file exports `SCENES`, an array of:
//   name          the file name
//   history       'month' or 'tenYears' to start from a sample history
//   isOnboarded   false for a new install
//   isPremium     true for a subscriber
//   seed          an arrow function `(appStore, preview)` that runs in the browser before launch
//   run           `(page)`, the Playwright steps that reach the state
//   allowsErrors  true if the state logs a console error
import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { launchBrowser, openPreview } from '../preview/browser.mjs';
import { startPreviewServer } from '../preview/previewServer.mjs';

const STEP_TIMEOUT_MS = 20_000;
const ANIMATION_WAIT_MS = 700;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    themes: { type: 'string', default: 'dark,light' },
    sizes: { type: 'string', default: '390x844' },
    jobs: { type: 'string', default: '2' },
    scale: { type: 'string', default: '1' },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function loadScenes() {
  const directory = new URL('scenes/', import.meta.url);
  const fileNames = await readdir(directory);
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, directory))));
  const namePattern = new RegExp(options.only);
  return modules.flatMap(({ SCENES }) => SCENES).filter(({ name }) => namePattern.test(name));
}

async function seedScene(page, { history, isOnboarded = true, isPremium, seed }) {
  if (history) await page.evaluate(`repcallPreview.selectDataSource('${history}')`);
  await page.evaluate(`repcallPreview.seed(async (appStore, preview) => {
    if (${isOnboarded}) await appStore.actions.updateSettings({ onboarded: true });
    if (${isPremium}) await preview.services.billing.controls.subscribe({ plan: 'yearly' });
    await (${seed})?.(appStore, preview);
  })`);
}

async function captureScene(browser, url, scene, size) {
  const [width, height] = size.split('x').map(Number);
  const themes = options.themes.split(',');
  const { page, errors } = await openPreview(browser, url, {
    viewport: { width, height },
    deviceScaleFactor: Number(options.scale),
    colorScheme: themes[0],
  });
  try {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await seedScene(page, scene);
    await page.locator('[role=button], [role=tab]').first().waitFor();
    await scene.run?.(page);
    await page.addStyleTag({ content: '[data-testid="dev-overlay"] { display: none }' });

    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      const outputDirectory = `${options.output}/${size}/${theme}`;
      await mkdir(outputDirectory, { recursive: true });
      await page.screenshot({ path: `${outputDirectory}/${scene.name}.png` });
    }
    if (errors.length > 0 && !scene.allowsErrors) throw new Error('The page logged errors.');
  } catch (error) {
    throw new Error([error.message, ...errors].join('\n'), { cause: error });
  } finally {
    await page.close();
  }
}

async function reportCapture(browser, url, scene, size) {
  try {
    await captureScene(browser, url, scene, size);
    console.log(`captured ${scene.name} at ${size}`);
  } catch (error) {
    console.error(`FAILED ${scene.name} at ${size}: ${error.message}`);
    process.exitCode = 1;
  }
}

const scenes = await loadScenes();
const browser = await launchBrowser();
const server = await startPreviewServer();
const runJob = pLimit(Number(options.jobs));
try {
  const captures = options.sizes
    .split(',')
    .flatMap((size) =>
      scenes.map((scene) => runJob(() => reportCapture(browser, server.url, scene, size))),
    );
  await Promise.all(captures);
} finally {
  await browser.close();
  server.stop();
}
