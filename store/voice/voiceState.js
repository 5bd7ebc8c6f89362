export const INITIAL_VOICE_STATE = {
  /** 'tap' or 'handsFree' from the lifter's request to listen until its end, otherwise null. */
  mode: null,
  /** The listening machine's status, and its reason while that is 'blocked'. */
  status: 'off',
  blockReason: null,
  /** Only tap-to-talk shows words as they arrive; hands-free would show bystanders'. */
  liveTranscript: '',
  level: 0,
  /** The result of `speech.getCapabilities()`, once it is known. */
  capabilities: {},
  isSheetOpen: false,
  /** What the sheet shows in place of a preview: `{ code, transcript?, text? }`. */
  notice: null,
  /** See domain/dialogue/preview.js. */
  preview: null,
  isSaving: false,
  hasSaveFailed: false,
  /** While auto-confirm counts down: `{ remainingMs, endsAt }`, as of its latest start. */
  countdown: null,
  isFinishPending: false,
  /** What "undo" reverts: `{ type: 'added' | 'deleted' | 'corrected', sets, latestSetId }`. */
  lastChange: null,
  /** An answer or a command's result, shown for a while in hands-free mode. */
  caption: null,
  /** A new object for each event that the app root reacts to: a message or a finished workout. */
  outcome: null,
};

export const NO_DIALOGUE = {
  notice: null,
  preview: null,
  hasSaveFailed: false,
  isFinishPending: false,
  caption: null,
};

export function createVoiceStateAccess(store) {
  const getVoice = () => store.getState().voice;

  function setVoice(changes) {
    const voice = getVoice();
    const hasChanged = Object.entries(changes).some(([key, value]) => voice[key] !== value);
    if (hasChanged) store.setState({ voice: { ...voice, ...changes } });
  }

  return { getVoice, setVoice };
}
