// The lite client rejects when offline. The full client would answer a query with an empty result
// and replay abandoned writes later.
import {
  Timestamp,
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
} from 'firebase/firestore/lite';

import { callFirebase } from './callFirebase';

const MICROS_PER_SECOND = 1_000_000;

function toRecord(snapshot) {
  const { syncedAt, ...record } = snapshot.data();
  return record;
}

// Milliseconds would round the timestamp down, and the next page would repeat documents.
function toPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('syncedAt');
  const syncedAtMicros = seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000);
  return { syncedAtMicros, id: snapshot.id };
}

function toStartConstraint({ syncedAtMicros, id }) {
  const seconds = Math.floor(syncedAtMicros / MICROS_PER_SECOND);
  const syncedAt = new Timestamp(seconds, (syncedAtMicros % MICROS_PER_SECOND) * 1000);
  return id ? startAfter(syncedAt, id) : startAt(syncedAt);
}

export function createRecordClient(firestore) {
  const getCollection = (uid, collectionName) =>
    collection(firestore, 'users', uid, collectionName);

  function buildQuery(uid, collectionName, position) {
    const orderedQuery = query(
      getCollection(uid, collectionName),
      orderBy('syncedAt'),
      orderBy(documentId()),
    );
    return position ? query(orderedQuery, toStartConstraint(position)) : orderedQuery;
  }

  return {
    /** Resolves to the records after `position` (null for the first page) in server order. */
    fetchPage: (uid, collectionName, position, pageSize) =>
      callFirebase(async () => {
        const { docs } = await getDocs(
          query(buildQuery(uid, collectionName, position), limit(pageSize)),
        );
        const lastPosition = docs.length > 0 ? toPosition(docs[docs.length - 1]) : null;
        return { records: docs.map(toRecord), lastPosition };
      }),

    countRecords: (uid, collectionName, position) =>
      callFirebase(async () => {
        const snapshot = await getCount(buildQuery(uid, collectionName, position));
        return snapshot.data().count;
      }),

    fetchRecord: (uid, collectionName, id) =>
      callFirebase(async () => {
        const snapshot = await getDoc(doc(getCollection(uid, collectionName), id));
        return snapshot.exists() ? toRecord(snapshot) : null;
      }),

    putRecord: (uid, collectionName, record) =>
      callFirebase(() =>
        setDoc(doc(getCollection(uid, collectionName), record.id), {
          ...record,
          syncedAt: serverTimestamp(),
        }),
      ),
  };
}
