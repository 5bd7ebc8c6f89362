import { MAX_NOTE_LENGTH, WORKOUT_IDLE_TIMEOUT_MS } from '../../constants/limits';
import { forEachInChunks } from '../../utils/forEachInChunks';
import { findInvalidFields } from '../training/setValidation';
import { createValueReader, memoizeByText } from './createValueReader';
import { deriveSetId, deriveWorkoutId } from './importIds';
import {
  MAX_EXERCISES_PER_FILE,
  MAX_SETS_PER_WORKOUT,
  MAX_WORKOUTS_PER_FILE,
  assertRecordCount,
} from './importLimits';
import { toSourceKey } from './nameKeys';
import { parseDuration } from './parseDuration';
import { resolveExercises } from './resolveExercises';
import { truncateText } from './truncateText';

const ROWS_PER_CHUNK = 1500;
// Times have no zone, so a workout logged further east can seem to lie this far ahead.
const MAX_TIME_ZONE_OFFSET_MS = 26 * 60 * 60 * 1000;
const REPLACEMENT_CHARACTER = '\ufffd';

function listSourceExercises(rows, getSourceKey) {
  const sourcesByKey = new Map();
  for (const { exerciseName: name, category, isMalformed } of rows) {
    const key = getSourceKey(name);
    if (isMalformed || key === '' || sourcesByKey.has(key)) continue;
    sourcesByKey.set(key, { key, name: name.replace(/[\s\0-\x1f]+/g, ' '), category });
  }
  assertRecordCount(sourcesByKey.size, MAX_EXERCISES_PER_FILE, 'exercises');
  return [...sourcesByKey.values()];
}

/** Returns why a row is not imported, or null. */
function findSkipReason(row, resolution, values, now) {
  const { start, reps, weight, unit } = values;
  if (row.isMalformed || !resolution) return 'malformed';
  if (row.exerciseName.includes(REPLACEMENT_CHARACTER)) return 'invalidEncoding';
  if (Number.isNaN(reps) || Number.isNaN(weight)) return 'malformed';
  if (resolution.reason === 'unknownEquipment') {
    if (!reps) return 'noReps';
    if (!weight) return 'bodyweight';
  }
  if (resolution.status === 'skipped') return resolution.reason;
  if (start === null) {
    return row.date.includes(REPLACEMENT_CHARACTER) ? 'invalidEncoding' : 'invalidDate';
  }
  if (start.timestamp > now + MAX_TIME_ZONE_OFFSET_MS) return 'futureDate';
  if (!reps) return 'noReps';
  if (!Number.isInteger(reps)) return 'partialReps';
  if (!weight && !resolution.allowsZeroWeight) return 'bodyweight';
  if (weight === null) return 'noWeight';
  if (unit === null) return 'unknownUnit';
  return findInvalidFields(values).length > 0 ? 'outOfRange' : null;
}

/** Returns null if the file has no duration, or one so long that the lifter forgot to finish. */
function findEndedAt(row, startedAt, reader) {
  const end = reader.readDate(row.endDate);
  const durationMs = end ? end.timestamp - startedAt : parseDuration(row.duration);
  return durationMs > 0 && durationMs <= WORKOUT_IDLE_TIMEOUT_MS ? startedAt + durationMs : null;
}

function createWorkout(row, { reader, notesByDate }) {
  const { timestamp: startedAt, localTime: localStartTime } = reader.readDate(row.date);
  // Hevy writes a line break in a note as a backslash and an "n".
  const note = notesByDate.get(row.date)?.replace(/\\n/g, '\n');
  return {
    id: deriveWorkoutId(localStartTime),
    startedAt,
    localStartTime,
    endedAt: findEndedAt(row, startedAt, reader),
    status: 'finished',
    routineId: null,
    note: note ? truncateText(note, MAX_NOTE_LENGTH) : null,
    updatedAt: 0,
    deleted: false,
  };
}

/**
 * Turns the result of `readWorkoutFile` into records; `parseWorkoutFile` describes the options and
 * the result. Rows that start in the same minute are one workout, since a spreadsheet drops seconds.
 */
export async function buildRecords(file, options) {
  const { layout, rows, notesByDate } = file;
  const { exercises, exerciseChoices = new Map(), now = Infinity, onProgress } = options;
  const reader = createValueReader(file, options);
  const getSourceKey = memoizeByText(toSourceKey);
  const resolutions = resolveExercises(listSourceExercises(rows, getSourceKey), {
    exercises,
    exerciseChoices,
    isVerbatim: layout.isVerbatim === true,
  });
  const groupsByLocalTime = new Map();
  const skippedRows = [];

  function getGroup(localTime) {
    let group = groupsByLocalTime.get(localTime);
    if (!group) {
      group = { workout: null, sets: [], rowCount: 0, rowCountsBySource: new Map() };
      groupsByLocalTime.set(localTime, group);
      assertRecordCount(groupsByLocalTime.size, MAX_WORKOUTS_PER_FILE, 'workouts');
    }
    return group;
  }

  function addRow(row) {
    const { rowNumber, exerciseName } = row;
    const sourceKey = getSourceKey(exerciseName);
    const resolution = resolutions.get(sourceKey);
    const values = {
      start: reader.readDate(row.date),
      reps: reader.readReps(row.reps),
      weight: reader.readWeight(row.weight),
      unit: reader.readUnit(row.unit),
    };
    // Skipped rows are counted too, so that no choice of unit or mapping changes an id or an order.
    const group = getGroup(values.start?.localTime);
    const setIndex = group.rowCountsBySource.get(sourceKey) ?? 0;
    const order = group.rowCount;
    group.rowCountsBySource.set(sourceKey, setIndex + 1);
    group.rowCount += 1;

    const reason =
      findSkipReason(row, resolution, values, now) ??
      (order >= MAX_SETS_PER_WORKOUT ? 'tooManySets' : null);
    if (reason) {
      skippedRows.push({ rowNumber, exerciseName, reason, sourceKey });
      return;
    }
    group.workout ??= createWorkout(row, { reader, notesByDate });
    group.sets.push({
      id: deriveSetId(group.workout.id, resolution.derivedId, setIndex),
      workoutId: group.workout.id,
      exerciseId: resolution.exercise.id,
      order,
      reps: values.reps,
      weight: values.weight,
      unit: values.unit,
      isWarmup: reader.readIsWarmup(row.setType),
      source: 'import',
      voiceLogId: null,
      createdAt: group.workout.startedAt,
      updatedAt: 0,
      deleted: false,
    });
    resolution.setCount += 1;
  }

  await forEachInChunks(rows, addRow, { chunkSize: ROWS_PER_CHUNK, onProgress });

  const groups = [...groupsByLocalTime.values()]
    .filter(({ workout }) => workout)
    .sort((first, second) => first.workout.startedAt - second.workout.startedAt);
  const sourceExercises = [...resolutions.values()];
  return {
    app: layout.app,
    isUnitAssumed: reader.isUnitAssumed,
    workouts: groups.map(({ workout }) => workout),
    sets: groups.flatMap(({ sets }) => sets),
    newExercises: sourceExercises
      .filter(({ status, setCount }) => status === 'new' && setCount > 0)
      .map(({ exercise }) => exercise),
    sourceExercises,
    skippedRows,
  };
}
