import { createSelector } from 'reselect';

import { canSave, getFocusedEntryIndex, listWarnings } from '../../domain/dialogue/preview';
import {
  describePreviousSets,
  describeWarning,
  formatEntryNumbers,
  listFlaggedFields,
} from '../../domain/dialogue/previewText';
import { QUESTIONS } from '../../domain/dialogue/readBack';
import { formatSet } from '../../domain/training/formatTraining';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { selectExercise } from '../exercises/exerciseSelectors';
import { selectPredictedRecord, selectPreviousExerciseLog } from '../workouts/exerciseLogSelectors';
import { selectTrainingState } from './voiceSelectors';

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
      title: `${name} · ${preventLineBreaks(formatEntryNumbers(entry))}`,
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
