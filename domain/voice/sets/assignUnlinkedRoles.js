import { isWeightLike, MAX_USUAL_SETS } from '../tokens';
import { assignSmallPair, hasRole, listUnassigned } from './assignChainRoles';

export function isFarBelowWeight(value, knownWeight) {
  return knownWeight !== null && value * 3 < knownWeight;
}

/** No weight is known yet: "25 10", "10 reps 25", "3 10 25". Other runs are lists of reps. */
function assignLightWeight(numbers, knownWeight) {
  const unassigned = listUnassigned(numbers);
  const [first, second] = unassigned;
  const isList = unassigned.some((number) => number.boundary === 'then' || number.followsAnd);
  const hasReps = hasRole(numbers, 'reps') || hasRole(numbers, 'times');
  if (isList) return;

  if (unassigned.length === 1 && hasReps) {
    first.role = 'weight';
    // "10 reps, 8" may be a second set.
    const reps = numbers.find((number) => number.role === 'reps');
    first.isGuess ||=
      reps !== undefined && first.value <= reps.value && first.value !== knownWeight;
  } else if (unassigned.length === 2 && !hasReps) {
    if (isFarBelowWeight(Math.max(first.value, second.value), knownWeight)) second.isGuess = true;
    else assignSmallPair(first, second, knownWeight);
  } else if (unassigned.length >= 3 && !hasReps) {
    assignWeightInList(unassigned);
  }
}

/** In "25 10 10 8" and "3 10 25", one number stands out from the reps. */
function assignWeightInList(numbers) {
  const [largest, secondLargest] = [...numbers].sort((a, b) => b.value - a.value);
  const isAtEnd = largest === numbers[0] || largest === numbers[numbers.length - 1];
  if (isAtEnd && largest.value >= 15 && largest.value >= secondLargest.value * 1.6) {
    largest.role = 'weight';
    largest.isGuess = true;
  }
}

/** Of exactly two unlinked counts, as in "3 10 135" and "80 8 3", the small one is the set count. */
function assignSetCount(numbers) {
  const counts = numbers.filter((number) => number.role !== 'weight');
  if (
    numbers.length !== 3 ||
    counts.length !== 2 ||
    hasRole(counts, 'setCount') ||
    hasRole(counts, 'times')
  ) {
    return;
  }
  const [first, second] = counts;
  if (
    first.link === 'for' ||
    first.link === 'by' ||
    second.boundary === 'then' ||
    second.followsAnd
  ) {
    return;
  }

  const [smaller, larger] = first.value <= second.value ? [first, second] : [second, first];
  const isSetCount =
    smaller.value < MAX_USUAL_SETS && (smaller === first || larger.value - smaller.value >= 3);
  if (smaller.role) return;
  if (!isSetCount) {
    // "225 5 3" is read as two sets, but can be three sets of five.
    smaller.isGuess ||= smaller.value < MAX_USUAL_SETS && second.boundary === null;
    return;
  }
  smaller.role = 'setCount';
  smaller.isGuess ||=
    smaller !== numbers[0] || larger !== numbers[1] || larger.value - smaller.value < 2;
}

/** Sets the roles of the numbers that have neither a label nor a link, by their size. */
export function assignUnlinkedRoles(numbers, { knownWeight }) {
  for (const number of listUnassigned(numbers)) {
    if (isWeightLike(number)) number.role = 'weight';
  }
  if (listUnassigned(numbers).length === 0) return;

  if (!hasRole(numbers, 'weight')) assignLightWeight(numbers, knownWeight);
  assignSetCount(numbers);
  for (const number of listUnassigned(numbers)) {
    number.role = 'reps';
    number.isUnlinked = true;
  }
}
