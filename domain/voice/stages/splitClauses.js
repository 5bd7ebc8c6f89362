import { BOUNDARY_TYPES, hasType, isNumber, skipTokens, splitBefore } from './tokens';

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

function findLastIndex(tokens, startIndex, endIndex, predicate) {
  for (let index = endIndex - 1; index >= startIndex; index -= 1) {
    if (predicate(tokens[index])) return index;
  }
  return -1;
}

/** Tests whether the exercise at `index` owns the numbers before it: "3 sets of squats", "10 curls at 30". */
function ownsPrecedingNumbers(tokens, index) {
  const previous = tokens[skipTokens(tokens, index - 1, ['filler'], -1)];
  if (hasType(previous, ['of', 'on'])) return true;
  if (!isNumber(previous)) return false;
  const [following] = splitBefore(tokens.slice(index), (token) => token.type === 'exercise');
  const numbers = following.filter(isNumber);
  return (
    numbers.length <= 1 ||
    (numbers[0].link === 'at' && previous.boundary !== null && previous.link === null)
  );
}

/** Returns the index at which the clause of the exercise at `index` starts. */
function findClauseStart(tokens, index, previousExerciseIndex, previousClauseStart) {
  const searchStart = previousExerciseIndex + 1;
  let numberIndex = index;
  if (ownsPrecedingNumbers(tokens, index)) {
    const candidates = [
      findLastIndex(
        tokens,
        searchStart,
        index,
        (token) => isNumber(token) && token.boundary !== null,
      ),
      findLastIndex(tokens, searchStart, index, (token) => isNumber(token) && token.link === null),
    ];
    const leavesNumbers = (candidate) =>
      candidate >= 0 && tokens.slice(previousClauseStart, candidate).some(isNumber);
    numberIndex = candidates.find(leavesNumbers) ?? index;
  }
  const gapStart = Math.max(
    searchStart,
    findLastIndex(tokens, searchStart, numberIndex, isNumber) + 1,
  );
  const thenIndex = findLastIndex(tokens, gapStart, numberIndex, (token) => token.type === 'then');
  const boundaryIndex = findLastIndex(tokens, gapStart, numberIndex, (token) =>
    hasType(token, BOUNDARY_TYPES),
  );
  return [thenIndex, boundaryIndex, numberIndex].find((candidate) => candidate >= 0);
}

function hasSet(clause) {
  return clause.some((token) => hasType(token, ['number', 'repeat']));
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
      startIndexes.push(
        findClauseStart(
          tokens,
          index,
          previousExerciseIndex,
          startIndexes[startIndexes.length - 1],
        ),
      );
    }
    previousExerciseIndex = index;
  });

  const clauses = startIndexes.map((start, index) => tokens.slice(start, startIndexes[index + 1]));
  const startsGroup = (_, index) => hasSet(clauses[index - 1]) && clauses.slice(index).some(hasSet);
  return splitBefore(clauses, startsGroup).map((group) => group.flat());
}
