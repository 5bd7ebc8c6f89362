import assert from 'node:assert/strict';
import { test } from 'node:test';

import { press, waitForText } from '../../scripts/screenshots/sceneSteps.mjs';
import { setUpPreviewBrowser } from '../support/setUpPreviewBrowser.mjs';

const HANDLE_CENTER_OFFSET = 28;

const openApp = setUpPreviewBrowser();

/** Opens a new install, taps Routines, and buys Premium on the paywall that follows. */
async function buyPremiumForRoutines() {
  const preview = await openApp();
  for (const name of ['Continue', 'Continue', 'Routines', /^Buy/]) await press(preview.page, name);
  await waitForText(preview.page, 'No routines yet');
  return preview;
}

test('a sandbox purchase survives a reload', async () => {
  const { page, errors } = await buyPremiumForRoutines();

  await page.reload();
  await page.waitForFunction('window.repcallPreview');
  const entitlement = await page.evaluate('repcallPreview.services.billing.getEntitlement()');

  assert.equal(entitlement.premium, true);
  assert.deepEqual(errors, []);
  await page.close();
});

test('dragging a handle reorders the exercises of a routine', async () => {
  const { page, errors } = await buyPremiumForRoutines();
  await press(page, 'New routine');
  for (const name of ['Bench Press', 'Squat']) {
    await press(page, 'Add exercise');
    await page.getByLabel('Search exercises').fill(name);
    await press(page, name);
    await page.getByLabel('Search exercises').waitFor({ state: 'detached' });
  }
  const rows = page.getByRole('button', { name: /sets of 10 reps$/ });

  const { x, y, width, height } = await rows.first().boundingBox();
  const handleX = x + width + HANDLE_CENTER_OFFSET;
  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  for (let offset = 0; offset <= height * 1.2; offset += 4) {
    await page.mouse.move(handleX, y + height / 2 + offset);
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  await page.mouse.up();

  await rows.first().filter({ hasText: 'Squat' }).waitFor();
  assert.deepEqual(errors, []);
  await page.close();
});
