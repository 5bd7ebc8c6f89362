function createObservable(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNetwork() {
  const { get, set, subscribe } = createObservable(true);
  return { isOnline: get, subscribe, controls: { setOnline: set } };
}

export function createFakeAppState() {
  const { get, set, subscribe } = createObservable(true);
  return { isActive: get, subscribe, controls: { setActive: set } };
}

/** The current time plus `controls.offsetMs`. */
export function createFakeClock(offsetMs = 0) {
  const controls = { offsetMs };
  return { now: () => Date.now() + controls.offsetMs, controls };
}

/** Appends 'selection', 'impact', 'success' or 'warning' to `controls.played`. */
export function createFakeHaptics() {
  const played = [];
  const createPlayer = (name) => () => {
    played.push(name);
  };
  return {
    playSelection: createPlayer('selection'),
    playImpact: createPlayer('impact'),
    playSuccess: createPlayer('success'),
    playWarning: createPlayer('warning'),
    controls: { played },
  };
}

/** Appends each URL, or 'settings', to `controls.opened`. */
export function createFakeLinks() {
  const opened = [];
  const openUrl = async (url) => {
    opened.push(url);
  };
  return { openUrl, openSettings: () => openUrl('settings'), controls: { opened } };
}

export function createFakeNotifications() {
  const controls = { isPermissionGranted: true, permissionRequestCount: 0, restAlertTime: null };
  return {
    controls,
    async requestPermission() {
      controls.permissionRequestCount += 1;
      return controls.isPermissionGranted;
    },
    scheduleRestAlert(time) {
      controls.restAlertTime = time;
    },
    cancelRestAlert() {
      controls.restAlertTime = null;
    },
  };
}
