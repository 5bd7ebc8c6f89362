import { splitBefore } from '../tokens';
import { splitChains } from './assignRoles';
import { isPartial, listGroupNumbers, ROLES } from './numberGroups';
import { hasOwnCount, resolveSetCounts } from './resolveSetCounts';

function hasConflict(group, other) {
  return ROLES.some((role) => group[role] && other[role]);
}

/** Merges neighbouring groups as long as no role repeats and "then" does not follow a whole set. */
function mergeGroups(groups) {
  const merged = [];
  for (const group of groups) {
    const previous = merged[merged.length - 1];
    const startsNewSet =
      previous?.reps && previous.weight && listGroupNumbers(group)[0].boundary === 'then';
    if (!previous || startsNewSet || hasConflict(previous, group)) merged.push(group);
    else merged[merged.length - 1] = { ...previous, ...group };
  }
  return merged;
}

/** Numbers bind most tightly through links, then within a segment without pauses, then across pauses. */
function groupByProximity(numbers) {
  const chains = splitChains(numbers);
  const segments = splitBefore(chains, (chain) => chain[0].boundary !== null);
  const groupChain = (chain) => mergeGroups(chain.map((number) => ({ [number.role]: number })));
  return mergeGroups(segments.flatMap((segment) => mergeGroups(segment.flatMap(groupChain))));
}

/** Pairs the lists of "135, 155, 175 for 10, 8, 6". Returns null for any other shape. */
function groupParallelLists(numbers) {
  const values = numbers.filter((number) => number.role !== 'setCount');
  const lists = splitBefore(values, (number, index) => number.role !== values[index - 1].role);
  const setCounts = numbers.filter((number) => number.role === 'setCount');
  const isParallel =
    lists.length === 2 && lists[0].length > 1 && lists[0].length === lists[1].length;
  if (!isParallel || setCounts.length > 1) return null;
  const groups = lists[0].map((number, index) => ({
    [number.role]: number,
    [lists[1][index].role]: lists[1][index],
  }));
  return [{ ...groups[0], setCount: setCounts[0] }, ...groups.slice(1)];
}

/**
 * "135 for 10, 10 reps" and "135 135 for 10" say one value twice, whereas "135 for 8, 8" lists two
 * sets. The value that remains is a guess.
 */
function removeRepeatedNumber(numbers) {
  if (numbers.length !== 3) return numbers;
  const index = numbers.findIndex(({ role }, next) => role === numbers[next - 1]?.role);
  const [first, second] = [numbers[index - 1], numbers[index]];
  if (index < 0 || first.value !== second.value || second.boundary === 'then' || second.followsAnd)
    return numbers;
  const isRepeated = second.role === 'weight' || second.isLabelled || second.followsFiller;
  if (!isRepeated || second.direction) return numbers;
  const merged = { ...first, unit: first.unit ?? second.unit, isGuess: true };
  return numbers
    .filter((number) => number !== second)
    .map((number) => (number === first ? merged : number));
}

/**
 * An incomplete first set must start a list that runs into the first whole set, as "10, 8, 6 at 135"
 * does. "1, bench 135 for 10", "135 155 for 10" and "3 sets of 8 7 at 135" do not.
 */
function hasExtraneousStart(groups) {
  const wholeGroup = groups.find((group) => !isPartial(group));
  if (!wholeGroup || wholeGroup === groups[0]) return false;
  const [number, ...others] = listGroupNumbers(groups[0]);
  const [next] = listGroupNumbers(wholeGroup);
  if (others.length > 0) return !wholeGroup.setCount && next.boundary === null;
  return next.role !== number.role || (number.role === 'weight' && next.boundary === null);
}

/** Returns the role of a lone number that may not be a set of its own, or null. */
function findDoubtfulRole(groups, index) {
  const group = groups[index];
  const previous = groups[index - 1];
  if (group.isListed || groups.length === 1) return null;
  const [number] = listGroupNumbers(group);
  if (!previous) return hasExtraneousStart(groups) ? number.role : null;
  // In "2 sets of 10 at 135 and 1 at 155", the 1 may count sets.
  const mayCountSets =
    previous.setCount &&
    !group.setCount &&
    number.role === 'reps' &&
    !number.isLabelled &&
    number.value <= 3 &&
    group.weight?.link === 'at';
  if (mayCountSets) return 'reps';
  if (!isPartial(group)) return null;

  // These can be a remark, a failed set of the counted ones, and a weight that was only planned.
  const isUnexplained = number.followsFreeText && !number.setMarker;
  const mayBeException =
    previous.setCount?.value > 1 && !hasOwnCount(group) && number.boundary !== 'then';
  const isLoneWeight = !group.reps && groups.length === 2 && previous.reps && !group.setCount;
  return isUnexplained || mayBeException || isLoneWeight ? number.role : null;
}

/** Groups numbers with roles into entries. A doubtful group has the `doubtfulRole` to flag. */
export function groupSets(numbers) {
  if (numbers.length === 0) return [{}];
  const groups = groupParallelLists(numbers) ?? groupByProximity(removeRepeatedNumber(numbers));
  if (groups.length === 1) return groups;
  return resolveSetCounts(groups).map((group, index, all) => ({
    ...group,
    doubtfulRole: findDoubtfulRole(all, index),
  }));
}
