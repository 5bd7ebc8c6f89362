import { createKeepAwake } from '../../services/speech/createKeepAwake';
import { createSpeech } from '../../services/speech/createSpeech';
import { createSpeechOutput } from '../../services/speech/createSpeechOutput';
import { createFakeRecognitionModule } from './speech/createFakeRecognitionModule';
import { createFakeSynthesisModule } from './speech/createFakeSynthesisModule';

export const FAKE_PLATFORMS = {
  ios: { os: 'ios', version: '18.0' },
  android14: { os: 'android', version: 34 },
  android12: { os: 'android', version: 31 },
};

/**
 * The voice services for the browser preview and for tests. Only the native modules are simulated,
 * so the adapters that run on a phone also run here.
 */
export function createFakeVoiceServices({ network, clock }) {
  const changeListeners = new Set();
  const onChange = () => changeListeners.forEach((listener) => listener());
  const recognition = createFakeRecognitionModule({ network, clock, onChange });
  const synthesis = createFakeSynthesisModule({ onChange });
  const wakeLockTags = new Set();

  async function setWakeLock(tag, isHeld) {
    if (isHeld) wakeLockTags.add(tag);
    else wakeLockTags.delete(tag);
    onChange();
  }

  const createPlatformSpeech = (platformName) =>
    createSpeech({
      recognitionModule: recognition.recognitionModule,
      platform: FAKE_PLATFORMS[platformName],
    });

  const speech = {
    ...createPlatformSpeech('ios'),
    controls: {
      ...recognition.controls,
      /** Takes a key of `FAKE_PLATFORMS`. */
      setPlatform: (platformName) => Object.assign(speech, createPlatformSpeech(platformName)),
      /** Calls `listener` when the microphone or the wake lock changes, and when the app speaks. */
      subscribe(listener) {
        changeListeners.add(listener);
        return () => changeListeners.delete(listener);
      },
    },
  };

  return {
    speech,
    speechOutput: {
      ...createSpeechOutput(synthesis.synthesisModule),
      controls: synthesis.controls,
    },
    keepAwake: {
      ...createKeepAwake({
        activateKeepAwakeAsync: (tag) => setWakeLock(tag, true),
        deactivateKeepAwake: (tag) => setWakeLock(tag, false),
      }),
      controls: { isActive: () => wakeLockTags.size > 0 },
    },
  };
}
