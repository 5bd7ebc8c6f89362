import { advanceTime, press } from './renderApp';

// Covers the recogniser's start, the words and the pause that ends an incomplete utterance.
const UTTERANCE_DURATION_MS = 3500;

export async function say(services, transcript) {
  services.speech.controls.say(transcript);
  await advanceTime(UTTERANCE_DURATION_MS);
}

/** Taps the microphone, says `transcript`, and waits for the sheet's response. */
export async function tapAndSay(services, transcript) {
  await press('Log by voice');
  await say(services, transcript);
}
