import { REPS_RANGE, WEIGHT_RANGES } from '../../constants/limits';
import { MAX_FILE_SIZE_MB, MAX_SETS_PER_WORKOUT } from '../../domain/import/importLimits';
import { formatNumber } from '../../utils/formatNumber';

const RESAVE_ADVICE = 'Pick the original export, or save the file again as “CSV UTF-8”.';

const FAILURE_MESSAGES = {
  fileTooLarge: () => ({
    title: 'That file is too large',
    message: `The limit is ${MAX_FILE_SIZE_MB} MB. Even ten years of workouts take far less, so check that you picked the CSV export.`,
  }),
  notWorkoutFile: () => ({
    title: 'That isn’t a workout export',
    message:
      'Repcall reads the CSV files that Strong, Hevy, FitNotes and Repcall export. A backup or an Excel file won’t work.',
  }),
  missingColumns: ({ app, fields }) => ({
    title: 'A column is missing',
    message: `This looks like a ${app} export, but it has no ${fields.join(' or ')} column. Export it from ${app} again.`,
  }),
  unsupportedEncoding: () => ({
    title: 'That file isn’t UTF-8 text',
    message: RESAVE_ADVICE,
  }),
  unreadableFile: () => ({ title: 'Couldn’t read that file', message: RESAVE_ADVICE }),
  tooManyRecords: ({ limit, recordName }) => ({
    title: 'That file holds too much',
    message: `It has more than ${formatNumber(limit)} ${recordName}. Split it and import each part.`,
  }),
  writeFailed: () => ({
    title: 'The import stopped',
    message:
      'Your phone may be out of space. Free some up and import the file again. Nothing will be added twice.',
  }),
  undoFailed: () => ({
    title: 'The undo stopped',
    message: 'Your phone may be out of space. Free some up and undo again to remove the rest.',
  }),
};

const UNKNOWN_FAILURE = {
  title: 'Couldn’t open that file',
  message: 'If it’s in cloud storage, download it to your phone and try again.',
};

/** Returns `{ title, message }` for the error of the 'failed' step. */
export function describeImportFailure({ code, details }) {
  return FAILURE_MESSAGES[code]?.(details) ?? UNKNOWN_FAILURE;
}

const EXERCISE_REASONS = {
  machine: 'Machine',
  cable: 'Cable',
  bodyweight: 'Bodyweight',
  cardio: 'Cardio',
  otherEquipment: 'Other equipment',
  unknownEquipment: 'Equipment not stated',
  excluded: 'You left this out',
  noReps: 'No reps: timed, cardio or not done',
};

const ROW_REASONS = {
  partialReps: 'Reps aren’t a whole number',
  noWeight: 'No weight',
  unknownUnit: 'No lb or kg',
  outOfRange: `Outside ${REPS_RANGE.min}–${REPS_RANGE.max} reps or 0–${formatNumber(WEIGHT_RANGES.lb.max)} lb (${WEIGHT_RANGES.kg.max} kg)`,
  invalidDate: 'Unreadable date',
  futureDate: 'Dated in the future',
  invalidEncoding: 'Not saved as UTF-8',
  malformed: 'Unreadable values',
  tooManySets: `Over ${formatNumber(MAX_SETS_PER_WORKOUT)} sets in one workout`,
};

/** "Machine", or for a fault that the lifter can correct in the file, "No weight · rows 4, 9". */
export function describeSkippedGroup({ reason, rowNumbers, setCount }) {
  if (reason in EXERCISE_REASONS) return EXERCISE_REASONS[reason];
  const rows = rowNumbers.join(', ') + (setCount > rowNumbers.length ? '…' : '');
  return `${ROW_REASONS[reason]} · ${setCount === 1 ? 'row' : 'rows'} ${rows}`;
}
