import {
  canSave,
  createPreview,
  editEntry,
  isFullyUnderstood,
  removeEntry,
  swapNumbers,
  buildParsedField,
} from '../../domain/dialogue/preview';
import { formatSavedReply } from '../../domain/dialogue/readBack';
import { selectLastSets } from '../workouts/exerciseLogSelectors';
import { selectWorkoutLog } from '../workouts/workoutSelectors';
import { parseTranscripts } from './parserSelectors';
import { selectRecordAmongSets } from './voiceSelectors';
import { NO_DIALOGUE } from './voiceState';

/** What the lifter can do with a preview, by touch or by voice. */
export function createPreviewActions({
  store,
  actions,
  getVoice,
  setVoice,
  sendReply,
  showMessage,
  rememberChange,
}) {
  /** A lifter who touches the preview is checking it, so it no longer saves itself. */
  function updatePreview(update) {
    const { preview, isSaving } = getVoice();
    if (preview && !isSaving)
      setVoice({ preview: { ...update(preview), allowsAutoConfirm: false } });
  }

  function cancelAutoConfirm() {
    updatePreview((preview) => preview);
  }

  function openPreviewSheet() {
    cancelAutoConfirm();
    setVoice({ isSheetOpen: getVoice().preview !== null });
  }

  function editPreviewEntry(entryIndex, changes) {
    const lastSets = selectLastSets(store.getState());
    updatePreview((preview) => editEntry(preview, entryIndex, changes, lastSets));
  }

  /** Sets the entry's exercise, and offers to remember a name that the parser did not know. */
  function pickPreviewExercise(entryIndex, exerciseId) {
    const { preview } = getVoice();
    const entry = preview?.entries[entryIndex];
    if (!entry) return;
    const isGuessed = preview.guesses.some(
      (guess) => guess.entryIndex === entryIndex && guess.code === 'fuzzyExercise',
    );
    const isNameUnknown = entry.exerciseId === null || isGuessed || Boolean(entry.offeredAlias);
    const offeredAlias = isNameUnknown ? (entry.spokenName ?? null) : null;
    editPreviewEntry(entryIndex, { exerciseId, offeredAlias });
  }

  async function acceptOfferedAlias(entryIndex) {
    const { exerciseId, offeredAlias } = getVoice().preview.entries[entryIndex];
    await actions.addExerciseAlias(exerciseId, offeredAlias);
    editPreviewEntry(entryIndex, { offeredAlias: null });
  }

  async function saveReopenedLog({ entries, voiceLog }, parsed) {
    const workoutId = selectWorkoutLog(store.getState(), voiceLog.workoutId)?.workout.id;
    const sets = await actions.addSets({
      entries,
      source: 'voice',
      workoutId,
      voiceLogId: voiceLog.id,
    });
    // The sets are stored. Reporting a failure here would invite saving them twice.
    await actions.updateVoiceLog(voiceLog, { status: 'confirmed', parsed }).catch(() => {});
    return sets;
  }

  /** Stores `preview`, and resolves to the change that "undo" reverts. */
  async function savePreview(preview) {
    const { transcript, entries, targetSet } = preview;
    const voiceLog = { transcript, parsed: buildParsedField(preview) };
    if (targetSet) {
      await actions.updateSet(targetSet, entries[0], { voiceLog });
      return { type: 'corrected', sets: [targetSet] };
    }
    const sets = preview.voiceLog
      ? await saveReopenedLog(preview, voiceLog.parsed)
      : await actions.addSets({ entries, source: 'voice', voiceLog });
    return { type: 'added', sets };
  }

  function closePreview() {
    setVoice({ ...NO_DIALOGUE, isSheetOpen: false, isSaving: false });
    actions.cancelTapToTalk();
  }

  // The sheet may have been dismissed during the write, so it opens again with the input.
  function reportSaveFailure(preview) {
    const { mode, isSheetOpen } = getVoice();
    setVoice({
      isSaving: false,
      hasSaveFailed: true,
      preview: { ...preview, allowsAutoConfirm: false },
      isSheetOpen: isSheetOpen || mode !== 'handsFree',
    });
    const text = 'Not saved. Your phone may be out of space.';
    sendReply({ text, haptic: 'playWarning', isEssential: true });
  }

  async function confirmPreview() {
    const { preview, isSaving } = getVoice();
    if (!preview || isSaving || !canSave(preview)) return;

    setVoice({ isSaving: true, hasSaveFailed: false });
    const change = await savePreview(preview).catch(() => null);
    if (!change) return reportSaveFailure(preview);

    rememberChange(change);
    closePreview();
    const record = selectRecordAmongSets(store.getState(), change.sets);
    sendReply({ text: formatSavedReply(record), haptic: 'playSuccess' });
  }

  async function discardPreview() {
    const { mode, preview, isSaving } = getVoice();
    if (!preview || isSaving) return;

    closePreview();
    const mayBeBystander =
      preview.isExpired || (mode === 'handsFree' && !isFullyUnderstood(preview));
    if (mayBeBystander || preview.voiceLog) return;
    const voiceLog = { transcript: preview.transcript, parsed: buildParsedField(preview) };
    // The lifter asked to drop these words, so a failed write loses nothing.
    await actions.saveVoiceLog({ ...voiceLog, status: 'discarded' }).catch(() => {});
  }

  /** Handles a swipe, the backdrop and the back button. Hands-free keeps its preview. */
  function dismissVoiceSheet() {
    actions.cancelTapToTalk();
    setVoice({ isSheetOpen: false, notice: null });
    const { mode, preview, isSaving } = getVoice();
    if (mode === 'handsFree') return;

    setVoice({ isFinishPending: false });
    if (!preview || isSaving) return;
    discardPreview();
    // A stray touch on the backdrop must not look like a save.
    showMessage('Not saved.');
  }

  function readStoredEntries({ transcript, parsed }) {
    const { result } = parseTranscripts(store.getState(), [transcript]);
    const hasEveryExercise = parsed?.entries?.every(({ exerciseId }) => exerciseId);
    if (hasEveryExercise) return { entries: parsed.entries };
    if (result.type === 'sets') return { entries: result.entries, warnings: result.warnings };

    const { unit } = store.getState().settings;
    const entry = {
      exerciseId: null,
      setCount: 1,
      reps: null,
      weight: null,
      unit,
      isWarmup: false,
    };
    return { entries: [{ ...entry, ...parsed?.changes }] };
  }

  /** Previews a discarded or failed `voiceLog`. Its sets join the workout in which it was said. */
  function openVoiceLogPreview(voiceLog) {
    const { transcript } = voiceLog;
    const fields = { transcript, voiceLog, allowsAutoConfirm: false };
    const preview = createPreview({ ...readStoredEntries(voiceLog), ...fields });
    setVoice({ ...NO_DIALOGUE, preview, isSheetOpen: true });
  }

  return {
    editPreviewEntry,
    pickPreviewExercise,
    acceptOfferedAlias,
    swapPreviewNumbers: (entryIndex) =>
      updatePreview((preview) => swapNumbers(preview, entryIndex)),
    removePreviewEntry: (entryIndex) =>
      updatePreview((preview) => removeEntry(preview, entryIndex)),
    cancelAutoConfirm,
    confirmPreview,
    discardPreview,
    openPreviewSheet,
    dismissVoiceSheet,
    openVoiceLogPreview,
  };
}
