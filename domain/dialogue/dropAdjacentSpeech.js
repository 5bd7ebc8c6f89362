// Talk or lyrics before or after the lifter's words join the utterance if the pause is short.
import { isDeliberateSpeech } from '../voice/isDeliberateSpeech';

const UNKNOWN_WORD_CODES = ['unknownWords', 'exerciseMissing'];

function hasUnknownWords({ warnings = [] }) {
  return warnings.some(({ code }) => UNKNOWN_WORD_CODES.includes(code));
}

function namesKnownExercise({ entries = [] }) {
  return entries.some(({ exerciseId, spokenName }) => exerciseId && spokenName);
}

function isSameValue(value, otherValue) {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

function isEarlierSpeechUnrelated(whole, lastSegment) {
  if (!isDeliberateSpeech(lastSegment.result)) return false;
  if (!isDeliberateSpeech(whole.result) || isSameValue(whole.result, lastSegment.result))
    return true;
  // In "leg press … 400 for 10" the unknown words are the exercise, so they have to stay.
  return hasUnknownWords(whole.result) && namesKnownExercise(lastSegment.result);
}

function isLaterSpeechUnrelated(whole, opening) {
  const { type, entries } = opening.result;
  return (
    type === 'sets' &&
    isDeliberateSpeech(opening.result) &&
    isSameValue(entries, whole.result.entries)
  );
}

/**
 * Returns `{ transcript, result }` for the segments of `recognizedText` that were said to the app.
 * `needsConfirmation` is set if the dropped words changed the result: they may have been related.
 */
export function dropAdjacentSpeech(recognizedText, parseTranscripts) {
  const { transcripts, closedSegments, openSegment } = recognizedText;
  const whole = parseTranscripts(transcripts);
  if (closedSegments.length === 0) return whole;

  const lastSegment = parseTranscripts(openSegment);
  const part = isEarlierSpeechUnrelated(whole, lastSegment)
    ? lastSegment
    : closedSegments
        .map((segment, index) => parseTranscripts([closedSegments.slice(0, index + 1).join(' ')]))
        .find((opening) => isLaterSpeechUnrelated(whole, opening));
  return part ? { ...part, needsConfirmation: !isSameValue(part.result, whole.result) } : whole;
}
