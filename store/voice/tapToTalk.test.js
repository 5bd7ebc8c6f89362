import {
  advanceTime,
  createEntry,
  getExerciseId,
  logPastWorkout,
  startVoiceStore,
} from '../../test/support/startVoiceStore';
import { selectWorkoutLog } from '../workouts/workoutSelectors';

const seedSquats = (appStore) => logPastWorkout(appStore, 3, [createEntry('Squat', 5, 265)]);

test('a set and its voice log are stored in one write', async () => {
  const { say, actions, services, listVoiceLogs } = await startVoiceStore();
  await say('squat 275 for 5');
  services.storage.controls.writes.length = 0;
  await actions.confirmPreview();

  expect(services.storage.controls.writes).toHaveLength(1);
  expect(listVoiceLogs()).toMatchObject([{ transcript: 'squat 275 for 5', status: 'confirmed' }]);
});

test('two confirmations at once save the set once', async () => {
  const { say, actions, listSets } = await startVoiceStore();
  await say('squat 275 for 5');
  await Promise.all([actions.confirmPreview(), actions.confirmPreview()]);
  expect(listSets()).toEqual(['Squat 5 × 275']);
});

test('an alternative is used when the first transcript does not parse', async () => {
  const { say, getVoice } = await startVoiceStore();
  await say('what a lovely day', { alternatives: ['squat 275 for 5'] });
  expect(getVoice().preview.transcript).toBe('squat 275 for 5');
});

test('the microphone and the audio session are released after the utterance', async () => {
  const { say, speech } = await startVoiceStore();
  await say('squat 275 for 5');
  expect([speech.isListening(), speech.isAudioSessionActive()]).toEqual([false, false]);
});

test('cancelling while the permission is being read never opens the microphone', async () => {
  const { actions, speech } = await startVoiceStore();
  const starting = actions.startTapToTalk();
  actions.cancelTapToTalk();
  await starting;
  await advanceTime(1000);
  expect(speech.getStartOptions()).toBeNull();
});

test('recent exercises lead the contextual strings of exercise names', async () => {
  const seed = (appStore) => logPastWorkout(appStore, 3, [createEntry('Arnold Press', 8, 40)]);
  const { say, speech } = await startVoiceStore({ seed });
  await say('same again');
  const { contextualStrings } = speech.getStartOptions();
  expect(contextualStrings.indexOf('Arnold Press')).toBeLessThan(
    contextualStrings.indexOf('Bench Press'),
  );
});

test.each(['what a lovely day', ''])(
  'the transcript "%s" is stored as failed',
  async (transcript) => {
    const { say, actions, listVoiceLogs } = await startVoiceStore();
    await actions.startTapToTalk();
    await advanceTime(2000);
    await say(transcript);
    expect(listVoiceLogs()).toMatchObject([{ transcript, status: 'failed' }]);
  },
);

test('dismissing a preview stores it as discarded', async () => {
  const { say, actions, listVoiceLogs } = await startVoiceStore();
  await say('squat 275 for 5');
  actions.dismissVoiceSheet();
  await advanceTime(0);
  expect(listVoiceLogs()).toMatchObject([{ status: 'discarded' }]);
});

test('dismissing a preview says that it was not saved', async () => {
  const { say, actions, getVoice } = await startVoiceStore();
  await say('squat 275 for 5');
  actions.dismissVoiceSheet();
  expect(getVoice().outcome.text).toBe('Not saved.');
});

test('a write that fails after the sheet was dismissed opens it again', async () => {
  const { say, actions, services, getVoice } = await startVoiceStore();
  await say('squat 275 for 5');
  services.storage.controls.isDiskFull = true;
  const saving = actions.confirmPreview();
  actions.dismissVoiceSheet();
  await saving;
  expect(getVoice()).toMatchObject({ isSheetOpen: true, hasSaveFailed: true });
});

describe('auto-confirm', () => {
  const settings = { autoConfirm: true };

  test('saves a set whose only warning is the reused weight', async () => {
    const { say, listSets } = await startVoiceStore({ settings, seed: seedSquats });
    await say('squat 8 reps');
    await advanceTime(3000);
    expect(listSets()).toEqual(['Squat 8 × 265']);
  });

  test('never saves a set with a blocking warning', async () => {
    const { say, listSets } = await startVoiceStore({ settings });
    await say('curls 12 for 15');
    await advanceTime(60_000);
    expect(listSets()).toEqual([]);
  });

  test('stops when the lifter edits the preview', async () => {
    const { say, actions, listSets } = await startVoiceStore({ settings });
    await say('squat 275 for 5');
    actions.editPreviewEntry(0, { reps: 6 });
    await advanceTime(60_000);
    expect(listSets()).toEqual([]);
  });

  test('stops when the lifter begins a correction', async () => {
    const { say, actions, listSets } = await startVoiceStore({ settings });
    await say('squat 275 for 5');
    await actions.startTapToTalk();
    actions.cancelTapToTalk();
    await advanceTime(60_000);
    expect(listSets()).toEqual([]);
  });

  test('stops when the app goes to the background', async () => {
    const { say, services, listSets } = await startVoiceStore({ settings });
    await say('squat 275 for 5');
    services.appState.controls.setActive(false);
    await advanceTime(60_000);
    expect(listSets()).toEqual([]);
  });

  test('does not retry a failed write by itself', async () => {
    const { say, services, listSets } = await startVoiceStore({ settings });
    await say('squat 275 for 5');
    services.storage.controls.isDiskFull = true;
    await advanceTime(3000);
    services.storage.controls.isDiskFull = false;
    await advanceTime(60_000);
    expect(listSets()).toEqual([]);
  });
});

describe('a reopened voice log', () => {
  async function discardAndFinish() {
    const voiceStore = await startVoiceStore();
    const { say, actions } = voiceStore;
    await actions.addSets({ entries: [createEntry('Squat', 5, 225)], source: 'manual' });
    await say('squat 275 for 5');
    await actions.discardPreview();
    await actions.finishWorkout();
    return voiceStore;
  }

  test('adds its sets to the workout in which it was said', async () => {
    const { actions, select, listVoiceLogs } = await discardAndFinish();
    const [voiceLog] = listVoiceLogs();
    actions.openVoiceLogPreview(voiceLog);
    await actions.confirmPreview();
    expect(select(selectWorkoutLog, voiceLog.workoutId).sets.at(-1)).toMatchObject({
      weight: 275,
      voiceLogId: voiceLog.id,
    });
  });

  test('is marked as confirmed instead of being stored again', async () => {
    const { actions, listVoiceLogs } = await discardAndFinish();
    actions.openVoiceLogPreview(listVoiceLogs()[0]);
    await actions.confirmPreview();
    expect(listVoiceLogs()).toMatchObject([{ status: 'confirmed' }]);
  });

  test('can be filled in if nothing was understood', async () => {
    const { say, actions, listSets, listVoiceLogs } = await startVoiceStore();
    await say('what a lovely day');
    actions.openVoiceLogPreview(listVoiceLogs()[0]);
    actions.editPreviewEntry(0, { exerciseId: getExerciseId('Squat'), reps: 5, weight: 275 });
    await actions.confirmPreview();
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });
});
