import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a Google address, which an app with no account has no reason to contact.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown; a request is then worth trying.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    for (const listener of [...listeners]) listener(isOnline);
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
