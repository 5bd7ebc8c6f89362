/**
 * Returns `{ set, number, previousSet }` for each of `sets`. Warm-ups and working sets are counted
 * separately, and each is paired with the set of the same kind and number in `previousSets`.
 */
export function listSetRows(sets, previousSets = []) {
  return sets.map((set) => {
    const isSameKind = (otherSet) => otherSet.isWarmup === set.isWarmup;
    const index = sets.filter(isSameKind).indexOf(set);
    return { set, number: index + 1, previousSet: previousSets.filter(isSameKind)[index] ?? null };
  });
}
