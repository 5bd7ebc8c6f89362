import { v5 as uuidV5 } from 'uuid';

// Every device must derive the same ids, so this namespace and the names below never change.
const NAMESPACE = '6f0c1d52-8a3e-4b57-9d14-c27b5e90a4f3';

export function deriveWorkoutId(localStartTime) {
  return uuidV5(`workout ${localStartTime}`, NAMESPACE);
}

export function deriveExerciseId(sourceKey) {
  return uuidV5(`exercise ${sourceKey}`, NAMESPACE);
}

/**
 * Returns the id of the set at `setIndex` among the rows of one exercise in one workout. It joins
 * the two UUID v5 values and the index, because a hash for each set would dominate the import.
 */
export function deriveSetId(workoutId, derivedExerciseId, setIndex) {
  const indexDigits = setIndex.toString(16).padStart(4, '0');
  return workoutId.slice(0, 24) + derivedExerciseId.slice(0, 8) + indexDigits;
}
