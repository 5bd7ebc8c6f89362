import { createStructuredSelector } from 'reselect';

import { suggestNextPhrase } from '../../domain/dialogue/hints';
import { canAutoConfirm } from '../../domain/dialogue/preview';
import { selectCurrentExerciseId } from '../workouts/workoutPlanSelectors';
import { selectActiveWorkoutLog, selectLatestSet } from '../workouts/workoutSelectors';

export const selectIsHandsFreeOn = (state) => state.voice.mode === 'handsFree';

export const selectHasPreview = (state) => state.voice.preview !== null;

/** Selects one field of the voice state, so that a level update renders only what shows it. */
export const selectVoiceField = (state, fieldName) => state.voice[fieldName];

/** The preview that auto-confirm will save unless the lifter objects, or null. */
export function selectAutoConfirmPreview({ settings, voice: { preview, isSaving } }) {
  return settings.autoConfirm && preview && !isSaving && canAutoConfirm(preview) ? preview : null;
}

/** The active workout's record, if one of `sets` holds it. */
export function selectRecordAmongSets(state, sets) {
  const records = selectActiveWorkoutLog(state)?.exerciseLogs.map(({ record }) => record) ?? [];
  return records.find((record) => sets.some(({ id }) => id === record?.set.id)) ?? null;
}

/** The last spoken change, unless another set or workout has followed it. */
export function selectRevertibleChange(state) {
  const { lastChange } = state.voice;
  const isCurrent =
    lastChange !== null &&
    lastChange.sets[0].workoutId === selectActiveWorkoutLog(state)?.workout.id &&
    lastChange.latestSetId === selectLatestSet(state)?.id;
  return isCurrent ? lastChange : null;
}

/** The parts of the state that a view reads, so that it survives level and transcript updates. */
export const selectTrainingState = createStructuredSelector({
  timeline: (state) => state.timeline,
  storedExercises: (state) => state.storedExercises,
  storedRoutines: (state) => state.storedRoutines,
  settings: (state) => state.settings,
  evaluatedAt: (state) => state.evaluatedAt,
  isHistoryLoaded: (state) => state.isHistoryLoaded,
});

/** What the suggested phrases depend on. */
export const selectHintContext = createStructuredSelector({
  latestSet: selectLatestSet,
  currentExerciseId: selectCurrentExerciseId,
  settings: (state) => state.settings,
});

/** An example of what to say next, shown until the first word arrives. */
export function selectSpeechPrompt(state) {
  if (state.voice.preview) return 'Say what to change, such as “make that seven”';
  const context = selectHintContext(state);
  if (context.latestSet) return `Try “same again” or “${suggestNextPhrase(context)}”`;
  const weight = state.settings.unit === 'kg' ? 'eighty' : 'two twenty-five';
  return `Try “bench press, three sets of ten at ${weight}”`;
}
