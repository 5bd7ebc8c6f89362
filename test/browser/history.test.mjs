import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { press, scrollDown, waitForText } from '../../scripts/screenshots/sceneSteps.mjs';
import { setUpPreviewBrowser } from '../support/setUpPreviewBrowser.mjs';

const WORKOUT_COUNT = 80;
const MAX_SCROLL_COUNT = 40;

const openApp = setUpPreviewBrowser();
let page;
let errors;

// One workout a day, whose reps are its age in days.
beforeEach(async () => {
  ({ page, errors } = await openApp());
  await page.evaluate(
    (workoutCount) =>
      window.repcallPreview.seed(async (appStore, { services, createEntry, logPastWorkout }) => {
        await appStore.actions.updateSettings({ onboarded: true });
        await services.billing.controls.subscribe({ plan: 'yearly' });
        for (let daysAgo = 1; daysAgo <= workoutCount; daysAgo += 1) {
          await logPastWorkout(appStore, daysAgo, [createEntry('Squat', daysAgo, 100)]);
        }
      }),
    WORKOUT_COUNT,
  );
  await press(page, /^History/);
  await waitForText(page, 'in a row');
});

afterEach(() => page.close());

test('scrolling History loads each page down to the first workout', async () => {
  const firstWorkout = page.getByText(`${WORKOUT_COUNT} × 100 lb`);
  for (let count = 0; count < MAX_SCROLL_COUNT && !(await firstWorkout.isVisible()); count += 1) {
    await scrollDown(page);
    await page.waitForTimeout(300);
  }
  assert.ok(await firstWorkout.isVisible());
  assert.deepEqual(errors, []);
});

test('a click on the Wednesday row of the activity grid opens a Wednesday', async () => {
  const grid = page.getByRole('img', { name: /workouts, / });
  const { width, height } = await grid.boundingBox();
  await grid.click({ position: { x: 0.8 * width, y: (2.5 / 7) * height } });

  await waitForText(page, 'Date and time');
  assert.match(await page.getByText(/day, \w+ \d+, \d{4}$/).textContent(), /^Wednesday/);
  assert.deepEqual(errors, []);
});
