import { isPending } from '../../domain/dialogue/preview';
import { selectRestEndsAt } from '../rest/restSelectors';
import { selectActiveWorkoutLog, selectLatestSet } from '../workouts/workoutSelectors';
import { selectIsHandsFreeOn } from './voiceSelectors';
import { startTimer, watchState } from './watchState';

const ANSWER_TIMEOUT_MS = 20_000;
const CAPTION_TIMEOUT_MS = 12_000;
const IDLE_TIMEOUT_MS = 20 * 60 * 1000;

// A timer that the background has delayed by more than this is out of date.
const MAX_REST_ANNOUNCEMENT_DELAY_MS = 15_000;

// In these statuses an answer may be on its way.
const UTTERANCE_STATUSES = ['capturing', 'stopping', 'processing'];

/** Runs the timers of hands-free mode while it is on. */
export function watchHandsFree({ store, services, actions, getVoice, setVoice, sendReply }) {
  const { clock } = services;

  /** Calls `onTimeout` 20 s after the question was read out, but never in mid-utterance. */
  function waitForAnswer(onTimeout) {
    let isOverdue = false;
    let cancelTimer;

    function checkTimeout() {
      if (isOverdue && !UTTERANCE_STATUSES.includes(getVoice().status)) onTimeout();
    }

    function restartTimer() {
      cancelTimer?.();
      cancelTimer = startTimer(() => {
        isOverdue = true;
        checkTimeout();
      }, ANSWER_TIMEOUT_MS);
    }

    restartTimer();
    let hasListened = false;
    const unsubscribe = store.subscribe(() => {
      if (!hasListened && getVoice().status === 'listening') {
        hasListened = true;
        restartTimer();
      }
      checkTimeout();
    });
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }

  function expirePreview() {
    setVoice({ preview: { ...getVoice().preview, isExpired: true } });
    sendReply({ text: 'Not saved.', haptic: 'playWarning', isEssential: true });
  }

  // A late "yes" to the question must not save the set that it warned about.
  function expireFinishQuestion() {
    setVoice({ isFinishPending: false });
    if (isPending(getVoice().preview)) expirePreview();
  }

  function scheduleRestAnnouncement(endsAt) {
    if (endsAt === null || endsAt <= clock.now()) return undefined;
    return startTimer(() => {
      const isTimely = clock.now() - endsAt <= MAX_REST_ANNOUNCEMENT_DELAY_MS;
      if (isTimely) sendReply({ text: 'Rest is over.', haptic: 'playImpact', isEssential: true });
    }, endsAt - clock.now());
  }

  function stopWhenWorkoutEnds() {
    let hadWorkout = false;
    return watchState(store, selectHasActiveWorkout, (hasWorkout) => {
      const hasEnded = hadWorkout && !hasWorkout;
      hadWorkout = hasWorkout;
      if (!hasEnded) return;
      // Saving a leftover preview would start another workout.
      setVoice({ preview: null });
      actions.stopHandsFree('Workout ended. Hands-free is off.');
    });
  }

  function startWatchers() {
    const stopAfterIdleTimeout = () =>
      actions.stopHandsFree('No sets for 20 minutes. Hands-free is off.');
    const cleanups = [
      watchState(store, selectAwaitedPreview, (preview) =>
        preview ? waitForAnswer(expirePreview) : undefined,
      ),
      watchState(store, selectIsFinishPending, (isFinishPending) =>
        isFinishPending ? waitForAnswer(expireFinishQuestion) : undefined,
      ),
      watchState(store, selectRestEndsAt, scheduleRestAnnouncement),
      watchState(store, selectLatestSet, () => startTimer(stopAfterIdleTimeout, IDLE_TIMEOUT_MS)),
      watchState(store, selectCaption, (caption) =>
        caption ? startTimer(() => setVoice({ caption: null }), CAPTION_TIMEOUT_MS) : undefined,
      ),
      stopWhenWorkoutEnds(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  return watchState(store, selectIsHandsFreeOn, (isOn) => (isOn ? startWatchers() : undefined));
}

function selectHasActiveWorkout(state) {
  return selectActiveWorkoutLog(state) !== null;
}

function selectCaption({ voice }) {
  return voice.caption;
}

function selectIsFinishPending({ voice }) {
  return voice.isFinishPending;
}

// A preview needs no answer while it is edited or saved, or while another question is open.
function selectAwaitedPreview({ voice: { preview, isSheetOpen, isSaving, isFinishPending } }) {
  return isPending(preview) && !isSheetOpen && !isSaving && !isFinishPending ? preview : null;
}
