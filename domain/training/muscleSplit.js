import { groupBy } from '../../utils/collections';

/** Returns `{ muscleGroup, setCount, share }` for the working sets among `sets`, largest first. */
export function getMuscleSplit(sets, exercisesById) {
  const workingSets = sets.filter((set) => !set.isWarmup && exercisesById.has(set.exerciseId));
  const setsByMuscleGroup = groupBy(
    workingSets,
    (set) => exercisesById.get(set.exerciseId).muscleGroup,
  );
  return [...setsByMuscleGroup]
    .map(([muscleGroup, { length }]) => ({
      muscleGroup,
      setCount: length,
      share: length / workingSets.length,
    }))
    .sort((first, second) => second.setCount - first.setCount);
}
