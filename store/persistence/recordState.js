import { summarizeWorkout } from '../../domain/training/summarizeWorkout';
import { updateTimeline } from '../../domain/training/timeline';
import { indexById, sumBy } from '../../utils/collections';
import { getDocumentKind } from './documentIds';
import { EMPTY_DOCUMENT } from './recordDocument';

/** The part of the store's state that is derived from record documents. */
export const EMPTY_RECORD_STATE = {
  timeline: [],
  storedExercises: [],
  storedRoutines: [],
  /** Voice logs that have no workout, by document id; one document holds one month. */
  voiceLogsByMonth: {},
  pendingCount: 0,
};

function hasRecordChanges({ previous = EMPTY_DOCUMENT, data }) {
  return (
    previous.workouts !== data.workouts ||
    previous.sets !== data.sets ||
    previous.voiceLogs !== data.voiceLogs
  );
}

function summarizeDocument({ workouts, sets, voiceLogs }) {
  return workouts.length > 0 ? summarizeWorkout(workouts[0], sets, voiceLogs) : null;
}

function mergeCollection(records, updates, collection) {
  const updatedRecords = updates.flatMap(({ data }) => data[collection]);
  if (updatedRecords.length === 0) return records;
  return [...indexById([...records, ...updatedRecords]).values()];
}

function mergeMonths(voiceLogsByMonth, updates) {
  const months = updates
    .filter(({ documentId }) => getDocumentKind(documentId) === 'voiceLogs')
    .map(({ documentId, data }) => [documentId, data.voiceLogs.filter((log) => !log.deleted)]);
  if (months.length === 0) return voiceLogsByMonth;
  return { ...voiceLogsByMonth, ...Object.fromEntries(months) };
}

/** Returns the record state after `updates`, each `{ documentId, previous?, data }`. */
export function updateRecordState(state, updates, { marksRecords }) {
  const recordUpdates = updates.filter(hasRecordChanges);
  const pendingCountChange = sumBy(
    updates,
    ({ previous = EMPTY_DOCUMENT, data }) => data.pendingIds.length - previous.pendingIds.length,
  );
  return {
    timeline: updateTimeline(state.timeline, {
      removedWorkouts: recordUpdates.flatMap(({ previous }) => previous?.workouts ?? []),
      addedSummaries: recordUpdates.map(({ data }) => summarizeDocument(data)).filter(Boolean),
      marksRecords,
    }),
    storedExercises: mergeCollection(state.storedExercises, updates, 'exercises'),
    storedRoutines: mergeCollection(state.storedRoutines, updates, 'routines'),
    voiceLogsByMonth: mergeMonths(state.voiceLogsByMonth, recordUpdates),
    pendingCount: state.pendingCount + pendingCountChange,
  };
}

/** Joins the state that has been in use since launch with the `olderState` that loaded after it. */
export function joinRecordStates(recentState, olderState) {
  return {
    timeline: updateTimeline(olderState.timeline, {
      addedSummaries: recentState.timeline,
      marksRecords: true,
    }),
    voiceLogsByMonth: { ...olderState.voiceLogsByMonth, ...recentState.voiceLogsByMonth },
    pendingCount: olderState.pendingCount + recentState.pendingCount,
  };
}
