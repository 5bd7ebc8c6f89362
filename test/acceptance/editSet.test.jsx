import { screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, createEntry, logPastWorkout, press, renderApp } from '../support/renderApp';
import {
  listSetRowNames,
  openSettingsFromWorkout,
  seedActiveWorkout,
  selectOption,
  typeInto,
} from '../support/todaySteps';

const RECORD_ROW_NAME = 'Set 1, 5 × 210 lb, logged by hand, personal record, last time 5 × 200 lb';

function renderRecordWorkout() {
  return renderApp({
    seed: async (appStore) => {
      await logPastWorkout(appStore, 3, [createEntry('Bench Press', 5, 200)]);
      await seedActiveWorkout(createEntry('Bench Press', 5, 210))(appStore);
    },
  });
}

async function deleteFirstSet() {
  await press(/^Set 1/);
  await press('Delete set');
}

async function swipeSetRow(translationX, state = State.END) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state, translationX },
  ]);
  await advanceTime(50);
}

async function switchUnit(unit) {
  await openSettingsFromWorkout();
  await selectOption(unit);
  await press('Back');
}

test('acceptance check 11: undo within 5 s restores the set and its record', async () => {
  await renderRecordWorkout();
  await deleteFirstSet();
  expect(listSetRowNames()).toEqual([]);
  expect(screen.queryByText('1 PR')).toBeNull();

  await advanceTime(4700);
  await press('Undo');

  expect(listSetRowNames()).toEqual([RECORD_ROW_NAME]);
  expect(screen.getByText('1 PR')).toBeOnTheScreen();
});

test('Undo is gone after 5 s', async () => {
  await renderRecordWorkout();
  await deleteFirstSet();
  await advanceTime(5100);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a failed undo can be tried again', async () => {
  const { storage } = await renderRecordWorkout();
  await deleteFirstSet();
  storage.controls.isDiskFull = true;
  await press('Undo');
  storage.controls.isDiskFull = false;
  await press('Undo');
  expect(listSetRowNames()).toEqual([RECORD_ROW_NAME]);
});

test('a swipe deletes the set and offers Undo', async () => {
  await renderRecordWorkout();
  await swipeSetRow(-120);
  expect(listSetRowNames()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test.each([
  ['short', -60, State.END],
  ['cancelled', -120, State.CANCELLED],
])('a %s swipe deletes nothing', async (description, translationX, state) => {
  await renderRecordWorkout();
  await swipeSetRow(translationX, state);
  expect(listSetRowNames()).toEqual([RECORD_ROW_NAME]);
});

test('a failed deletion keeps the sheet open and offers no Undo', async () => {
  const { storage } = await renderRecordWorkout();
  storage.controls.isDiskFull = true;
  await deleteFirstSet();
  expect(screen.getByRole('button', { name: 'Delete set' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('lowering the weight of a record set removes its mark', async () => {
  await renderRecordWorkout();
  await press(/^Set 1/);
  typeInto('Weight', '195');
  await press('Save');
  expect(listSetRowNames()).toEqual(['Set 1, 5 × 195 lb, logged by hand, last time 5 × 200 lb']);
});

test('a set can be moved to another exercise', async () => {
  await renderRecordWorkout();
  await press(/^Set 1/);
  await press('Change exercise');
  typeInto('Search exercises', 'front squat');
  await press('Front Squat');
  await press('Save');
  expect(screen.getByRole('link')).toHaveTextContent('Front Squat');
});

test('a unit switch mid-workout converts the sets and keeps the record', async () => {
  await renderRecordWorkout();
  await switchUnit('kg');
  expect(listSetRowNames()).toEqual([
    'Set 1, 5 × 95.3 kg, logged by hand, personal record, last time 5 × 90.7 kg',
  ]);
});

test('editing only the reps in another unit leaves the weight as it was entered', async () => {
  await renderRecordWorkout();
  await switchUnit('kg');
  await press(/^Set 1/);
  await press('Increase reps');
  await press('Save');
  await switchUnit('lb');
  expect(screen.getByText('6 × 210 lb')).toBeOnTheScreen();
});
