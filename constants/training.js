export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'quads',
  'hamstrings',
  'glutes',
  'core',
  'calves',
];

export const EQUIPMENT_TYPES = ['barbell', 'dumbbell'];

export const UNITS = ['lb', 'kg'];
export const POUNDS_PER_KILOGRAM = 2.20462;
export const BAR_WEIGHTS = { lb: 45, kg: 20 };
export const DEFAULT_INCREMENTS = { lb: 5, kg: 2.5 };

/** The kinds of record that are stored and synced. */
export const COLLECTIONS = ['exercises', 'routines', 'workouts', 'sets', 'voiceLogs'];
