// Phrases that the screen suggests. Each is valid at the moment at which it is shown.
import { getDisplayWeight } from '../training/weight';
import { listErrors } from './preview';
import { formatSpokenWeight } from './readBack';

const EXAMPLE_WEIGHTS = { lb: 95, kg: 40 };

export const FINISH_HINTS = ['yes', 'cancel'];

/** "230 for 5": the reps of `set`, one `increment` heavier. */
function suggestHeavierSet(set, { unit, increment }) {
  const stepCount = Math.round(getDisplayWeight(set, unit) / increment) + 1;
  const weight = Number((stepCount * increment).toFixed(2));
  // "A for B" reads the larger number as the weight.
  return weight > set.reps ? `${weight} for ${set.reps}` : `${set.reps} at ${weight}`;
}

/** The phrase to suggest after `latestSet`. */
export function suggestNextPhrase({ latestSet, currentExerciseId, settings }) {
  // Once a routine has advanced, the numbers of `latestSet` would go to another exercise.
  const isSameExercise = latestSet.exerciseId === currentExerciseId;
  return isSameExercise ? suggestHeavierSet(latestSet, settings) : 'what’s next';
}

/** Lists the answers to a pending `preview`: a confirmation, or a value for its first error. */
export function listPreviewHints(preview) {
  const [error] = listErrors(preview);
  if (!error) return ['yes', 'cancel', `make that ${preview.entries.at(-1).reps === 7 ? 8 : 7}`];

  const { unit } = preview.entries[error.entryIndex];
  const answers = {
    exerciseId: 'bench press',
    setCount: '3 sets',
    reps: '8 reps',
    weight: formatSpokenWeight(EXAMPLE_WEIGHTS[unit], unit),
  };
  return [answers[error.field], 'cancel'];
}

/** Lists what to say between sets. `latestSet` is null before the workout's first set. */
export function listIdleHints(context) {
  const { latestSet, currentExerciseId, settings } = context;
  if (latestSet) return ['same again', suggestNextPhrase(context), 'undo'];
  // Before the first set, only a routine supplies a current exercise.
  const firstHint = currentExerciseId
    ? 'what’s next'
    : `squat ${EXAMPLE_WEIGHTS[settings.unit]} for 5`;
  return [firstHint, 'stop listening'];
}
