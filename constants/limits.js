export const REPS_RANGE = { min: 1, max: 100 };
export const SET_COUNT_RANGE = { min: 1, max: 20 };
export const WEIGHT_RANGES = { lb: { min: 0, max: 1500 }, kg: { min: 0, max: 700 } };

export const MAX_TRANSCRIPT_LENGTH = 500;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ALIAS_COUNT = 30;
export const MAX_ROUTINE_ITEM_COUNT = 40;

/** A workout ends when no set is logged for this long. */
export const WORKOUT_IDLE_TIMEOUT_MS = 4 * 60 * 60 * 1000;
export const UNDO_TIMEOUT_MS = 5000;
export const AUTO_CONFIRM_DELAY_MS = 3000;
