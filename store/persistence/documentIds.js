// A document is the unit of one atomic write. Its id is '<kind>/<name>', and its storage key is
// 'repcall/<kind>/<name>', with the start time before the name for a workout.

const KEY_PREFIX = 'repcall/';
const WORKOUT_KEY_PREFIX = `${KEY_PREFIX}workout/`;
const VOICE_LOG_KEY_PREFIX = `${KEY_PREFIX}voiceLogs/`;
const TIME_DIGIT_COUNT = 14;

export const BACKUP_KEY_PREFIX = 'repcall-backup/';

/** Appended to a key whose value is unreadable, so that the value is never overwritten. */
export const SUCCESSOR_SUFFIX = '+';

export function getValueDocumentId(name) {
  return `value/${name}`;
}

/** A record never moves: its document depends only on fields that never change. */
export function getRecordDocumentId(collection, record) {
  if (collection === 'exercises') return `exercise/${record.id}`;
  if (collection === 'routines') return `routine/${record.id}`;
  if (collection === 'workouts') return `workout/${record.id}`;
  if (record.workoutId) return `workout/${record.workoutId}`;
  return `voiceLogs/${new Date(record.createdAt).toISOString().slice(0, 7)}`;
}

export function getDocumentKind(documentId) {
  return documentId.slice(0, documentId.indexOf('/'));
}

export function getDocumentName(documentId) {
  return documentId.slice(documentId.indexOf('/') + 1);
}

export function isRecordDocumentId(documentId) {
  return getDocumentKind(documentId) !== 'value';
}

/** Returns the key for a document's first write. Workout keys sort by time. */
export function createStorageKey(documentId, data) {
  if (getDocumentKind(documentId) !== 'workout') return KEY_PREFIX + documentId;

  // A synced set or voice log can arrive before its workout.
  const time = data.workouts[0]?.startedAt ?? (data.sets[0] ?? data.voiceLogs[0]).createdAt;
  const sortableTime = String(Math.max(0, time)).padStart(TIME_DIGIT_COUNT, '0');
  return `${WORKOUT_KEY_PREFIX}${sortableTime}/${getDocumentName(documentId)}`;
}

export function isStorageKey(key) {
  return key.startsWith(KEY_PREFIX);
}

/** Splits the app's keys by kind, with `workoutKeys` oldest first. Other libraries' keys are left out. */
export function partitionKeys(allKeys) {
  const partition = { workoutKeys: [], voiceLogKeys: [], otherKeys: [] };
  for (const key of allKeys) {
    if (key.startsWith(WORKOUT_KEY_PREFIX)) partition.workoutKeys.push(key);
    else if (key.startsWith(VOICE_LOG_KEY_PREFIX)) partition.voiceLogKeys.push(key);
    else if (isStorageKey(key)) partition.otherKeys.push(key);
  }
  partition.workoutKeys.sort();
  return partition;
}

export function parseStorageKey(key) {
  const segments = key.split(SUCCESSOR_SUFFIX)[0].split('/');
  return `${segments[1]}/${segments.at(-1)}`;
}
