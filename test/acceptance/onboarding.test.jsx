import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../support/renderApp';
import { selectOption } from '../support/todaySteps';

async function completeOnboarding() {
  await press('Continue');
  await press('Continue');
}

test('the device’s unit is preselected', async () => {
  await renderApp({ isOnboarded: false });
  expect(screen.getByRole('radio', { name: 'Pounds (lb)' })).toBeChecked();
});

test('the permission is requested only after its explanation', async () => {
  const { speech } = await renderApp({ isOnboarded: false });
  const requestPermission = jest.spyOn(speech, 'requestPermission');
  jest.spyOn(speech, 'getPermission').mockResolvedValue('askable');
  await press('Continue');
  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();

  await press('Continue');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a refused permission still leads to Today', async () => {
  const { speech } = await renderApp({ isOnboarded: false });
  jest.spyOn(speech, 'getPermission').mockResolvedValue('askable');
  jest.spyOn(speech, 'requestPermission').mockResolvedValue('denied');
  await completeOnboarding();
  expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
});

test('the chosen unit is kept, and onboarding does not return after a restart', async () => {
  const services = await renderApp({ isOnboarded: false });
  await selectOption('Kilograms (kg)');
  await completeOnboarding();
  await restartApp(services);
  await press('Add set');
  expect(screen.getByText('± 2.5 kg')).toBeOnTheScreen();
});
