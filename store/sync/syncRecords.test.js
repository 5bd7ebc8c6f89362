import { COLLECTIONS } from '../../constants/training';
import { CloudError } from '../../domain/sync/CloudError';
import { createEntry, getExerciseId } from '../../test/support/startTestStore';
import {
  createTestServer,
  holdRequest,
  listWeights,
  logSet,
  restartDevice,
  startSignedInDevice,
  waitUntilIdle,
} from '../../test/support/syncDevices';
import { MAX_CONCURRENT_WRITES } from './pushRecords';
import { selectPendingCount, selectSyncSummary } from './syncSelectors';

const HOUR_MS = 60 * 60 * 1000;

let server;
let deviceA;
let deviceB;

beforeEach(async () => {
  server = createTestServer();
  deviceA = await startSignedInDevice(server);
  deviceB = await startSignedInDevice(server);
});

async function syncDevices(...devices) {
  for (const device of devices) await device.actions.syncNow();
}

function logManySets(device, setCount) {
  const entries = Array(setCount).fill(createEntry('Squat', 5, 135));
  return device.actions.addSets({ entries, source: 'manual' });
}

const isPutOf = (collection) => (name, args) => name === 'putRecord' && args[1] === collection;

describe('transfer', () => {
  test('a record of each collection reaches the other device', async () => {
    await deviceA.actions.addExerciseAlias(getExerciseId('Squat'), 'squats low bar');
    await deviceA.database.saveRecords(() => ({
      routines: [{ id: 'push-a', name: 'Push A', items: [], deleted: false }],
    }));
    await logSet(deviceA);
    await deviceA.actions.saveVoiceLog({ transcript: 'hmm', status: 'failed' });
    const items = deviceA.database.listPendingRecords();

    await syncDevices(deviceA, deviceB);

    expect(items.map(({ collection }) => collection)).toEqual(COLLECTIONS);
    for (const { collection, record } of items) {
      expect(deviceB.database.getRecord(collection, record)).toEqual(record);
    }
  });

  test('a deletion reaches the other device', async () => {
    const set = await logSet(deviceA);
    await syncDevices(deviceA, deviceB);
    await deviceB.actions.deleteSets([set]);
    await syncDevices(deviceB, deviceA);
    expect(listWeights(deviceA)).toEqual([]);
  });

  test('a set that arrives before its workout appears with the workout', async () => {
    await logSet(deviceA);
    const heldRequest = holdRequest(deviceA, isPutOf('workouts'));
    const sync = deviceA.actions.syncNow();
    const releaseRequest = await heldRequest;
    await syncDevices(deviceB);
    expect(server.documents.listRecords(server.uid, 'sets')).toHaveLength(1);

    releaseRequest();
    await sync;
    await syncDevices(deviceB);
    expect(listWeights(deviceB)).toEqual([225]);
  });

  test('a write that becomes visible after a later one is still pulled', async () => {
    await logSet(deviceA, 100);
    const heldRequest = holdRequest(deviceA, isPutOf('sets'));
    const sync = deviceA.actions.syncNow();
    const releaseRequest = await heldRequest;
    await logSet(deviceB, 200);
    await syncDevices(deviceB, deviceB);

    releaseRequest();
    await sync;
    await syncDevices(deviceB);
    expect(listWeights(deviceB)).toEqual([100, 200]);
  });

  test('a set is saved while a sync request hangs', async () => {
    const heldRequest = holdRequest(deviceA, () => true);
    deviceA.actions.syncNow();
    await heldRequest;
    await logSet(deviceA);
    expect(listWeights(deviceA)).toEqual([225]);
  });

  test('the number of concurrent writes is bounded', async () => {
    let heldCount = 0;
    deviceA.services.cloud.controls.setInterceptor((name) => {
      if (name !== 'putRecord') return undefined;
      heldCount += 1;
      return new Promise(() => {});
    });
    await logManySets(deviceA, 50);
    deviceA.actions.syncNow();
    await new Promise(setImmediate);
    expect(heldCount).toBe(MAX_CONCURRENT_WRITES);
  });
});

