import { SPEECH_LOCALE } from './speechLocale';

/** Text-to-speech over `synthesisModule`, which has the API of expo-speech. */
export function createSpeechOutput(synthesisModule) {
  return {
    /** Resolves when `text` has ended, was stopped or has failed. On iOS a failure is silent. */
    speak(text) {
      return new Promise((resolve) => {
        synthesisModule.speak(text, {
          language: SPEECH_LOCALE,
          onDone: resolve,
          onStopped: resolve,
          onError: () => resolve(),
        });
      });
    },

    // A rejection means that the engine is not running, so there is nothing to stop.
    stop: () => synthesisModule.stop().catch(() => {}),
  };
}
