import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../support/renderApp';

async function openFormWithName(name) {
  const services = await renderApp();
  await press(/^Exercises/);
  await press('New exercise');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('radio', { name: 'Core' }));
  return services;
}

test('a new exercise is understood by its spoken name at once', async () => {
  const { speech } = await openFormWithName('Viking Twist');
  fireEvent.changeText(screen.getByLabelText('Other names you say'), 'longboat');
  await press('Save exercise');
  await press('Back');

  await press('Log by voice');
  speech.controls.say('longboat ten reps at ninety five');
  await advanceTime(3000);
  expect(screen.getByText('Viking Twist · 1 × 10 @ 95 lb')).toBeOnTheScreen();
});

test.each([
  ['', 'Give the exercise a name.'],
  ['bench press', 'You already have Bench Press.'],
])('the name "%s" shows an error', async (name, expectedMessage) => {
  await openFormWithName(name);
  await press('Save exercise');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('leaving the form with changes asks first', async () => {
  await openFormWithName('Viking Twist');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Viking Twist');
});

test('a deleted exercise comes back with Undo', async () => {
  await renderApp();
  await press(/^Exercises/);
  fireEvent.changeText(screen.getByLabelText('Search exercises'), 'pendlay');
  await press(/^Pendlay Row/);
  await press('Edit exercise');
  await press('Delete exercise');
  expect(screen.getByText('No match')).toBeOnTheScreen();

  await press('Undo');
  expect(screen.getByText('Pendlay Row')).toBeOnTheScreen();
});
