import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeDeviceServices';
import {
  advanceTime,
  createEntry,
  logPastWorkout,
  press,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createTestServer, FIRST_LOGIN } from '../support/syncDevices';
import { selectOption, typeInto } from '../support/todaySteps';

const HOUR_MS = 60 * 60 * 1000;
const ANY_CARD_NAME = /^Quads, /;
const CARD_NAME = /^Quads, Thu, Jan 14/;
const SQUAT_ENTRIES = [createEntry('Squat', 5, 200), createEntry('Squat', 3, 250)];

const logYesterday = (appStore) => logPastWorkout(appStore, 1, SQUAT_ENTRIES);

async function logAndFinish({ actions }) {
  await actions.addSets({ entries: SQUAT_ENTRIES, source: 'manual' });
  await actions.finishWorkout();
}

/** Opens the newest workout that `seed` stored, and returns the services. */
async function renderDetail({ seed = logYesterday, isPremium = false, overrides } = {}) {
  const services = await renderApp({
    services: overrides,
    seed: async (appStore, { billing }) => {
      if (isPremium) await billing.controls.subscribe({ plan: 'yearly' });
      await seed(appStore);
    },
  });
  await press(/^History/);
  fireEvent.press(screen.getAllByRole('button', { name: ANY_CARD_NAME })[0]);
  await advanceTime(50);
  return services;
}

async function chooseOption(label) {
  await press('Workout options');
  await press(label);
}

describe('sets', () => {
  test('an edited set changes the card in History', async () => {
    await renderDetail();
    await press(/^Set 2, 3 × 250 lb/);
    await press('Increase reps');
    await press('Save');
    await press('Back');
    expect(screen.getByRole('button', { name: CARD_NAME })).toHaveTextContent(/2,000.lb.*4 × 250/);
  });

  test('an added set joins this workout and starts no other', async () => {
    await renderDetail();
    await press('Add set');
    await press('Save set');
    await press('Back');
    expect(screen.getByRole('button', { name: ANY_CARD_NAME })).toHaveAccessibleName(/14.*3 sets/);
  });

  test('Undo restores a deleted set', async () => {
    await renderDetail();
    await press(/^Set 2, 3 × 250 lb/);
    await press('Delete set');
    expect(await screen.findByLabelText('Volume: 1,000 lb')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByLabelText('Volume: 1,750 lb')).toBeOnTheScreen();
  });

  test('deleting the only set explains that the workout leaves History', async () => {
    await renderDetail({ seed: (appStore) => logPastWorkout(appStore, 1, [SQUAT_ENTRIES[0]]) });
    await press(/^Set 1/);
    await press('Delete set');
    expect(await screen.findByText(/shows in History once it has a set/)).toBeOnTheScreen();
  });
});

