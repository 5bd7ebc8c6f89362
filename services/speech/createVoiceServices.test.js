import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as synthesisModule from 'expo-speech';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { createSpeech } from './createSpeech';
import { createVoiceServices } from './createVoiceServices';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const IOS = { os: 'ios', version: '18.0' };
const ANDROID_14 = { os: 'android', version: 34 };
const ANDROID_12 = { os: 'android', version: 31 };
const GRANTED = { granted: true, canAskAgain: true };
const START_OPTIONS = { engine: 'onDevice', contextualStrings: [] };

let nativeListeners;

const createSpeechOn = (platform) => createSpeech({ recognitionModule: nativeModule, platform });

function translateEvent(eventName, payload) {
  const events = [];
  createVoiceServices().speech.subscribe((event) => events.push(event));
  nativeListeners.get(eventName)(payload);
  return events;
}

function getNativeStartOptions(platform, options) {
  createSpeechOn(platform).start({ ...START_OPTIONS, ...options });
  return nativeModule.start.mock.lastCall[0];
}

beforeEach(() => {
  nativeListeners = new Map();
  Object.assign(nativeModule, {
    addListener(eventName, listener) {
      nativeListeners.set(eventName, listener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: [] }),
    getMicrophonePermissionsAsync: async () => GRANTED,
    requestMicrophonePermissionsAsync: jest.fn(async () => GRANTED),
  });
});

describe('recognition events', () => {
  test('a result carries its alternatives without padding', () => {
    const results = [{ transcript: ' 225 for 5' }, { transcript: '2:25 for 5' }];
    expect(translateEvent('result', { results, isFinal: true })).toEqual([
      { type: 'result', transcripts: ['225 for 5', '2:25 for 5'], isFinal: true },
    ]);
  });

  test('an empty final result is dropped', () => {
    expect(translateEvent('result', { results: [], isFinal: true })).toEqual([]);
  });

  test.each([
    ['speech-timeout', 'noSpeech'],
    ['not-allowed', 'permission'],
    ['language-not-supported', 'engineUnavailable'],
    ['too-many-requests', 'rateLimited'],
    ['busy', 'failure'],
    ['a-future-code', 'failure'],
  ])('the native error %s becomes %s', (error, code) => {
    expect(translateEvent('error', { error })).toEqual([{ type: 'error', code }]);
  });

  test.each([
    [-2, 0],
    [5, 0.5],
    [40, 1],
  ])('the volume %d becomes the level %d', (value, level) => {
    expect(translateEvent('volumechange', { value })).toEqual([{ type: 'level', level }]);
  });

  test('unsubscribing removes every native listener', () => {
    createSpeechOn(IOS).subscribe(() => {})();
    expect(nativeListeners.size).toBe(0);
  });
});

describe('requests', () => {
  test('the audio category keeps music playing in stereo', () => {
    expect(getNativeStartOptions(IOS).iosCategory).toEqual({
      category: 'playAndRecord',
      mode: 'default',
      categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    });
  });

  test('the earbud microphone needs the hands-free Bluetooth profile', () => {
    const { iosCategory } = getNativeStartOptions(IOS, { usesEarbudMicrophone: true });
    expect(iosCategory.categoryOptions).toContain('allowBluetooth');
  });

  test('contextual strings are capped at 100', () => {
    const options = getNativeStartOptions(IOS, { contextualStrings: Array(150).fill('squat') });
    expect(options.contextualStrings).toHaveLength(100);
  });

  test('Android 12 does not get continuous recognition', () => {
    expect(getNativeStartOptions(ANDROID_12).continuous).toBe(false);
  });

  test('Android aborts instead of waiting for a final result', () => {
    createSpeechOn(ANDROID_14).stop();
    expect(nativeModule.abort).toHaveBeenCalled();
    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  test('only iOS has an audio session to release', () => {
    createSpeechOn(ANDROID_14).releaseAudio();
    createSpeechOn(IOS).releaseAudio();
    expect(nativeModule.setAudioSessionActiveIOS.mock.calls).toEqual([
      [false, { notifyOthersOnDeactivation: true }],
    ]);
  });

  test('a refusal to release the audio session is not an error', () => {
    nativeModule.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('Session is busy');
    });
    expect(createSpeechOn(IOS).releaseAudio).not.toThrow();
  });
});

describe('capabilities', () => {
  test('Android offers the download while the English model is missing', async () => {
    expect(await createSpeechOn(ANDROID_14).getCapabilities()).toMatchObject({
      isOnDeviceAvailable: false,
      canDownloadModel: true,
    });
  });

  test('a recognition service that cannot list its locales has no model', async () => {
    nativeModule.getSupportedLocales = () => Promise.reject(new Error('Unsupported'));
    expect((await createSpeechOn(ANDROID_14).getCapabilities()).isOnDeviceAvailable).toBe(false);
  });

  test('a query that is never answered does not delay listening for long', async () => {
    jest.useFakeTimers();
    nativeModule.getSupportedLocales = () => new Promise(() => {});
    const capabilities = createSpeechOn(ANDROID_14).getCapabilities();
    await jest.advanceTimersByTimeAsync(1500);
    jest.useRealTimers();
    expect((await capabilities).supportsHandsFree).toBe(true);
  });

  test('Android 12 has neither hands-free nor on-device recognition', async () => {
    expect(await createSpeechOn(ANDROID_12).getCapabilities()).toMatchObject({
      supportsHandsFree: false,
      isOnDeviceAvailable: false,
      canDownloadModel: false,
    });
  });
});

describe('permissions', () => {
  test.each([
    [GRANTED, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
    [{ granted: false, canAskAgain: false, restricted: true }, 'restricted'],
  ])('the speech permission %j is %s', async (response, expectedPermission) => {
    nativeModule.getSpeechRecognizerPermissionsAsync = async () => response;
    expect(await createSpeechOn(IOS).getPermission()).toBe(expectedPermission);
  });

  test('the microphone is requested even if speech recognition is refused', async () => {
    nativeModule.requestSpeechRecognizerPermissionsAsync = async () => ({ granted: false });
    await createSpeechOn(IOS).requestPermission();
    expect(nativeModule.requestMicrophonePermissionsAsync).toHaveBeenCalled();
  });
});

test.each(['onDone', 'onStopped', 'onError'])('speaking resolves on %s', async (callbackName) => {
  synthesisModule.speak.mockImplementation((text, options) => options[callbackName]());
  await expect(createVoiceServices().speechOutput.speak('Saved.')).resolves.toBeUndefined();
});

test('the wake lock is released under the tag that acquired it', async () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
  const { keepAwake } = createVoiceServices();
  await keepAwake.activate();
  await keepAwake.deactivate();
  expect(deactivateKeepAwake.mock.lastCall).toEqual(activateKeepAwakeAsync.mock.lastCall);
});
