import { getWeightInPounds, isHeavier } from '../training/weight';
import { isEditedByLifter } from './importStamp';

function hasSameLoad(set, otherSet) {
  const [weightLb, otherWeightLb] = [set, otherSet].map(getWeightInPounds);
  return (
    set.reps === otherSet.reps &&
    !isHeavier(weightLb, otherWeightLb) &&
    !isHeavier(otherWeightLb, weightLb)
  );
}

/** Removes the first item of `items` that satisfies `predicate`, and returns it or null. */
function takeFirst(items, predicate) {
  const index = items.findIndex(predicate);
  return index === -1 ? null : items.splice(index, 1)[0];
}

/**
 * Returns the `fileSets` of one workout that `storedSets` lack. Ids decide, except where the other
 * app has changed them since the last export: a renamed exercise has new ids, and an inserted row
 * shifts the ids of the rows below it. Those sets are recognised by their reps and weight.
 */
export function findMissingSets(fileSets, storedSets, getRecord) {
  const accountedIds = new Set();
  const takenIds = new Set();
  for (const set of fileSets) {
    const record = getRecord('sets', set);
    if (!record) continue;
    const isUnchanged = !record.deleted && hasSameLoad(set, record);
    if (isUnchanged || isEditedByLifter(record)) accountedIds.add(set.id);
    if (!record.deleted) takenIds.add(set.id);
  }

  const candidates = storedSets.filter(({ id }) => !accountedIds.has(id));
  const unmatchedSets = [];
  const setsWithFreeId = [];
  for (const set of fileSets.filter(({ id }) => !accountedIds.has(id))) {
    const match = takeFirst(candidates, (candidate) => hasSameLoad(set, candidate));
    if (!match) unmatchedSets.push(set);
    else if (!takenIds.has(set.id)) setsWithFreeId.push(set);
  }

  return unmatchedSets.flatMap((set) => {
    if (!takenIds.has(set.id)) return [set];
    // An inserted row takes the id that it pushed another row to. Otherwise the row was edited.
    const shiftedSet = takeFirst(setsWithFreeId, ({ exerciseId }) => exerciseId === set.exerciseId);
    return shiftedSet ? [{ ...set, id: shiftedSet.id }] : [];
  });
}
