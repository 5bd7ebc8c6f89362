import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { createAppStore } from '../../store/createAppStore';
import { addCalendarDays, toDay } from '../../utils/calendar';

export function getExerciseId(name) {
  const exercise = EXERCISE_CATALOG.find((candidate) => candidate.name === name);
  if (!exercise) throw new Error(`The catalog has no exercise named "${name}".`);
  return exercise.id;
}

/** Returns an entry for `addSets`; `fields` may set `setCount`, `unit` or `isWarmup`. */
export function createEntry(exerciseName, reps, weight, fields) {
  const exerciseId = getExerciseId(exerciseName);
  return { exerciseId, setCount: 1, reps, weight, unit: 'lb', isWarmup: false, ...fields };
}

/** Saves `entries` as a finished workout at 06:00, `daysAgo` days back, and resolves to its id. */
export async function logPastWorkout({ store, actions }, daysAgo, entries) {
  const day = addCalendarDays(toDay(store.getState().evaluatedAt), -daysAgo);
  const workoutId = await actions.addPastWorkout(`${day} 06:00`);
  await actions.addSets({ entries, source: 'manual', workoutId });
  return workoutId;
}

/** Runs `seed(appStore)` on a temporary store, to leave data in `services.storage`. */
export async function seedServices(services, seed) {
  const appStore = createAppStore(services);
  await appStore.start();
  try {
    await seed(appStore);
  } finally {
    appStore.stop();
  }
}
