import { sumBy } from '../../../utils/collections';
import { isPartial, listGroupNumbers } from './numberGroups';

function countSets(groups) {
  return sumBy(groups, (group) => group.setCount?.value ?? 1);
}

function hasNumber(group, predicate) {
  return listGroupNumbers(group).some(predicate);
}

/** "2 sets of 8" and "a set of 8" both state their own count. */
export function hasOwnCount(group) {
  return group.setCount !== undefined || hasNumber(group, ({ link }) => link === 'of');
}

/** "3 sets: 135 for 10, 155 for 8, 175 for 6", but not "2 sets of 10 at 135, 8 at 155". */
function isLeadingTotal({ setCount, reps }, isListOfWholeSets) {
  // "135 for 10 twice, then 155 for 8"
  if (reps?.position < setCount.position) return false;
  const multipliesReps = !setCount.isLabelled || reps?.link === 'of';
  return !isListOfWholeSets || !multipliesReps;
}

/** "10, 8, 6 at 135, 3 sets", but not "135 for 10, then 2 sets of 8". */
function isTrailingTotal(counted, isListOfWholeSets) {
  const { setCount } = counted;
  const endsList = setCount.isLabelled && listGroupNumbers(counted).pop() === setCount;
  const startsNewSet = hasNumber(counted, ({ boundary }) => boundary === 'then');
  return endsList && !startsNewSet && (!isListOfWholeSets || setCount.link === null);
}

/** "2 sets of 10 at 135, then 8" and "2 sets of 135 for 10, then 155 for 8" can also be three sets. */
function isAmbiguousTotal(counted, nextGroup) {
  return (
    !isPartial(counted) &&
    hasNumber(counted, ({ link }) => link === 'of') &&
    hasNumber(nextGroup, ({ boundary, setMarker }) => boundary === 'then' && !setMarker)
  );
}

/** In "3 sets: 10, 8, 6" the count is the total of the list, not a multiplier of its first set. */
function removeTotalCount(groups) {
  const counted = groups.find((group) => group.setCount);
  if (!counted || counted.setCount.setMarker) return groups;
  const { setCount, ...values } = counted;
  const others = groups.filter((group) => group !== counted);
  const isLeading = counted === groups[0];

  // "3 sets at 135: 2 of 8 and 1 of 6" states only a value that all the listed sets share.
  const isHeading =
    isLeading && !others.some((group) => hasNumber(values, ({ role }) => group[role]));
  if (isHeading && countSets(others) === setCount.value) {
    return others.map((group) => ({ ...values, ...group }));
  }

  if (groups.length !== setCount.value || others.some(hasOwnCount)) return groups;
  const isTotal = isLeading ? isLeadingTotal : isTrailingTotal;
  if (!isTotal(counted, !groups.some(isPartial))) return groups;
  const uncounted = isAmbiguousTotal(counted, others[0])
    ? { ...values, reps: { ...values.reps, isGuess: true } }
    : values;
  return groups.map((group) => ({ ...(group === counted ? uncounted : group), isListed: true }));
}

/** "4 sets of 9, but the last set was 7" takes the exception out of the count. */
function applyExceptions(groups) {
  const [main, ...others] = groups;
  const isException = (group) => hasNumber(group, ({ setMarker }) => setMarker);
  if (!main.setCount || isException(main) || others.length === 0 || !others.every(isException)) {
    return groups;
  }
  const remainingCount = main.setCount.value - countSets(others);
  if (remainingCount < 0 || (remainingCount === 0 && others.length === 1)) return groups;

  const exceptions = others.map((group) => ({
    reps: main.reps,
    weight: main.weight,
    ...group,
    isListed: true,
  }));
  if (remainingCount === 0) return exceptions;
  const isFirstSet = (group) => hasNumber(group, ({ setMarker }) => setMarker === 'first');
  return [
    ...exceptions.filter(isFirstSet),
    { ...main, setCount: { ...main.setCount, value: remainingCount } },
    ...exceptions.filter((group) => !isFirstSet(group)),
  ];
}

/** Adjusts the set counts of two or more `groups` so that no set is counted twice. */
export function resolveSetCounts(groups) {
  return applyExceptions(removeTotalCount(groups));
}
