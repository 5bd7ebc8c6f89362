import { createFakeClock, createFakeNetwork } from '../../dev/fakes/createFakeDeviceServices';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { CloudError } from '../../domain/sync/CloudError';
import { createAppStore } from '../../store/createAppStore';

const MAX_STORAGE_DELAY_MS = 5;
const MAX_REQUEST_DELAY_MS = 400;
const MAX_SLOW_WRITE_DELAY_MS = 55_000;

const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Settles `promise`, which may wait for fake timers. */
export async function settlePromise(promise) {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  while (!isSettled) await jest.advanceTimersByTimeAsync(MAX_STORAGE_DELAY_MS);
  return promise;
}

/**
 * A phone on fake timers, with slow storage and a slow, unreliable connection to `server`.
 * `pickInteger(min, max)` is the seeded source of randomness. `app` is the running store.
 */
export function createSimulatedDevice({ server, clockOffsetMs, pickInteger }) {
  const storage = createMemoryStorage();
  const network = createFakeNetwork();
  const clock = createFakeClock(clockOffsetMs);
  const cloud = server.createClient({ network });
  const device = { network, isConnectionReliable: false, app: null, launch };
  let launchCount = 0;

  cloud.controls.setInterceptor(async (methodName) => {
    if (device.isConnectionReliable) return;
    const isSlowWrite = methodName === 'putRecord' && pickInteger(1, 8) === 1;
    await waitFor(pickInteger(0, isSlowWrite ? MAX_SLOW_WRITE_DELAY_MS : MAX_REQUEST_DELAY_MS));
    if (pickInteger(1, 40) === 1) throw new CloudError('unreachable', `${methodName} timed out`);
  });

  /** Kills the running app, if any, wherever it is, and launches a new one. */
  async function launch() {
    device.app?.stop();
    const launchId = ++launchCount;
    async function setItem(key, value) {
      await waitFor(pickInteger(0, MAX_STORAGE_DELAY_MS));
      // A killed process never completes its write.
      return launchId === launchCount ? storage.setItem(key, value) : new Promise(() => {});
    }
    const services = createFakeServices({
      network,
      clock,
      cloud,
      storage: { ...storage, setItem },
    });
    device.app = createAppStore(services);
    await settlePromise(device.app.start());
  }

  return device;
}
