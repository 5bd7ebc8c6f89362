import { chooseIntent } from '../../domain/dialogue/chooseIntent';
import {
  canSave,
  correctPreview,
  createCorrectionPreview,
  createPreview,
} from '../../domain/dialogue/preview';
import { speakPreview } from '../../domain/dialogue/readBack';
import { selectLastSets } from '../workouts/exerciseLogSelectors';
import { selectLatestSet } from '../workouts/workoutSelectors';
import { parseUtterance } from './parserSelectors';

/** Returns the function that acts on one finished utterance. */
export function createUtteranceHandler(session, commandHandlers) {
  const { store, services, database, actions, getVoice, setVoice, reply, showMessage } = session;

  function showPreview(preview) {
    setVoice({ preview, hasSaveFailed: false });
    const text = speakPreview(preview, session.getExerciseName);
    reply({ text, haptic: 'playImpact', isEssential: !canSave(preview) });
  }

  async function reportRejection({ reason }, transcript) {
    services.haptics.playWarning();
    setVoice({ notice: { code: reason, transcript } });
    if (reason !== 'unrecognized') return;
    // The notice is already on screen, and a failed write loses no set.
    await actions.saveVoiceLog({ transcript, parsed: null, status: 'failed' }).catch(() => {});
  }

  const intentHandlers = {
    ...commandHandlers,
    reportRejection,
    reportNothingPending: () => showMessage('No set is waiting to be saved.'),
    previewSets: ({ entries, warnings }, transcript) =>
      showPreview(createPreview({ transcript, entries, warnings })),
    correctPreview(result, transcript) {
      const lastSets = selectLastSets(store.getState());
      showPreview(correctPreview(getVoice().preview, transcript, result, lastSets));
    },
    correctLastSet(result, transcript) {
      const lastSet = selectLatestSet(store.getState());
      if (lastSet) showPreview(createCorrectionPreview(transcript, lastSet, result));
      else showMessage('This workout has no set to change yet.');
    },
    confirmPreview() {
      const { preview } = getVoice();
      return canSave(preview) ? actions.confirmPreview() : showPreview({ ...preview });
    },
    discardPreview() {
      const discarding = actions.discardPreview();
      reply({ text: 'Discarded.' });
      return discarding;
    },
  };

  async function actOnUtterance(transcripts) {
    // Reused weights and records depend on all history.
    await database.waitForHistory();
    actions.refreshTime();
    const { mode, preview, isFinishPending } = getVoice();
    if (mode === null) return;

    const { transcript, result } = parseUtterance(store.getState(), transcripts);
    const isHandsFree = mode === 'handsFree';
    const intent = chooseIntent(result, { isHandsFree, preview, isFinishPending });
    if (intent === null) return;

    setVoice({ isFinishPending: false });
    await intentHandlers[intent](result, transcript);
  }

  return async function handleUtterance(transcripts) {
    try {
      await actOnUtterance(transcripts);
    } catch (error) {
      if (error.code !== 'writeFailed') throw error;
      showMessage('That didn’t work. Your phone may be out of space.');
    } finally {
      // The machine is enabled if the lifter has cancelled and tapped again in the meantime.
      if (getVoice().mode === 'tap' && !session.isListeningEnabled()) setVoice({ mode: null });
    }
  };
}
