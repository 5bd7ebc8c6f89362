// Answers to the lifter's questions, worded to be heard as well as read. None ends in a set's
// numbers; see isEcho.
import { formatCount } from '../../utils/formatNumber';
import { formatSpokenNumbersInUnit } from './readBack';

const MAX_SPOKEN_GROUP_COUNT = 4;

/** Merges consecutive equal sets into entries with a `setCount`. */
export function groupEqualSets(sets) {
  const groups = [];
  for (const { reps, weight, unit } of sets) {
    const last = groups.at(-1);
    if (last?.reps === reps && last.weight === weight && last.unit === unit) last.setCount += 1;
    else groups.push({ setCount: 1, reps, weight, unit });
  }
  return groups;
}

export function answerPreviousSets(exerciseName, exerciseLog, unit) {
  if (!exerciseLog) return `No earlier workout has ${exerciseName}.`;

  const workingSets = exerciseLog.sets.filter((set) => !set.isWarmup);
  const groups = groupEqualSets(workingSets.length > 0 ? workingSets : exerciseLog.sets);
  if (groups.length > MAX_SPOKEN_GROUP_COUNT) {
    const topSet = formatSpokenNumbersInUnit(exerciseLog.topSet, unit);
    return `${exerciseName}: ${formatCount(exerciseLog.sets.length, 'set')}, up to ${topSet} last time.`;
  }
  const sets = groups.map((group) => formatSpokenNumbersInUnit(group, unit)).join(', then ');
  return `${exerciseName}: ${sets} last time.`;
}

export function answerPersonalRecord(exerciseName, heaviestSet, unit) {
  if (!heaviestSet) return `You have no ${exerciseName} record yet.`;
  return `${formatSpokenNumbersInUnit(heaviestSet, unit)} is your ${exerciseName} record.`;
}

/** `nextItem` is an item of the workout's `plan` with an open target, or null. */
export function answerNextExercise(plan, nextItem, getExerciseName) {
  if (!nextItem) {
    const hasRoutine = plan.some(({ target }) => target);
    return hasRoutine ? 'Your routine is complete.' : 'This workout has no routine.';
  }
  const { exerciseId, target, workingSetCount } = nextItem;
  const position = `set ${workingSetCount + 1} of ${target.sets}`;
  return `Next is ${getExerciseName(exerciseId)}, ${formatCount(target.reps, 'rep')}, ${position}.`;
}
