import { createFakeCloudServer } from '../../dev/fakes/cloud/createFakeCloudServer';
import { createFakeClock, createFakeNetwork } from '../../dev/fakes/createFakeDeviceServices';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { selectTimeline } from '../../store/workouts/workoutSelectors';
import { createEntry, startTestStore } from './startTestStore';

export const FIRST_LOGIN = { email: 'first@example.com', password: 'first-password' };
export const SECOND_LOGIN = { email: 'second@example.com', password: 'second-password' };

const TRANSIENT_STATUSES = ['loading', 'verifying', 'syncing', 'waiting'];

/** Returns a fake server with both logins as subscribers; `uid` is that of the first. */
export function createTestServer(clock = createFakeClock()) {
  const server = createFakeCloudServer({ clock });
  const uid = server.addLogin({ ...FIRST_LOGIN, isSubscriber: true });
  const secondUid = server.addLogin({ ...SECOND_LOGIN, isSubscriber: true });
  return { ...server, uid, secondUid };
}

/** Starts a signed-out device. `server` needs only `createClient({ network })`. */
export function startDevice(server, overrides) {
  const network = createFakeNetwork();
  return startTestStore({ network, cloud: server.createClient({ network }), ...overrides });
}

export function restartDevice(device) {
  device.stop();
  return startTestStore(device.services);
}

/** Resolves once `isMatch(syncStatus)` is true. */
export function waitForStatus({ store }, isMatch) {
  return new Promise((resolve) => {
    function checkStatus() {
      if (!isMatch(selectSyncStatus(store.getState()))) return;
      unsubscribe();
      resolve();
    }
    // Deferred like a render, so that a status between two synchronous updates is not seen.
    const unsubscribe = store.subscribe(() => Promise.resolve().then(checkStatus));
    checkStatus();
  });
}

export function waitUntilIdle(device) {
  return waitForStatus(device, (status) => !TRANSIENT_STATUSES.includes(status));
}

/** Signs in, and waits for the first sync or for the reason why there is none. */
export async function signIn(device, { email, password } = FIRST_LOGIN) {
  await device.actions.signInWithPassword(email, password);
  await waitForStatus(device, (status) => ![...TRANSIENT_STATUSES, 'signedOut'].includes(status));
}

export async function startSignedInDevice(server, overrides) {
  const device = await startDevice(server, overrides);
  await signIn(device);
  return device;
}

/** Logs one Bench Press set of 5 reps, and resolves to it. */
export async function logSet({ actions }, weight = 225) {
  const entries = [createEntry('Bench Press', 5, weight)];
  const [set] = await actions.addSets({ entries, source: 'manual' });
  return set;
}

/** The weights of the device's visible sets, in ascending order. */
export function listWeights(device) {
  const weights = device.select(selectTimeline).flatMap(({ sets }) => sets.map((s) => s.weight));
  return weights.sort((first, second) => first - second);
}

/**
 * Holds the device's next request that `isMatch(methodName, args)` selects. Resolves, when that
 * request is made, to a function that lets it continue.
 */
export function holdRequest({ services }, isMatch) {
  return new Promise((onHeld) => {
    services.cloud.controls.setInterceptor((methodName, args) => {
      if (!isMatch(methodName, args)) return undefined;
      services.cloud.controls.setInterceptor(null);
      return new Promise(onHeld);
    });
  });
}
