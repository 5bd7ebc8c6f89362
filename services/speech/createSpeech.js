import { withTimeout } from '../../utils/withTimeout';
import { subscribeToRecognition } from './recognitionEvents';
import { SPEECH_LOCALE } from './speechLocale';
import { getSpeechPermission, requestSpeechPermission } from './speechPermission';

const ANDROID_13_API_LEVEL = 33;
const MAX_ALTERNATIVE_COUNT = 5;
const MAX_CONTEXTUAL_STRING_COUNT = 100;
const LEVEL_INTERVAL_MS = 200;
const LOCALE_QUERY_TIMEOUT_MS = 1500;

// The library's default category interrupts music. A2DP is output only and keeps music in stereo;
// `allowBluetooth` also records through the earbuds, at call quality in both directions.
function getAudioCategory({ usesEarbudMicrophone }) {
  const bluetoothOption = usesEarbudMicrophone ? 'allowBluetooth' : 'allowBluetoothA2DP';
  return {
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: ['mixWithOthers', 'defaultToSpeaker', bluetoothOption],
  };
}

/**
 * The `Speech` service over `recognitionModule`, the native module of expo-speech-recognition.
 * It hides the platforms' differences; timing and retries belong to domain/listening.
 *
 * Events: `started`, `result { transcripts, isFinal }`, `level { level }` (0 to 1),
 * `error { code }` and `ended`.
 */
export function createSpeech({ recognitionModule, platform }) {
  const isIos = platform.os === 'ios';
  const supportsContinuous = isIos || platform.version >= ANDROID_13_API_LEVEL;

  let isModelInstalled = false;

  async function isAndroidModelInstalled() {
    try {
      const query = recognitionModule.getSupportedLocales({});
      const { installedLocales } = await withTimeout(query, LOCALE_QUERY_TIMEOUT_MS);
      isModelInstalled = installedLocales.includes(SPEECH_LOCALE);
    } catch {
      // Some recognition services refuse or ignore the query, so the last answer stands.
    }
    return isModelInstalled;
  }

  function configureAudioSession(configure) {
    if (!isIos) return;
    try {
      configure();
    } catch {
      // iOS refuses during a call or while audio is still running. The next start sets it again.
    }
  }

  return {
    getPermission: () => getSpeechPermission(recognitionModule),
    requestPermission: () => requestSpeechPermission(recognitionModule),
    subscribe: (listener) => subscribeToRecognition(recognitionModule, listener),

    async getCapabilities() {
      const supportsOnDevice =
        supportsContinuous && recognitionModule.supportsOnDeviceRecognition();
      const isOnDeviceAvailable = supportsOnDevice && (isIos || (await isAndroidModelInstalled()));
      return {
        supportsHandsFree: supportsContinuous,
        supportsEarbudMicrophone: isIos,
        isOnDeviceAvailable,
        canDownloadModel: supportsOnDevice && !isOnDeviceAvailable,
      };
    },

    /** Resolves when Android has installed the model, scheduled it or opened its own dialog. */
    async downloadOfflineModel() {
      await recognitionModule.androidTriggerOfflineModelDownload({ locale: SPEECH_LOCALE });
    },

    start({ engine, contextualStrings, usesEarbudMicrophone }) {
      recognitionModule.start({
        lang: SPEECH_LOCALE,
        // Without it iOS gives up after 3 s of silence, and Android beeps and pauses music.
        continuous: supportsContinuous,
        interimResults: true,
        maxAlternatives: MAX_ALTERNATIVE_COUNT,
        contextualStrings: contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
        requiresOnDeviceRecognition: engine === 'onDevice',
        addsPunctuation: false,
        iosTaskHint: 'dictation',
        iosCategory: getAudioCategory({ usesEarbudMicrophone }),
        volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
      });
    },

    /** Ends the request with a final result where possible. Android's `stop()` may send neither. */
    stop: () => (isIos ? recognitionModule.stop() : recognitionModule.abort()),
    abort: () => recognitionModule.abort(),

    /** Makes read-back audible despite the silent switch, and keeps it from pausing music. */
    prepareAudio: (options) =>
      configureAudioSession(() => recognitionModule.setCategoryIOS(getAudioCategory(options))),

    /** The library never deactivates the audio session by itself. */
    releaseAudio: () =>
      configureAudioSession(() =>
        recognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }),
      ),
  };
}
