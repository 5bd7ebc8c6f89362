import { handleRecognitionError, handleRequestEnd } from './recognitionErrors';
import {
  COMPLETE_UTTERANCE_PAUSE_MS,
  INCOMPLETE_UTTERANCE_PAUSE_MS,
  MAX_UTTERANCE_DURATIONS_MS,
  PROBE_DURATION_MS,
  SILENCE_TIMEOUTS_MS,
} from './timeouts';
import {
  enterNextStatus,
  enterStatus,
  isStopRequired,
  keepStatus,
  stopRequest,
} from './transitions';
import { addResult, createUtterance, getRecognizedText } from './utterance';

export function isMicrophoneOpen({ status }) {
  return status === 'listening' || status === 'capturing';
}

function handleStarted(state, event, environment) {
  if (isMicrophoneOpen(state)) return keepStatus(state);
  // iOS can open the microphone after a start was cancelled or had timed out.
  if (state.status !== 'starting') return keepStatus(state, [{ type: 'abortRecognition' }]);

  const startedState = { ...state, isInterrupted: false, listeningSince: environment.now };
  if (isStopRequired(startedState, environment)) return stopRequest(startedState);
  const timeoutMs = state.blockReason ? PROBE_DURATION_MS : SILENCE_TIMEOUTS_MS[state.mode];
  return enterStatus(startedState, 'listening', { timeoutMs });
}

/** Returns the time left until `state.utterance` ends, if it ends after a pause of `pauseMs`. */
function getRemainingTime({ utterance, mode }, pauseMs, now) {
  const endTime = Math.min(
    utterance.changedAt + pauseMs,
    utterance.startedAt + MAX_UTTERANCE_DURATIONS_MS[mode],
  );
  return Math.max(0, endTime - now);
}

export function finishUtterance(state) {
  return stopRequest(state, { awaitsFinalResult: !state.utterance.isSegmentFinal });
}

/** Parsing waits for a pause, so that continuous talk or lyrics cost no parse per word. */
export function handlePause(state, { now, isUtteranceComplete }) {
  const timeoutMs = getRemainingTime(state, INCOMPLETE_UTTERANCE_PAUSE_MS, now);
  const isFinished = timeoutMs === 0 || isUtteranceComplete(getRecognizedText(state.utterance));
  return isFinished ? finishUtterance(state) : enterStatus(state, 'capturing', { timeoutMs });
}

function handleResult(state, event, { now, isUtteranceComplete }) {
  if (state.status === 'stopping' && state.utterance) {
    return keepStatus({ ...state, utterance: addResult(state.utterance, event, now) });
  }
  if (!isMicrophoneOpen(state)) return keepStatus(state);

  const utterance = addResult(state.utterance ?? createUtterance(now), event, now);
  const capturingState = { ...state, utterance, failureCount: 0, blockReason: null };
  if (event.isFinal && isUtteranceComplete(getRecognizedText(utterance))) {
    return stopRequest(capturingState);
  }
  const timeoutMs = getRemainingTime(capturingState, COMPLETE_UTTERANCE_PAUSE_MS, now);
  return enterStatus(capturingState, 'capturing', { timeoutMs });
}

function handleError(state, { code }, environment) {
  const isRequestActive = state.status === 'starting' || isMicrophoneOpen(state);
  return isRequestActive ? handleRecognitionError(state, code, environment) : keepStatus(state);
}

function handleEnded(state, event, environment) {
  if (state.status === 'stopping') return enterNextStatus(state, environment);
  return isMicrophoneOpen(state) ? handleRequestEnd(state, environment) : keepStatus(state);
}

/** Handlers for the events of the `Speech` service, by event type. */
export const RECOGNITION_EVENT_HANDLERS = {
  started: handleStarted,
  result: handleResult,
  error: handleError,
  ended: handleEnded,
};
