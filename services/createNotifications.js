import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

// The id of both the Android channel and the notification, so a new alert replaces the last one.
const REST_ALERT_ID = 'rest-alert';

function createRestChannel() {
  return Notifications.setNotificationChannelAsync(REST_ALERT_ID, {
    name: 'Rest timer',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** No notification handler is set, so the alert shows only while the app is off screen. */
export function createNotifications() {
  const runInOrder = pLimit(1);

  // The timer on screen runs without the alert, so a failure here must not fail the saved set.
  function enqueue(task) {
    return runInOrder(task).catch(() => {});
  }

  async function requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createRestChannel();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return granted;
  }

  function scheduleRestAlert(time) {
    return enqueue(() =>
      Notifications.scheduleNotificationAsync({
        identifier: REST_ALERT_ID,
        content: { title: 'Rest is over', body: 'Time for your next set.', sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: REST_ALERT_ID,
        },
      }),
    );
  }

  function cancelRestAlert() {
    return enqueue(() => Notifications.cancelScheduledNotificationAsync(REST_ALERT_ID));
  }

  return { requestPermission, scheduleRestAlert, cancelRestAlert };
}
