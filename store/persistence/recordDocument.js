// A record document holds one array per collection, and the ids of the records that await sync.
import { COLLECTIONS, UNITS } from '../../constants/training';
import { indexById } from '../../utils/collections';

export const EMPTY_DOCUMENT = {
  exercises: [],
  routines: [],
  workouts: [],
  sets: [],
  voiceLogs: [],
  pendingIds: [],
};

const isText = (value) => typeof value === 'string';

// These run on every stored record at launch, so they check only what the screens compute with.
const RECORD_CHECKS = {
  exercises: (exercise) => isText(exercise.name) && Array.isArray(exercise.aliases),
  routines: (routine) => isText(routine.name) && Array.isArray(routine.items),
  workouts: (workout) => Number.isFinite(workout.startedAt) && isText(workout.localStartTime),
  sets: (set) =>
    Number.isFinite(set.reps) && Number.isFinite(set.weight) && UNITS.includes(set.unit),
  voiceLogs: (voiceLog) => isText(voiceLog.transcript) && Number.isFinite(voiceLog.createdAt),
};

export function isRecordDocument(data) {
  return (
    Array.isArray(data.pendingIds) &&
    COLLECTIONS.every((collection) =>
      data[collection]?.every((record) => isText(record.id) && RECORD_CHECKS[collection](record)),
    )
  );
}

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
