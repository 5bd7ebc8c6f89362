import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  createEntry,
  logPastWorkout,
  press,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { listSetRowNames, selectOption, typeInto } from '../support/todaySteps';

async function openManualSheet(options) {
  const services = await renderApp({
    seed: (appStore) => logPastWorkout(appStore, 2, [createEntry('Squat', 8, 100)]),
    ...options,
  });
  await press('Add set');
  return services;
}

test('acceptance check 5: two taps raise 100 lb to 110, with a haptic for each', async () => {
  const { haptics } = await openManualSheet();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('100');

  await press('Increase weight');
  expect(haptics.controls.played).toEqual(['selection']);
  await press('Increase weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('110');
  expect(haptics.controls.played).toEqual(['selection', 'selection']);
});

test('the weight steps by the increment from Settings', async () => {
  await openManualSheet({ settings: { increment: 2.5 } });
  await press('Decrease weight');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('97.5');
});

test('holding a stepper button repeats until it is released', async () => {
  await openManualSheet();
  const user = userEvent.setup({ advanceTimers: advanceTime });

  await user.longPress(screen.getByRole('button', { name: 'Increase reps' }), { duration: 450 });
  const repsAtRelease = screen.getByLabelText('Reps').props.value;
  await advanceTime(1000);

  expect(Number(repsAtRelease)).toBeGreaterThan(8);
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue(repsAtRelease);
});

test('a stepper stops at the end of its range', async () => {
  await openManualSheet();
  await press('Decrease sets');
  expect(screen.getByLabelText('Sets')).toHaveDisplayValue('1');
});

test('saving with no active workout starts one with every set', async () => {
  await openManualSheet();
  await press('Increase sets');
  await press('Save 2 sets');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  expect(listSetRowNames()).toEqual([
    'Set 1, 8 × 100 lb, logged by hand, last time 8 × 100 lb',
    'Set 2, 8 × 100 lb, logged by hand',
  ]);
});

test('a saved set survives a restart', async () => {
  const services = await openManualSheet();
  await press('Save set');
  await restartApp(services);
  expect(screen.getByText('8 × 100 lb')).toBeOnTheScreen();
});

test('a weight typed with a decimal comma is saved', async () => {
  await openManualSheet();
  typeInto('Weight', '62,5');
  await press('Save set');
  expect(screen.getByText('8 × 62.5 lb')).toBeOnTheScreen();
});

test.each([
  ['Weight', '', 'Enter a weight from 0 to 1,500 lb.'],
  ['Weight', '1501', 'Enter a weight from 0 to 1,500 lb.'],
  ['Reps', '7.5', 'Enter 1 to 100 whole reps.'],
  ['Sets', '21', 'Enter 1 to 20 sets.'],
])('%s "%s" shows an error and cannot be saved', async (label, text, message) => {
  await openManualSheet();
  typeInto(label, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
});

test('a warm-up is labelled as one', async () => {
  await openManualSheet();
  await selectOption('Warm-up');
  await press('Save set');
  expect(listSetRowNames()).toEqual(['Warm-up 1, 8 × 100 lb, logged by hand']);
});

test('a double tap on Save saves once', async () => {
  await openManualSheet();
  const saveButton = screen.getByRole('button', { name: 'Save set' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(500);
  expect(listSetRowNames()).toHaveLength(1);
});

test('a full disk shows an error and keeps the input for another try', async () => {
  const { storage } = await openManualSheet();
  typeInto('Weight', '135');
  storage.controls.isDiskFull = true;
  await press('Save set');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

  storage.controls.isDiskFull = false;
  await press('Save set');
  expect(listSetRowNames()).toEqual([expect.stringContaining('8 × 135 lb')]);
});

test('an exercise found by search takes the set, and typed numbers stay', async () => {
  await openManualSheet();
  typeInto('Weight', '185');
  await press('Change exercise');
  typeInto('Search exercises', 'rdl');
  await press('Romanian Deadlift');
  await press('Save set');

  expect(screen.getByRole('link', { name: 'Romanian Deadlift' })).toBeOnTheScreen();
  expect(screen.getByText('10 × 185 lb')).toBeOnTheScreen();
});

test('an exercise created in the picker takes the set', async () => {
  await openManualSheet();
  await press('Change exercise');
  typeInto('Search exercises', 'Viking Yoke');
  await press('Create exercise');
  await selectOption('Shoulders');
  await press('Save exercise');
  await press('Save set');
  expect(screen.getByRole('link', { name: 'Viking Yoke' })).toBeOnTheScreen();
});

test('the muscle filter hides exercises of other groups', async () => {
  await openManualSheet();
  await press('Change exercise');
  await selectOption('Calves');
  expect(screen.getByRole('button', { name: 'Calf Raise' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Squat' })).toBeNull();
});

test('a dumbbell weight is labelled as the weight of one dumbbell', async () => {
  await openManualSheet({
    seed: (appStore) => logPastWorkout(appStore, 2, [createEntry('Hammer Curl', 10, 30)]),
  });
  expect(screen.getByText('lb each')).toBeOnTheScreen();
});

test('closing a half-filled new exercise asks first and keeps its fields', async () => {
  await renderApp();
  await press('Add set');
  await press('Change exercise');
  await press('New exercise');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Viking Twist');

  await press('Close sheet');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Viking Twist');
});
