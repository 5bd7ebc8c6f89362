import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchBrowser, openPreview } from '../../scripts/preview/browser.mjs';
import { startPreviewServer } from '../../scripts/preview/previewServer.mjs';
import { press } from '../../scripts/screenshots/sceneSteps.mjs';

const VIEWPORTS = {
  'beside the dev panel': { width: 1280, height: 900 },
  'on a phone-sized screen': { width: 390, height: 844 },
};

let server;
let browser;

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  server?.stop();
});

async function countVoiceSets(page) {
  const setRows = page.getByRole('button', { name: /10 × 225 lb, logged by voice/ });
  await setRows.first().waitFor();
  return setRows.count();
}

for (const [description, viewport] of Object.entries(VIEWPORTS)) {
  test(`acceptance check 1: a spoken set is saved and survives a reload, ${description}`, async () => {
    const { page, errors } = await openPreview(browser, server.url, { viewport });
    await press(page, 'Continue');
    await press(page, 'Continue');

    await press(page, 'Log by voice');
    await page.getByLabel('Transcript').fill('bench press three sets of ten at two-twenty-five');
    await press(page, 'Speak');
    await press(page, 'Confirm');
    assert.equal(await countVoiceSets(page), 3);

    await page.reload();
    assert.equal(await countVoiceSets(page), 3);
    assert.deepEqual(errors, []);
    await page.close();
  });
}
