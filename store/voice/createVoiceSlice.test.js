import fc from 'fast-check';

import { advanceTime, startVoiceStore } from '../../test/support/startVoiceStore';

const TRANSCRIPTS = [
  ...['squat 275 for 5', 'squat 275 pounds', 'widowmakers 185 for 20', '225 for 8 then 205 for 10'],
  ...['yes', 'cancel', 'undo', 'make that seven', 'delete the last set', 'finish workout'],
  ...['stop listening', 'what is my record', 'what a lovely day', 'treadmill twenty minutes'],
];

const ACTION_NAMES = [
  ...['startTapToTalk', 'cancelTapToTalk', 'finishUtterance', 'startHandsFree', 'stopHandsFree'],
  ...['confirmPreview', 'discardPreview', 'dismissVoiceSheet', 'closeVoiceNotice'],
];

const STEPS = {
  say: ({ speech }, transcript) => speech.say(transcript),
  runAction: ({ actions }, actionName) => actions[actionName](),
  emitError: ({ speech }, code) => speech.emitError(code),
  setInCall: ({ speech }, isInCall) => speech.setInCall(isInCall),
  setActive: ({ services }, isActive) => services.appState.controls.setActive(isActive),
  setDiskFull: ({ services }, isDiskFull) =>
    Object.assign(services.storage.controls, { isDiskFull }),
};

const createStepArbitrary = (name, argument, weight = 1) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constant(name),
    argument,
    delayMs: fc.constantFrom(0, 10, 400, 1500, 4000),
  }),
});

const stepsArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary('say', fc.constantFrom(...TRANSCRIPTS), 8),
    createStepArbitrary('runAction', fc.constantFrom('startTapToTalk', 'startHandsFree'), 4),
    createStepArbitrary('runAction', fc.constantFrom(...ACTION_NAMES), 5),
    createStepArbitrary('emitError', fc.constantFrom('no-speech', 'not-allowed', 'network')),
    ...['setInCall', 'setActive', 'setDiskFull'].map((name) =>
      createStepArbitrary(name, fc.boolean()),
    ),
  ),
  { maxLength: 40, size: 'max' },
);

/** Plays random taps, speech and faults, lifts the faults, and calls `assertStore`. */
function assertAfterSteps(assertStore) {
  const property = fc.asyncProperty(fc.boolean(), stepsArbitrary, async (autoConfirm, steps) => {
    const voiceStore = await startVoiceStore({ settings: { autoConfirm } });
    for (const { name, argument, delayMs } of steps) {
      STEPS[name](voiceStore, argument);
      await advanceTime(delayMs);
    }
    STEPS.setInCall(voiceStore, false);
    STEPS.setActive(voiceStore, true);
    await advanceTime(120_000);
    assertStore(voiceStore);
    voiceStore.stop();
  });
  return fc.assert(property, { seed: 1, numRuns: 100 });
}

test('the microphone and the wake lock are held only while hands-free is on', () =>
  assertAfterSteps(({ getVoice, speech, services }) => {
    const { mode, status } = getVoice();
    const isHandsFreeOn = mode === 'handsFree';
    expect(mode).not.toBe('tap');
    expect(status !== 'off').toBe(isHandsFreeOn);
    expect(services.keepAwake.controls.isActive()).toBe(isHandsFreeOn);
    expect(speech.isListening() && !isHandsFreeOn).toBe(false);
  }));

test('an open sheet has content, and a preview is never out of sight', () =>
  assertAfterSteps(({ getVoice }) => {
    const { mode, isSheetOpen, preview, notice } = getVoice();
    if (isSheetOpen) expect(preview ?? notice).not.toBeNull();
    else if (mode !== 'handsFree') expect(preview).toBeNull();
  }));
