// The timeline is every visible workout, oldest first. Each item carries the running totals of all
// earlier items, so a change recomputes only the changed workout and those after it.
//
// WorkoutLog:  { workout, day, sets, voiceLogs, exerciseLogs, volumeLb, lastActivityAt,
//                recordCount, latestExerciseLogs: { [exerciseId]: ExerciseLog } }
// ExerciseLog: { exerciseId, workout, day, sets, topSet, volumeLb, record,
//                previous: ExerciseLog | null, bests, totalVolumeLb, workoutCount }
import { addCalendarDays, toTimestamp } from '../../utils/calendar';
import { EMPTY_BESTS, evaluateSets } from './personalRecords';

// Local dates in two time zones differ by at most 26 hours.
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

function compareWorkouts(first, second) {
  if (first.id === second.id && first.startedAt === second.startedAt) return 0;
  return first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1);
}

function linkExerciseLog({ exerciseId, sets, topSet, volumeLb }, summary, previous, marksRecords) {
  const { bests, record } = evaluateSets(previous?.bests ?? EMPTY_BESTS, sets, summary.workout);
  return {
    exerciseId,
    workout: summary.workout,
    day: summary.day,
    sets,
    topSet,
    volumeLb,
    record: marksRecords ? record : null,
    previous,
    bests,
    totalVolumeLb: (previous?.totalVolumeLb ?? 0) + volumeLb,
    workoutCount: (previous?.workoutCount ?? 0) + 1,
  };
}

function linkWorkoutLog(summary, previousWorkoutLog, marksRecords) {
  const latestExerciseLogs = { ...previousWorkoutLog?.latestExerciseLogs };
  const exerciseLogs = summary.exerciseLogs.map((exerciseLog) => {
    const previous = latestExerciseLogs[exerciseLog.exerciseId] ?? null;
    return linkExerciseLog(exerciseLog, summary, previous, marksRecords);
  });
  for (const exerciseLog of exerciseLogs) latestExerciseLogs[exerciseLog.exerciseId] = exerciseLog;

  const recordCount = exerciseLogs.filter((exerciseLog) => exerciseLog.record).length;
  return { ...summary, exerciseLogs, recordCount, latestExerciseLogs };
}

/**
 * Returns a timeline without `removedWorkouts` and with `addedSummaries`; an edit is both.
 * Pass `marksRecords: false` while older workouts are missing, since any set could look like a record.
 */
export function updateTimeline(timeline, { removedWorkouts = [], addedSummaries, marksRecords }) {
  const changedWorkouts = [...removedWorkouts, ...addedSummaries.map(({ workout }) => workout)];
  if (changedWorkouts.length === 0) return timeline;

  const [earliestChange] = changedWorkouts.sort(compareWorkouts);
  const unchangedCount =
    timeline.findLastIndex(({ workout }) => compareWorkouts(workout, earliestChange) < 0) + 1;
  const removedIds = new Set(removedWorkouts.map((workout) => workout.id));
  const laterSummaries = timeline
    .slice(unchangedCount)
    .filter(({ workout }) => !removedIds.has(workout.id))
    .concat(addedSummaries)
    .sort((first, second) => compareWorkouts(first.workout, second.workout));

  const updatedTimeline = timeline.slice(0, unchangedCount);
  for (const summary of laterSummaries) {
    updatedTimeline.push(linkWorkoutLog(summary, updatedTimeline.at(-1), marksRecords));
  }
  return updatedTimeline;
}

/** Returns the workouts with sets from `firstDay` on, oldest first, without reading older ones. */
export function listWorkoutLogsSince(timeline, firstDay) {
  const earliestStart = toTimestamp(addCalendarDays(firstDay, -MAX_TIME_ZONE_SHIFT_DAYS));
  const startIndex = timeline.findLastIndex(({ workout }) => workout.startedAt < earliestStart) + 1;
  return timeline.slice(startIndex).filter(({ day, sets }) => day >= firstDay && sets.length > 0);
}

/** Returns `latestExerciseLog` and its predecessors from `firstDay` on (all if null), newest first. */
export function listExerciseLogs(latestExerciseLog, firstDay = null) {
  const exerciseLogs = [];
  let exerciseLog = latestExerciseLog;
  while (exerciseLog && (firstDay === null || exerciseLog.day >= firstDay)) {
    exerciseLogs.push(exerciseLog);
    exerciseLog = exerciseLog.previous;
  }
  return exerciseLogs;
}
