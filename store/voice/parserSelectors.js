import { createSelector } from 'reselect';

import { getPendingEntry } from '../../domain/dialogue/preview';
import { createTranscriptParser } from '../../domain/voice/createTranscriptParser';
import { parseAlternatives } from '../../domain/voice/parseAlternatives';
import {
  selectExercise,
  selectExercises,
  selectRecentExercises,
} from '../exercises/exerciseSelectors';
import { selectLastSets } from '../workouts/exerciseLogSelectors';
import { selectCurrentExerciseId, selectWorkoutPlan } from '../workouts/workoutPlanSelectors';

const GRAMMAR_WORDS = ['reps', 'sets', 'pounds', 'kilos', 'same again', 'warm-up', 'undo'];

const selectTranscriptParser = createSelector([selectExercises], createTranscriptParser);

/** The exercise that speech without a name refers to: the previewed one, or the current one. */
export function selectSpokenExerciseId(state) {
  const { preview } = state.voice;
  const isPending = preview !== null && !preview.isExpired;
  return isPending ? getPendingEntry(preview).exerciseId : selectCurrentExerciseId(state);
}

/** Parses the recogniser's alternatives in the context of `state`; returns `{ transcript, result }`. */
export function parseUtterance(state, transcripts) {
  const { preview } = state.voice;
  return parseAlternatives(selectTranscriptParser(state), transcripts, {
    unit: state.settings.unit,
    currentExerciseId: selectSpokenExerciseId(state),
    lastSets: selectLastSets(state),
    pendingEntry: preview && !preview.isExpired ? getPendingEntry(preview) : undefined,
  });
}

/** The phrases that the recogniser should favour, most likely first. */
export function selectContextualStrings(state) {
  const exercises = [
    ...selectWorkoutPlan(state).map(({ exerciseId }) => selectExercise(state, exerciseId)),
    ...selectRecentExercises(state),
    ...selectExercises(state).filter(({ isCustom }) => isCustom),
    ...selectExercises(state),
  ];
  return [...new Set([...GRAMMAR_WORDS, ...exercises.map(({ name }) => name)])];
}
