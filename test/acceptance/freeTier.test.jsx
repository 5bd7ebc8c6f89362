import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createEntry,
  logPastWorkout,
  press,
  renderApp,
  restartApp,
} from '../support/renderApp';

const DAY_MS = 86_400_000;
const LOCKED_ROW = /^1 older workout/;

const queryWorkoutCard = () => screen.queryByRole('button', { name: /^Chest, / });

/** Opens History with one workout that is `daysAgo` days old. */
async function openHistory(daysAgo, { isPremium = false } = {}) {
  const services = await renderApp({
    seed: async (appStore, { billing }) => {
      if (isPremium) await billing.controls.subscribe();
      await logPastWorkout(appStore, daysAgo, [createEntry('Bench Press', 5, 225)]);
    },
  });
  await press('History');
  return services;
}

test('acceptance check 7: a 20-day-old workout is behind a locked row that opens the paywall', async () => {
  await openHistory(20);
  expect(queryWorkoutCard()).toBeNull();

  await press(LOCKED_ROW);
  expect(screen.getByRole('heading', { name: 'Get your older workout back' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
});

test('a workout is visible on day 14', async () => {
  await openHistory(14);
  expect(queryWorkoutCard()).toBeOnTheScreen();
});

test('a workout is hidden on day 15', async () => {
  await openHistory(15);
  expect(queryWorkoutCard()).toBeNull();
  expect(screen.getByRole('button', { name: LOCKED_ROW })).toBeOnTheScreen();
});

test('a workout becomes hidden when day 15 begins while the app is in the background', async () => {
  const { appState } = await openHistory(14);
  act(() => appState.controls.setActive(false));
  jest.setSystemTime(Date.now() + DAY_MS);
  act(() => appState.controls.setActive(true));
  await advanceTime(0);
  expect(queryWorkoutCard()).toBeNull();
});

describe('after a lapse', () => {
  async function relaunchAfterLapse() {
    const services = await openHistory(20, { isPremium: true });
    await restartApp(services, 366 * DAY_MS);
    await press('History');
  }

  test('older workouts are hidden', async () => {
    await relaunchAfterLapse();
    expect(queryWorkoutCard()).toBeNull();
  });

  test('a new subscription brings them back', async () => {
    await relaunchAfterLapse();
    await press(LOCKED_ROW);
    await press(/^Buy for/);
    expect(queryWorkoutCard()).toHaveTextContent(/Bench Press.*5 × 225 lb/);
  });
});
