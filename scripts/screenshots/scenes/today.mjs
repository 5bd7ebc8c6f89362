import { press, scrollDown, waitForText } from '../sceneSteps.mjs';

const seedRoutineWorkout = async (appStore, { createEntry, getExerciseId, logPastWorkout }) => {
  const { actions } = appStore;
  const createItem = (name, targetSets, targetReps) => ({
    exerciseId: getExerciseId(name),
    targetSets,
    targetReps,
  });
  await logPastWorkout(appStore, 4, [
    createEntry('Bench Press', 10, 135, { isWarmup: true }),
    createEntry('Bench Press', 5, 210),
    createEntry('Bench Press', 5, 215, { setCount: 2 }),
    createEntry('Incline Dumbbell Press', 10, 60),
    createEntry('Lateral Raise', 15, 20),
  ]);
  const routineId = await actions.saveRoutine({
    name: 'Push A',
    items: [
      createItem('Bench Press', 4, 5),
      createItem('Incline Dumbbell Press', 3, 10),
      createItem('Lateral Raise', 3, 15),
    ],
  });
  await actions.startWorkout({ routineId });
  await actions.addSets({
    entries: [createEntry('Bench Press', 10, 135, { isWarmup: true })],
    source: 'manual',
  });
  await actions.addSets({
    entries: [215, 220, 225].map((weight) => createEntry('Bench Press', 5, weight)),
    source: 'voice',
  });
};

const seedLongWorkout = async (appStore, { createEntry, logPastWorkout }) => {
  const exerciseNames = ['Overhead Triceps Extension', 'Bulgarian Split Squat', 'Deadlift'];
  const createEntries = (reps, weight) =>
    exerciseNames.map((name) => createEntry(name, reps, weight, { setCount: 3 }));
  await logPastWorkout(appStore, 3, createEntries(100, 1102.5));
  await appStore.actions.addSets({ entries: createEntries(100, 1497.5), source: 'voice' });
};

function pressInOrder(...names) {
  return async (page) => {
    for (const name of names) await press(page, name);
  };
}

const routineWorkout = { isPremium: true, seed: seedRoutineWorkout };

export const SCENES = [
  { name: 'onboarding-unit', isOnboarded: false },
  { name: 'onboarding-permission', isOnboarded: false, run: pressInOrder('Continue') },
  { name: 'today-new' },
  { name: 'today-idle', history: 'month' },
  { name: 'today-started', run: pressInOrder('Start workout') },
  { name: 'today-active', ...routineWorkout },
  { name: 'today-active-long', seed: seedLongWorkout },
  { name: 'today-resume', seed: seedLongWorkout, run: pressInOrder('Finish', 'Done') },
  { name: 'today-menu', ...routineWorkout, run: pressInOrder('Workout menu') },
  {
    name: 'today-discard',
    ...routineWorkout,
    run: pressInOrder('Workout menu', 'Discard workout'),
  },
  { name: 'today-rest', ...routineWorkout, run: pressInOrder(/Rest \d/) },
  { name: 'today-undo', ...routineWorkout, run: pressInOrder(/^Set 2/, 'Delete set') },
  {
    name: 'today-unreadable',
    seed: async (appStore, { createEntry, logPastWorkout, services: { storage } }) => {
      const workoutId = await logPastWorkout(appStore, 1, [createEntry('Squat', 5, 225)]);
      const keys = await storage.getAllKeys();
      await storage.setItem(
        keys.find((key) => key.includes(workoutId)),
        '{"version":',
      );
    },
    run: (page) => waitForText(page, 'couldn’t be read'),
  },
  {
    name: 'today-rest-over',
    seed: async ({ actions }, { createEntry }) => {
      await actions.updateSettings({ unit: 'kg', restSeconds: 1 });
      const entries = [createEntry('Squat', 5, 142.5, { unit: 'kg', setCount: 2 })];
      await actions.addSets({ entries, source: 'voice' });
    },
    run: (page) => waitForText(page, 'Rest over'),
  },
  {
    name: 'set-save-failed',
    run: async (page) => {
      await press(page, 'Add set');
      await page.evaluate(() => {
        window.repcallPreview.services.storage.setItem = () =>
          Promise.reject(new Error('disk is full'));
      });
      await press(page, 'Save set');
      await waitForText(page, 'Couldn’t save');
    },
  },
  { name: 'set-manual', ...routineWorkout, run: pressInOrder('Add set') },
  {
    name: 'set-invalid',
    ...routineWorkout,
    run: async (page) => {
      await pressInOrder('Add set')(page);
      await page.getByRole('radio', { name: 'Incline Dumbbell Press' }).click();
      await page.getByLabel('Weight', { exact: true }).fill('1502.5');
      await page.getByLabel('Reps', { exact: true }).fill('');
    },
  },
  { name: 'set-edit', ...routineWorkout, run: pressInOrder(/^Set 2/) },
  { name: 'set-picker', ...routineWorkout, run: pressInOrder('Add set', 'Change exercise') },
  {
    name: 'set-picker-no-match',
    run: async (page) => {
      await pressInOrder('Add set', 'Change exercise')(page);
      await page.getByLabel('Search exercises').fill('Viking yoke');
    },
  },
  { name: 'set-new-exercise', run: pressInOrder('Add set', 'Change exercise', 'New exercise') },
  { name: 'summary', ...routineWorkout, run: pressInOrder('Finish') },
  { name: 'summary-long', seed: seedLongWorkout, run: pressInOrder('Finish') },
  { name: 'settings', run: pressInOrder('Settings') },
  {
    name: 'settings-end',
    run: async (page) => {
      await press(page, 'Settings');
      await waitForText(page, 'General');
      await scrollDown(page);
    },
  },
  {
    name: 'settings-notifications-off',
    run: async (page) => {
      await page.evaluate(() => {
        window.repcallPreview.services.notifications.requestPermission = async () => false;
      });
      await press(page, 'Settings');
      await page.getByRole('switch', { name: 'Alert when rest is over' }).click();
    },
  },
  { name: 'settings-increment', run: pressInOrder('Settings', /^Weight increment/) },
];
