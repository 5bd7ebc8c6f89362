import { press, waitForText } from '../sceneSteps.mjs';
import { controlSpeech, say } from '../voiceSteps.mjs';

const seedWorkout = async (appStore, { createEntry, logPastWorkout }) => {
  await logPastWorkout(appStore, 4, [
    createEntry('Bench Press', 10, 215, { setCount: 3 }),
    createEntry('Overhead Press', 8, 115),
  ]);
  const entries = [
    createEntry('Bench Press', 10, 135, { isWarmup: true }),
    createEntry('Bench Press', 5, 205, { setCount: 2 }),
  ];
  await appStore.actions.addSets({ entries, source: 'voice' });
};

/** A scene that taps the microphone after `prepare`, says `transcript`, and runs `finish`. */
function createScene(name, { prepare, transcript, finish, seed = seedWorkout }) {
  return {
    name: `voice-${name}`,
    seed,
    run: async (page) => {
      await prepare?.(page);
      await press(page, 'Log by voice');
      if (transcript) await say(page, transcript);
      await finish?.(page);
    },
  };
}

const BENCH_PRESS = 'bench press three sets of ten at two twenty-five';
const SEVERAL_SETS = 'bench 225 for 8, then 205 for 10, then overhead press eight reps';

export const SCENES = [
  createScene('ready', {}),
  createScene('listening', {
    finish: async (page) => {
      const transcript = `${BENCH_PRESS} and then two more sets of eight`;
      await controlSpeech(page, 'say', transcript, { wordIntervalMs: 500 });
      await waitForText(page, 'sets of ten');
    },
  }),
  createScene('preview', { transcript: BENCH_PRESS }),
  createScene('auto-confirm', {
    seed: (appStore) => appStore.actions.updateSettings({ autoConfirm: true }),
    transcript: BENCH_PRESS,
  }),
  createScene('weight-reused', { transcript: 'overhead press eight reps' }),
  createScene('out-of-range', { transcript: 'squat 150 reps at 1600 pounds' }),
  createScene('swap', { transcript: 'lateral raise 15 for 12' }),
  createScene('pick-exercise', { transcript: 'widowmakers 185 for 20' }),
  createScene('remember-name', {
    transcript: 'widowmakers 185 for 20',
    finish: async (page) => {
      await press(page, 'Pick exercise');
      // A click waits for the sheet to stop sliding; focusing it earlier would scroll the page.
      await page.getByLabel('Search exercises').click();
      await page.getByLabel('Search exercises').fill('front squat');
      await press(page, 'Front Squat');
    },
  }),
  createScene('several-entries', { transcript: SEVERAL_SETS }),
  createScene('edit', { transcript: BENCH_PRESS, finish: (page) => press(page, 'Edit') }),
  createScene('edit-one-of-several', {
    transcript: SEVERAL_SETS,
    finish: (page) => press(page, 'Edit'),
  }),
  createScene('correction', { transcript: 'make that seven' }),
  createScene('save-failed', {
    transcript: BENCH_PRESS,
    finish: async (page) => {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('The quota has been exceeded.');
        };
      });
      await press(page, 'Confirm');
    },
  }),
  createScene('unrecognized', { transcript: 'what a lovely day' }),
  createScene('cardio', { transcript: 'treadmill twenty minutes' }),
  createScene('bodyweight', { transcript: 'bodyweight squats for twenty' }),
  createScene('plates', { transcript: 'bench two plates for five' }),
  createScene('answer', { transcript: 'what did I do last time' }),
  createScene('finish', { transcript: 'finish workout' }),
  createScene('deleted', { transcript: 'delete the last set' }),
  createScene('denied', { prepare: (page) => controlSpeech(page, 'setPermission', 'denied') }),
  createScene('restricted', {
    prepare: (page) => controlSpeech(page, 'setPermission', 'restricted'),
  }),
  createScene('offline', {
    prepare: async (page) => {
      await controlSpeech(page, 'setOnDeviceSupported', false);
      await page.evaluate('repcallPreview.services.network.controls.setOnline(false)');
    },
  }),
  createScene('examples', { finish: (page) => press(page, 'What can I say?') }),
];
