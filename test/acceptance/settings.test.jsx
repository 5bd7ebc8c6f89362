import { screen } from '@testing-library/react-native';

import { THEMES } from '../../constants/tokens';
import { press, renderApp, restartApp } from '../support/renderApp';
import { selectOption } from '../support/todaySteps';

async function openSettings() {
  const services = await renderApp();
  await press('Settings');
  return services;
}

test('switching the unit switches the default increment', async () => {
  await openSettings();
  await selectOption('kg');
  expect(screen.getByRole('button', { name: 'Weight increment, 2.5 kg' })).toBeOnTheScreen();
});

test('a chosen increment survives a restart', async () => {
  const services = await openSettings();
  await press(/^Weight increment/);
  await selectOption('10 lb');
  await restartApp(services);
  await press('Add set');
  expect(screen.getByText('± 10 lb')).toBeOnTheScreen();
});

test.each([
  ['Light', THEMES.light],
  ['Dark', THEMES.dark],
])('the %s theme applies at once', async (label, { colors }) => {
  await openSettings();
  await press(/^Theme/);
  await selectOption(label);
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colors.text });
});

test('a setting that cannot be stored shows an error and keeps its value', async () => {
  const { storage } = await openSettings();
  storage.controls.isDiskFull = true;
  await selectOption('kg');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});
