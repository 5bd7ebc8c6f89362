import { startHandsFreeStore } from '../../test/support/startHandsFreeStore';
import {
  advanceTime,
  createEntry,
  getExerciseId,
  logPastWorkout,
} from '../../test/support/startVoiceStore';
import { selectActiveWorkoutLog } from '../workouts/workoutSelectors';

const seedSquats = (appStore) =>
  logPastWorkout(appStore, 3, [createEntry('Squat', 5, 265, { setCount: 3 })]);

describe('a spoken set', () => {
  test('is read back with the full unit name', async () => {
    const { say, getSpokenTexts } = await startHandsFreeStore();
    await say('squat two seventy-five for five');
    expect(getSpokenTexts()).toEqual(['Squat, 5 reps at 275 pounds.']);
  });

  test('is saved silently with read-back off', async () => {
    const { logSet, listSets, getSpokenTexts } = await startHandsFreeStore({
      settings: { readBack: false },
    });
    await logSet('squat 275 for 5');
    expect([listSets(), getSpokenTexts()]).toEqual([['Squat 5 × 275'], []]);
  });

  test('is announced as a record', async () => {
    const { logSet, getLastSpokenText } = await startHandsFreeStore({ seed: seedSquats });
    await logSet('squat 275 for 5');
    expect(getLastSpokenText()).toBe('Saved. New record: your heaviest yet.');
  });

  test('is dropped by "cancel"', async () => {
    const { say, listSets } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await say('cancel');
    await say('yes');
    expect(listSets()).toEqual([]);
  });

  test('can be restated without its exercise', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await say('front squat 185 for 5');
    await logSet('195 for 5');
    expect(listSets()).toEqual(['Front Squat 5 × 195']);
  });

  test('is not created by the echo of an answer', async () => {
    const { say, getVoice } = await startHandsFreeStore({ seed: seedSquats });
    await say('what’s my squat record');
    await say('5 reps at 265 lbs is your squat record');
    expect(getVoice().preview).toBeNull();
  });

  test('is not taken for the echo of an answer with the same numbers', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore({ seed: seedSquats });
    await logSet('squat 135 for 5');
    await say('what’s my record');
    await logSet('5 reps at 265 pounds');
    expect(listSets()).toEqual(['Squat 5 × 135', 'Squat 5 × 265']);
  });

  test('in plates is answered with what to say instead', async () => {
    const { say, getSpokenTexts } = await startHandsFreeStore();
    await say('squat two plates for five');
    expect(getSpokenTexts()).toEqual(['Say the weight, not the plates.']);
  });

  test('stays pending when the disk is full, and the app says so', async () => {
    const { logSet, services, getVoice, getLastSpokenText } = await startHandsFreeStore();
    services.storage.controls.isDiskFull = true;
    await logSet('squat 275 for 5');
    expect(getLastSpokenText()).toBe('Not saved. Your phone may be out of space.');
    expect(getVoice().preview).not.toBeNull();
  });
});

test.each([
  ['squat 275 pounds', 'Squat. How many reps?', 'five', 'Squat 5 × 275'],
  ['squat 5 reps', 'Squat. What weight?', 'two seventy-five', 'Squat 5 × 275'],
  ['275 for 5', 'Which exercise?', 'deadlift', 'Deadlift 5 × 275'],
  ['squat 150 reps at 275 pounds', 'I heard 150. How many reps?', 'fifteen', 'Squat 15 × 275'],
])('"%s" prompts "%s"', async (transcript, expectedQuestion, answer, expectedSet) => {
  const { say, logSet, listSets, getLastSpokenText } = await startHandsFreeStore();
  await say(transcript);
  expect(getLastSpokenText()).toBe(expectedQuestion);
  await logSet(answer);
  expect(listSets()).toEqual([expectedSet]);
});

