import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectActiveWorkoutLog } from '../../store/workouts/workoutSelectors';
import { startTestStore } from './startTestStore';

export { createEntry, getExerciseId, logPastWorkout } from './startTestStore';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 120_000;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the fake timers until `isDone()`, and resolves to false if `timeoutMs` passes first. */
export async function advanceUntil(isDone, timeoutMs = WAIT_TIMEOUT_MS) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs && !isDone(); elapsedMs += POLL_INTERVAL_MS) {
    await advanceTime(POLL_INTERVAL_MS);
  }
  return isDone();
}

/** Starts a test store, switches to fake timers, and adds what tests of the dialogue need. */
export async function startVoiceStore({ settings = {}, seed } = {}) {
  jest.useRealTimers();
  const appStore = await startTestStore();
  const { store, actions, select, services } = appStore;
  await actions.updateSettings(settings);
  await seed?.(appStore);
  jest.useFakeTimers();

  const getVoice = () => store.getState().voice;
  const speech = services.speech.controls;

  /** Says `transcript`, and waits until the app has responded to it. */
  async function say(transcript, options) {
    if (getVoice().mode === null) await actions.startTapToTalk();
    await advanceUntil(() => getVoice().status === 'listening');
    speech.say(transcript, options);
    await advanceUntil(() => getVoice().status !== 'listening');
    await advanceUntil(() => ['listening', 'off'].includes(getVoice().status));
  }

  /** Lists the active workout's sets, such as "Squat 5 × 275". */
  function listSets() {
    const sets = select(selectActiveWorkoutLog)?.sets ?? [];
    return sets.map(
      ({ exerciseId, reps, weight }) =>
        `${select(selectExercise, exerciseId).name} ${reps} × ${weight}`,
    );
  }

  /** Lists every stored VoiceLog. Nothing syncs here, so each is still pending. */
  function listVoiceLogs() {
    const pendingItems = appStore.database.listPendingRecords();
    return pendingItems
      .filter((item) => item.collection === 'voiceLogs')
      .map(({ record }) => record);
  }

  return {
    ...appStore,
    speech,
    getVoice,
    say,
    listSets,
    listVoiceLogs,
    getSpokenTexts: services.speechOutput.controls.getSpokenTexts,
    getLastSpokenText: () => services.speechOutput.controls.getSpokenTexts().at(-1),
  };
}
