import { createSelector } from 'reselect';

import { dropAdjacentSpeech } from '../../domain/dialogue/dropAdjacentSpeech';
import {
  getFocusedEntryIndex,
  getPendingEntry,
  hasBlockingWarning,
  isPending,
} from '../../domain/dialogue/preview';
import { createTranscriptParser } from '../../domain/voice/createTranscriptParser';
import { parseAlternatives } from '../../domain/voice/parseAlternatives';
import {
  selectExercise,
  selectExercises,
  selectRecentExercises,
} from '../exercises/exerciseSelectors';
import { selectLastSets } from '../workouts/exerciseLogSelectors';
import { selectCurrentExerciseId, selectWorkoutPlan } from '../workouts/workoutPlanSelectors';
import { selectLatestSet } from '../workouts/workoutSelectors';

const GRAMMAR_WORDS = ['reps', 'sets', 'pounds', 'kilos', 'same again', 'warm-up', 'undo'];

const selectTranscriptParser = createSelector([selectExercises], createTranscriptParser);

function selectPendingEntry({ voice: { preview } }) {
  return isPending(preview) ? getPendingEntry(preview) : null;
}

/** The exercise that speech without a name refers to: the previewed one, or the current one. */
export function selectSpokenExerciseId(state) {
  const pendingEntry = selectPendingEntry(state);
  return pendingEntry ? pendingEntry.exerciseId : selectCurrentExerciseId(state);
}

// "Same again" after a set that is still pending refers to that set.
function selectLastSpokenSets(state) {
  const { preview } = state.voice;
  const lastSets = selectLastSets(state);
  if (!isPending(preview) || hasBlockingWarning(preview, getFocusedEntryIndex(preview))) {
    return lastSets;
  }
  const entry = getPendingEntry(preview);
  return [entry, ...lastSets.filter(({ exerciseId }) => exerciseId !== entry.exerciseId)];
}

/** Parses the recogniser's alternatives in the context of `state`; returns `{ transcript, result }`. */
export function parseTranscripts(state, transcripts) {
  const parseForExercise = (currentExerciseId) =>
    parseAlternatives(selectTranscriptParser(state), transcripts, {
      unit: state.settings.unit,
      currentExerciseId,
      lastSets: selectLastSpokenSets(state),
      pendingEntry: selectPendingEntry(state),
    });

  // A routine moves on to its next exercise, but "same again" and corrections mean the last set.
  const latestSet = selectLatestSet(state);
  const currentExerciseId = selectSpokenExerciseId(state);
  if (latestSet && latestSet.exerciseId !== currentExerciseId) {
    const parsed = parseForExercise(latestSet.exerciseId);
    if (parsed.result.isRepeat || parsed.result.type === 'correction') return parsed;
  }
  return parseForExercise(currentExerciseId);
}

/** Like `parseTranscripts`, for the result of `getRecognizedText`. */
export function parseUtterance(state, recognizedText) {
  return state.voice.mode === 'handsFree'
    ? dropAdjacentSpeech(recognizedText, (transcripts) => parseTranscripts(state, transcripts))
    : parseTranscripts(state, recognizedText.transcripts);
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
