import { startHandsFreeStore } from '../../test/support/startHandsFreeStore';
import { advanceTime } from '../../test/support/startVoiceStore';

const AUTO_CONFIRM = { settings: { autoConfirm: true } };

describe('a second set while one is pending', () => {
  test('is saved with the first by one "yes"', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await logSet('bench 185 for 8');
    expect(listSets()).toEqual(['Squat 5 × 275', 'Bench Press 8 × 185']);
  });

  test('repeats the first if it is "same again"', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await logSet('same again');
    expect(listSets()).toEqual(['Squat 5 × 275', 'Squat 5 × 275']);
  });

  test('replaces the first if it restates it', async () => {
    const { say, logSet, listSets } = await startHandsFreeStore();
    await say('squat 215 for 5');
    await logSet('squat 250 for 5');
    expect(listSets()).toEqual(['Squat 5 × 250']);
  });

  test('is announced as a replacement if the first is dropped', async () => {
    const { say, getLastSpokenText } = await startHandsFreeStore();
    await say('squat 275 pounds');
    await say('bench 185 for 8');
    expect(getLastSpokenText()).toBe('Instead: Bench Press, 8 reps at 185 pounds.');
  });

  test('lets auto-confirm save the first, so that "cancel" drops only the second', async () => {
    const { say, listSets } = await startHandsFreeStore(AUTO_CONFIRM);
    await say('squat 275 for 5');
    await say('bench 185 for 8');
    await say('cancel');
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });

  test('does not let auto-confirm save a first set that it objects to', async () => {
    const { say, listSets } = await startHandsFreeStore(AUTO_CONFIRM);
    await say('squat 275 for 5');
    await say('not squat bench 185 for 8');
    expect(listSets()).toEqual([]);
  });

  test('keeps its own warning when it joins the first', async () => {
    const { say, getVoice } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await say('curls 12 for 15');
    expect(getVoice().preview.guesses).toMatchObject([{ code: 'ambiguousNumbers', entryIndex: 1 }]);
  });
});

test.each(['wait', 'hold on', 'no that is not what I said', 'cancel cancel', 'that’s not right'])(
  '"%s" stops auto-confirm',
  async (objection) => {
    const { say, listSets } = await startHandsFreeStore(AUTO_CONFIRM);
    await say('squat 275 for 5');
    await say(objection);
    await advanceTime(10_000);
    expect(listSets()).toEqual([]);
  },
);

test('a correction during a slow write does not save the set twice', async () => {
  const { say, speech, actions, listSets } = await startHandsFreeStore();
  const { addSets } = actions;
  actions.addSets = (options) =>
    new Promise((resolve) => setTimeout(resolve, 2000)).then(() => addSets(options));
  await say('squat 275 for 5');
  actions.confirmPreview();
  speech.say('make that seven');
  await advanceTime(5000);
  await say('yes');
  expect(listSets()).toEqual(['Squat 7 × 275']);
});

test('"undo" after "Not saved" leaves the saved sets alone', async () => {
  const { say, logSet, listSets } = await startHandsFreeStore();
  await logSet('squat 275 for 5');
  await say('bench 185 for 8');
  await advanceTime(21_000);
  await say('undo');
  expect(listSets()).toEqual(['Squat 5 × 275']);
});

test('a cancelled set that was not fully understood stores no words', async () => {
  const { say, listVoiceLogs } = await startHandsFreeStore();
  await say('widowmakers 185 pounds for 20 reps');
  await say('cancel');
  expect(listVoiceLogs()).toEqual([]);
});

describe('"stop listening" with a pending set', () => {
  async function stopWithPendingSet() {
    const voiceStore = await startHandsFreeStore(AUTO_CONFIRM);
    await voiceStore.say('squat 275 for 5');
    await voiceStore.say('stop listening');
    await advanceTime(10_000);
    return voiceStore;
  }

  test('says that the set is not saved', async () => {
    const { getLastSpokenText } = await stopWithPendingSet();
    expect(getLastSpokenText()).toBe('Hands-free is off. Your last set isn’t saved.');
  });

  test('leaves the set in the sheet', async () => {
    const { getVoice } = await stopWithPendingSet();
    expect(getVoice()).toMatchObject({ isSheetOpen: true, preview: { entries: [{ reps: 5 }] } });
  });
});

describe('"finish workout" with a pending set', () => {
  async function askToFinish() {
    const voiceStore = await startHandsFreeStore();
    await voiceStore.logSet('squat 275 for 5');
    await voiceStore.say('285 for 3');
    await voiceStore.say('finish workout');
    return voiceStore;
  }

  test('warns about the set', async () => {
    const { getLastSpokenText } = await askToFinish();
    expect(getLastSpokenText()).toBe('Your last set isn’t saved. Finish without it?');
  });

  test('returns to the set after "no"', async () => {
    const { say, listSets } = await askToFinish();
    await say('no');
    await say('yes');
    expect(listSets()).toEqual(['Squat 5 × 275', 'Squat 3 × 285']);
  });

  test('does not save the set on a late "yes"', async () => {
    const { say, listSets } = await askToFinish();
    await advanceTime(21_000);
    await say('yes');
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });
});

test('talk that follows a set after a short pause is not kept with it', async () => {
  const { speech, logSet, getVoice } = await startHandsFreeStore();
  await logSet('bench 185 for 8');
  for (const transcript of ['six reps', 'did you see the game', 'are you using this']) {
    speech.say(transcript);
    await advanceTime(1000);
  }
  await advanceTime(5000);
  expect(getVoice().preview.transcript).toBe('six reps');
});

describe('a set that follows talk after a short pause', () => {
  async function sayAfter(earlierTranscript, transcript, options) {
    const voiceStore = await startHandsFreeStore(options);
    await voiceStore.logSet('bench 185 for 8');
    voiceStore.speech.say(earlierTranscript);
    await advanceTime(1000);
    voiceStore.speech.say(transcript);
    await advanceTime(10_000);
    return voiceStore;
  }

  test.each(['are you done with that rack', 'so I told my doctor about it'])(
    'is previewed without the words "%s"',
    async (talk) => {
      const { getVoice } = await sayAfter(talk, 'squat 275 pounds for 5 reps');
      expect(getVoice().preview.transcript).toBe('squat 275 pounds for 5 reps');
    },
  );

  test('never saves itself', async () => {
    const { listSets } = await sayAfter('my brother says he can', 'squat 315 for 5', AUTO_CONFIRM);
    expect(listSets()).toEqual(['Bench Press 8 × 185']);
  });

  test('keeps an unknown exercise name that preceded the pause', async () => {
    const { getLastSpokenText } = await sayAfter('leg press', '400 for 10');
    expect(getLastSpokenText()).toBe('I don’t know that one. Which exercise?');
  });
});
