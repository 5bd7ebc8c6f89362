import pLimit from 'p-limit';

import { shouldStoreRemoteRecord } from '../../domain/sync/conflictResolution';
import { splitIntoChunks } from '../../utils/collections';

export const MAX_CONCURRENT_WRITES = 16;

// The queue is updated after each batch, so an interruption repeats at most this many writes.
const BATCH_SIZE = 200;

const REFUSAL_CODES = ['permissionDenied', 'invalidInput'];

/** Resolves to 'pushed', 'superseded' (the cloud's record won, and was stored) or 'refused'. */
async function pushRecord(session, { collection, record }) {
  try {
    await session.putRecord(collection, record);
    return 'pushed';
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
  }
  const remoteRecord = await session.fetchRecord(collection, record.id);
  const isSuperseded =
    remoteRecord !== null &&
    shouldStoreRemoteRecord({ remoteRecord, localRecord: record, isLocalPending: true });
  if (!isSuperseded) return 'refused';
  await session.storeRemoteRecords(collection, [remoteRecord]);
  return 'superseded';
}

/** Resolves to the number of refused records. Any other failure stops the batch and rejects. */
async function pushBatch(session, items) {
  const pushedItems = [];
  let refusedCount = 0;
  let failure = null;

  async function pushItem(item) {
    if (failure) return;
    try {
      const outcome = await pushRecord(session, item);
      if (outcome === 'pushed') pushedItems.push(item);
      if (outcome === 'refused') refusedCount += 1;
    } catch (error) {
      failure ??= error;
    }
  }

  const limitConcurrency = pLimit(MAX_CONCURRENT_WRITES);
  await Promise.all(items.map((item) => limitConcurrency(pushItem, item)));
  await session.clearPending(pushedItems);
  if (failure) throw failure;
  return refusedCount;
}

/** Uploads the queue. `onProgress(doneCount, totalCount)` runs before each batch. */
export async function pushRecords(session, { onProgress }) {
  const items = session.listPendingRecords();
  let refusedCount = 0;
  for (const [index, batch] of splitIntoChunks(items, BATCH_SIZE).entries()) {
    onProgress(index * BATCH_SIZE, items.length);
    refusedCount += await pushBatch(session, batch);
  }
  return { sentCount: items.length, refusedCount };
}
