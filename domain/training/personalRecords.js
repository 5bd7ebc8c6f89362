import { getWeightInPounds, isHeavier } from './weight';

const MAX_E1RM_REPS = 12;

/**
 * The bests of one exercise. Each best is `{ set, workout, valueLb }`. `heaviest` is null before the
 * first working set, and `bestE1rm` before the first one of at most 12 reps.
 */
export const EMPTY_BESTS = { heaviest: null, bestE1rm: null, heaviestByReps: {} };

/** Returns the estimated one-rep maximum in pounds, or null above 12 reps. */
export function estimateOneRepMax(set) {
  return set.reps <= MAX_E1RM_REPS ? getWeightInPounds(set) * (1 + set.reps / 30) : null;
}

/** Tells whether `set` is heavier than `otherSet`, or as heavy with more reps. */
export function outranksSet(set, otherSet) {
  const weightLb = getWeightInPounds(set);
  const otherWeightLb = getWeightInPounds(otherSet);
  if (isHeavier(otherWeightLb, weightLb)) return false;
  return isHeavier(weightLb, otherWeightLb) || set.reps > otherSet.reps;
}

/** Returns `bests` with `set` counted. It is the same object if the set improves nothing. */
function applySet(bests, set, workout) {
  const valueLb = getWeightInPounds(set);
  const bestAtSameReps = bests.heaviestByReps[set.reps];
  if (bestAtSameReps && !isHeavier(valueLb, bestAtSameReps.valueLb)) return bests;

  const best = { set, workout, valueLb };
  const e1rmLb = estimateOneRepMax(set);
  const isHeaviest = !bests.heaviest || outranksSet(set, bests.heaviest.set);
  const isBestE1rm =
    e1rmLb !== null && (!bests.bestE1rm || isHeavier(e1rmLb, bests.bestE1rm.valueLb));
  return {
    heaviest: isHeaviest ? best : bests.heaviest,
    bestE1rm: isBestE1rm ? { set, workout, valueLb: e1rmLb } : bests.bestE1rm,
    heaviestByReps: { ...bests.heaviestByReps, [set.reps]: best },
  };
}

function compareBest(kind, best, baseline) {
  if (!baseline || !isHeavier(best.valueLb, baseline.valueLb)) return null;
  return { kind, set: best.set, valueLb: best.valueLb, gainLb: best.valueLb - baseline.valueLb };
}

function findRecord(bests, baseline) {
  return (
    compareBest('weight', bests.heaviest, baseline.heaviest) ??
    compareBest('e1rm', bests.bestE1rm, baseline.bestE1rm)
  );
}

/**
 * Counts one workout's `sets` of one exercise. Returns the new bests and the workout's record:
 * null, or `{ kind: 'weight' | 'e1rm', set, valueLb, gainLb }`. Warm-ups do not count, and the
 * exercise's first working set is the baseline that later sets must beat.
 */
export function evaluateSets(previousBests, sets, workout) {
  let bests = previousBests;
  let baseline = previousBests;
  for (const set of sets) {
    if (set.isWarmup) continue;
    bests = applySet(bests, set, workout);
    if (!baseline.heaviest) baseline = bests;
  }
  return { bests, record: findRecord(bests, baseline) };
}

/** Returns the record that an unsaved `entry` would set, or null. */
export function predictRecord(bests, entry) {
  return evaluateSets(bests, [entry], null).record;
}
