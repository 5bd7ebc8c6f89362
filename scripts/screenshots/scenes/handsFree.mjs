import { press, waitForText } from '../sceneSteps.mjs';
import { controlSpeech, say } from '../voiceSteps.mjs';

const seedRoutineWorkout = async (appStore, { createEntry, getExerciseId, logPastWorkout }) => {
  const { actions } = appStore;
  await logPastWorkout(appStore, 4, [createEntry('Bench Press', 5, 215, { setCount: 3 })]);
  const items = [
    { exerciseId: getExerciseId('Bench Press'), targetSets: 4, targetReps: 5 },
    { exerciseId: getExerciseId('Overhead Press'), targetSets: 3, targetReps: 8 },
  ];
  await actions.startWorkout({ routineId: await actions.saveRoutine({ name: 'Push A', items }) });
  const entries = [215, 220, 225].map((weight) => createEntry('Bench Press', 5, weight));
  await actions.addSets({ entries, source: 'voice' });
};

/** A scene that starts hands-free, says each of `transcripts`, and runs `finish`. */
function createScene(name, { transcripts = [], finish, seed = seedRoutineWorkout }) {
  return {
    name: `hands-free-${name}`,
    seed,
    run: async (page) => {
      await press(page, 'Hands-free');
      await press(page, 'Start listening');
      for (const transcript of transcripts) await say(page, transcript);
      await page.waitForFunction('repcallPreview.services.speech.controls.isListening()');
      await finish?.(page);
    },
  };
}

function createIntroductionScene(name, platformName) {
  return {
    name: `hands-free-${name}`,
    run: async (page) => {
      await controlSpeech(page, 'setPlatform', platformName);
      await controlSpeech(page, 'setModelInstalled', false);
      await press(page, 'Hands-free');
    },
  };
}

export const SCENES = [
  createIntroductionScene('introduction', 'ios'),
  createIntroductionScene('introduction-android', 'android14'),
  createIntroductionScene('unsupported', 'android12'),
  createScene('first-set', { seed: null }),
  createScene('first-set-routine', {
    seed: async ({ actions }, { getExerciseId }) => {
      const items = [{ exerciseId: getExerciseId('Bench Press'), targetSets: 4, targetReps: 5 }];
      const routineId = await actions.saveRoutine({ name: 'Push A', items });
      await actions.startWorkout({ routineId });
    },
  }),
  createScene('resting', {}),
  createScene('rest-over', {
    finish: async (page) => {
      await page.evaluate('repcallPreview.services.clock.controls.offsetMs = 125000');
      await waitForText(page, 'Rest over');
    },
  }),
  createScene('next-exercise', { transcripts: ['230 for 5', 'yes'] }),
  createScene('auto-confirm', {
    seed: (appStore) => appStore.actions.updateSettings({ autoConfirm: true }),
    transcripts: ['squat 275 for 5'],
  }),
  createScene('pending', { transcripts: ['230 for 5'] }),
  createScene('pending-long', {
    transcripts: ['incline dumbbell press three sets of twelve at 102.5 kilos'],
  }),
  createScene('pending-several', { transcripts: ['230 for 5 then 205 for 10'] }),
  createScene('correction', { transcripts: ['make that seven'] }),
  createScene('question', { transcripts: ['squat 275 pounds'] }),
  createScene('not-saved', {
    transcripts: ['230 for 5'],
    finish: (page) => page.getByRole('heading', { name: 'Not saved' }).waitFor({ timeout: 30_000 }),
  }),
  createScene('answer', { transcripts: ['what did I do last time'] }),
  createScene('finish', { transcripts: ['finish workout'] }),
  createScene('finish-unsaved', { transcripts: ['230 for 5', 'finish workout'] }),
  createScene('finished', {
    transcripts: ['finish workout'],
    finish: async (page) => {
      await say(page, 'yes');
      await waitForText(page, 'Workout complete');
    },
  }),
  createScene('call', { finish: (page) => controlSpeech(page, 'setInCall', true) }),
  createScene('blocked', {
    finish: async (page) => {
      await controlSpeech(page, 'emitError', 'language-not-supported');
      await waitForText(page, 'Offline speech isn’t available');
    },
  }),
  createScene('denied', {
    finish: async (page) => {
      await controlSpeech(page, 'setPermission', 'denied');
      await controlSpeech(page, 'emitError', 'not-allowed');
      await waitForText(page, 'Repcall can’t hear you');
    },
  }),
  createScene('minimized', { finish: (page) => press(page, 'Minimize') }),
];