describe('once a routine’s exercise has met its target', () => {
  async function completeSquats() {
    const voiceStore = await startHandsFreeStore();
    const { actions, logSet } = voiceStore;
    const items = ['Squat', 'Deadlift'].map((name) => ({
      exerciseId: getExerciseId(name),
      targetSets: 1,
      targetReps: 5,
    }));
    await actions.startWorkout({ routineId: await actions.saveRoutine({ name: 'Legs', items }) });
    await logSet('275 for 5');
    return voiceStore;
  }

  test.each([
    ['315 for 5', ['Squat 5 × 275', 'Deadlift 5 × 315']],
    ['same again', ['Squat 5 × 275', 'Squat 5 × 275']],
    ['make that 285', ['Squat 5 × 285']],
  ])('"%s" results in %j', async (transcript, expectedSets) => {
    const { logSet, listSets } = await completeSquats();
    await logSet(transcript);
    expect(listSets()).toEqual(expectedSets);
  });
});

describe('corrections', () => {
  test('a correction changes the pending set', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await logSet('make that seven');
    expect(listSets()).toEqual(['Squat 7 × 275']);
  });

  test('a correction of a saved set waits for "yes"', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    await say('make that seven');
    expect(listSets()).toEqual(['Squat 5 × 275']);
    await say('yes');
    expect(listSets()).toEqual(['Squat 7 × 275']);
  });

  test.each([
    ['several sets', ['bench three sets of ten at 225', 'yes']],
    ['a correction', ['make that seven', 'yes']],
    ['a deletion', ['delete the last set']],
  ])('"undo" reverts %s', async (description, transcripts) => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    for (const transcript of transcripts) await say(transcript);
    expect(listSets()).not.toEqual(['Squat 5 × 275']);
    await say('undo');
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });

  test('"undo" does not reach past a set that was added by hand', async () => {
    const { say, logSet, actions, listSets } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    await actions.addSets({ entries: [createEntry('Squat', 3, 285)], source: 'manual' });
    await say('undo');
    expect(listSets()).toEqual(['Squat 5 × 275', 'Squat 3 × 285']);
  });

  test('a second "undo" removes nothing more', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    await logSet('same again');
    await say('undo');
    await say('undo');
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });
});

describe('questions', () => {
  test.each([
    ['what did I do last time', 'Squat: 3 sets of 5 at 265 pounds last time.'],
    ['what’s my record', '5 reps at 265 pounds is your Squat record.'],
    ['what’s next', 'This workout has no routine.'],
  ])('"%s" is answered', async (question, expectedAnswer) => {
    const { say, logSet, getLastSpokenText } = await startHandsFreeStore({ seed: seedSquats });
    await logSet('squat 225 for 5');
    await say(question);
    expect(getLastSpokenText()).toBe(expectedAnswer);
  });

  test('"what’s next" follows the routine', async () => {
    const { say, actions, getLastSpokenText } = await startHandsFreeStore();
    const items = [{ exerciseId: getExerciseId('Deadlift'), targetSets: 3, targetReps: 5 }];
    await actions.startWorkout({ routineId: await actions.saveRoutine({ name: 'Pull', items }) });
    await say('what’s next');
    expect(getLastSpokenText()).toBe('Next is Deadlift, 5 reps, set 1 of 3.');
  });
});

describe('"finish workout"', () => {
  test.each([
    ['yes', false],
    ['cancel', true],
  ])('followed by "%s"', async (answer, isStillActive) => {
    const { say, logSet, select } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    await say('finish workout');
    await say(answer);
    expect(select(selectActiveWorkoutLog) !== null).toBe(isStillActive);
  });

  test('is forgotten after 20 s', async () => {
    const { say, logSet, select } = await startHandsFreeStore();
    await logSet('squat 275 for 5');
    await say('finish workout');
    await advanceTime(21_000);
    await say('yes');
    expect(select(selectActiveWorkoutLog)).not.toBeNull();
  });
});

test.each([
  'are you done with that rack',
  'one two three four five',
  'I got 99 problems',
  'I ran on the treadmill for twenty minutes',
  'yes',
])('"%s" causes no sound, no message and no write', async (transcript) => {
  const { say, services, getVoice, getSpokenTexts } = await startHandsFreeStore({
    seed: seedSquats,
  });
  services.storage.controls.writes.length = 0;
  await say(transcript);

  expect(getVoice()).toMatchObject({ preview: null, caption: null, liveTranscript: '' });
  expect([...getSpokenTexts(), ...services.haptics.controls.played]).toEqual([]);
  expect(services.storage.controls.writes).toEqual([]);
});
