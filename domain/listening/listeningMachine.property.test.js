import fc from 'fast-check';

import {
  ANNOUNCE,
  createError,
  createListeningMachine,
  createResult,
  DISABLE,
  ENABLE_HANDS_FREE,
  ENABLE_TAP,
  ENDED,
  STARTED,
} from '../../test/support/createListeningMachine';

describe('after any sequence of events', () => {
  const ERROR_CODES = [
    'noSpeech',
    'interrupted',
    'permission',
    'network',
    'rateLimited',
    'failure',
  ];
  const sendEvent = (event) => (machine) => machine.send(event);
  const stepsArbitrary = fc.array(
    fc.constantFrom(
      ...[ENABLE_TAP, ENABLE_HANDS_FREE, DISABLE, STARTED, ENDED, ANNOUNCE].map(sendEvent),
      ...[createResult('squat'), createResult('225 for 5', true)].map(sendEvent),
      ...[...ERROR_CODES, 'engineUnavailable'].map(createError).map(sendEvent),
      ...['finishUtterance', 'utteranceProcessed', 'announcementPlayed'].map((type) =>
        sendEvent({ type }),
      ),
      ...[true, false].map((isPaused) => sendEvent({ type: 'setPaused', isPaused })),
      (machine) => machine.setAppActive(!machine.environment.isAppActive),
      (machine) => machine.timeoutMs !== null && machine.expireTimer(),
    ),
    { maxLength: 60, size: 'max' },
  );

  function assertAfterSteps(assertMachine) {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const machine = createListeningMachine();
        steps.forEach((runStep) => runStep(machine));
        assertMachine(machine);
      }),
      { seed: 1, numRuns: 2000 },
    );
  }

  test('every wait for the recogniser or the synthesiser has a timeout', () => {
    assertAfterSteps(({ state, timeoutMs, environment }) => {
      const waitsForUser =
        ['off', 'blocked', 'paused'].includes(state.status) || !environment.isAppActive;
      expect(waitsForUser || timeoutMs !== null).toBe(true);
    });
  });

  test('disabling turns the machine off, even if the recogniser never answers', () => {
    assertAfterSteps((machine) => {
      machine.send(DISABLE);
      for (let count = 0; count < 3 && machine.timeoutMs !== null; count += 1) {
        machine.expireTimer();
      }
      expect(machine.state.status).toBe('off');
    });
  });
});
