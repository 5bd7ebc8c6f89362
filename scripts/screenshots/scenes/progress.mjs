import { press, scrollDown, suspendHistoryLoad, waitForText } from '../sceneSteps.mjs';

async function openProgress(page) {
  await press(page, /^Progress/);
  await waitForText(page, 'Volume this week');
}

async function openExercise(page, name = 'Bench Press') {
  await press(page, /^Exercises/);
  await page.getByLabel('Search exercises').fill(name);
  await press(page, new RegExp(`^${name}`));
  await waitForText(page, 'You can say');
}

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

async function openForm(page) {
  await press(page, /^Exercises/);
  await press(page, 'New exercise');
}

const seedOneWorkout = ({ actions }, { createEntry }) =>
  actions.addSets({
    entries: [
      createEntry('Bench Press', 5, 225, { setCount: 3 }),
      createEntry('Hammer Curl', 15, 30),
    ],
    source: 'manual',
  });

const seedLongestValues = async (appStore, { createEntry, logPastWorkout }) => {
  const name = 'Single-Arm Half-Kneeling Bottoms-Up Dumbbell Overhead Press with Two-Second Hold';
  const draft = { name, muscleGroup: 'hamstrings', equipment: 'dumbbell', aliases: [] };
  const { id: exerciseId } = await appStore.actions.saveExercise(draft);
  const createEntries = (weight) =>
    [100, 12].map((reps) => createEntry('Squat', reps, weight, { setCount: 20, exerciseId }));
  await logPastWorkout(appStore, 7, createEntries(1000));
  await appStore.actions.addSets({ entries: createEntries(1497.75), source: 'manual' });
  await appStore.actions.finishWorkout();
};

const seedFinishedSets = (dayCounts) => `async (appStore, { createEntry, logPastWorkout }) => {
  for (const daysAgo of ${JSON.stringify(dayCounts)}) {
    const weight = Math.round(48 - daysAgo / 30 + Math.sin(daysAgo / 9) + Math.sin(daysAgo ** 2) / 2) * 5;
    await logPastWorkout(appStore, daysAgo, [createEntry('Bench Press', 5, weight)]);
  }
}`;

function createChartScene(name, dayCounts, range = '12w') {
  return {
    name: `exercise-chart-${name}`,
    isPremium: true,
    seed: seedFinishedSets(dayCounts),
    run: (page) => openExercise(page).then(() => selectOption(page, range)),
  };
}

export const SCENES = [
  {
    name: 'progress-loading',
    history: 'month',
    run: (page) => suspendHistoryLoad(page).then(() => press(page, /^Progress/)),
  },
  { name: 'progress-empty', run: (page) => press(page, /^Progress/) },
  { name: 'progress-one-workout', seed: seedOneWorkout, run: openProgress },
  { name: 'progress-rest-week', seed: seedFinishedSets([7]), run: openProgress },
  { name: 'progress-ten-years', history: 'tenYears', run: openProgress },
  {
    name: 'progress-records',
    history: 'tenYears',
    run: (page) => openProgress(page).then(() => scrollDown(page)),
  },
  { name: 'progress-longest', seed: seedLongestValues, run: openProgress },
  { name: 'exercise-empty', run: openExercise },
  { name: 'exercise-free', history: 'month', run: openExercise },
  {
    name: 'exercise-past-sets',
    history: 'month',
    run: (page) => openExercise(page).then(() => scrollDown(page)),
  },
  { name: 'exercise-ten-years', history: 'tenYears', isPremium: true, run: openExercise },
  {
    name: 'exercise-longest',
    isPremium: true,
    seed: seedLongestValues,
    run: (page) => openExercise(page, 'Single-Arm Half').then(() => selectOption(page, 'Volume')),
  },
  createChartScene('0-points', [200]),
  createChartScene('1-point', [3]),
  createChartScene('2-points', [40, 3]),
  createChartScene(
    '300-points',
    Array.from({ length: 300 }, (_, index) => 300 - index),
    '1y',
  ),
  {
    name: 'exercise-chart-touched',
    history: 'tenYears',
    isPremium: true,
    run: async (page) => {
      await openExercise(page);
      await selectOption(page, '1y');
      await page.getByRole('slider').hover({ position: { x: 80, y: 60 } });
      await page.mouse.down();
      await page.getByRole('slider').hover({ position: { x: 160, y: 60 } });
    },
  },
  { name: 'exercises-new-install', run: (page) => press(page, /^Exercises/) },
  {
    name: 'exercises-ten-years',
    history: 'tenYears',
    run: (page) => press(page, /^Exercises/).then(() => waitForText(page, /^Best/)),
  },
  {
    name: 'exercises-no-match',
    run: async (page) => {
      await press(page, /^Exercises/);
      await page.getByLabel('Search exercises').fill('Yoke walk');
    },
  },
  { name: 'exercise-form-new', run: openForm },
  {
    name: 'exercise-form-errors',
    run: async (page) => {
      await openForm(page);
      await page.getByLabel('Name', { exact: true }).fill('bench press');
      await press(page, 'Save exercise');
    },
  },
  {
    name: 'exercise-deleted',
    run: async (page) => {
      await openExercise(page);
      await press(page, 'Edit exercise');
      await press(page, 'Delete exercise');
    },
  },
  {
    name: 'exercise-form-edit',
    run: (page) => openExercise(page).then(() => press(page, 'Edit exercise')),
  },
];
