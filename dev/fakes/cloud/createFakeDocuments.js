import { CloudError } from '../../../domain/sync/CloudError';
import { comparePositions } from '../../../domain/sync/pullCursor';
import { RECORD_SCHEMAS } from './recordSchemas';

const copyRecord = (record) => JSON.parse(JSON.stringify(record));

function getMinUpdatedAt(storedRecord, record) {
  if (!storedRecord) return 0;
  const isRestoring = storedRecord.deleted && !record.deleted;
  return storedRecord.updatedAt + (isRestoring ? 1 : 0);
}

/** Firestore's `users` tree in memory, with the checks that the rules make on a document. */
export function createFakeDocuments(clock) {
  const collectionsByUid = new Map();
  const usage = { readCount: 0, writeCount: 0 };
  let lastSyncedAtMicros = 0;

  function getCollection(uid, collectionName) {
    if (!collectionsByUid.has(uid)) collectionsByUid.set(uid, {});
    const collections = collectionsByUid.get(uid);
    collections[collectionName] ??= new Map();
    return collections[collectionName];
  }

  function listDocuments(uid, collectionName, position) {
    return [...getCollection(uid, collectionName).values()]
      .filter((document) => !position || comparePositions(document.position, position) > 0)
      .sort((first, second) => comparePositions(first.position, second.position));
  }

  function createSyncedAtMicros() {
    lastSyncedAtMicros = Math.max(clock.now() * 1000, lastSyncedAtMicros + 1);
    return lastSyncedAtMicros;
  }

  return {
    /** Billable operations, counted as Firestore does: an empty result costs one read. */
    usage,
    createSyncedAtMicros,

    fetchPage(uid, collectionName, position, pageSize) {
      const page = listDocuments(uid, collectionName, position).slice(0, pageSize);
      usage.readCount += Math.max(1, page.length);
      return {
        records: page.map((document) => copyRecord(document.record)),
        lastPosition: page[page.length - 1]?.position ?? null,
      };
    },

    countRecords(uid, collectionName, position) {
      const count = listDocuments(uid, collectionName, position).length;
      usage.readCount += Math.max(1, Math.ceil(count / 1000));
      return count;
    },

    fetchRecord(uid, collectionName, id) {
      usage.readCount += 1;
      const document = getCollection(uid, collectionName).get(id);
      return document ? copyRecord(document.record) : null;
    },

    putRecord(uid, collectionName, record, syncedAtMicros) {
      const documents = getCollection(uid, collectionName);
      const validation = RECORD_SCHEMAS[collectionName].safeParse(record);
      if (!validation.success) throw new CloudError('permissionDenied', validation.error.message);
      if (record.updatedAt < getMinUpdatedAt(documents.get(record.id)?.record, record)) {
        throw new CloudError('permissionDenied', `updatedAt of ${record.id} is too low`);
      }
      usage.writeCount += 1;
      const position = { syncedAtMicros, id: record.id };
      documents.set(record.id, { record: copyRecord(record), position });
    },

    listRecords: (uid, collectionName) =>
      listDocuments(uid, collectionName, null).map((document) => document.record),

    deleteAll: (uid) => collectionsByUid.delete(uid),
  };
}
