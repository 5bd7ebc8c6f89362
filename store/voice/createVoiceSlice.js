import { selectExercise } from '../exercises/exerciseSelectors';
import { selectLatestSet } from '../workouts/workoutSelectors';
import { createCommandHandlers } from './createCommandHandlers';
import { createListeningActions } from './createListeningActions';
import { createListeningRunner } from './createListeningRunner';
import { createPreviewActions } from './createPreviewActions';
import { createUtteranceHandler } from './createUtteranceHandler';
import { createVoiceStateAccess, INITIAL_VOICE_STATE } from './voiceState';
import { watchAutoConfirm } from './watchAutoConfirm';
import { watchHandsFree } from './watchHandsFree';

export function createVoiceSlice(dependencies) {
  const { store, services } = dependencies;
  const { getVoice, setVoice } = createVoiceStateAccess(store);

  /**
   * Responds to the lifter. `haptic` names a method of `haptics`. In hands-free mode, `text` is
   * spoken if read-back is on or it `isEssential`, and shown if it `isCaptioned`.
   */
  function sendReply({ text, haptic = null, isEssential = false, isCaptioned = false }) {
    if (getVoice().mode !== 'handsFree') {
      if (haptic) services.haptics[haptic]();
      return;
    }
    const isSpoken = isEssential || store.getState().settings.readBack;
    setVoice({ caption: isCaptioned ? text : null });
    runner.dispatch({ type: 'announce', announcement: { text: isSpoken ? text : '', haptic } });
  }

  /** Reports the result of a command: aloud in hands-free mode, otherwise as a toast. */
  function showMessage(text, { onUndo, isEssential } = {}) {
    const { mode, preview } = getVoice();
    if (mode === 'handsFree')
      sendReply({ text, haptic: 'playImpact', isEssential, isCaptioned: true });
    else setVoice({ outcome: { type: 'message', text, onUndo }, isSheetOpen: preview !== null });
  }

  /** Makes `change` the one that "undo" reverts, for as long as no other set follows it. */
  function rememberChange(change) {
    setVoice({ lastChange: { ...change, latestSetId: selectLatestSet(store.getState())?.id } });
  }

  const runner = createListeningRunner(
    { store, services, setVoice },
    {
      onUtterance: (recognizedText) => handleUtterance(recognizedText),
      onRecovered: () => listening.announceRecovery(),
      onBlocked: (blockReason) => listening.handleBlocked(blockReason),
    },
  );
  const session = {
    ...dependencies,
    getVoice,
    setVoice,
    sendReply,
    showMessage,
    dispatch: runner.dispatch,
    isListeningEnabled: runner.isEnabled,
    rememberChange,
    getExerciseName: (exerciseId) => selectExercise(store.getState(), exerciseId).name,
  };
  const listening = createListeningActions(session);
  const commandHandlers = createCommandHandlers(session);
  const handleUtterance = createUtteranceHandler(session, commandHandlers);

  function start() {
    const cleanups = [
      watchAutoConfirm(session),
      watchHandsFree(session),
      listening.start(),
      runner.start(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  return {
    initialState: { voice: INITIAL_VOICE_STATE },
    actions: {
      ...listening.actions,
      ...createPreviewActions(session),
      confirmSpokenFinish: commandHandlers.finishWorkout,
      clearVoiceOutcome: () => setVoice({ outcome: null }),
    },
    start,
  };
}
