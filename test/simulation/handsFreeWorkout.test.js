import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { RECOGNITION_FAULTS } from '../../dev/fakes/speech/createFakeRecognitionModule';
import { startHandsFreeStore } from '../support/startHandsFreeStore';
import { advanceTime, advanceUntil } from '../support/startVoiceStore';

const WORKOUT_DURATION_MS = 90 * 60_000;
const MAX_FAULT_DURATION_S = 12;
const MAX_ATTEMPT_COUNT = 10;
const SIMULATION_TIMEOUT_MS = 180_000;

// A call and the longest backoff both fit into this.
const MAX_CLOSED_MICROPHONE_MS = 90_000;

const EXERCISE_NAMES = ['Squat', 'Bench Press', 'Deadlift', 'Barbell Row', 'Overhead Press'];

const BYSTANDER_PHRASES = [
  'are you using this bench',
  'how many sets do you have left',
  'I have two more then it is all yours',
  'one two three four five six',
  'come on one more you got this',
  'we will we will rock you',
  'I got 99 problems',
  'the class starts at 6:30',
  'did you see the game last night',
  'I did twenty minutes on the treadmill',
];

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}

/** Returns a switch, `(isOn) => void`, for each thing that can go wrong. */
function createFaultSwitches({ speech, services }) {
  const createErrorSwitch = (code) => (isOn) => isOn && speech.emitError(code);
  return [
    ...RECOGNITION_FAULTS.map((fault) => (isOn) => speech.setFault(fault, isOn)),
    ...['no-speech', 'audio-capture', 'client', 'too-many-requests'].map(createErrorSwitch),
    speech.setInCall,
    services.speechOutput.controls.setStalled,
    (isOn) => services.network.controls.setOnline(!isOn),
    (isOn) => services.appState.controls.setActive(!isOn),
  ];
}

/** Injects every fault in turn, at random times, whatever the lifter is doing. */
function injectFaults(voiceStore, random) {
  const switches = createFaultSwitches(voiceStore);
  let faultCount = random.getInteger(0, switches.length);

  function injectNextFault() {
    const setFault = switches[faultCount++ % switches.length];
    const durationMs = random.getInteger(2, MAX_FAULT_DURATION_S) * 1000;
    setFault(true);
    setTimeout(() => setFault(false), durationMs);
    setTimeout(injectNextFault, durationMs + random.getInteger(3000, 20_000));
  }
  injectNextFault();
}

function monitorMicrophone({ speech, services }) {
  const report = { overlapCount: 0, longestClosedMs: 0 };
  let lastOpenAt = Date.now();
  setInterval(() => {
    if (speech.isListening()) lastOpenAt = Date.now();
    if (speech.isListening() && services.speechOutput.controls.isSpeaking())
      report.overlapCount += 1;
    report.longestClosedMs = Math.max(report.longestClosedMs, Date.now() - lastOpenAt);
  }, 100);
  return report;
}

/** A lifter who checks each preview, and repeats whatever the app has missed. */
function createLifter({ speech, getVoice }, random) {
  const getPendingPreview = () => (getVoice().preview?.isExpired ? null : getVoice().preview);

  async function sayUntil(transcript, isDone) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !isDone(); attempt += 1) {
      await advanceUntil(() => speech.isListening() && getVoice().status === 'listening');
      speech.say(transcript, { wordIntervalMs: random.getInteger(150, 400) });
      await advanceUntil(isDone, 8000);
    }
    expect(isDone()).toBe(true);
  }

  /** Resolves to false if the preview expired before the app heard `answer`. */
  async function offerSet(transcript, answer) {
    await sayUntil(transcript, () => getPendingPreview()?.transcript === transcript);
    await sayUntil(answer, () => getPendingPreview() === null);
    return getVoice().preview === null;
  }

  return {
    async saySet(transcript, answer) {
      while (!(await offerSet(transcript, answer)));
    },
    async abandonSet(transcript) {
      await sayUntil(transcript, () => getPendingPreview()?.transcript === transcript);
      await advanceUntil(() => getPendingPreview() === null);
    },
    async rest() {
      for (let count = random.getInteger(1, 5); count > 0; count -= 1) {
        speech.say(random.pickItem(BYSTANDER_PHRASES), { wordIntervalMs: 250 });
        await advanceTime(random.getInteger(15_000, 40_000));
      }
    },
  };
}

async function simulateWorkout({ seed, platformName, isOnDevice }) {
  const random = createRandom(seed);
  const voiceStore = await startHandsFreeStore({
    settings: { networkHandsFree: !isOnDevice },
    seed: ({ services }) => {
      services.speech.controls.setPlatform(platformName);
      services.speech.controls.setOnDeviceSupported(isOnDevice);
    },
  });
  const lifter = createLifter(voiceStore, random);
  const microphoneReport = monitorMicrophone(voiceStore);
  const confirmedSets = [];
  const answeredTranscripts = [];
  injectFaults(voiceStore, random);

  const endsAt = Date.now() + WORKOUT_DURATION_MS;
  while (Date.now() < endsAt) {
    const name = random.pickItem(EXERCISE_NAMES);
    const [reps, weight] = [random.getInteger(3, 12), random.getInteger(37, 45) * 5];
    const transcript = `${name.toLowerCase()} ${weight} for ${reps}`;
    const answer = random.pickItem(['yes', 'yes', 'yes', 'save it', 'save it', 'cancel', null]);

    if (answer === null) await lifter.abandonSet(transcript);
    else {
      await lifter.saySet(transcript, answer);
      answeredTranscripts.push(transcript);
      if (answer !== 'cancel') confirmedSets.push(`${name} ${reps} × ${weight}`);
    }
    await lifter.rest();
  }
  return { ...voiceStore, confirmedSets, answeredTranscripts, microphoneReport };
}

describe.each([
  { seed: 1, platformName: 'ios', isOnDevice: true },
  { seed: 2, platformName: 'android14', isOnDevice: true },
  { seed: 3, platformName: 'ios', isOnDevice: false },
  { seed: 4, platformName: 'android14', isOnDevice: false },
])('90 minutes on $platformName (on-device: $isOnDevice, seed: $seed)', (options) => {
  let result;

  beforeAll(async () => {
    result = await simulateWorkout(options);
  }, SIMULATION_TIMEOUT_MS);

  test('exactly the confirmed sets are saved, each once', () => {
    expect(result.confirmedSets.length).toBeGreaterThan(20);
    expect(result.listSets()).toEqual(result.confirmedSets);
  });

  test('only the transcripts that the lifter answered are stored', () => {
    const storedTranscripts = result.listVoiceLogs().map(({ transcript }) => transcript);
    expect(storedTranscripts.sort()).toEqual(result.answeredTranscripts.sort());
  });

  test('the app never listens while it speaks', () => {
    expect(result.microphoneReport.overlapCount).toBe(0);
  });

  test('listening always resumes without a touch', () => {
    expect(result.microphoneReport.longestClosedMs).toBeLessThan(MAX_CLOSED_MICROPHONE_MS);
  });
});
