import { createSelector, createStructuredSelector } from 'reselect';

import {
  canAutoConfirm,
  canSave,
  getFocusedEntryIndex,
  isPending,
  listWarnings,
} from '../../domain/dialogue/preview';
import {
  describePreviousSets,
  describeWarning,
  formatEntryNumbers,
  listFlaggedFields,
} from '../../domain/dialogue/previewText';
import { QUESTIONS } from '../../domain/dialogue/readBack';
import { formatSet } from '../../domain/training/formatTraining';
import { selectExercise } from '../exercises/exerciseSelectors';
import { selectPredictedRecord, selectPreviousExerciseLog } from '../workouts/exerciseLogSelectors';
import { selectWorkoutPlan } from '../workouts/workoutPlanSelectors';
import { selectActiveWorkoutLog, selectLatestSet } from '../workouts/workoutSelectors';

export const selectIsHandsFreeOn = (state) => state.voice.mode === 'handsFree';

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

function describeComparison(state, { targetSet }, entry) {
  const { unit } = state.settings;
  if (targetSet) {
    const isSameExercise = targetSet.exerciseId === entry.exerciseId;
    const name = isSameExercise ? '' : `${selectExercise(state, targetSet.exerciseId).name} `;
    return `Changes your last set from ${name}${formatSet(targetSet, unit)}`;
  }
  const previousLog = selectPreviousExerciseLog(state, entry.exerciseId);
  return previousLog ? describePreviousSets(previousLog, unit) : null;
}

function buildPreviewView(state, preview) {
  const allWarnings = listWarnings(preview);
  const isNewSet = !preview.targetSet && !preview.voiceLog;
  const items = preview.entries.map((entry, entryIndex) => {
    const warnings = allWarnings.filter((warning) => warning.entryIndex === entryIndex);
    const exercise = entry.exerciseId ? selectExercise(state, entry.exerciseId) : null;
    const name = exercise?.name ?? 'No exercise';
    return {
      entry,
      entryIndex,
      exercise,
      name,
      title: `${name} · ${formatEntryNumbers(entry)}`,
      warningTexts: [...new Set(warnings.map((warning) => describeWarning(warning, entry)))],
      flaggedFields: listFlaggedFields(warnings),
      canSwap: warnings.some((warning) => warning.canSwap),
      isRecord: isNewSet && selectPredictedRecord(state, entry) !== null,
      comparisonText: preview.voiceLog ? null : describeComparison(state, preview, entry),
    };
  });
  return {
    transcript: preview.transcript,
    items,
    isCorrection: preview.targetSet !== null,
    isExpired: preview.isExpired,
    canSave: canSave(preview),
    question: canSave(preview) ? null : QUESTIONS[allWarnings[0].field],
    focusedIndex: getFocusedEntryIndex(preview),
  };
}

// The parts of the state that a view reads, so that it survives level and transcript updates.
const selectTrainingState = createStructuredSelector({
  timeline: (state) => state.timeline,
  storedExercises: (state) => state.storedExercises,
  storedRoutines: (state) => state.storedRoutines,
  settings: (state) => state.settings,
  evaluatedAt: (state) => state.evaluatedAt,
  isHistoryLoaded: (state) => state.isHistoryLoaded,
});

/** The preview with everything that is shown beside it, or null. */
export const selectPreviewView = createSelector(
  [selectTrainingState, (state) => state.voice.preview],
  (state, preview) => preview && buildPreviewView(state, preview),
);

/** What the voice sheet shows, or null while it keeps its last view: when saving or closing. */
export const selectVoiceSheetView = createSelector(
  [
    (state) => state.voice.isSheetOpen && !state.voice.isSaving,
    (state) => state.voice.mode === 'tap',
    (state) => state.voice.notice,
    selectPreviewView,
  ],
  (isLive, isListening, notice, preview) => {
    if (!isLive) return null;
    if (notice) return { notice };
    return isListening || !preview ? { isListening: true } : { preview };
  },
);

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

/** An example of what to say next, shown until the first word arrives. */
export function selectSpeechPrompt(state) {
  if (state.voice.preview) return 'Say what to change, such as “make that seven”';
  const isKilograms = state.settings.unit === 'kg';
  if (selectLatestSet(state)) return `Try “same again” or “${isKilograms ? 100 : 230} for 5”`;
  return `Try “bench press, three sets of ten at ${isKilograms ? 'eighty' : 'two twenty-five'}”`;
}

/** Whether hands-free has a recogniser that the lifter allows it to use. */
export function selectHasHandsFreeEngine({ voice, settings }) {
  return Boolean(voice.capabilities.isOnDeviceAvailable) || settings.networkHandsFree;
}

const HINTS = {
  pending: ['yes', 'cancel', 'make that 7'],
  question: ['cancel'],
  finish: ['yes', 'cancel'],
  first: ['what’s next', 'stop listening'],
  lb: ['same again', '230 for 5', 'undo'],
  kg: ['same again', '100 for 5', 'undo'],
};

/** Phrases that fit the moment, for the hands-free screen. */
export function selectHandsFreeHints(state) {
  const { preview, isFinishPending } = state.voice;
  if (isFinishPending) return HINTS.finish;
  if (isPending(preview)) return canSave(preview) ? HINTS.pending : HINTS.question;
  return selectLatestSet(state) ? HINTS[state.settings.unit] : HINTS.first;
}
