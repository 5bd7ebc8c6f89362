import { fireEvent, screen } from '@testing-library/react-native';

import { createEntry, logPastWorkout, press, renderApp } from '../support/renderApp';

const logBench = (appStore, daysAgo, weight) =>
  logPastWorkout(appStore, daysAgo, [createEntry('Bench Press', 5, weight)]);

async function openBenchPage({ isPremium }) {
  await renderApp({
    async seed(appStore, services) {
      if (isPremium) await services.billing.controls.subscribe();
      await logBench(appStore, 40, 180);
      await logBench(appStore, 2, 210);
    },
  });
  await press(/^Progress/);
  await press(/^Bench Press, /);
}

test('acceptance check 6: 210 × 5 after 200 × 5 is a record and adds 1,050 to the volume', async () => {
  await renderApp({ seed: (appStore) => logBench(appStore, 2, 200) });
  await press(/^Progress/);
  expect(screen.getByLabelText(/^1,000 lb · last week/)).toBeOnTheScreen();

  await press(/^Today/);
  await press('Add set');
  await press('Increase weight');
  await press('Increase weight');
  await press('Save set');
  await press(/^Progress/);

  expect(
    screen.getByRole('button', { name: /^Bench Press, new record 5 × 210 lb/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2,050 lb · last week/)).toBeOnTheScreen();
});

test('an empty Progress leads to Today', async () => {
  await renderApp();
  await press(/^Progress/);
  await press('Log a set');
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
});

test('the free exercise page hides the chart and older sets', async () => {
  await openBenchPage({ isPremium: false });
  expect(screen.queryByLabelText('Estimated 1RM chart')).toBeNull();
  expect(screen.queryByText('5 × 180 lb')).toBeNull();
  expect(screen.getByText('1 older workout')).toBeOnTheScreen();
});

test('a purchase from the locked chart shows the chart', async () => {
  await openBenchPage({ isPremium: false });
  await press(/Strength and volume charts/);
  await press(/^Buy/);
  expect(
    await screen.findByLabelText('Estimated 1RM chart', {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
});

test('the chart readout follows the selected point', async () => {
  await openBenchPage({ isPremium: true });
  expect(screen.getByLabelText('245 lb · Jan 13')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Estimated 1RM chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByLabelText('210 lb · Dec 6, 2026')).toBeOnTheScreen();
});
