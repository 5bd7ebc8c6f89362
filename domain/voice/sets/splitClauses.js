import {
  BOUNDARY_TYPES,
  findLastIndex,
  findPrevious,
  hasType,
  includesType,
  isNumber,
  skipTokens,
  splitBefore,
} from '../tokens';

const CORRECTION_TYPES = ['correction', 'restart'];
const CORRECTION_GAP_TYPES = [
  ...CORRECTION_TYPES,
  'filler',
  'comma',
  'restatement',
  'lastSetWas',
  'to',
  'at',
  'for',
  'remark',
  'weight',
  'reps',
  'sets',
  'setMarker',
];
const VALUE_TYPES = ['number', 'name', 'warmup', 'lb', 'kg'];

/** Tells "no, 235" and "sorry, front squat" from "no spotter" and "actually felt easy". */
export function startsCorrection(tokens, index) {
  if (!hasType(tokens[index], CORRECTION_TYPES)) return false;
  return hasType(tokens[skipTokens(tokens, index, CORRECTION_GAP_TYPES)], VALUE_TYPES);
}

/** Splits `tokens` at each self-correction. Every part after the first amends the one before it. */
export function splitAtCorrections(tokens) {
  let hasValue = false;
  return splitBefore(tokens, (token, index) => {
    hasValue ||= hasType(tokens[index - 1], ['number', 'name']);
    if (!hasValue || !startsCorrection(tokens, index)) return false;
    hasValue = false;
    return true;
  });
}

/** Tests whether the exercise at `index` owns the numbers before it: "3 sets of squats", "10 curls at 30". */
function ownsPrecedingNumbers(tokens, index) {
  const previous = findPrevious(tokens, index);
  if (hasType(previous, ['of', 'on'])) return true;
  if (!isNumber(previous)) return false;
  const [following] = splitBefore(tokens.slice(index), (token) => token.type === 'exercise');
  const numbers = following.filter(isNumber);
  return (
    numbers.length <= 1 ||
    (numbers[0].link === 'at' && previous.boundary !== null && previous.link === null)
  );
}

/** Returns the index of the first number that the exercise at `index` owns, or else `index`. */
function findFirstOwnedIndex(tokens, index, searchStart, previousClauseStart) {
  if (!ownsPrecedingNumbers(tokens, index)) return index;
  const findNumber = (predicate) =>
    findLastIndex(tokens, (token) => isNumber(token) && predicate(token), searchStart, index);
  const candidates = [
    findNumber(({ boundary }) => boundary !== null),
    findNumber(({ link }) => link === null),
  ];
  const leavesNumbers = (candidate) =>
    candidate >= 0 && tokens.slice(previousClauseStart, candidate).some(isNumber);
  return candidates.find(leavesNumbers) ?? index;
}

/** A clause starts at the strongest boundary before its first number or its name. */
function findClauseStart(tokens, index, searchStart, previousClauseStart) {
  const gapEnd = findFirstOwnedIndex(tokens, index, searchStart, previousClauseStart);
  const gapStart = Math.max(searchStart, findLastIndex(tokens, isNumber, searchStart, gapEnd) + 1);
  const findBoundary = (types) =>
    findLastIndex(tokens, (token) => hasType(token, types), gapStart, gapEnd);
  return [findBoundary(['then']), findBoundary(BOUNDARY_TYPES), gapEnd].find((start) => start >= 0);
}

function hasSet(clause) {
  return includesType(clause, ['number', 'repeat']);
}

/**
 * Splits `tokens` into one clause per exercise. A name without numbers joins a neighbouring clause,
 * as in "bench, incline, 135 for 10", so a clause can contain several `exercise` tokens.
 */
export function splitByExercise(tokens) {
  const startIndexes = [0];
  let previousExerciseIndex = -1;
  tokens.forEach((token, index) => {
    if (token.type !== 'exercise') return;
    if (previousExerciseIndex >= 0) {
      const previousStart = startIndexes[startIndexes.length - 1];
      startIndexes.push(findClauseStart(tokens, index, previousExerciseIndex + 1, previousStart));
    }
    previousExerciseIndex = index;
  });

  const clauses = startIndexes.map((start, index) => tokens.slice(start, startIndexes[index + 1]));
  const startsGroup = (_, index) => hasSet(clauses[index - 1]) && clauses.slice(index).some(hasSet);
  return splitBefore(clauses, startsGroup).map((group) => group.flat());
}
