// A record document holds one array per collection, and the ids of the records that await sync.
import { COLLECTIONS } from '../../constants/training';
import { indexById } from '../../utils/collections';

export const EMPTY_DOCUMENT = {
  exercises: [],
  routines: [],
  workouts: [],
  sets: [],
  voiceLogs: [],
  pendingIds: [],
};

/** Returns `document` with each of `changes`, `{ collection, record, isPending }`, applied. */
export function applyChanges(document, changes) {
  const updatedDocument = { ...document };
  const pendingIds = new Set(document.pendingIds);
  for (const collection of COLLECTIONS) {
    const collectionChanges = changes.filter((change) => change.collection === collection);
    if (collectionChanges.length === 0) continue;

    const recordsById = indexById(document[collection]);
    for (const { record, isPending } of collectionChanges) {
      recordsById.set(record.id, record);
      if (isPending) pendingIds.add(record.id);
      else pendingIds.delete(record.id);
    }
    updatedDocument[collection] = [...recordsById.values()];
  }
  return { ...updatedDocument, pendingIds: [...pendingIds] };
}

/** Returns `{ collection, record }` for each record in `recordsByCollection`. */
export function listRecords(recordsByCollection) {
  return COLLECTIONS.flatMap((collection) =>
    (recordsByCollection[collection] ?? []).map((record) => ({ collection, record })),
  );
}
