import { isDeliberateSpeech } from '../voice/isDeliberateSpeech';
import { isObjection } from './isObjection';
import { isPending } from './preview';

function chooseFinishAnswer(command) {
  if (command === 'confirm' || command === 'finishWorkout') return 'finishWorkout';
  return ['discard', 'undo', 'deleteLastSet'].includes(command) ? 'continueWorkout' : command;
}

function chooseCommandIntent(command, { isHandsFree, preview }) {
  // A bystander's "yes" must not save a preview that the lifter left unanswered.
  const acceptsAnswer = isHandsFree ? isPending(preview) : preview !== null;
  const unexpectedAnswerIntent = isHandsFree ? null : 'reportNothingPending';

  switch (command) {
    case 'confirm':
      return acceptsAnswer ? 'confirmPreview' : unexpectedAnswerIntent;
    case 'discard':
      return acceptsAnswer ? 'discardPreview' : unexpectedAnswerIntent;
    case 'undo':
    case 'deleteLastSet':
      // An unsaved set on screen is the last one that the lifter said.
      return preview ? 'discardPreview' : command;
    case 'finishWorkout':
      return 'askToFinish';
    default:
      return command;
  }
}

/**
 * Names what to do with the parser's `result` for `transcript`, given what the app is waiting for.
 * Returns null for speech that must cause no sound, no message and no stored transcript.
 */
export function chooseIntent({ transcript, result }, { isHandsFree, preview, isFinishPending }) {
  if (isHandsFree && !isDeliberateSpeech(result)) {
    return isPending(preview) && isObjection(transcript) ? 'cancelAutoConfirm' : null;
  }

  switch (result.type) {
    case 'sets':
      return 'previewSets';
    case 'correction':
      return preview ? 'correctPreview' : 'correctLastSet';
    case 'command':
      return isFinishPending
        ? chooseFinishAnswer(result.command)
        : chooseCommandIntent(result.command, { isHandsFree, preview });
    default:
      // A set that was said in plates is the only rejection that is deliberate speech.
      return isHandsFree ? 'askForTotalWeight' : 'reportRejection';
  }
}

/** Whether the lifter is unlikely to add to `result`, so that a short pause ends the utterance. */
export function isCompleteResult(result) {
  if (result.type === 'rejected') return result.reason !== 'unrecognized';
  return result.type !== 'sets' || result.warnings.length === 0;
}
