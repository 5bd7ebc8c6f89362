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
  waitUntilIdle,
} from '../../test/support/syncDevices';
import { selectHasUnreportedValues } from '../today/todaySelectors';
import { selectPendingCount, selectSyncStatus } from './syncSelectors';

let server;
let device;

const listUploadedWeights = (uid) =>
  server.documents.listRecords(uid, 'sets').map((set) => set.weight);

// The first account has 100 lb in the cloud and on `device`; the second has 300 lb in the cloud.
beforeEach(async () => {
  server = createTestServer();
  const otherDevice = await startDevice(server);
  await logSet(otherDevice, 300);
  await signIn(otherDevice, SECOND_LOGIN);

  device = await startDevice(server);
  await logSet(device, 100);
  await signIn(device, FIRST_LOGIN);
});

async function switchAccount(login) {
  await device.actions.signOut();
  await signIn(device, login);
}

test('the first account takes the records that were logged signed out', () => {
  expect(listUploadedWeights(server.uid)).toEqual([100]);
});

test('nothing is exchanged with a second account before the lifter chooses', async () => {
  await switchAccount(SECOND_LOGIN);
  await logSet(device, 200);
  await device.actions.syncNow();

  expect(device.select(selectSyncStatus)).toBe('needsChoice');
  expect(listUploadedWeights(server.secondUid)).toEqual([300]);
  expect(listWeights(device)).toEqual([100, 200]);
});

test('the question is asked again after a restart', async () => {
  await switchAccount(SECOND_LOGIN);
  device = await restartDevice(device);
  await waitUntilIdle(device);
  expect(device.select(selectSyncStatus)).toBe('needsChoice');
});

test('a second account is asked when the stored owner is unreadable', async () => {
  await device.actions.signOut();
  device.services.storage.controls.values.set('repcall/value/sync', '{"version":1,"da');
  device = await restartDevice(device);
  await signIn(device, SECOND_LOGIN);
  expect(device.select(selectSyncStatus)).toBe('needsChoice');
});

test('a value that becomes unreadable after a wipe is reported', async () => {
  await device.actions.updateSettings({ reportedUnreadableValueCount: 1 });
  await device.actions.signOut();
  await device.actions.wipeDevice();
  device.services.storage.controls.values.set('repcall/routine/id', '{');
  device = await restartDevice(device);
  expect(device.select(selectHasUnreportedValues)).toBe(true);
});

test('merging gives both sides all records, also those that had already synced', async () => {
  await switchAccount(SECOND_LOGIN);
  await device.actions.mergeLocalData();
  await device.actions.syncNow();
  expect(listWeights(device)).toEqual([100, 300]);
  expect(listUploadedWeights(server.secondUid)).toEqual([300, 100]);
});

test("replacing leaves only the second account's records", async () => {
  await switchAccount(SECOND_LOGIN);
  await logSet(device, 200);
  await device.actions.replaceLocalData();
  await device.actions.syncNow();
  expect(listWeights(device)).toEqual([300]);
  expect(listUploadedWeights(server.secondUid)).toEqual([300]);
});

test('the first account downloads its records again after a replacement', async () => {
  await switchAccount(SECOND_LOGIN);
  await device.actions.replaceLocalData();
  await switchAccount(FIRST_LOGIN);
  await device.actions.replaceLocalData();
  await device.actions.syncNow();
  expect(listWeights(device)).toEqual([100]);
});

test('the owner continues without a question after another account has left', async () => {
  await switchAccount(SECOND_LOGIN);
  await switchAccount(FIRST_LOGIN);
  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('a second account is not asked on a device without records', async () => {
  server = createTestServer();
  device = await startSignedInDevice(server);
  await switchAccount(SECOND_LOGIN);
  expect(device.select(selectSyncStatus)).toBe('synced');
});

test('a page that arrives after the account changed is discarded', async () => {
  const { cloud } = device.services;
  const page = await cloud.fetchPage(server.uid, 'workouts', null, 10);
  const deliverPage = await new Promise((resolve) => {
    const { fetchPage } = cloud;
    cloud.fetchPage = (uid, collection, ...args) =>
      uid === server.uid && collection === 'workouts'
        ? new Promise(resolve)
        : fetchPage(uid, collection, ...args);
    device.actions.syncNow();
  });
  await switchAccount(SECOND_LOGIN);
  await device.actions.replaceLocalData();

  deliverPage(page);
  await device.actions.syncNow();
  expect(device.database.getRecord('workouts', page.records[0])).toBeNull();
});

test("the first account's late confirmation does not dequeue a merged record", async () => {
  await logSet(device, 200);
  const heldRequest = holdRequest(device, (name) => name === 'putRecord');
  const firstSync = device.actions.syncNow();
  const releaseRequest = await heldRequest;
  await switchAccount(SECOND_LOGIN);
  holdRequest(device, (name) => name === 'countRecords');
  await device.actions.mergeLocalData();

  releaseRequest();
  await firstSync;
  expect(device.select(selectPendingCount)).toBe(3);
});
