// A receipt lists what an import adds, so that it can be undone, also after a restart.

function joinIds(ids, otherIds) {
  return [...new Set([...ids, ...otherIds])];
}

/**
 * Returns the receipt to store before `plan` is saved. It takes over an `earlierReceipt` of the
 * same file that was interrupted, so that one undo covers both runs.
 */
export function createReceipt(plan, { app, fileName, importedAt }, earlierReceipt) {
  const isResumed = earlierReceipt?.isComplete === false && earlierReceipt.fileName === fileName;
  const earlier = isResumed ? earlierReceipt : { workoutIds: [], setIds: [], exerciseIds: [] };
  const newWorkouts = plan.additions.filter(({ isNewWorkout }) => isNewWorkout);
  const extendedWorkouts = plan.additions.filter(({ isNewWorkout }) => !isNewWorkout);
  return {
    app,
    fileName,
    importedAt,
    isComplete: false,
    workoutIds: joinIds(
      earlier.workoutIds,
      newWorkouts.map(({ workout }) => workout.id),
    ),
    // Only the sets added to earlier workouts: the ids of all sets could exceed a storage value.
    setIds: joinIds(
      earlier.setIds,
      extendedWorkouts.flatMap(({ sets }) => sets.map(({ id }) => id)),
    ),
    exerciseIds: joinIds(
      earlier.exerciseIds,
      plan.newExercises.map(({ id }) => id),
    ),
  };
}

/**
 * Returns `{ workout, sets, removesWorkout }` for each workout of `timeline` that holds sets of
 * the import. A workout to which the lifter has since added a set stays, with that set.
 */
export function listImportedSets(receipt, timeline) {
  const workoutIds = new Set(receipt.workoutIds);
  const setIds = new Set(receipt.setIds);
  return timeline.flatMap(({ workout, sets: allSets }) => {
    const isNewWorkout = workoutIds.has(workout.id);
    const sets = allSets.filter((set) =>
      isNewWorkout ? set.source === 'import' : setIds.has(set.id),
    );
    const removesWorkout = isNewWorkout && sets.length === allSets.length;
    return sets.length > 0 || removesWorkout ? [{ workout, sets, removesWorkout }] : [];
  });
}
