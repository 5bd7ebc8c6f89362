import { isCompleteResult } from '../../domain/dialogue/chooseIntent';
import { isEcho } from '../../domain/dialogue/isEcho';
import { INITIAL_LISTENING_STATE, reduceListening } from '../../domain/listening/listeningMachine';
import { isMicrophoneOpen } from '../../domain/listening/recognitionEvents';
import { getTranscripts } from '../../domain/listening/utterance';
import { parseUtterance, selectContextualStrings } from './parserSelectors';

/**
 * Runs the listening machine: feeds it events, performs its effects and publishes its status.
 * It calls `onUtterance(recognizedText)`, which returns a promise, `onBlocked(blockReason)`, and
 * `onRecovered()` when a probe has ended a block.
 */
export function createListeningRunner(
  { store, services, setVoice },
  { onUtterance, onBlocked, onRecovered },
) {
  const { appState, clock, haptics, keepAwake, network, speech, speechOutput } = services;
  const eventQueue = [];
  let state = INITIAL_LISTENING_STATE;
  let timer = null;
  let lastAnnouncement = null;

  const getAudioOptions = () => ({
    usesEarbudMicrophone: store.getState().settings.earbudMicrophone,
  });

  // Each wait has its own timer, so a different one means that the machine has stopped waiting.
  function dispatchIfStillWaiting(waitTimer, type) {
    if (timer === waitTimer) dispatch({ type });
  }

  async function deliverUtterance({ recognizedText }) {
    const waitTimer = timer;
    const isOwnVoice =
      state.mode === 'handsFree' &&
      isEcho(recognizedText.transcripts[0], lastAnnouncement, clock.now());
    try {
      if (!isOwnVoice) await onUtterance(recognizedText);
    } finally {
      dispatchIfStillWaiting(waitTimer, 'utteranceProcessed');
    }
  }

  // The haptic plays here because iOS suppresses haptics while the microphone is open.
  async function playAnnouncement({ announcement: { text, haptic } }) {
    const waitTimer = timer;
    if (haptic) haptics[haptic]();
    if (text) {
      speech.prepareAudio(getAudioOptions());
      await speechOutput.speak(text);
      lastAnnouncement = { text, endedAt: clock.now() };
    }
    dispatchIfStillWaiting(waitTimer, 'announcementPlayed');
  }

  const effectHandlers = {
    setTimer({ timeoutMs }) {
      clearTimeout(timer);
      timer =
        timeoutMs === null ? null : setTimeout(() => dispatch({ type: 'timeout' }), timeoutMs);
    },
    startRecognition({ engine }) {
      const contextualStrings = selectContextualStrings(store.getState());
      speech.start({ engine, contextualStrings, ...getAudioOptions() });
    },
    stopRecognition: () => speech.stop(),
    abortRecognition: () => speech.abort(),
    releaseAudio: () => speech.releaseAudio(),
    stopSpeaking: () => speechOutput.stop(),
    acquireWakeLock: () => keepAwake.activate(),
    releaseWakeLock: () => keepAwake.deactivate(),
    deliverUtterance,
    playAnnouncement,
  };

  function publishState() {
    const { status, blockReason, mode, utterance } = state;
    setVoice({
      status,
      blockReason,
      ...(mode === 'tap' && { liveTranscript: (utterance && getTranscripts(utterance)[0]) ?? '' }),
      ...(!isMicrophoneOpen(state) && { level: 0 }),
    });
  }

  function processEvent(event) {
    const previousState = state;
    const transition = reduceListening(state, event, {
      now: clock.now(),
      isOnline: network.isOnline(),
      isAppActive: appState.isActive(),
      isUtteranceComplete: (recognizedText) =>
        isCompleteResult(parseUtterance(store.getState(), recognizedText).result),
    });
    state = transition.state;
    publishState();
    for (const effect of transition.effects) effectHandlers[effect.type](effect);
    if (state.blockReason === previousState.blockReason) return;
    if (state.blockReason) onBlocked(state.blockReason);
    else if (state.mode !== null && isMicrophoneOpen(previousState)) onRecovered();
  }

  /** An event that an effect causes waits until the effects of the current event are done. */
  function dispatch(event) {
    eventQueue.push(event);
    if (eventQueue.length > 1) return;
    try {
      for (const queuedEvent of eventQueue) processEvent(queuedEvent);
    } finally {
      eventQueue.length = 0;
    }
  }

  function handleSpeechEvent(event) {
    if (event.type !== 'level') dispatch(event);
    else if (isMicrophoneOpen(state)) setVoice({ level: event.level });
  }

  function start() {
    const unsubscribeFromSpeech = speech.subscribe(handleSpeechEvent);
    const unsubscribeFromAppState = appState.subscribe(() => dispatch({ type: 'appStateChanged' }));
    return () => {
      unsubscribeFromSpeech();
      unsubscribeFromAppState();
      // No reply can arrive any more, so every remaining wait times out at once.
      dispatch({ type: 'disable' });
      while (state.status !== 'off') dispatch({ type: 'timeout' });
    };
  }

  return { dispatch, start, isEnabled: () => state.mode !== null };
}
