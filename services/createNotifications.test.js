import * as Notifications from 'expo-notifications';

import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(async () => 'rest-alert'),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('a refused permission resolves to false', async () => {
  expect(await createNotifications().requestPermission()).toBe(false);
});

test('cancelling names the scheduled alert', async () => {
  const notifications = createNotifications();
  notifications.scheduleRestAlert(1_800_000_000_000);
  await notifications.cancelRestAlert();
  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('a failed alert does not stop the next one', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule.'));
  const notifications = createNotifications();
  await notifications.scheduleRestAlert(1_800_000_000_000);
  await notifications.scheduleRestAlert(1_800_000_060_000);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});
