import {
  BACKOFF_DELAYS_MS,
  MIN_HEALTHY_REQUEST_DURATION_MS,
  RATE_LIMIT_DELAY_MS,
} from './timeouts';
import { keepStatus, stopRequest } from './transitions';
import { createUtterance } from './utterance';

function blockListening(state, blockReason) {
  return stopRequest({ ...state, utterance: null, blockReason });
}

/** Retries after a delay. The text so far is dropped: it may be cut off inside a number. */
export function handleFailure(state, { isOnline }, minDelayMs = 0) {
  // Every start fails during a call, which says nothing about the recogniser.
  if (state.isInterrupted || state.mode === null) return stopRequest({ ...state, utterance: null });

  const delayMs = BACKOFF_DELAYS_MS[state.mode][state.failureCount];
  if (delayMs === undefined) return blockListening(state, isOnline ? 'failing' : 'offline');
  return stopRequest({
    ...state,
    utterance: null,
    failureCount: state.failureCount + 1,
    restartDelayMs: Math.max(delayMs, minDelayMs),
  });
}

/** Ends a request in which nothing was said. Tap-to-talk reports it; hands-free restarts. */
export function handleSilence(state, { now }) {
  const utterance = state.mode === 'tap' ? createUtterance(now) : null;
  return stopRequest({ ...state, utterance, failureCount: 0, blockReason: null });
}

/** Handles a request that the recogniser ended by itself, without a fault. */
export function handleRequestEnd(state, environment) {
  if (state.status === 'capturing') return stopRequest(state);

  const wasHealthy =
    state.status === 'listening' &&
    environment.now - state.listeningSince >= MIN_HEALTHY_REQUEST_DURATION_MS;
  return wasHealthy ? handleSilence(state, environment) : handleFailure(state, environment);
}

function handleUnavailableEngine(state, { isOnline }) {
  if (state.engine === 'network')
    return blockListening(state, isOnline ? 'serviceUnavailable' : 'offline');
  return stopRequest({ ...state, utterance: null, canUseOnDevice: false });
}

// iOS also reports `network` when its on-device recogniser is broken.
function handleNetworkError(state, environment) {
  const canFallBack = state.engine === 'onDevice' && state.canUseNetwork && environment.isOnline;
  if (canFallBack && state.failureCount > 0) return handleUnavailableEngine(state, environment);
  return handleFailure(state, environment);
}

export function handleRecognitionError(state, code, environment) {
  switch (code) {
    case 'aborted':
      return keepStatus(state);
    case 'noSpeech':
      return handleRequestEnd(state, environment);
    case 'interrupted':
      return stopRequest({ ...state, utterance: null, isInterrupted: true });
    case 'permission':
      return blockListening(state, 'permission');
    case 'engineUnavailable':
      return handleUnavailableEngine(state, environment);
    case 'network':
      return handleNetworkError(state, environment);
    case 'rateLimited':
      return state.mode === 'tap'
        ? blockListening(state, 'rateLimited')
        : handleFailure(state, environment, RATE_LIMIT_DELAY_MS);
    default:
      return handleFailure(state, environment);
  }
}
