import { isWeightLike, MAX_EFFORT_RATING, MAX_USUAL_SETS, splitBefore } from '../tokens';
import { assignChainRoles, hasRole, listUnassigned } from './assignChainRoles';
import { assignUnlinkedRoles, isFarBelowWeight } from './assignUnlinkedRoles';

/** A chain is a run of numbers that link words join, such as "3 sets of 10 at 225". */
export function splitChains(numbers) {
  // "At" and "for" reach across a pause, but the "of" in "135, and a set of 8" does not.
  return splitBefore(
    numbers,
    ({ link, boundary }) =>
      link === null || boundary === 'then' || (link === 'of' && boundary !== null),
  );
}

function isCertainWeight(number) {
  return number.role === 'weight' || (!number.role && isWeightLike(number));
}

/** The 9 of "265 for 4 at 9" rates the effort, because the set already has its weight. */
function isEffortRating(numbers, index) {
  const number = numbers[index];
  if (number.role || number.link !== 'at' || number.value > MAX_EFFORT_RATING || index < 2) {
    return false;
  }
  const before = numbers
    .slice(Math.max(0, index - 3), index)
    .filter(({ role }) => role !== 'setCount');
  const [first, second] = before.slice(-2);
  const isSmallPair = second?.link === 'for' && !first.role && first.value > MAX_EFFORT_RATING;
  return before.length >= 2 && (isSmallPair || before.some(isCertainWeight));
}

/** In "2 x 25 kg for 10" the 2 counts dumbbells. It may count sets if no other number does. */
function removePairCount(numbers) {
  const [count, weight, ...others] = numbers;
  const isPair =
    count?.value === 2 && !count.role && weight?.link === 'by' && weight.role === 'weight';
  if (!isPair || others.length === 0 || others.some(isCertainWeight)) return numbers;
  return [{ ...weight, link: null, isGuess: weight.isGuess || others.length === 1 }, ...others];
}

/** In "3 x 60 kg, 10 reps" and "10 reps, 3 times 60 kg" the number before the weight counts sets. */
function resolveLeadingSetCount(numbers) {
  const weightIndex = numbers.findIndex(({ role, link }) => role === 'weight' && link === 'by');
  const count = numbers[weightIndex - 1];
  const hasReps = numbers.some(({ role, isLabelled }) => role === 'reps' && isLabelled);
  if (numbers.length !== 3 || !hasReps || !count || count.isLabelled) return;
  if (count.value <= MAX_USUAL_SETS) count.role = 'setCount';
}

/** In "25 for 10 times" and "10 reps, 3 sets of 25" the weight is the only role that remains. */
function assignRemainingWeight(numbers, lastWeight) {
  const [number, ...otherUnassigned] = listUnassigned(numbers);
  const counts = numbers.filter(({ role }) => role === 'reps' || role === 'times');
  if (!number || otherUnassigned.length > 0 || counts.length === 0) return;
  if (numbers.length > 3 || hasRole(numbers, 'weight') || number.boundary === 'then') return;

  // A smaller number after "reps" continues a list, and one up to MAX_USUAL_SETS may count sets.
  const isNoCount =
    number.value > MAX_USUAL_SETS &&
    counts.every(({ role, value }) => role === 'times' || number.value > value);
  if ((!isNoCount && number.value !== lastWeight) || isFarBelowWeight(number.value, lastWeight))
    return;
  number.role = 'weight';
  // "10 reps and 12" may be a second set.
  number.isGuess ||= number.followsAnd && numbers.length === 2 && !isWeightLike(number);
}

/** "Four times" counts reps, unless another number does. */
function resolveTimes(numbers) {
  const hasReps = hasRole(numbers, 'reps');
  for (const number of numbers) {
    if (number.role === 'times') number.role = hasReps ? 'setCount' : 'reps';
  }
}

/**
 * Returns the `spokenNumbers` of one exercise, each with a `role`: `setCount`, `reps` or `weight`.
 * A role that could be wrong has `isGuess`. `lastWeight` is in the spoken unit, or null.
 */
export function assignRoles(spokenNumbers, { lastWeight, isDumbbell }) {
  const setNumbers = spokenNumbers.filter((_, index) => !isEffortRating(spokenNumbers, index));
  // The rules below fill in these copies.
  const numbers = (isDumbbell ? removePairCount(setNumbers) : setNumbers).map((number) => ({
    ...number,
  }));
  for (const number of numbers) {
    if (!number.role && number.direction && number.link !== 'for') number.role = 'weight';
  }

  assignRemainingWeight(numbers, lastWeight);

  const chains = splitChains(numbers);
  const hints = {
    isDumbbell,
    knownWeight:
      numbers.find((number) => isCertainWeight(number) && !number.direction)?.value ?? lastWeight,
    hasSeparateWeight: chains.some(
      (chain) =>
        chain.some(isCertainWeight) &&
        chain.every((number) => isCertainWeight(number) || number.role === 'setCount'),
    ),
  };
  for (const chain of chains) assignChainRoles(chain, hints, numbers);
  assignUnlinkedRoles(numbers, hints);
  resolveLeadingSetCount(numbers);
  resolveTimes(numbers);
  return numbers;
}
