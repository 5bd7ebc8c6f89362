const MS_PER_CHARACTER = 10;

/** Simulates expo-speech. It makes no sound, and records what it was asked to say. */
export function createFakeSynthesisModule({ onChange }) {
  let spokenTexts = [];
  let current = null;
  let isStalled = false;

  function finish(callbackName) {
    if (!current) return;
    const { timer, options } = current;
    clearTimeout(timer);
    current = null;
    options[callbackName]();
  }

  return {
    synthesisModule: {
      speak(text, options) {
        const durationMs = text.length * MS_PER_CHARACTER;
        const timer = isStalled ? null : setTimeout(() => finish('onDone'), durationMs);
        current = { timer, options };
        spokenTexts = [...spokenTexts, text];
        onChange();
      },
      stop: async () => finish('onStopped'),
    },
    controls: {
      getSpokenTexts: () => spokenTexts,
      isSpeaking: () => current !== null,
      /** A stalled synthesiser never reports the end, like a failure on iOS. */
      setStalled(nextIsStalled) {
        isStalled = nextIsStalled;
      },
    },
  };
}
