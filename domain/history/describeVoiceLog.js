import { formatCount, formatNumber } from '../../utils/formatNumber';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { formatEntryNumbers } from '../dialogue/previewText';

function describeChanges({ exerciseId, reps, weight, unit, isWarmup }, exercisesById) {
  const values = [
    exercisesById.get(exerciseId)?.name,
    Number.isFinite(reps) && formatCount(reps, 'rep'),
    Number.isFinite(weight) && `weight ${formatNumber(weight)}`,
    unit && `in ${unit}`,
    isWarmup && 'warm-up',
  ];
  return ['Correction', ...values].filter(Boolean).join(' · ');
}

function describeEntry(entry, exercisesById) {
  const name = exercisesById.get(entry.exerciseId)?.name ?? 'Unknown exercise';
  const numbers = preventLineBreaks(formatEntryNumbers(entry));
  return [name, numbers, entry.isWarmup && 'warm-up'].filter(Boolean).join(' · ');
}

/** Returns one line of text for each thing that a voice log's `parsed` value holds. */
export function describeParsed(parsed, exercisesById) {
  if (parsed?.changes) return [describeChanges(parsed.changes, exercisesById)];
  return parsed?.entries?.map((entry) => describeEntry(entry, exercisesById)) ?? [];
}

/** Tells whether `voiceLog` has words that saved nothing, so that the lifter can still log them. */
export function canLogVoiceLog({ status, transcript }) {
  return status !== 'confirmed' && transcript.trim() !== '';
}
