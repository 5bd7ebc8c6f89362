import { z } from 'zod';

import {
  MAX_ALIAS_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROUTINE_ITEM_COUNT,
  MAX_TRANSCRIPT_LENGTH,
  REPS_RANGE,
  WEIGHT_RANGES,
} from '../../../constants/limits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS, UNITS } from '../../../constants/training';

const id = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
const time = z.int().gt(-1e13).lt(1e13);
const name = z.string().min(1).max(MAX_NAME_LENGTH);

const defineRecord = (fields) =>
  z.strictObject({ id, updatedAt: time.min(0), deleted: z.boolean(), ...fields });

/** The field checks of firestore.rules, by collection name. */
export const RECORD_SCHEMAS = {
  exercises: defineRecord({
    name,
    muscleGroup: z.enum(MUSCLE_GROUPS),
    equipment: z.enum(EQUIPMENT_TYPES),
    aliases: z.array(z.unknown()).max(MAX_ALIAS_COUNT),
    isCustom: z.boolean(),
  }),
  workouts: defineRecord({
    startedAt: time,
    localStartTime: z.string().regex(/^\d{4}-\d{2}-\d{2} \d{2}:\d{2}$/),
    endedAt: time.nullable(),
    status: z.enum(['active', 'finished']),
    routineId: id.nullable(),
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  }),
  sets: defineRecord({
    workoutId: id,
    exerciseId: id,
    order: z.int().min(0),
    reps: z.int().min(REPS_RANGE.min).max(REPS_RANGE.max),
    weight: z.number().min(0),
    unit: z.enum(UNITS),
    isWarmup: z.boolean(),
    source: z.enum(['voice', 'manual', 'import']),
    voiceLogId: id.nullable(),
    createdAt: time,
  }).refine((set) => set.weight <= WEIGHT_RANGES[set.unit].max),
  voiceLogs: defineRecord({
    workoutId: id.nullable(),
    transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
    parsed: z
      .union([
        z.strictObject({ entries: z.array(z.unknown()) }),
        z.strictObject({ changes: z.looseObject({}) }),
      ])
      .nullable(),
    status: z.enum(['parsed', 'confirmed', 'discarded', 'failed']),
    createdAt: time,
  }),
  routines: defineRecord({ name, items: z.array(z.unknown()).max(MAX_ROUTINE_ITEM_COUNT) }),
};
