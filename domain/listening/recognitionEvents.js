import { handleRecognitionError, handleRequestEnd } from './recognitionErrors';
import {
  COMPLETE_UTTERANCE_PAUSE_MS,
  INCOMPLETE_UTTERANCE_PAUSE_MS,
  MAX_UTTERANCE_DURATIONS_MS,
  SILENCE_TIMEOUTS_MS,
} from './timeouts';
import { advance, enterStatus, isStopRequired, keepStatus, stopRequest } from './transitions';
import { addResult, createUtterance, getTranscripts } from './utterance';

export function isMicrophoneOpen({ status }) {
  return status === 'listening' || status === 'capturing';
}

function handleStarted(state, event, environment) {
  if (isMicrophoneOpen(state)) return keepStatus(state);
  // iOS can open the microphone after a start was cancelled or had timed out.
  if (state.status !== 'starting') return keepStatus(state, [{ type: 'abortRecognition' }]);

  const startedState = { ...state, isInterrupted: false, listeningSince: environment.now };
  if (isStopRequired(startedState, environment)) return stopRequest(startedState);
  return enterStatus(startedState, 'listening', { timeoutMs: SILENCE_TIMEOUTS_MS[state.mode] });
}

function handleResult(state, event, { now, isUtteranceComplete }) {
  if (state.status === 'stopping' && state.utterance) {
    return keepStatus({ ...state, utterance: addResult(state.utterance, event, now) });
  }
  if (!isMicrophoneOpen(state)) return keepStatus(state);

  const utterance = addResult(state.utterance ?? createUtterance(now), event, now);
  const capturingState = { ...state, utterance, failureCount: 0 };
  const isComplete = isUtteranceComplete(getTranscripts(utterance));
  if (isComplete && event.isFinal) return stopRequest(capturingState);

  const pauseMs = isComplete ? COMPLETE_UTTERANCE_PAUSE_MS : INCOMPLETE_UTTERANCE_PAUSE_MS;
  const endTime = Math.min(
    utterance.changedAt + pauseMs,
    utterance.startedAt + MAX_UTTERANCE_DURATIONS_MS[state.mode],
  );
  return enterStatus(capturingState, 'capturing', { timeoutMs: Math.max(0, endTime - now) });
}

function handleError(state, { code }, environment) {
  const isRequestActive = state.status === 'starting' || isMicrophoneOpen(state);
  return isRequestActive ? handleRecognitionError(state, code, environment) : keepStatus(state);
}

function handleEnded(state, event, environment) {
  if (state.status === 'stopping') return advance(state, environment);
  return isMicrophoneOpen(state) ? handleRequestEnd(state, environment) : keepStatus(state);
}

/** Handlers for the events of the `Speech` service, by event type. */
export const RECOGNITION_EVENT_HANDLERS = {
  started: handleStarted,
  result: handleResult,
  error: handleError,
  ended: handleEnded,
};
