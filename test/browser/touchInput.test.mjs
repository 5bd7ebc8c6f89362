// Covers what Jest cannot: hit testing, gesture recognition and layout.
import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { press } from '../../scripts/screenshots/sceneSteps.mjs';
import { setUpPreviewBrowser } from '../support/setUpPreviewBrowser.mjs';

const SEEDED_SET_COUNT = 12;

const openApp = setUpPreviewBrowser();
let page;

const getButton = (name) => page.getByRole('button', { name, exact: true });
const countSetRows = () => getButton(/^Set \d+, /).count();

async function dragFrom(locator, deltaX) {
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

beforeEach(async () => {
  ({ page } = await openApp());
  await page.evaluate(
    (setCount) =>
      window.repcallPreview.seed(async ({ actions }, { createEntry }) => {
        await actions.updateSettings({ onboarded: true });
        const entries = [createEntry('Squat', 5, 225, { setCount })];
        await actions.addSets({ entries, source: 'manual' });
      }),
    SEEDED_SET_COUNT,
  );
});

afterEach(() => page.close());

test('a second tap on Save, while the sheet slides out, saves nothing', async () => {
  await press(page, 'Add set');
  await getButton('Save set').dblclick({ delay: 20 });
  await page.getByText('Save set').waitFor({ state: 'detached' });
  assert.equal(await countSetRows(), SEEDED_SET_COUNT + 1);
});

test('a swipe deletes a set without opening it', async () => {
  await dragFrom(getButton(/^Set 12, /), -150);
  await getButton('Undo').waitFor();
  assert.equal(await countSetRows(), SEEDED_SET_COUNT - 1);
});

test('holding a stepper button repeats the step', async () => {
  await press(page, 'Add set');
  await getButton('Increase reps').hover();
  await page.mouse.down();
  const repsField = await page.getByLabel('Reps', { exact: true }).elementHandle();
  await page.waitForFunction((field) => Number(field.value) >= 10, repsField);
  await page.mouse.up();
  assert.ok(Number(await repsField.inputValue()) >= 10);
});

test('the list scrolls to a new set', async () => {
  await press(page, 'Add set');
  await page.getByLabel('Sets', { exact: true }).fill('10');
  await press(page, 'Save 10 sets');
  const newRow = await getButton(/^Set 22, /).elementHandle();
  const { y: dockTop } = await getButton('Log by voice').boundingBox();
  await page.waitForFunction(
    ([row, maxBottom]) => row.getBoundingClientRect().bottom < maxBottom,
    [newRow, dockTop],
  );
  assert.ok((await newRow.boundingBox()).y > 0);
});
