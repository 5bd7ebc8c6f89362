import { splitBefore } from '../tokens';
import { splitChains } from './assignRoles';

// A group is the numbers of one entry, by role: `{ setCount, reps, weight }`, each optional.

const ROLES = ['setCount', 'reps', 'weight'];

function hasConflict(group, other) {
  return ROLES.some((role) => group[role] && other[role]);
}

export function listGroupNumbers(group) {
  return ROLES.map((role) => group[role])
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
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

/** Numbers bind most tightly through links, then within a stretch without pauses, then across pauses. */
function groupByProximity(numbers) {
  const chains = splitChains(numbers);
  const stretches = splitBefore(chains, (chain) => chain[0].boundary !== null);
  const groupChain = (chain) => mergeGroups(chain.map((number) => ({ [number.role]: number })));
  return mergeGroups(stretches.flatMap((stretch) => mergeGroups(stretch.flatMap(groupChain))));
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

function countSets(groups) {
  return groups.reduce((sum, group) => sum + (group.setCount?.value ?? 1), 0);
}

function isPartial(group) {
  return !group.reps || !group.weight;
}

/** In "3 sets: 10, 8, 6" the count is the total of the list, not a multiplier of its first set. */
function removeTotalCount(groups) {
  const counted = groups.find((group) => group.setCount);
  if (!counted || groups.length < 2) return groups;
  const { setCount, ...values } = counted;
  const others = groups.filter((group) => group !== counted);
  if (!values.reps && !values.weight) return countSets(others) === setCount.value ? others : groups;

  const multipliesOwnSet =
    listGroupNumbers(counted).some(({ link }) => link === 'of' || link === 'by') &&
    !others.some(isPartial) &&
    !isPartial(values);
  if (multipliesOwnSet || setCount.setMarker || countSets(others) + 1 !== setCount.value) {
    return groups;
  }
  return groups.map((group) => ({ ...(group === counted ? values : group), isListed: true }));
}

/** "4 sets of 9, but the last set was 7" takes the exception out of the count. */
function applyExceptions(groups) {
  const [main, ...others] = groups;
  const isException = (group) => listGroupNumbers(group).some((number) => number.setMarker);
  if (!main.setCount || isException(main) || others.length === 0 || !others.every(isException)) {
    return groups;
  }
  const remainingCount = main.setCount.value - countSets(others);
  if (remainingCount < 1) return groups;

  const exceptions = others.map((group) => ({
    reps: main.reps,
    weight: main.weight,
    ...group,
    isListed: true,
  }));
  const isFirstSet = (group) =>
    listGroupNumbers(group).some(({ setMarker }) => setMarker === 'first');
  return [
    ...exceptions.filter(isFirstSet),
    { ...main, setCount: { ...main.setCount, value: remainingCount } },
    ...exceptions.filter((group) => !isFirstSet(group)),
  ];
}

/** Returns the role of a lone number that may not be a set of its own, or null. */
function findDoubtfulRole(groups, index) {
  const group = groups[index];
  const previous = groups[index - 1];
  if (group.isListed || groups.length === 1) return null;
  const [number] = listGroupNumbers(group);
  if (!previous) {
    // "1, bench 135 for 10" and "135 135 for 10" start with a stray number.
    const [next] = listGroupNumbers(groups[1]);
    const isStray =
      listGroupNumbers(group).length === 1 && !isPartial(groups[1]) && next.role === 'weight';
    return isStray && (number.role !== 'weight' || next.boundary === null) ? number.role : null;
  }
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
  const isUnexplained = number.followsTalk && !number.setMarker;
  const mayBeException =
    previous.setCount?.value > 1 && !group.setCount && number.boundary !== 'then';
  const isLoneWeight = !group.reps && groups.length === 2 && previous.reps && !group.setCount;
  return isUnexplained || mayBeException || isLoneWeight ? number.role : null;
}

/** Groups numbers with roles into entries. A doubtful group has the `doubtfulRole` to flag. */
export function groupSets(numbers) {
  if (numbers.length === 0) return [{}];
  const groups = groupParallelLists(numbers) ?? groupByProximity(numbers);
  if (groups.length === 1) return groups;
  return applyExceptions(removeTotalCount(groups)).map((group, index, all) => ({
    ...group,
    doubtfulRole: findDoubtfulRole(all, index),
  }));
}
