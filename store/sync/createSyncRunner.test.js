import { CloudError } from '../../domain/sync/CloudError';
import { createEntry } from '../../test/support/startTestStore';
import {
  createTestServer,
  holdRequest,
  listWeights,
  logSet,
  startSignedInDevice,
} from '../../test/support/syncDevices';
import { CHANGE_DELAY_MS } from './createSyncRunner';
import { selectSyncStatus, selectSyncSummary } from './syncSelectors';

const MINUTE_MS = 60_000;

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createTestServer();
  device = await startSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

const countUploadedSets = () => server.documents.listRecords(server.uid, 'sets').length;

/** Fails every request, and returns the list of times at which one was made. */
function failRequests() {
  const requestTimes = [];
  device.services.cloud.controls.setInterceptor(() => {
    requestTimes.push(Date.now());
    throw new CloudError('unreachable', 'Timeout');
  });
  return requestTimes;
}

test('a change syncs by itself', async () => {
  await logSet(device);
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(countUploadedSets()).toBe(1);
});

test('a change that is made during a sync gets a sync of its own', async () => {
  await logSet(device);
  const heldRequest = holdRequest(device, (name) => name === 'putRecord');
  device.actions.syncNow();
  const releaseRequest = await heldRequest;
  await logSet(device);
  releaseRequest();
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(countUploadedSets()).toBe(2);
});

test('changes queue while offline', async () => {
  device.services.network.controls.setOnline(false);
  await logSet(device);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.select(selectSyncSummary)).toMatchObject({ status: 'offline', pendingCount: 2 });
});

test('reconnecting syncs at once', async () => {
  device.services.network.controls.setOnline(false);
  await logSet(device);
  device.services.network.controls.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(countUploadedSets()).toBe(1);
});

test('returning to the foreground pulls', async () => {
  const otherDevice = await startSignedInDevice(server);
  await logSet(otherDevice);
  await otherDevice.actions.syncNow();
  device.services.appState.controls.setActive(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listWeights(device)).toEqual([225]);
});

test('leaving the app uploads a waiting change at once', async () => {
  await logSet(device);
  device.services.appState.controls.setActive(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(countUploadedSets()).toBe(1);
});

test('the delay doubles after each failure, up to 15 minutes', async () => {
  const requestTimes = failRequests();
  await device.actions.syncNow();
  await jest.advanceTimersByTimeAsync(55 * MINUTE_MS);
  const delaySeconds = requestTimes.slice(1).map((time, i) => (time - requestTimes[i]) / 1000);
  expect(delaySeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

test('a change does not shorten the backoff', async () => {
  const requestTimes = failRequests();
  await device.actions.syncNow();
  await logSet(device);
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
  expect(requestTimes).toHaveLength(1);
});

test('a retry that succeeds clears the error', async () => {
  failRequests();
  await device.actions.syncNow();
  device.services.cloud.controls.setInterceptor(null);
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('an idle device makes no requests', async () => {
  const requestTimes = failRequests();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(requestTimes).toEqual([]);
});

test.each([200, 2000])(
  'after %i sets, syncing one more costs 5 reads and 1 write',
  async (count) => {
    const entries = Array(count).fill(createEntry('Squat', 5, 135));
    await device.actions.addSets({ entries, source: 'manual' });
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    Object.assign(server.documents.usage, { readCount: 0, writeCount: 0 });
    await logSet(device);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(server.documents.usage).toEqual({ readCount: 5, writeCount: 1 });
  },
);
