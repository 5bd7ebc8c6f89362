// A stored document that fails its check is treated like one that is not JSON. The checks cover
// only what the app computes with, because they run on every record at launch.
import { PLANS } from '../../constants/premium';
import { COLLECTIONS, UNITS } from '../../constants/training';
import { isRoutineItem } from '../../domain/training/nestedValueChecks';
import { isAbsentOr, isListOf, isObject, isText } from '../../utils/typeChecks';
import { getDocumentName, isRecordDocumentId } from './documentIds';

const RECORD_CHECKS = {
  exercises: (exercise) => isText(exercise.name) && isListOf(exercise.aliases, isText),
  routines: (routine) => isText(routine.name) && isListOf(routine.items, isRoutineItem),
  workouts: (workout) => Number.isFinite(workout.startedAt) && isText(workout.localStartTime),
  sets: (set) =>
    Number.isFinite(set.reps) && Number.isFinite(set.weight) && UNITS.includes(set.unit),
  voiceLogs: (voiceLog) => isText(voiceLog.transcript) && Number.isFinite(voiceLog.createdAt),
};

function isRecordDocument(data) {
  return (
    Array.isArray(data?.pendingIds) &&
    COLLECTIONS.every((collection) =>
      isListOf(
        data[collection],
        (record) => isText(record?.id) && RECORD_CHECKS[collection](record),
      ),
    )
  );
}

function isEntitlement({ premium, plan, expiresAt }) {
  return !premium || (PLANS.some((known) => known.plan === plan) && Number.isFinite(expiresAt));
}

function isPullCursor(cursor) {
  const isPosition = ({ syncedAtMicros }) => Number.isInteger(syncedAtMicros);
  return (
    isObject(cursor) &&
    [cursor.startAfter, cursor.lastPulled].every((position) => isAbsentOr(position, isPosition))
  );
}

function isSyncState({ owner, cursors, lastSyncedAt }) {
  return (
    isAbsentOr(owner, isObject) &&
    isAbsentOr(lastSyncedAt, Number.isFinite) &&
    isObject(cursors) &&
    Object.values(cursors).every(isPullCursor)
  );
}

function isImportReceipt({ fileName, importedAt, workoutIds, setIds, exerciseIds }) {
  const hasIdLists = [workoutIds, setIds, exerciseIds].every(Array.isArray);
  return hasIdLists && isText(fileName) && Number.isFinite(importedAt);
}

// By the name that is passed to `database.getValue`. Settings are checked one by one when read.
const VALUE_CHECKS = {
  settings: isObject,
  entitlements: ({ storeEntitlement, accountEntitlement }) =>
    isAbsentOr(storeEntitlement, isEntitlement) && isAbsentOr(accountEntitlement, isEntitlement),
  sync: isSyncState,
  importReceipt: isImportReceipt,
  importExerciseChoices: (entries) => isListOf(entries, Array.isArray),
};

export function isWellFormedDocument(documentId, data) {
  if (isRecordDocumentId(documentId)) return isRecordDocument(data);
  const isValid = VALUE_CHECKS[getDocumentName(documentId)];
  return !isValid || isAbsentOr(data, isValid);
}
