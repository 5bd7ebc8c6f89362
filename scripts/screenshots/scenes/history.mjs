import { press, scrollDown, suspendHistoryLoad, waitForText } from '../sceneSteps.mjs';

const openHistory = (page) => press(page, /^History/);

async function openFirstWorkout(page) {
  await openHistory(page);
  await page
    .getByRole('button', { name: /, \d+ sets?/ })
    .first()
    .click();
  await waitForText(page, 'Date and time');
}

async function openVoiceLog(page) {
  await openHistory(page);
  await press(page, 'Voice log');
}

async function waitForHistory(page) {
  await openHistory(page);
  await waitForText(page, 'in a row');
}

const seedOneWorkout = (appStore, { createEntry, logPastWorkout }) =>
  logPastWorkout(appStore, 1, [
    createEntry('Bench Press', 5, 225, { setCount: 3 }),
    createEntry('Lateral Raise', 12, 25, { setCount: 2 }),
  ]);

const seedLongestValues = async (appStore, { createEntry, logPastWorkout }) => {
  const { actions } = appStore;
  const { id: exerciseId } = await actions.saveExercise({
    name: 'Single-Arm Half-Kneeling Bottoms-Up Dumbbell Overhead Press with Two-Second Hold',
    muscleGroup: 'shoulders',
    equipment: 'dumbbell',
    aliases: [],
  });
  const names = [
    'Romanian Deadlift',
    'Good Morning',
    'Overhead Triceps Extension',
    'Squat',
    'Calf Raise',
    'Barbell Row',
  ];
  const createEntries = (weight) => [
    createEntry('Squat', 100, weight, { setCount: 20, exerciseId }),
    ...names.map((name, index) => createEntry(name, 100, weight, { setCount: index < 2 ? 20 : 1 })),
  ];
  await logPastWorkout(appStore, 2, createEntries(1000));
  const workoutId = await logPastWorkout(appStore, 1, createEntries(1497.5));
  await actions.updateWorkoutNote(workoutId, 'Slept badly, but the belt helped. '.repeat(6));
  const parsed = { entries: createEntries(1497.5).slice(0, 2) };
  const transcript = 'twenty sets of a hundred at fourteen ninety-seven and a half '.repeat(3);
  await actions.saveVoiceLog({ transcript, parsed, status: 'discarded' });
};

const seedVoiceLogs = async ({ actions }, { createEntry }) => {
  const entries = [createEntry('Bench Press', 10, 225, { setCount: 3 })];
  const transcript = 'bench press three sets of ten at two twenty-five';
  const sets = await actions.addSets({
    entries,
    source: 'voice',
    voiceLog: { transcript, parsed: { entries } },
  });
  const changes = { reps: 8 };
  await actions.updateSet(sets[2], changes, {
    voiceLog: { transcript: 'make that eight', parsed: { changes } },
  });
  await actions.saveVoiceLog({ transcript: '', status: 'failed' });
  await actions.saveVoiceLog({ transcript: 'are you using this bench', status: 'failed' });
  const parsed = { entries: [createEntry('Dumbbell Curl', 12, 35)] };
  await actions.saveVoiceLog({ transcript: 'curls 35 for 12', parsed, status: 'discarded' });
};

const seedFinishedWorkout = async ({ actions }, { createEntry }) => {
  await actions.addSets({
    entries: [createEntry('Squat', 5, 335, { setCount: 3 })],
    source: 'manual',
  });
  await actions.finishWorkout();
};

/** Returns the steps that run `openScreen` and then press each of `names`. */
function pressAfter(openScreen, ...names) {
  return async (page) => {
    await openScreen(page);
    for (const name of names) await press(page, name);
  };
}

function scrollAfter(openScreen) {
  return async (page) => {
    await openScreen(page);
    // A virtualised list knows its true end only after it has measured the last rows.
    for (let pass = 0; pass < 2; pass += 1) {
      await page.waitForTimeout(500);
      await scrollDown(page, 20_000);
    }
  };
}

