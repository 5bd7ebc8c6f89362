import { advanceUntil, startVoiceStore } from './startVoiceStore';

/** Like `startVoiceStore`, with hands-free on. `logSet` says a set and confirms it. */
export async function startHandsFreeStore(options) {
  const voiceStore = await startVoiceStore(options);
  await voiceStore.actions.startHandsFree();
  await advanceUntil(voiceStore.speech.isListening);

  async function logSet(transcript) {
    await voiceStore.say(transcript);
    await voiceStore.say('yes');
  }

  return { ...voiceStore, logSet };
}
