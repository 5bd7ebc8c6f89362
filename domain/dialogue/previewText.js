// What the screen says about a preview.
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { formatSet, formatWeight, getRecordGain } from '../training/formatTraining';
import { getDraftErrors } from '../training/setDraft';
import { groupEqualSets } from './answers';

export function formatValue(value) {
  return value === null ? '?' : formatNumber(value);
}

/** "3 × 10 @ 225 lb" */
export function formatEntryNumbers({ setCount, reps, weight, unit }) {
  return `${formatValue(setCount)} × ${formatValue(reps)} @ ${formatValue(weight)} ${unit}`;
}

const WARNING_TEXTS = {
  weightReused: () => 'No weight heard, so this is your last one',
  weightMissing: () => 'No weight heard',
  repsMissing: () => 'No reps heard',
  setCountMissing: () => 'How many sets?',
  exerciseMissing: (warning, { spokenName }) =>
    spokenName ? `“${spokenName}” isn’t in your exercises` : 'No exercise heard',
  fuzzyExercise: (warning, { spokenName }) =>
    spokenName ? `Closest match to “${spokenName}”` : 'Check the exercise',
  ambiguousNumbers: ({ canSwap }) =>
    canSwap ? 'Reps and weight may be swapped' : 'Check the numbers',
  outOfRange: ({ field }, entry) => getDraftErrors(entry)[field],
  weightOutlier: () => 'That’s an unusual weight for this exercise',
  unknownWords: ({ words = [] }) =>
    words.length > 0 ? `Didn’t understand “${words.join(' ')}”` : 'Didn’t understand some words',
};

export function describeWarning(warning, entry) {
  return WARNING_TEXTS[warning.code](warning, entry);
}

export function listFlaggedFields(warnings) {
  return warnings.flatMap(({ field, canSwap }) => (canSwap ? ['reps', 'weight'] : (field ?? [])));
}

/** "Last time 3 × 10 @ 215 lb" if the working sets were equal, or else their top set. */
export function describePreviousSets({ sets, topSet }, unit) {
  const groups = groupEqualSets(sets.filter((set) => !set.isWarmup));
  if (groups.length !== 1 || groups[0].setCount === 1)
    return `Last time ${formatSet(topSet, unit)}`;
  return `Last time ${groups[0].setCount} × ${topSet.reps} @ ${formatWeight(topSet, unit)}`;
}

/** "Heaviest yet · up 10 lb" */
export function describeRecord(record, unit) {
  const title = record.kind === 'weight' ? 'Heaviest yet' : 'Best estimated 1RM';
  return `${title} · up ${formatNumber(getRecordGain(record, unit))} ${unit}`;
}

export function describeSetCount(sets) {
  return sets.length === 1 ? 'the last set' : formatCount(sets.length, 'set');
}
