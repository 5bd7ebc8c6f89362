import { startHandsFreeStore } from '../../test/support/startHandsFreeStore';
import { advanceTime } from '../../test/support/startVoiceStore';

describe('an unanswered preview', () => {
  async function leaveUnanswered() {
    const voiceStore = await startHandsFreeStore();
    await voiceStore.say('squat 275 for 5');
    await advanceTime(21_000);
    return voiceStore;
  }

  test('is reported after 20 s, and its transcript is not stored', async () => {
    const { getLastSpokenText, listVoiceLogs } = await leaveUnanswered();
    expect([getLastSpokenText(), listVoiceLogs()]).toEqual(['Not saved.', []]);
  });

  test('is not saved by a later "yes"', async () => {
    const { say, listSets } = await leaveUnanswered();
    await say('yes');
    expect(listSets()).toEqual([]);
  });

  test('can still be saved by a tap', async () => {
    const { actions, listSets } = await leaveUnanswered();
    await actions.confirmPreview();
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });

  test('does not expire while the answer is being spoken', async () => {
    const { say, listSets } = await startHandsFreeStore();
    await say('squat 275 for 5');
    await advanceTime(19_500);
    await say('save it', { wordIntervalMs: 900 });
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });
});

describe('auto-confirm', () => {
  const settings = { autoConfirm: true };

  test('saves 3 s after listening resumes', async () => {
    const { say, listSets } = await startHandsFreeStore({ settings });
    await say('squat 275 for 5');
    await advanceTime(2800);
    expect(listSets()).toEqual([]);
    await advanceTime(300);
    expect(listSets()).toEqual(['Squat 5 × 275']);
  });

  test('waits for a "cancel" that has begun', async () => {
    const { say, listSets } = await startHandsFreeStore({ settings });
    await say('squat 275 for 5');
    await advanceTime(2700);
    await say('cancel that', { wordIntervalMs: 900 });
    await advanceTime(5000);
    expect(listSets()).toEqual([]);
  });

  test('is cancelled by a call', async () => {
    const { say, speech, listSets } = await startHandsFreeStore({ settings });
    await say('squat 275 for 5');
    speech.setInCall(true);
    await advanceTime(1000);
    speech.setInCall(false);
    await advanceTime(15_000);
    expect(listSets()).toEqual([]);
  });
});
