import { createEntry } from '../../test/support/startTestStore';
import {
  createTestServer,
  holdRequest,
  listWeights,
  restartDevice,
  signIn,
  startDevice,
  waitUntilIdle,
} from '../../test/support/syncDevices';
import { PAGE_SIZE } from './pullRecords';
import { selectSyncProgress } from './syncSelectors';

const SET_COUNT = PAGE_SIZE + 100;

let server;
let stalledDevice;

const isSecondPageOfSets = (methodName, [, collection, position]) =>
  methodName === 'fetchPage' && collection === 'sets' && position !== null;

beforeEach(async () => {
  server = createTestServer();
  const sender = await startDevice(server);
  const entries = Array(SET_COUNT).fill(createEntry('Squat', 5, 135));
  await sender.actions.addSets({ entries, source: 'manual' });
  await signIn(sender);

  stalledDevice = await startDevice(server);
  const heldRequest = holdRequest(stalledDevice, isSecondPageOfSets);
  signIn(stalledDevice);
  await heldRequest;
});

test('a first download reports its progress', () => {
  expect(stalledDevice.select(selectSyncProgress)).toEqual({
    direction: 'download',
    doneCount: PAGE_SIZE + 1,
    totalCount: SET_COUNT + 1,
  });
});

test('a first download resumes after its last stored page', async () => {
  server.documents.usage.readCount = 0;
  const device = await restartDevice(stalledDevice);
  await waitUntilIdle(device);

  expect(listWeights(device)).toHaveLength(SET_COUNT);
  expect(server.documents.usage.readCount).toBeLessThan(PAGE_SIZE);
});
