import { groupBy } from '../../utils/collections';
import { createDocumentCache } from './createDocumentCache';
import { getRecordDocumentId, getValueDocumentId } from './documentIds';
import { EMPTY_DOCUMENT, applyChanges, listRecords } from './recordDocument';

/**
 * The app's only way to stored data. Writes run one at a time and reject with the code
 * `writeFailed`. A `buildRecords` callback runs in its turn, so it sees every earlier write; it
 * returns whole records by collection, such as `{ workouts: [], sets: [] }`.
 */
export function createDatabase({ storage, clock }, store) {
  const cache = createDocumentCache(storage, store);

  function getRecordDocument(collection, record) {
    return cache.getDocument(getRecordDocumentId(collection, record)) ?? EMPTY_DOCUMENT;
  }

  /**
   * Returns the stored record, deleted or not, or null. `locator` needs `id`; for a set also
   * `workoutId`, and for a voice log `workoutId` and `createdAt`.
   */
  function getRecord(collection, locator) {
    const records = getRecordDocument(collection, locator)[collection];
    return records.find(({ id }) => id === locator.id) ?? null;
  }

  function isPending(collection, locator) {
    return getRecordDocument(collection, locator).pendingIds.includes(locator.id);
  }

  /** Calls `updateDocument(document, items)` once for each document that `items` belong to. */
  function updateByDocument(items, updateDocument) {
    const itemsByDocumentId = groupBy(items, ({ collection, record }) =>
      getRecordDocumentId(collection, record),
    );
    const updaters = [...itemsByDocumentId].map(([documentId, documentItems]) => [
      documentId,
      (document = EMPTY_DOCUMENT) => updateDocument(document, documentItems),
    ]);
    return cache.updateDocuments(new Map(updaters));
  }

  /** Stores a user's changes and queues them for sync. `editedAt` defaults to the current time. */
  function saveRecords(buildRecords, { editedAt } = {}) {
    return cache.runTransaction(() => {
      const now = clock.now();
      const changes = listRecords(buildRecords(now)).map(({ collection, record }) => {
        // Always past the stored value, so that a wrong clock cannot freeze a record.
        const storedUpdatedAt = getRecord(collection, record)?.updatedAt ?? 0;
        const updatedAt = Math.max(editedAt ?? now, storedUpdatedAt + 1, record.updatedAt ?? 0);
        return { collection, record: { ...record, updatedAt }, isPending: true };
      });
      return updateByDocument(changes, applyChanges);
    });
  }

  /** Stores records from the server unchanged, and takes them off the sync queue. */
  function saveRemoteRecords(buildRecords) {
    return cache.runTransaction(() => updateByDocument(listRecords(buildRecords()), applyChanges));
  }

  /** Returns `{ collection, record }` for each record that awaits sync. */
  function listPendingRecords() {
    return cache.listRecordDocuments().flatMap(({ data }) => {
      if (data.pendingIds.length === 0) return [];
      const pendingIds = new Set(data.pendingIds);
      return listRecords(data).filter(({ record }) => pendingIds.has(record.id));
    });
  }

  /** Takes each pushed `{ collection, record }` off the queue, unless it has changed since. */
  function clearPending(pushedItems) {
    return cache.runTransaction(() => {
      const unchangedItems = pushedItems.filter(
        ({ collection, record }) => getRecord(collection, record)?.updatedAt === record.updatedAt,
      );
      return updateByDocument(unchangedItems, (document, items) => {
        const pushedIds = new Set(items.map(({ record }) => record.id));
        return { ...document, pendingIds: document.pendingIds.filter((id) => !pushedIds.has(id)) };
      });
    });
  }

  async function markAllPending() {
    await cache.waitForHistory();
    await cache.runTransaction(() => {
      const allItems = cache.listRecordDocuments().flatMap(({ data }) => listRecords(data));
      return updateByDocument(allItems, (document, items) => ({
        ...document,
        pendingIds: items.map(({ record }) => record.id),
      }));
    });
  }

  /** Removes every record from this device. Values, such as the settings, stay. */
  async function eraseRecords() {
    await cache.waitForHistory();
    await cache.runTransaction(cache.removeRecordDocuments);
  }

  /** Returns a value that belongs to this device and is never synced, or null. */
  function getValue(name) {
    return cache.getDocument(getValueDocumentId(name)) ?? null;
  }

  function updateValue(name, update) {
    const updaters = new Map([[getValueDocumentId(name), (value = null) => update(value)]]);
    return cache.runTransaction(() => cache.updateDocuments(updaters));
  }

  return {
    loadRecent: cache.loadRecent,
    loadHistory: cache.loadHistory,
    waitForHistory: cache.waitForHistory,
    getRecord,
    saveRecords,
    saveRemoteRecords,
    isPending,
    listPendingRecords,
    clearPending,
    markAllPending,
    hasRecords: () => cache.listRecordDocuments().length > 0,
    eraseRecords,
    getValue,
    isValueUnreadable: (name) => cache.isUnreadable(getValueDocumentId(name)),
    updateValue,
    setValue: (name, value) => updateValue(name, () => value),
  };
}
