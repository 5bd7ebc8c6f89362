import { fireEvent, screen } from '@testing-library/react-native';

import { WEEKS_PER_PAGE } from '../../domain/history/activityGrid';
import { advanceTime, createEntry, logPastWorkout, press, renderApp } from '../support/renderApp';
import { selectOption, typeInto } from '../support/todaySteps';

const SQUAT_ENTRIES = [createEntry('Squat', 5, 275, { setCount: 3 })];
const CELL_SIZE = 14;

/** Opens History with one workout for each of `daysAgoList`. */
async function renderHistory(daysAgoList, { isPremium = false } = {}) {
  await renderApp({
    seed: async (appStore, { billing }) => {
      if (isPremium) await billing.controls.subscribe({ plan: 'yearly' });
      for (const daysAgo of daysAgoList) await logPastWorkout(appStore, daysAgo, SQUAT_ENTRIES);
    },
  });
  await press(/^History/);
}

async function pressGridCell(weekIndex, dayIndex) {
  const grid = screen.getByRole('img', { name: /workouts?, / });
  fireEvent(grid, 'layout', { nativeEvent: { layout: { width: WEEKS_PER_PAGE * CELL_SIZE } } });
  const [locationX, locationY] = [weekIndex, dayIndex].map((index) => (index + 0.5) * CELL_SIZE);
  fireEvent(grid, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(grid);
  await advanceTime(50);
}

test('acceptance check 2: a fresh install shows "No workouts yet" and a Start button', async () => {
  await renderApp({ isOnboarded: false });
  await press('Continue');
  await press('Continue');
  await press(/^History/);

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  expect(screen.queryByText(/\d+ sets?/)).toBeNull();
});

test('Start in the empty History opens Today with a workout in progress', async () => {
  await renderHistory([]);
  await press('Start workout');
  expect(screen.getByRole('tab', { name: /^Today/, selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('the empty History leads to Import', async () => {
  await renderHistory([]);
  await press('Import from another app');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('a card shows the title, date, volume, top set and records', async () => {
  await renderApp({
    seed: async (appStore) => {
      await logPastWorkout(appStore, 3, SQUAT_ENTRIES);
      await logPastWorkout(appStore, 1, [...SQUAT_ENTRIES, createEntry('Squat', 2, 300)]);
    },
  });
  await press(/^History/);

  const name = 'Quads, Thu, Jan 14, 4,725 lb, 4 sets, 1 personal record';
  expect(screen.getByRole('button', { name })).toHaveTextContent(/1 PR.*4 setsSquat.*2 × 300 lb/);
});

test('workouts are listed under their months', async () => {
  await renderHistory([20, 2, 1], { isPremium: true });
  const headings = screen.getAllByRole('heading', { name: /^\w+ \d{4}$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});

test('the workout in progress is listed, and leads to Today', async () => {
  await renderApp({
    seed: ({ actions }) => actions.addSets({ entries: SQUAT_ENTRIES, source: 'manual' }),
  });
  await press(/^History/);
  expect(screen.getByText('In progress')).toBeOnTheScreen();

  await press(/^Quads, Fri, Jan 15/);

  expect(screen.getByRole('tab', { name: /^Today/, selected: true })).toBeOnTheScreen();
});

test('with only locked workouts, History offers Start beside the locked row', async () => {
  await renderHistory([20]);
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  expect(screen.getByText('1 older workout')).toBeOnTheScreen();
});

describe('the activity card', () => {
  test('shows the week streak', async () => {
    await renderHistory([28, 14, 7, 1], { isPremium: true });
    expect(screen.getByText('3 weeks in a row')).toBeOnTheScreen();
  });

  test('opens the workout of the day that was tapped', async () => {
    await renderHistory([8, 1], { isPremium: true });
    await pressGridCell(WEEKS_PER_PAGE - 2, 3);
    expect(screen.getByText('Thursday, January 7, 2027')).toBeOnTheScreen();
  });

  test('asks which workout to open on a day with two', async () => {
    await renderHistory([1, 1], { isPremium: true });
    await pressGridCell(WEEKS_PER_PAGE - 1, 3);
    await press('Workout 2');
    await advanceTime(1000);
    expect(screen.getByText('Thursday, January 14, 2027')).toBeOnTheScreen();
  });

  test('pages back as far as the first workout', async () => {
    await renderHistory([200, 1], { isPremium: true });
    await press('Earlier weeks');
    expect(screen.getByRole('img', { name: '1 workout, Mar 2026 – Aug 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  });

  test('is absent on the free tier', async () => {
    await renderHistory([20, 1]);
    expect(screen.queryByText('Activity')).toBeNull();
  });
});

describe('adding a past workout', () => {
  async function openForm(options) {
    await renderHistory([], options);
    await press('Add a past workout');
  }

  test('lists it at the chosen date and time once it has a set', async () => {
    await openForm({ isPremium: true });
    await press('Earlier month');
    await selectOption('Monday, December 7');
    typeInto('Hour', '7');
    typeInto('Minute', '45');
    await selectOption('AM');
    await press('Add workout');
    expect(await screen.findByText('Dec 7, 2026 at 7:45 AM')).toBeOnTheScreen();

    await press('Add set');
    await press('Save set');
    await press('Back');

    expect(screen.getByRole('button', { name: /, Mon, Dec 7, .*1 set$/ })).toBeOnTheScreen();
  });

  test('lists nothing if it is left without sets', async () => {
    await openForm();
    await press('Add workout');
    await press('Back');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('refuses a time later today', async () => {
    await openForm();
    await selectOption('Friday, January 15');
    await press('Add workout');
    expect(screen.getByText('That’s in the future. Pick an earlier time.')).toBeOnTheScreen();
  });

  test('offers no day after today', async () => {
    await openForm();
    expect(screen.getByRole('radio', { name: 'Saturday, January 16' })).toBeDisabled();
  });
});
