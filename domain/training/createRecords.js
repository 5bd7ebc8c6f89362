// New records, without the `updatedAt` that the database stamps.
import { v4 as createUuid } from 'uuid';

import { MAX_TRANSCRIPT_LENGTH } from '../../constants/limits';
import { toLocalTime } from '../../utils/calendar';
import { CodedError } from '../../utils/CodedError';
import { findInvalidFields } from './setValidation';

export function assertValidEntry(entry) {
  const invalidFields = findInvalidFields(entry);
  if (!entry.exerciseId) invalidFields.push('exerciseId');
  if (invalidFields.length === 0) return;

  const values = invalidFields.map((field) => `${field} = ${entry[field]}`).join(', ');
  throw new CodedError('invalidSet', `The set has invalid values: ${values}.`);
}

export function createWorkout({ startedAt, routineId = null }) {
  return {
    id: createUuid(),
    startedAt,
    localStartTime: toLocalTime(startedAt),
    endedAt: null,
    status: 'active',
    routineId,
    note: null,
    deleted: false,
  };
}

/** Expands each entry into `setCount` sets, numbered from `firstOrder`. */
export function createSets(entries, { workoutId, firstOrder, source, voiceLogId, createdAt }) {
  entries.forEach(assertValidEntry);
  return entries
    .flatMap((entry) => Array(entry.setCount ?? 1).fill(entry))
    .map(({ exerciseId, reps, weight, unit, isWarmup = false }, index) => ({
      id: createUuid(),
      workoutId,
      exerciseId,
      order: firstOrder + index,
      reps,
      weight,
      unit,
      isWarmup,
      source,
      voiceLogId,
      createdAt,
      deleted: false,
    }));
}

export function createVoiceLog({ transcript, parsed = null, status, workoutId, createdAt }) {
  return {
    id: createUuid(),
    workoutId,
    transcript: transcript.slice(0, MAX_TRANSCRIPT_LENGTH),
    parsed,
    status,
    createdAt,
    deleted: false,
  };
}
