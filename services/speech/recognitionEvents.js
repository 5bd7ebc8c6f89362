// Every other native code, known or not, is a 'failure' that a later request may not have.
const ERROR_CODES = {
  aborted: 'aborted',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  interrupted: 'interrupted',
  'not-allowed': 'permission',
  'service-not-allowed': 'engineUnavailable',
  'language-not-supported': 'engineUnavailable',
  network: 'network',
  'too-many-requests': 'rateLimited',
};

// The native scale runs from -2 to 10, and anything below 0 is inaudible.
const MAX_NATIVE_VOLUME = 10;

/** Calls `listener` with each native event of `recognitionModule` as a `Speech` event. */
export function subscribeToRecognition(recognitionModule, listener) {
  const nativeListeners = {
    start: () => listener({ type: 'started' }),
    end: () => listener({ type: 'ended' }),
    error: ({ error }) => listener({ type: 'error', code: ERROR_CODES[error] ?? 'failure' }),
    volumechange: ({ value }) =>
      listener({ type: 'level', level: Math.min(1, Math.max(0, value / MAX_NATIVE_VOLUME)) }),
    result: ({ results, isFinal }) => {
      // iOS 18 pads later segments with a space and ends with a final that has no results.
      const transcripts = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
      if (transcripts.length > 0) listener({ type: 'result', transcripts, isFinal });
    },
  };
  const subscriptions = Object.entries(nativeListeners).map(([eventName, nativeListener]) =>
    recognitionModule.addListener(eventName, nativeListener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
