import { createVoiceLog } from '../../domain/training/createRecords';
import { selectActiveWorkoutLog } from './workoutSelectors';

export function createVoiceLogSlice({ store, database, actions }) {
  /** Stores an utterance that saved no set, with the active workout if there is one. */
  function saveVoiceLog({ transcript, parsed, status }) {
    return database.saveRecords((createdAt) => {
      actions.refreshTime();
      const workoutId = selectActiveWorkoutLog(store.getState())?.workout.id ?? null;
      return { voiceLogs: [createVoiceLog({ transcript, parsed, status, workoutId, createdAt })] };
    });
  }

  function updateVoiceLog(voiceLog, changes) {
    return database.saveRecords(() => {
      const storedVoiceLog = database.getRecord('voiceLogs', voiceLog);
      return { voiceLogs: storedVoiceLog ? [{ ...storedVoiceLog, ...changes }] : [] };
    });
  }

  /** The record stays so that the deletion syncs, but its words do not. */
  function deleteVoiceLog(voiceLog) {
    return updateVoiceLog(voiceLog, { deleted: true, transcript: '', parsed: null });
  }

  return { actions: { saveVoiceLog, updateVoiceLog, deleteVoiceLog } };
}
