import { isDeliberateSpeech } from '../voice/isDeliberateSpeech';

const UNKNOWN_WORD_CODES = ['unknownWords', 'exerciseMissing'];

function hasUnknownWords({ warnings = [] }) {
  return warnings.some(({ code }) => UNKNOWN_WORD_CODES.includes(code));
}

function namesKnownExercise({ entries = [] }) {
  return entries.some(({ exerciseId, spokenName }) => exerciseId && spokenName);
}

/**
 * Chooses between the `{ transcript, result }` of a `whole` utterance and that of its `lastSegment`,
 * since the lifter may begin right after talk or lyrics. `followsOtherSpeech` marks a segment that
 * could also be the end of a bystander's sentence.
 */
export function dropEarlierSpeech(whole, lastSegment) {
  if (!isDeliberateSpeech(lastSegment.result)) return whole;
  if (JSON.stringify(whole.result) === JSON.stringify(lastSegment.result)) return lastSegment;

  // In "leg press … 400 for 10" the unknown words are the exercise, so they have to stay.
  const isEarlierSpeechUnrelated =
    !isDeliberateSpeech(whole.result) ||
    (hasUnknownWords(whole.result) && namesKnownExercise(lastSegment.result));
  return isEarlierSpeechUnrelated ? { ...lastSegment, followsOtherSpeech: true } : whole;
}
