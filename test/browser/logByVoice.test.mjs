import assert from 'node:assert/strict';
import { test } from 'node:test';

import { press } from '../../scripts/screenshots/sceneSteps.mjs';
import { setUpPreviewBrowser } from '../support/setUpPreviewBrowser.mjs';

const VIEWPORTS = {
  'beside the dev panel': { width: 1280, height: 900 },
  'on a phone-sized screen': { width: 390, height: 844 },
};

const openApp = setUpPreviewBrowser();

async function countVoiceSets(page) {
  const setRows = page.getByRole('button', { name: /10 × 225 lb, logged by voice/ });
  await setRows.first().waitFor();
  return setRows.count();
}

for (const [description, viewport] of Object.entries(VIEWPORTS)) {
  test(`acceptance check 1: a spoken set is saved and survives a reload, ${description}`, async () => {
    const { page, errors } = await openApp({ viewport });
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
