import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 as createUuid } from 'uuid';

import { addCalendarDays, getWeekStartDay, toDay, toTimestamp } from '../../utils/calendar';
import { getExerciseId } from './seedServices';

export const SAMPLE_WORKOUT_COUNTS = { empty: 0, month: 17, tenYears: 2000 };

const SETS_PER_EXERCISE = 5;
const VOICE_SETS_PER_EXERCISE = 3;
const SET_INTERVAL_SECONDS = [120, 190];
const SKIPPED_WORKOUT_PERCENT = 4;
const DAYS_PER_YEAR = 365;

// Training days by their offset from Monday. Each exercise is [name, current weight in lb, reps].
const PROGRAM = {
  0: [
    ['Bench Press', 225, 5],
    ['Incline Dumbbell Press', 70, 10],
    ['Overhead Press', 125, 6],
    ['Lateral Raise', 25, 12],
    ['Skull Crusher', 75, 10],
  ],
  1: [
    ['Squat', 305, 5],
    ['Romanian Deadlift', 235, 8],
    ['Bulgarian Split Squat', 50, 10],
    ['Hip Thrust', 275, 10],
    ['Calf Raise', 165, 15],
  ],
  3: [
    ['Barbell Row', 185, 8],
    ['Dumbbell Row', 85, 10],
    ['Dumbbell Bench Press', 85, 8],
    ['Barbell Curl', 85, 10],
    ['Hammer Curl', 40, 12],
  ],
  5: [
    ['Deadlift', 385, 3],
    ['Front Squat', 215, 5],
    ['Dumbbell Shoulder Press', 60, 8],
    ['Barbell Shrug', 225, 12],
    ['Dumbbell Curl', 35, 10],
  ],
};

const roundToPlates = (weight) => Math.max(5, Math.round(weight / 5) * 5);

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  const createId = () => createUuid({ random: new Uint8Array(16).map(() => pickInteger(0, 255)) });
  return { pickInteger, createId };
}

/** Returns `workoutCount` training days before today, newest first. */
function listTrainingDays(workoutCount, today, random) {
  const trainingDays = [];
  let monday = getWeekStartDay(today);
  while (trainingDays.length < workoutCount) {
    for (const [offset, exercises] of Object.entries(PROGRAM).reverse()) {
      const day = addCalendarDays(monday, Number(offset));
      const isSkipped = random.pickInteger(1, 100) <= SKIPPED_WORKOUT_PERCENT;
      if (day < today && !isSkipped) trainingDays.push({ day, exercises });
    }
    monday = addCalendarDays(monday, -7);
  }
  return trainingDays.slice(0, workoutCount);
}

/** Strength grows slowly over the years, in 14-week cycles that each end in a deload. */
function getStrengthRatio(daysAgo, cycleOffsetDays) {
  const cycleLengthDays = 98;
  const yearlyRatio = 1 / (1 + (0.09 * daysAgo) / DAYS_PER_YEAR);
  return (
    yearlyRatio * (1 - (0.12 * ((daysAgo + cycleOffsetDays) % cycleLengthDays)) / cycleLengthDays)
  );
}

function generateEntries([name, currentWeight, targetReps], daysAgo, random) {
  // Lifts peak in different weeks.
  const cycleOffsetDays = (currentWeight % 3) * 30;
  const weight = roundToPlates(currentWeight * getStrengthRatio(daysAgo, cycleOffsetDays));
  return Array.from({ length: SETS_PER_EXERCISE }, (_, index) => ({
    exerciseId: getExerciseId(name),
    reps: index === 0 ? 10 : Math.max(1, targetReps + random.pickInteger(-1, 1)),
    weight: index === 0 ? roundToPlates(weight * 0.6) : weight,
    unit: 'lb',
    isWarmup: index === 0,
  }));
}

function generateWorkout({ day, exercises }, now, random) {
  const localStartTime = `${day} ${random.pickInteger(17, 19)}:${random.pickInteger(10, 59)}`;
  const startedAt = toTimestamp(localStartTime);
  const daysAgo = (now - startedAt) / 86_400_000;
  const workoutId = random.createId();
  const sets = [];
  const voiceLogs = [];
  let time = startedAt;

  for (const exercise of exercises) {
    for (const [index, entry] of generateEntries(exercise, daysAgo, random).entries()) {
      time += random.pickInteger(...SET_INTERVAL_SECONDS) * 1000;
      const common = { workoutId, createdAt: time, updatedAt: time, deleted: false };
      const voiceLogId = index < VOICE_SETS_PER_EXERCISE ? random.createId() : null;
      const source = voiceLogId ? 'voice' : 'manual';
      sets.push({
        id: random.createId(),
        ...entry,
        order: sets.length,
        source,
        voiceLogId,
        ...common,
      });
      if (!voiceLogId) continue;

      const prefix = entry.isWarmup ? `${exercise[0].toLowerCase()} warm-up ` : '';
      const transcript = `${prefix}${entry.weight} for ${entry.reps}`;
      const parsed = { entries: [{ ...entry, setCount: 1 }] };
      voiceLogs.push({ id: voiceLogId, transcript, parsed, status: 'confirmed', ...common });
    }
  }

  const workout = {
    id: workoutId,
    startedAt,
    localStartTime,
    endedAt: time,
    status: 'finished',
    routineId: null,
    note: null,
    updatedAt: time,
    deleted: false,
  };
  return { workout, sets, voiceLogs };
}

/** Returns `{ workouts, sets, voiceLogs }`, oldest first: 25 sets and 15 voice logs per workout. */
export function generateSampleHistory({ workoutCount, now, seed = 1 }) {
  const random = createRandom(seed);
  const generated = listTrainingDays(workoutCount, toDay(now), random)
    .reverse()
    .map((trainingDay) => generateWorkout(trainingDay, now, random));
  return {
    workouts: generated.map(({ workout }) => workout),
    sets: generated.flatMap(({ sets }) => sets),
    voiceLogs: generated.flatMap(({ voiceLogs }) => voiceLogs),
  };
}