export const SCENES = [
  { name: 'history-empty', run: openHistory },
  { name: 'history-one-workout', isPremium: true, seed: seedOneWorkout, run: openHistory },
  { name: 'history-ten-years', history: 'tenYears', isPremium: true, run: waitForHistory },
  {
    name: 'history-earlier-weeks',
    history: 'tenYears',
    isPremium: true,
    run: pressAfter(waitForHistory, 'Earlier weeks'),
  },
  { name: 'history-longest', seed: seedLongestValues, run: openHistory },
  { name: 'history-in-progress', history: 'month', seed: seedVoiceLogs, run: openHistory },
  { name: 'history-free-end', history: 'month', run: scrollAfter(openHistory) },
  {
    name: 'history-only-locked',
    seed: (appStore, { createEntry, logPastWorkout }) =>
      logPastWorkout(appStore, 20, [createEntry('Squat', 5, 275)]),
    run: openHistory,
  },
  {
    name: 'history-loading',
    history: 'month',
    isPremium: true,
    run: scrollAfter(async (page) => {
      await suspendHistoryLoad(page);
      await openHistory(page);
    }),
  },
  { name: 'history-add-past-workout', run: pressAfter(openHistory, 'Add a past workout') },
  {
    name: 'history-add-past-workout-error',
    isPremium: true,
    run: async (page) => {
      await pressAfter(openHistory, 'Add a past workout')(page);
      await page.getByLabel('Hour').fill('18');
      await press(page, 'Add workout');
    },
  },
  {
    name: 'workout-detail-no-sets',
    run: pressAfter(openHistory, 'Add a past workout', 'Add workout'),
  },
  { name: 'workout-detail', history: 'month', run: openFirstWorkout },
  { name: 'workout-detail-end', history: 'month', run: scrollAfter(openFirstWorkout) },
  {
    name: 'workout-detail-resumable',
    history: 'month',
    seed: seedFinishedWorkout,
    run: openFirstWorkout,
  },
  { name: 'workout-detail-longest', seed: seedLongestValues, run: openFirstWorkout },
  {
    name: 'workout-detail-menu',
    seed: seedOneWorkout,
    run: pressAfter(openFirstWorkout, 'Workout options'),
  },
  {
    name: 'workout-detail-note',
    seed: seedLongestValues,
    run: pressAfter(openFirstWorkout, /^.?\s*Note/),
  },
  {
    name: 'workout-detail-date',
    seed: seedOneWorkout,
    run: pressAfter(openFirstWorkout, /Date and time/),
  },
  {
    name: 'workout-detail-in-progress',
    seed: seedVoiceLogs,
    run: pressAfter(openVoiceLog, /^Options for/, 'Open workout'),
  },
  {
    name: 'workout-detail-deleted',
    history: 'month',
    run: pressAfter(openFirstWorkout, 'Workout options', 'Delete workout'),
  },
  {
    name: 'workout-detail-locked',
    seed: async (appStore, { createEntry }) => {
      const entries = [createEntry('Squat', 5, 275)];
      const voiceLog = { transcript: 'squat 275 for 5', parsed: { entries } };
      const [set] = await appStore.actions.addSets({ entries, source: 'voice', voiceLog });
      await appStore.actions.updateWorkoutStart(set.workoutId, '2020-01-06 18:00');
    },
    run: pressAfter(openVoiceLog, /^Options for/, 'Open workout'),
  },
  { name: 'voice-log-empty', run: openVoiceLog },
  { name: 'voice-log', seed: seedVoiceLogs, run: openVoiceLog },
  { name: 'voice-log-menu', history: 'month', run: pressAfter(openVoiceLog, /^Options for/) },
  { name: 'voice-log-preview', seed: seedVoiceLogs, run: pressAfter(openVoiceLog, 'Log it') },
  {
    name: 'voice-log-only-locked',
    history: 'month',
    seed: (appStore, { services }) => {
      services.clock.controls.offsetMs = 30 * 24 * 60 * 60 * 1000;
    },
    run: openVoiceLog,
  },
  { name: 'voice-log-longest', seed: seedLongestValues, run: openVoiceLog },
  {
    name: 'voice-log-ten-years',
    history: 'tenYears',
    isPremium: true,
    run: pressAfter(waitForHistory, 'Voice log'),
  },
];
