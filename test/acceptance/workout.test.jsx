import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createEntry,
  logPastWorkout,
  press,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { listSetRowNames, seedActiveWorkout } from '../support/todaySteps';

const MINUTE_MS = 60_000;
const FOUR_HOURS_MS = 240 * MINUTE_MS;

function renderBenchWorkout() {
  return renderApp({ seed: seedActiveWorkout(createEntry('Bench Press', 5, 225)) });
}

async function discardWorkout() {
  await press('Workout menu');
  await press('Discard workout');
  await press('Discard');
}

test('the week strip counts this week’s workouts only', async () => {
  await renderApp({
    seed: async (appStore) => {
      await logPastWorkout(appStore, 5, [createEntry('Squat', 5, 300)]);
      await logPastWorkout(appStore, 4, [createEntry('Squat', 5, 200)]);
    },
  });
  expect(screen.getByText('1 workout · 1,000 lb')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: trained')).toBeOnTheScreen();
});

test('a barbell set shows its plates per side', async () => {
  await renderBenchWorkout();
  expect(screen.getByLabelText('Plates per side: 45, 45 lb')).toBeOnTheScreen();
});

test('a dumbbell set shows no plates', async () => {
  await renderApp({ seed: seedActiveWorkout(createEntry('Dumbbell Row', 8, 95)) });
  expect(screen.queryByLabelText(/^Plates per side/)).toBeNull();
});

test('Same again repeats the latest set', async () => {
  await renderBenchWorkout();
  await press('Same again');
  await advanceTime(1000);
  await press('Same again');
  expect(screen.getAllByText('5 × 225 lb')).toHaveLength(3);
});

test('a double tap on Same again adds one set', async () => {
  await renderBenchWorkout();
  await press('Same again');
  await press('Same again');
  expect(listSetRowNames()).toHaveLength(2);
});

test('the summary shows time, volume, new records and the change since last time', async () => {
  await renderApp({
    seed: async (appStore) => {
      await logPastWorkout(appStore, 3, [createEntry('Bench Press', 5, 200)]);
      await seedActiveWorkout(createEntry('Bench Press', 5, 210))(appStore);
    },
  });
  jest.setSystemTime(Date.now() + 58 * MINUTE_MS);
  await press('Finish');

  expect(screen.getByLabelText('Time: 58 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume: 1,050 lb')).toBeOnTheScreen();
  expect(screen.getByText('1 new record')).toBeOnTheScreen();
  expect(screen.getByText('+10')).toBeOnTheScreen();
  expect(screen.getByText(/5% more volume than last time/)).toBeOnTheScreen();
});

test('finishing a workout with no sets skips the summary', async () => {
  await renderApp();
  await press('Start workout');
  await press('Finish');
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
});

test('a failed Finish keeps the workout active', async () => {
  const { storage } = await renderBenchWorkout();
  storage.controls.isDiskFull = true;
  await press('Finish');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(listSetRowNames()).toHaveLength(1);
});

test('a finished workout can be resumed', async () => {
  await renderBenchWorkout();
  await press('Finish');
  await press('Done');
  await press('Resume');
  expect(listSetRowNames()).toHaveLength(1);
});

test('a discarded workout cannot be resumed', async () => {
  await renderBenchWorkout();
  await discardWorkout();
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('Undo restores a discarded workout', async () => {
  await renderBenchWorkout();
  await discardWorkout();
  await press('Undo');
  expect(listSetRowNames()).toHaveLength(1);
});

test('another tab shows the elapsed time on the Today tab', async () => {
  await renderBenchWorkout();
  await press('History');
  await advanceTime(3000);
  expect(screen.getByRole('tab', { name: 'Today' })).toHaveTextContent(/0:03/);
});

describe('the 4 h rule', () => {
  test('a workout is still active a minute before the timeout', async () => {
    await restartApp(await renderBenchWorkout(), FOUR_HOURS_MS - MINUTE_MS);
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  test('a launch after the timeout finds the workout finished and kept', async () => {
    await restartApp(await renderBenchWorkout(), FOUR_HOURS_MS);
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
    expect(screen.getByText('1 workout · 1,125 lb')).toBeOnTheScreen();
  });

  test('a return to the foreground after the timeout finishes the workout', async () => {
    const { appState } = await renderBenchWorkout();
    await act(async () => appState.controls.setActive(false));
    jest.setSystemTime(Date.now() + FOUR_HOURS_MS);
    await act(async () => appState.controls.setActive(true));
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  test('a set after the timeout starts a new workout', async () => {
    await renderBenchWorkout();
    jest.setSystemTime(Date.now() + FOUR_HOURS_MS);
    await press('Same again');
    expect(listSetRowNames()).toEqual(['Set 1, 5 × 225 lb, logged by hand, last time 5 × 225 lb']);
  });
});

describe('an unreadable stored workout', () => {
  async function seedCorruptWorkout(appStore, { storage }) {
    await logPastWorkout(appStore, 1, [createEntry('Squat', 5, 200)]);
    const workoutId = await logPastWorkout(appStore, 2, [createEntry('Squat', 5, 300)]);
    const keys = await storage.getAllKeys();
    await storage.setItem(
      keys.find((key) => key.includes(workoutId)),
      '{"version":',
    );
  }

  test('is reported, and the other workouts load', async () => {
    await renderApp({ seed: seedCorruptWorkout });
    expect(screen.getByText('1 saved item couldn’t be read')).toBeOnTheScreen();
    expect(screen.getByText('1 workout · 1,000 lb')).toBeOnTheScreen();
  });

  test('is not reported again after the notice is dismissed', async () => {
    const services = await renderApp({ seed: seedCorruptWorkout });
    await press('Dismiss');
    await restartApp(services);
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
  });
});
