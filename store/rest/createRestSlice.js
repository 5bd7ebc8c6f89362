import { selectRestEndsAt, selectRestStartedAt } from './restSelectors';

function selectAlertTime(state) {
  return state.settings.restAlert ? selectRestEndsAt(state) : null;
}

export function createRestSlice({ store, services, actions }) {
  const { clock, notifications } = services;

  function overrideRestEnd(endsAt) {
    store.setState((state) => ({
      restOverride: { startedAt: selectRestStartedAt(state), endsAt },
    }));
  }

  /** Lengthens or shortens the current rest only. */
  function adjustRest(seconds) {
    const endsAt = Math.max(selectRestEndsAt(store.getState()) ?? 0, clock.now());
    overrideRestEnd(endsAt + seconds * 1000);
  }

  /** Asks for the notification permission, and resolves to whether the alert is now on. */
  async function enableRestAlert() {
    const isGranted = await notifications.requestPermission();
    if (isGranted) await actions.updateSettings({ restAlert: true });
    return isGranted;
  }

  function start() {
    let scheduledTime = selectAlertTime(store.getState());
    return store.subscribe((state) => {
      const alertTime = selectAlertTime(state);
      if (alertTime === scheduledTime) return;
      scheduledTime = alertTime;
      if (alertTime !== null && alertTime > clock.now()) notifications.scheduleRestAlert(alertTime);
      else notifications.cancelRestAlert();
    });
  }

  return {
    initialState: { restOverride: null },
    actions: { adjustRest, skipRest: () => overrideRestEnd(null), enableRestAlert },
    start,
  };
}
