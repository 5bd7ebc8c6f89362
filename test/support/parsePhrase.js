import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { createTranscriptParser } from '../../domain/voice/createTranscriptParser';
import { getExerciseId } from './scorePhrases';

const parseTranscript = createTranscriptParser(EXERCISE_CATALOG);

/** Returns the context of a lifter whose last set was `reps` × `weight` of the exercise `name`. */
export function createContextAfter(name, reps, weight, unit = 'lb') {
  const exerciseId = getExerciseId(name);
  return { unit, currentExerciseId: exerciseId, lastSets: [{ exerciseId, reps, weight, unit }] };
}

/** Parses with the built-in catalog. The default context is a lifter with no history, in pounds. */
export function parsePhrase(transcript, context = { unit: 'lb' }) {
  return parseTranscript(transcript, context);
}

/** Formats the entries of a `sets` result, as in "Squat 3x5 225 lb; Squat 1x3 245 lb". */
export function formatEntries({ entries }) {
  return entries
    .map(({ exerciseId, setCount, reps, weight, unit, isWarmup }) => {
      const name = EXERCISE_CATALOG.find(({ id }) => id === exerciseId)?.name ?? '?';
      return `${name} ${setCount}x${reps ?? '?'} ${weight ?? '?'} ${unit}${isWarmup ? ' warm-up' : ''}`;
    })
    .join('; ');
}
