import { createFakePermissions } from './createFakePermissions';
import { createFakeSpeaker } from './createFakeSpeaker';

const START_DELAY_MS = 20;
const LATE_START_DELAY_MS = 6000;
const END_DELAY_MS = 10;
const REPEATED_END_DELAYS_MS = [END_DELAY_MS, 150, 450];

/** Faults that last until they are switched off. `emitError` injects the one-off ones. */
export const RECOGNITION_FAULTS = [
  'noFinalResult',
  'repeatedEnd',
  'missingEnd',
  'missingStart',
  'lateStart',
  'busy',
];

/** Simulates the native module of expo-speech-recognition, with its documented faults. */
export function createFakeRecognitionModule({ network, clock, onChange }) {
  const listeners = new Set();
  const faults = new Set();
  const permissions = createFakePermissions();
  const device = { supportsOnDevice: true, isModelInstalled: true, isInCall: false };
  let status = 'inactive';
  let startOptions = null;
  let isAudioSessionActive = false;

  const emit = (eventName, payload = null) =>
    [...listeners]
      .filter((listener) => listener.eventName === eventName)
      .forEach(({ callback }) => callback(payload));

  const speaker = createFakeSpeaker({ emit, clock, faults });

  function setStatus(nextStatus) {
    status = nextStatus;
    speaker.setListening(status === 'recognizing');
    onChange();
  }

  function emitEnd() {
    if (faults.has('missingEnd')) return;
    const delays = faults.has('repeatedEnd') ? REPEATED_END_DELAYS_MS : [END_DELAY_MS];
    delays.forEach((delayMs) => setTimeout(() => emit('end'), delayMs));
  }

  function endWithError(error) {
    // A request that is cancelled while it starts opens the microphone nevertheless.
    if (status === 'recognizing') setStatus('inactive');
    setTimeout(() => emit('error', { error, message: `Simulated ${error}` }), 0);
    emitEnd();
  }

  function findStartError({ requiresOnDeviceRecognition }) {
    if (!permissions.isGranted()) return 'not-allowed';
    if (device.isInCall) return 'audio-capture';
    if (faults.has('busy') || status !== 'inactive') return 'busy';
    if (!requiresOnDeviceRecognition) return network.isOnline() ? null : 'network';
    return device.supportsOnDevice && device.isModelInstalled ? null : 'language-not-supported';
  }

  network.subscribe((isOnline) => {
    const needsNetwork = status === 'recognizing' && !startOptions.requiresOnDeviceRecognition;
    if (needsNetwork && !isOnline) endWithError('network');
  });

  const recognitionModule = {
    ...permissions.nativeMethods,
    addListener(eventName, callback) {
      const listener = { eventName, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    start(options) {
      const error = findStartError(options);
      if (error) return endWithError(error);
      if (faults.has('missingStart')) return;

      startOptions = options;
      isAudioSessionActive = true;
      setStatus('starting');
      const openMicrophone = () => {
        setStatus('recognizing');
        emit('start');
      };
      setTimeout(openMicrophone, faults.has('lateStart') ? LATE_START_DELAY_MS : START_DELAY_MS);
    },
    stop() {
      if (status === 'recognizing') setStatus('inactive');
      setTimeout(() => emit('result', { isFinal: true, results: [] }), 0);
      emitEnd();
    },
    abort: () => endWithError('aborted'),
    supportsOnDeviceRecognition: () => device.supportsOnDevice,
    getSupportedLocales: async () => ({
      locales: ['en-US'],
      installedLocales: device.isModelInstalled ? ['en-US'] : [],
    }),
    async androidTriggerOfflineModelDownload() {
      if (!network.isOnline()) throw new Error('Simulated download failure: the device is offline');
      device.isModelInstalled = true;
      return { status: 'download_success', message: 'Simulated download' };
    },
    setCategoryIOS() {},
    setAudioSessionActiveIOS(isActive) {
      isAudioSessionActive = isActive;
    },
  };

  const controls = {
    say: speaker.say,
    setPermission: permissions.setPermission,
    setPromptAnswer: permissions.setPromptAnswer,
    setFault: (fault, isOn) => (isOn ? faults.add(fault) : faults.delete(fault)),
    /** Ends the current request with a native error code, such as 'no-speech'. */
    emitError: (error) => status === 'recognizing' && endWithError(error),
    setOnDeviceSupported: (supportsOnDevice) => Object.assign(device, { supportsOnDevice }),
    setModelInstalled: (isModelInstalled) => Object.assign(device, { isModelInstalled }),
    setInCall(isInCall) {
      device.isInCall = isInCall;
      if (isInCall) controls.emitError('interrupted');
    },
    isListening: () => status === 'recognizing',
    isAudioSessionActive: () => isAudioSessionActive,
    getStartOptions: () => startOptions,
  };

  return { recognitionModule, controls };
}
