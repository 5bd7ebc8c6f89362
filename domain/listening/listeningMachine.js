import { handleFailure, handleSilence } from './recognitionErrors';
import {
  finishUtterance,
  handlePause,
  isMicrophoneOpen,
  RECOGNITION_EVENT_HANDLERS,
} from './recognitionEvents';
import { RESTART_DELAY_MS } from './timeouts';
import {
  enterNextStatus,
  isStopRequired,
  keepStatus,
  startRequest,
  stopRequest,
} from './transitions';
import { createUtterance } from './utterance';

export const INITIAL_LISTENING_STATE = {
  status: 'off',
  // 'tap' for one utterance, 'handsFree' until disabled, null while disabled.
  mode: null,
  canUseOnDevice: false,
  canUseNetwork: false,
  engine: null,
  networkStartTimes: [],
  listeningSince: null,
  utterance: null,
  announcements: [],
  failureCount: 0,
  restartDelayMs: RESTART_DELAY_MS,
  blockReason: null,
  isInterrupted: false,
  isPaused: false,
};

// In these statuses the machine waits for a reply, and it acts on a change once that has arrived.
// A request that is aborted while it starts would open the microphone on iOS nevertheless.
const BUSY_STATUSES = ['starting', 'stopping', 'processing', 'speaking'];

function prependEffect(effect, { state, effects }) {
  return { state, effects: [effect, ...effects] };
}

/** Acts on a change of `state` or `environment` as soon as the current status allows. */
function reconcileStatus(state, environment) {
  if (BUSY_STATUSES.includes(state.status)) return keepStatus(state);
  if (!isMicrophoneOpen(state)) return enterNextStatus(state, environment);
  return isStopRequired(state, environment) ? stopRequest(state) : keepStatus(state);
}

/** Like `reconcileStatus`, but drops the utterance and cuts off the announcement in progress. */
function interruptActivity(state, environment) {
  const interruptedState = { ...state, utterance: null, announcements: [] };
  if (state.status !== 'speaking') return reconcileStatus(interruptedState, environment);
  return prependEffect({ type: 'stopSpeaking' }, enterNextStatus(interruptedState, environment));
}

function startIfPossible(state, environment) {
  return isStopRequired(state, environment)
    ? enterNextStatus(state, environment)
    : startRequest(state, environment);
}

function applyEngineOptions(state, environment) {
  if (BUSY_STATUSES.includes(state.status)) return keepStatus(state);
  if (!isMicrophoneOpen(state)) return startIfPossible(state, environment);
  const isEngineAllowed = state.engine === 'onDevice' || state.canUseNetwork;
  return isEngineAllowed ? keepStatus(state) : stopRequest(state);
}

function handleEnable(state, { mode, canUseOnDevice, canUseNetwork }, environment) {
  const enabledState = {
    ...state,
    mode,
    canUseOnDevice,
    canUseNetwork,
    failureCount: 0,
    blockReason: null,
    isInterrupted: false,
  };
  const transition = applyEngineOptions(enabledState, environment);
  return mode === 'handsFree' ? prependEffect({ type: 'acquireWakeLock' }, transition) : transition;
}

function handleDisable(state, event, environment) {
  if (state.status === 'off') return keepStatus(state);
  return interruptActivity(
    { ...state, mode: null, blockReason: null, isPaused: false },
    environment,
  );
}

function handleFinishUtterance(state, event, environment) {
  if (state.status === 'capturing') return finishUtterance(state);
  if (state.mode !== 'tap' || state.utterance) return keepStatus(state);
  return reconcileStatus({ ...state, utterance: createUtterance(environment.now) }, environment);
}

function handleAnnounce(state, { announcement }, environment) {
  const queuedState = { ...state, announcements: [...state.announcements, announcement] };
  // The app never talks over the lifter.
  if (state.status === 'capturing') return keepStatus(queuedState);
  return reconcileStatus(queuedState, environment);
}

function handleSetPaused(state, { isPaused }, environment) {
  if (state.mode === null || state.isPaused === isPaused) return keepStatus(state);
  return (isPaused ? interruptActivity : reconcileStatus)({ ...state, isPaused }, environment);
}

function handleAppStateChanged(state, event, environment) {
  if (state.status === 'off') return keepStatus(state);
  if (!environment.isAppActive) return interruptActivity(state, environment);
  return state.status === 'suspended' ? startIfPossible(state, environment) : keepStatus(state);
}

function handleTimeout(state, event, environment) {
  switch (state.status) {
    case 'starting':
      return handleFailure(state, environment);
    case 'listening':
      return handleSilence(state, environment);
    case 'capturing':
      return handlePause(state, environment);
    case 'stopping':
      return prependEffect({ type: 'abortRecognition' }, enterNextStatus(state, environment));
    case 'processing':
      return enterNextStatus(state, environment);
    case 'speaking':
      return prependEffect({ type: 'stopSpeaking' }, enterNextStatus(state, environment));
    case 'restarting':
    case 'suspended':
    case 'blocked':
      return startIfPossible(state, environment);
    default:
      return keepStatus(state);
  }
}

function createCompletionHandler(awaitingStatus) {
  return (state, event, environment) =>
    state.status === awaitingStatus ? enterNextStatus(state, environment) : keepStatus(state);
}

const EVENT_HANDLERS = {
  ...RECOGNITION_EVENT_HANDLERS,
  enable: handleEnable,
  disable: handleDisable,
  finishUtterance: handleFinishUtterance,
  announce: handleAnnounce,
  setPaused: handleSetPaused,
  appStateChanged: handleAppStateChanged,
  timeout: handleTimeout,
  utteranceProcessed: createCompletionHandler('processing'),
  announcementPlayed: createCompletionHandler('speaking'),
};

/**
 * The state machine that owns the microphone and the voice, for tap-to-talk and hands-free alike.
 * docs/hands-free.md has the table of statuses.
 *
 * `environment` is `{ now, isOnline, isAppActive, isUtteranceComplete(recognizedText) }`.
 * Returns `{ state, effects }`; the caller performs the effects in order.
 */
export function reduceListening(state, event, environment) {
  const handleEvent = EVENT_HANDLERS[event.type];
  if (!handleEvent) throw new Error(`Unknown listening event type "${event.type}"`);
  return handleEvent(state, event, environment);
}
