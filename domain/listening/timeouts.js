export const START_TIMEOUT_MS = 5000;
export const END_TIMEOUT_MS = 2000;
export const PROCESSING_TIMEOUT_MS = 10_000;

/** Lets the previous request's repeated `ended` events and the read-back's echo pass. */
export const RESTART_DELAY_MS = 300;

/** Hands-free replaces a silent request before Apple's limit of one minute per request. */
export const SILENCE_TIMEOUTS_MS = { tap: 20_000, handsFree: 50_000 };

export const COMPLETE_UTTERANCE_PAUSE_MS = 1200;
export const INCOMPLETE_UTTERANCE_PAUSE_MS = 2500;
export const MAX_UTTERANCE_DURATIONS_MS = { tap: 30_000, handsFree: 12_000 };

/** The delay after each consecutive failure. One more failure blocks listening. */
export const BACKOFF_DELAYS_MS = { tap: [500, 1000], handsFree: [500, 1000, 2000, 4000, 8000] };
export const RATE_LIMIT_DELAY_MS = 30_000;

/** A blocked machine tries a request this often, and recovers if it lasts for the duration. */
export const PROBE_INTERVAL_MS = 20_000;
export const PROBE_DURATION_MS = 3000;

/** iOS sends no event when a call ends, so the machine polls. */
export const INTERRUPTION_RETRY_DELAY_MS = 5000;

/** A request that ends sooner without a result has failed, whatever error it reports. */
export const MIN_HEALTHY_REQUEST_DURATION_MS = 1000;

/**
 * iOS never reports a synthesis error, so the wait for the end of `text` is bounded. A digit takes
 * as long as a word: "275" is spoken as "two hundred seventy-five".
 */
export function getSpeakingTimeout(text) {
  const digitCount = text.replace(/\D/g, '').length;
  return 2000 + 100 * text.length + 500 * digitCount;
}