describe('the note', () => {
  async function typeNote(text) {
    await press(/Add a note/);
    typeInto('Note', text);
  }

  test('is still there after a restart', async () => {
    const services = await renderDetail();
    await typeNote('Belt on the last set');
    await press('Save note');
    await restartApp(services);
    await press(/^History/);
    await press(CARD_NAME);
    expect(screen.getByText('Belt on the last set')).toBeOnTheScreen();
  });

  test('is saved when its sheet is dismissed', async () => {
    await renderDetail();
    await typeNote('Belt on the last set');
    await act(() => fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape'));
    expect(await screen.findByText('Belt on the last set')).toBeOnTheScreen();
  });

  test('from another device survives dismissing an untouched sheet', async () => {
    const { createClient, documents, uid } = createTestServer();
    const cloud = createClient({ network: createFakeNetwork() });
    const { appState } = await renderDetail({ overrides: { cloud } });
    await act(() => cloud.signInWithPassword(FIRST_LOGIN.email, FIRST_LOGIN.password));
    await press(/Add a note/);

    const [workout] = documents.listRecords(uid, 'workouts');
    const edit = { ...workout, note: 'From the tablet', updatedAt: workout.updatedAt + 1 };
    documents.putRecord(uid, 'workouts', edit, documents.createSyncedAtMicros());
    await act(async () => appState.controls.setActive(true));
    await advanceTime(1000);
    await act(() => fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape'));
    await advanceTime(1000);
    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  test('is discarded by Cancel', async () => {
    await renderDetail();
    await typeNote('Belt on the last set');
    await press('Cancel');
    expect(await screen.findByText('Add a note')).toBeOnTheScreen();
  });

  test('returns for editing if it cannot be saved on dismissal', async () => {
    const { storage } = await renderDetail();
    await typeNote('Belt on the last set');
    storage.controls.isDiskFull = true;
    await act(() => fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape'));
    await advanceTime(1000);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Belt on the last set');
  });
});

describe('the date', () => {
  async function moveWorkout(dayName) {
    await press(/Date and time/);
    await selectOption(dayName);
    await press('Save date');
  }

  test('a new date moves the card in History', async () => {
    await renderDetail();
    await moveWorkout('Monday, January 4');
    await press('Back');
    expect(screen.getByRole('button', { name: ANY_CARD_NAME })).toHaveAccessibleName(/Mon, Jan 4/);
  });

  test('moving a workout before a heavier one makes it a record', async () => {
    await renderDetail({
      seed: async (appStore) => {
        await logPastWorkout(appStore, 9, [createEntry('Squat', 5, 200)]);
        await logPastWorkout(appStore, 3, [createEntry('Squat', 5, 300)]);
        await logYesterday(appStore);
      },
    });
    expect(screen.queryByText('1 new record')).toBeNull();
    await moveWorkout('Friday, January 8');
    expect(await screen.findByText('1 new record')).toBeOnTheScreen();
  });

  test('the free tier cannot move a workout to a day that it hides', async () => {
    const services = await renderDetail();
    await restartApp(services, 24 * HOUR_MS);
    await press(/^History/);
    await press(CARD_NAME);
    await press(/Date and time/);
    expect(screen.getByRole('radio', { name: 'Saturday, January 2' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'Friday, January 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Earlier month' })).toBeDisabled();
  });
});

describe('resuming', () => {
  test('a workout that just ended continues on Today', async () => {
    await renderDetail({ seed: logAndFinish });
    await press('Resume workout');
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Set 2, 3 × 250 lb/ })).toBeOnTheScreen();
  });

  test('is not offered for yesterday’s workout', async () => {
    await renderDetail();
    expect(screen.queryByRole('button', { name: 'Resume workout' })).toBeNull();
  });

  test('is refused if the 4 hours ran out while the screen was open', async () => {
    const { clock } = await renderDetail({ seed: logAndFinish });
    clock.controls.offsetMs = 4 * HOUR_MS;
    await press('Resume workout');
    expect(screen.getByText('This workout ended too long ago to resume.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('Undo restores the workout with its sets', async () => {
    await renderDetail();
    await chooseOption('Delete workout');
    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByRole('button', { name: CARD_NAME })).toHaveAccessibleName(/2 sets/);
  });

  test('a failed write keeps the workout and says so', async () => {
    const { storage } = await renderDetail();
    storage.controls.isDiskFull = true;
    await chooseOption('Delete workout');
    expect(screen.getByText(/^Couldn’t delete the workout/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: CARD_NAME })).toBeOnTheScreen();
  });
});

describe('Premium', () => {
  test('a subscriber saves the workout as a routine', async () => {
    await renderDetail({ isPremium: true });
    await chooseOption('Save as routine');
    expect(await screen.findByDisplayValue('Quads')).toBeOnTheScreen();
  });

  test('"Save as routine" opens the paywall on the free tier', async () => {
    await renderDetail();
    await chooseOption('Save as routine');
    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  test('Export opens the paywall on the free tier', async () => {
    await renderDetail();
    await press('Export');
    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  test('an open workout locks when it becomes 15 days old', async () => {
    const { appState, clock } = await renderDetail({
      seed: (appStore) => logPastWorkout(appStore, 14, SQUAT_ENTRIES),
    });
    await act(() => appState.controls.setActive(false));
    clock.controls.offsetMs = 24 * HOUR_MS;
    await act(() => appState.controls.setActive(true));

    expect(screen.getByText('This workout needs Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Set 1/ })).toBeNull();
  });
});
