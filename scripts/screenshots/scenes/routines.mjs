import { press, waitForText } from '../sceneSteps.mjs';

const seedRoutines = async ({ actions }, { getExerciseId, createEntry }) => {
  const saveRoutine = (name, rows) =>
    actions.saveRoutine({
      name,
      items: rows.map(([exerciseName, targetSets, targetReps]) => ({
        exerciseId: getExerciseId(exerciseName),
        targetSets,
        targetReps,
      })),
    });
  await saveRoutine('Push A', [
    ['Bench Press', 4, 5],
    ['Incline Dumbbell Press', 3, 10],
    ['Overhead Press', 3, 8],
    ['Lateral Raise', 3, 15],
    ['Overhead Triceps Extension', 3, 12],
  ]);
  const routineId = await saveRoutine('Legs', [
    ['Squat', 5, 5],
    ['Romanian Deadlift', 3, 8],
    ['Calf Raise', 4, 15],
  ]);
  await actions.startWorkout({ routineId });
  await actions.addSets({ entries: [createEntry('Squat', 5, 275)], source: 'manual' });
  await actions.finishWorkout();
};

/** A scene that opens Routines as a subscriber and presses each of `buttonNames`. */
function createScene(name, buttonNames, fields) {
  return {
    name,
    isPremium: true,
    seed: seedRoutines,
    run: async (page) => {
      for (const buttonName of [/^Routines/, ...buttonNames]) await press(page, buttonName);
    },
    ...fields,
  };
}

export const SCENES = [
  createScene('routines-list', []),
  createScene('routines-empty', [], { seed: undefined }),
  createScene('routines-menu', ['Options for Push A']),
  createScene('routines-deleted', ['Options for Legs', 'Delete']),
  createScene('routines-started', ['Start Push A']),
  createScene('routines-editor', [/^Push A/]),
  createScene('routines-editor-new', ['New routine']),
  createScene('routines-editor-errors', ['New routine', 'Save routine']),
  createScene('routines-editor-targets', [/^Push A/, /^Incline Dumbbell Press,/]),
  createScene('routines-editor-discard', [/^Push A/, /^Bench Press,/, 'Move down', 'Back']),
  createScene('routines-mid-workout', [
    'Start Legs',
    'Add set',
    /^Save/,
    'Workout menu',
    'Routines',
    'Start Push A',
  ]),
  createScene('routines-locked', [], {
    run: async (page) => {
      await press(page, /^Routines/);
      await page.evaluate(() =>
        window.repcallPreview.services.billing.controls.expireSubscription(),
      );
      await waitForText(page, 'Routines need Premium');
    },
  }),
];
