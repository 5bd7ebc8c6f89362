import { createSelector } from 'reselect';

import { FINISH_HINTS, listIdleHints, listPreviewHints } from '../../domain/dialogue/hints';
import { isPending } from '../../domain/dialogue/preview';
import { formatCount } from '../../utils/formatNumber';
import { selectExercise } from '../exercises/exerciseSelectors';
import { selectNextPlanItem, selectWorkoutPlan } from '../workouts/workoutPlanSelectors';
import { selectLatestSet } from '../workouts/workoutSelectors';
import { selectPreviewView } from './previewSelectors';
import {
  selectAutoConfirmPreview,
  selectHintContext,
  selectRecordAmongSets,
  selectTrainingState,
} from './voiceSelectors';

/** The active workout's newest set with its position and record, or null. */
export const selectLatestSetView = createSelector([selectTrainingState], (state) => {
  const set = selectLatestSet(state);
  if (!set) return null;
  const { workingSetCount, target } = selectWorkoutPlan(state).find(
    ({ exerciseId }) => exerciseId === set.exerciseId,
  );
  const hasTarget = target !== null && workingSetCount <= target.sets;
  const position = hasTarget ? `${workingSetCount} of ${target.sets}` : workingSetCount;
  return {
    set,
    exerciseName: selectExercise(state, set.exerciseId).name,
    title: set.isWarmup ? 'Warm-up saved' : `Set ${position} saved`,
    record: selectRecordAmongSets(state, [set]),
  };
});

/** What hands-free is doing, in the terms that the lifter needs. */
export function selectListeningPhase({ voice: { status, blockReason } }) {
  if (blockReason) return 'blocked';
  if (status === 'suspended' || status === 'paused') return 'paused';
  // The restart between two requests is too short to show.
  return status === 'speaking' ? 'speaking' : 'listening';
}

/** Names the routine's next exercise once a set with no exercise name would go to it, or null. */
export function selectNextExerciseText(state) {
  const nextItem = selectNextPlanItem(state);
  if (!nextItem || nextItem.exerciseId === selectLatestSet(state)?.exerciseId) return null;
  const { sets, reps } = nextItem.target;
  return `Next: ${selectExercise(state, nextItem.exerciseId).name}, ${formatCount(sets, 'set')} of ${reps}`;
}

/** The heading of the pending set: what happens next, or what the lifter should say. */
export function selectPreviewInstruction(state) {
  const preview = selectPreviewView(state);
  if (!preview) return null;
  if (preview.isExpired) return 'Not saved';
  if (!preview.canSave) return preview.question;
  if (state.voice.isSaving) return 'Saving';
  if (selectAutoConfirmPreview(state)) return 'Saving unless you cancel';
  return preview.isCorrection ? 'Say “yes” to change it' : 'Say “yes” to save';
}

/** Whether hands-free has a recogniser that the lifter allows it to use. */
export function selectHasHandsFreeEngine({ voice, settings }) {
  return Boolean(voice.capabilities.isOnDeviceAvailable) || settings.networkHandsFree;
}

/** Phrases that fit the moment, for the hands-free screen. */
export const selectHandsFreeHints = createSelector(
  [selectHintContext, (state) => state.voice.preview, (state) => state.voice.isFinishPending],
  (context, preview, isFinishPending) => {
    if (isFinishPending) return FINISH_HINTS;
    return isPending(preview) ? listPreviewHints(preview) : listIdleHints(context);
  },
);

/** The text that replaces the hints, or null. */
export function selectHandsFreeCaption({ voice: { status, caption, preview, isFinishPending } }) {
  if (status === 'suspended') return 'Waiting for the microphone';
  return caption ?? (preview?.isExpired && !isFinishPending ? 'Say the set again to log it' : null);
}
