import { REPS_RANGE } from '../../../constants/limits';
import { isWeightLike, MAX_USUAL_REPS, MAX_USUAL_SETS } from '../tokens';

const MAX_SCHEME_SETS = 10;
const MIN_BARBELL_WEIGHT = 15;

export function hasRole(numbers, role) {
  return numbers.some((number) => number.role === role);
}

export function listUnassigned(numbers) {
  return numbers.filter((number) => !number.role);
}

function markSwappable(weight) {
  weight.isGuess = true;
  weight.canSwap = true;
}

/** Of two small numbers, the one nearer to `knownWeight` is the weight; without it, the larger one is. */
export function assignSmallPair(first, second, knownWeight) {
  const [firstDistance, secondDistance] = [first, second].map(({ value }) =>
    Math.abs(value - knownWeight),
  );
  const isDecided = knownWeight !== null && firstDistance !== secondDistance;
  const isFirstWeight = isDecided ? firstDistance < secondDistance : first.value >= second.value;
  const [weight, reps] = isFirstWeight ? [first, second] : [second, first];
  weight.role = 'weight';
  reps.role = 'reps';
  if (!isDecided && first.value !== second.value) markSwappable(weight);
}

/** "A at B" is reps, then weight. "225 with 5" and "bench 60 at 8" are impossible that way. */
function assignWeightAfterAt(chain, number, { isDumbbell }) {
  const index = chain.indexOf(number);
  const [previous, next] = [chain[index - 1], chain[index + 1]];
  // "185 at 3 x 8"
  const startsScheme = ['by', 'of'].includes(next?.link) && number.value <= MAX_USUAL_SETS;
  if (startsScheme && previous && !previous.role && previous.value > number.value) {
    previous.role = 'weight';
    previous.isGuess ||= !isWeightLike(previous);
    return;
  }
  const isReversed =
    previous && !previous.role && isWeightLike(previous) && number.value <= MAX_USUAL_REPS;
  const isImpossible =
    isReversed &&
    (previous.value > REPS_RANGE.max ||
      !Number.isInteger(previous.value) ||
      (!isDumbbell && number.value < MIN_BARBELL_WEIGHT));
  const weight = isImpossible ? previous : number;
  weight.role = 'weight';
  if (isReversed) markSwappable(weight);
}

/** Tells sets and reps ("4x6") from a light weight and reps ("15x12"). */
function isSetScheme(first, second, { knownWeight, hasSeparateWeight, isDumbbell }) {
  if (second.link === 'for') {
    return hasSeparateWeight && (first.role === 'reps' ? second : first).value <= MAX_USUAL_SETS;
  }
  if (first.role === 'reps') return second.value <= MAX_USUAL_SETS;
  if (hasSeparateWeight) return first.value <= MAX_SCHEME_SETS || second.value <= MAX_USUAL_SETS;
  if (!isDumbbell) return first.value <= MAX_SCHEME_SETS;
  return first.value <= MAX_USUAL_SETS && first.value !== knownWeight;
}

function assignLightWeight(chain, hints) {
  const counts = chain.filter((number) => number.role !== 'setCount' && number.role !== 'times');
  const unassigned = listUnassigned(counts);
  const [first, second, third] = counts;
  if (third) {
    // "3x10x25" and "25x10x3"
    const weight =
      first.value <= MAX_USUAL_SETS ? unassigned[unassigned.length - 1] : unassigned[0];
    weight.role = 'weight';
    weight.isGuess ||= unassigned.some((number) => number.value > weight.value);
  } else if (!second || (!hasRole(chain, 'setCount') && isSetScheme(first, second, hints))) {
    // The chain holds only counts.
  } else if (unassigned.length === 1) {
    unassigned[0].role = 'weight';
  } else if (first.link === 'of' && first.value < second.value) {
    // "3 sets of 10 for 25"
    second.role = 'weight';
  } else {
    assignSmallPair(first, second, hints.knownWeight);
  }
}

function assignWeight(chain, hints) {
  const unassigned = listUnassigned(chain);
  const afterAt = unassigned.find((number) => number.link === 'at');
  const weightLike = unassigned.filter(isWeightLike).sort((a, b) => b.value - a.value);
  if (afterAt) assignWeightAfterAt(chain, afterAt, hints);
  else if (weightLike.length > 0) weightLike[0].role = 'weight';
  else assignLightWeight(chain, hints);
}

/** Orders two counts. Lifters write "3x10 at 135" and "135 3x10", but "135x10x3". */
function assignSetsAndReps(first, second, followsWeight) {
  const continuesWeight = followsWeight && first.link === second.link;
  let isRepsFirst;
  if (first.value > MAX_SCHEME_SETS || second.value > MAX_USUAL_SETS) {
    isRepsFirst = first.value > second.value && first.value > MAX_SCHEME_SETS;
  } else if (continuesWeight) {
    isRepsFirst = true;
    second.isGuess ||= second.value > first.value;
  } else {
    const isUnusual = first.value > MAX_USUAL_SETS;
    isRepsFirst = isUnusual && followsWeight;
    // "135 for 10 x 3" is plain, whereas "10x3" alone is read both ways.
    const setCount = isRepsFirst ? second : first;
    setCount.isGuess ||= isUnusual && first.link !== 'for';
  }
  first.role = isRepsFirst ? 'reps' : 'setCount';
  second.role = isRepsFirst ? 'setCount' : 'reps';
}

function assignCounts(chain, numbers) {
  const unassigned = listUnassigned(chain);
  if (unassigned.length === 2 && !hasRole(chain, 'reps') && !hasRole(chain, 'setCount')) {
    const previous = numbers[numbers.indexOf(unassigned[0]) - 1];
    const followsWeight =
      previous !== undefined && (previous.role === 'weight' || isWeightLike(previous));
    assignSetsAndReps(unassigned[0], unassigned[1], followsWeight);
    return;
  }
  for (const number of unassigned) {
    const hasReps = hasRole(chain, 'reps');
    const isSurplus = hasReps && hasRole(chain, 'setCount');
    number.role = hasReps && !isSurplus ? 'setCount' : 'reps';
    number.isGuess ||= isSurplus || (number.role === 'setCount' && number.value > MAX_USUAL_SETS);
  }
}

/** Sets the roles of the linked numbers in `chain`. A lone number is left to `assignUnlinkedRoles`. */
export function assignChainRoles(chain, hints, numbers) {
  const isLone = chain.length === 1 && chain[0].link !== 'at' && chain[0].link !== 'of';
  if (isLone || listUnassigned(chain).length === 0) return;
  if (!hasRole(chain, 'weight')) assignWeight(chain, hints);
  assignCounts(chain, numbers);
}
