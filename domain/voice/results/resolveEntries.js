import { listGroupNumbers } from '../sets/numberGroups';
import { applyChange } from './applyChange';
import { listEntryWarnings } from './listEntryWarnings';

const MAX_INCREMENT_RATIO = 0.5;

function findNeighbourValue(drafts, index, role) {
  const isSameExercise = (draft) =>
    draft.name === drafts[index].name && draft[role] && !draft[role].direction;
  return (drafts.slice(0, index).reverse().find(isSameExercise) ??
    drafts.slice(index + 1).find(isSameExercise))?.[role];
}

/** A unit that is spoken once applies to the other weights of the transcript. */
function findSpokenUnit(drafts, index) {
  const hasUnit = (draft) => draft.weight?.unit && !draft.weight.isBar;
  return (drafts.slice(0, index).reverse().find(hasUnit) ?? drafts.find(hasUnit))?.weight.unit;
}

/** After a set of 25 lb, "add 30 pounds for 10" logs 30 lb, because no increment is that large. */
function isLoggedWeight({ weight, reps }, previousSet) {
  if (!reps || !weight.followsAdd) return false;
  const increment = applyChange(previousSet, weight) - previousSet.weight;
  return increment >= previousSet.weight * MAX_INCREMENT_RATIO;
}

function resolveWeight(drafts, index, previousSet, isFirstOfExercise, defaultUnit) {
  const number =
    drafts[index].weight ??
    (isFirstOfExercise ? findNeighbourValue(drafts, index, 'weight') : undefined);
  const hasPreviousWeight = previousSet !== undefined && previousSet.weight !== null;
  if (number?.direction && hasPreviousWeight && !isLoggedWeight(drafts[index], previousSet)) {
    return { weight: applyChange(previousSet, number), unit: previousSet.unit };
  }
  if (number) {
    return {
      weight: number.value,
      unit: number.unit ?? findSpokenUnit(drafts, index) ?? defaultUnit,
    };
  }
  if (!hasPreviousWeight) return { weight: null, unit: defaultUnit };
  return { weight: previousSet.weight, unit: previousSet.unit, isReused: isFirstOfExercise };
}

function resolveReps(drafts, index, previousSet, isFirstOfExercise) {
  const { reps, weight, repeatsReps } = drafts[index];
  if (reps?.direction && previousSet?.reps && !weight) {
    return applyChange(previousSet, reps);
  }
  if (reps) return reps.value;
  const keepsReps = !isFirstOfExercise || repeatsReps || weight?.direction;
  return (
    (keepsReps ? previousSet?.reps : undefined) ??
    findNeighbourValue(drafts, index, 'reps')?.value ??
    null
  );
}

function isSameSet(entry, other) {
  return ['exerciseId', 'spokenName', 'reps', 'weight', 'unit', 'isWarmup'].every(
    (field) => entry[field] === other[field],
  );
}

/** Fills the gaps of `drafts` from their neighbours and the context. Returns `{ entries, warnings }`. */
export function resolveEntries(drafts, impliedExercise, { unit, lastSets }) {
  const entries = [];
  const warningsByKey = new Map();
  drafts.forEach((draft, index) => {
    const exercise = draft.name ? draft.name.exercise : impliedExercise;
    const lastSet = lastSets.find((set) => set.exerciseId === exercise?.id);
    const previousEntry = entries[entries.length - 1];
    const isFirstOfExercise = index === 0 || drafts[index - 1].name !== draft.name;
    const previousSet = isFirstOfExercise ? lastSet : previousEntry;
    const { isReused, ...weightFields } = resolveWeight(
      drafts,
      index,
      previousSet,
      isFirstOfExercise,
      unit,
    );
    // "Warm-up 95 for 10, 10" and "same again" continue a warm-up.
    const continuesSet = isFirstOfExercise
      ? draft.repeatsReps && listGroupNumbers(draft).length === 0
      : !draft.weight;
    const entry = {
      exerciseId: exercise?.id ?? null,
      spokenName: draft.name?.spokenName ?? null,
      setCount: draft.setCount?.value ?? 1,
      reps: resolveReps(drafts, index, previousSet, isFirstOfExercise),
      ...weightFields,
      isWarmup: draft.isWarmup || (continuesSet && previousSet?.isWarmup === true),
    };

    const joinsPrevious = previousEntry !== undefined && isSameSet(entry, previousEntry);
    if (joinsPrevious) previousEntry.setCount += entry.setCount;
    else entries.push(entry);

    const entryIndex = entries.length - 1;
    const source = { draft, exercise, lastSet, previousSet, isReused };
    for (const warning of listEntryWarnings(entries[entryIndex], source)) {
      // Joined drafts can raise the same warning twice.
      warningsByKey.set(`${entryIndex} ${warning.code} ${warning.field}`, {
        ...warning,
        entryIndex,
      });
    }
  });
  return { entries, warnings: [...warningsByKey.values()] };
}
