import { startHandsFreeStore } from '../../test/support/startHandsFreeStore';
import { advanceTime } from '../../test/support/startVoiceStore';

const useNetworkEngine = {
  settings: { networkHandsFree: true },
  seed: ({ services }) => services.speech.controls.setOnDeviceSupported(false),
};

function listHeldResources({ speech, services }) {
  const resources = {
    microphone: speech.isListening(),
    audioSession: speech.isAudioSessionActive(),
    wakeLock: services.keepAwake.controls.isActive(),
  };
  return Object.keys(resources).filter((name) => resources[name]);
}

test.each([
  ['the Stop button', ({ actions }) => actions.stopHandsFree()],
  ['"stop listening"', ({ say }) => say('stop listening')],
  ['the Finish button', ({ actions }) => actions.finishWorkout()],
  ['20 minutes without a set', () => advanceTime(20 * 60_000)],
  ['closing the app', ({ stop }) => stop()],
])('%s releases the microphone, the audio session and the wake lock', async (name, exit) => {
  const voiceStore = await startHandsFreeStore();
  await voiceStore.logSet('squat 275 for 5');
  expect(listHeldResources(voiceStore)).toHaveLength(3);

  await exit(voiceStore);
  await advanceTime(5000);
  expect(listHeldResources(voiceStore)).toEqual([]);
});

test('the end of the rest is announced, even with read-back off', async () => {
  const { logSet, getLastSpokenText } = await startHandsFreeStore({
    settings: { readBack: false },
  });
  await logSet('squat 275 for 5');
  await advanceTime(120_000);
  expect(getLastSpokenText()).toBe('Rest is over.');
});

test('the haptic of an auto-confirmed set plays while the microphone is closed', async () => {
  const { say, speech, services } = await startHandsFreeStore({ settings: { autoConfirm: true } });
  const microphoneStates = [];
  services.haptics.playSuccess = () => microphoneStates.push(speech.isListening());
  await say('squat 275 for 5');
  await advanceTime(4000);
  expect(microphoneStates).toEqual([false]);
});

test.each([
  ['a call', ({ speech }, isOn) => speech.setInCall(isOn)],
  ['the background', ({ services }, isOn) => services.appState.controls.setActive(!isOn)],
])('listening resumes by itself after %s', async (name, setInterrupted) => {
  const voiceStore = await startHandsFreeStore();
  setInterrupted(voiceStore, true);
  await advanceTime(180_000);
  expect(voiceStore.speech.isListening()).toBe(false);

  setInterrupted(voiceStore, false);
  await advanceTime(6000);
  expect(voiceStore.speech.isListening()).toBe(true);
});

test('a recogniser that keeps failing is reported aloud, even with read-back off', async () => {
  const { speech, getSpokenTexts } = await startHandsFreeStore({ settings: { readBack: false } });
  speech.setFault('busy', true);
  speech.emitError('audio-capture');
  await advanceTime(60_000);
  expect(getSpokenTexts()).toEqual(['I can’t listen anymore. The microphone isn’t responding.']);
});

test('losing and regaining the connection are both reported', async () => {
  const { services, getSpokenTexts } = await startHandsFreeStore(useNetworkEngine);
  services.network.controls.setOnline(false);
  await advanceTime(10_000);
  services.network.controls.setOnline(true);
  await advanceTime(10_000);
  expect(getSpokenTexts()).toEqual([
    'I can’t listen anymore. Voice needs a connection.',
    'Listening again.',
  ]);
});

test('a read-back that never reports its end does not stop the dialogue', async () => {
  const { logSet, services, listSets } = await startHandsFreeStore();
  services.speechOutput.controls.setStalled(true);
  await logSet('squat 275 for 5');
  expect(listSets()).toEqual(['Squat 5 × 275']);
});

test('withdrawing the consent stops listening over the network', async () => {
  const { actions, getVoice } = await startHandsFreeStore(useNetworkEngine);
  await actions.updateSettings({ networkHandsFree: false });
  await advanceTime(1000);
  expect(getVoice()).toMatchObject({ status: 'blocked', blockReason: 'networkNotAllowed' });
});

test('a recogniser that works again is found without a touch, and reported once', async () => {
  const { speech, getSpokenTexts } = await startHandsFreeStore();
  speech.setFault('busy', true);
  speech.emitError('audio-capture');
  await advanceTime(180_000);
  speech.setFault('busy', false);
  await advanceTime(30_000);

  expect(getSpokenTexts().slice(1)).toEqual(['Listening again.']);
  expect(speech.isListening()).toBe(true);
});
