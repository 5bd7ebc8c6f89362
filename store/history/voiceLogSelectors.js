import { createSelector } from 'reselect';

import { describeParsed } from '../../domain/history/describeVoiceLog';
import { buildVoiceLogPage, countVoiceLogs } from '../../domain/history/voiceLogRows';
import { selectExercisesById } from '../exercises/exerciseSelectors';
import { selectFirstVisibleDay } from '../premium/premiumSelectors';
import { selectTimeline } from '../workouts/workoutSelectors';

/** The voice logs of each workout, newest workout first, then those without a workout by month. */
const selectVoiceLogGroups = createSelector(
  [selectTimeline, (state) => state.voiceLogsByMonth],
  (timeline, voiceLogsByMonth) =>
    timeline
      .map(({ voiceLogs }) => voiceLogs)
      .reverse()
      .concat(Object.values(voiceLogsByMonth)),
);

/** Takes `(state, limit)`; see `buildVoiceLogPage`. */
export const selectVoiceLogPage = createSelector(
  [selectVoiceLogGroups, selectFirstVisibleDay, (state, limit) => limit],
  buildVoiceLogPage,
);

export const selectVoiceLogCounts = createSelector(
  [selectVoiceLogGroups, selectFirstVisibleDay],
  countVoiceLogs,
);

/** Takes `(state, voiceLog)`; see `describeParsed`. */
export const selectParsedLines = createSelector(
  [(state, voiceLog) => voiceLog.parsed, selectExercisesById],
  describeParsed,
);

/** A voice log from outside a workout keeps a null `workoutId` when it is logged later. */
export function selectVoiceLogWorkoutId(state, { id, workoutId, status }) {
  if (workoutId || status !== 'confirmed') return workoutId;
  const hasLinkedSet = ({ sets }) => sets.some((set) => set.voiceLogId === id);
  return selectTimeline(state).findLast(hasLinkedSet)?.workout.id ?? null;
}
