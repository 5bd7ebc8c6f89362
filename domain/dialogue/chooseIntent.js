import { isDeliberateSpeech } from '../voice/isDeliberateSpeech';

function chooseCommandIntent(command, { preview, isFinishPending }) {
  // A bystander's "yes" must not save a preview that the lifter left unanswered.
  const isPreviewPending = preview !== null && !preview.isExpired;

  switch (command) {
    case 'confirm':
      if (isFinishPending) return 'finishWorkout';
      return isPreviewPending ? 'confirmPreview' : null;
    case 'discard':
      if (isFinishPending) return 'continueWorkout';
      return isPreviewPending ? 'discardPreview' : null;
    case 'undo':
    case 'deleteLastSet':
      if (isFinishPending) return 'continueWorkout';
      return isPreviewPending ? 'discardPreview' : command;
    case 'finishWorkout':
      return isFinishPending ? 'finishWorkout' : 'askToFinish';
    default:
      return command;
  }
}

/**
 * Names what to do with the parser's `result`, given what the app is waiting for.
 * Returns null for speech that must cause no sound, no message and no stored transcript.
 */
export function chooseIntent(result, { isHandsFree, preview, isFinishPending }) {
  if (isHandsFree && !isDeliberateSpeech(result)) return null;

  switch (result.type) {
    case 'sets':
      return 'previewSets';
    case 'correction':
      return preview ? 'correctPreview' : 'correctLastSet';
    case 'command':
      return (
        chooseCommandIntent(result.command, { preview, isFinishPending }) ??
        (isHandsFree ? null : 'reportNothingPending')
      );
    default:
      return 'reportRejection';
  }
}

/** Whether the lifter is unlikely to add to `result`, so that a short pause ends the utterance. */
export function isCompleteResult(result) {
  if (result.type === 'rejected') return result.reason !== 'unrecognized';
  return result.type !== 'sets' || result.warnings.length === 0;
}
