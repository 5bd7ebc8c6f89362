import { shouldStoreRemoteRecord } from '../../domain/sync/conflictResolution';
import { repairRemoteRecord } from '../../domain/sync/repairRemoteRecord';
import { CodedError } from '../../utils/CodedError';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { getRecordDocumentId } from '../persistence/documentIds';

// Writes run one at a time, so a set that is being logged waits for at most this many of sync's.
const MAX_DOCUMENTS_PER_TRANSACTION = 20;

/**
 * The access that one sync run has to the cloud and the database, for the account `uid`. After
 * `cancel()`, every method rejects with the code `cancelled`, so a late response is never stored.
 */
export function createSyncSession({ uid, cloud, database, verifyEntitlement }) {
  let isCancelled = false;
  let verification = null;

  function assertActive() {
    if (isCancelled) throw new CodedError('cancelled', `The sync of ${uid} was cancelled.`);
  }

  async function sendOnce(sendRequest) {
    assertActive();
    const response = await sendRequest();
    assertActive();
    return response;
  }

  // The rules also refuse a subscription that has renewed but was not verified since. If it has
  // really lapsed, the verification pauses sync, which cancels this session.
  async function send(sendRequest) {
    const wasVerified = verification?.isDone;
    try {
      return await sendOnce(sendRequest);
    } catch (error) {
      if (error.code !== 'permissionDenied' || wasVerified) throw error;
      assertActive();
      verification ??= { promise: verifyEntitlement(), isDone: false };
      await verification.promise;
      verification.isDone = true;
      return sendOnce(sendRequest);
    }
  }

  /** Calls `write` with parts of `items`, each `{ collection, record }`. */
  async function writeInParts(items, write) {
    const itemsByDocument = groupBy(items, ({ collection, record }) =>
      getRecordDocumentId(collection, record),
    );
    const parts = splitIntoChunks([...itemsByDocument.values()], MAX_DOCUMENTS_PER_TRANSACTION);
    for (const [index, part] of parts.entries()) {
      if (index > 0) await yieldToEventLoop();
      assertActive();
      await write(part.flat());
    }
  }

  function isRemoteWinner({ collection, record }) {
    return shouldStoreRemoteRecord({
      remoteRecord: record,
      localRecord: database.getRecord(collection, record),
      isLocalPending: database.isPending(collection, record),
    });
  }

  function storeRemoteRecords(collection, records) {
    const winners = records
      .map((record) => ({ collection, record: repairRemoteRecord(collection, record) }))
      .filter(isRemoteWinner);
    // Compared again inside the transaction, because the lifter may have edited a record since.
    return writeInParts(winners, (items) =>
      database.saveRemoteRecords(() => ({
        [collection]: items.filter(isRemoteWinner).map(({ record }) => record),
      })),
    );
  }

  return {
    assertActive,
    cancel() {
      isCancelled = true;
    },
    fetchPage: (...args) => send(() => cloud.fetchPage(uid, ...args)),
    countRecords: (...args) => send(() => cloud.countRecords(uid, ...args)),
    fetchRecord: (...args) => send(() => cloud.fetchRecord(uid, ...args)),
    putRecord: (...args) => send(() => cloud.putRecord(uid, ...args)),
    storeRemoteRecords,
    listPendingRecords: database.listPendingRecords,
    clearPending: (items) => writeInParts(items, database.clearPending),
  };
}
