import { chooseEngine, getRecentNetworkStarts } from './engine';
import {
  END_TIMEOUT_MS,
  getSpeakingTimeout,
  INTERRUPTION_RETRY_DELAY_MS,
  PROBE_INTERVAL_MS,
  PROCESSING_TIMEOUT_MS,
  RESTART_DELAY_MS,
  START_TIMEOUT_MS,
} from './timeouts';
import { getRecognizedText } from './utterance';

// No event reports the end of these, so the machine probes.
const TRANSIENT_BLOCK_REASONS = ['failing', 'rateLimited'];

/** Builds a transition to `status`. It replaces the machine's only timer with `timeoutMs`. */
export function enterStatus(state, status, { timeoutMs = null, effects = [] } = {}) {
  return { state: { ...state, status }, effects: [{ type: 'setTimer', timeoutMs }, ...effects] };
}

/** Builds a transition that keeps the status and its timer. */
export function keepStatus(state, effects = []) {
  return { state, effects };
}

/** Whether something has to happen that needs the microphone closed. */
export function isStopRequired(state, { isAppActive }) {
  return (
    state.mode === null ||
    state.utterance !== null ||
    state.announcements.length > 0 ||
    state.isPaused ||
    !isAppActive
  );
}

export function startRequest(state, environment) {
  const { engine, blockReason } = chooseEngine(state, environment);
  if (blockReason) return enterNextStatus({ ...state, blockReason }, environment);

  const networkStartTimes = getRecentNetworkStarts(state, environment.now);
  if (engine === 'network') networkStartTimes.push(environment.now);
  return enterStatus(
    { ...state, engine, networkStartTimes, restartDelayMs: RESTART_DELAY_MS },
    'starting',
    { timeoutMs: START_TIMEOUT_MS, effects: [{ type: 'startRecognition', engine }] },
  );
}

/**
 * Closes the request, even one that has reported its own end: events carry no request id, so that
 * `ended` may have belonged to an earlier request.
 */
export function stopRequest(state, { awaitsFinalResult = false } = {}) {
  return enterStatus(state, 'stopping', {
    timeoutMs: END_TIMEOUT_MS,
    effects: [{ type: awaitsFinalResult ? 'stopRecognition' : 'abortRecognition' }],
  });
}

function deliverUtterance(state) {
  const mode = state.mode === 'tap' ? null : state.mode;
  return enterStatus({ ...state, mode, utterance: null }, 'processing', {
    timeoutMs: PROCESSING_TIMEOUT_MS,
    effects: [{ type: 'deliverUtterance', recognizedText: getRecognizedText(state.utterance) }],
  });
}

function playAnnouncement(state) {
  const [announcement, ...announcements] = state.announcements;
  return enterStatus({ ...state, announcements }, 'speaking', {
    timeoutMs: getSpeakingTimeout(announcement.text),
    effects: [{ type: 'playAnnouncement', announcement }],
  });
}

function enterIdleStatus(state, { isAppActive }) {
  const releaseAudio = { type: 'releaseAudio' };
  if (state.mode === null) {
    return enterStatus(state, 'off', { effects: [releaseAudio, { type: 'releaseWakeLock' }] });
  }
  if (state.blockReason) {
    const timeoutMs = TRANSIENT_BLOCK_REASONS.includes(state.blockReason)
      ? PROBE_INTERVAL_MS
      : null;
    return enterStatus(state, 'blocked', { timeoutMs, effects: [releaseAudio] });
  }
  if (!isAppActive) return enterStatus(state, 'suspended', { effects: [releaseAudio] });
  if (state.isPaused) return enterStatus(state, 'paused');
  if (state.isInterrupted) {
    return enterStatus(state, 'suspended', { timeoutMs: INTERRUPTION_RETRY_DELAY_MS });
  }
  return enterStatus(state, 'restarting', { timeoutMs: state.restartDelayMs });
}

/** Chooses what happens next. Call it only while the microphone is closed. */
export function enterNextStatus(state, environment) {
  if (state.utterance) return deliverUtterance(state);

  const canSpeak = environment.isAppActive && !state.isInterrupted;
  if (canSpeak && state.announcements.length > 0) return playAnnouncement(state);

  // An announcement that falls into a call or the background would be stale afterwards.
  return enterIdleStatus({ ...state, announcements: [] }, environment);
}
