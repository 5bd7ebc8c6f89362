import { createFakeClock } from '../../dev/fakes/createFakeDeviceServices';
import { CloudError } from '../../domain/sync/CloudError';
import { startTestStore } from '../../test/support/startTestStore';
import {
  createTestServer,
  FIRST_LOGIN,
  holdRequest,
  listWeights,
  logSet,
  restartDevice,
  SECOND_LOGIN,
  signIn,
  startDevice,
  startSignedInDevice,
  waitForStatus,
  waitUntilIdle,
} from '../../test/support/syncDevices';
import { selectIsPremium } from '../premium/premiumSelectors';
import { selectPendingCount, selectSyncStatus, selectSyncSummary } from '../sync/syncSelectors';
import { selectAccountNotice, selectAccountUser } from './accountSelectors';

const FREE_LOGIN = { email: 'free@example.com', password: 'free-password' };
const DAY_MS = 24 * 60 * 60 * 1000;

let clock;
let server;
let freeUid;

beforeEach(() => {
  clock = createFakeClock();
  server = createTestServer(clock);
  freeUid = server.addLogin(FREE_LOGIN);
});

const countUploadedSets = (uid) => server.documents.listRecords(uid, 'sets').length;
const waitUntilSynced = (device) => waitForStatus(device, (status) => status === 'synced');

function failRequest(device, methodName, code) {
  device.services.cloud.controls.setInterceptor((name) => {
    if (name === methodName) throw new CloudError(code, `${name} failed`);
  });
}

async function startFreeDevice() {
  const device = await startDevice(server, { clock });
  await logSet(device);
  await signIn(device, FREE_LOGIN);
  return device;
}

async function startBuyerDevice() {
  const device = await startFreeDevice();
  await device.actions.purchasePlan('weekly');
  await waitUntilSynced(device);
  return device;
}

test('a build without a cloud logs sets and reports sync as unavailable', async () => {
  const device = await startTestStore();
  await logSet(device);
  expect(device.select(selectSyncStatus)).toBe('unavailable');
});

describe('entitlement', () => {
  test('a free account uploads nothing', async () => {
    const device = await startFreeDevice();
    await device.actions.syncNow();
    expect(device.select(selectSyncStatus)).toBe('paused');
    expect(countUploadedSets(freeUid)).toBe(0);
  });

  test('a purchase starts sync', async () => {
    await startBuyerDevice();
    expect(countUploadedSets(freeUid)).toBe(1);
  });

  test('a purchase made signed out is claimed at sign-in', async () => {
    const device = await startDevice(server);
    await device.actions.purchasePlan('monthly');
    await signIn(device, FREE_LOGIN);
    expect(server.accounts.getEntitlement(freeUid).plan).toBe('monthly');
  });

  test('a second device becomes premium by signing in', async () => {
    expect((await startSignedInDevice(server)).select(selectIsPremium)).toBe(true);
  });

  test("signing out forgets the account's entitlement", async () => {
    const device = await startSignedInDevice(server);
    await device.actions.signOut();
    expect(device.select(selectIsPremium)).toBe(false);
  });

  test("the account's entitlement survives an offline launch", async () => {
    const device = await startSignedInDevice(server);
    device.services.network.controls.setOnline(false);
    const restartedDevice = await restartDevice(device);
    await waitUntilIdle(restartedDevice);
    expect(restartedDevice.select(selectIsPremium)).toBe(true);
  });

  test('an answer that arrives after signing out is discarded', async () => {
    const device = await startSignedInDevice(server);
    const answer = server.accounts.getEntitlement(server.uid);
    device.services.cloud.verifyEntitlement = () => device.actions.signOut().then(() => answer);
    await device.actions.verifyAccountEntitlement();
    expect(device.select(selectIsPremium)).toBe(false);
  });

  test('a failed check is not reported as a lapse', async () => {
    const device = await startDevice(server);
    failRequest(device, 'verifyEntitlement', 'storeUnavailable');
    await signIn(device);
    expect(device.select(selectSyncStatus)).toBe('unverified');
  });

  test("another account's purchase does not start sync", async () => {
    const device = await startDevice(server);
    await device.actions.purchasePlan('monthly');
    await signIn(device, FIRST_LOGIN);
    await device.actions.signOut();
    await signIn(device, FREE_LOGIN);
    expect(device.select(selectSyncSummary)).toMatchObject({
      status: 'paused',
      proofErrorCode: 'purchaseOwnedByAnotherAccount',
    });
  });
});

