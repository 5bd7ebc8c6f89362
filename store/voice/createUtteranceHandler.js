import { chooseIntent } from '../../domain/dialogue/chooseIntent';
import { countRestatedEntries, mergePreviews } from '../../domain/dialogue/mergePreviews';
import {
  canSave,
  correctPreview,
  countSets,
  createCorrectionPreview,
  createPreview,
  isPending,
} from '../../domain/dialogue/preview';
import {
  PLATES_REPLY,
  formatDiscardedReply,
  formatSpokenPreview,
} from '../../domain/dialogue/readBack';
import { selectLastSets } from '../workouts/exerciseLogSelectors';
import { selectLatestSet } from '../workouts/workoutSelectors';
import { parseUtterance } from './parserSelectors';
import { selectAutoConfirmPreview } from './voiceSelectors';
import { waitForState } from './watchState';

/** Returns the function that acts on one finished utterance. */
export function createUtteranceHandler(session, commandHandlers) {
  const { store, services, database, actions, getVoice, setVoice, sendReply, showMessage } =
    session;

  function showPreview(preview, introduction = '') {
    setVoice({ preview, hasSaveFailed: false });
    const text = `${introduction}${formatSpokenPreview(preview, session.getExerciseName)}`;
    sendReply({ text, haptic: 'playImpact', isEssential: !canSave(preview) });
  }

  // A copy restarts the wait for an answer.
  const repeatPreview = (introduction) => showPreview({ ...getVoice().preview }, introduction);

  async function previewSets({ transcript, result, needsConfirmation }) {
    const { entries, warnings, isRepeat } = result;
    const allowsAutoConfirm = !needsConfirmation;
    const next = createPreview({ transcript, entries, warnings, isRepeat, allowsAutoConfirm });
    if (getVoice().mode !== 'handsFree') return showPreview(next);

    // Going on to another set is no objection to the one that is counting down.
    const duePreview = selectAutoConfirmPreview(store.getState());
    if (duePreview && countRestatedEntries(duePreview, next) === 0) await actions.confirmPreview();

    const pending = getVoice().preview;
    if (!isPending(pending)) return showPreview(next);
    const { preview, isReplacement } = mergePreviews(pending, next);
    showPreview(preview, isReplacement ? 'Instead: ' : '');
  }

  async function reportRejection({ transcript, result: { reason } }) {
    services.haptics.playWarning();
    setVoice({ notice: { code: reason, transcript } });
    if (reason !== 'unrecognized') return;
    // The notice is already on screen, and a failed write loses no set.
    await actions.saveVoiceLog({ transcript, parsed: null, status: 'failed' }).catch(() => {});
  }

  const intentHandlers = {
    ...commandHandlers,
    previewSets,
    reportRejection,
    askForTotalWeight: () => showMessage(PLATES_REPLY, { isEssential: true }),
    reportNothingPending: () => showMessage('No set is waiting to be saved.'),
    cancelAutoConfirm: () => actions.cancelAutoConfirm(),
    correctPreview({ transcript, result }) {
      const lastSets = selectLastSets(store.getState());
      showPreview(correctPreview(getVoice().preview, transcript, result, lastSets));
    },
    correctLastSet({ transcript, result, needsConfirmation }) {
      const lastSet = selectLatestSet(store.getState());
      if (!lastSet) return showMessage('This workout has no set to change yet.');
      const preview = createCorrectionPreview(transcript, lastSet, result);
      showPreview({ ...preview, allowsAutoConfirm: !needsConfirmation });
    },
    confirmPreview: () =>
      canSave(getVoice().preview) ? actions.confirmPreview() : repeatPreview(),
    async discardPreview() {
      const text = formatDiscardedReply(countSets(getVoice().preview));
      await actions.discardPreview();
      sendReply({ text, haptic: 'playImpact' });
    },
    continueWorkout: () =>
      isPending(getVoice().preview) ? repeatPreview('Continuing. ') : showMessage('Continuing.'),
  };

  async function actOnUtterance(recognizedText) {
    // Reused weights and records depend on all history.
    await database.waitForHistory();
    // A correction of a preview that is being written would save its sets a second time.
    await waitForState(store, ({ voice }) => !voice.isSaving);
    actions.refreshTime();
    const { mode, preview, isFinishPending } = getVoice();
    if (mode === null) return;

    const parsedUtterance = parseUtterance(store.getState(), recognizedText);
    const isHandsFree = mode === 'handsFree';
    const intent = chooseIntent(parsedUtterance, { isHandsFree, preview, isFinishPending });
    if (intent === null) return;

    setVoice({ isFinishPending: false });
    await intentHandlers[intent](parsedUtterance);
  }

  return async function handleUtterance(recognizedText) {
    try {
      await actOnUtterance(recognizedText);
    } catch (error) {
      if (error.code !== 'writeFailed') throw error;
      showMessage('That didn’t work. Your phone may be out of space.', { isEssential: true });
    } finally {
      // The machine is enabled if the lifter has cancelled and tapped again in the meantime.
      if (getVoice().mode === 'tap' && !session.isListeningEnabled()) setVoice({ mode: null });
    }
  };
}
