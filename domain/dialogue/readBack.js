// What the app says aloud. No sentence contains "yes", "cancel" or "undo", so that an echo is
// never a command. Only the read-back of a preview ends in a set's numbers; see isEcho.
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { getDisplayWeight } from '../training/weight';
import { listErrors } from './preview';

const UNIT_NAMES = { lb: 'pound', kg: 'kilo' };

export const QUESTIONS = {
  exerciseId: 'Which exercise?',
  setCount: 'How many sets?',
  reps: 'How many reps?',
  weight: 'What weight?',
};

export const PLATES_REPLY = 'Say the weight, not the plates.';

const CAUTIONS = {
  weightReused: 'That’s your last weight.',
  fuzzyExercise: 'I guessed the exercise.',
  ambiguousNumbers: 'I guessed the numbers.',
  weightOutlier: 'That’s an unusual weight.',
  unknownWords: 'I missed some words.',
};

/** "275 pounds" */
export function formatSpokenWeight(weight, unit) {
  return formatCount(weight, UNIT_NAMES[unit]);
}

/** "5 reps at 275 pounds" or "3 sets of 10 at 225 pounds" */
function formatSpokenNumbers({ setCount = 1, reps, weight, unit }) {
  const count = setCount > 1 ? `${setCount} sets of ${reps}` : formatCount(reps, 'rep');
  return `${count} at ${formatSpokenWeight(weight, unit)}`;
}

/** Like `formatSpokenNumbers`, with the weight converted to `unit`. */
export function formatSpokenNumbersInUnit(set, unit) {
  return formatSpokenNumbers({ ...set, weight: getDisplayWeight(set, unit), unit });
}

export function formatSpokenEntry(entry, getExerciseName) {
  const warmup = entry.isWarmup ? ' warm-up' : '';
  return `${getExerciseName(entry.exerciseId)}${warmup}, ${formatSpokenNumbers(entry)}`;
}

function askForValue({ code, field }, entry, getExerciseName) {
  if (code === 'outOfRange') return `I heard ${formatNumber(entry[field])}. ${QUESTIONS[field]}`;
  if (field !== 'exerciseId') return `${getExerciseName(entry.exerciseId)}. ${QUESTIONS[field]}`;
  return entry.spokenName ? `I don’t know that one. ${QUESTIONS[field]}` : QUESTIONS[field];
}

/** Reads `preview` back, or asks for the first value that prevents saving it. */
export function formatSpokenPreview(preview, getExerciseName) {
  const [error] = listErrors(preview);
  if (error) return askForValue(error, preview.entries[error.entryIndex], getExerciseName);

  const entries = preview.entries
    .map((entry) => `${formatSpokenEntry(entry, getExerciseName)}.`)
    .join(' ');
  const cautions = new Set(preview.guesses.map(({ code }) => CAUTIONS[code]));
  return [preview.targetSet ? `Change to ${entries}` : entries, ...cautions].join(' ');
}

export function formatSavedReply(record) {
  if (!record) return 'Saved.';
  return `Saved. New record: ${record.kind === 'weight' ? 'your heaviest' : 'your strongest set'} yet.`;
}

export function formatDiscardedReply(setCount) {
  return setCount > 1 ? `${setCount} sets discarded.` : 'Discarded.';
}

const BLOCK_REASONS = {
  permission: 'The microphone isn’t allowed.',
  offline: 'Voice needs a connection.',
  networkNotAllowed: 'Offline speech isn’t available.',
  serviceUnavailable: 'Speech recognition is turned off.',
  rateLimited: 'The speech service is busy.',
  failing: 'The microphone isn’t responding.',
};

export function formatBlockedReply(blockReason) {
  return `I can’t listen anymore. ${BLOCK_REASONS[blockReason]}`;
}