describe('lapse and renewal', () => {
  async function startLapsedDevice() {
    const device = await startBuyerDevice();
    clock.controls.offsetMs += 8 * DAY_MS;
    await logSet(device, 230);
    await device.actions.syncNow();
    return device;
  }

  test('a lapse pauses sync and keeps everything', async () => {
    const device = await startLapsedDevice();
    expect(device.select(selectSyncSummary)).toMatchObject({ status: 'paused', pendingCount: 2 });
    expect(listWeights(device)).toEqual([225, 230]);
    expect(countUploadedSets(freeUid)).toBe(1);
  });

  test('a renewal uploads what was logged during the lapse', async () => {
    const device = await startLapsedDevice();
    await device.services.billing.controls.changeSubscription({ expiresAt: clock.now() + DAY_MS });
    await waitUntilSynced(device);
    expect(countUploadedSets(freeUid)).toBe(2);
  });

  test('a renewal that the server learns of after a refusal never shows as a pause', async () => {
    const device = await startSignedInDevice(server);
    server.setPremiumExpiry(server.uid, clock.now());
    device.services.cloud.controls.setInterceptor((name) => {
      if (name === 'verifyEntitlement') server.setPremiumExpiry(server.uid, clock.now() + DAY_MS);
    });
    const statuses = new Set();
    await logSet(device);
    device.store.subscribe((state) => statuses.add(selectSyncStatus(state)));
    await device.actions.syncNow();
    expect([...statuses]).toEqual(['syncing', 'synced']);
  });
});

describe('session', () => {
  test('an account exists although its verification e-mail failed', async () => {
    const device = await startDevice(server);
    failRequest(device, 'sendVerificationEmail', 'rateLimited');
    expect(await device.actions.createAccount('New@Example.com ', 'new-password')).toBe(false);
    expect(device.select(selectAccountUser).email).toBe('new@example.com');
  });

  test('a verified address is noticed on return to the foreground', async () => {
    const device = await startDevice(server);
    await device.actions.createAccount('new@example.com', 'new-password');
    server.accounts.findAccount('new@example.com').isEmailVerified = true;
    device.services.appState.controls.setActive(true);
    await new Promise(setImmediate);
    expect(device.select(selectAccountUser).isEmailVerified).toBe(true);
  });

  test('a device whose account was deleted elsewhere signs out and keeps its records', async () => {
    const device = await startSignedInDevice(server);
    await logSet(device);
    await (await startSignedInDevice(server)).actions.deleteAccount();
    await device.actions.syncNow();

    expect(device.select(selectAccountUser)).toBeNull();
    expect(device.select(selectAccountNotice)).toBe('sessionEnded');
    expect(listWeights(device)).toEqual([225]);
  });

  test('a session that ended while the app was closed is announced at launch', async () => {
    const device = await startSignedInDevice(server);
    device.stop();
    // The SDK drops a stored session that the server refuses, and then reports no user.
    await device.services.cloud.signOut();
    const restarted = await restartDevice(device);
    await waitUntilIdle(restarted);
    expect(restarted.select(selectAccountNotice)).toBe('sessionEnded');
  });

  test('a launch after signing out on purpose shows no notice', async () => {
    const device = await startSignedInDevice(server);
    await device.actions.signOut();
    await new Promise(setImmediate);
    const restarted = await restartDevice(device);
    await waitUntilIdle(restarted);
    expect(restarted.select(selectAccountNotice)).toBeNull();
  });

  test('signing out on purpose shows no notice', async () => {
    const device = await startSignedInDevice(server);
    await device.actions.signOut();
    expect(device.select(selectAccountNotice)).toBeNull();
  });
});

describe('deletion', () => {
  test('removes the cloud data, and queues every local record again', async () => {
    const device = await startBuyerDevice();
    await device.actions.deleteAccount();
    expect(countUploadedSets(freeUid)).toBe(0);
    expect(device.select(selectPendingCount)).toBe(2);
  });

  test('uploads nothing while the server is deleting', async () => {
    const device = await startBuyerDevice();
    const heldRequest = holdRequest(device, (name) => name === 'deleteAccount');
    device.actions.deleteAccount();
    await heldRequest;
    await logSet(device, 230);
    await device.actions.syncNow();
    expect(countUploadedSets(freeUid)).toBe(1);
  });

  test('that fails halfway leaves an account that uploads its records again', async () => {
    const device = await startBuyerDevice();
    server.documents.deleteAll(freeUid);
    failRequest(device, 'deleteAccount', 'unreachable');
    await expect(device.actions.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    await waitUntilSynced(device);
    expect(countUploadedSets(freeUid)).toBe(1);
  });

  test('does not hand the records to the next account without a question', async () => {
    const device = await startBuyerDevice();
    await device.actions.deleteAccount();
    await signIn(device, SECOND_LOGIN);
    expect(device.select(selectSyncStatus)).toBe('needsChoice');
  });

  test('followed by a wipe leaves no records after a restart', async () => {
    const device = await startBuyerDevice();
    await device.actions.deleteAccount();
    await device.actions.wipeDevice();
    expect((await restartDevice(device)).database.hasRecords()).toBe(false);
  });
});