describe('conflicts', () => {
  let set;

  beforeEach(async () => {
    deviceA.services.clock.controls.offsetMs = HOUR_MS;
    set = await logSet(deviceA);
    await syncDevices(deviceA, deviceB);
  });

  test('the later edit wins, whichever device syncs last', async () => {
    deviceA.services.clock.controls.offsetMs += 1000;
    await deviceB.actions.updateSet(set, { weight: 230 });
    await deviceA.actions.updateSet(set, { weight: 235 });
    await syncDevices(deviceA, deviceB, deviceA);
    expect([listWeights(deviceA), listWeights(deviceB)]).toEqual([[235], [235]]);
  });

  test('a device whose clock is behind can still edit a record', async () => {
    await deviceB.actions.updateSet(set, { weight: 230 });
    await syncDevices(deviceB, deviceA);
    expect(listWeights(deviceA)).toEqual([230]);
  });

  test('an edit with the same updatedAt as a deletion does not bring the set back', async () => {
    const deviceC = await startSignedInDevice(server);
    await deviceB.actions.deleteSets([set]);
    await deviceC.actions.updateSet(set, { weight: 230 });
    await syncDevices(deviceB, deviceC, deviceB);
    expect([listWeights(deviceB), listWeights(deviceC)]).toEqual([[], []]);
  });

  test('a record that is edited during its upload stays queued', async () => {
    await deviceA.actions.updateSet(set, { weight: 230 });
    const heldRequest = holdRequest(deviceA, isPutOf('sets'));
    const sync = deviceA.actions.syncNow();
    const releaseRequest = await heldRequest;
    await deviceA.actions.updateSet(set, { weight: 235 });
    releaseRequest();
    await sync;
    expect(deviceA.database.isPending('sets', set)).toBe(true);
  });

  test('a record that became newer between pull and push is taken without an error', async () => {
    await deviceB.actions.updateSet(set, { weight: 230 });
    const heldRequest = holdRequest(deviceB, isPutOf('sets'));
    const sync = deviceB.actions.syncNow();
    const releaseRequest = await heldRequest;
    deviceA.services.clock.controls.offsetMs += 1000;
    await deviceA.actions.updateSet(set, { weight: 235 });
    await syncDevices(deviceA);
    releaseRequest();
    await sync;

    expect(listWeights(deviceB)).toEqual([235]);
    expect(deviceB.select(selectSyncSummary).status).toBe('synced');
  });
});

describe('failures', () => {
  test('a refused record stays queued and does not block the others', async () => {
    const invalidSet = { ...(await logSet(deviceA, 100)), reps: 0 };
    await deviceA.database.saveRecords(() => ({ sets: [invalidSet] }));
    await logSet(deviceA, 200);
    await syncDevices(deviceA, deviceB);

    expect(listWeights(deviceB)).toEqual([200]);
    expect(deviceA.select(selectSyncSummary)).toMatchObject({
      status: 'failed',
      errorCode: 'recordsRefused',
      refusedCount: 1,
      pendingCount: 1,
    });
  });

  test('a page that could not be stored is pulled again', async () => {
    await logSet(deviceA);
    await syncDevices(deviceA);
    deviceB.services.storage.controls.isDiskFull = true;
    await syncDevices(deviceB);
    expect(deviceB.select(selectSyncSummary).errorCode).toBe('writeFailed');

    deviceB.services.storage.controls.isDiskFull = false;
    await syncDevices(deviceB);
    expect(listWeights(deviceB)).toEqual([225]);
  });

  test('the queue survives a restart', async () => {
    deviceA.services.network.controls.setOnline(false);
    await logSet(deviceA);
    deviceA.stop();
    deviceA.services.network.controls.setOnline(true);
    await waitUntilIdle(await restartDevice(deviceA));
    await syncDevices(deviceB);
    expect(listWeights(deviceB)).toEqual([225]);
  });

  test('a workout that became unreadable is downloaded again', async () => {
    await logSet(deviceA);
    await syncDevices(deviceA, deviceA);
    deviceA.services.clock.controls.offsetMs = HOUR_MS;
    await syncDevices(deviceA);
    const { values } = deviceA.services.storage.controls;
    values.set(
      [...values.keys()].find((key) => key.includes('/workout/')),
      '{"truncated',
    );

    const device = await restartDevice(deviceA);
    await waitUntilIdle(device);
    expect(listWeights(device)).toEqual([225]);
  });

  test('an interrupted upload does not repeat what was confirmed', async () => {
    await logManySets(deviceA, 299);
    deviceA.services.cloud.controls.setInterceptor(() => {
      if (server.documents.usage.writeCount >= 250) throw new CloudError('unreachable', 'Timeout');
    });
    await syncDevices(deviceA);
    expect(deviceA.select(selectPendingCount)).toBe(300 - server.documents.usage.writeCount);
  });
});
