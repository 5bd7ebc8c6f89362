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

describe('the end of an utterance', () => {
  test('a complete final result is delivered once the request has ended', () => {
    const machine = createListeningMachine(
      ENABLE_TAP,
      STARTED,
      createResult('225 for 5', true),
      ENDED,
    );
    expect(machine.effects).toMatchObject([
      { type: 'deliverUtterance', recognizedText: { transcripts: ['225 for 5'] } },
    ]);
  });

  test.each([
    ['225 for 5', 1200],
    ['225 for', 2500],
  ])('the interim text "%s" ends after a pause of %d ms', (text, expectedTimeoutMs) => {
    const machine = createListeningMachine(ENABLE_TAP, STARTED, createResult(text));
    while (machine.state.status === 'capturing') machine.expireTimer();
    expect(machine.environment.now).toBe(expectedTimeoutMs);
  });

  test('a repeated interim result does not extend the pause', () => {
    const machine = createListeningMachine(ENABLE_TAP, STARTED, createResult('225 for 5'));
    machine.environment.now += 1000;
    machine.send(createResult('225 for 5'));
    expect(machine.timeoutMs).toBe(200);
  });

  test('continuous talk is cut off after 12 s in hands-free mode', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED, createResult('la'));
    machine.environment.now += 11_500;
    machine.send(createResult('la la'));
    expect(machine.timeoutMs).toBe(500);
  });

  test('a final result that arrives while stopping replaces the interim text', () => {
    const machine = createListeningMachine(ENABLE_TAP, STARTED, createResult('220 for 5'));
    machine.expireTimer();
    machine.send(createResult('225 for 5', true), ENDED);
    expect(machine.effects[0].recognizedText.transcripts).toEqual(['225 for 5']);
  });

  test('the interim text is delivered when neither a final result nor the end arrives', () => {
    const machine = createListeningMachine(ENABLE_TAP, STARTED, createResult('225 for 5'));
    machine.expireTimer();
    machine.expireTimer();
    expect(machine.effects).toContainEqual({
      type: 'deliverUtterance',
      recognizedText: expect.objectContaining({ transcripts: ['225 for 5'] }),
    });
  });

  test('tap-to-talk delivers an empty utterance after silence', () => {
    const machine = createListeningMachine(ENABLE_TAP, STARTED);
    machine.expireTimer();
    machine.send(ENDED);
    expect(machine.effects).toMatchObject([
      { type: 'deliverUtterance', recognizedText: { transcripts: [] } },
    ]);
  });

  test('tap-to-talk turns off after one utterance', () => {
    const machine = createListeningMachine(
      ENABLE_TAP,
      STARTED,
      createResult('225 for 5', true),
      ENDED,
    );
    machine.send({ type: 'utteranceProcessed' });
    expect(machine.state.status).toBe('off');
  });

  test('hands-free replaces a silent request', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED);
    machine.expireTimer();
    machine.send(ENDED);
    machine.expireTimer();
    expect(machine.getEffectTypes()).toEqual(['startRecognition']);
  });
});

describe('races in the recogniser', () => {
  test('a cancel during the start waits for the microphone to open', () => {
    const machine = createListeningMachine(ENABLE_TAP, DISABLE);
    expect(machine.effects).toEqual([]);
    machine.send(STARTED);
    expect(machine.getEffectTypes()).toEqual(['abortRecognition']);
  });

  test('an unexpected start is aborted', () => {
    expect(createListeningMachine(STARTED).getEffectTypes()).toEqual(['abortRecognition']);
  });

  test('a repeated end delivers the utterance once', () => {
    const machine = createListeningMachine(
      ENABLE_TAP,
      STARTED,
      createResult('225 for 5', true),
      ENDED,
    );
    machine.send(ENDED);
    expect(machine.effects).toEqual([]);
  });
});

