import { buildWorkoutPlan, findCurrentPlanItem } from './workoutPlan';

const ROUTINE = {
  items: ['bench', 'row', 'curl'].map((exerciseId) => ({
    exerciseId,
    targetSets: 2,
    targetReps: 8,
  })),
};

function findCurrentExerciseId(sets, routine = ROUTINE) {
  const exerciseIds = [...new Set(sets.map((set) => set.exerciseId))];
  const exerciseLogs = exerciseIds.map((exerciseId) => ({
    exerciseId,
    sets: sets.filter((set) => set.exerciseId === exerciseId),
  }));
  return findCurrentPlanItem(buildWorkoutPlan({ exerciseLogs }, routine), sets.at(-1))?.exerciseId;
}

const createSets = (...exerciseIds) => exerciseIds.map((exerciseId) => ({ exerciseId }));

test.each([
  ['the first exercise before any set', [], 'bench'],
  ['the last exercise while its target is open', ['bench'], 'bench'],
  ['the next exercise once the target is met', ['bench', 'bench'], 'row'],
  ['a skipped exercise once the others are done', ['row', 'row', 'curl', 'curl'], 'bench'],
  ['an exercise outside the routine', ['bench', 'squat'], 'squat'],
])('with a routine, the current exercise is %s', (description, exerciseIds, expectedId) => {
  expect(findCurrentExerciseId(createSets(...exerciseIds))).toBe(expectedId);
});

test('a warm-up does not count toward a target', () => {
  const sets = [{ exerciseId: 'bench', isWarmup: true }, { exerciseId: 'bench' }];
  expect(findCurrentExerciseId(sets)).toBe('bench');
});

test('without a routine, the current exercise is that of the last set', () => {
  expect(findCurrentExerciseId(createSets('bench', 'row', 'bench'), null)).toBe('bench');
});
