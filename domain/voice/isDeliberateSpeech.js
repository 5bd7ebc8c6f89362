/**
 * Tests whether a result of `parseTranscript` was clearly said to the app. Hands-free mode drops
 * everything else without a message, because it also hears bystanders, lyrics and counting.
 */
export function isDeliberateSpeech(result) {
  return Boolean(result.isDeliberate);
}