describe('errors', () => {
  test('hands-free backs off exponentially and blocks on the sixth failure', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE);
    const delays = [];
    machine.send(createError('failure'), ENDED);
    while (machine.state.status === 'restarting') {
      delays.push(machine.timeoutMs);
      machine.expireTimer();
      machine.send(createError('failure'), ENDED);
    }
    expect(delays).toEqual([500, 1000, 2000, 4000, 8000]);
    expect(machine.state).toMatchObject({ status: 'blocked', blockReason: 'failing' });
  });

  test('a request that ends at once counts as a failure, not as silence', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED, createError('noSpeech'));
    expect(machine.state.failureCount).toBe(1);
  });

  test('text that a failure cut off is dropped', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED, createResult('225 for 1'));
    machine.send(createError('failure'), ENDED);
    expect(machine.state.status).toBe('restarting');
  });

  test('a rate limit delays the next request by 30 s', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, createError('rateLimited'), ENDED);
    expect(machine.timeoutMs).toBe(30_000);
  });

  test('a permission error is not retried', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, createError('permission'), ENDED);
    expect(machine.state).toMatchObject({ status: 'blocked', blockReason: 'permission' });
  });

  test('failed starts during a call never block', () => {
    const machine = createListeningMachine(
      ENABLE_HANDS_FREE,
      STARTED,
      createError('interrupted'),
      ENDED,
    );
    for (let attempt = 0; attempt < 20; attempt += 1) {
      machine.expireTimer();
      machine.send(createError('failure'), ENDED);
    }
    expect(machine.state.status).toBe('suspended');
  });
});

describe('the choice of engine', () => {
  test('tap-to-talk falls back from the device to the network', () => {
    const machine = createListeningMachine(ENABLE_TAP, createError('engineUnavailable'), ENDED);
    machine.expireTimer();
    expect(machine.effects).toEqual([{ type: 'startRecognition', engine: 'network' }]);
  });

  test('hands-free does not use the network without consent', () => {
    const machine = createListeningMachine({ ...ENABLE_HANDS_FREE, canUseOnDevice: false });
    expect(machine.state.blockReason).toBe('networkNotAllowed');
  });

  test('being offline without an on-device recogniser blocks at once', () => {
    const machine = createListeningMachine();
    machine.environment.isOnline = false;
    machine.send({ ...ENABLE_TAP, canUseOnDevice: false });
    expect(machine.state.blockReason).toBe('offline');
  });

  test('network requests stop at 900 per hour', () => {
    const machine = createListeningMachine();
    machine.state = { ...machine.state, networkStartTimes: Array(900).fill(0) };
    machine.send({ ...ENABLE_TAP, canUseOnDevice: false });
    expect(machine.state.blockReason).toBe('rateLimited');
  });
});

describe('announcements', () => {
  test('the microphone closes before the app speaks', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED, ANNOUNCE);
    expect(machine.getEffectTypes()).toEqual(['abortRecognition']);
    machine.send(ENDED);
    expect(machine.getEffectTypes()).toEqual(['playAnnouncement']);
  });

  test('an announcement waits while the lifter speaks', () => {
    const machine = createListeningMachine(
      ENABLE_HANDS_FREE,
      STARTED,
      createResult('225'),
      ANNOUNCE,
    );
    expect(machine.state.status).toBe('capturing');
  });

  test('an announcement that never ends is stopped', () => {
    const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED, ANNOUNCE, ENDED);
    machine.expireTimer();
    expect(machine.getEffectTypes()).toEqual(['stopSpeaking']);
  });

  test('nothing is said during a call', () => {
    const machine = createListeningMachine(
      ENABLE_HANDS_FREE,
      STARTED,
      createError('interrupted'),
      ENDED,
    );
    machine.send(ANNOUNCE);
    expect(machine.state).toMatchObject({ status: 'suspended', announcements: [] });
  });
});

test('the background suspends listening and the foreground resumes it', () => {
  const machine = createListeningMachine(ENABLE_HANDS_FREE, STARTED);
  machine.setAppActive(false);
  machine.send(ENDED);
  expect(machine.state.status).toBe('suspended');
  machine.setAppActive(true);
  expect(machine.getEffectTypes()).toEqual(['startRecognition']);
});
