import { act, screen } from '@testing-library/react-native';

import { advanceTime, createEntry, press, renderApp, restartApp } from '../support/renderApp';
import { openSettingsFromWorkout, seedActiveWorkout, selectOption } from '../support/todaySteps';

const ALERT_SWITCH_NAME = 'Alert when rest is over';

function renderRest(settings) {
  return renderApp({ settings, seed: seedActiveWorkout(createEntry('Squat', 5, 225)) });
}

test('the rest counts down from 2:00', async () => {
  await renderRest();
  expect(screen.getByText('Rest 2:00')).toBeOnTheScreen();
  await advanceTime(18_000);
  expect(screen.getByText('Rest 1:42')).toBeOnTheScreen();
});

test('the rest keeps running while the app is closed', async () => {
  await restartApp(await renderRest(), 45_000);
  expect(screen.getByText('Rest 1:15')).toBeOnTheScreen();
});

test('a new set restarts the rest', async () => {
  await renderRest();
  await advanceTime(5000);
  await press('Same again');
  expect(screen.getByText('Rest 2:00')).toBeOnTheScreen();
});

test('the rest can be lengthened', async () => {
  await renderRest();
  await press('Rest 2:00');
  await press('Rest 15 seconds more');
  expect(screen.getByText('2:15')).toBeOnTheScreen();
});

test('skipping closes the sheet and removes the timer', async () => {
  await renderRest();
  await press('Rest 2:00');
  await press('Skip rest');
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Rest/)).toBeNull();
});

test('the end of the rest plays one haptic', async () => {
  const { haptics } = await renderRest({ restSeconds: 30 });
  await advanceTime(30_000);
  await advanceTime(5000);
  expect(screen.getByText('Rest over')).toBeOnTheScreen();
  expect(haptics.controls.played).toEqual(['warning']);
});

test('a rest that ended in the background plays no late haptic', async () => {
  const { appState, haptics } = await renderRest({ restSeconds: 30 });
  await act(async () => appState.controls.setActive(false));
  await advanceTime(30_000);
  await advanceTime(5000);
  await act(async () => appState.controls.setActive(true));
  expect(screen.getByText('Rest over')).toBeOnTheScreen();
  expect(haptics.controls.played).toEqual([]);
});

test('the timer can be turned off', async () => {
  await renderRest();
  await openSettingsFromWorkout();
  await selectOption('Rest timer');
  await press('Back');
  expect(screen.queryByText(/^Rest/)).toBeNull();
});

test('the notification permission is requested only when the alert is turned on', async () => {
  const { notifications } = await renderRest();
  await openSettingsFromWorkout();
  expect(notifications.controls.permissionRequestCount).toBe(0);

  await selectOption(ALERT_SWITCH_NAME);

  expect(notifications.controls.permissionRequestCount).toBe(1);
  expect(screen.getByRole('switch', { name: ALERT_SWITCH_NAME })).toBeChecked();
});

test('a refused permission leaves the alert off and links to the system settings', async () => {
  const { notifications, links } = await renderRest();
  notifications.controls.isPermissionGranted = false;
  await openSettingsFromWorkout();
  await selectOption(ALERT_SWITCH_NAME);
  await press('Open Settings');

  expect(links.controls.opened).toEqual(['settings']);
  expect(screen.getByRole('switch', { name: ALERT_SWITCH_NAME })).not.toBeChecked();
});

test('on Android, the alert setting links to the exact-alarm permission', async () => {
  const device = { platform: 'android', defaultUnit: 'lb', appVersion: '1.0.0' };
  const { links } = await renderApp({ settings: { restAlert: true }, services: { device } });
  await press('Settings');
  await press(/^Alert arriving late/);
  expect(links.controls.opened).toEqual(['settings']);
});
